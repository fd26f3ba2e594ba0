import type { Item } from './items';

const STATEMENT = /^(?:I{1,3}|IV)\. (.+)$/gm;
const RESPONSE = /^([A-Z][a-z]+): (.+)$/gm;
const OF_RESPONSES = /[^.?\n]*\b(?:responses?|answers?|who)\b[^.?\n]*[.?:]/gi;

/** The statements I, II and III that options choose among, and the stem without them. */
export function separateStatements(stem: string): { statements: string[]; rest: string } {
  const statements = [...stem.matchAll(STATEMENT)].map(([, text = '']) => text);
  return statements.length < 2
    ? { statements: [], rest: stem }
    : { statements, rest: stem.replace(STATEMENT, '').trim() };
}

/** Where each option names a student and asks who is right, it stands for what that student wrote. */
export function separateResponses(
  stem: string,
  items: readonly Item[],
): { items: readonly Item[]; rest: string } {
  const responses = new Map([...stem.matchAll(RESPONSE)].map(([, name, text]) => [name, text]));
  if (!items.every(({ text }) => responses.has(text)) || !/\bis (?:correct|right)\?$/.test(stem))
    return { items, rest: stem };
  const task = stem.replace(RESPONSE, '').replace(OF_RESPONSES, '').trim();
  return {
    items: items.map(({ label, text }) => ({ label, text: responses.get(text) ?? text })),
    rest: `${task}\nThe result is`,
  };
}

const DEFINITION = /^([a-zA-Z]\([a-z]\)) ?= ?.+$/gm;

/** Where each option only names a function that has a line of the stem, it stands for that line. */
export function separateDefinitions(
  stem: string,
  items: readonly Item[],
): { items: readonly Item[]; rest: string } {
  const lines = new Map([...stem.matchAll(DEFINITION)].map(([line, name]) => [name, line]));
  if (lines.size !== items.length || !items.every(({ text }) => lines.has(text)))
    return { items, rest: stem };
  return {
    items: items.map(({ label, text }) => ({ label, text: lines.get(text) ?? text })),
    rest: stem.replace(DEFINITION, '').replace(/\n+/g, '\n').trim(),
  };
}
