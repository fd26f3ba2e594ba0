import { degrees, isExpression, print, type Statement } from '@algebra-photo-solver/notation';
import type { Conditions, Rounding } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from './answers/answer';
import { printValue } from './answers/printAnswer';
import { decimalTree, mapValues, treeOf } from './answers/values';
import { numeralValue } from './core/numbers';
import { precisionInWords, rounded } from './core/rounding';
import {
  isPowerOfTen,
  normalized,
  readScientific,
  roundedScientific,
  type Scientific,
} from './core/scientific';
import { contains, hasImaginary, hasInfinity, hasVariable, unsigned } from './core/shape';
import { signed } from './core/term';
import { aside, rulebook, type Step, type StepRule, teaching } from './steps/step';
import type { Task } from './task';
import { EXPRESSIONS } from './topics/expressions/rulebook';
import { STATEMENTS } from './workStatement';

export const FORMS = rulebook('form', {
  ...teaching(
    {
      why: 'Rounding gives the nearest number with that many digits. Only the last step rounds, so that no error builds up.',
      example: '2.46 ≈ 2.5',
    },
    { round: 'Round to {0}. If the next digit is 5 or more, the last digit kept goes up by 1.' },
  ),
  decimal: {
    says: 'Divide the top by the bottom to get the decimal.',
    why: 'A fraction bar means dividing.',
    example: '3/4 = 0.75',
    sheet: 'fractions',
  },
});

/** These only say that nothing was left to do, which rounding makes untrue. */
const IDLE: readonly StepRule[] = [
  EXPRESSIONS.lowestTerms,
  EXPRESSIONS.simplestNumber,
  EXPRESSIONS.simplest,
  EXPRESSIONS.toRoundedPercent,
  EXPRESSIONS.toRoundedScientific,
  STATEMENTS.alreadySolved,
];
/** As many digits as the calculator shows. */
const AS_DECIMAL: Rounding = { digits: 10, counted: 'figures', unit: null };

/** Moves the point two places, and keeps the last zeros. */
function asPercent(decimal: string): string {
  const [whole = '', places = ''] = decimal.split('.');
  const digits = `${whole}${places.padEnd(2, '0').slice(0, 2)}.${places.slice(2)}`;
  return `${digits.replace(/^(-?)0+(?=\d)/, '$1').replace(/\.$/, '')}%`;
}

/** In scientific notation, decimal places are those of the number in front. */
function withScientificDecimal(value: Value, exact: Scientific, { digits, counted }: Rounding): Value {
  const tree = roundedScientific(exact, counted === 'places' ? digits + 1 : digits);
  const isExact = readScientific(tree)?.leading.equals(normalized(exact).leading);
  return isExact && value.exact ? { exact: value.exact } : { ...value, decimal: { tree, isRounded: true } };
}

/** A value with letters or i in it has no decimal, and is left as it is. */
function withDecimal(value: Value, rounding: Rounding, radians: boolean): Value {
  const tree = treeOf(value);
  if (hasVariable(tree) || hasImaginary(tree) || hasInfinity(tree)) return value;
  const scientific =
    rounding.digits > 0 && contains(value.decimal?.tree ?? tree, isPowerOfTen) && readScientific(tree);
  if (scientific) return withScientificDecimal(value, scientific, rounding);
  const isPercent = [tree, value.decimal?.tree].some((each) => each && unsigned(each).kind === 'percent');
  const angle = unsigned(tree);
  const size = angle.kind === 'degrees' ? signed(angle !== tree, angle.operand) : tree;
  const digits = rounding.digits + (isPercent && rounding.counted === 'places' ? 2 : 0);
  const { text, isExact } = rounded(size, { ...rounding, digits }, radians);
  // A decimal that is rounded already keeps its last zeros.
  if (value.exact === null && isExact) return value;
  const written = decimalTree(isPercent ? asPercent(text) : text);
  const decimal = {
    tree: size === tree ? written : signed(written.kind === 'negate', degrees(unsigned(written))),
    isRounded: !isExact || value.exact === null,
  };
  if (value.exact && isExact && (numeralValue(size) || print(decimal.tree) === print(tree)))
    return { exact: value.exact };
  return { ...value, decimal };
}

function decimalsIn(
  answer: Answer,
  write: (value: Value) => Value,
): { shown: Step['shown']; answer: Answer; isRounded: boolean } | null {
  const changed: Value[] = [];
  const change = (value: Value): Value => {
    const written = write(value);
    if (printValue(written) !== printValue(value)) changed.push(written);
    return written;
  };
  const result = mapValues(answer, change);
  // A region's ends stay exact, and only the step gives their decimals.
  if (answer.kind === 'region') answer.region.points.forEach((exact) => change({ exact }));
  if (changed.length === 0) return null;
  const shown = {
    answer: answer.kind === 'region' ? ({ kind: 'list', items: changed, isOrdered: true } as const) : result,
  };
  return { shown, answer: result, isRounded: changed.some(({ decimal }) => decimal?.isRounded) };
}

function inDecimals(worked: Worked, rounding: Rounding | null, radians: boolean): Worked {
  const found = decimalsIn(worked.answer, (value) => withDecimal(value, rounding ?? AS_DECIMAL, radians));
  if (!found) return worked;
  const last =
    rounding && found.isRounded
      ? aside(FORMS.round, found.shown, precisionInWords(rounding))
      : aside(FORMS.decimal, found.shown);
  const steps = worked.steps.filter(({ rule }) => !IDLE.includes(rule) && rule !== last.rule);
  return { ...worked, steps: [...steps, last], answer: found.answer };
}

/** Any topic's work, with each number of its answer rounded as asked and a last step that says so. Doing it twice changes nothing. */
export function withRounding(worked: Worked, { rounding, radians }: Conditions): Worked {
  return rounding ? inDecimals(worked, rounding, radians) : worked;
}

/** Adds the last step where the task asks for the answer rounded, or as a decimal. */
export function inAskedForm(worked: Worked, problem: Statement, task: Task): Worked {
  const wantsDecimals = task.rounding !== null || (task.goal === 'to-decimal' && !isExpression(problem));
  return wantsDecimals ? inDecimals(worked, task.rounding, task.radians) : worked;
}
