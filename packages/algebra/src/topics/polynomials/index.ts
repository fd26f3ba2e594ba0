import type { Topic } from '../topic';

export const polynomials: Topic = { rules: {}, take: () => null };
