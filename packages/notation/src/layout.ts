import {
  bracketsAfterSign,
  bracketsAsBase,
  bracketsAsDividend,
  bracketsAsDivisor,
  bracketsAsFactor,
  bracketsAsTerm,
  bracketsAfterSigma,
  bracketsBeforeSuffix,
  bringsOwnSign,
  opensWithMinusZero,
  SUFFIXES,
} from './grouping';
import { CONSTANT_SIGNS } from './print';
import type { Expression, ExpressionOf, Joiner, Statement } from './tree';
import { isExpression, variablesOf } from './walk';

/** A line may break before an `operator`, which has space on both sides, or a `joiner`, which has more. */
export type TextRole = 'upright' | 'variable' | 'name' | 'operator' | 'joiner' | 'comma';

/** What to draw, with no sizes: the app measures and paints these. */
export type Box =
  | { readonly kind: 'text'; readonly text: string; readonly role: TextRole }
  | { readonly kind: 'fraction'; readonly numerator: readonly Box[]; readonly denominator: readonly Box[] }
  /** An exponent or subscript of the box before it. */
  | { readonly kind: 'raised' | 'lowered'; readonly content: readonly Box[] }
  | { readonly kind: 'radical'; readonly index: readonly Box[]; readonly radicand: readonly Box[] }
  | {
      readonly kind: 'brackets';
      readonly open: string;
      readonly content: readonly Box[];
      readonly close: string;
    }
  /** The bar over digits that recur. */
  | { readonly kind: 'overline'; readonly content: readonly Box[] }
  /** A large sign with its limits under and over it. */
  | {
      readonly kind: 'limits';
      readonly sign: string;
      readonly under: readonly Box[];
      readonly over: readonly Box[];
    }
  /** Rows behind one tall brace. */
  | { readonly kind: 'cases'; readonly rows: readonly (readonly Box[])[] }
  | { readonly kind: 'highlight'; readonly content: readonly Box[] };

function text(content: string, role: TextRole = 'upright'): Box {
  return { kind: 'text', text: content, role };
}

function brackets(content: readonly Box[], open = '(', close = ')'): Box {
  return { kind: 'brackets', open, content, close };
}

function joined(rows: readonly Box[][], between: (position: number) => Box): Box[] {
  return rows.flatMap((row, at) => (at > 0 ? [between(at - 1), ...row] : row));
}

const COMMA = text(',', 'comma');
const INVERSE: Box = { kind: 'raised', content: [text('−1')] };
const JOINERS: Readonly<Record<Joiner, Box>> = {
  lines: text(';', 'comma'),
  comma: COMMA,
  or: text('or', 'joiner'),
  and: text('and', 'joiner'),
  union: text('∪', 'operator'),
};

class Setter {
  constructor(
    private readonly highlighted: ReadonlySet<Expression>,
    private readonly times: Box,
  ) {}

  statement(tree: Statement): Box[] {
    if (isExpression(tree)) return this.row(tree);
    switch (tree.kind) {
      case 'compound':
        return this.several(tree.parts, JOINERS[tree.joiner]);
      case 'point':
        return [brackets(this.several(tree.coordinates))];
      case 'interval':
        return [
          brackets(
            this.several([tree.from, tree.to]),
            tree.includesFrom ? '[' : '(',
            tree.includesTo ? ']' : ')',
          ),
        ];
      case 'list': {
        if (tree.isSeries) return this.series(tree.items as Expression[], tree.ending ?? []);
        const items = [
          ...this.several(tree.items),
          ...(tree.continues ? [COMMA, text('…')] : []),
          ...(tree.ending ? [COMMA, ...this.several(tree.ending)] : []),
        ];
        return items.length === 0 ? [text('∅')] : tree.braces ? [brackets(items, '{', '}')] : items;
      }
      case 'ratio':
        return this.several(tree.terms, text(':', 'operator'));
      case 'relation':
        return joined(
          tree.sides.map((side) => this.row(side)),
          (at) => text(tree.signs[at] ?? '', 'operator'),
        );
    }
  }

  /** The dots are set as one more term. */
  private series(terms: readonly Expression[], ending: readonly Expression[]): Box[] {
    return this.row({ kind: 'sum', terms: [...terms, { kind: 'number', digits: '…' }, ...ending] });
  }

  private several(parts: readonly Statement[], between = COMMA): Box[] {
    return joined(
      parts.map((part) => this.statement(part)),
      () => between,
    );
  }

  /** `raised` is the 2 of sin²(x). */
  private call({ name, argument }: ExpressionOf<'call'>, raised: Box[] = []): Box[] {
    if (name === 'abs') return [brackets(this.row(argument), '|', '|')];
    const written = name.startsWith('a') ? [text(name.slice(1), 'name'), INVERSE] : [text(name, 'name')];
    return [...written, ...raised, brackets(this.row(argument))];
  }

  private power({ base, exponent }: ExpressionOf<'power'>): Box[] {
    const raised: Box = { kind: 'raised', content: this.row(exponent) };
    if (
      base.kind === 'call' &&
      /^[sct]/.test(base.name) &&
      exponent.kind === 'number' &&
      !exponent.digits.includes('.')
    )
      return this.marked(base, this.call(base, [raised]));
    return [...this.row(base, bracketsAsBase(base)), raised];
  }

