import { print } from '@algebra-photo-solver/notation';
import { type Answer, type AnswerOf, type Value, WORDS } from './answer';
import { printRegion } from './printRegion';
import { treeOf } from './values';

export const NO_SOLUTION = 'No solution';
const NO_REAL_SOLUTION = 'No real solution';
/** Stands between the real answer and what complex numbers add to it. */
export const COMPLEX_PART = '; complex: ';

/** "√2 ≈ 1.41" */
export function printValue({ exact, decimal }: Value): string {
  const beside = decimal ? `${decimal.isRounded ? '≈' : '='} ${print(decimal.tree)}` : '';
  return exact ? `${print(exact)} ${beside}`.trim() : beside.replace('= ', '');
}

/** "x = 2", "x ≈ 1.41" */
function named(letter: string, value: Value): string {
  const text = printValue(value);
  return `${letter} ${text.startsWith('≈') ? '' : '= '}${text}`;
}

function printRoots({ unknown, roots, complex = [], isRealOnly }: AnswerOf<'roots'>): string {
  const either = (values: readonly Value[]): string =>
    values.map((value) => named(unknown, value)).join(' or ');
  const real = either(roots) || (isRealOnly || complex.length > 0 ? NO_REAL_SOLUTION : NO_SOLUTION);
  return complex.length > 0 ? real + COMPLEX_PART + either(complex) : real;
}

function printPoint(point: readonly Value[]): string {
  const exact = `(${point.map((value) => print(treeOf(value))).join(', ')})`;
  if (!point.some(({ decimal }) => decimal?.isRounded)) return exact;
  const rounded = `≈ (${point.map((value) => print(value.decimal?.tree ?? treeOf(value))).join(', ')})`;
  return point.every((value) => value.exact) ? `${exact} ${rounded}` : rounded;
}

function printPoints({ points, letters, isRealOnly }: AnswerOf<'points'>): string {
  const [only, another] = points;
  if (!only) return isRealOnly ? NO_REAL_SOLUTION : letters ? NO_SOLUTION : WORDS.none;
  if (letters && !another) return only.map((value, place) => named(letters[place] ?? '', value)).join(', ');
  return points.map(printPoint).join(letters ? ' or ' : ', ');
}

export function printAnswer(answer: Answer): string {
  switch (answer.kind) {
    case 'value': {
      const { value, unit, remainder, excluded = [] } = answer;
      const amount = [printValue(value), unit, remainder && `remainder ${print(remainder)}`].filter(Boolean);
      return [amount.join(' '), ...excluded.map((exclusion) => print(exclusion))].join(', ');
    }
    case 'roots':
      return printRoots(answer);
    case 'region':
      return printRegion(answer);
    case 'points':
      return printPoints(answer);
    case 'equation':
      return answer.equations.map((equation) => print(equation)).join(', ');
    case 'function':
      return `${print(answer.named)} = ${print(answer.formula)}${answer.where ? `, ${print(answer.where)}` : ''}`;
    case 'list':
      return answer.items.map(printValue).join(', ') || WORDS.none;
    case 'ratio':
      return answer.terms.map((term) => print(term)).join(':');
    case 'yesNo':
      return answer.isYes ? 'Yes' : 'No';
    case 'word':
      return WORDS[answer.word] + (answer.complex ? COMPLEX_PART + printValue(answer.complex) : '');
    case 'sentence':
      return answer.text;
    case 'parts':
      return answer.parts.map(({ label, answer: part }) => `${label}: ${printAnswer(part)}`).join('; ');
  }
}
