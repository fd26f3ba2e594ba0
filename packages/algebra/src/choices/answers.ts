import {
  type Expression,
  isExpression,
  number,
  print,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isSolvedForm, type Option, type Question } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { sameSolutions } from '../check';
import { sameCurve, sameValue } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { approximationOf } from '../core/constants';
import { withinBudget } from '../core/limits';
import { hasVariable, isEquation, statementsOf } from '../core/shape';
import { assignmentsOf, substitute } from '../core/substitute';
import { aside, type Step } from '../steps/step';
import { NO_TASK } from '../task';
import { Givens } from '../topics/givens';
import { CHOICE_RULES as RULES } from './rules';
import { asksOnly, compared, mathsOf, nameOf, shownOf, type Trial } from './trial';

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

/** A function that the stem only describes may go by any name. */
function withOurName(text: string, { givens }: Question, answer: Answer): string {
  return answer.kind === 'function' && givens.length === 0
    ? text.replace(/^[a-z]\(x\)(?= ?=)/i, print(answer.named))
    : text;
}

/** Each option is read as an answer, and given to the topic's own check. */
export const asAnswers: Trial = ({ question, own }) =>
  own &&
  ((option) =>
    compared(
      option,
      checkWritten(
        { ...own.exercise, isUnasked: false },
        withOurName(withoutUnit(option, question, own.worked.answer), question, own.worked.answer),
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
    const at = assignmentsOf(values);
    if (given && wanted && given !== wanted)
      return aside(RULES.counterexample, written, nameOf(option), { all: at }, given, wanted);
  }
  return aside(RULES.fails, written, nameOf(option));
}

/** x > 0 or x ≠ 3, or several such. */
export function isMildLimit(given: Statement): boolean {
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
  // A product that is only partly factored is equivalent too.
  if (
    !subject ||
    (question.asks.some(({ term }) => term === 'factor') && /complete|fully/i.test(question.text))
  )
    return null;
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
