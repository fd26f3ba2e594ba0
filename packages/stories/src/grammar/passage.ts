import { substitute } from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, print, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import { isAmount, isIn, type Words } from '../english/token';
import { WEIGHTY } from '../english/vocabulary';
import { misread, need } from '../misread';
import type { Model } from '../model';
import { fingerprint } from '../trees';
import { type Names, Parser } from './parser';
import { has, matchesAt } from './pattern';
import type { Rule } from './phrases';
import { STATEMENTS } from './statements';

/** A stretch of a passage, with what it states or asks. */
export interface Piece {
  readonly words: Words;
  readonly trees: readonly (Expression | Relation)[];
}

/** What is asked for anyway, and talk about the problem. None of these words picks out a number or changes one. */
const TALK =
  `a|an|the|this|that|these|those|it|they|them|i|me|my|you|your|we|us|someone|somebody|anyone|anybody|all|any|each|both|such
  what|which|how|of|to|for|with|in|on|up|out|into|by|as|and|be|do|would|will|could|can|should|must|have|please|pls|plz|thanks|thank|advance|really
  find|determine|calculate|identify|name|list|give|tell|show|explain|solve|check|write|form|use|set|create|define|choose|figure|work|get|help|need|know|understand|stuck|confused|start|here|where
  number|integer|consecutive|value|possible|unknown|pair|answer|solution|equation|system|variable|step|calculation|reasoning|method|substitution|elimination
  problem|question|word|homework|math|maths|algebra|algebraic|algebraically|linear|quadratic|suitable|following`.replace(
    /\s+/g,
    '|',
  );
const OPENER =
  'what|which|how|find|determine|identify|list|tell|show|explain|solve|check|write|use|can|could|please|help|thanks|i';
const LINKS = `( ,|.|:|and|if|when|but|then|so|where|also|however|given|suppose|please|that|while|whereas / of|in|for which / such that|as
  / which|that? be such that / that? have the property that / ( in order )? from least|smallest to greatest|largest / can you / help me? / thank you / how do|would|can i|you
  / write|form|use|set|create|define|choose ${TALK}* equation|variable to?
  / ( translate _? _? _? _? and )? solve ( it|this / the equation|problem )? algebraically? to?
  / let n|x|y ( represent|be / stand for ) the? _? number / x|y represent the _ number )`;
const QUESTIONS: readonly Rule<Expression | readonly Expression[]>[] = [
  [
    `( find|determine|calculate|identify|give|name|compute|evaluate|list / solve for / what will|would|could? be )
    ( all? the? possible? ( value of|for / set|pair of ) )? what? ( <value> / <list> / <worked> / it <sole> ) ( in|of the|this|that sequence|set|series|list / among them|these / equal to )? be?`,
  ],
  [
    '( what|which <names> / which be <name> ( among them|these )? / what will|would|do <value> be|equal / what|who number? am i <one> )',
  ],
  ['what number be|do <who> ( think of / start with ) <sole>'],
];

function keyOf(pieces: readonly Piece[]): string {
  return String(pieces.flatMap(({ trees }) => trees.map(fingerprint)));
}

/**
 * Reads a whole passage as statements, questions and linking words, so that it needs no full stops.
 * A sentence with no mathematics in it is stepped over. Gives up unless there is just one way to read it.
 */
export function readPassage(
  model: Model,
  names: Names,
  rules: readonly Rule<Expression | readonly (Expression | Relation)[]>[],
): Piece[] {
  const { words, sentences } = model.story;
  const parser = new Parser(words, names);
  const idle = sentences.filter(
    (sentence) =>
      !has(sentence, 'what|find|number|integer|how|it|this|is') &&
      !sentence.some((token) => isAmount(token) || isIn(WEIGHTY, token)),
  );
  const asksForEquation = has(words, 'which|what equation|system');
  const talk: Rule<Expression[]> = [
    `( ${OPENER} / ^ ${TALK} ) ( ${TALK} / # / do|can not / no idea|clue / this one )* ( .|: / $ )`,
    (...counts) =>
      !asksForEquation &&
      counts.every((count) => names.all.length > 1 && print(count) === `${names.all.length}`)
        ? []
        : null,
  ];
  const allRules = [...STATEMENTS, ...QUESTIONS, talk, ...rules];
  const reached = new Map<number, Map<string, Piece[]>>([[0, new Map([['', []]])]]);
  let furthest = 0;
  for (let at = 0; at < words.length; at++) {
    const readings = reached.get(at);
    if (!readings) continue;
    furthest = at;
    need(readings.size < 20, words.slice(at));
    const skipped = idle.find((sentence) => sentence[0] === words[at]);
    const steps = [
      ...parser.apply<Expression | Relation>(allRules, at),
      ...matchesAt(parser, LINKS, at),
      ...(skipped ? [{ end: at + skipped.length, value: null }] : []),
    ];
    // The 3 of "find 3 consecutive integers" is not what is asked.
    const isCut = ({ end, value }: (typeof steps)[number]): boolean =>
      value?.some((tree) => variablesOf(tree).length === 0) === true &&
      !has(words.slice(end, end + 1), '.') &&
      end < words.length;
    for (const { end, value } of steps.filter((step) => step.end > at && !isCut(step))) {
      const next = reached.get(end) ?? new Map<string, Piece[]>();
      reached.set(end, next);
      for (const pieces of readings.values()) {
        const longer = value ? [...pieces, { words: words.slice(at, end), trees: value }] : pieces;
        if (!next.has(keyOf(longer))) next.set(keyOf(longer), longer);
      }
    }
  }
  const readings = [...(reached.get(words.length)?.values() ?? [])];
  // "Find two numbers whose product is 8" could also end after "is": the reading with the fewest parts is meant.
  const size = (pieces: readonly Piece[]): number => pieces.filter(({ trees }) => trees.length > 0).length;
  const [best = misread(words.slice(furthest)), rival] = readings.sort((a, b) => size(a) - size(b));
  need(
    !rival || size(rival) > size(best),
    best.find((piece, place) => keyOf([piece]) !== keyOf(rival?.slice(place, place + 1) ?? []))?.words,
  );
  best.forEach((piece) => model.place(piece.words));
  return best;
}

/** Settles "the other" as whichever members the trees do not already name, or else those before them did not. */
export function withOthers<Tree extends Expression | Relation>(
  tree: Tree,
  all: readonly Expression[],
  earlier: readonly (Expression | Relation)[],
): Tree {
  const wanted = variablesOf(tree).filter((name) => name.startsWith('other'));
  if (wanted.length === 0) return tree;
  const unnamed = (trees: readonly (Expression | Relation)[]): Expression[] =>
    all.filter((member) => !trees.some((each) => variablesOf(each).includes(variablesOf(member)[0] ?? '')));
  const others =
    [[tree], [tree, ...earlier.slice(-1)], [tree, ...earlier]]
      .map(unnamed)
      .find(({ length }) => length === wanted.length) ?? (all.length === 2 ? all.slice(1) : misread());
  return substitute(
    tree,
    Object.fromEntries(wanted.map((name, place) => [name, others[place] as Expression])),
  ) as Tree;
}
