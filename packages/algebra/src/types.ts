export type { Task } from './task';

export type ProblemType = 'equation' | 'expression' | 'fraction' | 'power' | 'root' | 'word' | 'other';

export type Verdict = 'right' | 'wrong' | 'unknown';
