import { type Maths, mathsOf } from './markup';

// The recogniser writes the rule under the two rows as a blank.
const COLUMNS = /^\n?(.+)\n([-+×]?)(.+)\n_$/;
const BRACKETED = /^\([^()]*\)$/;
const WORDS_FOR = { '-': /subtract|difference/i, '×': /multipl|product/i, '÷': /divi|quotient/i };

/** The sign before the lower row may only begin that row: a bare minus, or any sign that the instruction contradicts. */
function isOperation(sign: string, lower: string, instruction: string): boolean {
  if (Object.entries(WORDS_FOR).some(([named, words]) => named !== sign && words.test(instruction)))
    return false;
  return sign === '-' ? BRACKETED.test(lower) : sign !== '';
}

/** Polynomials that are set in columns, as one line. Null for any other layout. */
export function columnsOf(markup: string, instruction: string): Maths | null {
  const [, upper, sign = '', lower] = COLUMNS.exec(markup) ?? [];
  if (!upper || !lower) return null;
  const { text, parses } = mathsOf(`(${upper})${sign || '+'}(${lower})`);
  return { text, parses: parses && isOperation(sign, lower, instruction) };
}
