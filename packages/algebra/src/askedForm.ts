import { type Expression, isExpression, parse, print, type Statement } from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from './core/convert';
import { Decline } from './core/decline';
import { hasDecimal, numeralValue } from './core/numbers';
import { precisionInWords, rounded } from './core/rounding';
import { isEquation, unsigned } from './core/shape';
import type { Rounding, Task, Worked } from './types';

const BESIDE_EXACT = / ≈ -?[\d.]+(?:×10\^-?\d+)?/g;
/** As many digits as the calculator shows. */
const AS_DECIMAL: Rounding = { digits: 10, counted: 'figures', unit: null };

function withLastStep(worked: Worked, finalAnswer: string, explanation: string): Worked {
  if (finalAnswer === worked.finalAnswer) return worked;
  const steps = worked.steps.filter((step) => !/^This \w+ is already/.test(step.explanation));
  return { ...worked, steps: [...steps, { math: finalAnswer, explanation }], finalAnswer };
}

function withDecimal(value: Expression, rounding: Rounding, radians: boolean): string {
  const isPercent = unsigned(value).kind === 'percent';
  const digits = rounding.digits + (isPercent && rounding.counted === 'places' ? 2 : 0);
  const { text, isExact } = rounded(value, { ...rounding, digits }, radians);
  const decimal = isPercent ? asPercent(text) : text;
  if (isExact && (numeralValue(value) || decimal === print(value))) return print(value);
  return `${print(value)} ${isExact ? '=' : '≈'} ${decimal}`;
}

/** Moves the point two places, and keeps the last zeros. */
function asPercent(decimal: string): string {
  const [whole = '', places = ''] = decimal.split('.');
  const digits = `${whole}${places.padEnd(2, '0').slice(0, 2)}.${places.slice(2)}`;
  return `${digits.replace(/^(-?)0+(?=\d)/, '$1').replace(/\.$/, '')}%`;
}

function withDecimals(answer: Statement, write: (value: Expression) => string): string {
  if (isExpression(answer)) return write(answer);
  if (answer.kind === 'compound' && (answer.joiner === 'or' || answer.joiner === 'comma'))
    return answer.parts.map((part) => withDecimals(part, write)).join(answer.joiner === 'or' ? ' or ' : ', ');
  const [letter, value] = isEquation(answer) ? answer.sides : [];
  if (letter && value) return `${print(letter)} = ${write(value)}`;
  const numbers =
    answer.kind === 'relation' ? answer.sides : answer.kind === 'point' ? answer.coordinates : null;
  if (numbers?.every((side) => side.kind === 'variable' || write(side) === print(side))) return print(answer);
  throw new Decline('unsupported', 'Only single values can be rounded. Remove the request for decimals.');
}

function inDecimals(worked: Worked, { rounding, radians }: Task): Worked {
  const parsed = parse(worked.finalAnswer.replace(BESIDE_EXACT, ''));
  // An answer in words, such as "No solution", has nothing to round.
  if (!parsed.ok) return worked;
  const answer = withDecimals(parsed.tree, (value) => withDecimal(value, rounding ?? AS_DECIMAL, radians));
  return withLastStep(
    worked,
    answer,
    rounding && answer.includes('≈')
      ? `Round to ${precisionInWords(rounding)}. If the next digit is 5 or more, the last digit kept goes up by 1.`
      : 'Divide the top by the bottom to get the decimal.',
  );
}

function inSlopeInterceptForm(worked: Worked): Worked {
  const parsed = parse(worked.finalAnswer.replace(/^y = /, '').replace(BESIDE_EXACT, ''));
  const side = parsed.ok && isExpression(parsed.tree) ? parsed.tree : null;
  const line = side && toPolynomial(side);
  if (!line || line.degree() > 1 || line.variables().some((name) => name !== 'x'))
    throw new Decline(
      'unsupported',
      'Only a line in x and y that is not vertical has a slope-intercept form.',
    );
  const written = (part: typeof line | undefined): string =>
    part ? print(fromPolynomial(part, { decimals: hasDecimal(side) })) : '0';
  const [intercept, slope] = line.coefficientsIn('x');
  const finalAnswer = `y = ${written(line)}`;
  const explanation = `In the form y = mx + b, the slope is m = ${written(slope)} and the y-intercept is b = ${written(intercept)}.`;
  return {
    topic: 'Slope-intercept form',
    steps: [...worked.steps, { math: finalAnswer, explanation }],
    finalAnswer,
  };
}

/** Adds the last step where the task asks for the answer rounded, as a decimal, or as y = mx + b. */
export function inAskedForm(worked: Worked, problem: Statement, task: Task): Worked {
  if (task.goal === 'to-slope-intercept') return inSlopeInterceptForm(worked);
  const wantsDecimals = task.rounding !== null || (task.goal === 'to-decimal' && !isExpression(problem));
  return wantsDecimals ? inDecimals(worked, task) : worked;
}
