import type { Vocabulary } from './entry';

export const LINES = {} satisfies Vocabulary;
