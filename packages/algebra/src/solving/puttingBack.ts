import {
  compound,
  type Expression,
  nodesOf,
  number,
  type Relation,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import { numberValue } from '../core/numbers';
import { substitute } from '../core/substitute';
import { aside, type Mention, remark, type Step } from '../steps/step';
import { domainFault } from './domain';
import type { Context } from './line';
import { CHECKING } from './sentences/checking';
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

function described(side: Expression, context: Context): Mention {
  const value = simplest(side, context);
  const decimal = decimalFor(value);
  return decimal ? remark(CHECKING.about, decimal) : value;
}

/** The step that rejects a candidate, or null if it solves the equation. */
export function rejection(equation: Relation, value: Expression, context: Context): Step | null {
  const point = { [context.unknown]: value };
  const tried = relation(variable(context.unknown), '=', value);
  const fault = domainFault(equation, point);
  if (fault) return aside(CHECKING.noValue, { ...tried, signs: ['≠'] }, tried, fault);
  const shown = substitute(equation, point);
  if (truthOf(shown, context)) return null;
  return aside(
    CHECKING.unequal,
    { ...shown, signs: ['≠'] },
    tried,
    ...shown.sides.map((side) => described(side, context)),
  );
}

/** Shows the roots put back in: exactly, or as decimals that a calculator can confirm. */
export function checkStep(equation: Relation, roots: readonly Expression[], context: Context): Step {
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
  const given = { all: tries.map((tried) => tried.given) };
  if (tries.some(({ isRounded }) => isRounded)) return aside(CHECKING.putBackRounded, lines, given);
  if (lines.kind === 'compound') return aside(CHECKING.putBack, lines, given);
  const [plainer = number(0)] = [...lines.sides].sort((a, b) => nodesOf(a).length - nodesOf(b).length);
  return aside(CHECKING.putBack, lines, given, described(plainer, context));
}
