import { plainCharacters } from '../characters';
import { MAX_STATEMENT_LENGTH } from '../fault';
import { fromLatex } from './latex';

type Rewrite = readonly [pattern: RegExp, replacement: string];

/** A mark opens after a space and closes before one, so x**2 + y**2 and 2*x*y keep their signs. */
const MARKUP: readonly Rewrite[] = [
  [/^ *```.*$|`/gm, ''],
  [/^#{1,6} +(?=\D)/gm, ''],
  [/(^|[\s:])\*\*(?=\S)(.*?\S)\*\*(?=$|[\s.,:;?!])/gm, '$1$2'],
  [/(^|[\s:])\*(?=[^\s*])([^*\n]*[^\s*])\*(?=$|[.,:;?!](?!\d)| (?![\d(]))/gm, '$1$2'],
  [/\$\$([^$]+)\$\$/g, '$1'],
  // In "$5 and $3" the dollars are money.
  [/^ *\$ ([^$\n]+) \$ *$|\$(?=\S)([^$\n]*[^\s$])\$(?!\d)/gm, '$1$2'],
  [/<sup>([^<]*)<\/sup>/g, '^($1)'],
  [/<sub>([^<]*)<\/sub>/g, '_($1)'],
  [/&lt;/g, '<'],
  [/&gt;/g, '>'],
  [/&nbsp;/g, ' '],
];

/** Word marks a product, a comma and the plus of a mixed number with characters that draw nothing. */
const INVISIBLES: readonly Rewrite[] = [
  [/(\d)\u2062(?=\d)/g, '$1×'],
  [/\u2063/g, ', '],
  [/\u2064/g, ' '],
  [/\u2061(?=\w)/g, ' '],
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2062\u2066-\u2069\ufe0f\ufeff]/g, ''],
];

const NARROW_GROUPS = /(^|[^\d.])([1-9]\d{0,2}(?:[\u2009\u202f]\d{3})+)(?!\d)/g;
/** Nothing else starts with a zero, so the space in 2 000 can only group digits. */
const ROUND_GROUPS = /(^|[^\d.])([1-9]\d{0,2}(?: \d{3})* 0\d\d(?: \d{3})*)(?!\d)/g;
/** Places after the point are grouped in threes too: 0.000 045. */
const PLACE_GROUPS = /(\d)(\.(?:\d{3} )+\d{1,3})(?![\d./])/g;

function rewritten(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function withGroupsJoined(text: string, pattern: RegExp): string {
  return text.replace(pattern, (_, before: string, digits: string) => before + digits.replace(/\s/g, ''));
}

/** Between two whole relations an arrow means "so". Anywhere else, => is a mistyped ≥. */
function withoutArrows(line: string): string {
  const parts = line.split(/( *(?:[-=]>|[→⇒⟹⇔⟺∴]) *)/);
  const relates = (part = ''): boolean => /[=<>≤≥≠≈]/.test(part);
  const clauses = (part = ''): string[] => part.split(/;|, |\b(?:and|or)\b/);
  return parts
    .map((part, at) => {
      if (at % 2 === 0) return part;
      const [before, after] = [
        clauses(parts[at - 1])
          .pop()
          ?.trim(),
        clauses(parts[at + 1])[0],
      ];
      if (relates(after) && (!before || relates(before))) return before ? '\n' : '';
      return part.includes('=>') ? ' ≥ ' : part;
    })
    .join('');
}

const WRAPPING =
  /[\\$`#&\u00ad\u2009\u200b-\u200f\u202a-\u202f\u2060-\u2069\ufe0f\ufeff\ud835→⇒⟹⇔⟺∴]|[-=]>|<su|(?:^|[\s:])\*[^\s]/;

/** The maths inside LaTeX, Markdown or a word processor's marks. Text with none of them comes back as it is. */
export function unwrapped(text: string): string {
  if (text.length > MAX_STATEMENT_LENGTH || !WRAPPING.test(text)) return text;
  const upright = text.replace(/[\u{1d400}-\u{1d7ff}]/gu, (letter) => letter.normalize('NFKC'));
  const bare = rewritten(upright, [...INVISIBLES, ...MARKUP]);
  const plain = withGroupsJoined(bare.includes('\\') ? fromLatex(bare) : bare, NARROW_GROUPS);
  return plain.split('\n').map(withoutArrows).join('\n');
}

const PUNCTUATION: readonly Rewrite[] = [
  [/^\s*[•▪◦]\s+/gm, ''],
  // The dash in "Solve — 2x = 4" is not a minus.
  [/([a-z]{4}) ?— /gi, '$1: '],
];
const SPACES: readonly Rewrite[] = [
  [/[^\S\n]+/g, ' '],
  [/ ?\n\s*/g, '\n'],
];

/** Any text, words and maths alike, as if it had been typed plainly: one spelling for each sign, and single spaces. */
export function cleanText(text: string): string {
  const bare = rewritten(unwrapped(text.replace(/\r\n?|[\u2028\u2029]/g, '\n')), PUNCTUATION);
  const plain = plainCharacters(bare);
  return [ROUND_GROUPS, PLACE_GROUPS].reduce(withGroupsJoined, rewritten(plain, SPACES)).trim();
}
