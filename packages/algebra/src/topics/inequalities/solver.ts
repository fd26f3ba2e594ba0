import {
  compound,
  type Expression,
  print,
  type Relation,
  relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { MAX_STEPS, tooLarge } from '../../core/limits';
import { sideBySide } from '../../solving/cases';
import { solveAndCheck } from '../../solving/solveAndCheck';
import { type Context, Line } from '../../solving/line';
import { lineText, type Move, move, type Rewrite, rewrite } from '../../solving/moves';
import { mirrored } from '../../solving/rules/balance';
import { isolateBlock } from '../../solving/rules/isolate';
import { workOutNumbers, workOutRight } from '../../solving/rules/tidy';
import { reversed } from '../../solving/values';
import {
  describe,
  EVERYWHERE,
  intersection,
  isEmpty,
  NOWHERE,
  ray,
  type Region,
  union,
} from '../../solving/region';
import { nextInequality } from './rules';
import { type Charted, signChart } from '../../solving/intervals';

function pairsOf({ sides, signs }: Relation): Relation[] {
  return signs.map((sign, at) => relation(sides[at] as Expression, sign, sides[at + 1] as Expression));
}

/** Adds a last line for the region, unless the moves end in it already. */
function ending(
  start: Statement,
  moves: readonly Move[],
  region: Region,
  context: Context,
  action: string,
): Charted {
  const line = describe(region, context.unknown);
  const last = moves.filter(({ effect }) => effect !== 'aside').pop()?.line ?? start;
  return { moves: lineText(last) === lineText(line) ? moves : [...moves, move(line, action)], region };
}

function solveParts(
  whole: Statement,
  joiner: 'or' | 'and',
  parts: readonly Statement[],
  context: Context,
  depth: number,
): Charted {
  const cases = parts.map((start) => ({ start, ...solveFrom(start, context, depth + 1) }));
  const region = cases.map((each) => each.region).reduce(joiner === 'or' ? union : intersection);
  const action =
    joiner === 'or'
      ? 'A number only has to make one part true, so put the solutions of the parts together'
      : isEmpty(region)
        ? 'A solution has to make both parts true, and no number does'
        : 'A solution has to make both parts true, so keep only the numbers that they share';
  return ending(whole, sideBySide(joiner, cases), region, context, action);
}

function follow({ moves, next }: Rewrite, context: Context, depth: number): Charted {
  if (next === 'always' || next.length === 0)
    return { moves, region: next === 'always' ? EVERYWHERE : NOWHERE };
  const last = moves[moves.length - 1]?.line;
  const rest = solveFrom(typeof last === 'object' ? last : compound('or', next), context, depth + 1);
  return { moves: [...moves, ...rest.moves], region: rest.region };
}

/** -3 < 2x - 5 ≤ 1 is worked on all three parts at once, where the unknown is only in the middle. */
function solveChain(line: Line, depth: number): Charted {
  const { relation: chain, context } = line;
  const [low, middle, high, extra] = chain.sides;
  const [first = '=', second = '='] = chain.signs;
  const isCentred = low && middle && high && !extra && line.has(middle) && !line.has(low) && !line.has(high);
  const isLinear = isCentred && line.blocks.every((block) => block.kind === 'variable');
  const step = isLinear ? (workOutNumbers(line) ?? isolateBlock(line)) : null;
  if (step) return follow(step, context, depth);
  if (isCentred && middle.kind === 'variable') {
    const region = intersection(ray(reversed(first), low), ray(second, high));
    const action = isEmpty(region)
      ? 'No number makes both of these comparisons true'
      : print(mirrored(chain)) === lineText(describe(region, context.unknown))
        ? 'Write it with the smaller number first'
        : 'Keep the numbers that make both comparisons true';
    return ending(chain, [], region, context, action);
  }
  const split = rewrite(
    move(compound('and', pairsOf(chain)), 'Split this into its separate comparisons, which must all be true'),
  );
  return follow(split, context, depth);
}

function solveFrom(statement: Statement, context: Context, depth: number): Charted {
  if (depth > MAX_STEPS / 2) throw tooLarge('This inequality is');
  if (statement.kind === 'compound') {
    const joiner = statement.joiner === 'or' || statement.joiner === 'union' ? 'or' : 'and';
    return solveParts(statement, joiner, statement.parts, context, depth);
  }
  if (statement.kind !== 'relation')
    throw new Decline('unsupported', `${print(statement)} is not an equation or inequality.`);
  const line = new Line(statement, context);
  if (statement.signs.length > 1) return solveChain(line, depth);
  if (line.sign === '=') return solveAndCheck(statement, context, { showsChecks: false });
  const step = workOutRight(line) ?? (line.isolated?.kind === 'variable' ? null : nextInequality(line));
  if (step) return follow(step, context, depth);
  return line.isolated?.kind === 'variable'
    ? { moves: [], region: ray(line.sign, line.right) }
    : signChart(statement, context);
}

/** Solves relations in one unknown over the real numbers, alone or joined by `and` and `or`. */
export function solveInequality(statement: Statement, context: Context): Charted {
  return solveFrom(statement, { ...context, complex: false, positiveVariables: false, method: null }, 0);
}
