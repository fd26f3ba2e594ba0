import { listed } from '../../core/listed';
import { EXPLANATIONS, type RuleId } from './explanations';
import { type Mention, type Move, phrasesOf } from './rule';
import type { Site } from './site';

export interface Match {
  readonly site: Site;
  readonly moves: readonly Move[];
}

const LONGEST_DETAIL = 130;

const ARITHMETIC: readonly string[] = [
  'add',
  'subtract',
  'addInTurn',
  'multiply',
  'divide',
] satisfies RuleId[];

/** Where the order of operations is the reason for doing this part now, the sentence that says so. */
export function reasonForOrder({ site, moves }: Match): string {
  if (!ARITHMETIC.includes(moves[0]?.rule ?? '')) return '';
  let group = site;
  while (group.parent?.depth === site.depth) group = group.parent;
  const holder = group.parent?.node;
  if (!holder)
    return group !== site && group.node.kind === 'sum'
      ? 'Multiplying and dividing come before adding and subtracting. '
      : '';
  if (holder.kind === 'fraction')
    return 'The fraction bar groups like parentheses, so work above and below it first. ';
  if (holder.kind === 'root') return 'Work under the root first. ';
  if (holder.kind === 'power' && holder.exponent === group.node) return 'Work in the exponent first. ';
  return `Work inside the ${holder.kind === 'call' && holder.name === 'abs' ? 'bars' : 'parentheses'} first. `;
}

/** The explanation of one line of a rule's working, naming the numbers of every place where it was applied. */
export function explain(matches: readonly Match[], line: number, brief: boolean): string {
  const [first] = matches;
  const rule = first?.moves[line]?.rule;
  if (!first || !rule) return '';
  const mention = ({ site, moves }: Match, name: string): Mention | undefined => {
    const after = moves[brief ? moves.length - 1 : line]?.result ?? site.node;
    return name === 'changes'
      ? [moves[line - 1]?.result ?? site.node, after]
      : moves[line]?.about[Number(name)];
  };
  const filled = (text: string): string =>
    text.replace(/\{(\w+)\}/g, (_, name: string) =>
      listed(
        [...new Set(matches.flatMap((match) => phrasesOf(mention(match, name) ?? { all: [] })))].filter(
          Boolean,
        ),
      ),
    );
  const sentence = EXPLANATIONS[rule].replace(/\[(.*?)\]/g, (_, detail: string) => {
    const text = filled(detail);
    return text.length > LONGEST_DETAIL ? '' : text;
  });
  return filled(sentence);
}
