import type { Problem } from '../solving/problem';

export interface Question {
  readonly problem: Problem;
  /** The engine refuted the first answer. */
  readonly isSecondTry: boolean;
}

export interface Provider {
  /** For the start-up line and the log: "OpenAI (gpt-6.1-terra)". */
  readonly name: string;
  /** The model's text, or null where it refused or was cut short. Rejects when the provider errors or is unreachable. */
  ask(question: Question, signal: AbortSignal): Promise<string | null>;
}

export interface ProviderSettings {
  readonly apiKey: string;
  readonly baseUrl: string;
  readonly model: string;
  /** Null for a model that has no such control. */
  readonly effort: 'low' | 'medium' | 'high' | null;
}

/** Thinking counts against the limit, so it is far above a solution's length. */
export const MAX_OUTPUT_TOKENS = 8000;
