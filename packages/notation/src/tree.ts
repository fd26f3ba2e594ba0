/** Offsets into the parsed text, end excluded. A bracketed node's span includes its brackets. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type ConstantName = 'pi' | 'e' | 'i' | 'infinity';
export type FunctionName =
  'sin' | 'cos' | 'tan' | 'sec' | 'csc' | 'cot' | 'asin' | 'acos' | 'atan' | 'ln' | 'abs';

/**
 * Maths as it was written. Brackets have no node: nesting records them, and the printer puts back those that matter.
 * Numbers are unsigned, so -2x is negate(product(2, x)) and a - b is sum(a, negate(b)).
 */
export type Expression = { readonly span?: Span } & (
  | { readonly kind: 'number'; readonly digits: string }
  | {
      readonly kind: 'mixed';
      readonly whole: string;
      readonly numerator: string;
      readonly denominator: string;
    }
  | { readonly kind: 'variable'; readonly name: string }
  | { readonly kind: 'constant'; readonly name: ConstantName }
  | { readonly kind: 'sum'; readonly terms: readonly Expression[] }
  /** `added` tells the last term of a + (-b) from that of a - b. */
  | { readonly kind: 'negate'; readonly operand: Expression; readonly added?: true }
  | { readonly kind: 'plusMinus'; readonly operand: Expression }
  /** `explicit` factors have a times sign between them; the others stand side by side, as in 2x or 2(3). */
  | { readonly kind: 'product'; readonly factors: readonly Expression[]; readonly explicit: boolean }
  | { readonly kind: 'fraction'; readonly numerator: Expression; readonly denominator: Expression }
  /** Written with ÷. */
  | { readonly kind: 'divide'; readonly dividend: Expression; readonly divisor: Expression }
  | { readonly kind: 'power'; readonly base: Expression; readonly exponent: Expression }
  /** A null index is a square root. */
  | { readonly kind: 'root'; readonly index: Expression | null; readonly radicand: Expression }
  /** A null base is 10. */
  | { readonly kind: 'log'; readonly base: Expression | null; readonly argument: Expression }
  | { readonly kind: 'call'; readonly name: FunctionName; readonly argument: Expression }
  | { readonly kind: 'percent'; readonly operand: Expression }
  | { readonly kind: 'factorial'; readonly operand: Expression }
  | { readonly kind: 'degrees'; readonly operand: Expression }
  /** 0.4777… has the digits '0.4', and 0.333… has '0.'. */
  | { readonly kind: 'recurring'; readonly digits: string; readonly repeating: string }
  | { readonly kind: 'subscript'; readonly name: string; readonly index: Expression }
  /** f(x), or f⁻¹(x) if `inverse`. */
  | {
      readonly kind: 'apply';
      readonly name: string;
      readonly arguments: readonly Expression[];
      readonly inverse?: true;
    }
  /** (f + g)(x), (fg)(x), (f∘g)(x). */
  | {
      readonly kind: 'combination';
      readonly operator: '+' | '-' | '×' | '÷' | '∘';
      readonly names: readonly string[];
      readonly argument: Expression;
    }
  | {
      readonly kind: 'choose';
      readonly counting: 'combinations' | 'permutations';
      readonly n: Expression;
      readonly r: Expression;
    }
  | {
      readonly kind: 'summation';
      readonly index: string;
      readonly from: Expression;
      readonly to: Expression;
      readonly term: Expression;
    }
  | { readonly kind: 'piecewise'; readonly pieces: readonly Piece[] }
);

export interface Piece {
  readonly value: Expression;
  readonly condition: Statement;
}

export type ExpressionOf<Kind extends Expression['kind']> = Extract<Expression, { kind: Kind }>;

export type RelationSign = '=' | '≠' | '<' | '≤' | '>' | '≥' | '≈';

/** A chain such as 1 < x ≤ 3: one more side than signs. */
export interface Relation {
  readonly kind: 'relation';
  readonly sides: readonly Expression[];
  readonly signs: readonly RelationSign[];
}

/** (1, 2) could be an open interval too: `asInterval` gives it as one. */
export interface Point {
  readonly kind: 'point';
  readonly coordinates: readonly Expression[];
}

export interface Interval {
  readonly kind: 'interval';
  readonly from: Expression;
  readonly to: Expression;
  readonly includesFrom: boolean;
  readonly includesTo: boolean;
}

/** Values or points with commas between them, or a set in `braces`. 2, 5, 8, … `continues`. */
export interface List {
  readonly kind: 'list';
  readonly items: readonly Statement[];
  readonly braces: boolean;
  readonly continues: boolean;
  /** What follows the dots of 2, 5, …, 47, 50. */
  readonly ending?: readonly Expression[];
  /** The series 2 + 5 + … + 50 is the list of its terms. */
  readonly isSeries?: true;
}

export interface Ratio {
  readonly kind: 'ratio';
  readonly terms: readonly Expression[];
}

/** From loosest to tightest: `lines` (a semicolon or new line), `comma`, `or`, `and`, `union`. */
export type Joiner = 'lines' | 'comma' | 'or' | 'and' | 'union';

export interface Compound {
  readonly kind: 'compound';
  readonly joiner: Joiner;
  readonly parts: readonly Statement[];
}

export type Statement = Expression | Relation | Point | Interval | List | Ratio | Compound;
