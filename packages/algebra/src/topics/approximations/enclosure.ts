import type { Operation } from './operations';
import {
  exponential,
  hull,
  logarithm,
  negated,
  plus,
  raised,
  signOfSpan,
  sizeOf,
  type Span,
  times,
  wave,
} from './spans';

/** Bounds on a formula over a span of inputs. */
export interface Enclosure {
  /** Every value that it has there is in one of these. */
  readonly values: readonly Span[];
  /** Null unless it is defined and unbroken over the whole span. */
  readonly slope: Span | null;
}

const MOST_SPANS = 4;

function pairwise(a: readonly Span[], b: readonly Span[], join: (a: Span, b: Span) => Span): Span[] {
  const spans = a.flatMap((first) => b.map((second) => join(first, second)));
  return spans.length > MOST_SPANS ? [hull(spans)] : spans;
}

/** The values of one operation on a span, and its own slope there. */
function outerOf(operation: Extract<Operation, { inner: Operation }>, inner: Span): Enclosure {
  const sign = signOfSpan(inner);
  switch (operation.kind) {
    case 'exp':
      return { values: [exponential(inner)], slope: exponential(inner) };
    case 'ln':
      return {
        values: logarithm(inner),
        slope: sign > 0 ? hull(raised(inner, { value: -1, ofNegative: -1 })) : null,
      };
    case 'abs':
      return { values: [sizeOf(inner)], slope: sign === 0 ? [-1, 1] : [sign, sign] };
    case 'sin':
      return { values: [wave(Math.sin, inner)], slope: wave(Math.cos, inner) };
    case 'cos':
      return { values: [wave(Math.cos, inner)], slope: negated(wave(Math.sin, inner)) };
    case 'power': {
      const { value, ofNegative } = operation.exponent;
      const isSmooth = sign > 0 || (ofNegative !== 0 && (sign < 0 || value >= 1));
      const lower = raised(inner, { value: value - 1, ofNegative: ofNegative > 0 ? -1 : 1 });
      return {
        values: raised(inner, operation.exponent),
        slope: isSmooth ? times([value, value], hull(lower)) : null,
      };
    }
  }
}

export function enclose(operation: Operation, inputs: Span): Enclosure {
  if (operation.kind === 'letter') return { values: [inputs], slope: [1, 1] };
  if (operation.kind === 'number') return { values: [operation.span], slope: [0, 0] };
  if ('inner' in operation) {
    const { values, slope } = enclose(operation.inner, inputs);
    const outer = slope && outerOf(operation, hull(values)).slope;
    return {
      values: values.flatMap((span) => outerOf(operation, span).values),
      slope: outer && slope && times(outer, slope),
    };
  }
  const [a, b] = [enclose(operation.first, inputs), enclose(operation.second, inputs)];
  if (operation.kind === 'sum')
    return {
      values: pairwise(a.values, b.values, plus),
      slope: a.slope && b.slope && plus(a.slope, b.slope),
    };
  return {
    values: pairwise(a.values, b.values, times),
    slope: a.slope && b.slope && plus(times(a.slope, hull(b.values)), times(b.slope, hull(a.values))),
  };
}
