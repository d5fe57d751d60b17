import { setTimeout as sleep } from 'node:timers/promises';

import { fastify } from 'fastify';
import { z } from 'zod';

import { replyTo } from './replies';

const chatSchema = z.object({ messages: z.array(z.object({ content: z.string() })) });

export interface StandInModel {
  /** The value for MODEL_BASE_URL. */
  url: string;
  close(): Promise<void>;
}

/** An OpenAI-compatible server on loopback that answers the grader by word matching. It is no AI. */
export async function startStandInModel({
  port = 0,
  delayMs = 0,
}: { port?: number; delayMs?: number } = {}): Promise<StandInModel> {
  const server = fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', async (request) => {
    const chat = chatSchema.parse(request.body);
    await sleep(delayMs);
    const content = replyTo(chat.messages.at(-1)?.content ?? '');
    return { choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }] };
  });
  const address = await server.listen({ host: '127.0.0.1', port });
  return { url: `${address}/v1`, close: () => server.close() };
}
