import type { RefusalCode } from '@/rules/gradeApi';

import { RefusalError, type RefusalOptions } from '../refusals';

/** Every way a model call ends without a reply: what the caller is told, and what the operator can do. */
const FAULTS = {
  unreachable: {
    code: 'model_failed',
    message: 'The model server could not be reached, or dropped the connection.',
    advice: 'Check that the model server is running and that MODEL_BASE_URL has its scheme, host and port.',
  },
  unauthorized: {
    code: 'model_failed',
    message: 'The model server refused the credentials.',
    advice: 'Check MODEL_API_KEY, and that the key may use this model.',
  },
  out_of_credit: {
    code: 'model_failed',
    message: 'The account with the model provider is out of credit.',
    advice: "Check the provider's billing page.",
  },
  unknown_model: {
    code: 'model_failed',
    message: 'The model server does not know the model or the path.',
    advice: 'Check MODEL_NAME, and that MODEL_BASE_URL ends with the API prefix, usually /v1.',
  },
  context_too_small: {
    code: 'model_failed',
    message: "The question and the answer do not fit in the model's context.",
    advice:
      'Give each request 8192 tokens or more: --ctx-size for llama-server, OLLAMA_CONTEXT_LENGTH for Ollama, --max-model-len for vLLM.',
  },
  rejected: {
    code: 'model_failed',
    message: 'The model server rejected the request.',
    advice: 'Check that the model accepts MODEL_TEMPERATURE, MODEL_TOKEN_FIELD and MODEL_REASONING_EFFORT.',
  },
  server_error: {
    code: 'model_failed',
    message: 'The model server failed.',
    advice: "Read the model server's own log.",
  },
  not_a_completion: {
    code: 'model_failed',
    message: 'The model server did not answer with a chat completion.',
    advice: 'Check that MODEL_BASE_URL is an OpenAI-compatible API and not a web page.',
  },
  cut_off: {
    code: 'model_failed',
    message: "The model's reply was cut off.",
    advice:
      'If the model thinks before it replies, set MODEL_REASONING_EFFORT=none or raise MODEL_THINKING_TOKENS. Otherwise use a model that can reply in one word.',
  },
  declined: {
    code: 'model_failed',
    message: 'The model declined to grade the answer.',
    advice: "If this happens often, relax the provider's content filter or choose another model.",
  },
  malformed: {
    code: 'model_failed',
    message: "The model's reply was not in the requested form.",
    advice: 'Use an instruction model with its own chat template, or a larger model.',
  },
  overloaded: {
    code: 'busy',
    message: 'The model server is overloaded or still loading.',
    advice: 'Wait until the model has loaded, or lower MAX_CONCURRENT_CALLS.',
  },
  no_turn: {
    code: 'busy',
    message: 'Too many answers are waiting for the model.',
    advice: 'Raise MAX_CONCURRENT_CALLS if the model server can take more.',
  },
  budget_spent: {
    code: 'budget_spent',
    message: "Today's budget of model calls is spent.",
    advice: 'The budget starts again at midnight UTC. Raise DAILY_CALL_BUDGET if the demand is real.',
  },
  deadline: {
    code: 'model_timeout',
    message: 'The model did not finish in time.',
    advice:
      'Use faster hardware or a smaller model, turn thinking off, or lower MAX_CONCURRENT_CALLS. GRADE_DEADLINE_MS sets the time allowed.',
  },
} satisfies Record<string, { code: RefusalCode; message: string; advice: string }>;

export type FaultKind = keyof typeof FAULTS;

export class ModelFault extends RefusalError {
  readonly kind: FaultKind;
  readonly advice: string;
  readonly modelStatus: number | undefined;

  /** `cause` may quote the answer or the model's output. It is never logged or sent. */
  constructor(kind: FaultKind, options: RefusalOptions & { modelStatus?: number } = {}) {
    super(FAULTS[kind].code, FAULTS[kind].message, options);
    this.kind = kind;
    this.advice = FAULTS[kind].advice;
    this.modelStatus = options.modelStatus;
  }
}
