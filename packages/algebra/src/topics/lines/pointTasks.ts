import type { Phrase } from '@algebra-photo-solver/questions';
import { isLine, takeCurves } from '../../plane/curve';
import { titled } from '../../plane/features';
import { ZERO } from '../../plane/maths';
import { isFixed, isName, type Pair, pairsIn, takePoints } from '../../plane/points';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { equidistantExercise } from './missing';
import { quadrantExercise } from './quadrants';
import {
  distanceExercise,
  distanceToLineExercise,
  type Ends,
  midpointExercise,
  otherEndExercise,
  ratioExercise,
  sectionExercise,
  THIRDS,
} from './segments';

function endsOf([first, second, third]: readonly Pair[]): Ends | null {
  return first && second && !third ? [first, second] : null;
}

function takeNamedPoints(givens: Givens): Pair[] {
  givens.takeWhere(isName);
  return takePoints(givens);
}

export function distance(givens: Givens): Exercise | null {
  const points = takeNamedPoints(givens);
  const [[from], [line, another]] = [points, takeCurves(givens)];
  if (from && points.length === 1) {
    if (line)
      return !another && isLine(line) && line.letters.join('') === 'xy'
        ? distanceToLineExercise(from, line, givens)
        : null;
    if (givens.has('xAxis')) return distanceExercise([from, [from[0], ZERO]], givens);
    if (givens.has('yAxis')) return distanceExercise([from, [ZERO, from[1]]], givens);
  }
  const ends = line ? null : endsOf(points);
  return ends && distanceExercise(ends, givens);
}

export function midpoint(givens: Givens): Exercise | null {
  const ends = endsOf(takeNamedPoints(givens));
  return ends && midpointExercise(ends, givens);
}

export function otherEnd(givens: Givens): Exercise | null {
  const [middle, ...rest] = pairsIn(givens.fact('midpointIs')?.values ?? []);
  const [end, another] = takeNamedPoints(givens);
  return middle && end && rest.length === 0 && !another && isFixed([end, middle])
    ? otherEndExercise(end, middle, givens)
    : null;
}

export function section(givens: Givens, { term, values }: Phrase): Exercise | null {
  const ends = endsOf([...pairsIn(values), ...takeNamedPoints(givens)]);
  if (term === 'trisection') return ends && sectionExercise(ends, THIRDS, givens);
  const [m, n, third] = values.flatMap((value) => (value.kind === 'ratio' ? value.terms : []));
  return ends && m && n && !third ? sectionExercise(ends, [[m, n]], givens) : null;
}

export function sectionRatio(givens: Givens, { values, said }: Phrase): Exercise | null {
  givens.takeWhere(isName);
  const points = pairsIn(values);
  const ends = endsOf(points.slice(-2));
  const place =
    points.length === 3 ? (points[0] as Pair) : /\bx.axis/i.test(said) ? [null, ZERO] : [ZERO, null];
  return ends && isFixed(points) ? ratioExercise(ends, place) : null;
}

export function equidistantPoint(givens: Givens, { values, said }: Phrase): Exercise | null {
  const ends = endsOf([...pairsIn(values), ...takeNamedPoints(givens)]);
  return ends && isFixed(ends) ? equidistantExercise(ends, /\bx.axis/i.test(said) ? 0 : 1, givens) : null;
}

export function quadrants(givens: Givens): Exercise | null {
  const points = takeNamedPoints(givens);
  const [first, ...others] = points.flatMap((at) => quadrantExercise(at) ?? []);
  return first && others.length === points.length - 1 ? titled('Quadrants', [first, ...others]) : null;
}
