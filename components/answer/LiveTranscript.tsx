import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';

/** Reads its own passage, so a new word redraws the last paragraph and nothing above it. */
const Paragraph = memo(function Paragraph({
  session,
  index,
}: {
  session: AnswerSession;
  index: number;
}): ReactNode {
  return <Copy>{useAnswer(session, ({ live }) => live.passages[index]?.text)}</Copy>;
});

export function LiveTranscript({ session }: { session: AnswerSession }): ReactNode {
  const earlierText = useAnswer(session, ({ live }) => live.earlierText);
  const length = useAnswer(session, ({ live }) => live.passages.length);
  const scroller = useRef<ScrollView>(null);
  return (
    <View className="min-h-24 grow">
      <ScrollView
        ref={scroller}
        testID="live-transcript"
        tabIndex={0}
        nestedScrollEnabled
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        className="absolute inset-0"
        contentContainerClassName="gap-3 px-4 pb-3"
      >
        {earlierText !== '' && <Copy ink="muted">{earlierText}</Copy>}
        {Array.from({ length }, (_, index) => (
          <Paragraph key={index} session={session} index={index} />
        ))}
      </ScrollView>
    </View>
  );
}
