import {
  childrenOf,
  type Expression,
  isExpression,
  nodesOf,
  parse,
  print,
  type Statement,
} from '@algebra-photo-solver/notation';

import { hasVariable } from '../core/shape';

function piecesOf(tree: Statement): readonly Statement[] {
  return tree.kind === 'compound' ? tree.parts : childrenOf(tree);
}

/** The pieces of each list that the other lacks. */
function unmatched(before: readonly Statement[], after: readonly Statement[]): [Statement[], Statement[]] {
  const gone = before.map((piece) => ({ piece, text: print(piece) }));
  const added = after.filter((piece) => {
    const text = print(piece);
    const place = gone.findIndex((old) => old.text === text);
    if (place >= 0) gone.splice(place, 1);
    return place < 0;
  });
  return [gone.map(({ piece }) => piece), added];
}

function isAlike(before: Statement, after: Statement): boolean {
  if (before.kind === 'product' && after.kind === 'product') return before.explicit === after.explicit;
  return before.kind === after.kind && piecesOf(after).length > 0;
}

/** Whether it is what is left of a sum or of a list of lines, which is then no news. */
function survives(before: Statement, after: Statement): boolean {
  const isList = before.kind === 'compound' || (before.kind === 'sum' && hasVariable(after));
  return isList && piecesOf(before).some((piece) => print(piece) === print(after));
}

function newParts(before: Statement | undefined, after: Statement): readonly Expression[] {
  const whole = isExpression(after) ? [after] : childrenOf(after);
  if (!before) return whole;
  if (print(before) === print(after) || survives(before, after)) return [];
  const alike = isAlike(before, after);
  const [gone, added] = unmatched(alike ? piecesOf(before) : [before], piecesOf(after));
  if (alike && gone.length === added.length)
    return added.flatMap((piece, place) => newParts(gone[place], piece));
  // One equation that splits into cases is compared with each of them.
  if (after.kind === 'compound' && before.kind === 'relation')
    return added.flatMap((piece) => newParts(before, piece));
  const isAllNew = added.length === piecesOf(after).length || (!alike && added.length === 0);
  return isAllNew ? whole : added.flatMap((piece) => newParts(undefined, piece));
}

/**
 * The outermost parts of a step's `tree` that differ from the line before, to highlight. None where the whole line
 * is new, since that would point at nothing.
 */
export function changedParts(previousMath: string, tree: Statement): Set<Expression> {
  const imaginary = nodesOf(tree).some((node) => node.kind === 'constant' && node.name === 'i');
  const previous = parse(previousMath, { imaginary });
  if (!previous.ok || (previous.tree.kind !== tree.kind && tree.kind === 'interval')) return new Set();
  const parts = new Set(newParts(previous.tree, tree));
  const isCheckLine = !isExpression(tree) && hasVariable(previous.tree) !== hasVariable(tree);
  const isAllNew = (isExpression(tree) ? [tree] : childrenOf(tree)).every((part) => parts.has(part));
  // A check has no letters, so neither it nor the line after it goes on from the one before.
  return isCheckLine || isAllNew ? new Set() : parts;
}
