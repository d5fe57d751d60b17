import { fillersPer100, wordsPerMinute } from './delivery';
import { findFillers } from './fillers';
import type { GradeRequest } from './gradeApi';
import { REQUEST_LIMITS } from './limits';
import type { Question } from './questions';
import type { Attempt, Prompt, Settings, Story, Work } from './records';
import { countWords, splitWords } from './words';

/** Far above what can be graded, and far below what a phone cannot read back. */
export const MAX_KEPT_CHARACTERS = 50_000;

export function promptFor(
  question: Question,
  followUpText: string | null = null,
  panelId: string | null = null,
): Prompt {
  return { questionId: question.id, questionText: question.text, rank: question.rank, panelId, followUpText };
}

export function blankWork(prompt: Prompt, id: string, now: string): Work {
  return {
    ...prompt,
    id,
    input: 'voice',
    answerText: '',
    spokenText: '',
    spokenMs: 0,
    typedMs: 0,
    paceMarks: [],
    updatedAt: now,
  };
}

/** Opens a saved answer again, so that saving it replaces the attempt. */
export function reopenAttempt(attempt: Attempt): Work {
  const {
    id,
    questionId,
    questionText,
    rank,
    panelId,
    followUpText,
    answerText,
    spokenMs,
    typedMs,
    paceMarks,
  } = attempt;
  const blank = blankWork({ questionId, questionText, rank, panelId, followUpText }, id, attempt.createdAt);
  const spokenText = attempt.spokenText ?? answerText;
  return { ...blank, input: attempt.mode, answerText, spokenText, spokenMs, typedMs, paceMarks };
}

/** A submitted word counts as spoken when it sits in a run of three that the transcript also has. */
function isMostlySpoken({ answerText, spokenText }: Work): boolean {
  const submitted = splitWords(answerText).map((word) => word.key);
  const spoken = splitWords(spokenText).map((word) => word.key);
  const run = Math.min(3, submitted.length, spoken.length);
  const runsOf = (keys: string[]): string[] =>
    keys.slice(run - 1).map((_, at) => keys.slice(at, at + run).join(' '));
  if (run === 0) return false;
  const heard = new Set(runsOf(spoken));
  const matches = runsOf(submitted).map((words) => heard.has(words));
  const kept = submitted.filter((_, at) => matches.slice(Math.max(0, at - run + 1), at + 1).includes(true));
  return Math.min(kept.length, spoken.length) * 2 >= submitted.length;
}

/** Measures an answer and makes it an unsent draft. A voice attempt is measured on what was spoken. */
export function finishWork(work: Work, { targetSeconds, fillerWords }: Settings, now: string): Attempt {
  const { input, updatedAt, ...kept } = work;
  const byVoice = isMostlySpoken(work);
  const measured = byVoice ? work.spokenText : work.answerText;
  const durationSec = Math.round((work.spokenMs + (byVoice ? 0 : work.typedMs)) / 1000);
  const wordCount = countWords(measured);
  const fillerCount = findFillers(measured, fillerWords).length;
  const answerText = work.answerText.trim();
  return {
    ...kept,
    answerText,
    spokenText: work.spokenText === answerText ? null : work.spokenText,
    isFollowUp: work.followUpText !== null,
    mode: byVoice ? 'voice' : 'typed',
    durationSec,
    wordCount,
    wpm: byVoice ? wordsPerMinute(wordCount, durationSec) : null,
    fillerCount,
    fillerPer100: fillersPer100(fillerCount, wordCount),
    status: 'draft',
    queued: false,
    failure: null,
    targetSeconds,
    fillerWords,
    createdAt: now,
  };
}

/** The text that an attempt's word and filler counts were taken from. */
export function measuredText(attempt: Attempt): string {
  return (attempt.mode === 'voice' ? attempt.spokenText : null) ?? attempt.answerText;
}

/** All that leaves the phone. Of a large story bank go the titles tagged for this question, then the newest. */
export function gradeRequestFor(attempt: Attempt, stories: Iterable<Story>, competency = ''): GradeRequest {
  const fit = (story: Story): number => Number(story.tags.includes(competency));
  const ranked = Array.from(stories).sort(
    (a, b) => fit(b) - fit(a) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  return {
    questionText: attempt.questionText,
    followUpText: attempt.followUpText,
    rank: attempt.rank,
    durationSec: Math.min(attempt.durationSec, REQUEST_LIMITS.durationSec),
    wpm: attempt.wpm,
    fillerCount: attempt.fillerCount,
    storyTitles: ranked.slice(0, REQUEST_LIMITS.storyTitles).map((story) => story.title),
    answerText: attempt.answerText,
  };
}
