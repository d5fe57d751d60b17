import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Connectivity, Entitlements, FileSharer, Grader, Transcriber } from '@/api/services/types';
import type { Settings, Work } from '@/rules/records';
import type { KeyValueStore } from '@/storage/tables';

import { createActions, type Actions } from './actions';
import { createAnswerSession, type AnswerSession } from './answerSession';
import { runGradeQueue, type ConnectionStore } from './gradeQueue';
import { createRecords, type Records } from './records';

/** Everything outside the app. An entry point hands these in. */
export interface Services {
  grader: Grader;
  transcriber: Transcriber;
  entitlements: Entitlements;
  connectivity: Connectivity;
  sharer: FileSharer;
  storage: KeyValueStore;
}

/** The whole app without its screens. */
export interface Core {
  services: Services;
  queryClient: QueryClient;
  connection: ConnectionStore;
  records: Records;
  actions: Actions;
  openAnswer(work: Work, settings: Settings): AnswerSession;
  /** Loads the records and starts grading. Returns the way to stop. */
  start(): () => void;
}

export function createCore(services: Services): Core {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const connection: ConnectionStore = createStore<{ online: boolean | null }>(() => ({ online: null }));
  const records = createRecords(services.storage);
  const actions = createActions(records);
  let session: AnswerSession | undefined;

  return {
    services,
    queryClient,
    connection,
    records,
    actions,
    openAnswer(work, settings) {
      // An answer that was just left may still be waiting for its last words.
      const last = session?.store.getState();
      if (session && last?.work.id === work.id && last.phase === 'stopping') return session;
      session = createAnswerSession(work, settings, services.transcriber, actions);
      return session;
    },
    start() {
      void records.load();
      const stopWatching = services.connectivity.watch((online) => connection.setState({ online }));
      const stopGrading = runGradeQueue(records, connection, services.grader, queryClient);
      return () => {
        stopWatching();
        stopGrading();
      };
    },
  };
}
