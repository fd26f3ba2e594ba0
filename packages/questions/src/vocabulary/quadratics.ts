import type { Vocabulary } from './entry';

export const QUADRATICS = {} satisfies Vocabulary;
