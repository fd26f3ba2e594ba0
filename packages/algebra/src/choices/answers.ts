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
import { isOfSort, mustBeUsed, type Option, type Question, type Term } from '@algebra-photo-solver/questions';
import type { Answer, Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import { sameSolutions } from '../check';
import { allOf, anyOf, holdsAt, isValue, sameCurve, sameValue } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { approximationOf, isTrigonometric } from '../core/constants';
import { withinBudget } from '../core/limits';
import { contains, hasImaginary, hasVariable, isEquation, isSolvedForm, statementsOf } from '../core/shape';
import { substitute } from '../core/substitute';
import { inequalityOf, phrase, valuesOf } from '../derived/derivation';
import { aside, opening, type Step } from '../steps/step';
import { NO_TASK } from '../task';
import { Givens } from '../topics/givens';
import { inQuadrant, takeQuadrant } from '../topics/lines/quadrants';
import { CHOICE_RULES as RULES } from './rules';
import { compared, mathsOf, nameOf, says, shownOf, type Stem, type Trial } from './trial';
import { answered } from '../exercise';

function asksOnly({ asks, facts }: Question, ...terms: readonly Term[]): boolean {
  return [...asks, ...facts.filter(({ term }) => mustBeUsed(term))].every(({ term }) => terms.includes(term));
}

/** "3 units" is 3, and so is "3 feet" where every option is in feet, as the question is. */
function withoutUnit({ text }: Option, question: Question, answer: Answer): string {
  const unitOf = (written: string): string | undefined =>
    /[\d)] ((?:sq\S* )?[a-z]{3,}?)s?\.?$/.exec(written)?.[1];
  const unit = unitOf(text);
  if (
    !unit ||
    (answer.kind === 'value' && answer.unit) ||
    question.options.some((other) => unitOf(other.text) !== unit)
  )
    return text;
  const isInStem = unit.endsWith('unit') || question.text.split(unit).length > question.options.length + 1;
  return isInStem ? text.slice(0, text.lastIndexOf(unit) - 1) : text;
}

/** Each option is read as an answer, and given to the topic's own check. */
export const asAnswers: Trial = ({ question, own }) =>
  own &&
  ((option) =>
    compared(
      option,
      checkWritten(
        { ...own.exercise, isUnasked: false },
        withoutUnit(option, question, own.worked.answer),
        question.conditions.rounding,
      ).verdict,
    ));

/** The first small number at which two expressions differ. */
function counterexample(option: Option, subject: Expression, written: Expression): Step {
  for (const seed of [2, 3, 5]) {
    const letters = variablesOf(relation(subject, '=', written));
    const values = Object.fromEntries(letters.map((name, place) => [name, number(seed + place)]));
    const filled = [written, subject].map((tree) => substitute(tree, values));
    const [given, wanted] = withinBudget(() => filled.map((tree) => approximationOf(tree)?.decimal));
    const at = Object.entries(values).map(([name, value]) => relation(variable(name), '=', value));
    if (given && wanted && given !== wanted)
      return aside(RULES.counterexample, written, nameOf(option), { all: at }, given, wanted);
  }
  return aside(RULES.fails, written, nameOf(option));
}

/** x > 0 or x ≠ 3, or several such. */
function isMildLimit(given: Statement): boolean {
  return statementsOf(given).every((each) => /^[a-z] (?:> 0|≠ \S+)$/i.test(print(each)));
}

/** The one expression that a stem asks to have rewritten, where its letters are at most said to be positive or not 0. */
export function expressionToMatch(question: Question): Expression | null {
  const isEquivalence = /\bequivalent\b/.test(question.text);
  const wanted = isEquivalence
    ? question.asks.flatMap(({ term, values }) => (term === 'value' ? values : []))
    : [];
  const [given, another] = [...question.givens, ...new Givens(question).signs(), ...wanted].filter(
    (each) => !isMildLimit(each),
  );
  const isAsked = asksOnly(
    question,
    'unasked',
    'simplify',
    'combine',
    'expand',
    'factor',
    'evaluate',
    'sign',
    'isInteger',
    ...(isEquivalence ? ['value' as const] : []),
  );
  return given && !another && isExpression(given) && isAsked ? given : null;
}

/** An equivalent expression need not be the simplest one. */
export const asEquivalents: Trial = ({ question, own }) => {
  const given = expressionToMatch(question);
  const answer = own?.worked.answer;
  const subject = given ?? (answer?.kind === 'value' && !answer.remainder ? answer.value.exact : null);
  if (!subject) return null;
  // Exam boards take the letters under a root to be positive.
  const conditions = { ...question.conditions, positiveVariables: true };
  return (option) => {
    const written = mathsOf(option);
    if (!written || !isExpression(written)) return compared(option, 'unknown');
    const strict = sameValue(subject, written, question.conditions);
    const isRooted = /√|root|\^\(/.test(question.text) && !/\||abs/.test(question.text);
    const verdict = strict === 'right' || !isRooted ? strict : sameValue(subject, written, conditions);
    if (verdict !== 'right') return { verdict, step: counterexample(option, subject, written) };
    return hasVariable(written)
      ? { verdict, step: aside(RULES.equivalent, written, nameOf(option), subject) }
      : compared(option, verdict);
  };
};

/** "Which equation has the same solutions?" */
export const asEquivalentEquations: Trial = ({ question }) => {
  const [given, another] = question.givens;
  const isAsked = asksOnly(question, 'unasked', 'simplify', 'equationOf', 'sameSolutions', 'solve');
  const areSolved = question.options
    .map(mathsOf)
    .every((tree) => !tree || isExpression(tree) || isSolvedForm(tree));
  if (!given || another || given.kind !== 'relation' || !isAsked || areSolved) return null;
  return (option) => {
    const written = mathsOf(option);
    const verdict = !written
      ? 'unknown'
      : variablesOf(given).length === 1
        ? sameSolutions(given, written, { ...NO_TASK, ...question.conditions, complex: false })
        : isEquation(given) &&
            isEquation(written) &&
            sameValue(given.sides[0] as Expression, written.sides[0] as Expression) === 'right'
          ? sameValue(given.sides[1] as Expression, written.sides[1] as Expression)
          : sameCurve(given, written);
    const isSame =
      verdict === 'right' && written && isEquation(given) && isEquation(written) && !hasRealRoots(given)
        ? sameCurve(given, written)
        : verdict;
    return {
      verdict: isSame,
      step: aside(
        isSame === 'right' ? RULES.sameSolutions : RULES.otherSolutions,
        shownOf(option),
        nameOf(option),
      ),
    };
  };
};

/** Two equations with no real solution have the same ones, which is not what is meant. */
function hasRealRoots(equation: Statement): boolean {
  return sameSolutions(equation, relation(number(0), '=', number(1)), NO_TASK) !== 'right';
}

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

/** "Which point is a solution?": each is put in. */
export const bySubstituting: Trial = (stem) => {
  const question = withConditionSolved(stem);
  const isAsked =
    (says(question, 'anyOne') || (question.givens.some(hasImaginary) && asksOnly(question, 'value'))) &&
    asksOnly(question, 'unasked', 'solutions', 'solve', 'solveFor', 'value', 'inQuadrant') &&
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
        question === stem.question ? [] : (stem.own?.worked.steps ?? []),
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
