import { type Item, sorted } from './page/items';
import { separateDefinitions, separateResponses, separateStatements } from './page/references';
import type { Claim, Option, Phrase, Reading } from './question';
import { declined, readInScene, readStem } from './readStem';
import { reworded } from './page/rewording';

const SEEKS_ONE =
  /\bwhich (?:of (?:the following|these) |approximate |other )?(?:value|number|point|ordered pair|integer)(?:s(?<=(?:following|these) [a-z ]+))?\b|\b(?:an?|one(?: of the)?) (?:approximate |possible )?(?:solution|zero|root|value|common ratio|point of intersection)|\b(?:may|can|could) be (?:expressed|the value)|\bin terms of\b/i;
const NUMERALS = ['I', 'II', 'III', 'IV'];

function listed(options: readonly Item[]): string {
  return options.map(({ label, text }) => `\n${label} ${text}`).join('');
}

/** The stem's definitions stand before the text, so that k(0) is read as a call. */
function claimIn(text: string, definitions: readonly string[]): Claim | null {
  const reading = readStem(
    [...definitions, `Determine whether ${reworded(text).replace(/,? only\.?$/i, '')}`].join('. '),
    '',
  );
  if (reading.kind !== 'question') return null;
  const { givens, facts, asks } = reading.question;
  return asks.every(({ term }) => term === 'whether')
    ? { text, givens: givens.slice(definitions.length), facts }
    : null;
}

function optionOf(
  { label, text }: Item,
  statements: readonly string[],
  definitions: readonly string[],
): Option {
  const names = text.match(/\b(?:I{1,3}|IV)\b/g) ?? [];
  const isOfStatements = statements.length > 0 && /^(?:I{1,3}|IV|and|only|[, .])+$/.test(text);
  const claims = isOfStatements
    ? statements.map((statement, place) => {
        const claim = claimIn(statement, definitions);
        return claim && { ...claim, isDenied: !names.includes(NUMERALS[place] as never) };
      })
    : text
        .split(/,? (?:because|since) /)
        // A reason that is not read is a claim that cannot be tested.
        .map(
          (part, place) =>
            claimIn(part, definitions) ?? (place > 0 ? { text: part, givens: [], facts: [] } : null),
        );
  return { label, text, claims: claims.every((claim) => claim !== null) ? claims : [] };
}

/** A stem and the answers to choose from. */
export function readOptions(stem: string, items: readonly Item[], note: string): Reading {
  const text = stem + listed(sorted(items));
  const defined = separateDefinitions(stem, sorted(items));
  const responses = separateResponses(defined.rest, defined.items);
  const { statements, rest } = separateStatements(responses.rest);
  const reading = readInScene(rest, note);
  const definitions =
    rest.match(/\b[a-zA-Z]\([a-z]\) ?= ?[a-z\d]/g)?.map((start) => `${start.replace(/ ?=.*/, '')} = 0`) ?? [];
  const options = responses.items.map((item) => optionOf(item, statements, definitions));
  switch (reading.kind) {
    case 'question': {
      const anyOne: Phrase[] = SEEKS_ONE.test(rest) ? [{ term: 'anyOne', values: [], said: '' }] : [];
      const facts = [...reading.question.facts, ...anyOne];
      // Where one option lists complex roots beside real ones, the real ones alone are not all of them.
      const listsComplex = items.some(
        ({ text: option }) =>
          (/,/.test(option) || /(?:sqrt|√)\(?[-−]/.test(rest)) && /(?<![a-z])i(?![a-z])/.test(option),
      );
      const conditions = { ...reading.question.conditions, ...(listsComplex && { complex: true }) };
      return {
        kind: 'question',
        stem,
        question: { ...reading.question, text, instruction: '', facts, options, conditions },
      };
    }
    case 'unread':
      return { ...reading, text: stem, options };
    case 'ambiguous':
      return { ...reading, readings: reading.readings.map((each) => each + listed(options)) };
    case 'declined':
      return { ...reading, text };
    default:
      return declined(text, 'It is not clear what these options answer.');
  }
}
