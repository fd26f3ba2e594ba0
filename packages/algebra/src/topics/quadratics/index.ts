import type { Topic } from '../topic';

export const quadratics: Topic = { rules: {}, take: () => null };
