import { type Mention, type Remark, remark } from '../../steps/step';
import { type RuleName, SIMPLIFY } from '../rulebook';
import type { Move } from './rule';
import type { Site } from './site';

export interface Match {
  readonly site: Site;
  readonly moves: readonly Move[];
}

const ARITHMETIC: readonly string[] = [
  'add',
  'subtract',
  'addInTurn',
  'multiply',
  'divide',
] satisfies RuleName[];

/** Where the order of operations is the reason for doing this part now, the sentence that says so. */
export function reasonForOrder({ site, moves }: Match): Remark | null {
  if (!ARITHMETIC.includes(moves[0]?.rule ?? '')) return null;
  let group = site;
  while (group.parent?.depth === site.depth) group = group.parent;
  const holder = group.parent?.node;
  if (!holder) return group !== site && group.node.kind === 'sum' ? remark(SIMPLIFY.productsFirst) : null;
  if (holder.kind === 'fraction') return remark(SIMPLIFY.barFirst);
  if (holder.kind === 'root') return remark(SIMPLIFY.rootFirst);
  if (holder.kind === 'power' && holder.exponent === group.node) return remark(SIMPLIFY.exponentFirst);
  return remark(SIMPLIFY.insideFirst, holder.kind === 'call' && holder.name === 'abs');
}

/** What the lines `from` and up to `to` of a rule's working say, naming the numbers of every place where it was applied. */
export function explain(matches: readonly Match[], from: number, to: number): Remark {
  const mentions = matches.map(({ site, moves }): Mention[] => [
    ...(moves[from]?.about ?? []),
    [moves[from - 1]?.result ?? site.node, moves[to]?.result ?? site.node],
  ]);
  const [first = []] = mentions;
  const about =
    mentions.length > 1
      ? first.map((_, place) => ({ all: mentions.map((each) => each[place] ?? null) }))
      : first;
  return { rule: SIMPLIFY[matches[0]?.moves[from]?.rule ?? 'rearrange'], about };
}
