import {
  bracketsAfterSign,
  bracketsAsBase,
  bracketsAsDividend,
  bracketsAsDivisor,
  bracketsAsFactor,
  bracketsAsTerm,
  bracketsBeforePercent,
  bringsOwnSign,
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
    if (tree.kind === 'compound')
      return joined(
        tree.parts.map((part) => this.statement(part)),
        () => JOINERS[tree.joiner],
      );
    if (tree.kind === 'enclosure') {
      return [
        brackets(
          joined(
            tree.items.map((item) => this.row(item)),
            () => COMMA,
          ),
          tree.open,
          tree.close,
        ),
      ];
    }
    return joined(
      tree.sides.map((side) => this.row(side)),
      (at) => text(tree.signs[at] ?? '', 'operator'),
    );
  }

  private marked(node: Expression, content: Box[]): Box[] {
    return this.highlighted.has(node) ? [{ kind: 'highlight', content }] : content;
  }

  private row(node: Expression, bracketed = false): Box[] {
    const content = this.boxes(node);
    return this.marked(node, bracketed ? [brackets(content)] : content);
  }

  private signed(node: ExpressionOf<'negate' | 'plusMinus'>, role: TextRole): Box[] {
    return [
      text(node.kind === 'negate' ? '−' : '±', role),
      ...this.row(node.operand, bracketsAfterSign(node.operand)),
    ];
  }

  private term(term: Expression, position: number): Box[] {
    if (position > 0 && bringsOwnSign(term)) return this.marked(term, this.signed(term, 'operator'));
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
        return [
          ...this.row(node.base, bracketsAsBase(node.base)),
          { kind: 'raised', content: this.row(node.exponent) },
        ];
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
      case 'call': {
        const argument = this.row(node.argument);
        return node.name === 'abs'
          ? [brackets(argument, '|', '|')]
          : [text(node.name, 'name'), brackets(argument)];
      }
      case 'percent':
        return [...this.row(node.operand, bracketsBeforePercent(node.operand)), text('%')];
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
