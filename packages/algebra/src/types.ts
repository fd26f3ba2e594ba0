export type { Method, Rounding } from '@algebra-photo-solver/questions';
export type { Goal, Task } from './task';

export type ProblemType = 'equation' | 'expression' | 'fraction' | 'power' | 'root' | 'word' | 'other';

export type Verdict = 'right' | 'wrong' | 'unknown';
