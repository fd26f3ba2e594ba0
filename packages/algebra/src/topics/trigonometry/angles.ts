import { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  constant,
  degrees,
  type Expression,
  type ExpressionOf,
  fraction,
  mapChildren,
  nodesOf,
  type Statement,
} from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import type { Value } from '../../answers/answer';
import { decimalTree, valueOf } from '../../answers/values';
import { approximationOf, hasPi, isInverseAngle } from '../../core/constants';
import { Atoms, fromPolynomial, scaled, toPolynomial, toRatio } from '../../core/convert';
import { numberTree } from '../../core/numbers';
import { rounded } from '../../core/rounding';
import { contains, distinct, hasVariable, unsigned } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { signed } from '../../core/term';
import { rationalOf } from '../../toolkit';

export const RATIOS = ['sin', 'cos', 'tan', 'csc', 'sec', 'cot'] as const;
export type RatioName = (typeof RATIOS)[number];
export type Ratio = ExpressionOf<'call'> & { readonly name: RatioName };

export const RECIPROCAL = { sin: 'csc', cos: 'sec', tan: 'cot', csc: 'sin', sec: 'cos', cot: 'tan' } as const;
export const QUADRANTS = ['I', 'II', 'III', 'IV'] as const;
/** Where each ratio is positive, counting quadrants from 0. */
const POSITIVE_IN = { sin: [0, 1], cos: [0, 3], tan: [0, 2] };

export function isRatio(node: Expression): node is Ratio {
  return node.kind === 'call' && RATIOS.some((name) => name === node.name);
}

export function basicOf(name: RatioName): 'sin' | 'cos' | 'tan' {
  return name === 'sin' || name === 'cos' || name === 'tan' ? name : RECIPROCAL[name];
}

export function isPositiveIn(name: RatioName, quadrant: number): boolean {
  return POSITIVE_IN[basicOf(name)].includes(quadrant);
}

export function inverseOf(name: 'sin' | 'cos' | 'tan', value: Expression): Expression {
  return call(`a${name}`, value);
}

/** The different ratios of an angle with a letter in it. */
export function ratiosIn(tree: Statement): Ratio[] {
  return distinct(nodesOf(tree).filter(isRatio).filter(hasVariable));
}

export function replacedIn<Tree extends Statement>(
  tree: Tree,
  by: (node: Expression) => Expression | null | undefined,
): Tree {
  return mapChildren(tree, (child) => withReplaced(child, by));
}

export function hasDegrees(tree: Statement): boolean {
  return contains(tree, ({ kind }) => kind === 'degrees');
}

export function bare(tree: Expression): Expression {
  return withReplaced(tree, (node) => (node.kind === 'degrees' ? bare(node.operand) : null));
}

/** Like terms joined, with π and inverse functions left as they are. */
export function tidyAngle(tree: Expression, decimals = false): Expression {
  const writing = { atoms: new Atoms(), decimals };
  const ratio = toRatio(tree, writing.atoms);
  if (!ratio) return tree;
  const top = fromPolynomial(ratio.numerator, writing);
  return ratio.denominator.degree() === 0 ? top : fraction(top, fromPolynomial(ratio.denominator, writing));
}

/** The a and b of ax + b. Null for any other angle. */
export function linearParts(
  angle: Expression,
  letter: string,
): { pace: Expression; start: Expression } | null {
  const atoms = new Atoms();
  const [start, pace, more] =
    toPolynomial(bare(angle), atoms)
      ?.coefficientsIn(letter)
      .map((part) => fromPolynomial(part, { atoms })) ?? [];
  return start && pace && !more && !hasVariable(start) && !hasVariable(pace) ? { pace, start } : null;
}

/** Degrees or radians. Angles are worked as plain numbers, and get their sign ° only to be shown. */
export class Unit {
  constructor(readonly radians: boolean) {}

  /** An angle of so many degrees. */
  of(size: Rational | number): Expression {
    const value = typeof size === 'number' ? Rational.of(size) : size;
    return this.radians ? scaled(value.divide(Rational.of(180)), [constant('pi')]) : numberTree(value, true);
  }

  /** In degrees, where that is rational. */
  sizeOf(angle: Expression): Rational | null {
    return rationalOf(tidyAngle(fraction(bare(angle), this.of(1))));
  }

  numberOf(tree: Expression): number {
    return rationalOf(tree)?.toNumber() ?? approximationOf(tree, this.radians)?.value ?? NaN;
  }

  tidy(angle: Expression): Expression {
    return tidyAngle(angle, !this.radians);
  }

  shown(angle: Expression): Expression {
    if (this.radians || contains(angle, isInverseAngle)) return angle;
    return signed(angle.kind === 'negate', degrees(unsigned(angle)));
  }

  /** An angle from an inverse function is given as a decimal, unless it is in radians and no rounding is asked for. */
  valueOf(angle: Expression, rounding: Rounding | null = null): Value {
    if (!contains(angle, isInverseAngle)) return { exact: this.shown(angle) };
    if (this.radians && !rounding) return valueOf(angle, true);
    const { text } = rounded(angle, rounding ?? { digits: 2, counted: 'places', unit: null }, this.radians);
    return { exact: null, decimal: { tree: this.shown(decimalTree(text)), isRounded: true } };
  }
}

/** A constant angle: in radians if it holds π, or if that is the unit of the question and it has no sign °. */
export function unitOf(angle: Expression, radians: boolean): Unit {
  return new Unit(!hasDegrees(angle) && (radians || hasPi(angle)));
}

export function withinTurn(size: Rational): Rational {
  const turn = Rational.of(360);
  return size.subtract(turn.multiply(Rational.of(size.divide(turn).floor())));
}
