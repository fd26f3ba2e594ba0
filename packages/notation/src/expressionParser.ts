import { number } from './build';
import { FaultSignal, MAX_NESTING, nestedTooDeeply } from './fault';
import { CLOSER, isCloser, isOpener, type TokenStream } from './tokenStream';
import type { Token } from './tokens';
import type { ConstantName, Expression, FunctionName, Span } from './tree';
import { variablesOf } from './walk';

const CONSTANTS: readonly string[] = ['pi', 'e', 'infinity'] satisfies ConstantName[];

function isWhole(token: Token): boolean {
  return token.type === 'number' && !token.text.includes('.');
}

function spanOver(first: Expression, last: Expression): Span {
  return { start: first.span?.start ?? 0, end: last.span?.end ?? 0 };
}

function productOf(factors: readonly Expression[], explicit: boolean): Expression {
  const [first, last] = [factors[0] as Expression, factors[factors.length - 1] as Expression];
  return factors.length === 1 ? first : { kind: 'product', factors, explicit, span: spanOver(first, last) };
}

/** Recursive descent, from the loosest level to the tightest: sum, term, run, fraction, power, atom. */
export class ExpressionParser {
  private insideBars = false;
  private depth = 0;
  /** Fractions that were written without brackets around them. */
  private readonly bareFractions = new Set<Expression>();

  constructor(
    private readonly tokens: TokenStream,
    private readonly imaginary: boolean,
  ) {}

  sum(): Expression {
    const { start } = this.tokens.peek();
    const terms = [this.term()];
    for (;;) {
      if (this.tokens.take('+')) {
        const term = this.term();
        terms.push(term.kind === 'negate' ? { ...term, added: true } : term);
      } else if (this.tokens.sees('-') || this.tokens.sees('±')) terms.push(this.term());
      else break;
    }
    return terms.length === 1
      ? (terms[0] as Expression)
      : { kind: 'sum', terms, span: this.tokens.spanFrom(start) };
  }

  private nested(parse: () => Expression): Expression {
    if (++this.depth > MAX_NESTING) throw nestedTooDeeply(this.tokens.peek());
    const parsed = parse();
    this.depth--;
    return parsed;
  }

  private signed(parse: () => Expression): Expression {
    const { start } = this.tokens.peek();
    if (this.tokens.take('+')) return this.nested(() => this.signed(parse));
    const kind = this.tokens.take('-') ? 'negate' : this.tokens.take('±') ? 'plusMinus' : null;
    if (kind === null) return parse();
    const operand = this.nested(() => this.signed(parse));
    return { kind, operand, span: this.tokens.spanFrom(start) };
  }

  private term(): Expression {
    return this.signed(() => {
      let factors = [this.run([this.fraction()])];
      for (;;) {
        if (this.tokens.take('×')) factors.push(this.signed(() => this.run([this.fraction()])));
        else if (this.tokens.take('÷')) factors = [this.run(this.divide(productOf(factors, true)))];
        else return productOf(factors, true);
      }
    });
  }

  /** The quotient, then any factors read past it: ÷ takes all of 4x but only the 2 of 2π. */
  private divide(dividend: Expression): Expression[] {
    let leftOver: Expression[] = [];
    const divisor = this.signed(() => {
      const bracketed = isOpener(this.tokens.peek());
      const first = this.fraction();
      const factors = [first];
      while (!bracketed && this.seesFactor() && !isOpener(this.tokens.peek())) factors.push(this.fraction());
      if (factors.some((factor) => variablesOf(factor).length > 0)) return this.sideBySide(factors);
      leftOver = factors.slice(1);
      return first;
    });
    return [{ kind: 'divide', dividend, divisor, span: spanOver(dividend, divisor) }, ...leftOver];
  }

  private run(factors: Expression[]): Expression {
    while (this.seesFactor()) factors.push(this.fraction());
    return this.sideBySide(factors);
  }

