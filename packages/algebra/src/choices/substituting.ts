import {
  type Expression,
  isExpression,
  number,
  print,
  relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort, mustBeUsed, type Option, type Question } from '@algebra-photo-solver/questions';
import type { Answer, Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import { allOf, anyOf, holdsAt, isValue, sameValue } from '../check/kit';
import { isTrigonometric } from '../core/constants';
import { contains, hasImaginary, isEquation } from '../core/shape';
import { substitute } from '../core/substitute';
import { inequalityOf, phrase, valuesOf } from '../derived/derivation';
import { answered } from '../exercise';
import { aside, opening } from '../steps/step';
import { Givens } from '../topics/givens';
import { inQuadrant, takeQuadrant } from '../topics/lines/quadrants';
import { isMildLimit } from './answers';
import { CHOICE_RULES as RULES } from './rules';
import { asksOnly, compared, mathsOf, nameOf, says, type Stem, type Trial } from './trial';

function valuesIn(option: Option, letters: readonly string[]): Record<string, Expression> | null {
  const tree = mathsOf(option);
  const [named, value] = tree?.kind === 'relation' && isOfSort(tree, 'assignment') ? tree.sides : [];
  if (named?.kind === 'variable' && value)
    return letters.join() === named.name ? { [named.name]: value } : null;
  const values = tree?.kind === 'point' ? tree.coordinates : tree && isExpression(tree) ? [tree] : [];
  return values.length === letters.length
    ? Object.fromEntries(letters.map((name, place) => [name, values[place] as Expression]))
    : null;
}

/** "For which value of c are the roots imaginary?" is "which value satisfies c > 9?". */
function withConditionSolved({ question, own }: Stem): Question {
  const bounds =
    own && question.facts.some(({ term }) => mustBeUsed(term)) && inequalityOf(own.worked.answer);
  return bounds && !says(question, 'isInteger') && question.asks.every(({ term }) => term === 'value')
    ? { ...question, givens: [bounds], facts: question.facts.filter(({ term }) => !mustBeUsed(term)) }
    : question;
}

/** "Which point is on the line through these two?" needs its equation first. */
function withLineFound({ question }: Stem): Stem | null {
  const isOfLine =
    says(question, 'line') &&
    says(question, 'liesOn') &&
    says(question, 'through') &&
    question.asks.every(({ term }) => term === 'unasked');
  const own = isOfLine ? answered({ ...question, asks: [phrase('equationOf')] }) : null;
  if (own?.worked.answer.kind !== 'equation') return null;
  return {
    own,
    question: {
      ...question,
      givens: own.worked.answer.equations,
      facts: question.facts.filter(({ term }) => !mustBeUsed(term)),
    },
  };
}

/** "Which point is a solution?": each is put in. */
export const bySubstituting: Trial = (stem) => {
  const solved = withLineFound(stem) ?? { ...stem, question: withConditionSolved(stem) };
  const { question } = solved;
  const isAsked =
    (says(question, 'anyOne') || (question.givens.some(hasImaginary) && asksOnly(question, 'value'))) &&
    asksOnly(question, 'unasked', 'solutions', 'solve', 'solveFor', 'value', 'intersection', 'inQuadrant') &&
    question.asks.every(({ values }) => values.every(({ kind }) => kind === 'variable'));
  const quadrant = takeQuadrant(new Givens(question));
  const statements = [...question.givens, ...(quadrant ? inQuadrant(quadrant) : [])].map((given) =>
    given.kind === 'relation' && isOfSort(given, 'definition')
      ? relation(variable('y'), '=', given.sides[1] as Expression)
      : given,
  );
  if (
    !isAsked ||
    question.conditions.rounding ||
    statements.length === 0 ||
    !statements.every(({ kind }) => kind === 'relation' || kind === 'compound')
  )
    return null;
  const letters = variablesOf({ kind: 'compound', joiner: 'lines', parts: statements });
  return (option) => {
    const values = valuesIn(option, letters);
    if (!values) return compared(option, 'unknown');
    const verdicts = statements.map((statement) =>
      isEquation(statement) && hasImaginary(statement)
        ? sameValue(...(substitute(statement, values).sides as [Expression, Expression]), question.conditions)
        : holdsAt(statement, values, question.conditions),
    );
    const verdict = allOf(verdicts);
    const shown = substitute(statements[Math.max(0, verdicts.indexOf('wrong'))] as Statement, values);
    return {
      verdict,
      step: opening(
        aside(verdict === 'right' ? RULES.satisfies : RULES.contradicts, shown, nameOf(option)),
        question === stem.question ? [] : (solved.own?.worked.steps ?? []),
      ),
    };
  };
};

/** "A can be written as x^k. What is k?": with the right option put in, the two agree for all positive letters. */
export const byIdentity: Trial = ({ question, own }) => {
  const [first, second, third] = question.givens.filter((given) => !isMildLimit(given));
  const sides =
    first && isEquation(first) && !second
      ? first.sides
      : says(question, 'areEquivalent') && !third
        ? [first, second]
        : [];
  const [[left, right], [letter, another]] = [sides, question.asks.flatMap(({ values }) => values)];
  if (
    own ||
    !left ||
    !right ||
    !isExpression(left) ||
    !isExpression(right) ||
    letter?.kind !== 'variable' ||
    another
  )
    return null;
  if (!asksOnly(question, 'value', 'solveFor', 'areEquivalent', 'alwaysTrue')) return null;
  return (option) => {
    const values = valuesIn(option, [letter.name]);
    if (!values) return compared(option, 'unknown');
    const [a, b] = [substitute(left, values), substitute(right, values)];
    const verdict = sameValue(a, b, { ...question.conditions, positiveVariables: true });
    return {
      verdict,
      step: aside(
        verdict === 'right' ? RULES.satisfies : RULES.contradicts,
        relation(a, '=', b),
        nameOf(option),
      ),
    };
  };
};

/** Those of each case of an answer, or those that a system's solution is said to contain. */
function everyValueOf(answer: Answer, { text }: Question): readonly Value[] | null {
  if (answer.kind === 'points')
    return /value is (?:not )?(?:contained )?in the solution/i.test(text) ? answer.points.flat() : null;
  if (answer.kind !== 'parts') return valuesOf(answer);
  const cases = answer.parts.map((part) => (part.label.startsWith('If ') ? valuesOf(part.answer) : null));
  return cases.every((values) => values !== null) ? cases.flat() : null;
}

/** "What is a possible value of cos θ?" */
function inEachQuadrant(question: Question): readonly Value[] | null {
  if (!question.givens.some((given) => contains(given, isTrigonometric))) return null;
  return [1, 2, 3, 4].flatMap((quadrant) => {
    const own = answered({ ...question, facts: [...question.facts, phrase('inQuadrant', number(quadrant))] });
    return (own && valuesOf(own.worked.answer)) ?? [];
  });
}

/** "Which value is a solution?", where it is one of several, and may be rounded. */
export const amongRoots: Trial = ({ question, own }) => {
  if (!says(question, 'anyOne')) return null;
  const roots = (own ? everyValueOf(own.worked.answer, question) : inEachQuadrant(question))?.map(treeOf);
  if (!roots || (!own && roots.length === 0)) return null;
  return (option) => {
    const tree = mathsOf(option);
    const answer = own?.worked.answer;
    const isNamed =
      tree &&
      isEquation(tree) &&
      answer?.kind === 'roots' &&
      print(tree.sides[0] as Expression) === answer.unknown;
    const value = isNamed ? tree.sides[1] : tree;
    if (!value || !isExpression(value)) return compared(option, 'unknown');
    return compared(option, anyOf(roots.map((root) => isValue({ exact: value }, root, question.conditions))));
  };
};
