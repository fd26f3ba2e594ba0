import type { Vocabulary } from './entry';

export const POLYNOMIALS = {} satisfies Vocabulary;
