import { print } from '@algebra-photo-solver/notation';
import { printRegion } from '../answers/printRegion';
import { toNumber } from '../solving/values';
import { intervalsOf, isEmpty, type Region } from '../solving/region';
import { axisAround } from './axis';
import type { NumberLine } from './types';

export function numberLineOf(region: Region, unknown: string): NumberLine | null {
  const ends = region.points.map((point, place) => ({
    at: toNumber(point),
    label: print(point),
    included: region.at[place] ?? false,
  }));
  if (!ends.every(({ at }) => Number.isFinite(at))) return null;
  const stretches = intervalsOf(region)
    .filter(({ from, to }) => from === null || from !== to)
    .map(({ from, to }) => ({ from: from && toNumber(from.value), to: to && toNumber(to.value) }));
  const shaded =
    ends.length > 0
      ? `where ${printRegion({ kind: 'region', region, unknown })}`
      : 'everywhere, as every number is a solution';
  return {
    kind: 'numberLine',
    axis: axisAround(unknown, ends.length > 0 ? ends.map(({ at }) => at) : [-3, 3], 0.5),
    stretches,
    ends,
    description: isEmpty(region)
      ? 'An empty number line, as no number is a solution.'
      : `A number line, marked ${shaded}.`,
  };
}
