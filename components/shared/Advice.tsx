import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Inset } from '@/components/ui/Card';
import { Copy, Heading } from '@/components/ui/Copy';
import { Glyph } from '@/components/ui/Glyph';
import { Note } from '@/components/ui/Note';
import type { Score } from '@/rules/records';
import { findCap, type CapReason } from '@/rules/scoring';

const GROUPS = [
  { list: 'add', title: 'Add', icon: 'add-circle', ink: 'success', empty: 'Nothing to add this time.' },
  { list: 'cut', title: 'Cut', icon: 'remove-circle', ink: 'danger', empty: 'Nothing to cut this time.' },
  {
    list: 'reframe',
    title: 'Reframe',
    icon: 'sync-circle',
    ink: 'accent',
    empty: 'Nothing else to reframe this time.',
  },
] as const;

const CAP_TITLES: Record<CapReason, string> = {
  critical: 'Critical error',
  offTopic: 'This answers a different question',
};

/** The first Reframe item of a capped grade, which leads the feedback. */
export function CapNote({ score }: { score: Score }): ReactNode {
  const cap = findCap(score.reframe);
  return (
    cap && (
      <Note tone="danger" title={CAP_TITLES[cap.reason]} text={cap.detail}>
        <Copy kind="label">This sets Substance and Alignment to 1 and caps the other scores at 3.</Copy>
      </Note>
    )
  );
}

export function Advice({ score }: { score: Score }): ReactNode {
  const lists = { ...score, reframe: score.reframe.slice(findCap(score.reframe) ? 1 : 0) };
  return GROUPS.map(({ list, title, icon, ink, empty }) => (
    <View key={list} testID={`advice-${list}`} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Glyph name={icon} size={22} ink={ink} />
        <Heading kind="strong" ink={ink}>
          {title}
        </Heading>
      </View>
      {lists[list].map((item, index) => (
        <Inset key={index}>
          <Copy kind="detail">{item}</Copy>
        </Inset>
      ))}
      {lists[list].length === 0 && (
        <Copy kind="detail" ink="muted">
          {empty}
        </Copy>
      )}
    </View>
  ));
}
