import type { LaunchOptions } from '@playwright/test';
import { sync as which } from 'which';

/** The installed Chromium: the one that `CHROMIUM_PATH` names, or `chromium` on PATH. */
export const launchOptions: LaunchOptions = {
  executablePath: which(process.env.CHROMIUM_PATH || 'chromium'),
  args: ['--disable-quic'],
};
