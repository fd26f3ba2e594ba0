import type { Vocabulary } from './entry';

export const SEQUENCES = {} satisfies Vocabulary;
