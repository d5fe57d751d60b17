import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line with its calls to Expo's own servers turned off. */
export async function runExpo(
  args: string[],
  env: Record<string, string> = {},
  signal?: AbortSignal,
): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
    signal,
  });
  const [code] = (await once(expo, 'exit')) as [number | null];
  if (code !== 0) throw new Error(`expo ${args[0]} ended with code ${code}`);
}
