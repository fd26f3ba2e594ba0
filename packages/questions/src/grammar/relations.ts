import { isExpression, print, relation, type RelationSign } from '@algebra-photo-solver/notation';
import { sortOf } from '../words/sorts';
import type { Token } from '../words/tokens';
import { unknownsOf } from './lines';

const SIGNS: readonly (readonly [RegExp, RelationSign])[] = [
  [/^(?:is|equals|is equal to|is the same as)$/, '='],
  [/^is (?:less than or equal to|at most|no more than)$/, '≤'],
  [/^is (?:greater than or equal to|at least|no less than)$/, '≥'],
  [/^is less than$/, '<'],
  [/^is (?:greater|more) than$/, '>'],
];

function isBreak(token: Token | undefined): boolean {
  return (
    token === undefined || token.kind === 'stop' || token.kind === 'comma' || /^(?:if|and)$/.test(token.text)
  );
}

/** "The sum of x and 7 is 15" as one piece of maths, where that is a whole clause. */
export function withWordedRelation(tokens: readonly Token[]): readonly Token[] {
  for (const [from, left] of tokens.entries()) {
    if (left.kind !== 'maths' || !left.isWorded) continue;
    const to = tokens.findIndex(({ kind }, at) => at > from && kind !== 'word');
    const words = tokens.slice(from + 1, to).map(({ text }) => text);
    const [, sign] = SIGNS.find(([said]) => said.test(words.join(' ').replace(/ the$/, ''))) ?? [];
    const [before, right] = [tokens[from - (tokens[from - 1]?.text === 'the' ? 2 : 1)], tokens[to]];
    if (!sign || right?.kind !== 'maths' || right.fault || !isBreak(before) || !isBreak(tokens[to + 1]))
      continue;
    if (!isExpression(left.tree) || !isExpression(right.tree) || unknownsOf([left.tree]).length === 0)
      continue;
    const tree = relation(left.tree, sign, right.tree);
    const joined: Token = { ...left, text: print(tree), end: right.end, tree, sort: sortOf(tree) };
    return [...tokens.slice(0, from), joined, ...tokens.slice(to + 1)];
  }
  return tokens;
}
