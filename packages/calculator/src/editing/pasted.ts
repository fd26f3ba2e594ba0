import { tokenize, type Token as Scanned } from '@algebra-photo-solver/notation';
import {
  endsValue,
  GAP,
  INDEXED_ROOT,
  insert,
  isNumberPart,
  raiseDigit,
  type Entry,
  type Token,
} from './tokens';

const NAMED: Readonly<Partial<Record<string, string>>> = { pi: 'π', e: 'e', sqrt: '√' };

function isWhole(scanned: Scanned | undefined): scanned is Scanned {
  return scanned !== undefined && /^\d+$/.test(scanned.text);
}

function indexedRoot(digits: string): string[] {
  return [...[...digits].map(raiseDigit), INDEXED_ROOT];
}

/** The keypad's tokens for the start of the scanned ones, and how many of those they stand for. */
function convertName([name, next, index, comma]: readonly [Scanned, ...Scanned[]]): [string[], number] {
  const sign = NAMED[name.text];
  if (sign) return [[sign], 1];
  if (name.text === 'cbrt') return [indexedRoot('3'), 1];
  // Without its bracket a name ends in a space, unless a base touches it as in log2(8).
  if (next?.text !== '(')
    return [[isWhole(next) && next.start === name.end ? name.text : `${name.text} `], 1];
  if (name.text === 'root' && isWhole(index) && comma?.text === ',')
    return [[...indexedRoot(index.text), '('], 4];
  return [[`${name.text}(`], 2];
}

function convertIndex({ text, start, end }: Scanned, previous: Scanned | undefined): string[] {
  if (!/^\d+$/.test(text)) return [INDEXED_ROOT];
  const touchesValue =
    previous?.end === start && end > start && endsValue(NAMED[previous.text] ?? previous.text);
  // There the raised digits could also be a power, so they stay as they came, for "=" to report.
  return touchesValue ? [`${[...text].map(raiseDigit).join('')}√`] : indexedRoot(text);
}

function convert(
  ahead: readonly [Scanned, ...Scanned[]],
  previous: Scanned | undefined,
  source: string,
): [string[], number] {
  const [scanned] = ahead;
  const { type, text } = scanned;
  if (type === 'name') return convertName(ahead);
  if (type === 'index') return [convertIndex(scanned, previous), 2];
  if (type === 'number') return [previous?.type === 'number' ? [GAP, ...text] : [...text], 1];
  if (type === 'vulgar') return [[source.slice(scanned.start, scanned.end)], 1];
  // Spaces keep unknown text from joining its neighbours into a name or a grouped number.
  return [[text === ',' ? ', ' : type === 'stray' ? ` ${text} ` : text], 1];
}

/** Any spelling as the keypad's tokens. Nothing is repaired: "=" gives what the text itself would. */
export function tokensOf(text: string): Token[] {
  const scanned = tokenize(text.replace(/\n/g, ' '), false);
  const tokens: Token[] = [];
  for (let at = 0; at < scanned.length;) {
    const [converted, used] = convert(scanned.slice(at, at + 4) as [Scanned], scanned[at - 1], text);
    tokens.push(...converted);
    at += used;
  }
  return tokens;
}

/** Other programs write 1.5×10^-9 as 1.5e-9, which typed here would be 1.5 × e - 9. */
export function withPowersOfTen(text: string): string {
  return text.replace(
    /(\d{1,3}(?:,\d{3})+(?:\.\d*)?|\d+\.?\d*|\.\d+)[eE](?:\+|([-−]))?(\d+)(?![\d.])/g,
    '($1×10^$2$3)',
  );
}

/** A times sign keeps what is pasted from joining a number on either side. */
export function insertApart(entry: Entry, pasted: readonly Token[]): Entry {
  const { tokens, cursor } = entry;
  const joinsLeft = isNumberPart(tokens[cursor - 1]) && isNumberPart(pasted[0]);
  const joinsRight = isNumberPart(pasted[pasted.length - 1]) && isNumberPart(tokens[cursor]);
  return insert(entry, joinsLeft ? ['×', ...pasted] : pasted, joinsRight ? ['×'] : []);
}
