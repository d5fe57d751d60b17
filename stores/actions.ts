import { QUESTIONS_BY_RANK } from '@/assets/questions';
import { queueAttempt } from '@/rules/attemptStates';
import { DEFAULT_FILLERS } from '@/rules/fillers';
import { TARGET_SECONDS, type StoryForm } from '@/rules/forms';
import {
  advancePanel,
  drawPanel,
  findOpenPanel,
  movePanel,
  type PanelMove,
  type PanelOptions,
} from '@/rules/panels';
import type { Rank } from '@/rules/ranks';
import type { Attempt, Settings, Work } from '@/rules/records';
import { newId, nowStamp } from '@/utils/stamps';

import { currentSettings, type Records } from './records';

/** Everything a user can do to their records. Each rejects, with nothing changed, when it cannot be saved. */
export interface Actions {
  acceptDisclaimer(rank: Rank): Promise<void>;
  changeSettings(edit: (settings: Settings) => Partial<Settings>): Promise<void>;
  saveStory(story: StoryForm & { id: string }): Promise<void>;
  deleteStory(id: string): Promise<void>;
  /** Resolves to false when the answer is held in memory only. */
  keepWork(work: Work): Promise<boolean>;
  discardWork(id: string): Promise<void>;
  saveAttempt(attempt: Attempt): Promise<void>;
  requestGrade(attemptId: string): Promise<void>;
  deleteAttempt(id: string): Promise<void>;
  /** Resolves to the panel's id. Only one panel is open at a time. */
  startPanel(options: PanelOptions & { rank: Rank }): Promise<string>;
  movePanel(id: string, move: PanelMove): Promise<void>;
}

export function createActions({ change, store }: Records): Actions {
  return {
    acceptDisclaimer: (rank) =>
      change(async (state, { save }) => {
        if (currentSettings(state)) return;
        const now = nowStamp();
        await save('settings', now, {
          rank,
          targetSeconds: TARGET_SECONDS.initial,
          fillerWords: DEFAULT_FILLERS,
          disclaimerAcceptedAt: now,
        });
      }),

    changeSettings: (edit) =>
      change(async (state, { save }) => {
        const settings = currentSettings(state);
        if (settings)
          await save('settings', settings.disclaimerAcceptedAt, { ...settings, ...edit(settings) });
      }),

    saveStory: (story) =>
      change(({ stories }, { save }) => {
        const updatedAt = nowStamp();
        const createdAt = stories.get(story.id)?.createdAt ?? updatedAt;
        return save('stories', story.id, { ...story, createdAt, updatedAt });
      }),

    deleteStory: (id) => change((_, { remove }) => remove(['stories', id])),

    keepWork: (work) =>
      change(async (state, { note }) => {
        // The last words of a recording can arrive after everything was deleted.
        if (!currentSettings(state)) return true;
        return note('work', work.id, work.answerText.trim() ? { ...work, updatedAt: nowStamp() } : null);
      }),

    discardWork: (id) => change((_, { remove }) => remove(['work', id])),

    saveAttempt: (attempt) =>
      change(async ({ panels }, { save, note }) => {
        await save('attempts', attempt.id, { ...attempt, createdAt: nowStamp() });
        await note('work', attempt.id, null);
        const panel = findOpenPanel(panels);
        if (panel?.id === attempt.panelId)
          await note('panels', panel.id, advancePanel(panel, store.getState().attempts));
      }),

    requestGrade: (id) =>
      change(async ({ attempts }, { save }) => {
        const attempt = attempts.get(id);
        if (attempt) await save('attempts', id, queueAttempt(attempt));
      }),

    deleteAttempt: (id) =>
      change(async ({ attempts, panels }, { save, remove }) => {
        // A panel's place is rebuilt from its attempts, so it is written down before one goes.
        const panel = panels.get(attempts.get(id)?.panelId ?? '');
        if (panel) await save('panels', panel.id, panel);
        await remove(['attempts', id], ['scores', id], ['work', id]);
      }),

    startPanel: ({ rank, ...options }) =>
      change(async ({ panels }, { save }) => {
        const panel =
          findOpenPanel(panels) ?? drawPanel(newId(), rank, QUESTIONS_BY_RANK[rank], options, nowStamp());
        await save('panels', panel.id, panel);
        return panel.id;
      }),

    movePanel: (id, move) =>
      change(async ({ panels }, { save, note }) => {
        const panel = panels.get(id);
        const moved = panel && movePanel(panel, move);
        // Every open panel loads as paused, so only abandoning depends on the write.
        if (moved && moved !== panel) await (move === 'abandoned' ? save : note)('panels', id, moved);
      }),
  };
}
