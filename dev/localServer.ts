import { buildServer } from '@/server/app';
import { readSettings } from '@/server/settings';

import { startStandInModel } from './model/standIn';

export interface LocalServer {
  url: string;
  close(): Promise<void>;
}

/** The real grading server. Where `env` names no model, it talks to the stand-in. */
export async function startLocalServer(env: Record<string, string | undefined>): Promise<LocalServer> {
  const standIn = env.MODEL_BASE_URL ? null : await startStandInModel();
  const settings = readSettings({
    ...env,
    ...(standIn && { MODEL_BASE_URL: standIn.url, MODEL_NAME: 'stand-in' }),
  });
  const server = await buildServer(settings);
  return {
    url: await server.listen({ host: settings.HOST, port: settings.PORT }),
    async close() {
      await server.close();
      await standIn?.close();
    },
  };
}
