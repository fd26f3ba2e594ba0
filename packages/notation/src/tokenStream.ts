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

/** The parser's place in the tokens. Making one checks that the brackets pair up, before anything else is. */
export class TokenStream {
  private at = 0;
  private readonly end: Token;
  private readonly listOpeners = new Set<Token>();

  constructor(
    private readonly tokens: readonly Token[],
    length: number,
  ) {
    this.end = { type: 'end', text: '', start: length, end: length };
    const open: Token[] = [];
    for (const token of tokens) {
      const innermost = open[open.length - 1];
      if (isOpener(token) && open.push(token) > MAX_NESTING) throw nestedTooDeeply(token);
      if (isCloser(token) && !open.pop())
        throw new FaultSignal('brackets', 'This bracket was never opened', token);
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
