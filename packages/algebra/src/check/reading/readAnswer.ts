import {
  compound,
  isExpression,
  number,
  sameTree,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, AnswerOf, Value } from '../../answers/answer';
import { treeOf, wordAnswer } from '../../answers/values';
import { Undecided } from '../undecided';
import { expressionIn, readList, readRatio, readValue } from './amounts';
import { splitParts } from './parts';
import { readPoints } from './points';
import { readSentence } from './sentence';
import { readSolutions } from './solutions';
import { respelled, treeIn } from './text';
import { NO_SOLUTION, wordIn } from './words';

const MAX_LENGTH = 2000;

/** The letters that an answer is written in. */
function lettersOf(answer: Answer): string[] {
  const among = (trees: readonly Statement[]): string[] => trees.flatMap(variablesOf);
  switch (answer.kind) {
    case 'value':
      return among([treeOf(answer.value)]);
    case 'roots':
      return [answer.unknown, ...among(answer.roots.map(treeOf))];
    case 'region':
      return [answer.unknown, ...among(answer.region.points)];
    case 'points':
      return [...(answer.letters ?? ['x', 'y'])];
    case 'equation':
      return among(answer.equations);
    case 'function':
      return among([answer.named, answer.formula]);
    case 'list':
      return among(answer.items.map(treeOf));
    default:
      return [];
  }
}

function partsOf(tree: Statement): readonly Statement[] {
  const isListed = tree.kind === 'compound' && tree.joiner !== 'union';
  return isListed ? tree.parts.flatMap(partsOf) : [tree];
}

function readEquations(text: string, like: AnswerOf<'equation'>, letters: readonly string[]): Answer {
  const tree = treeIn(text, letters);
  const equations = like.equations.some(({ kind }) => kind === 'compound') ? [tree] : partsOf(tree);
  if (equations.some(isExpression)) throw new Undecided();
  return { kind: 'equation', equations };
}

function readFunction(text: string, like: AnswerOf<'function'>, letters: readonly string[]): Answer {
  const [first, ...conditions] = partsOf(treeIn(text, letters));
  const isDefinition = first?.kind === 'relation' && first.signs.join() === '=';
  const [named, formula] = isDefinition ? first.sides : [like.named, first];
  const isNamed = named && (sameTree(named, like.named) || (named.kind === 'variable' && named.name === 'y'));
  if (!isNamed || !formula || !isExpression(formula) || conditions.some(isExpression)) throw new Undecided();
  const where = conditions.length > 0 ? compound('and', conditions) : undefined;
  return { kind: 'function', named: like.named, formula, ...(where && { where }) };
}

/** Intercepts are often given by their one coordinate. */
function areOnAnAxis({ points, letters }: AnswerOf<'points'>): boolean {
  const isZero = (value?: Value): boolean => value !== undefined && sameTree(treeOf(value), number(0));
  return !letters && [0, 1].some((axis) => points.every((point) => isZero(point[axis])));
}

function readWord(text: string, like: Answer, letters: readonly string[]): Answer | null {
  const [, said = text, complex] = /^(.*); complex: (.*)$/.exec(text) ?? [];
  const word = wordIn(said);
  if (word === 'notReal' && complex !== undefined)
    return { kind: 'word', word, ...{ complex: { exact: expressionIn(complex, letters) } } };
  const isOwnNone = ['roots', 'region', 'points', 'list'].includes(like.kind) && NO_SOLUTION.test(said);
  return word === null || isOwnNone || complex !== undefined ? null : wordAnswer(word);
}

/** "NS" or "N/A" is a word that we do not know, and no product of letters. */
function isAbbreviation(text: string, letters: readonly string[]): boolean {
  const isOwn = (letter: string): boolean => text.includes(letter.toUpperCase());
  return /^[A-Z][A-Z/.]+$/.test(text) && !NO_SOLUTION.test(text) && !letters.some(isOwn);
}

/**
 * A book's, a student's or a model's answer, as an answer of the same kind as ours. Any answer may also be a word
 * ("Undefined"), a word may be met by a value, and roots and a region may stand for each other. Throws `Refuted`
 * for a text that is wrong in itself, and `Undecided` unless every part of the text is accounted for.
 */
export function answerIn(
  written: string,
  like: Answer,
  letters: readonly string[] = lettersOf(like),
): Answer {
  if (written.length > MAX_LENGTH) throw new Undecided();
  const text = respelled(written);
  if (like.kind === 'yesNo') {
    if (!/^(?:yes|true|no|false)$/i.test(text)) throw new Undecided();
    return { kind: 'yesNo', isYes: /^[yt]/i.test(text) };
  }
  const word = like.kind === 'parts' ? null : readWord(text, like, letters);
  if (word) return word;
  if (isAbbreviation(text, letters)) throw new Undecided();
  switch (like.kind) {
    case 'value':
      return readValue(text, like.unit, letters);
    case 'word':
      return readValue(text, undefined, letters);
    case 'roots':
    case 'region':
      return readSolutions(text, like.unknown, letters);
    case 'points':
      return areOnAnAxis(like) && /^[^(=]*\d[^(=]*$/.test(text)
        ? { kind: 'list', isOrdered: false, items: readList(text, false, letters) }
        : readPoints(text, like, letters);
    case 'equation':
      return readEquations(text, like, letters);
    case 'function':
      return readFunction(text, like, letters);
    case 'list':
      return { ...like, items: readList(text, like.isOrdered, letters) };
    case 'ratio':
      return { kind: 'ratio', terms: readRatio(text, letters) };
    case 'sentence':
      return { ...readSentence(text, like), text: written };
    case 'parts': {
      const texts = splitParts(text, like.parts);
      const parts = like.parts.map((part, at) => ({
        ...part,
        answer: answerIn(texts[at] ?? '', part.answer),
      }));
      return { kind: 'parts', parts };
    }
  }
}
