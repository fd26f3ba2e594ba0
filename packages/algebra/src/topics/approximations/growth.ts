/** Bounds far from 0, where plain spans would give ∞ - ∞: each part is measured against the fastest growing one. */
import type { Operation } from './operations';
import {
  ANY,
  exponential,
  hull,
  logarithm,
  plus,
  raised,
  signOfSpan,
  sizeOf,
  type Span,
  spanOf,
  times,
} from './spans';

/** e^(at) × t^b × ln(t)^c */
type Order = readonly [a: number, b: number, c: number];

/** For every distance t past a start, the value is its order times some number in `factor`. */
interface Growth {
  readonly order: Order;
  readonly factor: Span;
}

const LEVEL: Order = [0, 0, 0];
const UNKNOWN: Growth = { order: LEVEL, factor: ANY };

function combined(a: Order, b: Order, weight: number): Order {
  return [a[0] + weight * b[0], a[1] + weight * b[1], a[2] + weight * b[2]];
}

function leadOf(order: Order): number {
  return order.find((part) => part !== 0) ?? 0;
}

/** The values that an order takes past the start. */
function sizesOf(order: Order, start: number): Span {
  const way = Math.sign(leadOf(order));
  if (way === 0) return [1, 1];
  const [a, b, c] = combined(LEVEL, order, -way);
  const ln = Math.log(start);
  const isFalling = a * start + (a === 0 ? b : Math.max(b, 0)) + Math.max(c, 0) / ln <= 0;
  // An order too near to level may be rounding error, which could have either sign.
  if (!isFalling || Math.abs(leadOf(order)) < 1e-9) return [0, Infinity];
  const largest = Math.exp(a * start + b * ln + c * Math.log(ln)) * (1 + 1e-9) + Number.MIN_VALUE;
  return way < 0 ? [0, largest] : spanOf(1 / largest, Infinity);
}

function inOrder({ order, factor }: Growth, other: Order, start: number): Span {
  return times(factor, sizesOf(combined(order, other, -1), start));
}

function added(a: Growth, b: Growth, start: number): Growth {
  const order = leadOf(combined(a.order, b.order, -1)) >= 0 ? a.order : b.order;
  return { order, factor: plus(inOrder(a, order, start), inOrder(b, order, start)) };
}

/** The slope and the intercept in t, where it is linear. */
function lineOf(operation: Operation, way: number): [Span, Span] | null {
  if (operation.kind === 'letter')
    return [
      [way, way],
      [0, 0],
    ];
  if (operation.kind === 'number') return [[0, 0], operation.span];
  if ('inner' in operation) return null;
  const [a, b] = [lineOf(operation.first, way), lineOf(operation.second, way)];
  if (!a || !b) return null;
  if (operation.kind === 'sum') return [plus(a[0], b[0]), plus(a[1], b[1])];
  const [fixed, line] = a[0].every((end) => end === 0) ? [a, b] : [b, a];
  return fixed[0].every((end) => end === 0) ? [times(fixed[1], line[0]), times(fixed[1], line[1])] : null;
}

function exponentialOf(exponent: Operation, inner: Growth, way: number, start: number): Growth {
  const [slope, intercept] = lineOf(exponent, way) ?? [];
  // Twelve digits, so that 2^x has one order wherever it stands.
  if (slope && intercept)
    return {
      order: [Number(((slope[0] + slope[1]) / 2).toPrecision(12)), 0, 0],
      factor: exponential(intercept),
    };
  const [least, most] = inOrder(inner, [0, 1, 0], start);
  if (least > 0) return { order: [least, 0, 0], factor: [1, Infinity] };
  if (most < 0) return { order: [most, 0, 0], factor: [0, 1] };
  return { order: LEVEL, factor: exponential(inOrder(inner, LEVEL, start)) };
}

/** Null where the formula has no value out there. */
function growthOf(operation: Operation, way: number, start: number): Growth | null {
  if (operation.kind === 'letter') return { order: [0, 1, 0], factor: [way, way] };
  if (operation.kind === 'number') return { order: LEVEL, factor: operation.span };
  if (!('inner' in operation)) {
    const [a, b] = [growthOf(operation.first, way, start), growthOf(operation.second, way, start)];
    if (!a || !b) return null;
    return operation.kind === 'sum'
      ? added(a, b, start)
      : { order: combined(a.order, b.order, 1), factor: times(a.factor, b.factor) };
  }
  const inner = growthOf(operation.inner, way, start);
  if (!inner) return null;
  const { order, factor } = inner;
  switch (operation.kind) {
    case 'abs':
      return { order, factor: sizeOf(factor) };
    case 'sin':
    case 'cos':
      return { order: LEVEL, factor: [-1, 1] };
    case 'exp':
      return exponentialOf(operation.inner, inner, way, start);
    case 'power': {
      const spans = raised(factor, operation.exponent);
      return spans.length === 0
        ? null
        : { order: combined(LEVEL, order, operation.exponent.value), factor: hull(spans) };
    }
    case 'ln': {
      const [rest] = logarithm(factor);
      if (!rest || order[2] !== 0) return rest ? UNKNOWN : null;
      const parts: Growth[] = [
        { order: [0, 1, 0], factor: times([order[0], order[0]], [1 - 1e-9, 1 + 1e-9]) },
        { order: [0, 0, 1], factor: spanOf(order[1]) },
      ];
      return parts
        .filter((part) => signOfSpan(part.factor) !== 0)
        .reduce((a, b) => added(a, b, start), { order: LEVEL, factor: rest });
    }
  }
}

/** Whether a formula is never 0 from `start` outwards, to the right (1) or the left (-1). `start` is above e. */
export function isClearBeyond(operation: Operation, way: -1 | 1, start: number): boolean {
  const growth = growthOf(operation, way, start);
  return growth === null || signOfSpan(growth.factor) !== 0;
}
