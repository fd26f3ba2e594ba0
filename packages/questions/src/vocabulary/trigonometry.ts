import type { Vocabulary } from './entry';

export const TRIGONOMETRY = {} satisfies Vocabulary;
