import { FaultSignal, MAX_NESTING, nestedTooDeeply } from './fault';
import type { Token } from './tokens';
import type { Span } from './tree';

export const CLOSER: Readonly<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };

export function isOpener(token: Token): boolean {
  return token.type === 'symbol' && token.text in CLOSER;
}

export function isCloser(token: Token): boolean {
  return token.type === 'symbol' && ')]}'.includes(token.text);
}

export function isWhole(token: Token): boolean {
  return token.type === 'number' && !token.text.includes('.');
}

/** The parser's place in the tokens. Making one checks that the brackets pair up, before anything else is. */
export class TokenStream {
  private at = 0;
  private readonly end: Token;
  private readonly listOpeners = new Set<Token>();
  private readonly piecewiseOpeners = new Set<Token>();
  private readonly closedAt = new Map<Token, number>();

  constructor(
    private readonly tokens: readonly Token[],
    length: number,
  ) {
    this.end = { type: 'end', text: '', start: length, end: length };
    const open: Token[] = [];
    for (const [at, token] of tokens.entries()) {
      const innermost = open[open.length - 1];
      if (isOpener(token) && open.push(token) > MAX_NESTING) throw nestedTooDeeply(token);
      if (isCloser(token) && !open.pop())
        throw new FaultSignal('brackets', 'This bracket was never opened', token);
      if (isCloser(token) && innermost) this.closedAt.set(innermost, at);
      if (token.text === 'if' && innermost?.text === '{') this.piecewiseOpeners.add(innermost);
      if (token.text === ',' && innermost) this.listOpeners.add(innermost);
    }
    const unclosed = open.pop();
    if (unclosed) throw new FaultSignal('brackets', 'This bracket is never closed', unclosed);
  }

  peek(ahead = 0): Token {
    return this.tokens[this.at + ahead] ?? this.end;
  }

  get previous(): Token {
    return this.peek(-1);
  }

  next(): Token {
    return this.tokens[this.at++] ?? this.end;
  }

  sees(symbol: string, ahead = 0): boolean {
    const token = this.peek(ahead);
    return token.text === symbol && token.type === 'symbol';
  }

  take(symbol: string): boolean {
    const seen = this.sees(symbol);
    if (seen) this.at++;
    return seen;
  }

  skip(count: number): void {
    this.at += count;
  }

  /** Whether the next tokens have these texts, whatever their types. */
  matches(...texts: string[]): boolean {
    return texts.every((text, ahead) => this.peek(ahead).text === text);
  }

  takeAll(...texts: string[]): boolean {
    const seen = this.matches(...texts);
    if (seen) this.skip(texts.length);
    return seen;
  }

  private afterBracket(): Token {
    return this.tokens[(this.closedAt.get(this.peek()) ?? this.at) + 1] ?? this.end;
  }

  /** Whether the next bracket is a whole statement, as the set {3} is. */
  seesLoneBracket(): boolean {
    const after = this.afterBracket();
    return after.type === 'end' || isCloser(after) || [';', ',', '∪', 'or', 'and'].includes(after.text);
  }

  /** The [3] of sqrt[3](8), which a radicand follows. */
  seesIndexInBrackets(): boolean {
    const after = this.afterBracket();
    return (
      this.matches('[', this.peek(1).text, ']') &&
      (isOpener(after) || ['number', 'letter'].includes(after.type))
    );
  }

  seesPiecewise(): boolean {
    return this.piecewiseOpeners.has(this.peek());
  }

  /** Whether the next token is a bracket with a comma directly inside it. */
  seesList(): boolean {
    return this.listOpeners.has(this.peek());
  }

  spanFrom(start: number): Span {
    return { start, end: this.previous.end };
  }

  /** The fault for a next token that cannot stand where it does. */
  unexpected(): FaultSignal {
    const [previous, token] = [this.previous, this.peek()];
    const fault = (message: string, span: Span = token): FaultSignal =>
      new FaultSignal('form', message, span);
    if (token.type === 'stray' && /^\\?[a-z]{2}/i.test(token.text) && this.sees('(', 1))
      return fault(`There is no function called “${token.text.replace('\\', '')}”`);
    if (token.text === '…' || this.sees('…', 1))
      return fault('The dots leave the rest unsaid. If digits recur, show it, as in 0.1666…');
    if (token.type === 'stray') return fault(`“${token.text}” has no meaning here`);
    if (token.text === ',') return fault('A comma cannot stand here. For a decimal, use a point: 1.5');
    if (previous.type === 'end')
      return fault(token.type === 'end' ? 'Nothing is entered' : `Nothing comes before “${token.text}”`);
    if (isOpener(previous) && isCloser(token))
      return fault('The brackets are empty', { start: previous.start, end: token.end });
    if (token.type === 'end' || isCloser(token)) {
      return fault(
        `Something is missing after “${previous.text === 'sqrt' ? '√' : previous.text}”`,
        previous,
      );
    }
    return fault(`“${token.text}” cannot follow “${previous.text}”`);
  }
}
