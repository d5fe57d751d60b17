export type Tone = 'primary' | 'accent' | 'success' | 'danger';
export type Ink = Tone | 'ink' | 'muted' | 'on-fill';

// Tailwind finds classes by reading the source, so each is written out.
export const INK: Record<Ink, string> = {
  primary: 'text-primary',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  ink: 'text-ink',
  muted: 'text-muted',
  'on-fill': 'text-on-fill',
};

export const TINT: Record<Tone | 'muted', string> = {
  primary: 'bg-primary-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  muted: 'bg-page',
};
