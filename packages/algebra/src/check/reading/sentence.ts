import { isExpression } from '@algebra-photo-solver/notation';
import type { AnswerOf, NamedValue } from '../../answers/answer';
import { Refuted, Undecided } from '../undecided';
import { isChain, oneValueIn } from './chain';
import { treeIn } from './text';
import { isMeasure, wordsOf } from './units';

const AMOUNT = /(?:≈ ?)?[-−]?[$£€₹]?[√π]?\.?\d(?:[\d/√π]|[.,](?=\d)| (?=\d+\/)| ?[=≈] ?[-−]?[$£€₹]?(?=\d))*/g;
const FILLERS = wordsOf('the a an is are was were be will of there it he she they has have had each in =');

interface Clause {
  readonly amount: string;
  readonly words: readonly string[];
}

function clausesOf(text: string): Clause[] {
  const clauses: Clause[] = [];
  let waiting = '';
  for (const piece of text.split(/[;\n]|, |\. | and /)) {
    const [amount, another] = piece.match(AMOUNT) ?? [];
    if (another !== undefined) throw new Undecided();
    waiting += ` ${piece.replace(AMOUNT, (found) => ` ${found.replace(/[^$£€₹]/g, '')} `)}`;
    if (amount === undefined) continue;
    clauses.push({ amount: amount.replace(/[$£€₹]/g, ''), words: wordsOf(waiting) });
    waiting = '';
  }
  if (waiting.trim() !== '') throw new Undecided();
  return clauses;
}

function valueFor(like: NamedValue, { amount, words }: Clause, known: readonly string[]): NamedValue {
  const own = wordsOf(`${like.unit} ${like.name}`);
  const strangers = words.filter((word) => !own.includes(word));
  if (strangers.some(isMeasure) && !words.includes(own[0] ?? '')) throw new Refuted();
  if (strangers.some((word) => isMeasure(word) || !known.includes(word))) throw new Undecided();
  const tree = treeIn(`x ${amount.startsWith('≈') ? '' : '= '}${amount}`, []);
  if (isExpression(tree) || tree.kind !== 'relation' || !isChain(tree)) throw new Undecided();
  return { ...like, value: oneValueIn({ sides: tree.sides.slice(1), signs: tree.signs }) };
}

/**
 * A story's answer: one amount for each quantity, told apart by name or else by order.
 * Its other words must be those of our own answer, so "not 5 cm" and "the width is 8 cm" get no verdict.
 */
export function readSentence(text: string, like: AnswerOf<'sentence'>): AnswerOf<'sentence'> {
  const names = like.values.map(({ name }) => name);
  // A number in a name, as in "the 20% solution", is no amount.
  const spelt = (words: string): string =>
    names.reduce(
      (current, name) =>
        current.replace(
          name,
          name.replace(/\d/g, (digit) => 'qwzxjkvyfb'[Number(digit)] ?? ''),
        ),
      words,
    );
  const values = like.values.map((value) => ({ ...value, name: spelt(value.name) }));
  const clauses = clausesOf(spelt(text));
  if (clauses.length !== values.length || clauses.length === 0) throw new Undecided();
  const marks = values.map(({ name, unit }) => wordsOf(`${name} ${unit}`));
  const isOnly = (word: string, place: number): boolean =>
    !FILLERS.includes(word) && marks.every((words, other) => words.includes(word) === (other === place));
  const places = clauses.map(({ words }, order) => {
    const named = values.flatMap((_, place) => (words.some((word) => isOnly(word, place)) ? [place] : []));
    if (named.length > 1) throw new Undecided();
    return named[0] ?? order;
  });
  const known = [...FILLERS, ...wordsOf(like.text.replace(AMOUNT, ' '))];
  const read = values.map((value, place) => {
    const clause = clauses[places.indexOf(place)];
    if (!clause) throw new Undecided();
    return { ...valueFor(value, clause, known), name: names[place] ?? '' };
  });
  return { kind: 'sentence', text, values: read };
}
