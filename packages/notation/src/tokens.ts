import { levelled, LOWERED, plainCharacters, RAISED, VULGAR_FRACTIONS } from './characters';
import { recurringFromDots } from './recurring';
import type { Span } from './tree';
import { isWord, mayBeWord, NAMES } from './words';

export interface Token extends Span {
  /** An `index` is the raised part of ³√; `recurring` has the text 0.4(7; a `stray` is anything that has no meaning here. */
  readonly type: 'number' | 'vulgar' | 'recurring' | 'letter' | 'name' | 'symbol' | 'index' | 'stray' | 'end';
  readonly text: string;
}

const SPELLINGS: Readonly<Record<string, string>> = {
  '*': '×',
  '**': '^',
  '<=': '≤',
  '=<': '≤',
  '>=': '≥',
  '!=': '≠',
  '<>': '≠',
  '==': '=',
  '+/-': '±',
  '...': '…',
  '\n': ';',
};
const NAMED_SIGNS: Readonly<Record<string, string>> = {
  π: 'pi',
  '∞': 'infinity',
  '√': 'sqrt',
  '∛': 'cbrt',
  Σ: 'Σ',
};
const OTHER_NAMES: Readonly<Record<string, string>> = {
  inf: 'infinity',
  arcsin: 'asin',
  arccos: 'acos',
  arctan: 'atan',
  cosec: 'csc',
};
const CALCULATOR_NAMES = new Set('sqrt cbrt root sin cos tan asin acos atan log ln abs pi e'.split(' '));
const CALCULATOR_SYMBOLS = '+-×÷/^()[]{},_|%!°';
const ALGEBRA_SYMBOLS = `${CALCULATOR_SYMBOLS}±=≠<≤>≥≈;∪∅∘:…`;

/** 0.(3), 0.16̅ or 0.1̇42857̇: the digits that repeat are in brackets, or run from the first marked one to the last. */
const MARKED_RECURRING = /(\d*)\.(?:\((\d+)\)|(\d*)(\d[\u0304\u0305\u0307](?:\d+[\u0304\u0305\u0307])*))/y;
const DOTTED_RECURRING = /(\d*\.\d+) ?(?:…|\.{2,})/y;
const NUMBER = /\d+(?:\.(?!\.)\d*)?|\.\d+/y;
const GROUPED_NUMBER = /[1-9]\d{0,2}(?:,\d{3})+(?!\d)(?:\.\d*)?/y;
const LETTERS = /[A-Za-zα-ορ-ω]+/y;
const NAME = new RegExp(NAMES, 'iy');
const RAISED_RUN = new RegExp(`[${RAISED}]+`, 'y');
const LOWERED_RUN = new RegExp(`[${LOWERED}]+`, 'y');
const SYMBOL = /\+\/-|\.{3}|\*\*|<=|=<|>=|!=|<>|==|[^]/uy;

function matchAt(pattern: RegExp, text: string, at: number): string | undefined {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0];
}

class Scanner {
  private readonly tokens: Token[] = [];
  /** For each open bracket, whether it is that of log( or root(, where a comma separates. */
  private readonly inArguments: boolean[] = [];
  private readonly opened: string[] = [];
  private at = 0;

  constructor(
    private readonly text: string,
    private readonly algebra: boolean,
  ) {}

  scan(): Token[] {
    while (this.at < this.text.length) {
      if (!(this.recurring() || this.number() || this.letters() || this.raised() || this.lowered()))
        this.symbol();
    }
    return this.tokens;
  }

  private push(type: Token['type'], text: string, length: number): true {
    this.tokens.push({ type, text, start: this.at, end: (this.at += length) });
    return true;
  }

  private get last(): Token | undefined {
    return this.tokens[this.tokens.length - 1];
  }

  private recurring(): boolean {
    MARKED_RECURRING.lastIndex = DOTTED_RECURRING.lastIndex = this.at;
    const [marked, whole, bracketed, lead = '', barred = ''] = MARKED_RECURRING.exec(this.text) ?? [];
    if (marked)
      return this.push(
        'recurring',
        `${whole || '0'}.${lead}(${bracketed ?? barred.replace(/\D/g, '')}`,
        marked.length,
      );
    const [dotted, decimal = ''] = DOTTED_RECURRING.exec(this.text) ?? [];
    const read = dotted && recurringFromDots(decimal);
    return Boolean(read && this.push('recurring', `${read.digits}(${read.repeating}`, dotted.length));
  }

  private number(): boolean {
    const plain = matchAt(NUMBER, this.text, this.at);
    if (plain === undefined) return false;
    const grouped = this.text[this.at + plain.length] === ',' && matchAt(GROUPED_NUMBER, this.text, this.at);
    // log(2,128) has two arguments, but nobody means 000 by the end of log(10,000).
    const separates = this.inArguments[this.inArguments.length - 1] && this.last?.text === '(';
    if (grouped && (!separates || grouped[plain.length + 1] === '0')) {
      return this.push('number', grouped.replace(/,/g, ''), grouped.length);
    }
    return this.push('number', plain, plain.length);
  }

