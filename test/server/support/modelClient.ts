import { z } from 'zod';

import { createModelClient, type ModelClient } from '@/server/model/client';
import type { ModelCall } from '@/server/model/types';
import { readSettings } from '@/server/settings';

import { says, startMockModel, type Behavior, type MockModel } from './mockModel';

const schema = z.object({ color: z.enum(['red', 'lime']), note: z.string() });
type Reply = z.infer<typeof schema>;

export const REPLY: Reply = { color: 'red', note: 'Engine 4' };
export const REPLY_TEXT = JSON.stringify(REPLY);
export const succeeds = says(REPLY_TEXT);

export function question(content = 'What color is the engine?'): ModelCall<Reply> {
  return {
    messages: [
      { role: 'system', content: 'Describe apparatus.' },
      { role: 'user', content },
    ],
    schema,
    maxTokens: 50,
  };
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
