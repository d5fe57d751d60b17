import type { BrowserContextOptions } from '@playwright/test';

import type { KeyValueStore } from '@/storage/tables';

import { writeSamplePractice } from './practice';

/** A browser profile in which the app at `origin` holds this many sample attempts. */
export async function sampleBrowserState(
  origin: string,
  attempts: number,
): Promise<BrowserContextOptions['storageState']> {
  const localStorage: { name: string; value: string }[] = [];
  const setItem: KeyValueStore['setItem'] = async (name, value) => void localStorage.push({ name, value });
  await writeSamplePractice({ setItem }, attempts);
  return { cookies: [], origins: [{ origin, localStorage }] };
}
