import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Copy } from './Copy';

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, className = '', ...input }: InputProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      textAlignVertical={input.multiline ? 'top' : 'center'}
      className={`rounded-lg border bg-card p-3 font-regular text-ink placeholder:text-muted ${input.multiline ? 'min-h-28 text-base' : 'min-h-[50px] text-[1rem]'} ${invalid ? 'border-danger' : 'border-outline'} ${className}`}
      {...input}
    />
  );
}

interface FieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

/** A form's input, with its label above and its error below. */
export function Field<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...input
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <Copy kind="label">{input.label}</Copy>
      <Input
        {...input}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
      />
      {fieldState.error && (
        <Copy kind="tag" ink="danger" role="alert">
          {fieldState.error.message}
        </Copy>
      )}
      {hint !== undefined && (
        <Copy kind="caption" ink="muted">
          {hint}
        </Copy>
      )}
    </View>
  );
}
