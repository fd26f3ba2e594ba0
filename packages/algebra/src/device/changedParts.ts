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

function newParts(before: Statement | undefined, after: Statement): readonly Expression[] {
  if (before && print(before) === print(after)) return [];
  const whole = isExpression(after) ? [after] : childrenOf(after);
  if (!before) return whole;
  if (piecesOf(before).some((piece) => print(piece) === print(after))) return [];
  const isAlike = before.kind === after.kind && piecesOf(after).length > 0;
  const [gone, added] = unmatched(isAlike ? piecesOf(before) : [before], piecesOf(after));
  if (gone.length === added.length && isAlike)
    return added.flatMap((piece, place) => newParts(gone[place], piece));
  if (after.kind === 'compound')
    return added.flatMap((piece) => newParts(isAlike ? undefined : before, piece));
  return added.length === piecesOf(after).length
    ? whole
    : added.flatMap((piece) => newParts(undefined, piece));
}

/**
 * The outermost parts of a step's `tree` that differ from the line before, to highlight. None where the whole line
 * is new, since that would point at nothing.
 */
export function changedParts(previousMath: string, tree: Statement): Set<Expression> {
  const imaginary = nodesOf(tree).some((node) => node.kind === 'constant' && node.name === 'i');
  const previous = parse(previousMath, { imaginary });
  if (!previous.ok || (previous.tree.kind !== tree.kind && tree.kind === 'enclosure')) return new Set();
  const parts = new Set(newParts(previous.tree, tree));
  const isCheckLine = !isExpression(tree) && hasVariable(previous.tree) && !hasVariable(tree);
  const isAllNew = (isExpression(tree) ? [tree] : childrenOf(tree)).every((part) => parts.has(part));
  return isCheckLine || isAllNew ? new Set() : parts;
}
