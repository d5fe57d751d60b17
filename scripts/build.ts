import { rmSync } from 'node:fs';

import { bundleServer } from './bundleServer';
import { checkBundles } from './checkBundles';
import { runExpo } from './expo';

async function main(): Promise<void> {
  rmSync('dist', { recursive: true, force: true });
  bundleServer('main', 'dist/server');
  bundleServer('check', 'dist/server');
  await runExpo(['export', '--platform', 'all', '--source-maps', '--output-dir', 'dist/app']);
  checkBundles('dist');
  console.log('No bundle holds anything from dev/ or test/.');
  if (!process.env.EXPO_PUBLIC_GRADER_URL)
    console.warn('The app grades only when built with EXPO_PUBLIC_GRADER_URL.');
}

void main();
