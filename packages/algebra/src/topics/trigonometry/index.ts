import type { Topic } from '../topic';

export const trigonometry: Topic = { rules: {}, take: () => null };
