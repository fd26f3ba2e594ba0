import type { Vocabulary } from './entry';

export const CHOICES = {} satisfies Vocabulary;
