import { fillersPer100, judgePace, type PaceVerdict } from '@/rules/delivery';
import { DEFAULT_FILLERS, findFillers, type FillerMatch } from '@/rules/fillers';
import type { GradeRequest } from '@/rules/gradeApi';
import { countWords } from '@/rules/words';

export interface Delivery {
  /** The phone's count, less the ordinary uses of the listed words. */
  fillerCount: number;
  fillerRate: number;
  /** The fillers of the default list. The candidate's own list is never sent. */
  fillers: FillerMatch[];
  /** Null for a typed answer. */
  pace: { wpm: number; verdict: PaceVerdict } | null;
}

export function measureDelivery({ answerText, fillerCount: counted, wpm }: GradeRequest): Delivery {
  const matches = findFillers(answerText, DEFAULT_FILLERS);
  const fillers = matches.filter(({ ordinary }) => !ordinary);
  const fillerCount = Math.max(counted - (matches.length - fillers.length), 0);
  return {
    fillerCount,
    fillerRate: fillersPer100(fillerCount, countWords(answerText)),
    fillers,
    pace: wpm === null ? null : { wpm: Math.round(wpm), verdict: judgePace(wpm) },
  };
}
