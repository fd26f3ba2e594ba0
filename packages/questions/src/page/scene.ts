import { isKnownWord } from '../vocabulary';
import { piecesOf } from '../words/pieces';
import { unitOfMeasure } from '../units';

/** Words that ask, that could rule an answer out, or that tell of a mistake. */
export const NARROWS =
  /\b(?:not?|never|only|unless|except|than|least(?! common)|most|half|twice|double|positive|negative|integers?|whole|quadrant|between|greater|less|must|assum\w+|restrict\w+|which|what|(?<!used to )find|how|incorrect\w*|wrong\w*|error|mistake)\b|n't|\?/i;
/** Maths said in words, which is a given like any other. */
const RELATES =
  /\b(?:(?<!\b(?:the|at|all|of) )times|thrice|tripled?|doubled|halved|thirds?|quarters?|plus|minus|sum|difference|exceeds?|consecutive|even|odd|prime|another|reciprocal|opposite)\b/i;
/** In a sentence with no formula, these speak of the maths beside it, or give a number that it may need. */
const BEARS_ON_MATHS =
  /\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|then|numbers?(?! of)|values?|answers?|results?|(?:reflect|shift|translat|rotat|squar|remov|add|subtract|multipl|divid|round|swap|revers|ignor|chang|discount)\w*)\b/i;
/** The scene itself decides these: a time cannot be negative, nor a count a fraction. */
const DEPENDS_ON_SCENE =
  /\b(?:domain|range|appropriate|reasonable|realistic|viable|represents? in|meaning)\b/i;
export const SENTENCE_END = /(?<=[.?])(?<!\b(?:Mr|Mrs|Ms|Dr)\.) (?=[A-Z])|\n/;
const TASK_SET =
  /^\D*? to (?=(?:solve|find|determine|simplify|factor\w*|expand|write|evaluate|add|subtract|multiply|divide)\b)/;

/** "where h is the height of the box" */
const GLOSS =
  /\b([A-Za-z]) (?:is|represents|stands for) (?:the|its) ([a-z]+(?: [a-z]+)*?)(?= of (?:the|an?) | in [a-z]+s\b|,|\.|$| and)/g;
/** "the height, h," */
const APPOSITION = /\b[Tt]he ([a-z]+(?: [a-z]+){0,3}), ([A-Za-z])(?=[,.?])/g;

/** Only the formula bears on these, whatever else its scene says, unless that changes a letter's unit. */
const OF_THE_FORMULA = /\bequivalent\b|\bsolved for\b|\bin terms of\b|\bthe subject\b/;
const CHANGES_FORMULA = /\b(?:incorrect\w*|wrong\w*|error|mistake|instead|new|doubled|halved|tripled|if)\b/i;

/** The numbers are then in other units than they seem. */
export const SCALED = /\b(?:hundreds?|thousands?|millions?|billions?|dozens?)\b/i;
const GIVES =
  'gives|represents|models|describes|approximates|estimates|(?:(?:can be|is) used )?to (?:model|find|estimate|calculate|determine)';
const GIVEN = 'given|modell?ed|represented|described|approximated|estimated|calculated|found|determined';

/** The first words of the quantity that a formula for `name` gives, from the text on each side of it. */
export function outputIn(before: string, after: string, name: string): string | undefined {
  const quantity = String.raw`(?:[Tt]he|[Ii]ts|(?:An? )?\w+['’]s) (?:\w+['’]s )?([a-z]+(?: of [a-z]+| (?!is\b)[a-z]+)?)`;
  const link = String.raw`(?:(?:is|be) (?:${GIVEN}) (?:by|using|with)(?: [a-z]+){0,3}|is)`;
  return (new RegExp(String.raw`\b${name}(?:\([a-z]\))? (?:is|represents) ${quantity}`).exec(
    before + after,
  ) ??
    new RegExp(`^,? (?:${GIVES}) ${quantity}`).exec(after) ??
    new RegExp(String.raw`(?:^|[.\n] ?|and )${quantity}[^.]* ${link}:?\s$`).exec(before))?.[1];
}

function formulasIn(text: string): string[] {
  return piecesOf(text).flatMap((piece) =>
    piece.kind === 'maths' && /[=<>≤≥]/.test(piece.text) ? piece.text : [],
  );
}

