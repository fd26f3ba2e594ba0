import { isExpression, nodesOf, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { expressionIn } from '../check/reading/amounts';
import { orNull } from '../check/undecided';
import { toPolynomial } from '../core/convert';
import { exactQuotient, gcd } from '../core/division';
import { divisorOf } from '../core/shape';

const AMOUNT = String.raw`[-−]?(?:[\d./]*[1-9][\d./]*[a-z]?|[a-z])`;
const BOTH_SIDES = '(?:both sides|each side|every term|through)';
const OPERATIONS = [
  /^([-+−×*÷/]) ?(\S+)(?:\s+\1 ?\2){1,2}$/,
  new RegExp(
    String.raw`^(?:add|subtract|take away)(?:ing)? ${AMOUNT}(?: (?:to|from|on) ${BOTH_SIDES})?[.:]?$`,
    'i',
  ),
  new RegExp(
    String.raw`^(?:multiply|divide?)(?:ing)?(?: ${BOTH_SIDES})? by ${AMOUNT}(?: on ${BOTH_SIDES})?[.:]?$`,
    'i',
  ),
];
const COMMON_DENOMINATOR =
  /^(?:the )?(?:LC[DM]|(?:(?:least|lowest) )?common denominator)(?: of [\d, and]+?| ?\([\d, ]+\))? ?(?:[=:]| is) ?(.+?)\.?$/i;

function isCommonDenominator(text: string, problem: Statement): boolean {
  const common = toPolynomial(expressionIn(text, variablesOf(problem)));
  const multipliers = nodesOf(problem)
    .flatMap((node) => divisorOf(node) ?? [])
    .map((divisor) => {
      const polynomial = toPolynomial(divisor);
      return common && polynomial && !polynomial.isZero() ? exactQuotient(common, polynomial) : null;
    });
  const whole = multipliers.flatMap((each) =>
    each && !each.isZero() && each.content().isInteger() ? [each] : [],
  );
  // It is the least when the multipliers have nothing in common.
  return (
    whole.length > 0 &&
    whole.length === multipliers.length &&
    whole.reduce((a, b) => gcd(a, b)).degree() === 0 &&
    whole
      .map((each) => each.content().abs())
      .reduce((a, b) => a.gcd(b))
      .isOne()
  );
}

/**
 * A sound remark on the working, which takes it no further: "LCD = 12", or what is about to be done to both sides,
 * as "-7 -7" or "divide by 3".
 */
export function isRemark(piece: string, problem: Statement): boolean {
  const [, denominator] = COMMON_DENOMINATOR.exec(piece) ?? [];
  if (denominator !== undefined) return orNull(() => isCommonDenominator(denominator, problem)) ?? false;
  return !isExpression(problem) && OPERATIONS.some((pattern) => pattern.test(piece));
}
