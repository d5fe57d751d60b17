import { oneOf } from '@/server/grading/replies';
import { createModelClient, type ModelClient } from '@/server/model/client';
import type { ModelCall } from '@/server/model/types';
import { readSettings } from '@/server/settings';

import { says, startMockModel, type Behavior, type MockModel } from './mockModel';

type Reply = 'Red' | 'Lime';

export const REPLY: Reply = 'Red';
export const succeeds = says(REPLY);

export function question(text = 'What color is the engine?'): ModelCall<Reply> {
  return { instructions: 'Describe apparatus.', text, ...oneOf(['Red', 'Lime']) };
}

interface Connected {
  mock: MockModel;
  client: ModelClient;
  /** Runs a grade that makes one call. */
  ask(content?: string, hangUp?: AbortSignal): Promise<Reply>;
}

export async function connect(behaviors: Behavior[], env: Record<string, string> = {}): Promise<Connected> {
  const mock = await startMockModel(behaviors);
  const client = createModelClient(readSettings({ MODEL_BASE_URL: mock.url, MODEL_NAME: 'mock', ...env }));
  return { mock, client, ask: (content, hangUp) => client.run((ask) => ask(question(content)), { hangUp }) };
}
