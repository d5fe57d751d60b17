import { create } from 'zustand';

export const SWITCH_OPTIONS = {
  Connection: ['Online', 'Offline'],
  Voice: ['Automatic', 'Scripted', 'Denied', 'Recognizer error', 'Phone call'],
  Grader: ['Server', 'Slow', 'Invalid', 'Failing'],
  Store: ['Sells', 'Cancels', 'Fails'],
} as const;
export type SwitchName = keyof typeof SWITCH_OPTIONS;

/** What the dev menu has chosen. */
export const useSwitches = create<{ [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number] }>(() => ({
  Connection: 'Online',
  Voice: 'Automatic',
  Grader: 'Server',
  Store: 'Sells',
}));
