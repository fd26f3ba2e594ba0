import {
  divide,
  type Expression,
  fraction,
  number,
  product,
  type Relation,
  sum,
} from '@algebra-photo-solver/notation';
import { contains, opposite, termsOf } from '../../core/shape';
import { partsOf } from '../../core/term';
import { adding } from '../../simplifying/details/arithmetic';
import { valuesOf } from '../../simplifying/rules/arithmetic';
import { simplifySteps } from '../../simplifying/simplify';
import { asides, type Mention, opening, type Step, step, type StepRule } from '../../steps/step';
import { type RelationLine, replaceParts } from '../line';
import { purpose, type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { joinTerms } from '../terms';
import { isOrdering, realSign, reversed } from '../values';

function onEachSide(line: RelationLine, change: (side: Expression) => Expression, result: Relation): Step {
  return step(BALANCE.onEachSide, { ...result, sides: line.sides.map(change) }, line.isChain);
}

/** The working of 11 - 3 or 5/6 - 2/3, where a side comes to plain numbers. */
function arithmeticOf(side: Expression): Step[] {
  const [a, b, third] = valuesOf(termsOf(side)) ?? [];
  if (!a || !b || third || a.isZero() || a.add(b).isZero()) return [];
  return contains(side, ({ kind }) => kind === 'fraction')
    ? asides(simplifySteps(side, { brief: true }))
    : adding(a, b);
}

/** "Subtract 3 from both sides" for the term 3, and "Add 2x to both sides" for -2x. It opens into 2x + 3 - 3 = 11 - 3. */
export function removal(
  line: RelationLine,
  terms: readonly Expression[],
  result: Relation,
  why: Mention,
): Step {
  const added = terms.filter((term) => term.kind === 'negate').map(opposite);
  const subtracted = terms.filter((term) => term.kind !== 'negate');
  const rule = subtracted.length > 0 ? BALANCE.subtract : BALANCE.add;
  const changed = (side: Expression): Expression => sum([...termsOf(side), ...terms.map(opposite)]);
  const cancelling = terms.map((term) => [sum([term, opposite(term)]), number(0)]);
  return opening(
    step(rule, result, line.isChain, joinTerms(subtracted), added.length > 0 && joinTerms(added), why),
    [
      onEachSide(line, changed, result),
      opening(
        step(BALANCE.workOut, result, { all: cancelling }),
        line.sides.map(changed).flatMap(arithmeticOf),
      ),
    ],
  );
}

/** Takes the terms away from every side. Null if a side is no polynomial in the line's atoms. */
export function subtractTerms(
  line: RelationLine,
  terms: readonly Expression[],
  why: Mention,
  held?: Expression,
): Step | null {
  const taken = line.polynomialOf(joinTerms(terms), held);
  const sides = line.sides.flatMap((side) => {
    const polynomial = taken && line.polynomialOf(side, held)?.sub(taken);
    return polynomial ? [line.write(polynomial)] : [];
  });
  if (!taken || sides.length < line.sides.length) return null;
  return removal(line, termsOf(line.write(taken)), line.withSides(...sides), why);
}

/** The same statement read from the right: 3 < x is x > 3. */
export function mirrored({ sides, signs }: Relation): Relation {
  return { kind: 'relation', sides: [...sides].reverse(), signs: signs.map(reversed).reverse() };
}

export function swapSides(line: RelationLine, why: Mention): Step {
  return step(BALANCE.swap, mirrored(line.relation), why, isOrdering(line.sign));
}

export function swapToLeft(line: RelationLine, what: Mention): Step {
  return swapSides(line, purpose(BALANCE.toPutLeft, what));
}

/**
 * The step that gives `sides` by multiplying or dividing every side by `amount`, which reverses an inequality if it is
 * negative. It opens into 2x/2 = 8/2.
 */
export function scaling(
  line: RelationLine,
  rule: StepRule,
  amount: Expression,
  sides: readonly Expression[],
  ...more: Mention[]
): Step {
  const reverses = line.relation.signs.some(isOrdering) && realSign(amount) === -1;
  const result: Relation = {
    kind: 'relation',
    sides,
    signs: reverses ? line.relation.signs.map(reversed) : line.relation.signs,
  };
  const divides = rule === BALANCE.divide || rule === BALANCE.divideByLetters;
  const changed = (side: Expression): Expression => {
    if (!divides) return product([amount, side], true);
    return partsOf(side).below.length > 0 ? divide(side, amount) : fraction(side, amount);
  };
  return opening(step(rule, result, line.isChain, amount, reverses, ...more), [
    onEachSide(line, changed, result),
    step(BALANCE.workOut, result),
  ]);
}

/** Replaces the outermost parts that `change` gives something new for, and mentions each change. */
export function rewriteParts(
  line: RelationLine,
  rule: StepRule,
  change: (node: Expression) => Expression | null,
): Rewrite | null {
  const all: Mention[] = [];
  const changed = replaceParts(line.relation, (node) => {
    const result = change(node);
    if (result && result !== node) all.push([node, result]);
    return result;
  });
  return all.length > 0 ? rewrite(step(rule, changed, { all })) : null;
}
