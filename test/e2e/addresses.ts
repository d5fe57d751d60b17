export const APP_URL = 'http://127.0.0.1:18081';
export const DEV_APP_URL = 'http://127.0.0.1:18082';
export const GRADER_URL = 'http://127.0.0.1:18787';
