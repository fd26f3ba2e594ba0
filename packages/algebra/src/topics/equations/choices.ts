import type { Method } from '@algebra-photo-solver/questions';
import { Polynomial } from '../../core/polynomial';
import type { RelationLine } from '../../solving/line';
import { splits } from '../../solving/rules/polynomial';
import { perfectSquareOnTheLeft, quadraticOf } from '../../solving/rules/quadratic';

/** The one used without a note comes first. */
export function quadraticMethods(line: RelationLine): Method[] {
  const [, middle] = quadraticOf(line) ?? [];
  if (!middle) return [];
  const isSquare =
    (line.blocks.length === 1 && line.blocks[0]?.kind === 'power') || perfectSquareOnTheLeft(line) !== null;
  const applies: readonly (readonly [Method, boolean])[] = [
    ['square-roots', isSquare],
    ['factoring', splits(line, line.polynomial() ?? Polynomial.ONE)],
    ['quadratic-formula', true],
    ['completing-the-square', !isSquare && !middle.isZero()],
  ];
  return applies.filter(([, does]) => does).map(([method]) => method);
}
