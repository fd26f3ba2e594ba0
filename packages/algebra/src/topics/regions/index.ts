import type { Topic } from '../topic';

export const regions: Topic = { rules: {}, take: () => null };
