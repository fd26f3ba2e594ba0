import {
  divide,
  isExpression,
  negate,
  parse,
  print,
  product,
  sum,
  type Expression,
} from '@algebra-photo-solver/notation';
import { isProse } from './cleaning';

type Command = readonly [
  pattern: RegExp,
  verb: string,
  join: (first: Expression, second: Expression) => Expression,
];

const COMMANDS: readonly Command[] = [
  [/^(?:add|find the sum of) (.+?) (?:and|to) (.+)$/i, 'Add', (a, b) => sum([a, b])],
  [/^subtract (.+?) from (.+)$/i, 'Subtract', (a, b) => sum([b, negate(a)])],
  [/^find the difference of (.+?) and (.+)$/i, 'Subtract', (a, b) => sum([a, negate(b)])],
  [/^(?:multiply|find the product of) (.+?) (?:by|and) (.+)$/i, 'Multiply', (a, b) => product([a, b])],
  [/^divide (.+?) by (.+)$/i, 'Divide', divide],
  [/^find the quotient of (.+?) and (.+)$/i, 'Divide', divide],
];

function expressionIn(text: string): Expression | null {
  const parsed = isProse(text) ? null : parse(text);
  return parsed?.ok && isExpression(parsed.tree) ? parsed.tree : null;
}

/** "Subtract x + 1 from 3x" as "Subtract: 3x - (x + 1)". Any other text is returned as it is. */
export function withCommandInSymbols(text: string): string {
  for (const [pattern, verb, join] of COMMANDS) {
    const [first, second] = pattern.exec(text.replace(/\.$/, ''))?.slice(1).map(expressionIn) ?? [];
    if (first && second) return `${verb}: ${print(join(first, second))}`;
  }
  return text;
}
