import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from '@/api/config/http';
import { createGrader } from '@/api/services/grader';
import { sharer } from '@/api/services/sharer';
import { GradeFailure } from '@/api/services/types';
import type { Services } from '@/stores/core';

import { storedUnlock } from './storedUnlock';
import { useSwitches } from './switches';
import { switchedVoice } from './voice';

const SLOW_GRADE_MS = 8000;
const server = createGrader(createHttpClient(process.env.EXPO_PUBLIC_GRADER_URL));

export const devServices: Services = {
  storage: AsyncStorage,
  sharer,
  entitlements: storedUnlock,
  transcriber: switchedVoice,
  // Not the computer's own state: with no network, the local server is still there.
  connectivity: {
    watch(listener) {
      const report = (): void => listener(useSwitches.getState().Connection === 'Online');
      report();
      return useSwitches.subscribe(report);
    },
  },
  grader: {
    async grade(payload) {
      const { Grader } = useSwitches.getState();
      if (Grader === 'Failing') throw new GradeFailure('The dev menu has set the grader to fail.');
      if (Grader === 'Slow') await new Promise((resolve) => setTimeout(resolve, SLOW_GRADE_MS));
      const grade = await server.grade(payload);
      return Grader === 'Invalid' ? { ...grade, structure: 9 } : grade;
    },
  },
};
