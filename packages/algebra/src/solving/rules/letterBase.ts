import {
  type Expression,
  fraction,
  number,
  power,
  product,
  sameTree,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { contains, involves, keyOf } from '../../core/shape';
import { isOne, ONE, partsOf, signed } from '../../core/term';
import { step } from '../../steps/step';
import { type RelationLine } from '../line';
import { type Rewrite, rewrite } from '../rewrite';
import { SOLVE } from '../sentences/equations';
import { simplest } from '../values';

/** The exponent that makes `tree` a power of `base`: x^5 × √x gives 5 + 1/2. Null if it is made of anything else. */
function exponentIn(tree: Expression, base: Expression): Expression | null {
  if (keyOf(tree) === keyOf(base)) return ONE;
  if (isOne(tree)) return number(0);
  if (tree.kind === 'power' || tree.kind === 'root') {
    const inner = exponentIn(tree.kind === 'power' ? tree.base : tree.radicand, base);
    return (
      inner &&
      (tree.kind === 'power'
        ? product([inner, tree.exponent], true)
        : fraction(inner, tree.index ?? number(2)))
    );
  }
  const { negative, above, below } = partsOf(tree, true);
  if (negative || above.length + below.length < 2) return null;
  const exponents = [...above, ...below].flatMap((factor, at) => {
    const exponent = exponentIn(factor, base);
    return exponent ? [signed(at >= above.length, exponent)] : [];
  });
  return exponents.length < above.length + below.length ? null : sum(exponents);
}

/** x^5 × x^7 = x^m becomes x^12 = x^m, and that becomes 12 = m. */
export function equateLetterPowers(line: RelationLine): Rewrite | null {
  const [block] = line.blocks;
  const isExponential = block && contains(block, (node) => node.kind === 'power' && line.has(node.exponent));
  const [name, another] = isExponential
    ? variablesOf(line.relation).filter((letter) => letter !== line.unknown)
    : [];
  if (!name || another) return null;
  const base = variable(name);
  const written = line.sides.flatMap((side) => exponentIn(side, base) ?? []);
  if (written.length < 2 || written.some((exponent) => involves(exponent, name))) return null;
  const exponents = written.map((exponent) => simplest(exponent, line.context));
  const joined = line.withSides(...exponents.map((exponent) => power(base, exponent)));
  const equated = step(SOLVE.equalExponents, line.withSides(...exponents), name);
  return sameTree(joined, line.relation)
    ? rewrite(equated)
    : rewrite(step(SOLVE.onePower, joined, name), equated);
}
