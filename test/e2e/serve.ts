import { startLocalServer } from '@/dev/localServer';
import { serveWebBuild } from '@/dev/webBuild';

import { APP_URL, DEV_APP_URL, GRADER_URL } from './addresses';

const portOf = (url) => Number(new URL(url).port);

async function serve() {
  await startLocalServer({
    PORT: String(portOf(GRADER_URL)),
    ALLOWED_ORIGINS: `${APP_URL},${DEV_APP_URL}`,
    LOG_LEVEL: 'warn',
  });
  await serveWebBuild('dev', portOf(DEV_APP_URL), GRADER_URL);
  await serveWebBuild('.', portOf(APP_URL), GRADER_URL);
}

void serve();
