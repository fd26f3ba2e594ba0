import {
  asInterval,
  type Expression,
  interval,
  type Interval,
  type Relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { hasPi } from '../../core/constants';
import { hasVariable } from '../../core/shape';
import { maths, ZERO } from '../../plane/maths';
import { takeFacts } from '../../plane/points';
import { isAbout } from '../../plane/readers';
import { rationalOf, toNumber } from '../../toolkit';
import type { Givens } from '../givens';
import { bare, hasDegrees, Unit } from './angles';

/** Where an angle lies, in plain numbers of its unit. */
export interface Range {
  readonly unit: Unit;
  readonly within: Interval | null;
}

const KINDS: readonly (readonly [RegExp, number, number])[] = [
  [/acute/i, 0, 90],
  [/obtuse/i, 90, 180],
  [/reflex/i, 180, 360],
];
/** An interval with no unit that reaches this far is in degrees. */
const MOST_RADIANS = 45;

function intervalIn(tree: Statement | undefined): Interval | null {
  if (tree?.kind !== 'relation') return tree ? asInterval(tree) : null;
  const [from, letter, to] = tree.sides;
  const isChain =
    from &&
    letter?.kind === 'variable' &&
    to &&
    tree.signs.length === 2 &&
    tree.signs.every((sign) => '<≤'.includes(sign));
  return isChain && !hasVariable(from) && !hasVariable(to)
    ? interval(from, to, tree.signs[0] === '≤', tree.signs[1] === '≤')
    : null;
}

function takeIntervals(givens: Givens): Interval[] {
  const isOpenOnly = (given: Statement): boolean => given.kind === 'point' && isAbout(givens, 'terminalSide');
  const facts = takeFacts(givens, ['onInterval', 'angleRange', 'fromTo'], ({ values: [first, second] }) =>
    second ? [first, second].every((end) => end && end.kind !== 'relation') : intervalIn(first) !== null,
  );
  return [
    ...(givens.has('principalSolutions') ? [interval(ZERO, maths('2π'), true, false)] : []),
    ...givens.takeWhere((given) => intervalIn(given) !== null && !isOpenOnly(given)).map(intervalIn),
    ...facts.map(({ values: [first, second] }) =>
      second ? interval(first as Expression, second as Expression, true, true) : intervalIn(first),
    ),
  ].filter((each) => each !== null);
}

/** "θ is acute" or "in quadrant II", in degrees. */
function takeNamedRanges(givens: Givens): [number, number][] {
  return [
    ...givens
      .facts('angleKind')
      .flatMap(({ said }) =>
        KINDS.filter(([word]) => word.test(said)).map(([, from, to]): [number, number] => [from, to]),
      ),
    ...takeFacts(givens, ['inQuadrant'], ({ values }) => values.length === 1).map(
      ({ values }): [number, number] => {
        const place = rationalOf(values[0] as Expression)?.toNumber() ?? NaN;
        return [90 * (place - 1), 90 * place];
      },
    ),
  ];
}

/** Null where the question gives two ranges, or two units. */
export function takeRange(givens: Givens, about: readonly Statement[]): Range | null {
  const [stated, named] = [takeIntervals(givens), takeNamedRanges(givens)];
  const ends = stated.flatMap(({ from, to }) => [from, to]);
  const angles = [...ends, ...about];
  const isDegrees = angles.some(hasDegrees) || isAbout(givens, 'inDegrees');
  const isRadians =
    givens.conditions.radians ||
    ends.some(hasPi) ||
    (!isDegrees && about.some((tree) => hasPi(tree as Expression)));
  if (
    stated.length + named.length > 1 ||
    (isDegrees && isRadians) ||
    named.flat().some((end) => !(end >= 0 && end <= 360))
  )
    return null;
  const unit = new Unit(
    isRadians ||
      (!isDegrees && ends.length > 0 && ends.every((end) => Math.abs(toNumber(end)) < MOST_RADIANS)),
  );
  const [within = null] = [
    ...stated.map((each) => ({ ...each, from: bare(each.from), to: bare(each.to) })),
    ...named.map(([from, to]) => interval(unit.of(from), unit.of(to))),
  ];
  return within && !(unit.numberOf(within.from) < unit.numberOf(within.to)) ? null : { unit, within };
}

/** 0° ≤ x < 360° */
export function shownRange(
  { from, to, includesFrom, includesTo }: Interval,
  unit: Unit,
  angle: Expression | string,
): Relation {
  return {
    kind: 'relation',
    sides: [unit.shown(from), typeof angle === 'string' ? variable(angle) : angle, unit.shown(to)],
    signs: [includesFrom ? '≤' : '<', includesTo ? '≤' : '<'],
  };
}

const CLOSE = 1e-9;

export function isSameAngle(a: number, b: number): boolean {
  return Math.abs(a - b) < CLOSE;
}

/** By decimals, which the check then confirms. */
export function isInside(
  size: number,
  [from, to]: readonly [number, number],
  { includesFrom, includesTo }: Interval,
): boolean {
  return isSameAngle(size, from)
    ? includesFrom
    : isSameAngle(size, to)
      ? includesTo
      : size > from && size < to;
}
