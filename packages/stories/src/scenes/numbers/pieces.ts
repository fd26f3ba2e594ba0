import { type Expression, type Relation } from '@algebra-photo-solver/notation';
import { quoted } from '../../grammar/clauses';
import { type Piece, withOthers } from '../../grammar/passage';
import { has, without } from '../../grammar/pattern';
import type { Rule } from '../../grammar/phrases';
import { Model } from '../../model';
import { LARGE, SMALL } from '../cast';

type Rules = readonly Rule<Expression | readonly (Expression | Relation)[]>[];

/** Ways to bring the numbers in, which state nothing. */
export const INTRODUCTIONS: Rules = [
  [
    '( there be / be there / consider|take / <who> have / i am / ( <who> / NOUN )? be? think of ) ( <name> / <set> )',
    () => [],
  ],
  ['^ of|for|in|given? ( <name> / <set> ) be?', () => []],
];

/** Puts each statement among the facts, and each question among what is asked. */
export function record(model: Model, pieces: readonly Piece[], all: readonly Expression[]): void {
  const earlier: (Expression | Relation)[] = [];
  const asked = new Map<string, Expression>();
  for (const { words, trees } of pieces) {
    // "Find two numbers whose sum is 9. What is the larger?" asks only for the larger.
    if (
      trees.some(({ kind }) => kind !== 'relation') &&
      asked.size === all.length &&
      trees.length === 1 &&
      all.length > 1
    )
      asked.clear();
    for (const tree of trees.map((each) => withOthers(each, all, earlier))) {
      if (tree.kind === 'relation') model.facts.push({ relation: tree, source: words });
      else {
        const phrase = quoted(
          model.story,
          without(
            words,
            '( ^ ( what|which ( will|would|do / will|would? be ) / find|determine|calculate ) / ( be|equal / equal to )? .|:* $ )',
          ),
        ).toLowerCase();
        const isNamed = tree.kind === 'variable' && !(trees.length === 1 && has(words, `${SMALL}|${LARGE}`));
        asked.set(
          isNamed
            ? tree.name
            : has(words, '^ increase|decrease|reduce|add|subtract|multiply|divide|double')
              ? 'the result'
              : phrase,
          tree,
        );
      }
      earlier.push(tree);
    }
  }
  for (const [label, tree] of asked) model.asked.push({ label, tree });
}
