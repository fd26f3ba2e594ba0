import { ExpressionParser } from './expressionParser';
import { type Fault, FaultSignal, MAX_CALCULATION_LENGTH, MAX_STATEMENT_LENGTH } from './fault';
import { isCloser, TokenStream } from './tokenStream';
import { tokenize } from './tokens';
import type { Enclosure, Expression, Joiner, RelationSign, Statement } from './tree';

export type Parsed<Tree> =
  { readonly ok: true; readonly tree: Tree } | { readonly ok: false; readonly fault: Fault };

export interface ParseOptions {
  /** Read `i` as the imaginary unit, not as a variable. */
  readonly imaginary?: boolean;
}

const JOINERS: readonly (readonly [Joiner, string])[] = [
  ['lines', ';'],
  ['comma', ','],
  ['or', 'or'],
  ['and', 'and'],
  ['union', '∪'],
];
const RELATION_SIGNS: readonly RelationSign[] = ['=', '≠', '<', '≤', '>', '≥', '≈'];

class StatementParser {
  private readonly expressions: ExpressionParser;

  constructor(
    private readonly tokens: TokenStream,
    imaginary: boolean,
  ) {
    this.expressions = new ExpressionParser(tokens, imaginary);
  }

  statement(level = 0): Statement {
    const [joiner, symbol] = JOINERS[level] ?? [];
    if (!joiner || !symbol) return this.tokens.seesList() ? this.enclosure() : this.relation();
    if (joiner === 'lines') this.skipBlankLines();
    const parts = [this.statement(level + 1)];
    while (!this.seesDecimalComma() && this.tokens.take(symbol)) {
      if (joiner === 'lines' || joiner === 'comma') this.skipBlankLines();
      if (joiner === 'lines' && this.tokens.peek().type === 'end') break;
      parts.push(this.statement(level + 1));
    }
    return parts.length === 1 ? (parts[0] as Statement) : { kind: 'compound', joiner, parts };
  }

  private skipBlankLines(): void {
    while (this.tokens.sees(';')) this.tokens.next();
  }

  /** 1,5 is one and a half in much of the world, so it is never read as a list. */
  private seesDecimalComma(): boolean {
    const [before, after] = [this.tokens.previous, this.tokens.peek(1)];
    return (
      this.tokens.sees(',') &&
      before.type === 'number' &&
      after.type === 'number' &&
      after.start === before.end + 1
    );
  }

  private relation(): Statement {
    const first = this.expressions.sum();
    const sides = [first];
    const signs: RelationSign[] = [];
    for (;;) {
      const sign = RELATION_SIGNS.find((candidate) => this.tokens.take(candidate));
      if (!sign) return signs.length === 0 ? first : { kind: 'relation', sides, signs };
      signs.push(sign);
      sides.push(this.expressions.sum());
    }
  }

  private enclosure(): Enclosure {
    const open = this.tokens.next().text as Enclosure['open'];
    const items = [this.expressions.sum()];
    while (this.tokens.take(',')) items.push(this.expressions.sum());
    if (!isCloser(this.tokens.peek())) throw this.tokens.unexpected();
    return { kind: 'enclosure', open, items, close: this.tokens.next().text as Enclosure['close'] };
  }
}

function parseWhole<Tree>(text: string, algebra: boolean, read: (tokens: TokenStream) => Tree): Parsed<Tree> {
  const limit = algebra ? MAX_STATEMENT_LENGTH : MAX_CALCULATION_LENGTH;
  try {
    if (text.length > limit) {
      throw new FaultSignal('limit', `More than ${limit} characters`, { start: limit, end: text.length });
    }
    const tokens = new TokenStream(tokenize(text, algebra), text.length);
    const tree = read(tokens);
    if (tokens.peek().type !== 'end') throw tokens.unexpected();
    return { ok: true, tree };
  } catch (signal) {
    if (signal instanceof FaultSignal) return { ok: false, fault: signal.fault };
    throw signal;
  }
}

/** Reads algebra: expressions, relations, intervals, and several of them joined. */
export function parse(text: string, { imaginary = false }: ParseOptions = {}): Parsed<Statement> {
  return parseWhole(text, true, (tokens) => new StatementParser(tokens, imaginary).statement());
}

/** Reads a calculator entry: one expression, with no variables. */
export function parseCalculation(text: string): Parsed<Expression> {
  return parseWhole(text.replace(/\n/g, ' '), false, (tokens) => new ExpressionParser(tokens, false).sum());
}
