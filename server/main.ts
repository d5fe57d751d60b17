import { buildServer } from './app';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await buildServer(settings);

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    // Not `once`: npm passes on a Ctrl-C that the terminal has already sent, and it must not cut grades short.
    process.on(signal, () => {
      app.log.info('Stopping once the running grades finish');
      void app.close();
    });
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(`The grading server did not start.\n${error.message}`);
  process.exitCode = 1;
});
