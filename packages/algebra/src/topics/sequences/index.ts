import type { Topic } from '../topic';

export const sequences: Topic = { rules: {}, take: () => null };
