import { LatexPegParser } from '@unified-latex/unified-latex-util-pegjs';
import { MAX_NESTING } from '../fault';
import { withBar } from '../recurring';
import { FUNCTIONS, SIGNS, STYLES } from './latexSigns';

/** The part of the library's tree that we read. It finds groups and commands, and leaves their arguments to us. */
type Node =
  | { readonly type: 'string' | 'macro'; readonly content: string }
  | { readonly type: 'whitespace' | 'parbreak' }
  | { readonly type: 'root' | 'group'; readonly content: readonly Node[] }
  | { readonly type: 'environment' | 'mathenv'; readonly env: string; readonly content: readonly Node[] };

/** Stands for a new line, which LaTeX would take as a space. */
const NEW_LINE = '\u0001';
/** These two stand for a fraction's brackets, which are needed only if something touches it. */
const [OPEN, CLOSE] = ['\u0002', '\u0003'];
const LINES_OF_MATHS = /^(?:d?cases|array|split|(?:align|gather)(?:ed|\*)?|equation\*?)$/;
const SINGLE = /^(?:\d+(?:\.\d+)?|[A-Za-zα-ω∞])$/;

function grouped(text: string): string {
  return SINGLE.test(text) ? text : `(${text})`;
}

/** Signs and words leave a fraction alone; letters, functions and brackets would run into it. */
const CLEAR_BEFORE =
  /(?:^|[-+×=≠<≤>≥≈±,;:.?([{|&\n\u0001]|\b(?!sin|cos|tan|sec|csc|cot|log|ln|arc)[A-Za-z]{2,} ) *$/;
const CLEAR_AFTER = /^ *(?:$|[-+×=≠<≤>≥≈±,;:.?)\]}|&\n\u0001]| [A-Za-z]{2})/;

function withNeededBrackets(text: string): string {
  return text.replace(/\u0002([^\u0003]*)\u0003/g, (whole, inner: string, at: number) =>
    CLEAR_BEFORE.test(text.slice(Math.max(0, at - 20), at)) && CLEAR_AFTER.test(text.slice(at + whole.length))
      ? inner
      : `(${inner})`,
  );
}

/** Rows of equations become lines, and rows of a value and its condition a piecewise function. */
function environment(name: string, content: readonly Node[]): string {
  if (!LINES_OF_MATHS.test(name)) return `\\${name}`;
  const body =
    name === 'array' ? content.slice(content.findIndex(({ type }) => type === 'group') + 1) : content;
  const rows = plain(body)
    .replace(/\u0001/g, ' ')
    .split('\n')
    .map((row) => row.split('&').map((cell) => cell.trim()))
    .filter((cells) => cells.join('') !== '');
  const isPiece = ([value = '', condition]: string[]): boolean =>
    /^[^=<≤>≥+].*[=<≤>≥≠]/.test(condition ?? '') && /^[^=<≤>≥]+$/.test(value);
  if (!/cases|array/.test(name) || !rows.every(isPiece))
    return rows.map((cells) => cells.join(' ').trim()).join('\n');
  const pieces = rows.map(
    ([value = '', condition = '']) =>
      `${value.replace(/,$/, '')} if ${condition.replace(/^(?:if|for|when)\b ?|[,.]$/g, '')}`,
  );
  return `{${pieces.join('; ')}}`;
}

class Reader {
  /** What is left, last first, with each string cut into characters: \frac12 has two arguments. */
  private readonly rest: Node[];
  private text = '';

  constructor(nodes: readonly Node[]) {
    this.rest = nodes
      .flatMap((node): Node[] =>
        node.type === 'string' ? [...node.content].map((content) => ({ type: 'string', content })) : [node],
      )
      .reverse();
  }

  read(): string {
    for (let node; (node = this.rest.pop());) {
      const written = this.node(node);
      this.text += written;
    }
    return withNeededBrackets(this.text).trim();
  }

  private take(character: string): boolean {
    const next = this.rest[this.rest.length - 1];
    return next?.type === 'string' && next.content === character && Boolean(this.rest.pop());
  }

