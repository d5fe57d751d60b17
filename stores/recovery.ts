import { backInLine, markFailed, markGraded } from '@/rules/attemptStates';
import { advancePanel, movePanel } from '@/rules/panels';
import type { Attempt, Tables } from '@/rules/records';

function mapRows<Row>(rows: ReadonlyMap<string, Row>, change: (row: Row) => Row): Map<string, Row> {
  return new Map(Array.from(rows, ([id, row]) => [id, change(row)]));
}

/**
 * Finishes, in memory, whatever a killed app or a failed write left half done.
 * Saving an attempt or a score is the one write that counts; the rest follows from those.
 */
export function recover(tables: Tables): Tables {
  const recoverAttempt = (attempt: Attempt): Attempt => {
    if (tables.scores.has(attempt.id)) return attempt.status === 'graded' ? attempt : markGraded(attempt);
    if (attempt.status === 'graded') return markFailed(attempt, 'The saved grade could not be read.');
    return attempt.status === 'grading' ? backInLine(attempt) : attempt;
  };
  const unfinished = [...tables.work].filter(
    ([id, work]) => work.updatedAt > (tables.attempts.get(id)?.createdAt ?? ''),
  );
  return {
    ...tables,
    attempts: mapRows(tables.attempts, recoverAttempt),
    panels: mapRows(tables.panels, (panel) => movePanel(advancePanel(panel, tables.attempts), 'paused')),
    work: new Map(unfinished),
  };
}
