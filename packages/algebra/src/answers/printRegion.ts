import { print } from '@algebra-photo-solver/notation';
import { describe, intervalNotation, isEmpty } from '../solving/region';
import type { AnswerOf } from './answer';

export function printRegion({ region, unknown, asIntervals }: AnswerOf<'region'>): string {
  const described = asIntervals && !isEmpty(region) ? intervalNotation(region) : describe(region, unknown);
  return typeof described === 'string' ? described : print(described);
}
