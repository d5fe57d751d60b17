export interface Prompt {
  instructions: string;
  text: string;
  maxTokens: number;
}

export interface ModelCall<T> extends Prompt {
  /** What the reply means, or undefined when it is not in the form asked for. */
  read(reply: string): T | undefined;
  /** Added to the text for the second try. */
  reminder: string;
}

/** Asks the model on behalf of one grade. Resolves only with a reply that the call could read. */
export type AskModel = <T>(call: ModelCall<T>) => Promise<T>;
