import { Rational } from '@algebra-photo-solver/calculator';
import { childrenOf, type Expression, functionsOf } from '@algebra-photo-solver/notation';
import { substitute } from '../../core/substitute';
import { evaluate, type Setting, spelledOut } from '../numbers/evaluate';
import { Real } from '../numbers/real';
import { Undecided } from '../undecided';
import { plus, raised, Terms, times, whole, type Quotient } from './terms';

/** What a numbered symbol stands for. Its contents use only symbols with lower numbers. */
export type Meaning =
  | { readonly kind: 'unknown'; readonly name: string }
  | { readonly kind: 'root'; readonly index: number; readonly inside: Quotient }
  /** ln|inside| */
  | { readonly kind: 'log'; readonly inside: Quotient }
  /** e^inside */
  | { readonly kind: 'exponential'; readonly inside: Quotient };

const MAX_POWER = 100n;
const MINUS_ONE = whole(Terms.constant(Real.ONE.negate()));

/** Rewrites expressions as fractions of polynomials, with a symbol for each unknown, root, log and exponential. */
export class Symbols {
  readonly meanings: Meaning[];
  /** Denominators, radicands and the like: a formula can change its behaviour only where one of these is zero. */
  readonly edges: Terms[] = [];

  constructor(
    private readonly unknowns: readonly string[],
    private readonly setting: Setting,
  ) {
    this.meanings = unknowns.map((name) => ({ kind: 'unknown', name }));
  }

  difference(left: Expression, right: Expression): Quotient {
    return plus(this.convert(left), times(MINUS_ONE, this.convert(right)));
  }

  convert(node: Expression): Quotient {
    if (!this.varies(node)) return whole(Terms.constant(this.constant(node)));
    switch (node.kind) {
      case 'variable':
        return whole(Terms.symbol(this.unknowns.indexOf(node.name)));
      case 'sum':
        return node.terms.map((term) => this.convert(term)).reduce(plus);
      case 'product':
        return node.factors.map((factor) => this.convert(factor)).reduce(times);
      case 'negate':
        return times(MINUS_ONE, this.convert(node.operand));
      case 'percent':
        return times(this.convert(node.operand), whole(Terms.constant(Real.of(Rational.of(1, 100)))));
      case 'fraction':
        return times(this.convert(node.numerator), raised(this.edge(this.convert(node.denominator)), -1));
      case 'divide':
        return times(this.convert(node.dividend), raised(this.edge(this.convert(node.divisor)), -1));
      case 'power':
        return this.varies(node.exponent)
          ? this.exponential(this.constant(node.base), this.convert(node.exponent))
          : this.power(node.base, this.constant(node.exponent));
      case 'root':
        return this.power(
          node.radicand,
          node.index === null ? Real.of(Rational.HALF) : this.constant(node.index).reciprocal(),
        );
      case 'log': {
        const base = this.log(node.base ?? { kind: 'number', digits: '10' });
        return times(this.log(node.argument), raised(this.edge(base), -1));
      }
      case 'call':
        if (node.name === 'ln') return this.log(node.argument);
        if (node.name !== 'abs') throw new Undecided();
        return this.symbol({
          kind: 'root',
          index: 2,
          inside: raised(this.edge(this.convert(node.argument)), 2),
        });
      case 'combination':
        return this.convert(spelledOut(node));
      case 'apply': {
        const { parameters = [], formula } = this.setting.functions?.[node.name] ?? {};
        if (!formula || node.inverse || functionsOf(formula).length > 0) throw new Undecided();
        const values = parameters.map((name, place) => [name, node.arguments[place] ?? formula] as const);
        return this.convert(substitute(formula, Object.fromEntries(values)));
      }
      default:
        throw new Undecided();
    }
  }

  private varies(node: Expression): boolean {
    if (node.kind === 'variable') return this.unknowns.includes(node.name);
    return childrenOf(node).some((child) => this.varies(child));
  }

  private constant(node: Expression): Real {
    if (this.varies(node)) throw new Undecided();
    const value = evaluate(node, this.setting);
    // A relation with an undefined part is false everywhere, so it does not matter which points are found for it.
    if (typeof value === 'string') return Real.ONE;
    if (!value.isReal()) throw new Undecided();
    return value.re;
  }

  private edge(quotient: Quotient): Quotient {
    if (quotient.top.asConstant() === null && !this.edges.some((edge) => edge.equals(quotient.top))) {
      this.edges.push(quotient.top);
    }
    return quotient;
  }

  private symbol(meaning: Exclude<Meaning, { kind: 'unknown' }>): Quotient {
    const known = this.meanings.findIndex(
      (other) =>
        other.kind === meaning.kind &&
        (other.kind === 'root' ? other.index : 0) === (meaning.kind === 'root' ? meaning.index : 0) &&
        other.inside.top.equals(meaning.inside.top) &&
        other.inside.bottom.equals(meaning.inside.bottom),
    );
    return whole(Terms.symbol(known >= 0 ? known : this.meanings.push(meaning) - 1));
  }

  private power(base: Expression, exponent: Real): Quotient {
    const ratio = exponent.asFraction();
    if (ratio === null || ratio.abs().numerator > MAX_POWER || ratio.denominator > MAX_POWER)
      throw new Undecided();
    const inside = this.convert(base);
    if (!ratio.isInteger() || ratio.sign() <= 0) this.edge(inside);
    const root = ratio.isInteger()
      ? inside
      : this.symbol({ kind: 'root', index: Number(ratio.denominator), inside });
    return raised(root, Number(ratio.numerator));
  }

  private exponential(base: Real, { top, bottom }: Quotient): Quotient {
    if (base.sign() <= 0 || bottom !== Terms.ONE) throw new Undecided();
    const exponent = top.scale(base.ln());
    const fixed = exponent.constantTerm();
    const symbol = this.symbol({
      kind: 'exponential',
      inside: whole(exponent.subtract(Terms.constant(fixed))),
    });
    return whole(symbol.top.scale(fixed.exp()));
  }

  /** Products, quotients and powers are split, so that log(2x) and log(x²) share a symbol with log(x). */
  private log(node: Expression): Quotient {
    const inside = this.edge(this.convert(node));
    const constant = inside.bottom === Terms.ONE ? inside.top.asConstant() : null;
    if (constant !== null) {
      if (constant.isZero()) throw new Undecided();
      return whole(Terms.constant(constant.abs().ln()));
    }
    switch (node.kind) {
      case 'product':
        return node.factors.map((factor) => this.log(factor)).reduce(plus);
      case 'fraction':
        return plus(this.log(node.numerator), times(MINUS_ONE, this.log(node.denominator)));
      case 'power':
        return times(this.convert(node.exponent), this.log(node.base));
      default:
        return this.symbol({ kind: 'log', inside });
    }
  }
}
