import {
  apply,
  compound,
  type Expression,
  type ExpressionOf,
  log,
  mapChildren,
  negate,
  print,
  relation,
  sameTree,
  type Statement,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer, Region } from '../../answers/answer';
import { allOf, ofKind, rightIf, sameValue } from '../../check/kit';
import { solutionsOf } from '../../check/solutions/region';
import { verdictOf } from '../../check/undecided';
import { Decline, unlessDeclined } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { plotOf } from '../../figure/plotter';
import { type Found, summary } from '../../plane/maths';
import { describe } from '../../solving/region';
import { aside, asides, type Step } from '../../steps/step';
import { domainOf, isSameRegion, solveEquation, substitute, toNumber } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { inputsIn, regionAnswer, stretchesOf, wholeOf } from './domain';
import { drawWithInverse } from './drawing';
import { INVERSES } from './inverseRules';
import { withLetterOnce } from './layers';
import { collisionIn } from './oneToOne';
import { SETTING } from './probing';
import { isRange, rangeOf } from './range';
import { nameOf, outputOf, type Subject } from './subject';

export interface Inverse {
  readonly formula: Expression;
  /** Only where the formula alone would allow more inputs than the function has outputs. */
  readonly where?: Statement;
}

export function inverseName(subject: Subject, input: Expression = variable(subject.letter)): Expression {
  return apply(nameOf(subject), [input], true);
}

export function refuseUnlessOneToOne(subject: Subject): void {
  const collision = unlessDeclined(() => collisionIn(subject));
  if (!collision) return;
  const [first, second] = collision.inputs.map((input) => `${subject.letter} = ${print(input)}`);
  throw new Decline(
    'unsupported',
    `This function has no inverse, since ${first} and ${second} give the same output. Add a domain on which it is one-to-one, as in "${subject.letter} ≥ 0".`,
  );
}

/** Of the solutions for y, the one that leads back into the domain. */
function undoing(
  candidates: readonly Expression[],
  { formula }: Subject,
  domain: Region,
): Expression | undefined {
  const forward = plotOf(formula, { radians: true });
  const leadsBack = (candidate: Expression) => (input: number) =>
    Math.abs(plotOf(candidate, { radians: true })(forward(input)) - input) < 1e-6 * (1 + Math.abs(input));
  return candidates.length === 1
    ? candidates[0]
    : candidates.find((each) => inputsIn(domain).map(toNumber).every(leadsBack(each)));
}

/** ln(x)/ln(2) as log_2(x). */
function inOwnBase(tree: Expression): Expression {
  const [top, bottom] = tree.kind === 'fraction' ? [tree.numerator, tree.denominator] : [];
  const isLn = (part?: Expression): part is ExpressionOf<'call'> =>
    part?.kind === 'call' && part.name === 'ln';
  return isLn(top) && isLn(bottom) && !hasVariable(bottom)
    ? log(top.argument, bottom.argument)
    : mapChildren(tree, inOwnBase);
}

export function inverseOf(subject: Subject): Found<Inverse> {
  refuseUnlessOneToOne(subject);
  const { letter, formula, named } = subject;
  if (formula.kind === 'piecewise')
    throw new Decline('unsupported', 'Ask for the inverse of each piece by itself.');
  const output = outputOf(subject);
  const [x, y] = [variable(letter), variable(output)];
  const steps: Step[] = sameTree(named, y)
    ? []
    : [aside(INVERSES.writeY, relation(y, '=', formula), named, y)];
  const squaring = withLetterOnce(formula);
  const written = squaring[squaring.length - 1]?.shown ?? formula;
  if (squaring.length > 0) steps.push(summary(INVERSES.square, relation(y, '=', written), squaring, x));
  const swapped = relation(x, '=', substitute(written, { [letter]: y }));
  const solved = solveEquation(swapped, output);
  steps.push(aside(INVERSES.swap, swapped, x, y), ...asides(solved.steps));

  const domain = wholeOf(stretchesOf(subject).value);
  const chosen = undoing(solved.roots, subject, domain);
  if (!chosen)
    throw new Decline('unsupported', `${print(swapped)} cannot be solved for ${output} as one formula.`);
  if (solved.roots.length > 1) {
    const shown = describe(domain, output);
    steps.push(aside(INVERSES.choose, relation(y, '=', chosen), 'answer' in shown ? null : shown));
  }
  const found = inOwnBase(chosen);
  if (found !== chosen) steps.push(aside(INVERSES.ownBase, relation(y, '=', found)));
  steps.push(aside(INVERSES.name, relation(inverseName(subject), '=', found), y, inverseName(subject)));
  const range = unlessDeclined(() => rangeOf(subject));
  const natural = unlessDeclined(() => domainOf(found, letter));
  const where =
    range && natural && !isSameRegion(range.value, natural.region) ? describe(range.value, letter) : null;
  if (!range || !where || 'answer' in where) return { steps, value: { formula: found } };
  steps.push(summary(INVERSES.inputs, { answer: regionAnswer(letter, range.value) }, range.steps, named));
  return { steps, value: { formula: found, where } };
}

/** Whether a formula gives back every input of a function from its output. */
export function undoes({ formula, letter, limit }: Subject, inverse: Expression): Verdict {
  // The input, wherever the function has an output.
  const input = sum([variable(letter), formula, negate(formula)]);
  return sameValue(input, substitute(inverse, { [letter]: formula }), { given: limit, radians: true });
}

export function inverseExercise(subject: Subject): Exercise {
  const { letter } = subject;
  return {
    type: 'equation',
    label: 'Inverse',
    work() {
      const { steps, value } = inverseOf(subject);
      const answer: Answer = { kind: 'function', named: inverseName(subject), ...value };
      return { title: 'Inverse functions', steps: [...subject.steps, ...steps], answer };
    },
    check: (answer) =>
      ofKind(answer, 'function', ({ formula, where }) => {
        const inputs = where && compound('and', [where, relation(formula, '=', formula)]);
        return allOf([
          undoes(subject, formula),
          inputs ? verdictOf(() => rightIf(isRange(subject, solutionsOf(inputs, letter, SETTING)))) : 'right',
        ]);
      }),
    draw: (answer) => (answer.kind === 'function' ? drawWithInverse(subject, answer) : null),
  };
}
