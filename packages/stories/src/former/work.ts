import {
  checkAnswer,
  signOf,
  Decline,
  numberTree,
  numberValue,
  precisionInWords,
  hasVariable,
  substitute,
  solveEquation,
  solveSystem,
  simplified,
  simplifySteps,
  type Rounding,
  type Step,
  type Worked,
  NO_TASK,
} from './engine';
import { compound, print, relation, type Expression } from '@algebra-photo-solver/notation';
import { minus, type Model, type Quantity, type Range } from './model';
import { misread, need } from './reading/story';
import { sentenceFor, valueText, type Solution } from './sentence';
import { setUp, type SetUp } from './setUp';

const MUST_BE: Readonly<Record<Range, string>> = {
  any: 'a number',
  integer: 'an integer',
  even: 'an even integer',
  odd: 'an odd integer',
  positive: 'positive',
  count: 'a positive whole number',
};

function isInRange(tree: Expression, range: Range): boolean {
  if (range === 'any' || range === 'positive') return range === 'any' || signOf(tree) === 1;
  const value = numberValue(tree);
  if (!value?.isInteger()) return false;
  return range === 'count'
    ? value.sign() > 0
    : range === 'integer' || (value.numerator % 2n === 0n) === (range === 'even');
}

/** Why these values cannot be the story's, or null if they can. */
function objectionTo(model: Model, solution: Solution): string | null {
  const misfit = model.quantities.find(
    ({ letter, range, tree }) => !isInRange(solution[letter] ?? tree, range),
  );
  if (misfit !== undefined) return `${misfit.label} must be ${MUST_BE[misfit.range]}`;
  const isOrdered = model.orderings.every(
    ([larger, smaller]) => signOf(substitute(minus(larger, smaller), solution)) === 1,
  );
  return isOrdered ? null : 'it does not fit what the problem says about the sizes of the numbers';
}

function workedOut(tree: Expression): Expression {
  const value = simplified(tree);
  const exact = numberValue(value);
  return exact === null ? value : numberTree(exact, true);
}

/** Every solution of the equations, which the checker has confirmed to be all of them. */
function solveAll({ unknowns, equations, calculation }: SetUp): {
  steps: readonly Step[];
  solutions: Solution[];
} {
  const [{ letter } = misread(), another] = unknowns;
  const [equation = misread()] = equations;
  if (calculation !== null) {
    const steps = simplifySteps(calculation, { brief: true }).map(({ expression, explanation }) => ({
      math: `${letter} = ${print(expression)}`,
      explanation,
    }));
    return { steps, solutions: [{ [letter]: workedOut(calculation) }] };
  }
  if (another === undefined) {
    const { steps, roots } = solveEquation(equation, letter);
    const solutions = roots.map((root) => ({ [letter]: workedOut(root) }));
    const asDecimals = roots
      .filter((root) => numberValue(root) !== null && print(root) !== print(workedOut(root)))
      .map((root) => ({
        math: `${letter} = ${print(workedOut(root))}`,
        explanation: `Write ${print(root)} as a decimal.`,
      }));
    return { steps: [...steps, ...asDecimals], solutions };
  }
  const { steps, point } = solveSystem(equations);
  return { steps, solutions: [point ?? misread()] };
}

function pointText(unknowns: readonly Quantity[], solution: Solution): string {
  return unknowns.map(({ letter, tree }) => `${letter} = ${print(solution[letter] ?? tree)}`).join(', ');
}

/** Names the unknowns, sets up and solves the equations, drops roots that make no sense, and answers in a sentence. */
export function workModel(model: Model, hasPercent: boolean, rounding: Rounding | null): Worked {
  const plan = setUp(model, hasPercent);
  const { unknowns, definitions, equations } = plan;
  const { steps: solving, solutions: roots } = solveAll(plan);
  const system = compound('lines', equations);
  need(
    roots.length > 0 &&
      checkAnswer(system, NO_TASK, roots.map((root) => pointText(unknowns, root)).join(' or ')) === 'right',
  );

  const steps = [...plan.steps, ...solving];
  const solutions = roots.map((root) => ({
    ...root,
    ...Object.fromEntries(
      definitions.map(({ quantity, value }) => [quantity.letter, workedOut(substitute(value, root))]),
    ),
  }));
  const kept = solutions.filter((solution) => objectionTo(model, solution) === null);
  const [first] = kept;
  if (first === undefined) {
    throw new Decline(
      'unsupported',
      'The numbers in this problem lead to no answer that makes sense. Check that they were read correctly.',
    );
  }
  for (const rejected of solutions.filter((solution) => !kept.includes(solution))) {
    steps.push({
      math: kept.map((solution) => pointText(unknowns, solution)).join(' or '),
      explanation: `Reject ${pointText(unknowns, rejected)}, because ${objectionTo(model, rejected)}.`,
    });
  }
  for (const solution of kept) {
    for (const { quantity, value, reason, isAfterthought } of definitions.filter((each) =>
      hasVariable(each.value),
    )) {
      const [written, result] = [
        print(substitute(value, solution)),
        print(solution[quantity.letter] ?? value),
      ];
      const putIn = `Put in ${pointText(unknowns, solution)} to find ${quantity.label}.`;
      steps.push({
        math: written === result ? result : `${written} = ${result}`,
        explanation: isAfterthought ? `${reason}. ${putIn}` : putIn,
      });
    }
  }
  need(
    kept.every((solution) =>
      model.facts.every(
        ({ left, right }) =>
          checkAnswer(substitute(relation(left, '=', right), solution), NO_TASK, 'True') === 'right',
      ),
    ),
  );

  if (plan.calculation === null) {
    steps.push({
      math: print(substitute(system, first)),
      explanation: `Check by putting ${pointText(unknowns, first)} back in: both sides are equal.`,
    });
  }
  for (const { letter, tree } of model.asked.filter(({ unit }) => unit === '%')) {
    const decimal = first[letter] ?? tree;
    steps.push({
      math: `${print(decimal)} = ${valueText(decimal, '%').replace(/ \(.*/, '')}`,
      explanation: 'Multiply by 100 to write it as a percent.',
    });
  }
  const finalAnswer = sentenceFor(model, kept, rounding);
  return {
    topic: model.topic,
    steps: [
      ...steps,
      {
        math: '',
        explanation: `Answer the question${rounding ? `, rounding to ${precisionInWords(rounding)}` : ''}. ${finalAnswer}`,
      },
    ],
    finalAnswer,
  };
}
