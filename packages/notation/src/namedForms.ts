import { number } from './build';
import type { ExpressionParser } from './expressionParser';
import { FaultSignal } from './fault';
import { isOpener, isWhole, type TokenStream } from './tokenStream';
import type { Token } from './tokens';
import type { ConstantName, Expression, ExpressionOf, FunctionName } from './tree';

const CONSTANTS: readonly string[] = ['pi', 'e', 'infinity'] satisfies ConstantName[];
const INVERSES: Readonly<Partial<Record<FunctionName, FunctionName>>> = {
  sin: 'asin',
  cos: 'acos',
  tan: 'atan',
};
export const COUNTINGS: Readonly<Record<string, ExpressionOf<'choose'>['counting']>> = {
  C: 'combinations',
  P: 'permutations',
  ncr: 'combinations',
  npr: 'permutations',
};
const OPERATORS: Readonly<Record<string, ExpressionOf<'combination'>['operator']>> = {
  '+': '+',
  '-': '-',
  '×': '×',
  '÷': '÷',
  '/': '÷',
  '∘': '∘',
  o: '∘',
};

/** Reads what starts with a name or a letter: roots, logarithms, functions, subscripts and Σ. */
export class NamedForms {
  constructor(
    private readonly parser: ExpressionParser,
    private readonly tokens: TokenStream,
  ) {}

  /** What follows a name that has just been taken. */
  named(token: Token): Expression {
    const { parser, tokens } = this;
    const { text } = token;
    if (text === 'e' && (!parser.letters.euler || tokens.sees('_'))) return this.letter(text);
    if (CONSTANTS.includes(text)) return { kind: 'constant', name: text as ConstantName };
    if (text === 'sqrt') return this.root(tokens.seesIndexInBrackets() ? parser.group() : null);
    if (text === 'cbrt') return this.root(number(3));
    if (text === 'exp')
      return { kind: 'power', base: { kind: 'constant', name: 'e' }, exponent: this.argument() };
    if (text === 'log') return this.logarithm(token);
    if (text === 'Σ') return this.summation(token);
    if (text !== 'root' && !(text in COUNTINGS)) return this.call(text as FunctionName);
    if (!tokens.seesList()) {
      const advice =
        text === 'root' ? 'A root needs its index first: root(3,27)' : 'Give both numbers: nCr(6,2)';
      throw new FaultSignal('form', advice, token);
    }
    if (text !== 'root') return this.choose(text);
    const [index, radicand] = this.pair();
    return { kind: 'root', index, radicand };
  }

  letter(name: string): Expression {
    const { parser, tokens } = this;
    if (parser.letters.functions.includes(name)) {
      const inverse = this.takeInverse();
      if (inverse || tokens.sees('('))
        return { kind: 'apply', name, arguments: this.list(), ...(inverse && { inverse }) };
    }
    if (name in COUNTINGS && tokens.seesList()) return this.choose(name);
    if (tokens.take('_')) return { kind: 'subscript', name, index: this.script() };
    return name === 'i' && parser.letters.imaginary ? { kind: 'constant', name } : { kind: 'variable', name };
  }

  /** (f + g)(x), (fg)(2) or (f∘g)(x), if that is what comes next. */
  combination(): Expression | null {
    const { parser, tokens } = this;
    const isFunction = (ahead: number): boolean => parser.letters.functions.includes(tokens.peek(ahead).text);
    if (!tokens.sees('(') || !isFunction(1)) return null;
    const { start } = tokens.peek();
    const sign = tokens.peek(2).text;
    const stride = sign in OPERATORS ? 2 : 1;
    const names = [tokens.peek(1).text];
    let at = 1;
    while (isFunction(at + stride) && (stride === 1 || tokens.peek(at + 1).text === sign))
      names.push(tokens.peek((at += stride)).text);
    if (names.length < 2 || !tokens.sees(')', at + 1) || !tokens.sees('(', at + 2)) return null;
    tokens.skip(at + 2);
    const argument = parser.group();
    return {
      kind: 'combination',
      operator: OPERATORS[sign] ?? '×',
      names,
      argument,
      span: tokens.spanFrom(start),
    };
  }

