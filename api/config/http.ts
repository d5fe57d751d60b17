import { create, type AxiosInstance } from 'axios';

import { GRADE_TIMEOUT_MS } from '@/rules/gradeApi';

export function createHttpClient(baseURL: string | undefined): AxiosInstance {
  return create({ baseURL, timeout: GRADE_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
}
