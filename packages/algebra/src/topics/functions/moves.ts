import {
  type Expression,
  fraction,
  negate,
  number,
  print,
  product,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { allOf, sameValue } from '../../check/kit';
import { exact, ONE } from '../../plane/maths';
import { compare, realSign, substitute } from '../../toolkit';
import type { Verdict } from '../../types';

/** What is done to one coordinate of every point: `by` is added, or it is multiplied by `by`. -1 reflects. */
export interface GraphMove {
  readonly kind: 'shift' | 'scale';
  readonly isVertical: boolean;
  readonly by: Expression;
}

const AMOUNT = String.raw`(\d+(?:\.\d+)?(?:/\d+)?)`;
const WAY = '(?:to the )?(left|right|up|down)(?:wards?)?';
const ALONG = '(vertical|horizontal)(?:ly)?';
const SCALED = '(stretch|compress|shrink|shrunk|dilat)[a-z]*';
const FACTOR = `(?:by|with|of) (?:a )?(?:(?:scale )?factor (?:of )?)?${AMOUNT}`;
const COUNTS = 'one two three four five six seven eight nine ten'.split(' ');
/** Words that may stand between moves. */
const GLUE =
  /^(?:[\s,.;]|(?:shift|translat|mov|slid)[a-z]*|vertical(?:ly)?|horizontal(?:ly)?|an?d?|then|it|is|by|of|the|graph|followed)*$/;

function amountIn(text: string): Expression {
  const [top = '', bottom] = text.split('/');
  return bottom === undefined ? number(top) : fraction(number(top), number(bottom));
}

function shift(amount: string, way: string): GraphMove {
  const size = amountIn(amount);
  return { kind: 'shift', isVertical: /up|down/.test(way), by: /left|down/.test(way) ? negate(size) : size };
}

/** Books compress both "by 3" and "by 1/3", and mean the same. */
function scale(along: string, verb: string, amount: string): GraphMove {
  const size = amountIn(amount);
  const isFlipped = /compress|shr/.test(verb) && compare(size, ONE) > 0;
  return { kind: 'scale', isVertical: along === 'vertical', by: isFlipped ? fraction(ONE, size) : size };
}

const WORDINGS: readonly (readonly [RegExp, (...words: string[]) => GraphMove])[] = [
  [new RegExp(`^${AMOUNT} (?:units? )?${WAY}`), (amount, way) => shift(amount, way)],
  [new RegExp(`^${WAY} (?:by )?${AMOUNT}(?: units?)?`), (way, amount) => shift(amount, way)],
  [new RegExp(`^${ALONG} ${SCALED} ${FACTOR}`), scale],
  [new RegExp(`^${SCALED} ${ALONG} ${FACTOR}`), (verb, along, amount) => scale(along, verb, amount)],
  [
    /^(?:reflect|flip)[a-z]* (?:it )?(?:over|across|in|about|on|through) the ([xy])[- ]axis/,
    (axis) => ({ kind: 'scale', isVertical: axis === 'x', by: number(-1) }),
  ],
];

/** The moves that a text names, in order. Null if it says anything else. */
export function movesIn(written: string): GraphMove[] | null {
  const text = written
    .toLowerCase()
    .replace(/[a-z]+/g, (word) => (COUNTS.includes(word) ? String(COUNTS.indexOf(word) + 1) : word));
  const moves: GraphMove[] = [];
  let skipped = '';
  for (let at = 0; at < text.length;) {
    const rest = text.slice(at);
    const [pattern, make] = WORDINGS.find(([each]) => each.test(rest)) ?? [];
    const [whole = rest.charAt(0), ...words] = pattern?.exec(rest) ?? [];
    if (make) moves.push(make(...words));
    else skipped += whole;
    at += whole.length;
  }
  const isSaid = skipped.split(/[\s,.;]+/).every((word) => word.length < 15 && GLUE.test(word));
  return isSaid && moves.length > 0 && moves.every(({ by }) => realSign(by)) ? moves : null;
}

export function inWords({ kind, isVertical, by }: GraphMove): string {
  const isNegative = realSign(by) === -1;
  const size = exact(isNegative ? negate(by) : by);
  if (kind === 'shift') {
    const way = isVertical ? (isNegative ? 'down' : 'up') : isNegative ? 'left' : 'right';
    return `shift ${way} ${print(size)} unit${compare(size, ONE) === 0 ? '' : 's'}`;
  }
  if (isNegative) return `reflect in the ${isVertical ? 'x' : 'y'}-axis`;
  const verb = compare(size, ONE) > 0 ? 'stretch' : 'compress';
  return `${verb} ${isVertical ? 'vertically' : 'horizontally'} by a factor of ${print(size)}`;
}

/** Whether moving each point of one graph gives the other. No formula is rewritten: only the points move. */
export function carries(
  moves: readonly GraphMove[],
  from: Expression,
  to: Expression,
  letter: string,
): Verdict {
  const moved = (start: Expression, isVertical: boolean): Expression =>
    moves
      .filter((move) => move.isVertical === isVertical)
      .reduce((place, { kind, by }) => (kind === 'shift' ? sum([place, by]) : product([by, place])), start);
  const [height, arrived] = [moved(from, true), substitute(to, { [letter]: moved(variable(letter), false) })];
  return allOf([
    sameValue(height, arrived, { radians: true }),
    sameValue(arrived, height, { radians: true }),
  ]);
}
