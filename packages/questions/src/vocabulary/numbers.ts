import type { Vocabulary } from './entry';

export const NUMBERS = {} satisfies Vocabulary;
