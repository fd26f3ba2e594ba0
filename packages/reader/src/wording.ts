// What the reader needs to know of English. Understanding a question is the engine's job.

import type { Figure } from './reading';

function anyOf(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`;
}

const TASKS = anyOf(`
  solve simplify evaluate factor factori[sz]e expand calculate compute find determine work_out multiply divide add
  subtract write rewrite express convert reduce rationali[sz]e combine complete use make graph sketch round estimate
  perform check show state give identify list compare order differentiate integrate distribute apply condense`);
const NUMBERS = anyOf(`
  zero one two three four five six seven eight nine ten eleven twelve \\w+teen twenty thirty forty fifty sixty seventy
  eighty ninety hundred thousand million twice half double triple dozen`);
const RELATIONS = anyOf(`
  first second third \\w+ths? more less fewer most least times plus minus sum difference product quotient square[ds]?
  cube[ds]? even odd not no never only and or older younger larger smaller greater largest smallest greatest longer
  shorter before after ago left right up down above below from by per each (?:in|de)creased? positive negative
  m(?:ax|in)imum (?:ir)?rational true false domain range mean median mode i+ iv`);

const TELLING = new RegExp(`^(?:${TASKS}|${NUMBERS}|${RELATIONS}|[b-z])$|\\d`, 'i');
const COMMAND = new RegExp(`^(?:(?:directions?|instructions?|please|now)\\W+)?${TASKS}\\b`, 'i');
const QUANTITY = new RegExp(`\\d|\\b${NUMBERS}\\b`, 'i');
const QUESTION = new RegExp(`\\?|\\b(?:${TASKS}|what|which|how)\\b`, 'i');
const FOR_SEVERAL =
  /\b(each (?!other)|these|exercises|problems|questions|following (?:\w+ )?\w+s\b|the following[.:]?$)/i;
const TASK_FOR_SEVERAL = new RegExp(`\\b${TASKS} (?:each|the following)\\b[a-z ]*[.:]?$`, 'i');
/** "In Exercises 5-12," or "For #3 and 4:". */
const RANGE =
  /^(?:(?:in|for) )?(?:(?:exercises|problems|questions|numbers|items) #?|#) ?\d+ ?(?:-|to|through|and) ?\d+ ?[,;:.]? ?/i;
const HEADING =
  /^((part|section) \w{1,3} ?[:.-] ?|(\S{1,3} )?(problem|question|example|exercise|directions?|instructions?)( \d+)?([:.] ?|$)|\(?(\d{1,3}|[a-h])[.)] )/i;
const FIELD = /^(Name|Date|Class|Period|Score|Teacher|Student|Grade|Section|ID)\b ?([:_.]|$|\d[^a-z]*$)/i;
const MARGINAL = /^page \d|\b(copyright|all rights|www\.|llc|turn over)\b|\.com\b/i;
const ROOM_FOR_ANSWER =
  /^[a-z] ?= ?_+$|^Ans(wer)?\b ?([:_.]|$)|^[([]?([Tt]otal\b.*)?\d+ (marks?|points?|pts)[)\]]?$/;
const IN_A_TITLE = /\b(Worksheet|Chapter|Lesson|Unit|Homework|Quiz|Practice|Review|Algebra)\b/;
const TITLE_WORD = /^([A-Z\d][\w'.:-]*,?|and|of|with|in|by|the|to|-)$/;
const LONGEST_TITLE = 7;
const FIGURES: Readonly<Record<Figure, string>> = {
  table: 'tables?|charts?',
  graph: 'graphs?|graphed|axes|plots?|histograms?|number lines?|grids?',
  diagram: 'diagrams?|figures?|pictures?|drawings?',
};
const POINTING = '(?:below|above|shown|following|accompanying)';

/** Whether misreading this word would make another problem. Misreading any other makes only nonsense. */
export function isTelling(word: string): boolean {
  return TELLING.test(word);
}

export function isCommand(words: string): boolean {
  return COMMAND.test(tidy(words));
}

export function isWordProblem(words: string): boolean {
  return QUANTITY.test(words) && QUESTION.test(words);
}

/** "Solve each equation" heads problems. "Which is a root of…" and "The zeros of… are" head options. */
export function speaksOfSeveral(words: string): boolean {
  if (RANGE.test(words)) return true;
  const isStory = /[a-z]{2}[.?] [A-Z]/.test(words) && !isCommand(words) && !/^(for|in) /i.test(words);
  return (
    FOR_SEVERAL.test(words) &&
    !/\bwhich\b/i.test(words) &&
    !isStory &&
    (isCommand(words) || TASK_FOR_SEVERAL.test(words) || !isWordProblem(words))
  );
}

/** A sentence with a quantity in it, which questions below may draw on. */
export function givesFacts(words: string): boolean {
  return /\d/.test(words) && /[a-z]{2} [a-z]+ .*\.$/.test(words) && !isCommand(words);
}

export function isUnfinishedOrAsks(words: string): boolean {
  return !isCommand(words) && /\b(which|what|how)\b|\?$|\w+ \w+ \w+ [a-z]+$/i.test(words);
}

function isTitle(text: string): boolean {
  const words = text.split(' ');
  const isCapitalised = words.length > 1 && words.every((word) => TITLE_WORD.test(word));
  const isNamed = IN_A_TITLE.test(text) && words.length <= LONGEST_TITLE;
  return (
    /^[A-Z\d]/.test(text) &&
    (isCapitalised || isNamed) &&
    !QUESTION.test(text) &&
    !/[=<>≤≥]|[a-z][.,]$/.test(text)
  );
}

/** A title, a pupil's name, a date, a page number or a publisher's line. */
export function isFurniture(text: string): boolean {
  return FIELD.test(text) || MARGINAL.test(text) || isTitle(text);
}

/** "Answer: ___", or a count of marks. */
export function isRoomForAnswer(text: string): boolean {
  return ROOM_FOR_ANSWER.test(text);
}

/** Without "Problem 3:", "Directions:" or spare spaces. */
export function tidy(words: string): string {
  return words.replace(/\s+/g, ' ').trim().replace(HEADING, '').replace(RANGE, '');
}

/** The figure that a question points to, as in "the table below" or "Which graph shows…". */
export function figureIn(text: string): Figure | null {
  const pointsTo = (names: string): boolean =>
    new RegExp(
      `\\b(?:${names})\\b(?: [a-z][a-z()]*){0,4} ${POINTING}|${POINTING}(?: (?:in|on|by|the|this|\\w+ed))* (?:${names})\\b|\\b(?:which|this) (?:${names})\\b|\\bthe (?:${names}) shows?\\b`,
      'i',
    ).test(text);
  return (Object.keys(FIGURES) as Figure[]).find((figure) => pointsTo(FIGURES[figure])) ?? null;
}
