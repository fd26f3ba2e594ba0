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
import {
  isOfSort,
  mustBeUsed,
  type Option,
  type Question,
  type Rounding,
  type Term,
} from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { treeOf } from '../answers/values';
import { sameSolutions } from '../check';
import { allOf, anyOf, holdsAt, isValue, sameCurve, sameValue } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { approximationOf } from '../core/constants';
import { withinBudget } from '../core/limits';
import { hasVariable, isEquation, isSolvedForm } from '../core/shape';
import { substitute } from '../core/substitute';
import { valuesOf } from '../derived/derivation';
import { aside, type Step } from '../steps/step';
import { NO_TASK } from '../task';
import { Givens } from '../topics/givens';
import { inQuadrant, takeQuadrant } from '../topics/lines/quadrants';
import type { Verdict } from '../types';
import { CHOICE_RULES as RULES } from './rules';
import { mathsOf, nameOf, shownOf, type Tested, type Trial } from './trial';

function asksOnly({ asks, facts }: Question, ...terms: readonly Term[]): boolean {
  return [...asks, ...facts.filter(({ term }) => mustBeUsed(term))].every(({ term }) => terms.includes(term));
}

function compared(option: Option, verdict: Verdict): Tested {
  return {
    verdict,
    step: aside(verdict === 'right' ? RULES.matches : RULES.differs, shownOf(option), nameOf(option)),
  };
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

function placesIn({ text }: Option): Rounding {
  return { digits: /\.(\d+)/.exec(text)?.[1]?.length ?? 0, counted: 'places', unit: null };
}

/** Options that are decimals may be an answer that never ends, rounded to their own places. */
export const asRoundedAnswers: Trial = ({ question, own }) =>
  own && !question.conditions.rounding && question.options.every(({ text }) => /\d\.\d/.test(text))
    ? (option) => {
        const rounding = placesIn(option);
        const [tree, { answer }] = [mathsOf(option), own.worked];
        const [value, another] =
          answer.kind === 'value' ? [answer.value] : answer.kind === 'roots' ? answer.roots : [];
        const isOne = tree && isExpression(tree) && value && !another;
        return compared(
          option,
          isOne ? isValue({ exact: tree }, treeOf(value), { ...question.conditions, rounding }) : 'unknown',
        );
      }
    : null;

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

/** An equivalent expression need not be the simplest one. */
export const asEquivalents: Trial = ({ question, own }) => {
  const [given, another] = question.givens;
  const isBare =
    given &&
    !another &&
    isExpression(given) &&
    asksOnly(question, 'unasked', 'simplify', 'combine', 'expand', 'factor', 'evaluate');
  const answer = own?.worked.answer;
  const subject = isBare ? given : answer?.kind === 'value' && !answer.remainder ? answer.value.exact : null;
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

/** "Which point is a solution?": each is put in. */
export const bySubstituting: Trial = ({ question }) => {
  const isAsked =
    question.facts.some(({ term }) => term === 'anyOne') &&
    asksOnly(question, 'unasked', 'solutions', 'solve', 'value', 'inQuadrant') &&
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
    const verdicts = statements.map((statement) => holdsAt(statement, values, question.conditions));
    const verdict = allOf(verdicts);
    const shown = substitute(statements[Math.max(0, verdicts.indexOf('wrong'))] as Statement, values);
    return {
      verdict,
      step: aside(verdict === 'right' ? RULES.satisfies : RULES.contradicts, shown, nameOf(option)),
    };
  };
};

/** "Which value is a solution?", where it is one of several, and may be rounded. */
export const amongRoots: Trial = ({ question, own }) => {
  const roots =
    own && question.facts.some(({ term }) => term === 'anyOne') && valuesOf(own.worked.answer)?.map(treeOf);
  if (!roots) return null;
  return (option) => {
    const tree = mathsOf(option);
    const { answer } = own.worked;
    const isNamed =
      tree &&
      isEquation(tree) &&
      answer.kind === 'roots' &&
      print(tree.sides[0] as Expression) === answer.unknown;
    const value = isNamed ? tree.sides[1] : tree;
    if (!value || !isExpression(value)) return compared(option, 'unknown');
    return compared(option, anyOf(roots.map((root) => isValue({ exact: value }, root, question.conditions))));
  };
};
