import {
  apply,
  compound,
  type Expression,
  type ExpressionOf,
  log,
  mapChildren,
  negate,
  nodesOf,
  print,
  relation,
  sameTree,
  type Statement,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import type { Answer, Region } from '../../answers/answer';
import { valueAnswer } from '../../answers/values';
import { allOf, ofKind, rightIf, sameValue, solves } from '../../check/kit';
import { solutionsOf } from '../../check/solutions/region';
import { verdictOf } from '../../check/undecided';
import { Decline, unlessDeclined } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { plotOf } from '../../figure/plotter';
import { titled } from '../../plane/features';
import { type Found, summary } from '../../plane/maths';
import { describe } from '../../solving/region';
import { aside, asides, type Step } from '../../steps/step';
import { domainOf, isSameRegion, isWithin, onlyAt, solveEquation, substitute, toNumber } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { directionOf } from './branches';
import { type Definition, type Definitions, keyFor } from './definitions';
import { domainExercise, inputsIn, regionAnswer, stretchesOf, wholeOf } from './domain';
import { drawWithInverse } from './drawing';
import { INVERSES } from './inverseRules';
import { withLetterOnce } from './layers';
import { collisionIn } from './oneToOne';
import { reaching, SETTING } from './probing';
import { isRange, rangeOf } from './range';
import { hasParameters, nameOf, outputOf, type Subject, subjectFor } from './subject';
import { coursesOf } from './trends';

export interface Inverse {
  readonly formula: Expression;
  /** Only where the formula alone would allow more inputs than the function has outputs. */
  readonly where?: Statement;
}

export function inverseName(subject: Subject, input: Expression = variable(subject.letter)): Expression {
  return apply(nameOf(subject), [input], true);
}

function refuseUnlessOneToOne(subject: Subject): void {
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

/** f⁻¹(7) is the one input whose output is 7. */
export function inverseValueExercise(subject: Subject, output: Expression, conditions: Conditions): Exercise {
  const { letter, formula } = subject;
  const named = inverseName(subject, output);
  return {
    type: 'equation',
    label: print(named),
    work() {
      const equation = relation(formula, '=', output);
      const { steps, roots } = solveEquation(equation, letter);
      const domain = wholeOf(stretchesOf(subject).value);
      const [input, another] = roots.filter((root) => isWithin(onlyAt([root]), domain));
      if (!input || another)
        throw new Decline(
          'unsupported',
          `${another ? 'More than one' : 'No'} input gives ${print(output)}, so ${print(named)} has no value.`,
        );
      return {
        title: 'Inverse functions',
        steps: [
          aside(INVERSES.backwards, equation, named, output),
          ...asides(steps),
          aside(INVERSES.thatInput, relation(named, '=', input), roots.length > 1),
        ],
        answer: valueAnswer(input),
      };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        solves(
          { kind: 'list', items: [value], isOrdered: false },
          reaching(subject, output),
          letter,
          conditions,
        ),
      ),
  };
}

/** An exercise that needs the formulas of the inverses that some trees call. They are found first, and checked too. */
export function afterInverses(
  trees: readonly Statement[],
  definitions: Definitions,
  make: (definitions: Definitions) => Exercise | null,
): Exercise | null {
  const calls = trees
    .flatMap(nodesOf)
    .flatMap((node) => (node.kind === 'apply' && node.inverse ? [node] : []));
  const all: Record<string, Definition> = { ...definitions };
  const found: { subject: Subject; inverse: Found<Inverse> }[] = [];
  for (const call of calls) {
    const subject = subjectFor(definitions[call.name]?.written.sides[0] ?? call, definitions);
    if (!subject || hasParameters(subject)) return null;
    if (keyFor(call) in all) continue;
    const inverse = inverseOf(subject);
    const { formula, where } = inverse.value;
    if (where)
      throw new Decline(
        'unsupported',
        `Ask for ${print(inverseName(subject))} first: it has a limited domain.`,
      );
    all[keyFor(call)] = {
      name: call.name,
      parameters: [subject.letter],
      formula,
      written: relation(inverseName(subject), '=', formula),
    };
    found.push({ subject, inverse });
  }
  const exercise = make(all);
  if (!exercise || found.length === 0) return exercise;
  return {
    ...exercise,
    work() {
      const worked = exercise.work();
      const first = found.map(({ subject, inverse }) =>
        summary(
          INVERSES.first,
          relation(inverseName(subject), '=', inverse.value.formula),
          inverse.steps,
          nameOf(subject),
        ),
      );
      return { ...worked, steps: [...first, ...worked.steps] };
    },
    check: (answer) =>
      found.every(({ subject, inverse }) => undoes(subject, inverse.value.formula) === 'right')
        ? exercise.check(answer)
        : 'unknown',
  };
}

/** "Find a domain on which f is one-to-one and non-decreasing, and the inverse there", for a graph that turns once. */
export function risingPartExercise(subject: Subject): Exercise | null {
  const [course, another] = coursesOf(subject);
  const [turn, second] = course?.joints ?? [];
  const rising = course?.branches.filter((branch) => directionOf(branch) > 0) ?? [];
  if (another || !turn || second || rising.length !== 1 || subject.limit) return null;
  const limit = relation(variable(subject.letter), rising[0]?.from === turn ? '≥' : '≤', turn);
  const part = { ...subject, limit, steps: [aside(INVERSES.rising, limit)] };
  return titled('Inverse functions', [
    { ...domainExercise(part, true), label: 'Domain' },
    inverseExercise(part),
  ]);
}
