import { spend } from '../../core/limits';
import { enclose } from './enclosure';
import { isClearBeyond } from './growth';
import { type Operation, unproven } from './operations';
import { hull, signOfSpan, type Span } from './spans';

const FARTHEST = 1e9;
const MOST_SPLITS = 1500;
/** Off the middle, so that a cut is unlikely to fall on a root. */
const CUT = 0.4937;

/** One root, the only one in a span over which the formula is unbroken and changes sign. */
export interface Isolated {
  readonly span: Span;
  /** As near to it as doubles can tell. */
  readonly near: number;
}

function reachOf(operation: Operation, way: -1 | 1): number {
  for (let start = 4.0123; start < FARTHEST; start *= 2)
    if (isClearBeyond(operation, way, start)) return way * start;
  throw unproven();
}

/** 0 where rounding hides it. */
function signAt(operation: Operation, input: number): number {
  return signOfSpan(hull(enclose(operation, [input, input]).values));
}

function narrowed(operation: Operation, [from, to]: Span): number {
  const lowSign = signAt(operation, from);
  let [low, high] = [from, to];
  for (let halving = 0; halving < 100; halving++) {
    const middle = (low + high) / 2;
    const sign = signAt(operation, middle);
    if (sign === 0) return middle;
    [low, high] = sign === lowSign ? [middle, high] : [low, middle];
  }
  return low;
}

/**
 * Every real root, in rising order. Far out, growth rules roots out. The rest is split until each span either cannot
 * hold 0, or only rises or falls. Throws `Decline` where that fails, as it does where a graph only touches the axis.
 */
export function isolateRoots(operation: Operation): Isolated[] {
  const roots: Isolated[] = [];
  const [left, right] = [reachOf(operation, -1), reachOf(operation, 1)];
  // Where 0 has no value, several parts may run away there, and each side of it must be taken alone.
  const waiting: Span[] =
    enclose(operation, [0, 0]).values.length === 0
      ? [
          [0, right],
          [left, 0],
        ]
      : [[left, right]];
  for (let span, splits = 0; (span = waiting.pop());) {
    spend(1);
    const { values, slope } = enclose(operation, span);
    if (values.every((each) => signOfSpan(each) !== 0)) continue;
    const [low, high] = span;
    const ends = slope && signOfSpan(slope) !== 0 ? signAt(operation, low) * signAt(operation, high) : 0;
    if (ends < 0) roots.push({ span, near: narrowed(operation, span) });
    if (ends !== 0) continue;
    const cut = low + CUT * (high - low);
    if (++splits > MOST_SPLITS || cut <= low || cut >= high) throw unproven();
    waiting.push([cut, high], [low, cut]);
  }
  return roots;
}
