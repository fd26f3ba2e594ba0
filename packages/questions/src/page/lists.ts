const OF_SEQUENCES =
  /sequence|series|progression|\bterms?\b(?<!like terms|in terms|lowest terms)|\b[AG]\.?P\b|common (?:diff|ratio)|\ba_?1 ?=.*\b[dr] ?=/i;
const OF_LISTS =
  /\b(?:mean|median|mode|range of(?= \d)|quartiles?|gcf|gcd|hcf|lcm|lcd|common (?:factor|divisor|multiple))\b|, ?(?:…|\.{3})/i;
const WITH_COMMAS = /(?<![\w(^_./-])-?[\d./]*\d(?:, ?(?:-?[\d./]*\d|…|\.{3}))+/g;
const NUMBER = String.raw`[-−]?\d+(?:\.\d+)?`;
const SPACED = new RegExp(
  String.raw`(?<=^|[a-z.:] |\n)${NUMBER}(?: ${NUMBER}){3,}(?![\d/^a-z]| [-−+=×*/])`,
  'gi',
);

/** "a1 = 3, an = 2an-1" is typed where subscripts are hard to reach. No term is defined by itself, so an-1 is the one before. */
function withSubscripts(text: string): string {
  return text
    .replace(/(?<![\w^])([atuTUS])(\d+)\b(?![.,]\d)/g, '$1_$2')
    .replace(/(?<![a-z_])([atuTU])_?n\+([12])(?= ?=)/g, '$1_(n+$2)')
    .replace(/(?<![a-z_])([atuTU])_?n-([12])\b(?<=[atuTU]_?n ?=[^=\n]*)/g, '$1_(n-$2)')
    .replace(/(?<![a-z_])(?:([tuTUS])n\b|(a)n\b(?= ?[-+=]|\.?$))/g, '$1$2_n')
    .replace(/(?<== ?-?[\d./]+) (?=[a-zS](?:_\w+)? ?=)/g, ', ');
}

/** 5,95,195 is three terms, but 1,200, 1,500 is two, and nobody lists 000. */
function withSpacedCommas(run: string, text: string): string {
  const isAlone = !/\d/.test(text.replace(run, ''));
  const isGrouped = (piece: string): boolean => /^-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/.test(piece);
  const pieces = run.split(', ');
  const isOneNumber = (piece: string): boolean =>
    pieces.length > 1 && !/^[.…]+$/.test(pieces[1] ?? '')
      ? isGrouped(piece) || /^\d+,\d+$/.test(piece)
      : isGrouped(piece) && !isAlone && pieces.length === 1;
  return pieces.map((piece) => (isOneNumber(piece) ? piece : piece.replace(/,(?!0\d\d)/g, ', '))).join(', ');
}

const LIMITS = String.raw`(?:from|for) ([a-z]) ?= ?(-?\d+) to (?:[a-z] ?= ?)?(-?\d+|n|∞|infinity)`;
const SUMMAND = String.raw`((?:(?![a-z]{3}|[.?](?: |$))[^\n=,])+)`;
const LIMITS_LAST = new RegExp(`(?:the )?sum(?:mation)? of (?:(?:the )?terms )?${SUMMAND} ${LIMITS}`, 'gi');
const LIMITS_FIRST = new RegExp(`(?:the )?sum(?:mation)? ${LIMITS} of ${SUMMAND}(?=[.?]|$)`, 'gi');

/** "The sum of 2k + 1 from k = 1 to 5" with a Σ. */
function withSigma(text: string): string {
  // Writing the Σ is itself the exercise in "express it in summation notation".
  if (!/sum/i.test(text) || /notation/i.test(text)) return text;
  return text
    .replace(/\bsum_(?=\([a-z] ?=)/gi, 'Σ_')
    .replace(LIMITS_LAST, 'Σ_($2 = $3)^($4) ($1)')
    .replace(LIMITS_FIRST, 'Σ_($1 = $2)^($3) ($4)')
    .replace(/(Σ_\([^)]*\)\^\(?)infinity/g, '$1∞');
}

const TERM_OR_BLANK = String.raw`(?:-?[\d./]*\d|_+|[□☐▢])`;
const WITH_BLANKS = new RegExp(String.raw`${TERM_OR_BLANK}(?: ?, ?${TERM_OR_BLANK}){2,}(?=[.?]?$)`);

/** "4, __, __, 19" as the terms that are given and those that are wanted. */
function withNamedBlanks(text: string): string {
  return text.replace(WITH_BLANKS, (run) => {
    const terms = run.split(/ ?, ?/).map((term, at) => `a_${at + 1}${/\d/.test(term) ? ` = ${term}` : ''}`);
    const [given, wanted] = [true, false].map((isGiven) =>
      terms.filter((term) => term.includes('=') === isGiven).join(' and '),
    );
    return given && wanted && !/\d,\d{3}/.test(run) ? `, given ${given}. Find ${wanted}` : run;
  });
}

/** Lists and terms as books print them and students type them, in the notation's own signs. */
export function withPlainLists(text: string, note: string): string {
  const words = `${text}\n${note}`;
  const dotted = withSigma(text)
    .replace(
      /\b(gcf|gcd|hcf|lcm) ?\(([^()]+,[^()]+)\)/gi,
      (_, name: string, items: string) =>
        `${name} of ${items.includes(', ') ? items : items.replace(/,/g, ', ')}`,
    )
    .replace(/(?<=[,+] ?)\.(?: \.){2,}/g, '…');
  const isSequence = OF_SEQUENCES.test(words);
  if (!isSequence && !OF_LISTS.test(words)) return dotted;
  const listed = dotted
    .replace(SPACED, (run) => run.replace(/ /g, ', '))
    .replace(WITH_COMMAS, (run) => withSpacedCommas(run, text));
  return isSequence ? withSubscripts(withNamedBlanks(listed)) : listed;
}
