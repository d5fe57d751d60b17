import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: GlyphName;
  disabled?: boolean;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  onPress(): void;
  /** One of a row of equal choices, not a pill. */
  even?: boolean;
}

export function Chip({ role, label, icon, chosen, disabled, even, onPress }: ChipProps): ReactNode {
  const ink = chosen ? 'on-fill' : 'ink';
  const glyph = icon ?? (chosen && !even ? 'checkmark' : undefined);
  const shape = even ? 'grow rounded-lg px-2' : 'rounded-full px-4';
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 active:opacity-70 ${shape} ${chosen ? 'bg-primary' : 'bg-divider'} ${disabled ? 'opacity-50' : ''}`}
    >
      {glyph && <Glyph name={glyph} size={18} ink={ink} />}
      <Copy kind={chosen ? 'label' : 'detail'} ink={ink} className="shrink">
        {label}
      </Copy>
    </Pressable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Fills the width with equal choices. Otherwise the row scrolls, edge to edge of the screen. */
  even?: boolean;
}

export function Choices<Value>({
  label,
  options,
  value: chosen,
  onChange,
  even,
}: ChoicesProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={even ? 'flex-row flex-wrap gap-1' : 'flex-row gap-2 px-4'}
    >
      {options.map(({ value, ...option }) => (
        <Chip
          key={option.label}
          {...option}
          role="radio"
          even={even}
          chosen={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
  if (even) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}

/** The options of a filter: everything, then one for each value. */
export function filterOptions<Value extends string>(
  all: string,
  values: readonly Value[],
  labels?: Record<Value, string>,
): Option<Value | null>[] {
  return [
    { value: null, label: all },
    ...values.map((value) => ({ value, label: labels?.[value] ?? value })),
  ];
}
