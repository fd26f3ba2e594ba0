import { print } from '@algebra-photo-solver/notation';
import { describe, intervalNotation, isEmpty } from '../solving/region';
import type { AnswerOf } from './answer';
import { NO_SOLUTION } from './printAnswer';

const ALL_REALS = 'All real numbers';

export function printRegion({ region, unknown, asIntervals }: AnswerOf<'region'>): string {
  if (isEmpty(region)) return NO_SOLUTION;
  if (asIntervals) return print(intervalNotation(region));
  const described = describe(region, unknown);
  if ('answer' in described) return ALL_REALS;
  return region.between.includes(false) ? print(described) : `${ALL_REALS}, ${print(described)}`;
}
