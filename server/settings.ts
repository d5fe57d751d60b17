import { z } from 'zod';

import { GRADE_TIMEOUT_MS } from '@/rules/gradeApi';

/** Time left for the request and the reply to travel before the app gives up. */
const NETWORK_MARGIN_MS = 3000;

const wholeNumber = (min: number, max = 1_000_000_000) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const oneOf = <const T extends readonly string[]>(values: T) =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const httpUrl = (error: string) => z.url({ protocol: /^https?$/, error, abort: true });

const commaList = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const TEMPERATURE_RULE = 'must be a number from 0 to 2, or none';
const ORIGINS_RULE = 'must list whole origins, such as https://app.example.org, with no wildcard';

const settingsSchema = z.object({
  MODEL_BASE_URL: httpUrl(
    'must be the address of an OpenAI-compatible API, such as http://127.0.0.1:8080/v1. Nothing is graded without a model',
  )
    .refine((url) => !/\/chat\/completions\/?$/.test(url), 'must end before /chat/completions')
    .refine((url) => !new URL(url).username, 'must hold no credentials. Put the key in MODEL_API_KEY'),
  MODEL_NAME: z.string('must name the model, as the model server lists it'),
  MODEL_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must be the key alone, with no spaces or special characters')
    .optional(),
  MODEL_TEMPERATURE: z
    .union([z.literal('none'), z.coerce.number(TEMPERATURE_RULE).min(0).max(2)], TEMPERATURE_RULE)
    .default(0),
  MODEL_TOKEN_FIELD: oneOf(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  MODEL_THINKING_TOKENS: wholeNumber(0, 100_000).default(0),
  MODEL_REASONING_EFFORT: oneOf(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8787),
  ALLOWED_ORIGINS: commaList(
    httpUrl(ORIGINS_RULE)
      .refine((url) => !url.includes('*'), ORIGINS_RULE)
      .transform((url) => new URL(url).origin),
  ),
  TRUSTED_PROXIES: commaList(
    z
      .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')
      .refine((range) => !range.endsWith('/0'), 'must not cover every address'),
  ),
  GRADE_DEADLINE_MS: wholeNumber(100).default(GRADE_TIMEOUT_MS - NETWORK_MARGIN_MS),
  RATE_LIMIT_PER_HOUR: wholeNumber(1).default(240),
  MAX_CONCURRENT_CALLS: wholeNumber(1).default(4),
  DAILY_CALL_BUDGET: wholeNumber(1).default(30_000),
  LOG_LEVEL: oneOf(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. The error names every wrong setting and repeats no value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const names = Object.keys(settingsSchema.shape);
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(names.map((name) => [name, env[name]?.trim() || undefined])),
  );
  if (data) return data;
  const problems = new Set(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`));
  throw new Error([...problems].join('\n'));
}
