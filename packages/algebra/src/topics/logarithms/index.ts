import type { Topic } from '../topic';

export const logarithms: Topic = { rules: {}, take: () => null };
