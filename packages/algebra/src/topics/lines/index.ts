import type { Topic } from '../topic';

export const lines: Topic = { rules: {}, take: () => null };