  /** 2x/3 has the same value either way, and is typeset as people mean it when all of 2x is the numerator. */
  private sideBySide(factors: Expression[]): Expression {
    const at = factors.findIndex(({ kind }) => kind === 'fraction' || kind === 'divide' || kind === 'mixed');
    const slashed = factors[at];
    if (
      at < 1 ||
      slashed?.kind !== 'fraction' ||
      !this.bareFractions.has(slashed) ||
      this.bareFractions.has(slashed.numerator)
    ) {
      return productOf(factors, false);
    }
    const numerator = productOf([...factors.slice(0, at), slashed.numerator], false);
    return productOf(
      [{ ...slashed, numerator, span: spanOver(numerator, slashed) }, ...factors.slice(at + 1)],
      false,
    );
  }

  private seesFactor(): boolean {
    const [previous, token] = [this.tokens.previous, this.tokens.peek()];
    if (token.type === 'symbol') return isOpener(token) || (token.text === '|' && !this.insideBars);
    const both = { start: previous.start, end: token.end };
    const touching = previous.end === token.start;
    if (
      (token.type === 'number' || token.type === 'vulgar') &&
      (previous.type === 'number' || previous.type === 'vulgar')
    ) {
      const twoPoints = touching && token.text.startsWith('.');
      throw new FaultSignal(
        'form',
        twoPoints ? 'A number has two decimal points' : 'Two numbers have no sign between them',
        both,
      );
    }
    if (token.type === 'number' && previous.type === 'letter') {
      const [letter, digits] = [previous.text, token.text];
      throw new FaultSignal(
        'form',
        `Write ${letter}^${digits} for a power, or ${digits}${letter} for a product`,
        both,
      );
    }
    if (token.type === 'index' && touching && token.end > token.start) {
      throw new FaultSignal(
        'form',
        'The raised number could be a power or the index of the root. Add × or brackets',
        both,
      );
    }
    return token.type !== 'end' && token.type !== 'stray';
  }

  private fraction(): Expression {
    const { start } = this.tokens.peek();
    let value = this.mixedNumber() ?? this.power();
    while (this.tokens.take('/')) {
      const denominator = this.signed(() => this.power());
      value = { kind: 'fraction', numerator: value, denominator, span: this.tokens.spanFrom(start) };
      this.bareFractions.add(value);
    }
    return value;
  }

  private mixedNumber(): Expression | null {
    const { tokens } = this;
    const [whole, part] = [tokens.peek(), tokens.peek(1)];
    if (!isWhole(whole)) return null;
    const spelledOut = isWhole(part) && tokens.sees('/', 2) && isWhole(tokens.peek(3));
    const length = spelledOut ? 4 : 2;
    if (!(spelledOut || part.type === 'vulgar') || tokens.sees('^', length)) return null;
    const [numerator = '', denominator = ''] = spelledOut
      ? [part.text, tokens.peek(3).text]
      : part.text.split('⁄');
    for (let taken = 0; taken < length; taken++) tokens.next();
    return this.percent({
      kind: 'mixed',
      whole: whole.text,
      numerator,
      denominator,
      span: tokens.spanFrom(whole.start),
    });
  }

  private percent(operand: Expression): Expression {
    if (!this.tokens.take('%')) return operand;
    return { kind: 'percent', operand, span: this.tokens.spanFrom(operand.span?.start ?? 0) };
  }

  private power(): Expression {
    const base = this.percent(this.atom());
    if (!this.tokens.take('^')) return base;
    const exponent = this.nested(() => this.signed(() => this.power()));
    return { kind: 'power', base, exponent, span: spanOver(base, exponent) };
  }

  private atom(): Expression {
    const token = this.tokens.peek();
    if (isOpener(token) || this.tokens.sees('|')) return this.group();
    if (token.type === 'symbol' || token.type === 'stray' || token.type === 'end')
      throw this.tokens.unexpected();
    this.tokens.next();
    return Object.assign(this.atomFrom(token), { span: this.tokens.spanFrom(token.start) });
  }

