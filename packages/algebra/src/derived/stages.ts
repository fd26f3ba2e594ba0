import {
  compound,
  type Expression,
  isExpression,
  print,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort, labelOf, mustBeUsed, type Phrase, type Question } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { valueOf } from '../answers/values';
import { sameSequence } from '../check/kit';
import { hasVariable, isEquation } from '../core/shape';
import { assignmentsOf, substitute } from '../core/substitute';
import type { Values } from '../plane/maths';
import { aside, asides } from '../steps/step';
import { together } from '../topics/together';
import type { Exercise } from '../topics/topic';
import { continued, type Derivation, type Own, phrase, valuesOf } from './derivation';
import { DERIVED_RULES as RULES } from './rules';

const MOST_CONSTANTS = 4;

function lettersIn(trees: readonly Statement[]): string[] {
  return variablesOf(compound('lines', trees));
}

/** The letters that are neither coordinates nor a function's input. */
function constantsOf({ givens, facts }: Question): string[] {
  const inputs = givens.flatMap((given) =>
    isEquation(given) && isOfSort(given, 'definition') ? variablesOf(given.sides[0] as Expression) : [],
  );
  return lettersIn([
    ...givens,
    ...facts.flatMap(({ term, values }) => (mustBeUsed(term) ? values : [])),
  ]).filter((name) => !['x', 'y', ...inputs].includes(name));
}

/** Null unless the answer gives each letter just one exact value. */
function valuesFor(letters: readonly string[], answer: Answer): Values | null {
  const all =
    answer.kind === 'parts'
      ? answer.parts.flatMap((part) => valuesOf(part.answer) ?? [])
      : answer.kind === 'points'
        ? answer.letters?.join() === letters.join() && answer.points.flat()
        : valuesOf(answer);
  const values = (all || []).flatMap(({ exact }) => exact ?? []);
  return all && all.length === letters.length && values.length === letters.length
    ? Object.fromEntries(values.map((value, at) => [letters[at], value]))
    : null;
}

function after(first: Own, values: Values, shown: Statement, second: Own): Exercise {
  const known = assignmentsOf(values);
  const steps = [aside(RULES.putIn, shown, { all: known }), ...asides(second.worked.steps)];
  return {
    ...continued(first, steps, second.worked.answer, second.exercise.check),
    read: second.exercise.read,
  };
}

function readOff(first: Own, names: readonly string[], values: Values): Exercise {
  const truths = names.map((name) => values[name] as Expression);
  const [[unknown = '', another], point] = [names, truths.map((truth) => valueOf(truth))];
  const answer: Answer = another
    ? { kind: 'points', letters: names, points: [point] }
    : { kind: 'roots', unknown, roots: point };
  return continued(first, [], answer, (said) =>
    sameSequence(said.kind === 'points' ? said.points.flat() : (valuesOf(said) ?? []), truths),
  );
}

/** Everything that is given fixes some constants, and what is asked comes after: "… what is a + b?". */
export const afterConstants: Derivation = (question, answered) => {
  // What is to be tested must not be assumed, to find a constant that makes it true.
  if (question.asks.some(({ term }) => term === 'whether')) return null;
  const letters = constantsOf(question);
  const isLetter = ({ term, values }: Phrase): boolean =>
    term === 'value' && values.every((value) => letters.includes(print(value)));
  const named = lettersIn(question.asks.filter(isLetter).flatMap(({ values }) => values));

  const rest = question.asks.filter((ask) => !isLetter(ask));
  const isSame = rest.length === 0 && named.length === letters.length;
  if (letters.length === 0 || letters.length > MOST_CONSTANTS || isSame || rest[0]?.term === 'unasked')
    return null;
  const first = answered({
    ...question,
    asks: letters.map((name) => phrase('value', variable(name))),
    conditions: { ...question.conditions, rounding: null },
  });
  const values = first && valuesFor(letters, first.worked.answer);
  if (!first || !values || Object.values(values).some(hasVariable)) return null;
  const [ask] = rest;
  if (!ask) return readOff(first, named, values);

  const filled = (each: Phrase): Phrase => ({
    ...each,
    values: each.values.map((tree) => substitute(tree, values)),
  });
  const [asks, facts] = [rest.map(filled), question.facts.map(filled)];
  const wanted = asks.length === 1 && ask.term === 'value' ? (asks[0]?.values ?? []) : [];
  const givens = question.givens.map((given) => substitute(given, values)).filter(hasVariable);
  const isNumber = wanted.some((tree) => isOfSort(tree, 'number'));
  // The facts have all been used, so the second stage may do without them.
  const second = isNumber
    ? answered({ ...question, asks: [phrase('evaluate')], givens: wanted, facts: [] })
    : (answered({ ...question, asks, givens, facts }) ?? answered({ ...question, asks, givens, facts: [] }));
  if (!second) return null;
  const last = after(first, values, compound('lines', isNumber ? wanted : givens), second);
  if (named.length === 0) return last;
  return together([
    { ...readOff(first, named, values), label: named.length > 1 ? 'Constants' : 'Constant' },
    { ...last, label: ask.term === 'value' ? ask.said : labelOf(ask.term) },
  ]);
};

/** If a/b = 2, what is 4b/a? One letter is put in terms of the others, which then cancel. */
export const byCancelling: Derivation = (question, answered) => {
  const [[ask, another], [equation, second]] = [question.asks, question.givens];
  const [wanted] = ask?.term === 'value' && !another ? ask.values : [];
  if (!wanted || !isExpression(wanted) || !equation || second || !isEquation(equation)) return null;
  if (variablesOf(wanted).length < 2) return null;
  for (const name of variablesOf(equation)) {
    const first = answered({ ...question, asks: [phrase('solveFor', variable(name))] });
    const values = first && valuesFor([name], first.worked.answer);
    if (!first || !values) continue;
    const put = substitute(wanted, values);
    const last = answered({ ...question, givens: [put], asks: [phrase('simplify')] });
    const value = last?.worked.answer.kind === 'value' ? last.worked.answer.value : null;
    if (last && value?.exact && !hasVariable(value.exact))
      return after(first, values, put, {
        ...last,
        worked: { ...last.worked, answer: { kind: 'value', value } },
      });
  }
  return null;
};
