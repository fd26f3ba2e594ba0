import {
  compound,
  type Expression,
  fraction,
  isExpression,
  power,
  print,
  product,
  type Relation,
  relation,
  root,
  type Statement,
  variable,
  variablesOf,
  number,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import type { Answer } from '../../answers/answer';
import { treeOf, valueAnswer, valueOf } from '../../answers/values';
import { allOf, isValue, ofKind, sameValue, solves } from '../../check/kit';
import { refuse } from '../../core/decline';
import { factorsOf, isEquation, unsigned } from '../../core/shape';
import { assignmentsOf } from '../../core/substitute';
import { signed } from '../../core/term';
import { type Drawing, graphOf } from '../../figure/graph';
import type { Figure } from '../../figure/types';
import { type Found, known, ONE, summary, type Values, workedOut, writtenLike } from '../../plane/maths';
import { aside, type Mention } from '../../steps/step';
import { rationalOf, realSign, solveEquation, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';

/** y = k × above ÷ below */
export interface Variation {
  readonly subject: string;
  readonly above: readonly Expression[];
  readonly below: readonly Expression[];
}

interface Problem {
  readonly variation: Variation;
  readonly constant: string;
  /** The constant itself, or values for every letter. */
  readonly known: { readonly constant: Expression } | { readonly values: Values } | null;
  /** Values for all the letters but one. */
  readonly other: Values | null;
}

function factorIn(words: string, next: () => Expression): Expression {
  if (/square root/.test(words)) return root(next());
  if (/cube root/.test(words)) return root(next(), number(3));
  const order = /square/.test(words)
    ? number(2)
    : /cube/.test(words)
      ? number(3)
      : /power|root/.test(words)
        ? next()
        : null;
  return !order ? next() : /root/.test(words) ? root(next(), order) : power(next(), order);
}

/** Each stretch between commas and "and" names one factor, and keeps the direction of the one before. */
function variationIn({ values, said }: Phrase): Variation | null {
  const [subject, ...rest] = values
    .flatMap((value) => (value.kind === 'list' ? value.items : [value]))
    .filter(isExpression);
  const [above, below]: [Expression[], Expression[]] = [[], []];
  let side = above;
  for (const words of said.toLowerCase().split(/,? and |,/)) {
    side = /invers|indirect/.test(words) ? below : /direct|joint/.test(words) ? above : side;
    side.push(factorIn(words, () => rest.shift() ?? refuse('It is not clear what this varies with.')));
  }
  return subject?.kind === 'variable' && rest.length === 0 ? { subject: subject.name, above, below } : null;
}

/** kxz/w, with a number for k written as books do. */
export function variationFormula(
  { above, below }: Pick<Variation, 'above' | 'below'>,
  constant: Expression,
): Expression {
  const size = unsigned(constant);
  const [top, bottom] =
    size.kind === 'fraction' && below.length > 0 ? [size.numerator, [size.denominator]] : [size, []];
  const numerator = product([...(rationalOf(top)?.isOne() ? [] : factorsOf(top)), ...above]);
  return signed(
    size !== constant,
    below.length > 0 ? fraction(numerator, product([...bottom, ...below])) : numerator,
  );
}

function equationOf(variation: Variation, constant: Expression): Relation {
  return relation(variable(variation.subject), '=', variationFormula(variation, constant));
}

function valuesIn({ values }: Phrase): Values {
  const sides = values.flatMap((value): readonly Statement[] => (isEquation(value) ? value.sides : [value]));
  const pairs = sides.flatMap((side, at) =>
    at % 2 === 0 ? [[print(side), sides[at + 1] as Expression] as const] : [],
  );
  if (new Set(pairs.map(([name]) => name)).size < pairs.length)
    refuse('It is not clear which values go together.');
  return Object.fromEntries(pairs);
}

function takeProblem(givens: Givens): Problem | null {
  const stated = givens.fact('varies');
  const variation = stated && variationIn(stated);
  if (!variation) return null;
  const letters = variablesOf(equationOf(variation, ONE));
  const constant = ['k', 'c', 'K'].find((letter) => !letters.includes(letter)) ?? 'C';
  const sets = givens.facts('together').map(valuesIn);
  const isMissing = (count: number) => (values: Values) =>
    Object.keys(values).every((name) => letters.includes(name)) &&
    Object.keys(values).length === letters.length - count;
  const [whole, other] = [sets.find(isMissing(0)), sets.find(isMissing(1))];
  const named = sets.find((values) => Object.keys(values).join() === constant)?.[constant];
  const given = named ?? (givens.fact('constantOfVariation')?.values[0] as Expression | undefined);
  if (sets.length > [whole, other, named].filter(Boolean).length || (given && whole))
    refuse('It is not clear which values go together.');
  givens.has('inTermsOf');
  givens.takeWhere((tree) => tree.kind === 'variable' && [...letters, constant].includes(tree.name));
  return {
    variation,
    constant,
    known: given ? { constant: given } : whole ? { values: whole } : null,
    other: other ?? null,
  };
}

function mention(values: Values): Mention {
  return { all: assignmentsOf(values) };
}

function solvedWith(equation: Relation, values: Values, letter: string): Found<readonly Expression[]> {
  const filled = substitute(equation, values);
  const { steps, roots } = solveEquation(filled, letter);
  const value = roots.map((each) => writtenLike(filled, each));
  if (value.length === 0) refuse('No number fits these values. Check how they were read.');
  const shown = compound(
    'or',
    value.map((each) => relation(variable(letter), '=', each)),
  );
  return {
    steps: [aside(RULES.knownValues, filled, mention(values)), summary(RULES.solveFor, shown, steps, letter)],
    value,
  };
}

function findConstant({ variation, constant, known: given }: Problem): Found<Expression> {
  const general = equationOf(variation, variable(constant));
  const found = !given
    ? known([variable(constant)])
    : 'constant' in given
      ? known([given.constant])
      : solvedWith(general, given.values, constant);
  return {
    steps: [aside(RULES.variation, general, constant), ...found.steps],
    value: found.value[0] as Expression,
  };
}

function findEquation(problem: Problem): Found<Relation> {
  const { steps, value: constant } = findConstant(problem);
  const value = equationOf(problem.variation, constant);
  return { steps: problem.known ? [...steps, aside(RULES.withConstant, value)] : steps, value };
}

/** For the check: the subject times what is below, over what is above, is the same for every set of values. */
function trueConstant({ variation: { subject, above, below }, constant, known: given }: Problem): Expression {
  if (!given) return variable(constant);
  return 'constant' in given
    ? given.constant
    : substitute(fraction(product([variable(subject), ...below]), product(above)), given.values);
}

function trueFormula(problem: Problem): Expression {
  return product([
    trueConstant(problem),
    fraction(product(problem.variation.above), product(problem.variation.below)),
  ]);
}

function isTrueEquation(problem: Problem, answer: Answer): Verdict {
  return ofKind(answer, 'equation', ({ equations }) =>
    allOf(
      equations.map((equation) => {
        const sides = isEquation(equation)
          ? substitute(equation, { [problem.variation.subject]: trueFormula(problem) }).sides
          : null;
        return sides
          ? sameValue(...(sides as [Expression, Expression]), { positiveVariables: true })
          : 'wrong';
      }),
    ),
  );
}

function valueExercise(
  problem: Problem,
  letter: string,
  givens: Givens,
): Pick<Exercise, 'work' | 'check'> | null {
  const { other, variation } = problem;
  if (!other || !problem.known || letter in other) return null;
  const isPositive = givens.facts('sign').some(({ said }) => /positive/i.test(said));
  const truth = substitute(relation(variable(variation.subject), '=', trueFormula(problem)), other);
  return {
    work() {
      const { steps, value: equation } = findEquation(problem);
      if (letter === variation.subject) {
        const found = workedOut(
          RULES.knownValues,
          letter,
          substitute(equation.sides[1] as Expression, other),
          mention(other),
        );
        return { title: 'Variation', steps: [...steps, ...found.steps], answer: valueAnswer(found.value) };
      }
      const found = solvedWith(equation, other, letter);
      const roots = found.value
        .filter((each) => !isPositive || realSign(each) === 1)
        .map((each) => valueOf(each));
      return {
        title: 'Variation',
        steps: [...steps, ...found.steps],
        answer: { kind: 'roots', unknown: letter, roots },
      };
    },
    check(answer) {
      if (letter === variation.subject)
        return ofKind(answer, 'value', ({ value }) =>
          isValue(value, truth.sides[1] as Expression, givens.conditions),
        );
      return solves(
        answer,
        isPositive ? compound('and', [truth, relation(variable(letter), '>', number(0))]) : truth,
        letter,
        givens.conditions,
      );
    },
  };
}

function partFor(
  ask: Phrase,
  problem: Problem,
  givens: Givens,
): Pick<Exercise, 'work' | 'check' | 'label'> | null {
  const letters = variablesOf(equationOf(problem.variation, ONE));
  const isVague = ['unasked', 'solve', 'evaluate'].includes(ask.term);
  const [named] =
    ask.term === 'value' || ask.term === 'solveFor' ? ask.values.map((value) => print(value)) : [];
  if (ask.term === 'constantOfVariation' || named === problem.constant) {
    if (!problem.known) return null;
    return {
      label: 'Constant',
      work: () => ({
        title: 'Variation',
        steps: findConstant(problem).steps,
        answer: valueAnswer(findConstant(problem).value),
      }),
      check: (answer) =>
        ofKind(answer, 'value', ({ value }) => isValue(value, trueConstant(problem), givens.conditions)),
    };
  }
  const letter = isVague ? letters.find((name) => problem.other && !(name in problem.other)) : named;
  const value =
    letter && letters.includes(letter) && ask.term !== 'solveFor'
      ? valueExercise(problem, letter, givens)
      : null;
  if (value || !(isVague || ask.term === 'equationOf' || named === problem.variation.subject)) return value;
  // Values that nothing asks about mean that the question was misread.
  if (problem.other && givens.question.asks.length === 1) return null;
  return {
    label: 'Equation',
    work() {
      const { steps, value: equation } = findEquation(problem);
      return { title: 'Variation', steps, answer: { kind: 'equation', equations: [equation] } };
    },
    check: (answer) => isTrueEquation(problem, answer),
  };
}

/** The curve, with the given point and any that was asked about. */
function curveOf(problem: Problem, answer: Answer): Figure | null {
  const { variation, known: given, other } = problem;
  const [across, another] = variablesOf(variationFormula(variation, ONE));
  if (!across || another || !given) return null;
  const found =
    answer.kind === 'roots' ? answer.roots : answer.kind === 'value' && other ? [answer.value] : [];
  const markAt = (
    values: Values,
    missing: Expression,
    name: string,
  ): NonNullable<Drawing['marks']>[number] => ({
    at: [values[across] ?? missing, values[variation.subject] ?? missing] as const,
    name,
  });
  const marks = [
    ...('values' in given ? [markAt(given.values, ONE, 'given')] : []),
    ...found.map((value) => markAt(other ?? {}, treeOf(value), 'answer')),
  ];
  return graphOf({ curves: [findEquation(problem).value], letters: [across, variation.subject], marks });
}

export function variationExercise(ask: Phrase, givens: Givens): Exercise | null {
  const problem = takeProblem(givens);
  const part = problem && partFor(ask, problem, givens);
  return (
    part && {
      type: 'equation',
      ...part,
      draw: (answer) => curveOf(part.label === 'Constant' ? { ...problem, other: null } : problem, answer),
    }
  );
}
