import {
  asInterval,
  compound,
  type Expression,
  isExpression,
  relation,
  type RelationSign,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isChain } from '../../check/reading/chain';
import { bothSigns } from '../../check/signs';
import { Undecided } from '../../check/undecided';
import { hasInfinity, hasVariable, statementsOf } from '../../core/shape';

function fromInterval(tree: Statement, letter: Expression): Statement {
  const ends = asInterval(tree);
  // The whole line is left to the reader of answers.
  if (!ends || (hasInfinity(ends.from) && hasInfinity(ends.to))) throw new Undecided();
  const [low, high] = [ends.includesFrom ? '≤' : '<', ends.includesTo ? '≤' : '<'] as const;
  if (hasInfinity(ends.from)) return relation(letter, high, ends.to);
  if (hasInfinity(ends.to)) return relation(ends.from, low, letter);
  return { kind: 'relation', sides: [ends.from, letter, ends.to], signs: [low, high] };
}

function isListOfEquations(parts: readonly Statement[]): boolean {
  return parts.flatMap(statementsOf).every((part) => part.kind === 'relation' && isChain(part));
}

/** A line as a student means it: x = ±2, "x = 1, x = 3" and "x = 1 or 3" each offer a choice. */
export function withChoices(line: Statement): Statement {
  if (line.kind !== 'compound')
    return compound(line.kind === 'relation' && line.signs[0] === '≠' ? 'and' : 'or', bothSigns(line));
  let subject: readonly [Expression, RelationSign] | undefined;
  const parts = line.parts.map((part) => {
    if (part.kind === 'relation')
      subject = [part.sides[0] as Expression, part.signs[part.signs.length - 1] ?? '='];
    return withChoices(subject && isExpression(part) ? relation(...subject, part) : part);
  });
  const isChoice = isListOfEquations(parts) && variablesOf(line).length === 1;
  return compound(isChoice || line.joiner === 'union' ? 'or' : line.joiner, parts);
}

/** A line as a condition on the unknown: {1, 3} lists its values, and [1, 3) is 1 ≤ x < 3. */
export function asCondition(line: Statement, unknown: string): Statement {
  const letter = variable(unknown);
  if (isExpression(line)) {
    if (hasVariable(line)) throw new Undecided();
    return relation(letter, '=', line);
  }
  if (line.kind === 'relation') return line;
  if (line.kind === 'list') {
    if (line.items.length === 0) throw new Undecided();
    return compound(
      'or',
      line.items.map((item) => asCondition(item, unknown)),
    );
  }
  if (line.kind !== 'compound') return fromInterval(line, letter);
  const parts = line.parts.map((part, at) =>
    at > 0 && isExpression(part) ? part : asCondition(part, unknown),
  );
  return { ...line, parts };
}

/** "= 4" under "x = 8/2" is x = 4. Before a whole equation, "=" is often written for "so". */
export function continued(before: Statement | undefined, line: Statement, sign: RelationSign): Statement {
  const [subject] = before
    ? statementsOf(before).flatMap((part) => (part.kind === 'relation' ? part.sides : []))
    : [];
  if (subject && isExpression(line)) return relation(subject, sign, line);
  return subject && line.kind === 'relation' && !hasVariable(line)
    ? { kind: 'relation', sides: [subject, ...line.sides], signs: [sign, ...line.signs] }
    : line;
}

/** x = 8/2 = 4 is two lines in one: x = 8/2, and then x = 4. */
export function stagesOf(line: Statement): Statement[] {
  const isStaged = (part: Statement): boolean =>
    part.kind === 'relation' &&
    isChain(part) &&
    part.sides.every((side, at) => hasVariable(side) === (at === 0));
  const at = (part: Statement, stage: number): Statement => {
    if (part.kind === 'compound') return { ...part, parts: part.parts.map((each) => at(each, stage)) };
    if (part.kind !== 'relation' || !isStaged(part)) return part;
    const place = Math.min(stage, part.signs.length - 1);
    return relation(
      part.sides[0] as Expression,
      part.signs[place] ?? '=',
      part.sides[place + 1] as Expression,
    );
  };
  const lengths = statementsOf(line).map((part) =>
    part.kind === 'relation' && isStaged(part) ? part.signs.length : 1,
  );
  return Array.from({ length: Math.max(...lengths) }, (_, stage) => at(line, stage));
}

/** With "=" for each "≈"; the same object if it has none. */
export function asExact(line: Statement): Statement {
  if (!statementsOf(line).some((part) => part.kind === 'relation' && part.signs.includes('≈'))) return line;
  if (line.kind === 'compound') return { ...line, parts: line.parts.map(asExact) };
  return line.kind === 'relation'
    ? { ...line, signs: line.signs.map((sign) => (sign === '≈' ? '=' : sign)) }
    : line;
}
