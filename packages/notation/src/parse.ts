import { ExpressionParser } from './expressionParser';
import { type Fault, FaultSignal, MAX_CALCULATION_LENGTH, MAX_STATEMENT_LENGTH } from './fault';
import { functionsAmong, type LetterOptions, lettersOf } from './letters';
import { StatementParser } from './statementParser';
import { TokenStream } from './tokenStream';
import { type Token, tokenize } from './tokens';
import type { Expression, Statement } from './tree';

export type Parsed<Tree> =
  { readonly ok: true; readonly tree: Tree } | { readonly ok: false; readonly fault: Fault };

export type ParseOptions = LetterOptions;

function parseWhole<Tree>(
  text: string,
  algebra: boolean,
  read: (stream: TokenStream, tokens: readonly Token[]) => Tree,
): Parsed<Tree> {
  const limit = algebra ? MAX_STATEMENT_LENGTH : MAX_CALCULATION_LENGTH;
  try {
    if (text.length > limit) {
      throw new FaultSignal('limit', `More than ${limit} characters`, { start: limit, end: text.length });
    }
    const tokens = tokenize(text, algebra);
    const stream = new TokenStream(tokens, text.length);
    const tree = read(stream, tokens);
    if (stream.peek().type !== 'end') throw stream.unexpected();
    return { ok: true, tree };
  } catch (signal) {
    if (signal instanceof FaultSignal) return { ok: false, fault: signal.fault };
    throw signal;
  }
}

/** Reads algebra: expressions, relations, intervals, and several of them joined. */
export function parse(text: string, options: ParseOptions = {}): Parsed<Statement> {
  return parseWhole(text, true, (stream, tokens) =>
    new StatementParser(stream, lettersOf(tokens, options)).statement(),
  );
}

const NO_LETTERS = { imaginary: false, euler: true, functions: [] };

/** Reads a calculator entry: one expression, with no variables. */
export function parseCalculation(text: string): Parsed<Expression> {
  return parseWhole(text.replace(/\n/g, ' '), false, (stream) =>
    new ExpressionParser(stream, NO_LETTERS).sum(),
  );
}

/** The letters that `parse` would take as functions, to carry them from one text to the next. */
export function functionsIn(text: string): string[] {
  return functionsAmong(tokenize(text, true));
}
