import type { Topic } from '../topic';

export const approximations: Topic = { rules: {}, take: () => null };
