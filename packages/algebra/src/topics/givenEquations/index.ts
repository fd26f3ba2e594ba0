import type { Topic } from '../topic';

export const givenEquations: Topic = { rules: {}, take: () => null };
