import { runExpo } from '@/scripts/expo';

import { startLocalServer } from './localServer';

async function main(env: NodeJS.ProcessEnv): Promise<void> {
  const { APP_PORT = '8081', MODEL_BASE_URL, MODEL_NAME = '' } = env;
  const address = `http://localhost:${APP_PORT}`;
  const model = MODEL_BASE_URL ? MODEL_NAME : '';
  const server = await startLocalServer({
    LOG_LEVEL: 'warn',
    ALLOWED_ORIGINS: `${address},http://127.0.0.1:${APP_PORT}`,
    ...env,
  });
  console.log(`Grading server: ${server.url}, with ${model || 'a stand-in model (not AI grades)'}`);
  console.log(`When "Waiting on" appears, open ${address} in Chromium. Ctrl-C stops everything.\n`);

  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  try {
    await runExpo(
      ['start', 'dev', '--localhost', '--port', APP_PORT],
      { EXPO_PUBLIC_GRADER_URL: server.url, EXPO_PUBLIC_DEV_MODEL: model },
      stop.signal,
    );
  } catch (error) {
    if (!stop.signal.aborted) throw error;
  } finally {
    await server.close();
  }
}

main(process.env).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
