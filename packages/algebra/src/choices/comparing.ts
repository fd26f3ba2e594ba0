import {
  compound,
  type Expression,
  isExpression,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { formASystem, mustBeUsed, type Option } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { printAnswer } from '../answers/printAnswer';
import { treeOf } from '../answers/values';
import { checkAnswer, holdsAt, rightIf, signOf } from '../check/kit';
import { hasVariable, isEquation } from '../core/shape';
import { type Own, phrase } from '../derived/derivation';
import { answered } from '../exercise';
import { isNil, maths } from '../plane/maths';
import { aside, opening } from '../steps/step';
import { NO_TASK } from '../task';
import type { Verdict } from '../types';
import { CHOICE_RULES as RULES } from './rules';
import { compared, mathsOf, nameOf, says, shownOf, type Trial } from './trial';

/** A slope is a number, and a y-intercept is a point on its axis. */
function sizeOf(answer: Answer): Expression | null {
  const [point, another] = answer.kind === 'points' ? answer.points : [];
  const [across, up] = point && !another ? point.map(treeOf) : [];
  const size =
    answer.kind === 'value'
      ? treeOf(answer.value)
      : across && up && (isNil(across) ? up : isNil(up) && across);
  return size && !hasVariable(size) ? size : null;
}

/** "Which function has the largest y-intercept?": it is found for each. */
export const byComparing: Trial = ({ question }) => {
  const [superlative, property = { ...phrase('evaluate'), said: 'value' }, ...facts] = question.facts.filter(
    ({ term }) => mustBeUsed(term),
  );
  if (superlative?.term !== 'superlative' || question.givens.length > 0) return null;
  const found = new Map<Option, Own | null>(
    question.options.map((option) => {
      const givens = option.claims.length === 1 ? (option.claims[0]?.givens ?? []) : [];
      // "… the greatest value when x = 10"
      const asked =
        property.term === 'assigned'
          ? { facts: [property, ...facts], asks: [phrase('evaluate')] }
          : { facts, asks: [property] };
      return [option, answered({ ...question, givens, ...asked })];
    }),
  );
  const sizes = [...found.values()].flatMap((own) => (own && sizeOf(own.worked.answer)) ?? []);
  if (sizes.length < found.size) return null;
  const beaten = /large|great|high/i.test(superlative.said) ? -1 : 1;
  return (option) => {
    const { worked } = found.get(option) as Own;
    const signs = sizes.map((b) => signOf(maths('a - b', { a: sizeOf(worked.answer) as Expression, b })));
    const verdict = signs.includes(null) ? 'unknown' : rightIf(!signs.includes(beaten));
    const rule = verdict === 'right' ? RULES.isFurthest : RULES.isBeaten;
    return {
      verdict,
      step: opening(
        aside(
          rule,
          { answer: worked.answer },
          nameOf(option),
          superlative.said,
          property.term === 'assigned' ? `value at ${property.said}` : property.said,
        ),
        worked.steps,
      ),
    };
  };
};

/** A step in one unknown must be true at the system's solution. */
function isStepTo(answer: Answer, [line, another]: readonly Statement[]): Verdict {
  if (answer.kind !== 'points' || answer.points.length !== 1 || !line || another || !isEquation(line))
    return 'unknown';
  const [letter = '', second] = variablesOf(line);
  const value = answer.points[0]?.[answer.letters?.indexOf(letter) ?? -1];
  return value && !second ? holdsAt(line, { [letter]: treeOf(value) }) : 'unknown';
}

/** "Which system has the same solution?" */
export const asEquivalentSystems: Trial = ({ question }) => {
  const isAsked =
    (says(question, 'sameSolutions') ||
      /which (?:equivalent (?:equation|system)|system[a-z ]* is (?:not )?equivalent)/i.test(question.text)) &&
    formASystem(question.givens);
  const own = isAsked ? answered({ ...question, asks: [phrase('solve')], facts: [] }) : null;
  return (
    own &&
    ((option) => {
      const lines = option.claims.flatMap(({ givens }) => givens);
      const verdict =
        formASystem(lines) && !lines.some(isExpression)
          ? checkAnswer(compound('lines', lines), NO_TASK, own.worked.answer)
          : isStepTo(own.worked.answer, lines);
      const rule = verdict === 'right' ? RULES.sameSolutions : RULES.otherSolutions;
      const step = aside(rule, shownOf(option), nameOf(option));
      return { verdict, step: verdict === 'right' ? opening(step, own.worked.steps) : step };
    })
  );
};

/** "Which function has the same y-intercept as …?" */
export const bySameFeature: Trial = ({ question }) => {
  const [same, property, ...facts] = question.facts.filter(({ term }) => mustBeUsed(term));
  if (same?.term !== 'sameFeature' || !property) return null;
  const featureOf = (givens: readonly Statement[]): Own | null =>
    answered({ ...question, givens, facts, asks: [property] });
  const own = featureOf(question.givens);
  return (
    own &&
    ((option) => {
      const tree = mathsOf(option);
      const worked = tree && featureOf([tree])?.worked;
      if (!worked) return compared(option, 'unknown');
      const verdict = own.exercise.check(worked.answer);
      const step = aside(
        RULES.feature,
        { answer: worked.answer },
        nameOf(option),
        property.said,
        verdict === 'right',
        printAnswer(own.worked.answer),
      );
      return { verdict, step: opening(step, worked.steps) };
    })
  );
};
