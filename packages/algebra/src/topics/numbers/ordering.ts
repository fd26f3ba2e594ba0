import { floorRoot } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  number,
  power,
  type Relation,
  relation,
  sameTree,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { decimalTree } from '../../answers/values';
import { allOf, holdsAt, ofKind, rightIf, sameSequence } from '../../check/kit';
import { refuse } from '../../core/decline';
import { numeralValue } from '../../core/numbers';
import { rounded } from '../../core/rounding';
import { aside, type Step } from '../../steps/step';
import { compare, rationalOf } from '../../toolkit';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';

const PLACES = [3, 6, 9];

function rising(...sides: readonly Expression[]): Relation {
  return { kind: 'relation', sides, signs: sides.slice(1).map(() => '<') };
}

/** Each as a decimal, with enough places to tell them apart. */
function asDecimals(trees: readonly Expression[]): Step[] {
  const tables = PLACES.map((digits) =>
    trees.map((tree) => rounded(tree, { digits, counted: 'places', unit: null })),
  );
  const decimals =
    tables.find((table) => new Set(table.map(({ text }) => Number(text))).size === trees.length) ??
    tables[0] ??
    [];
  return trees.flatMap((tree, at) => {
    const { text = '0', isExact = true } = decimals[at] ?? {};
    return numeralValue(tree)
      ? []
      : aside(RULES.toDecimal, relation(tree, isExact ? '=' : '≈', decimalTree(text)), tree);
  });
}

export function orderExercise(trees: readonly Expression[], isFalling: boolean): Exercise {
  return {
    type: 'other',
    work() {
      const items = [...trees]
        .sort((a, b) => (isFalling ? compare(b, a) : compare(a, b)))
        .map((exact) => ({ exact }));
      const answer: Answer = { kind: 'list', items, isOrdered: true };
      return {
        title: 'Ordering numbers',
        steps: [...asDecimals(trees), aside(RULES.inOrder, { answer }, isFalling ? 'largest' : 'smallest')],
        answer,
      };
    },
    // Each number goes after as many others as the checker finds on that side of it.
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) => {
        const placeOf = (tree: Expression): number =>
          trees.filter((other) => holdsAt(relation(other, isFalling ? '>' : '<', tree)) === 'right').length;
        return sameSequence(
          items,
          trees
            .map((tree) => ({ tree, place: placeOf(tree) }))
            .sort((a, b) => a.place - b.place)
            .map(({ tree }) => tree),
        );
      }),
  };
}

/** The whole numbers on each side of a root. */
export function betweenExercise(tree: Expression): Exercise | null {
  const radicand = tree.kind === 'root' ? rationalOf(tree.radicand) : null;
  const index = tree.kind === 'root' && tree.index ? rationalOf(tree.index)?.toNumber() : 2;
  if (
    tree.kind !== 'root' ||
    !radicand ||
    radicand.isNegative() ||
    !index ||
    !Number.isInteger(index) ||
    index < 2
  )
    return null;
  return {
    type: 'root',
    work() {
      const low = floorRoot(radicand.floor(), index);
      if (radicand.root(index)?.isInteger()) refuse(`This root is exactly ${low}.`);
      const [below, above] = [low, low + 1n].map((whole) => power(number(whole), number(index))) as [
        Expression,
        Expression,
      ];
      const found = rising(number(low), tree, number(low + 1n));
      const steps = [
        aside(
          RULES.nearestPowers,
          rising(below, tree.radicand, above),
          low ** BigInt(index),
          (low + 1n) ** BigInt(index),
        ),
        aside(RULES.takeRoots, found),
      ];
      return { title: 'Estimating a root', steps, answer: { kind: 'equation', equations: [found] } };
    },
    check: (answer) =>
      ofKind(answer, 'equation', ({ equations: [found] }) => {
        const [low, middle, high] = found?.kind === 'relation' ? found.sides : [];
        const [from, to] = [low, high].map((side) => side && rationalOf(side));
        if (!found || !middle || !from || !to || !sameTree(middle, tree)) return 'unknown';
        return allOf([holdsAt(found), rightIf(from.isInteger() && to.subtract(from).isOne())]);
      }),
  };
}
