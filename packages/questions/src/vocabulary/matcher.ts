import { compiled } from './slots';

interface Wording<Term> {
  readonly term: Term;
  readonly source: string;
  /** Made on first use, since most questions meet few of them. */
  pattern?: RegExp;
}

/** A regular expression takes its first alternative that fits, so they are tried apart to find the longest. */
function alternativesOf(source: string): string[] {
  const alternatives = [''];
  let depth = 0;
  for (const piece of source.match(/\\.|\[[^\]]*\]|[^]/g) ?? []) {
    depth += piece === '(' ? 1 : piece === ')' ? -1 : 0;
    if (piece === '|' && depth === 0) alternatives.push('');
    else alternatives[alternatives.length - 1] += piece;
  }
  return alternatives;
}

/** The letters that every match starts with. */
function openingOf(source: string): string {
  return /^[a-z]*(?![?*{])/.exec(source)?.[0] ?? '';
}

export class Matcher<Term extends string> {
  private wordings?: readonly (Wording<Term> & { readonly opening: string })[];
  private readonly byStart = new Map<string, readonly Wording<Term>[]>();

  constructor(private readonly entries: Readonly<Record<Term, { readonly says: readonly string[] }>>) {}

  longestAt(words: string, start: number): { term: Term; end: number } | null {
    let found: { term: Term; end: number } | null = null;
    for (const wording of this.startingWith(words.slice(start, start + 2))) {
      const pattern = (wording.pattern ??= compiled(wording.source));
      pattern.lastIndex = start;
      if (pattern.test(words) && pattern.lastIndex > (found?.end ?? start))
        found = { term: wording.term, end: pattern.lastIndex };
    }
    return found;
  }

  private startingWith(start: string): readonly Wording<Term>[] {
    this.wordings ??= (Object.keys(this.entries) as Term[]).flatMap((term) =>
      this.entries[term].says
        .flatMap(alternativesOf)
        .map((source) => ({ term, source, opening: openingOf(source) })),
    );
    const known =
      this.byStart.get(start) ?? this.wordings.filter(({ opening }) => start.startsWith(opening.slice(0, 2)));
    this.byStart.set(start, known);
    return known;
  }
}
