import { asInterval, dotted, fraction } from './build';
import { ExpressionParser } from './expressionParser';
import { FaultSignal } from './fault';
import type { Letters } from './letters';
import { isCloser, type TokenStream } from './tokenStream';
import type { Expression, Joiner, RelationSign, Statement } from './tree';
import { isExpression, nodesOf } from './walk';

const JOINERS: readonly (readonly [Joiner, string])[] = [
  ['lines', ';'],
  ['comma', ','],
  ['or', 'or'],
  ['and', 'and'],
  ['union', '∪'],
];
const CONDITION_LEVEL = 2;
const RELATION_SIGNS: readonly RelationSign[] = ['=', '≠', '<', '≤', '>', '≥', '≈'];

function isEndless(end: Expression): boolean {
  return nodesOf(end).some((node) => node.kind === 'constant' && node.name === 'infinity');
}

/** Reads relations, points, intervals, lists and ratios, and several of them joined. */
export class StatementParser {
  private readonly expressions: ExpressionParser;

  constructor(
    private readonly tokens: TokenStream,
    letters: Letters,
  ) {
    this.expressions = new ExpressionParser(tokens, letters, () => this.statement(CONDITION_LEVEL));
  }

  statement(level = 0): Statement {
    const [joiner, symbol] = JOINERS[level] ?? [];
    if (!joiner || !symbol) return this.single();
    if (joiner === 'lines') this.skipBlankLines();
    const parts = [this.statement(level + 1)];
    while (!this.seesDecimalComma() && this.tokens.take(symbol)) {
      if (joiner === 'lines' || joiner === 'comma') this.skipBlankLines();
      if (joiner === 'lines' && this.tokens.peek().type === 'end') break;
      if (joiner === 'comma' && this.tokens.sees('…')) break;
      parts.push(this.statement(level + 1));
    }
    if (joiner === 'comma') {
      if (parts.length > 1 && this.tokens.take('…')) return dotted(parts, this.ending());
      if (parts.length > 1 && parts.every((part) => isExpression(part) || part.kind === 'point'))
        return { kind: 'list', items: parts, braces: false, continues: false };
    }
    if (parts.length === 1) return parts[0] as Statement;
    return {
      kind: 'compound',
      joiner,
      parts: joiner === 'union' ? parts.map((part) => asInterval(part) ?? part) : parts,
    };
  }

  /** The items after a list's dots. */
  private ending(): Expression[] {
    const { tokens } = this;
    const isNext = (): boolean => (tokens.take(',') || tokens.previous.text === '…') && !this.seesEnd();
    const items: Expression[] = [];
    while (isNext()) items.push(this.expressions.sum());
    return items;
  }

  private seesEnd(): boolean {
    const token = this.tokens.peek();
    return token.type === 'end' || isCloser(token) || token.text === ';';
  }

  /** The rest of 1 + 2 + … + 9, if dots come next. */
  private series(start: Expression): Statement | null {
    const { tokens } = this;
    if (start.kind !== 'sum' || !(tokens.takeAll('+', '…') || tokens.takeAll('-', '…') || tokens.take('…')))
      return null;
    const ending: Expression[] = [];
    while (tokens.sees('+') || tokens.sees('-')) ending.push(this.expressions.term());
    return dotted(start.terms, ending, true);
  }

  private skipBlankLines(): void {
    while (this.tokens.sees(';')) this.tokens.next();
  }

  /** 1,5 is one and a half in much of the world, so only 1,5,9 is read as a list. */
  private seesDecimalComma(): boolean {
    const { tokens } = this;
    const [before, after] = [tokens.previous, tokens.peek(1)];
    if (!tokens.sees(',') || before.type !== 'number' || after.type !== 'number') return false;
    const isTightComma = (ahead: number): boolean =>
      tokens.sees(',', ahead) && tokens.peek(ahead + 1).start === tokens.peek(ahead).end;
    return after.start === before.end + 1 && !isTightComma(2) && !isTightComma(-2);
  }

  private single(): Statement {
    const { tokens } = this;
    if (tokens.take('∅')) return { kind: 'list', items: [], braces: true, continues: false };
    if (tokens.seesPiecewise()) return this.relation();
    if (tokens.sees('{') && (tokens.seesList() || tokens.seesLoneBracket())) return this.set();
    return tokens.seesList() ? this.pointOrInterval() : this.relation();
  }

  private ratioTerms(): Expression[] {
    const terms = [this.expressions.sum()];
    while (this.tokens.take(':')) terms.push(this.expressions.sum());
    return terms;
  }

  private relation(): Statement {
    const { start } = this.tokens.peek();
    const first = this.ratioTerms();
    const series = first.length === 1 && this.series(first[0] as Expression);
    if (series) return series;
    const sides = [first];
    const signs: RelationSign[] = [];
    for (let sign; (sign = RELATION_SIGNS.find((candidate) => this.tokens.take(candidate)));) {
      signs.push(sign);
      sides.push(this.ratioTerms());
    }
    if (signs.length === 0)
      return first.length > 1 ? { kind: 'ratio', terms: first } : (first[0] as Expression);
    if (sides.some((terms) => terms.length > 2))
      throw new FaultSignal(
        'form',
        'A ratio in an equation can have only two terms',
        this.tokens.spanFrom(start),
      );
    // In the proportion 3:4 = x:12, each ratio is a fraction.
    return { kind: 'relation', sides: sides.map((terms) => terms.reduce((a, b) => fraction(a, b))), signs };
  }

  private set(): Statement {
    const { tokens } = this;
    return this.expressions.inside(() => {
      const items: Statement[] = [];
      while (!tokens.sees('}')) {
        items.push(this.statement(CONDITION_LEVEL));
        if (!tokens.take(',') && !tokens.take(';')) break;
        if (tokens.take('…')) return { ...dotted(items, this.ending()), braces: true };
      }
      return { kind: 'list', items, braces: true, continues: false };
    });
  }

  private pointOrInterval(): Statement {
    const { tokens } = this;
    const open = tokens.next();
    const items = [this.expressions.sum()];
    while (tokens.take(',')) items.push(this.expressions.sum());
    if (!isCloser(tokens.peek())) throw tokens.unexpected();
    const close = tokens.next();
    const [from, to] = items as [Expression, Expression];
    const shape = open.text + close.text;
    if (shape === '()' && (items.length > 2 || !items.some(isEndless)))
      return { kind: 'point', coordinates: items };
    if (shape === '[]' && items.length > 2) return { kind: 'list', items, braces: false, continues: false };
    if (items.length > 2 || close.text === '}')
      throw new FaultSignal('brackets', `“${close.text}” does not match “${open.text}”`, close);
    return { kind: 'interval', from, to, includesFrom: open.text === '[', includesTo: close.text === ']' };
  }
}