  indexedRoot({ text, start, end }: Token): Expression {
    const span = { start, end };
    if (!/^(?:\d+|[a-z])$/.test(text))
      throw new FaultSignal('form', 'The index of a root must be a whole number', span);
    this.tokens.next();
    return this.root(
      /\d/.test(text) ? { kind: 'number', digits: text, span } : { kind: 'variable', name: text, span },
    );
  }

  private root(index: Expression | null): Expression {
    const { parser } = this;
    return { kind: 'root', index, radicand: parser.nested(() => parser.signed(() => parser.atom())) };
  }

  /** A subscript or a limit of Σ, where one letter is never the start of something longer. */
  private script(): Expression {
    const { type, text, start, end } = this.tokens.peek();
    if (type !== 'letter') return this.parser.nested(() => this.parser.atom());
    this.tokens.next();
    return { kind: 'variable', name: text, span: { start, end } };
  }

  private logarithm(name: Token): Expression {
    const { tokens } = this;
    if (tokens.seesList()) {
      const [base, argument] = this.pair();
      return { kind: 'log', base, argument };
    }
    const [digits, after] = [tokens.peek(), tokens.peek(1)];
    const typedAsLog2 = isWhole(digits) && digits.start === name.end && isOpener(after);
    const base = tokens.take('_') || typedAsLog2 ? this.script() : null;
    return { kind: 'log', base, argument: this.argument() };
  }

  /** The ^-1 or ^(-1) of an inverse function. */
  private takeInverse(): boolean {
    return this.tokens.takeAll('^', '-', '1') || this.tokens.takeAll('^', '(', '-', '1', ')');
  }

  /** sin(x), sin x, sin²(x) or sin⁻¹(x). */
  private call(written: FunctionName): Expression {
    const { tokens } = this;
    const inverse = INVERSES[written];
    const name = inverse && this.takeInverse() ? inverse : written;
    const raised = tokens.sees('^') && (isWhole(tokens.peek(1)) || tokens.matches('^', '(', '2', ')'));
    const exponent = raised && tokens.take('^') ? this.parser.atom() : null;
    const call: Expression = { kind: 'call', name, argument: this.argument() };
    return exponent ? { kind: 'power', base: call, exponent } : call;
  }

  /** Without brackets, a function takes the monomial after it: log 2x. */
  private argument(): Expression {
    const { parser, tokens } = this;
    if (isOpener(tokens.peek())) return parser.group();
    return parser.nested(() => {
      const factors = [parser.power()];
      while (parser.seesFactor()) {
        const token = tokens.peek();
        if (token.type !== 'letter' && !CONSTANTS.includes(token.text)) break;
        factors.push(parser.power());
      }
      const next = tokens.peek();
      if (isOpener(next) || (next.text === '/' && tokens.peek(1).type !== 'name')) {
        throw new FaultSignal('form', 'Put brackets around what the function applies to', next);
      }
      return parser.productOf(factors, false);
    });
  }

  private summation(sigma: Token): Expression {
    const { parser, tokens } = this;
    const malformed = (): FaultSignal =>
      new FaultSignal('form', 'Give Σ its limits, as in Σ_(i = 1)^5 3i', sigma);
    if (!tokens.take('_') || !isOpener(tokens.peek()) || tokens.peek(1).type !== 'letter') throw malformed();
    const index = tokens.peek(1).text;
    const from = parser.inside(() => {
      if (!tokens.takeAll(index, '=')) throw malformed();
      return parser.sum();
    });
    if (!tokens.take('^')) throw malformed();
    return { kind: 'summation', index, from, to: this.script(), term: parser.nested(() => parser.term()) };
  }

  private choose(name: string): Expression {
    const [n, r] = this.pair();
    return { kind: 'choose', counting: COUNTINGS[name] ?? 'combinations', n, r };
  }

  private list(most = Infinity): Expression[] {
    const { parser, tokens } = this;
    if (!isOpener(tokens.peek())) throw tokens.unexpected();
    return parser.inside(() => {
      const items = [parser.sum()];
      while (items.length < most && tokens.take(',')) items.push(parser.sum());
      return items;
    });
  }

  private pair(): [Expression, Expression] {
    return this.list(2) as [Expression, Expression];
  }
}
