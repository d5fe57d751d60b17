import clamp from 'lodash/clamp';

import { QUESTIONS_BY_RANK } from '@/assets/questions';
import { blankWork, finishWork, promptFor } from '@/rules/answers';
import { markFailed, markGraded } from '@/rules/attemptStates';
import { DEFAULT_FILLERS } from '@/rules/fillers';
import { markPace } from '@/rules/pace';
import { advancePanel, drawPanel } from '@/rules/panels';
import type { Attempt, Prompt, Score, Settings } from '@/rules/records';
import { DIMENSIONS } from '@/rules/rubric';
import { byDimension, overallOf, tierOf } from '@/rules/scoring';
import { countWords } from '@/rules/words';
import { writeRow, type KeyValueStore } from '@/storage/tables';

import { SAMPLE_SENTENCES, SAMPLE_STORIES } from './texts';

const SIX_WEEKS_MS = 42 * 86_400_000;

/** From -1 to 1, and the same for the same seed. */
const wobble = (seed: number): number => Math.sin(seed * 12.9898 + Math.sin(seed * 78.233) * 40);

function sampleAttempt(index: number, prompt: Prompt, settings: Settings, at: string): Attempt {
  const sentences = Array.from(
    { length: 14 + (index % 9) },
    (_, place) => SAMPLE_SENTENCES[place % SAMPLE_SENTENCES.length] ?? '',
  );
  const work = blankWork(prompt, `sample-${index}`, at);
  let words = 0;
  for (const [place, sentence] of sentences.entries()) {
    words += countWords(sentence);
    work.spokenMs += Math.round(countWords(sentence) * (420 + 60 * wobble(index + place / 7)));
    work.paceMarks = markPace(work.paceMarks, work.spokenMs, words);
  }
  const text = sentences.join(' ');
  return finishWork({ ...work, answerText: text, spokenText: text }, settings, at);
}

function sampleScore({ id, createdAt }: Attempt, index: number, skill: number): Score {
  const levels = byDimension((name) =>
    clamp(
      Math.round(skill + wobble(index * 5 + DIMENSIONS.indexOf(name)) - Number(name === 'alignment') / 2),
      1,
      5,
    ),
  );
  const overall = overallOf(levels);
  return {
    attemptId: id,
    ...levels,
    overall,
    tier: tierOf(overall),
    add: ['Say how you will know it worked: name one thing you would measure.'],
    cut: ['“my first priority is the safety of the crew” comes more than once. Say it once, at the start.'],
    reframe: [
      'You said “I would like to look at the other shifts”. Commit to it: “I will review all three shifts this week.”',
    ],
    gradedAt: createdAt,
  };
}

/** Writes six weeks of a Captain candidate's practice, with made-up scores, next to whatever is stored. */
export async function writeSamplePractice(
  store: Pick<KeyValueStore, 'setItem'>,
  count: number,
): Promise<void> {
  const stampAt = (share: number): string =>
    new Date(Date.now() - 60_000 - SIX_WEEKS_MS * (1 - share)).toISOString();
  const start = stampAt(0);
  const settings: Settings = {
    rank: 'captain',
    targetSeconds: 120,
    fillerWords: DEFAULT_FILLERS,
    disclaimerAcceptedAt: start,
  };
  const bank = QUESTIONS_BY_RANK.captain;
  const panel = drawPanel('sample-panel', 'captain', bank, { size: 3, followUpsOn: true }, stampAt(0.5));
  const attempts = new Map<string, Attempt>();

  for (let index = 0; index < count; index += 1) {
    const question = bank[(index * 7) % 40];
    const prompt = panel.prompts[index - Math.floor(count / 2)] ?? (question && promptFor(question));
    if (!prompt) continue;
    const share = (index + 1) / count;
    let attempt = sampleAttempt(index, prompt, settings, stampAt(share));
    if (index === count - 3)
      attempt = markFailed(attempt, 'The grading server could not be reached. Check your connection.');
    else if (index !== count - 4) attempt = markGraded(attempt);
    attempts.set(attempt.id, attempt);
    await writeRow(store, 'attempts', attempt.id, attempt);
    if (attempt.status === 'graded')
      await writeRow(store, 'scores', attempt.id, sampleScore(attempt, index, 2.4 + 1.8 * share));
  }
  for (const [index, story] of SAMPLE_STORIES.entries()) {
    const id = `sample-story-${index}`;
    await writeRow(store, 'stories', id, { ...story, id, createdAt: start, updatedAt: start });
  }
  await writeRow(store, 'panels', panel.id, advancePanel(panel, attempts));
  await writeRow(store, 'settings', start, settings);
}
