import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { INK, type Ink } from './tones';

const KINDS = {
  score: 'font-heavy text-4xl',
  title: 'font-heavy text-[2rem] leading-[2.375rem]',
  heading: 'font-heavy text-2xl',
  subtitle: 'font-heavy text-xl',
  cardTitle: 'font-strong text-lg leading-[1.625rem]',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  detail: 'font-regular text-sm',
  tag: 'font-strong text-xs',
  caption: 'font-regular text-xs',
};
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface CopyProps extends TextProps {
  kind?: keyof typeof KINDS;
  ink?: Ink;
  /** Figures of one width, for a number that changes as it is read. */
  tabular?: boolean;
}

export function Copy({ kind = 'body', ink = 'ink', tabular, className = '', ...text }: CopyProps): ReactNode {
  return (
    <Text
      className={`max-w-full ${KINDS[kind]} ${INK[ink]} ${className}`}
      style={tabular && TABULAR}
      {...text}
    />
  );
}

export function Heading({ level = 2, ...copy }: CopyProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Copy kind="cardTitle" role="heading" aria-level={level} {...copy} />;
}
