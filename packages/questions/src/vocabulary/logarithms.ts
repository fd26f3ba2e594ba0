import type { Vocabulary } from './entry';

export const LOGARITHMS = {} satisfies Vocabulary;
