import type { Statement } from '@algebra-photo-solver/notation';
import type { Real } from '../../check/numbers/real';
import { digitsOf } from '../../check/numbers/rounding';
import { boundaryOf, type NumberSet, relationsOf, samplesBetween } from '../../check/solutions/region';
import { isWithin, mayRoundTo, roundableIn, spreadsOf } from '../nearness';
import { isAmong, regionOf, type Solving } from './state';

export function hasPlainValues(line: Statement): boolean {
  return relationsOf(line).every(({ sides }) =>
    sides.every((side) => side.kind === 'variable' || digitsOf(side)),
  );
}

/** The region that a line with rounded decimals stands for. Null if it has none, or they are not close enough. */
export function unrounded(
  state: Solving,
  line: Statement,
  region: NumberSet,
  isDeclared: boolean,
): (Pick<Solving, 'standIns'> & { readonly region: NumberSet }) | null {
  const { problem, candidates, task } = state;
  const roundable = roundableIn(line, problem, hasPlainValues(line), isDeclared || task.rounding !== null);
  if (roundable.numerals.length === 0 && state.standIns.length === 0) return null;
  const ends = boundaryOf(region);
  if (ends.every((end) => isAmong(candidates, end))) return null;
  const spreads = spreadsOf(line, roundable, (each) => boundaryOf(regionOf(state, each)));
  const targets = [
    ...candidates
      .filter((exact) => mayRoundTo(exact, roundable, problem))
      .map((exact) => [exact, exact] as const),
    ...state.standIns,
  ];
  const points = ends.flatMap((end, at): Real[] => {
    if (isAmong(candidates, end)) return [end];
    return targets.find(([near]) => isWithin(spreads[at] ?? 0, end, near))?.slice(1) ?? [];
  });
  if (points.length < ends.length) return null;
  const [at, between] = [ends.map(region.has), samplesBetween(ends).map(region.has)];
  const has = (x: Real): boolean => {
    const passed = points.filter((point) => point.compare(x) < 0).length;
    return (points[passed]?.equals(x) ? at[passed] : between[passed]) ?? false;
  };
  return {
    region: { points, has },
    standIns: [...state.standIns, ...ends.map((end, place) => [end, points[place] as Real] as const)],
  };
}
