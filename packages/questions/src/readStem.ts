import { isExpression } from '@algebra-photo-solver/notation';
import { meaningOf } from './grammar/clauses';
import { formASystem, isConditioned, unknownsOf } from './grammar/lines';
import { conditionsOf, isGeneral, questionOf } from './grammar/question';
import { scan, unreadIn } from './grammar/scan';
import { cautionFor } from './page/cautions';
import { withoutModelScene } from './page/modelled';
import { reworded } from './page/rewording';
import { withoutScene } from './page/scene';
import { withPlainSigns } from './page/signs';
import type { Question, Reading } from './question';
import { mustBeUsed } from './vocabulary';
import { DRILLS } from './vocabulary/drills';
import { piecesOf } from './words/pieces';
import { isOfSort } from './words/sorts';
import { type Maths, tokensOf } from './words/tokens';
import { withoutPeople } from './page/people';
import { withoutRectangle } from './page/rectangles';

export function declined(
  text: string,
  message: string,
  reason: 'syntax' | 'unsupported' | 'limit' = 'unsupported',
): Extract<Reading, { kind: 'declined' }> {
  return { kind: 'declined', reason, message, text };
}

export function quoted(words: readonly string[]): string {
  return words
    .slice(0, 3)
    .map((run) => `"${run}"`)
    .join(', ');
}

function faultReading(text: string, { fault, start, end }: Maths): Reading | null {
  if (!fault) return null;
  if (fault.code !== 'ambiguous')
    return declined(text, fault.message, fault.code === 'limit' ? 'limit' : 'syntax');
  return {
    kind: 'ambiguous',
    readings: (fault.readings ?? []).map((reading) => text.slice(0, start) + reading + text.slice(end)),
  };
}

/** Lines of bare maths that are neither a system nor a problem with its values are separate problems. */
function severalIn(
  { text, instruction, givens, facts, asks }: Question,
  written: readonly Maths[],
): Reading | null {
  const isDrill = asks.every((ask) => isGeneral(ask) || (ask.term in DRILLS && ask.values.length === 0));
  const between = written.reduce((rest, maths) => rest.replace(maths.text, ''), text);
  const isBare = written.length === givens.length && /^(?:[\s,;]|and)*$/.test(between);
  const isPlain = givens.every(
    (given) => isExpression(given) || isOfSort(given, 'equation', 'assignment', 'inequality'),
  );
  // "Use the given factor" ties its lines together.
  if (facts.some(({ term }) => term === 'isFactor')) return null;
  if (!isDrill || !isBare || !isPlain || givens.length < 2 || formASystem(givens) || isConditioned(givens))
    return null;
  if ((givens.every(isExpression) && / and /.test(text)) || /_\(n ?[-+]/.test(text)) return null;
  if (
    givens.filter(isExpression).length === 1 &&
    givens.every((given) => isExpression(given) || isOfSort(given, 'assignment'))
  )
    return null;
  const couldBeWorking =
    /[;\n]/.test(text) && unknownsOf(givens).length <= unknownsOf(givens.slice(0, 1)).length;
  return {
    kind: 'several',
    problems: written.map((maths) => (instruction === '' ? maths.text : `${instruction}: ${maths.text}`)),
    working: couldBeWorking ? text : null,
  };
}

/** One problem, with no label or options, and its note. */
export function readStem(stem: string, note: string): Reading {
  const text = withPlainSigns(
    stem.replace(/(?<=solution|root|zero|value|intercept)\(s\)/g, 's'),
    note,
  ).replace(/\b([xy])- (?:and|or) (?:the )?([yt])-(?=intercept)/g, '$1-intercepts and $2-');
  const [tokens = [], noteTokens = []] = tokensOf([piecesOf(text), piecesOf(note)], `${text}\n${note}`);
  const [parts, noteParts] = [scan(tokens, text), scan(noteTokens, note)];
  const [printed, noted] = [meaningOf(parts, false), meaningOf(noteParts, true)];
  const mathsOf = (all: typeof tokens): Maths[] =>
    all.filter((token): token is Maths => token.kind === 'maths');

  const unnoted = [
    ...unreadIn(noteParts, note),
    ...mathsOf(noteTokens).flatMap((maths) => (maths.fault ? maths.text : [])),
  ];
  const givens = mathsOf(tokens).flatMap(({ tree, fault }) => (fault ? [] : tree));
  if (unnoted.length > 0)
    return {
      ...declined(stem, `This part of the note is not something I can do: ${quoted(unnoted)}.`),
      givens,
    };
  const conditions = conditionsOf(printed, noted);
  const words = unreadIn(parts, text);
  if (words.length > 0) {
    const isForStory =
      noted.asks.every(isGeneral) &&
      noted.givens.length === 0 &&
      noted.facts.every(({ values }) => values.length === 0);
    if (!isForStory)
      return { ...declined(stem, `These words were not understood: ${quoted(words)}.`), givens };
    return {
      kind: 'unread',
      text: stem,
      words,
      givens,
      rounding: conditions?.rounding ?? null,
      options: [],
      claimed: null,
    };
  }
  for (const maths of mathsOf(tokens)) {
    const caution = cautionFor(maths.text);
    const reading = caution === null ? faultReading(text, maths) : declined(text, caution);
    if (reading) return reading;
  }
  if (!conditions)
    return declined(text, 'The instruction asks for more than one thing. Ask for one at a time.');
  const question = questionOf(text, printed, noted, conditions);
  const isEmpty = mathsOf(tokens).length === 0 && question.facts.every(({ term }) => !mustBeUsed(term));
  if (isEmpty) return declined(text, 'There is no math problem here.', 'syntax');
  return severalIn(question, printed.givens) ?? { kind: 'question', question, stem };
}

/** The question that `stem` asks, read from other words for it. */
function readAs(other: string | null, stem: string, note: string): Reading | null {
  const reading = other === null || other === stem ? null : readStem(other, note);
  return reading?.kind === 'question'
    ? { ...reading, stem, question: { ...reading.question, text: stem, instruction: '' } }
    : null;
}

/** As `readStem`, but names stand for what they name, and sentences that only set a formula's scene are passed over. */
export function readInScene(stem: string, note: string): Reading {
  const plain = reworded(stem);
  const whole = readAs(plain, stem, note) ?? readStem(stem, note);
  if (whole.kind !== 'unread') return whole;
  const impersonal = withoutPeople(plain);
  return (
    readAs(impersonal === plain ? null : impersonal, stem, note) ??
    readAs(withoutModelScene(stem), stem, note) ??
    readAs(withoutRectangle(stem), stem, note) ??
    readAs(withoutScene(impersonal), stem, note) ??
    whole
  );
}
