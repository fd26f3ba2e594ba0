import {
  compound,
  type Expression,
  print,
  product,
  type Relation,
  relation,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { signOf } from '../../check/kit';
import { balanceOf, type Terms, termsIn } from '../../plane/curve';
import { exact, isNil, maths, type Values, ZERO, isMet } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import { type Coefficients, sampledLine } from '../../plane/sampled';
import { isEmpty, solveInequality } from '../../toolkit';

const XY = ['x', 'y'] as const;

export function isLinear(inequality: Relation): boolean {
  return termsIn(balanceOf(inequality), XY)?.degree === 1;
}

function isStrict({ signs }: Relation): boolean {
  return '<>'.includes(signs.join());
}

function isUpperBound({ signs }: Relation): boolean {
  return '<≤'.includes(signs.join());
}

function pairsOf<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, at) => items.slice(at + 1).map((second): [Item, Item] => [first, second]));
}

/** Of lines that are each solved for y, or for x: no x lets every floor lie under every ceiling. */
export function haveNoOverlap(solved: readonly Relation[]): boolean {
  const bounds = solved.filter((each) => variablesOf(each).includes('y'));
  const fits = bounds
    .filter((each) => !isUpperBound(each))
    .flatMap((floor) =>
      bounds.filter(isUpperBound).map((ceiling) => {
        const room = exact(maths('c - q', { c: ceiling.sides[1] ?? ZERO, q: floor.sides[1] ?? ZERO }));
        return relation(room, isStrict(floor) || isStrict(ceiling) ? '>' : '≥', ZERO);
      }),
    );
  const demands = [...fits, ...solved.filter((each) => !bounds.includes(each))];
  const inX = demands.filter((each) => variablesOf(each).length > 0);
  if (demands.some((each) => !inX.includes(each) && !isMet(each))) return true;
  return inX.length > 0 && isEmpty(solveInequality(compound('and', inX), 'x').region);
}

function both(first: Coefficients, second: Coefficients): Values {
  return { a: first.a, b: first.b, c: first.c, p: second.a, q: second.b, r: second.c };
}

/** Where two boundaries cross at the edge of the region. */
export function cornersOf(inequalities: readonly Relation[]): Pair[] {
  const lines = inequalities.map((each) => {
    const { at } = termsIn(balanceOf(each), XY) as Terms;
    return { a: at(1), b: at(0, 1), c: at(0) };
  });
  const closed = inequalities.map((each): Relation => ({ ...each, signs: [isUpperBound(each) ? '≤' : '≥'] }));
  const corners = pairsOf(lines)
    .map((pair) => both(...pair))
    .filter((values) => !isNil(maths('aq - bp', values)))
    .map((values): Pair => [
      exact(maths('(br - cq)/(aq - bp)', values)),
      exact(maths('(cp - ar)/(aq - bp)', values)),
    ])
    .filter(([x, y]) => closed.every((each) => isMet(each, { x, y })));
  return [...new Map(corners.map((corner) => [corner.map((each) => print(each)).join(), corner])).values()];
}

interface Side extends Coefficients {
  readonly isStrict: boolean;
}

/** Whether these multiples, all of one sign, of "ax + by + c > 0" add up to something false. They cancel x and y. */
function addUpFalse(sides: readonly Side[], weights: readonly Expression[]): boolean {
  const signs = weights.map((weight) => signOf(weight));
  const [sign] = signs;
  if (!sign || signs.some((each) => each !== sign)) return false;
  const total = signOf(sum(sides.map(({ c }, at) => product([c, weights[at] as Expression]))));
  return total === -sign || (total === 0 && sides.some((side) => side.isStrict));
}

/** For the check. Half-planes with no common point have two or three among them that contradict each other. */
export function areContradictory(inequalities: readonly Relation[]): boolean {
  const sides = inequalities.map((each): Side => {
    const facing = isUpperBound(each) ? { ...each, sides: [...each.sides].reverse() } : each;
    return { ...sampledLine(facing, XY), isStrict: isStrict(each) };
  });
  const cross = (first: Side, second: Side): Expression => maths('aq - bp', both(first, second));
  return pairsOf(sides).some(([first, second]) => {
    if (signOf(cross(first, second)) === 0)
      return addUpFalse(
        [first, second],
        [maths('-(ap + bq)', both(first, second)), maths('a^2 + b^2', both(first, second))],
      );
    return sides.some((third) =>
      addUpFalse([first, second, third], [cross(second, third), cross(third, first), cross(first, second)]),
    );
  });
}
