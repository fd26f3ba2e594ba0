export * from '@algebra-photo-solver/algebra/toolkit';
export type { Rounding } from '@algebra-photo-solver/questions';

export interface Step {
  readonly math: string;
  readonly explanation: string;
}

export interface Worked {
  readonly topic: string;
  readonly steps: readonly Step[];
  readonly finalAnswer: string;
}
