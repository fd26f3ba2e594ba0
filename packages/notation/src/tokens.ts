import { levelled, LOWERED, plainCharacters, RAISED, VULGAR_FRACTIONS } from './characters';
import { execAt, numeralAt } from './numerals';
import type { Span } from './tree';
import { isUnknownFunction, isWord, mayBeWord, NAMES, NAMES_ABROAD } from './words';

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
  '⁄': '/',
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
const TAKE_TWO: ReadonlySet<string | undefined> = new Set(['log', 'root', 'ncr', 'npr', 'C', 'P']);
const CALCULATOR_SYMBOLS = '+-×÷/^()[]{},_|%!°';
const ALGEBRA_SYMBOLS = `${CALCULATOR_SYMBOLS}±=≠<≤>≥≈;∪∅∘:…`;

const LETTERS = /[A-Za-zα-ορ-ω]+/y;
const NAME = new RegExp(NAMES, 'iy');
const RAISED_RUN = new RegExp(`[${RAISED}]+`, 'y');
const LOWERED_RUN = new RegExp(`[${LOWERED}]+`, 'y');
const SYMBOL = /\\[a-zA-Z]+|\+\/-|(?:…|\.{2})[.…]*|\*\*|<=|=<|>=|!=|<>|==|[^]/uy;

/** A bracket that is a whole statement, and has no other comma, holds two things: (100,200) is an interval. */
const BEFORE_LONE_BRACKET = /(?:^|[;,\n∪U∈]|or|and) *$/;
const LONE_BRACKET = /[([{](?:[^()[\]{},]|,(?=\d{3}))*[)\]}] *(?:$|[;,\n∪U]|or|and)/y;

function matchAt(pattern: RegExp, text: string, at: number): string | undefined {
  return execAt(pattern, text, at)[0];
}

class Scanner {
  private readonly tokens: Token[] = [];
  /** The open brackets, and whether a comma in each separates even where it could group digits. */
  private readonly opened: { readonly sign: string; readonly separates: 'first' | 'all' | null }[] = [];
  private at = 0;

  constructor(
    private readonly text: string,
    private readonly algebra: boolean,
  ) {}

  scan(): Token[] {
    while (this.at < this.text.length) {
      if (this.text[this.at] === ' ') this.at++;
      else if (!(this.number() || this.letters() || this.shifted())) this.symbol();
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

  private number(): boolean {
    if (!'0123456789.'.includes(this.text.charAt(this.at))) return false;
    const separates = this.opened[this.opened.length - 1]?.separates;
    const commaSeparates = separates === 'all' || (separates === 'first' && this.last?.text === '(');
    const numeral = numeralAt(this.text, this.at, { algebra: this.algebra, commaSeparates });
    return numeral !== null && this.push(numeral.type, numeral.text, numeral.length);
  }

  private open(sign: string): void {
    const takesTwo = TAKE_TWO.has(this.last?.text);
    const isLone =
      this.algebra &&
      matchAt(LONE_BRACKET, this.text, this.at) &&
      BEFORE_LONE_BRACKET.test(this.text.slice(0, this.at));
    this.opened.push({ sign, separates: takesTwo ? 'first' : isLone ? 'all' : null });
  }

  private letters(): boolean {
    const run = matchAt(LETTERS, this.text, this.at);
    if (run === undefined) return false;
    const end = this.at + run.length;
    if (this.algebra && /^(and|or)$/i.test(run)) return this.push('symbol', run.toLowerCase(), run.length);
    if (this.algebra && /^(if|for|when)$/.test(run) && this.opened.some(({ sign }) => sign === '{'))
      return this.push('symbol', 'if', run.length);
    if (this.algebra && run === 'U' && this.joinsIntervals()) return this.push('symbol', '∪', 1);
    const abroad = NAMES_ABROAD.get(run);
    const rest = this.text.slice(end, end + 2);
    if (abroad && /^(?:\(| ?\d)/.test(rest) && (run !== 'In' || rest.startsWith('(')))
      return this.name(abroad, run.length);
    if (
      isWord(run) ||
      (rest.startsWith('(') && isUnknownFunction(run, this.text.slice(end))) ||
      (mayBeWord(run) && this.standsApart(end))
    )
      return this.push('stray', run, run.length);
    while (this.at < end) {
      const name = matchAt(NAME, this.text, this.at)?.toLowerCase();
      const letter = this.text.charAt(this.at);
      if (
        name &&
        (!/abs|exp/.test(name) || name === run || /^ *[([{]/.test(this.text.slice(this.at + name.length)))
      ) {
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

  private name(name: string, length: number): true {
    return this.push(this.algebra || CALCULATOR_NAMES.has(name) ? 'name' : 'stray', name, length);
  }

  private shifted(): boolean {
    const isAscii = this.text.charAt(this.at) <= '~';
    return !isAscii && (this.raised() || this.lowered());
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
    // With nothing to add to, +- can only be ±.
    if (this.algebra && this.text.startsWith('+-', this.at) && /^[=≈(;,]?$/.test(this.last?.text ?? ''))
      return void this.push('symbol', '±', 2);
    const written = matchAt(SYMBOL, this.text, this.at) ?? '';
    const symbol = /^[.…]{2}/.test(written) ? '…' : (SPELLINGS[written] ?? written);
    const name = NAMED_SIGNS[symbol];
    if (name) this.name(name, 1);
    else if (symbol === '∜') {
      this.push('index', '4', 0);
      this.name('sqrt', 1);
    } else if (VULGAR_FRACTIONS.includes(symbol)) this.push('vulgar', symbol.normalize('NFKC'), 1);
    else if ((this.algebra ? ALGEBRA_SYMBOLS : CALCULATOR_SYMBOLS).includes(symbol)) {
      if ('([{'.includes(symbol)) this.open(symbol);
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
  const plain = plainCharacters(text);
  const tokens = new Scanner(plain, algebra).scan();
  return /[\d¼-¾⅐-⅞] *x *[\d.¼-¾⅐-⅞]/i.test(plain) ? withLetterTimes(tokens) : tokens;
}
