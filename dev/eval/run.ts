import { appendFileSync, mkdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';
import { z } from 'zod';

import { readSettings } from '@/server/settings';

import { answerSchema, outcomeSchema, readJsonLines, type LabelledAnswer, type Outcome } from './answers';
import { createGraders, GRADER_NAMES, type GraderName } from './graders';
import type { Graded } from './measures';
import { tabulate } from './table';

const USAGE = 'Usage: npm run eval -- FILE [--only server|baseline] [--jobs N] [--out FOLDER]';

/** Room for a slow model. The environment overrides each. */
const EVAL_SETTINGS = { GRADE_DEADLINE_MS: '1800000', RATE_LIMIT_PER_HOUR: '1000000', LOG_LEVEL: 'warn' };

const optionsSchema = z.object({
  file: z.string(),
  only: z.enum(GRADER_NAMES).optional(),
  jobs: z.coerce.number().int().min(1).default(1),
  out: z.string().default('eval-results'),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string' }, jobs: { type: 'string' }, out: { type: 'string' } },
  });
  const { data } = optionsSchema.safeParse({ ...values, file: positionals[0] });
  if (!data) throw new Error(USAGE);
  return data;
}

async function main(): Promise<void> {
  const { file, only, jobs, out } = readOptions();
  const answers = readJsonLines(file, answerSchema);
  if (answers.length === 0) throw new Error(`${file} holds no answers.\n${USAGE}`);
  const graders = await createGraders(readSettings({ ...EVAL_SETTINGS, ...process.env }));

  mkdirSync(out, { recursive: true });
  const pathOf = (name: GraderName): string => join(out, `${parse(file).name}.${name}.jsonl`);
  const saved = (name: GraderName): Outcome[] => readJsonLines(pathOf(name), outcomeSchema);

  async function gradeOnce({ id, request }: LabelledAnswer, name: GraderName): Promise<void> {
    if (saved(name).some((outcome) => outcome.id === id)) return;
    const startedAt = performance.now();
    try {
      const result = await graders[name](request);
      const ms = Math.round(performance.now() - startedAt);
      const outcome: Outcome = { id, ...result, ms: jobs === 1 ? ms : null };
      appendFileSync(pathOf(name), `${JSON.stringify(outcome)}\n`);
      console.log(`${name} graded ${id} in ${(ms / 1000).toFixed(1)} s`);
    } catch (error) {
      console.error(`${name} failed on ${id}: ${String(error)}`);
      process.exitCode = 1;
    }
  }

  // The two graders take turns, so both meet the same load on the machine.
  const turns = new Semaphore(jobs);
  const names = only ? [only] : GRADER_NAMES;
  await Promise.all(
    answers.flatMap((answer) => names.map((name) => turns.runExclusive(() => gradeOnce(answer, name)))),
  );

  const gradedBy = (name: GraderName): Graded[] =>
    saved(name).flatMap((outcome) =>
      answers.filter(({ id }) => id === outcome.id).map((answer) => ({ ...answer, ...outcome })),
    );
  console.table(tabulate(Object.fromEntries(names.map((name) => [name, gradedBy(name)]))));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
