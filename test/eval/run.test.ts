import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { startStandInModel } from '@/dev/model/standIn';

import { afterTest } from '../server/support/afterTest';

test('a second run grades only the answers that the first did not', async () => {
  const model = await startStandInModel();
  const folder = mkdtempSync(join(tmpdir(), 'next-bugle-eval-'));
  afterTest(() => model.close());
  afterTest(() => rmSync(folder, { recursive: true }));

  const lines = readFileSync('dev/eval/tune.jsonl', 'utf8').split('\n');
  async function evaluate(count: number): Promise<string> {
    const file = join(folder, 'answers.jsonl');
    writeFileSync(file, lines.slice(0, count).join('\n'));
    const args = ['--import', 'tsx', 'dev/eval/run.ts', file, '--only', 'server', '--out', folder];
    const env = { ...process.env, MODEL_BASE_URL: model.url, MODEL_NAME: 'stand-in' };
    return (await promisify(execFile)(process.execPath, args, { env })).stdout;
  }

  expect((await evaluate(2)).match(/^server graded/gm)).toHaveLength(2);
  const second = await evaluate(3);
  expect(second.match(/^server graded/gm)).toHaveLength(1);
  expect(second).toMatch(/Answers graded.*'3'/);
});
