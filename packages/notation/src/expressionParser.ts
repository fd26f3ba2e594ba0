import { number } from './build';
import { FaultSignal, MAX_NESTING, nestedTooDeeply } from './fault';
import type { Letters } from './letters';
import { COUNTINGS, NamedForms } from './namedForms';
import { CLOSER, isCloser, isOpener, isWhole, type TokenStream } from './tokenStream';
import type { Token } from './tokens';
import type { Expression, Piece, Span, Statement } from './tree';
import { variablesOf } from './walk';

const SUFFIXES: Readonly<Record<string, 'percent' | 'factorial' | 'degrees'>> = {
  '%': 'percent',
  '!': 'factorial',
  '°': 'degrees',
};

function isNumeral({ type }: Token): boolean {
  return type === 'number' || type === 'vulgar' || type === 'recurring';
}

function spanOver(first: Expression, last: Expression): Span {
  return { start: first.span?.start ?? 0, end: last.span?.end ?? 0 };
}

/** Recursive descent, from the loosest level to the tightest: sum, term, run, fraction, power, atom. */
export class ExpressionParser {
  private insideBars = false;
  private depth = 0;
  /** Fractions that were written without brackets around them. */
  private readonly bareFractions = new Set<Expression>();

  private readonly forms: NamedForms;

  constructor(
    private readonly tokens: TokenStream,
    readonly letters: Letters,
    /** Reads the condition of one piece of a piecewise function. A default that uses `this` crashes Hermes's compiler. */
    private readonly condition?: () => Statement,
  ) {
    this.forms = new NamedForms(this, tokens);
  }

