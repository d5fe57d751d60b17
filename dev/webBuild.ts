import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { runExpo } from '@/scripts/expo';

/** Exports the release's web build (`.`) or the dev entry's (`dev`), and serves it on loopback. */
export async function serveWebBuild(project: '.' | 'dev', port: number, graderUrl: string): Promise<Server> {
  const folder = path.resolve(project, '.expo', `web-${port}`);
  await runExpo(['export', '--platform', 'web', '--output-dir', folder, project], {
    EXPO_PUBLIC_GRADER_URL: graderUrl,
  });
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
