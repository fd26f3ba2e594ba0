import {
  checkAnswer,
  withApproximation,
  isEquation,
  statementsOf,
  substitute,
  solveEquation,
  solveSystem,
  simplified,
  simplifySteps,
  type Step,
  type Worked,
  NO_TASK,
} from './engine';
import {
  compound,
  isExpression,
  parse,
  print,
  variablesOf,
  type Expression,
  type Relation,
} from '@algebra-photo-solver/notation';
import { misread, need } from './reading/story';
import type { Solution } from './sentence';

const ASK = '(?:find|evaluate|calculate|what is)(?: the value of)?';
const ASKED_LAST = new RegExp(`^(?:if|given(?: that)?) (.+?=.+?)[,.]? (?:then )?${ASK} ([^=]+?)[.?]?$`, 'i');
const ASKED_FIRST = new RegExp(`^${ASK} ([^=]+?),? (?:if|when|given(?: that)?) (.+?=.+?)[.?]?$`, 'i');

function solutionsOf(
  equations: readonly Relation[],
  letters: readonly string[],
): { steps: Step[]; points: Solution[] } {
  const [[equation = misread(), another], [letter = '']] = [equations, letters];
  if (another !== undefined) {
    const { steps, point } = solveSystem(equations);
    return { steps, points: [point ?? misread()] };
  }
  const { steps, roots } = solveEquation(equation, letter);
  return { steps, points: roots.map((root) => ({ [letter]: root })) };
}

function pointText(point: Solution): string {
  return Object.entries(point)
    .map(([letter, value]) => `${letter} = ${print(value)}`)
    .join(', ');
}

/** "If 3x + 2 = 11, what is 2x + 1?" Null for any other kind of text. */
export function workGivenEquations(text: string): Worked | null {
  const [given, wanted] = ASKED_LAST.exec(text)?.slice(1) ?? ASKED_FIRST.exec(text)?.slice(1).reverse() ?? [];
  const [facts, asked] = [parse(given ?? ''), parse(wanted ?? '')];
  if (!facts.ok || !asked.ok || !isExpression(asked.tree)) return null;
  const [equations, letters, target] = [statementsOf(facts.tree), variablesOf(facts.tree), asked.tree];
  if (!equations.every(isEquation)) return null;
  need(equations.length === letters.length && !/\bor\b/i.test(text) && true);
  need(variablesOf(target).length > 0 && variablesOf(target).every((letter) => letters.includes(letter)));

  const { steps, points } = solutionsOf(equations, letters);
  need(
    points.length > 0 &&
      checkAnswer(compound('lines', equations), NO_TASK, points.map(pointText).join(' or ')) === 'right',
  );
  const values = points.map((point): Expression => {
    const filled = substitute(target, point);
    const value = simplified(filled);
    need(checkAnswer(filled, NO_TASK, print(value)) === 'right');
    steps.push(
      { math: print(filled), explanation: `Put ${pointText(point)} into ${print(target)}.` },
      ...simplifySteps(filled, { brief: true }).map(({ expression, explanation }) => ({
        math: print(expression),
        explanation,
      })),
    );
    return value;
  });
  return {
    topic: 'Solve, then evaluate',
    steps,
    finalAnswer: [...new Set(values.map((value) => withApproximation(value)))].join(' or '),
  };
}