  sum(): Expression {
    const { start } = this.tokens.peek();
    const terms = [this.term()];
    while (!this.tokens.sees('…', 1)) {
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

  nested(parse: () => Expression): Expression {
    if (++this.depth > MAX_NESTING) throw nestedTooDeeply(this.tokens.peek());
    const parsed = parse();
    this.depth--;
    return parsed;
  }

  signed(parse: () => Expression): Expression {
    const { start } = this.tokens.peek();
    if (this.tokens.take('+')) return this.nested(() => this.signed(parse));
    const kind = this.tokens.take('-') ? 'negate' : this.tokens.take('±') ? 'plusMinus' : null;
    if (kind === null) return parse();
    const operand = this.nested(() => this.signed(parse));
    return { kind, operand, span: this.tokens.spanFrom(start) };
  }

  term(): Expression {
    return this.signed(() => {
      let factors = [this.run([this.fraction()])];
      for (;;) {
        if (this.tokens.take('×')) factors.push(this.signed(() => this.run([this.fraction()])));
        else if (this.tokens.take('÷')) factors = [this.run(this.divide(this.productOf(factors, true)))];
        else return this.productOf(factors, true);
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
      return this.productOf(factors, false);
    }
    const numerator = this.productOf([...factors.slice(0, at), slashed.numerator], false);
    return this.productOf(
      [{ ...slashed, numerator, span: spanOver(numerator, slashed) }, ...factors.slice(at + 1)],
      false,
    );
  }

  seesFactor(): boolean {
    const [previous, token] = [this.tokens.previous, this.tokens.peek()];
    if (token.type === 'symbol') return isOpener(token) || (token.text === '|' && !this.insideBars);
    const both = { start: previous.start, end: token.end };
    const touching = previous.end === token.start;
    if (isNumeral(token) && isNumeral(previous)) {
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
    if (isNumeral(token) && previous.text === '%')
      throw new FaultSignal('form', 'Write × after a percent. The % sign does not give a remainder', both);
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
      if (this.seesDerivative())
        throw new FaultSignal('form', 'Derivatives are not supported', this.tokens.previous);
      const denominator = this.signed(() => this.power());
      value = { kind: 'fraction', numerator: value, denominator, span: this.tokens.spanFrom(start) };
      this.bareFractions.add(value);
    }
    return this.percentOfWhole(value);
  }

  /** After the slash of dy/dx or d/dx. */
  private seesDerivative(): boolean {
    const { tokens } = this;
    const hasDAbove = [-2, -3, -5].some((back) => tokens.peek(back).text === 'd');
    return hasDAbove && tokens.peek().text === 'd' && /^[txyθ]$/.test(tokens.peek(1).text);
  }

  /** 1/2% is half a percent. */
  private percentOfWhole(value: Expression): Expression {
    if (
      value.kind !== 'fraction' ||
      value.denominator.kind !== 'percent' ||
      this.tokens.previous.text !== '%'
    )
      return value;
    const {
      numerator,
      denominator: { operand: denominator },
    } = value;
    const isFraction = [numerator, denominator].every(
      (part) => part.kind === 'number' && !part.digits.includes('.'),
    );
    return isFraction ? { kind: 'percent', operand: { ...value, denominator }, span: value.span } : value;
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
    tokens.skip(length);
    return this.suffixed({
      kind: 'mixed',
      whole: whole.text,
      numerator,
      denominator,
      span: tokens.spanFrom(whole.start),
    });
  }

  private suffixed(operand: Expression): Expression {
    const { tokens } = this;
    const kind = tokens.peek().type === 'symbol' && SUFFIXES[tokens.peek().text];
    if (!kind) return operand;
    // 5!! is a double factorial, not the factorial of 5!.
    if (tokens.previous.text === tokens.peek().text) throw tokens.unexpected();
    tokens.next();
    return this.nested(() =>
      this.suffixed({ kind, operand, span: tokens.spanFrom(operand.span?.start ?? 0) }),
    );
  }

  power(): Expression {
    const base = this.suffixed(this.counted() ?? this.atom());
    if (!this.tokens.take('^')) return base;
    const exponent = this.nested(() => this.signed(() => this.power()));
    return { kind: 'power', base, exponent, span: spanOver(base, exponent) };
  }

  /** 6C2, 6P2, ⁶C₂ or ₆C₂, if that is what comes next. */
  private counted(): Expression | null {
    const { tokens } = this;
    const shifted = Number((tokens.sees('^') || tokens.sees('_')) && tokens.sees('_', 3));
    const letter = tokens.peek(1 + shifted);
    const counting = letter.type === 'letter' && COUNTINGS[letter.text];
    if (!counting || !isWhole(tokens.peek(shifted)) || !isWhole(tokens.peek(2 + 2 * shifted))) return null;
    tokens.skip(shifted);
    const n = this.atom();
    tokens.skip(1 + shifted);
    const r = this.atom();
    return { kind: 'choose', counting, n, r, span: spanOver(n, r) };
  }

  atom(): Expression {
    const token = this.tokens.peek();
    if (isOpener(token) || this.tokens.sees('|')) return this.forms.combination() ?? this.group();
    if (token.type === 'symbol' || token.type === 'stray' || token.type === 'end')
      throw this.tokens.unexpected();
    this.tokens.next();
    return Object.assign(this.atomFrom(token), { span: this.tokens.spanFrom(token.start) });
  }

  private atomFrom(token: Token): Expression {
    const { type, text } = token;
    if (type === 'number') return number(text.replace(/^\./, '0.').replace(/\.$/, ''));
    if (type === 'letter') return this.forms.letter(text);
    if (type === 'index') return this.forms.indexedRoot(token);
    if (type === 'name') return this.forms.named(token);
    const [first = '', second = ''] = text.split(/[⁄(]/);
    if (type === 'recurring') return { kind: 'recurring', digits: first, repeating: second };
    return { kind: 'fraction', numerator: number(first), denominator: number(second) };
  }

  /** {1 if x ≤ 0; x if x > 0} */
  private piecewise(): Expression {
    const { tokens } = this;
    const pieces: Piece[] = [];
    do {
      const value = this.sum();
      tokens.take(',');
      if (!tokens.take('if')) throw tokens.unexpected();
      pieces.push({ value, condition: this.condition?.() ?? this.sum() });
    } while ((tokens.takeAll(',', ';') || tokens.take(';') || tokens.take(',')) && !tokens.sees('}'));
    return { kind: 'piecewise', pieces };
  }

  inside<Parsed>(parse: () => Parsed): Parsed {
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

  group(): Expression {
    const { start, text } = this.tokens.peek();
    const read = this.tokens.seesPiecewise() ? () => this.piecewise() : () => this.sum();
    const inner = this.inside(() => (text === '|' ? this.nested(read) : read()));
    const span = this.tokens.spanFrom(start);
    return text === '|' ? { kind: 'call', name: 'abs', argument: inner, span } : { ...inner, span };
  }

  productOf(factors: readonly Expression[], explicit: boolean): Expression {
    const [first, last] = [factors[0] as Expression, factors[factors.length - 1] as Expression];
    return factors.length === 1 ? first : { kind: 'product', factors, explicit, span: spanOver(first, last) };
  }
}