  private letters(): boolean {
    const run = matchAt(LETTERS, this.text, this.at);
    if (run === undefined) return false;
    const end = this.at + run.length;
    if (this.algebra && /^(and|or)$/i.test(run)) return this.push('symbol', run.toLowerCase(), run.length);
    if (this.algebra && /^(if|for|when)$/.test(run) && this.opened.includes('{'))
      return this.push('symbol', 'if', run.length);
    if (this.algebra && run === 'U' && this.joinsIntervals()) return this.push('symbol', '∪', 1);
    if (isWord(run) || (mayBeWord(run) && this.standsApart(end))) return this.push('stray', run, run.length);
    while (this.at < end) {
      const name = matchAt(NAME, this.text, this.at)?.toLowerCase();
      const letter = this.text.charAt(this.at);
      if (name && (!/abs|exp/.test(name) || /^ *[([{]/.test(this.text.slice(this.at + name.length)))) {
        this.name(OTHER_NAMES[name] ?? name, name.length);
      } else if (letter === 'e') this.name('e', 1);
      else this.push(this.algebra ? 'letter' : 'stray', letter, 1);
    }
    return true;
  }

  private joinsIntervals(): boolean {
    return (
      /,[^,]*[)\]}] *$/.test(this.text.slice(0, this.at)) && /^ *[([{]/.test(this.text.slice(this.at + 1))
    );
  }

  private standsApart(end: number): boolean {
    const [before, after] = [this.text.slice(0, this.at), this.text.slice(end)];
    return /[\w)%] +$/.test(before) || /^ +[\w(√]/.test(after) || (before + after).trim() === '';
  }

  private name(name: string, length: number): void {
    this.push(this.algebra || CALCULATOR_NAMES.has(name) ? 'name' : 'stray', name, length);
  }

  private raised(): boolean {
    const run = matchAt(RAISED_RUN, this.text, this.at);
    if (run === undefined) return false;
    const touchesValue = /[\w.)\]}π]/.test(this.text.charAt(this.at - 1));
    // Nobody writes the index 2 after a value, so x²√y holds a square.
    if (this.text[this.at + run.length] === '√' && !(touchesValue && run === '²')) {
      return this.push('index', levelled(run), run.length);
    }
    this.push('symbol', '^', 0);
    return this.script(run);
  }

  /** A raised or lowered run, in brackets unless it is a whole number. */
  private script(run: string): true {
    if (/^\d+$/.test(levelled(run))) return this.push('number', levelled(run), run.length);
    this.push('symbol', '(', 0);
    for (const token of new Scanner(levelled(run), this.algebra).scan()) {
      this.push(token.type, token.text, token.end - token.start);
    }
    return this.push('symbol', ')', 0);
  }

  private lowered(): boolean {
    const run = matchAt(LOWERED_RUN, this.text, this.at);
    return run !== undefined && this.push('symbol', '_', 0) && this.script(run);
  }

  private symbol(): void {
    const written = matchAt(SYMBOL, this.text, this.at) ?? '';
    const symbol = SPELLINGS[written] ?? written;
    const name = NAMED_SIGNS[symbol];
    if (name) this.name(name, 1);
    else if (symbol === '∜') {
      this.push('index', '4', 0);
      this.name('sqrt', 1);
    } else if (VULGAR_FRACTIONS.includes(symbol)) this.push('vulgar', symbol.normalize('NFKC'), 1);
    else if ((this.algebra ? ALGEBRA_SYMBOLS : CALCULATOR_SYMBOLS).includes(symbol)) {
      if ('([{'.includes(symbol))
        this.inArguments.push(this.last?.text === 'log' || this.last?.text === 'root');
      if (')]}'.includes(symbol)) this.inArguments.pop();
      if ('([{'.includes(symbol)) this.opened.push(symbol);
      if (')]}'.includes(symbol)) this.opened.pop();
      this.push('symbol', symbol, written.length);
    } else if (written.trim() === '') this.at++;
    else this.push('stray', written, written.length);
  }
}

/** In "3 x 4" the letter is a times sign, provided that no x in the text can be anything else. */
function withLetterTimes(tokens: Token[]): Token[] {
  const isX = (token: Token): boolean => token.text.toLowerCase() === 'x';
  const isPlain = (token?: Token): boolean => token?.type === 'number' || token?.type === 'vulgar';
  if (tokens.some((token, at) => isX(token) && !(isPlain(tokens[at - 1]) && isPlain(tokens[at + 1]))))
    return tokens;
  return tokens.map((token) => (isX(token) ? { ...token, type: 'symbol', text: '×' } : token));
}

export function tokenize(text: string, algebra: boolean): Token[] {
  return withLetterTimes(new Scanner(plainCharacters(text), algebra).scan());
}