  private atomFrom(token: Token): Expression {
    const { type, text } = token;
    if (type === 'number') return number(text.replace(/^\./, '0.').replace(/\.$/, ''));
    if (type === 'letter') return this.letter(text);
    if (type === 'vulgar') {
      const [numerator = '', denominator = ''] = text.split('⁄');
      return { kind: 'fraction', numerator: number(numerator), denominator: number(denominator) };
    }
    if (type === 'index') return this.indexedRoot(token);
    if (CONSTANTS.includes(text)) return { kind: 'constant', name: text as ConstantName };
    if (text === 'sqrt' || text === 'cbrt') return this.root(text === 'cbrt' ? number('3') : null);
    if (text === 'exp')
      return { kind: 'power', base: { kind: 'constant', name: 'e' }, exponent: this.group() };
    if (text === 'log') return this.logarithm(token);
    if (text !== 'root') return this.call(text as FunctionName);
    if (!this.tokens.seesList())
      throw new FaultSignal('form', 'A root needs its index first: root(3,27)', token);
    const [index, radicand] = this.pair();
    return { kind: 'root', index, radicand };
  }

  private letter(name: string): Expression {
    if (name === 'i' && this.imaginary) return { kind: 'constant', name };
    if (!(this.tokens.sees('_') && isWhole(this.tokens.peek(1)))) return { kind: 'variable', name };
    this.tokens.next();
    return { kind: 'variable', name: `${name}_${this.tokens.next().text}` };
  }

  private indexedRoot({ text, start, end }: Token): Expression {
    const span = { start, end };
    if (!/^\d+$/.test(text))
      throw new FaultSignal('form', 'The index of a root must be a whole number', span);
    this.tokens.next();
    return this.root({ kind: 'number', digits: text, span });
  }

  private root(index: Expression | null): Expression {
    return { kind: 'root', index, radicand: this.nested(() => this.signed(() => this.atom())) };
  }

  private logarithm(name: Token): Expression {
    if (this.tokens.seesList()) {
      const [base, argument] = this.pair();
      return { kind: 'log', base, argument };
    }
    const [digits, after] = [this.tokens.peek(), this.tokens.peek(1)];
    const typedAsLog2 = isWhole(digits) && digits.start === name.end && isOpener(after);
    const base = this.tokens.take('_') || typedAsLog2 ? this.nested(() => this.atom()) : null;
    return { kind: 'log', base, argument: this.argument() };
  }

  /** sin(x), sin x, or sin²(x). */
  private call(name: FunctionName): Expression {
    const squared = this.tokens.sees('^') && isWhole(this.tokens.peek(1)) && this.tokens.take('^');
    const exponent = squared ? this.atom() : null;
    const call: Expression = { kind: 'call', name, argument: this.argument() };
    return exponent ? { kind: 'power', base: call, exponent } : call;
  }

  /** Without brackets, a function takes the monomial after it: log 2x. */
  private argument(): Expression {
    if (isOpener(this.tokens.peek())) return this.group();
    return this.nested(() => {
      const factors = [this.power()];
      while (this.seesFactor()) {
        const token = this.tokens.peek();
        if (token.type !== 'letter' && !CONSTANTS.includes(token.text)) break;
        factors.push(this.power());
      }
      const next = this.tokens.peek();
      if (isOpener(next) || (next.text === '/' && this.tokens.peek(1).type !== 'name')) {
        throw new FaultSignal('form', 'Put brackets around what the function applies to', next);
      }
      return productOf(factors, false);
    });
  }

  private inside<Parsed>(parse: () => Parsed): Parsed {
    const opener = this.tokens.next();
    const outer = this.insideBars;
    this.insideBars = opener.text === '|';
    const parsed = parse();
    this.insideBars = outer;
    if (this.tokens.take(CLOSER[opener.text] ?? '|')) return parsed;
    const found = this.tokens.peek();
    if (opener.text === '|') throw new FaultSignal('brackets', 'This bar is never closed', opener);
    if (isCloser(found))
      throw new FaultSignal('brackets', `“${found.text}” does not match “${opener.text}”`, found);
    throw this.tokens.unexpected();
  }

  private group(): Expression {
    const { start, text } = this.tokens.peek();
    const inner = this.inside(() => (text === '|' ? this.nested(() => this.sum()) : this.sum()));
    const span = this.tokens.spanFrom(start);
    return text === '|' ? { kind: 'call', name: 'abs', argument: inner, span } : { ...inner, span };
  }

  private pair(): [Expression, Expression] {
    return this.inside(() => {
      const first = this.sum();
      if (!this.tokens.take(',')) throw this.tokens.unexpected();
      return [first, this.sum()];
    });
  }
}
