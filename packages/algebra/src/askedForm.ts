import {
  degrees,
  type Expression,
  isExpression,
  print,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Conditions, Rounding } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from './answers/answer';
import { printValue } from './answers/printAnswer';
import { decimalTree, mapValues, treeOf } from './answers/values';
import { fromPolynomial, toPolynomial } from './core/convert';
import { Decline } from './core/decline';
import { hasDecimal, numeralValue } from './core/numbers';
import { Polynomial } from './core/polynomial';
import { precisionInWords, rounded } from './core/rounding';
import { contains, hasImaginary, hasVariable, unsigned } from './core/shape';
import { aside, rulebook, type Step, step, type StepRule, teaching } from './steps/step';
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
  slopeIntercept: {
    says: 'In the form y = mx + b, the slope is m = {0} and the y-intercept is b = {1}.',
    why: 'With y alone, the number in front of x is how far the line rises for each step across, and the other number is where it meets the y-axis.',
    example: 'y = 2x + 3',
    sheet: 'linear-equations',
  },
});

/** These only say that nothing was left to do, which rounding makes untrue. */
const IDLE: readonly StepRule[] = [
  EXPRESSIONS.lowestTerms,
  EXPRESSIONS.simplestNumber,
  EXPRESSIONS.simplest,
  EXPRESSIONS.toRoundedPercent,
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

/** A value with letters or i in it has no decimal, and is left as it is. */
function withDecimal(value: Value, rounding: Rounding, radians: boolean): Value {
  const tree = treeOf(value);
  if (
    hasVariable(tree) ||
    hasImaginary(tree) ||
    contains(tree, (node) => node.kind === 'constant' && node.name === 'infinity')
  )
    return value;
  const isPercent = [tree, value.decimal?.tree].some((each) => each && unsigned(each).kind === 'percent');
  const size = tree.kind === 'degrees' ? tree.operand : tree;
  const digits = rounding.digits + (isPercent && rounding.counted === 'places' ? 2 : 0);
  const { text, isExact } = rounded(size, { ...rounding, digits }, radians);
  const written = decimalTree(isPercent ? asPercent(text) : text);
  const decimal = {
    tree: size === tree ? written : degrees(written),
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

function inSlopeInterceptForm({ steps, answer }: Worked): Worked {
  const side = answer.kind === 'roots' && answer.roots.length === 1 ? answer.roots[0]?.exact : null;
  const line = side && toPolynomial(side);
  if (!line || line.degree() > 1 || line.variables().some((name) => name !== 'x'))
    throw new Decline(
      'unsupported',
      'Only a line in x and y that is not vertical has a slope-intercept form.',
    );
  const written = (part = Polynomial.ZERO): Expression =>
    fromPolynomial(part, { decimals: hasDecimal(side) });
  const [intercept, slope] = line.coefficientsIn('x');
  return {
    title: 'Slope-intercept form',
    steps: [
      ...steps,
      step(
        FORMS.slopeIntercept,
        relation(variable('y'), '=', written(line)),
        written(slope),
        written(intercept),
      ),
    ],
    answer: { kind: 'roots', unknown: 'y', roots: [{ exact: written(line) }] },
  };
}

/** Adds the last step where the task asks for the answer rounded, as a decimal, or as y = mx + b. */
export function inAskedForm(worked: Worked, problem: Statement, task: Task): Worked {
  if (task.goal === 'to-slope-intercept') return inSlopeInterceptForm(worked);
  const wantsDecimals = task.rounding !== null || (task.goal === 'to-decimal' && !isExpression(problem));
  return wantsDecimals ? inDecimals(worked, task.rounding, task.radians) : worked;
}
