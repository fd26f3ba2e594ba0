import type { Vocabulary } from './entry';

export const REGIONS = {} satisfies Vocabulary;
