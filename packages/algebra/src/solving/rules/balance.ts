import { type Expression, print, type Relation } from '@algebra-photo-solver/notation';
import { listed } from '../../core/listed';
import { opposite, termsOf } from '../../core/shape';
import { type Line, replaceParts } from '../line';
import { type Move, move, type Rewrite, rewrite } from '../moves';
import { joinTerms } from '../terms';
import { isOrdering, reversed } from '../values';

/** "Subtract 3 from both sides" for the term 3, and "Add 2x to both sides" for -2x. */
export function removal(terms: readonly Expression[], bothSides = 'both sides'): string {
  const added = terms.filter((term) => term.kind === 'negate').map(opposite);
  const subtracted = terms.filter((term) => term.kind !== 'negate');
  const [plus, minus] = [print(joinTerms(added)), print(joinTerms(subtracted))];
  if (subtracted.length === 0) return `Add ${plus} to ${bothSides}`;
  return `Subtract ${minus} from ${bothSides}${added.length > 0 ? ` and add ${plus}` : ''}`;
}

/** Takes the terms away from every side. Null if a side is no polynomial in the line's atoms. */
export function subtractTerms(
  line: Line,
  terms: readonly Expression[],
  purpose: string,
  held?: Expression,
): Move | null {
  const taken = line.polynomialOf(joinTerms(terms), held);
  const sides = line.sides.flatMap((side) => {
    const polynomial = taken && line.polynomialOf(side, held)?.sub(taken);
    return polynomial ? [line.write(polynomial)] : [];
  });
  if (!taken || sides.length < line.sides.length) return null;
  return move(line.withSides(...sides), removal(termsOf(line.write(taken)), line.bothSides), purpose);
}

/** The same statement read from the right: 3 < x is x > 3. */
export function mirrored({ sides, signs }: Relation): Relation {
  return { kind: 'relation', sides: [...sides].reverse(), signs: signs.map(reversed).reverse() };
}

export function swapSides(line: Line, purpose: string): Move {
  const note = isOrdering(line.sign) ? '. The inequality sign turns around with them' : '';
  return move(mirrored(line.relation), 'Swap the sides', purpose + note);
}

/** The move after every side was multiplied or divided by a number, which reverses an inequality if negative. */
export function scalingMove(scaled: Relation, isNegative: boolean, action: string, purpose: string): Move {
  if (!isNegative || !scaled.signs.some(isOrdering)) return move(scaled, action, purpose);
  const flipped = { ...scaled, signs: scaled.signs.map(reversed) };
  const signs = scaled.signs.length > 1 ? 'both inequality signs' : 'the inequality sign';
  return move(flipped, `${action} and reverse ${signs}, because the number is negative`);
}

/** Replaces the outermost parts that `change` gives something new for, and lists each change after `action`. */
export function rewriteParts(
  line: Line,
  action: string,
  change: (node: Expression) => Expression | null,
): Rewrite | null {
  const facts = new Set<string>();
  const changed = replaceParts(line.relation, (node) => {
    const result = change(node);
    if (result && result !== node) facts.add(`${print(node)} = ${print(result)}`);
    return result;
  });
  return facts.size > 0 ? rewrite(move(changed, `${action}: ${listed([...facts])}`)) : null;
}
