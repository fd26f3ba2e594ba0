import { nodesOf, print, type Relation, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { withApproximation } from '../../core/constants';
import { Decline } from '../../core/decline';
import { listed } from '../../core/listed';
import { numberValue } from '../../core/numbers';
import { type Context, Line } from '../../solving/line';
import { aside, lineText, type Move } from '../../solving/moves';
import { insideBars } from '../../solving/rules/absolute';
import { isolateBlock } from '../../solving/rules/isolate';
import { familyOf } from '../../solving/family';
import type { Solution } from '../equations/workEquation';
import { describe, intervalNotation, isScattered, type Region } from '../../solving/region';
import { solveInequality } from './solver';

function topicOf(statement: Statement, context: Context): string {
  if (nodesOf(statement).some(insideBars)) return 'Absolute value inequality';
  if (statement.kind !== 'relation' || statement.signs.length > 1) return 'Compound inequality';
  return `${familyOf(new Line(statement, context))} inequality`;
}

function intervalMove(region: Region): Move[] {
  if (isScattered(region)) return [];
  const marks = [
    ...(region.at.includes(true) ? ['a square bracket includes its end'] : []),
    ...(region.at.includes(false) ? ['a parenthesis leaves its end out'] : []),
  ];
  const irrational = region.points
    .filter((point) => !numberValue(point))
    .map((point) => withApproximation(point));
  const sentences = [
    `This is the solution in interval notation${marks.length > 0 ? `, where ${listed(marks)}` : ''}`,
    ...(irrational.length > 0 ? [`As decimals, ${listed(irrational)}`] : []),
  ];
  return [aside(intervalNotation(region), sentences.join('. '))];
}

/** 2x + 3y < 6 for y. */
function rearranged(statement: Statement, context: Context): Solution {
  const moves: Move[] = [];
  for (let current = statement; current.kind === 'relation' && current.signs.length === 1;) {
    const line = new Line(current, context);
    if (line.isolated?.kind === 'variable')
      return { topic: 'Linear inequality', moves, answer: print(current) };
    const step = isolateBlock(line);
    const next: Relation | undefined = step?.next === 'always' ? undefined : step?.next[0];
    if (!step || !next) break;
    moves.push(...step.moves);
    current = next;
  }
  throw new Decline(
    'unsupported',
    'With more than one letter, only an equation or a single linear inequality can be solved.',
  );
}

export function workInequality(statement: Statement, context: Context): Solution {
  if (variablesOf(statement).length > 1) return rearranged(statement, context);
  const { moves, region } = solveInequality(statement, context);
  return {
    topic: topicOf(statement, context),
    moves: [...moves, ...intervalMove(region)],
    answer: lineText(describe(region, context.unknown)),
  };
}