  private marked(node: Expression, content: Box[]): Box[] {
    return this.highlighted.has(node) ? [{ kind: 'highlight', content }] : content;
  }

  private row(node: Expression, bracketed = false): Box[] {
    const content = this.boxes(node);
    return this.marked(node, bracketed ? [brackets(content)] : content);
  }

  private signed(
    node: ExpressionOf<'negate' | 'plusMinus'>,
    role: TextRole,
    bracketed = bracketsAfterSign(node.operand),
  ): Box[] {
    return [text(node.kind === 'negate' ? '−' : '±', role), ...this.row(node.operand, bracketed)];
  }

  private term(term: Expression, position: number): Box[] {
    if (position > 0 && bringsOwnSign(term)) return this.marked(term, this.signed(term, 'operator'));
    if (opensWithMinusZero(term, position)) return this.marked(term, this.signed(term, 'upright', true));
    const row = this.row(term, bracketsAsTerm(term, position));
    return position > 0 ? [text('+', 'operator'), ...row] : row;
  }

  private boxes(node: Expression): Box[] {
    switch (node.kind) {
      case 'number':
        return [text(node.digits)];
      case 'mixed':
        return [
          text(node.whole),
          { kind: 'fraction', numerator: [text(node.numerator)], denominator: [text(node.denominator)] },
        ];
      case 'variable': {
        const [letter = '', subscript] = node.name.split('_');
        return subscript
          ? [text(letter, 'variable'), { kind: 'lowered', content: [text(subscript)] }]
          : [text(letter, 'variable')];
      }
      case 'constant':
        return [text(CONSTANT_SIGNS[node.name], node.name === 'infinity' ? 'upright' : 'variable')];
      case 'sum':
        return node.terms.flatMap((term, at) => this.term(term, at));
      case 'negate':
      case 'plusMinus':
        return this.signed(node, 'upright');
      case 'product': {
        const factors = node.factors.map((factor, at) =>
          this.row(factor, bracketsAsFactor(node, at, 'typeset')),
        );
        return node.explicit ? joined(factors, () => this.times) : factors.flat();
      }
      case 'fraction':
        return [
          { kind: 'fraction', numerator: this.row(node.numerator), denominator: this.row(node.denominator) },
        ];
      case 'divide':
        return [
          ...this.row(node.dividend, bracketsAsDividend(node.dividend)),
          text('÷', 'operator'),
          ...this.row(node.divisor, bracketsAsDivisor(node.divisor)),
        ];
      case 'power':
        return this.power(node);
      case 'root':
        return [
          {
            kind: 'radical',
            index: node.index ? this.row(node.index) : [],
            radicand: this.row(node.radicand),
          },
        ];
      case 'log': {
        const base: Box[] = node.base ? [{ kind: 'lowered', content: this.row(node.base) }] : [];
        return [text('log', 'name'), ...base, brackets(this.row(node.argument))];
      }
      case 'call':
        return this.call(node);
      case 'percent':
      case 'factorial':
      case 'degrees':
        return [...this.row(node.operand, bracketsBeforeSuffix(node)), text(SUFFIXES[node.kind])];
      case 'recurring':
        return [text(node.digits), { kind: 'overline', content: [text(node.repeating)] }];
      case 'subscript':
        return [text(node.name, 'variable'), { kind: 'lowered', content: this.row(node.index) }];
      case 'apply':
        return [
          text(node.name, 'variable'),
          ...(node.inverse ? [INVERSE] : []),
          brackets(this.several(node.arguments)),
        ];
      case 'combination': {
        const names = node.names.map((name) => [text(name, 'variable')]);
        const sign = text(node.operator.replace('-', '−').replace('×', '·'), 'operator');
        return [brackets(joined(names, () => sign)), brackets(this.row(node.argument))];
      }
      case 'choose':
        return [
          text(node.counting === 'combinations' ? 'C' : 'P', 'name'),
          brackets(this.several([node.n, node.r])),
        ];
      case 'summation': {
        const under = [text(node.index, 'variable'), text('='), ...this.row(node.from)];
        return [
          { kind: 'limits', sign: 'Σ', under, over: this.row(node.to) },
          ...this.row(node.term, bracketsAfterSigma(node.term)),
        ];
      }
      case 'piecewise': {
        const rows = node.pieces.map(({ value, condition }) => [
          ...this.row(value),
          text('if', 'joiner'),
          ...this.statement(condition),
        ]);
        return [{ kind: 'cases', rows }];
      }
    }
  }
}

/** A row of boxes for each line of a statement. `highlighted` holds nodes of that same tree. */
export function layout(tree: Statement, highlighted: ReadonlySet<Expression> = new Set()): Box[][] {
  // Among letters, a cross looks like one more x.
  const setter = new Setter(highlighted, text(variablesOf(tree).length > 0 ? '·' : '×', 'operator'));
  const lines = tree.kind === 'compound' && tree.joiner === 'lines' ? tree.parts : [tree];
  return lines.map((line) => setter.statement(line));
}
