import { expanded } from './slots';

interface Wording<Term> {
  readonly term: Term;
  readonly source: string;
  /** Every match starts with one of these. */
  readonly openings: readonly string[];
  /** Made on first use, since most questions meet few of them. */
  pattern?: RegExp;
}

/** The places of the bars, or of the closing brackets, that stand outside every group. */
function outermost(source: string, sign: '|' | ')'): number[] {
  const places: number[] = [];
  let depth = 0;
  for (const { 0: piece, index } of source.matchAll(/\\.|\[[^\]]*\]|[()|]/g)) {
    depth += piece === '(' ? 1 : piece === ')' ? -1 : 0;
    if (piece === sign && depth === 0) places.push(index);
  }
  return places;
}

/** A regular expression takes its first alternative that fits, so they are tried apart to find the longest. */
function alternativesOf(source: string): string[] {
  const bars = outermost(source, '|');
  return [...bars, source.length].map((end, at) => source.slice((bars[at - 1] ?? -1) + 1, end));
}

/** What a match of one alternative can start with. An empty opening allows anything. */
function openingsOf(source: string): string[] {
  const [, listed] = /^\[([^\]^\\-]+)\](?![?*{])/.exec(source) ?? [];
  if (listed) return [...listed];
  if (!source.startsWith('(?')) return [/^[a-z ,]*(?![?*{])/.exec(source)?.[0] ?? ''];
  const [end = 0] = outermost(source, ')');
  const rest = source.slice(end + 1);
  const afterOptional = rest.replace(/^(?:[?*]|\{0,\d*\})\??/, '');
  const isLookaround = source[2] !== ':';
  return [
    ...(isLookaround ? [] : alternativesOf(source.slice(3, end)).flatMap(openingsOf)),
    ...(isLookaround || afterOptional !== rest ? openingsOf(afterOptional) : []),
  ];
}

export class Matcher<Term extends string> {
  private wordings?: readonly Wording<Term>[];
  private readonly byStart = new Map<string, readonly (readonly [opening: string, Wording<Term>])[]>();

  constructor(private readonly entries: Readonly<Record<Term, { readonly says: readonly string[] }>>) {}

  /** Matches whole words only. */
  longestAt(words: string, start: number): { term: Term; end: number } | null {
    let found: { term: Term; end: number } | null = null;
    for (const [opening, wording] of this.startingWith(words.slice(start, start + 2))) {
      if (!words.startsWith(opening, start)) continue;
      const pattern = (wording.pattern ??= new RegExp(`(?:${wording.source})(?= |$)`, 'y'));
      pattern.lastIndex = start;
      if (pattern.test(words) && pattern.lastIndex > (found?.end ?? start))
        found = { term: wording.term, end: pattern.lastIndex };
    }
    return found;
  }

  private startingWith(start: string): readonly (readonly [string, Wording<Term>])[] {
    const known = this.byStart.get(start);
    if (known) return known;
    this.wordings ??= (Object.keys(this.entries) as Term[]).flatMap((term) =>
      this.entries[term].says
        .flatMap((pattern) => alternativesOf(expanded(pattern)))
        .map((source) => ({ term, source, openings: [...new Set(openingsOf(source))] })),
    );
    const fitting: [string, Wording<Term>][] = [];
    for (const wording of this.wordings)
      for (const opening of wording.openings)
        if (opening.length < 2 ? start.startsWith(opening) : opening.startsWith(start))
          fitting.push([opening, wording]);
    this.byStart.set(start, fitting);
    return fitting;
  }
}
