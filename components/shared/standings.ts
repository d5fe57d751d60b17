import type { GlyphName } from '@/components/ui/Glyph';
import type { Tone } from '@/components/ui/tones';
import type { Standing } from '@/rules/attemptStates';

export const STANDINGS: Record<Standing, { title: string; icon: GlyphName; tone: Tone }> = {
  ungraded: { title: 'Ungraded', icon: 'document-text-outline', tone: 'primary' },
  queued: { title: 'Grade when online', icon: 'cloud-offline-outline', tone: 'accent' },
  grading: { title: 'Grading', icon: 'hourglass-outline', tone: 'primary' },
  failed: { title: 'Grading failed', icon: 'alert-circle-outline', tone: 'danger' },
  sealed: { title: 'Panel in progress', icon: 'lock-closed-outline', tone: 'accent' },
  graded: { title: 'Graded', icon: 'checkmark', tone: 'success' },
};
