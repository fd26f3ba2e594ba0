import {
  nodesOf,
  relation,
  type Relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, Worked } from '../../answers/answer';
import { valueOf } from '../../answers/values';
import { Decline } from '../../core/decline';
import { insideBars, isEquation, statementsOf } from '../../core/shape';
import { familyOf } from '../../solving/family';
import { type Context, RelationLine } from '../../solving/line';
import { intervalNotation, isScattered, type Region } from '../../solving/region';
import { isolateBlock } from '../../solving/rules/isolate';
import { aside, type Step } from '../../steps/step';
import { INEQUALITIES } from './rulebook';
import { solveInequality } from './solver';

function titleOf(statement: Statement, context: Context): string {
  if (statementsOf(statement).every(isEquation)) return 'Equations';
  if (nodesOf(statement).some(insideBars)) return 'Absolute value inequality';
  if (statement.kind !== 'relation' || statement.signs.length > 1) return 'Compound inequality';
  return `${familyOf(new RelationLine(statement, context))} inequality`;
}

function intervalStep(region: Region): Step {
  const decimals = region.points.flatMap((point) => {
    const { decimal } = valueOf(point);
    return decimal ? relation(point, '≈', decimal.tree) : [];
  });
  return aside(
    INEQUALITIES.intervals,
    intervalNotation(region),
    region.at.includes(true),
    region.at.includes(false),
    { all: decimals },
  );
}

/** 2x + 3y < 6 for y. */
function rearranged(statement: Statement, context: Context): Worked {
  const steps: Step[] = [];
  for (let current = statement; current.kind === 'relation' && current.signs.length === 1;) {
    const line = new RelationLine(current, context);
    if (line.isolated?.kind === 'variable')
      return { title: 'Linear inequality', steps, answer: { kind: 'equation', equations: [current] } };
    const moved = isolateBlock(line);
    const next: Relation | undefined = moved?.next === 'always' ? undefined : moved?.next[0];
    if (!moved || !next) break;
    steps.push(...moved.steps);
    current = next;
  }
  throw new Decline(
    'unsupported',
    'With more than one letter, only an equation or a single linear inequality can be solved.',
  );
}

export function workInequality(statement: Statement, context: Context): Worked {
  if (variablesOf(statement).length > 1) return rearranged(statement, context);
  const { steps, region } = solveInequality(statement, context);
  const { unknown } = context;
  const areRoots = isScattered(region) && statementsOf(statement).every(isEquation);
  const answer: Answer = areRoots
    ? { kind: 'roots', unknown, roots: region.points.map((point) => valueOf(point)) }
    : { kind: 'region', unknown, region };
  const shown = isScattered(region) || steps.length === 0 ? steps : [...steps, intervalStep(region)];
  return { title: titleOf(statement, context), steps: shown, answer };
}
