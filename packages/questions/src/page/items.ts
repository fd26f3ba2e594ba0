import { labelOn } from './labels';

export interface Item {
  readonly label: string;
  readonly text: string;
}

export interface Itemised {
  /** What stands before the first item. */
  readonly stem: string;
  readonly items: readonly Item[];
}

const RUNS = ['1 2 3 4 5', 'a b c d e', 'A B C D E', 'i ii iii iv v'].map((run) => run.split(' '));
const INLINE = /(?<=^|\s)\(?([1-5a-eA-E]|i{2,3}|i?v|i)[).](?= \S)/g;

/** The same for "(a)" and "(b)", and another for "1." or "(i)". */
function styleOf(label: string): string {
  return label
    .trim()
    .replace(/\d+[a-h]?/, '1')
    .replace(/\b[ivx]+\b/, 'i')
    .replace(/\b[a-hⓐ-ⓗ]\b|[ⓐ-ⓗ]/, 'a')
    .replace(/\b[A-H]\b/, 'A')
    .replace(/[①-⑳]/, '1');
}

/** Labels in one line count only as a whole run, in any order, since options are often set in two columns. */
function withRunOnLines(text: string): string {
  if (text.search(INLINE) < 0) return text;
  const found = [...text.matchAll(INLINE)];
  for (const style of new Set(found.map(([label]) => styleOf(label)))) {
    const alike = found.filter(([label]) => styleOf(label) === style);
    const names = alike.map(([, name]) => name);
    const isRun = RUNS.some((run) => names.every((_, place) => names.includes(run[place])));
    if (!isRun || names.length < (/^\([ai]\)$/.test(style) ? 2 : 3)) continue;
    return text.replace(INLINE, (label) => (styleOf(label) === style ? `\n${label}` : label));
  }
  return text;
}

/** Numbered problems, lettered parts or options, with the lines under each. Null where there are not two. */
export function itemsIn(text: string): Itemised | null {
  const lines = withRunOnLines(text)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length < 2) return null;
  const styles = lines.map((line) => styleOf(labelOn(line)));
  const repeated = styles.filter((style, place) => style !== '' && styles.indexOf(style) < place);
  // Statements I, II and III belong to the stem of the options under them.
  const style = styles.find((each) => repeated.includes(each) && !/^[IV]+\.$/.test(each));
  if (style === undefined) return null;
  const stem: string[] = [];
  const items: Item[] = [];
  lines.forEach((line, place) => {
    const [label, last] = [labelOn(line), items[items.length - 1]];
    if (styles[place] === style) items.push({ label: label.trim(), text: line.slice(label.length) });
    else if (last) items[items.length - 1] = { ...last, text: `${last.text}\n${line}` };
    else stem.push(line);
  });
  return { stem: stem.join('\n'), items };
}

export function hasMaths(text: string): boolean {
  return /[\d=<>≤≥^]/.test(text);
}

const VERB =
  'find|evaluate|simplify|solve|calculate|work out|write|state|factori?[sz]?e?|expand|determine|show|hence|what';

/** Whether the items are answers to choose from, and not further things to do. */
export function areOptions({ stem, items }: Itemised): boolean {
  const isTasks =
    items.some(({ text }) => new RegExp(`^(?:${VERB})\\b`, 'i').test(text)) ||
    (items.every(({ text }) => /^\(?[fgh][^=]*\)$/.test(text)) && !/\bwhich\b/i.test(stem));
  if (
    items.length < (/\bwhich\b|\?$/i.test(stem) ? 2 : 3) ||
    items.length > 5 ||
    isTasks ||
    !/^\(?[1aA①ⓐ]\b|^[①ⓐ]/.test(sorted(items)[0]?.label ?? '')
  )
    return false;
  if (/\bwhich\b|\b(?:is|are|be|to|as|has|equals)\W*$/i.test(stem)) return true;
  // Bare amounts under a story's question are no problems of their own.
  if (
    /\b(?:how (?:many|much|long|far|old)|what percent)\b(?![^.]*\beach (?!year|month|week|day|hour))[^.]*\?$/i.test(
      stem,
    ) &&
    items.every(({ text }) => /^[-$£€₹\d.,% ]+[a-z ]*$/.test(text))
  )
    return true;
  return (
    hasMaths(stem) &&
    !new RegExp(
      `\\b(?:each(?![^]*[.\\n][^.]*\\?$)|(?:${VERB})(?: the following| the values? of)?\\W*$)`,
      'i',
    ).test(stem)
  );
}

export function sorted(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => (a.label < b.label ? -1 : 1));
}
