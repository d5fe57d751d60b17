import { rmSync } from 'node:fs';

import { build } from 'esbuild';

import { checkBundles } from './checkBundles';
import { runExpo } from './expo';

async function main(): Promise<void> {
  rmSync('dist', { recursive: true, force: true });
  await build({
    entryPoints: ['server/main.ts', 'server/check.ts'],
    outdir: 'dist/server',
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    logLevel: 'info',
  });
  await runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', 'dist/app']);
  checkBundles('dist');
  console.log('No bundle holds anything from dev/ or test/.');
  if (!process.env.EXPO_PUBLIC_GRADER_URL)
    console.warn('The app grades only when built with EXPO_PUBLIC_GRADER_URL.');
}

void main();
