import {
  compound,
  type Expression,
  nodesOf,
  number,
  print,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { listed } from '../core/listed';
import { numberValue } from '../core/numbers';
import { substitute } from '../core/substitute';
import { domainFault } from './domain';
import type { Context } from './line';
import { aside, type Move } from './moves';
import { truthOf } from './truth';
import { simplest, toNumber } from './values';

/** -2√5 and ln(8) are easy to put back in as they are; (3 + √13)/2 is not. */
const MAX_EXACT_NODES = 5;
const CHECKING_DIGITS = 6;

/** A decimal for a value that is too long to work with by hand, and null for any other. */
function decimalFor(value: Expression): Expression | null {
  if (numberValue(value) || nodesOf(value).length <= MAX_EXACT_NODES) return null;
  const digits = String(Number(toNumber(value).toPrecision(CHECKING_DIGITS)));
  return /^-?[\d.]+$/.test(digits) ? number(digits) : null;
}

function described(side: Expression, context: Context): string {
  const value = simplest(side, context);
  const decimal = decimalFor(value);
  return decimal ? `about ${print(decimal)}` : print(value);
}

/** The move that rejects a candidate, or null if it solves the equation. */
export function rejection(equation: Relation, value: Expression, context: Context): Move | null {
  const point = { [context.unknown]: value };
  const tried = `${context.unknown} = ${print(value)}`;
  const fault = domainFault(equation, point);
  if (fault !== null) {
    const line = relation(variable(context.unknown), '≠', value);
    return aside(
      line,
      `In the original equation, ${tried} ${fault}. It is an extraneous solution, so reject it`,
    );
  }
  const shown = substitute(equation, point);
  if (truthOf(shown, context)) return null;
  const [left, right] = shown.sides.map((side) => described(side, context));
  const action = `Put ${tried} into the original equation. The left side is ${left} but the right side is ${right}, so it is an extraneous solution. Reject it`;
  return aside({ ...shown, signs: ['≠'] }, action);
}

/** Shows the roots put back in: exactly, or as decimals that a calculator can confirm. */
export function checkMove(equation: Relation, roots: readonly Expression[], context: Context): Move {
  const tries = roots.map((root) => {
    const decimal = decimalFor(root);
    const sign = decimal ? '≈' : '=';
    const { sides } = substitute(equation, { [context.unknown]: decimal ?? root });
    const line: Relation = { kind: 'relation', sides, signs: [sign] };
    return {
      line,
      given: relation(variable(context.unknown), sign, decimal ?? root),
      isRounded: decimal !== null,
    };
  });
  const lines = compound(
    'lines',
    tries.map(({ line }) => line),
  );
  const opening = `Check: put ${listed(tries.map(({ given }) => given))} back into the original equation`;
  if (tries.some(({ isRounded }) => isRounded))
    return aside(lines, `${opening}. On a calculator, the two sides agree apart from rounding`);
  if (lines.kind === 'compound') return aside(lines, `${opening}. The two sides are equal each time`);
  const [plainer = number(0)] = [...lines.sides].sort((a, b) => nodesOf(a).length - nodesOf(b).length);
  return aside(lines, `${opening}. Both sides equal ${described(plainer, context)}`);
}