  private argument(): string {
    let node = this.rest.pop();
    while (node?.type === 'whitespace' || (node?.type === 'string' && node.content === NEW_LINE))
      node = this.rest.pop();
    if (!node) return '';
    return node.type === 'group' ? plain(node.content) : withNeededBrackets(this.node(node));
  }

  private node(node: Node): string {
    switch (node.type) {
      case 'string':
        return node.content === '~' ? ' ' : node.content;
      case 'whitespace':
      case 'parbreak':
        return ' ';
      case 'macro':
        return this.command(node.content);
      case 'environment':
      case 'mathenv':
        return environment(node.env, node.content);
      case 'root':
      case 'group':
        return this.group(plain(node.content));
    }
  }

  private group(inner: string): string {
    if (/[\^_]$/.test(this.text) && inner !== '∘') return `(${inner})`;
    return /^.?$|^[\d.]+$/.test(inner) ? inner : `(${inner})`;
  }

  private fraction(): string {
    const [top, bottom] = [this.argument(), this.argument()];
    const isMixed = /(?:^|[^\w.^_/√])\d+\s?$/.test(this.text) && /^\d+\/\d+$/.test(`${top}/${bottom}`);
    return isMixed ? ` ${top}⁄${bottom}` : `${OPEN}${grouped(top)}/${grouped(bottom)}${CLOSE}`;
  }

  private root(): string {
    if (!this.take('[')) return `√(${this.argument()})`;
    const index: Node[] = [];
    while (this.rest.length > 0 && !this.take(']')) index.push(this.rest.pop() as Node);
    return this.apart(`root(${plain(index)}, ${this.argument()})`);
  }

  /** a\sin x is not asin x. */
  private apart(name: string): string {
    return /[A-Za-z]$/.test(this.text) ? ` ${name}` : name;
  }

  private command(name: string): string {
    if (/^[dtc]?frac$/.test(name)) return this.fraction();
    if (name === 'sqrt') return this.root();
    if (/^[dt]?binom$/.test(name)) return this.apart(`C(${this.argument()}, ${this.argument()})`);
    if (/^(?:overline|bar|dot)$/.test(name) && /\.[\d\u0305]*$/.test(this.text))
      return withBar(this.argument());
    if (STYLES.test(name)) return name.includes('text') ? ` ${this.argument()} ` : this.argument();
    if (FUNCTIONS.test(name)) return this.apart(name);
    if (name === 'left' || name === 'right') this.take('.');
    return SIGNS.get(name) ?? (name === ' ' ? name : `\\${name}`);
  }
}

function plain(nodes: readonly Node[]): string {
  return new Reader(nodes).read();
}

/** Backslashes that were all doubled on the way, and the brace that is drawn beside a system. */
function withoutDecoration(text: string): string {
  const single = text.replace(/\\\\/g, '').includes('\\') ? text : text.replace(/\\\\/g, '\\');
  return single.replace(/\\left\\\{(?=\s*\\begin)/g, '');
}

/** Plain text for LaTeX, with or without words around it. A command that we do not know stays, to be named in a fault. */
export function fromLatex(text: string): string {
  if (text.split(/\{|\\begin/).length > 2 * MAX_NESTING) return text;
  // In pasted homework, % and $ are percent and dollars, and do not start a comment or a formula.
  const source = withoutDecoration(text).replace(/\\[^]|[%$\n]/g, (found) => {
    if (/^\\[()[\]]$/.test(found)) return '';
    return found === '\n' ? NEW_LINE : found.length === 1 ? `\\${found}` : found;
  });
  try {
    return plain((LatexPegParser.parse(source) as Extract<Node, { type: 'root' | 'group' }>).content)
      .replace(/\u0001/g, '\n')
      .replace(/\^∘/g, '°')
      .replace(/([\^_√])\((\d+|[a-z])\)(?![\w.(√α-ω/])/g, '$1$2');
  } catch (error) {
    if (error instanceof Error && error.name === 'SyntaxError') return text;
    throw error;
  }
}
