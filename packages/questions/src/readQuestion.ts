import { cleanText } from '@algebra-photo-solver/notation';
import { formASystem } from './grammar/lines';
import { separateClaim, withoutSmallTalk } from './grammar/note';
import { withFunctionSigns } from './page/functionSigns';
import { withoutFurniture } from './page/furniture';
import { areOptions, hasMaths, type Itemised, itemsIn } from './page/items';
import { labelReadings, withoutLabel, withoutLabels } from './page/labels';
import { workingIn } from './page/working';
import type { Reading } from './question';
import { readOptions } from './readOptions';
import { declined, readInScene, readStem } from './readStem';

const MAX_LENGTH = 2000;

function withClaim(reading: Reading, claimed: string | null): Reading {
  if (claimed === null) return reading;
  if (reading.kind === 'unread') return { ...reading, claimed };
  return reading.kind === 'question' ? { ...reading, question: { ...reading.question, claimed } } : reading;
}

/** Parts that share a given are one question, and so are a system's numbered equations. Other items are problems. */
function readItems(itemised: Itemised, note: string): Reading {
  const stem = /^I\. .*\nII\. /.test(itemised.stem) ? itemised.stem : withoutLabel(itemised.stem);
  if (areOptions({ ...itemised, stem })) return readOptions(stem, itemised.items, note);
  const texts = itemised.items.map(({ text }) => withoutLabel(text));
  const together = readStem([stem, ...texts].filter(Boolean).join('\n'), note);
  if (together.kind === 'question') {
    const { givens, asks } = together.question;
    const isNumberedSystem =
      /system|simultaneous/i.test(stem + note) || /^\((?:\d|i)\)$/.test(itemised.items[0]?.label ?? '');
    if (isNumberedSystem && givens.length === texts.length && formASystem(givens)) return together;
    // "Find (a) the vertex and (b) the axis." has what the parts share under the last of them.
    const isShared =
      hasMaths(stem) || (givens.length < texts.length && /\n.*=/.test(texts[texts.length - 1] ?? ''));
    if (isShared && asks.length >= texts.length) return together;
  }
  const lead = stem === '' ? '' : hasMaths(stem) ? `${stem}\n` : `${stem.replace(/[.:]$/, '')}: `;
  return { kind: 'several', problems: texts.map((text) => lead + text), working: null };
}

/** Spares most notes a second reading. */
const MAY_ASK_TO_CHECK = /check|mark|grade|verify|mistake|error|wrong|right|correct/i;

function asksToCheck(text: string): boolean {
  const reading = MAY_ASK_TO_CHECK.test(text) ? readStem('0', text) : null;
  return reading?.kind === 'question' && reading.question.asks.some(({ term }) => term === 'checkWork');
}

function readPage(text: string, note: string): Reading {
  const isToCheck = asksToCheck(note) || asksToCheck(/^[^\d=]*(?=\n|:)/.exec(text)?.[0] ?? '');
  const itemised = itemsIn(text);
  if (itemised && !isToCheck) return readItems(itemised, note);
  const readings = labelReadings(text);
  if (readings.length > 0) return { kind: 'ambiguous', readings };
  const unlabelled = isToCheck ? text.split('\n').map(withoutLabel).join('\n') : withoutLabels(text);
  const page = workingIn(unlabelled, isToCheck);
  const problem = page && readStem(page.problem, note);
  if (page && problem?.kind === 'question')
    return { kind: 'working', text: page.lines.join('\n'), lines: page.lines, question: problem.question };
  return readInScene(unlabelled, note);
}

function cleaned(text: string): string {
  if (text === '') return text;
  return withoutFurniture(
    cleanText(text)
      .replace(/\r\n?/g, '\n')
      .replace(/[^\S\n]+/g, ' '),
  );
}

/** Turns a problem as typed or photographed, and the student's note, into one thing to work on. */
export function readQuestion(problem: string, note: string): Reading {
  if (problem.length > MAX_LENGTH || note.length > MAX_LENGTH) {
    const message = `That is too long: a problem can have up to ${MAX_LENGTH} characters.`;
    return declined(problem.slice(0, MAX_LENGTH), message, 'limit');
  }
  const { claimed, rest } = separateClaim(cleaned(note));
  const [text = '', asked = ''] = [cleaned(problem), withoutSmallTalk(rest)].map((each) =>
    withFunctionSigns(each, problem),
  );
  return withClaim(readPage(text, asked), claimed);
}
