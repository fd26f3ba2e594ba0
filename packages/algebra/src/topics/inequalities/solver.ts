import { compound, print, type Statement } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { MAX_STEPS, tooLarge } from '../../core/limits';
import { linksOf } from '../../core/shape';
import { sideBySide } from '../../solving/cases';
import type { Charted } from '../../solving/intervals';
import { type Context, RelationLine } from '../../solving/line';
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
import { type Rewrite, rewrite } from '../../solving/rewrite';
import { mirrored } from '../../solving/rules/balance';
import { isolateBlock } from '../../solving/rules/isolate';
import { workOutNumbers, workOutRight } from '../../solving/rules/tidy';
import { solveAndCheck } from '../../solving/solveAndCheck';
import { reversed } from '../../solving/values';
import { type Remark, remark, type Step, step } from '../../steps/step';
import { INEQUALITIES } from './rulebook';
import { nextInequality } from './rules';
import { signChart } from './signChart';

function isSameLine(a: Step['shown'], b: Step['shown']): boolean {
  return a === b || ('kind' in a && 'kind' in b && print(a) === print(b));
}

/** Adds a last line for the region, unless the steps end in it already. */
function ending(
  start: Statement,
  steps: readonly Step[],
  region: Region,
  context: Context,
  said: Remark,
): Charted {
  const shown = describe(region, context.unknown);
  const last = steps.filter(({ effect }) => effect !== 'aside').pop()?.shown ?? start;
  return { steps: isSameLine(last, shown) ? steps : [...steps, { ...said, shown, effect: 'same' }], region };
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
  const said = joiner === 'or' ? remark(INEQUALITIES.either) : remark(INEQUALITIES.both, isEmpty(region));
  return ending(whole, sideBySide(joiner, cases), region, context, said);
}

function follow({ steps, next }: Rewrite, context: Context, depth: number): Charted {
  if (next === 'always' || next.length === 0)
    return { steps, region: next === 'always' ? EVERYWHERE : NOWHERE };
  const last = steps[steps.length - 1]?.shown;
  const rest = solveFrom(last && 'kind' in last ? last : compound('or', next), context, depth + 1);
  return { steps: [...steps, ...rest.steps], region: rest.region };
}

/** -3 < 2x - 5 ≤ 1 is worked on all three parts at once, where the unknown is only in the middle. */
function solveChain(line: RelationLine, depth: number): Charted {
  const { relation: chain, context } = line;
  const [low, middle, high, extra] = chain.sides;
  const [first = '=', second = '='] = chain.signs;
  const isCentred = low && middle && high && !extra && line.has(middle) && !line.has(low) && !line.has(high);
  const isLinear = isCentred && line.blocks.every((block) => block.kind === 'variable');
  const next = isLinear ? (workOutNumbers(line) ?? isolateBlock(line)) : null;
  if (next) return follow(next, context, depth);
  if (isCentred && middle.kind === 'variable') {
    const region = intersection(ray(reversed(first), low), ray(second, high));
    const isMirrored = isSameLine(mirrored(chain), describe(region, context.unknown));
    const said = remark(isMirrored ? INEQUALITIES.smallerFirst : INEQUALITIES.both, isEmpty(region));
    return ending(chain, [], region, context, said);
  }
  const split = rewrite(step(INEQUALITIES.splitChain, compound('and', linksOf(chain))));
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
  const line = new RelationLine(statement, context);
  if (statement.signs.length > 1) return solveChain(line, depth);
  if (line.sign === '=') return solveAndCheck(statement, context, { showsChecks: false });
  const next = workOutRight(line) ?? (line.isolated?.kind === 'variable' ? null : nextInequality(line));
  if (next) return follow(next, context, depth);
  return line.isolated?.kind === 'variable'
    ? { steps: [], region: ray(line.sign, line.right) }
    : signChart(statement, context);
}

/** Solves relations in one unknown over the real numbers, alone or joined by `and` and `or`. */
export function solveInequality(statement: Statement, context: Context): Charted {
  return solveFrom(statement, { ...context, complex: false, positiveVariables: false, method: null }, 0);
}
