import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import type { Ink } from './tones';

const LOOKS = {
  primary: { box: 'min-h-[52px] bg-primary px-2', ink: 'on-fill' },
  secondary: { box: 'min-h-[52px] bg-divider px-2', ink: 'ink' },
  danger: { box: 'min-h-[52px] bg-danger px-2', ink: 'on-fill' },
  tinted: { box: 'min-h-11 bg-primary-tint px-4', ink: 'primary' },
  link: { box: 'min-h-11 min-w-11', ink: 'primary' },
  dangerLink: { box: 'min-h-11 min-w-11', ink: 'danger' },
} satisfies Record<string, { box: string; ink: Ink }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: GlyphName;
  disabled?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
}

export function Button({ label, onPress, look = 'primary', icon, disabled, grow }: ButtonProps): ReactNode {
  const { box, ink } = LOOKS[look];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`max-w-full shrink flex-row items-center justify-center gap-2 rounded-lg py-2 active:opacity-70 ${box} ${grow ? 'grow basis-[8rem]' : ''} ${disabled ? 'opacity-60' : ''}`}
    >
      {icon && <Glyph name={icon} size={20} ink={ink} />}
      <Copy kind="strong" ink={ink} className="shrink text-center">
        {label}
      </Copy>
    </Pressable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
  ink = 'ink',
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: GlyphName; ink?: Ink }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-divider ${disabled ? 'opacity-40' : ''}`}
    >
      <Glyph name={icon} ink={ink} />
    </Pressable>
  );
}

/** Buttons side by side where they fit, and stacked where they do not. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