function isAllKnown(text: string): boolean {
  return piecesOf(text).every(({ kind, text: word }) => kind !== 'word' || isKnownWord(word));
}

/** The formulas of a sentence that only says what they are about, or the task that it sets. Null where it may say more. */
function mathsIn(sentence: string): string[] | null {
  if (isAllKnown(sentence)) return [sentence];
  const task = sentence.replace(TASK_SET, '');
  if (task !== sentence && !NARROWS.test(sentence.slice(0, -task.length))) return [task];
  if (NARROWS.test(sentence) || RELATES.test(sentence)) return null;
  const maths = piecesOf(sentence).flatMap(({ kind, text }) => (kind === 'maths' ? text : []));
  const formulas = formulasIn(sentence);
  // A formula after a full stop has no capital, so it is still joined to the words before it.
  const parts = sentence.split('. ');
  const prose = parts.filter((part) => formulasIn(part).length === 0);
  if (prose.some((part) => BEARS_ON_MATHS.test(part))) return null;
  // Nothing ties such a formula to those words, so they may change it, or limit its letter.
  if (prose.length > 0 && parts.some((part) => !prose.includes(part) && isAllKnown(part))) return null;
  const isOnlyLetters = maths.every(
    (text) => formulas.includes(text) || /^[a-zθ](?:\([a-z]\))?$/i.test(text),
  );
  return isOnlyLetters ? formulas : null;
}

/** Without "the cost is" before a formula, and without ", in meters," where the scene measures in nothing else. */
function withoutGlosses(asking: string, scene: string): string {
  const units = new Set(scene.match(/[a-z]{4,}/g)?.flatMap((word) => unitOfMeasure(word) ?? []));
  return asking
    .replace(/\bthe [a-z]+ is (?:(?:modell?ed|given|represented) by )?(?=[a-zA-Z]\([a-z]\) ?=)/g, (gloss) =>
      isAllKnown(gloss.replace(/ is .*/, '')) ? gloss : '',
    )
    .replace(/, in ([a-z]+),/g, (aside, word: string) => {
      const unit = unitOfMeasure(word);
      const alike = [...units].filter(({ dimension }) => dimension === unit?.dimension);
      return alike.length === 1 && alike[0] === unit && !SCALED.test(scene) ? '' : aside;
    });
}

/** The sentence that asks, with its letter in place of each quantity that the stem names. */
function inLetters(asking: string, stem: string): string {
  const meanings = [
    ...[...stem.matchAll(GLOSS)].map(([, letter, name]) => ({ letter, name })),
    ...[...stem.matchAll(APPOSITION)].map(([, name, letter]) => ({ letter, name })),
    ...[...stem.matchAll(/\b([A-Za-z]) ?= ?[^=]*?(?=, | [a-z]{3}|\. )/g)]
      .slice(0, 1)
      .flatMap(({ 0: formula, 1: letter = '', index }) => {
        const name = outputIn(stem.slice(0, index), stem.slice(index + formula.length), letter);
        return name && !SCALED.test(stem) && !/formula|equation|function/.test(name)
          ? { letter, name: name.replace(/ of (?:an?|the)$/, '') }
          : [];
      }),
  ];
  return meanings.reduce(
    (rest, { name, letter }) =>
      rest.replace(
        new RegExp(String.raw`\b[Tt]he ${name}(?:, ${letter},?)?(?: of (?:the|an?|this) [a-z]+)?(?![a-z])`),
        `${letter}`,
      ),
    asking,
  );
}

/**
 * "A ball's height is h = 5t - t², where t is the time. When it is solved for …" without its scene. The last
 * sentence, which asks, is kept whole.
 */
export function withoutScene(stem: string): string | null {
  const sentences = stem.split(SENTENCE_END);
  const asking = sentences.pop() ?? '';
  const formulas = formulasIn(sentences.join(' '));
  const isOfFormula = OF_THE_FORMULA.test(asking) && formulas.length === 1 && !CHANGES_FORMULA.test(stem);
  const kept = isOfFormula ? [formulas] : sentences.map(mathsIn);
  if (kept.includes(null) || kept.flat().length === 0 || DEPENDS_ON_SCENE.test(asking)) return null;
  return [...kept.flat(), inLetters(withoutGlosses(asking, sentences.join(' ')), stem)].join('\n');
}
