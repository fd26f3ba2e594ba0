import type { Vocabulary } from './entry';

export const FUNCTIONS = {} satisfies Vocabulary;
