import type { Topic } from '../topic';

export const numbers: Topic = { rules: {}, take: () => null };
