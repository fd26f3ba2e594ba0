import type { Topic } from '../topic';

export const functions: Topic = { rules: {}, take: () => null };
