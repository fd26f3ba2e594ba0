// Besides maths (markup.ts), the recogniser writes words in “quotes”, 文 for words in another script,
// and the number of a problem or an option as №3.»

/** One line of markup, up to the next label. */
export interface Row {
  readonly label: string | null;
  readonly body: string;
}

export interface Piece {
  readonly isWords: boolean;
  readonly markup: string;
}

const WORDS = /“([^“”]*)”?/;
const LABELLED = /^№([^»“”]{0,8})»(.*)$/;
/** Set among the words, a number is still a label when a sentence begins after it, and a numeral when it has its stop. */
const LABEL_IN_WORDS = /^“(?:([\dI]{1,2}[.)]?|\(?[a-hA-H\d]\)) (?=[A-Z][a-z ])|(I{1,3}\.|IV\.)(?: |(?=”)))/;
const NAMED_NUMBER = /^“(?:Question|Problem) (\d{1,2})(?:[.:]?(?=”$)|[.:](?: |(?=”)))/;
/** A sentence that runs on may begin its line with a number or an abbreviation, which is no label. */
const RUNNING_ON = /^№([\d.,]*\d|[A-Z]+)»“(?=[a-z])/;
/** The name of a function belongs with what it is applied to. */
const NAME_AFTER_WORDS = / ?\b(sin|cos|tan|log|ln)(?:”(?=.)| (θ) ?)/g;
/** The first word after a sign can be taken for more of the maths, as in P = loan amount. */
const WORD_AFTER_SIGN = /(?<==)([a-z]{4,})([,;]?)“/;
const LAST_WORD = /^[a-z]{4,}[.?]$/;
const NAMES: Readonly<Record<string, string>> = { sin: 'ⓢ', cos: 'ⓒ', tan: 'ⓣ', log: '㏒', ln: '㏑' };

export function rowsOf(markup: string): Row[] {
  return markup
    .replace(/(№[^»]*»)\1/g, '$1')
    .split(/\n|(?=№)/)
    .filter(Boolean)
    .map((written) => {
      const line = written
        .replace(RUNNING_ON, '“$1 ')
        .replace(WORD_AFTER_SIGN, (_, word: string, stop: string) => `“${word}${stop && ','} `)
        .replace(LAST_WORD, '“$&”')
        .replace(/^文(\(\d\))/, '№$1»文')
        .replace(NAMED_NUMBER, '№Q$1»“')
        .replace(LABEL_IN_WORDS, '№$1$2»“')
        .replace(
          NAME_AFTER_WORDS,
          (_, name: string, angle?: string) => `”${NAMES[name]}${angle ? `${angle}“` : ''}`,
        )
        .replace(/“”/g, '');
      const [, label = null, body = line] = LABELLED.exec(line) ?? [];
      return { label, body };
    });
}

/** The words and the maths in turn. "And" or "or" between two relations is part of the maths. */
export function piecesOf(body: string): Piece[] {
  return body
    .replace(/”(\d+)↑(st|nd|rd|th)↩“/, ' $1$2 ')
    .replace(/^([^“]*[=<>≤≥][^“]*?);?“(and|or)”(?=[^“]*[=<>≤≥][^“]*$)/, '$1 $2 ')
    .split(WORDS)
    .map((markup, at) => ({ isWords: at % 2 === 1, markup }))
    .filter(({ markup }) => markup !== '');
}

export function wordsIn(body: string): string {
  return piecesOf(body)
    .flatMap(({ isWords, markup }) => (isWords ? markup : []))
    .join(' ');
}

export function hasMaths(body: string): boolean {
  return piecesOf(body).some(({ isWords, markup }) => !isWords && /[^\s.;,:?_文]/.test(markup));
}

/** The row as plain characters, to be matched against words. */
export function plainOf(body: string): string {
  return body.replace(/[“”]/g, ' ').replace(/ +/g, ' ').trim();
}

export function wordsOf(rows: readonly Row[]): string {
  return rows.map(({ body }) => plainOf(body)).join(' ');
}

export function isWorded(rows: readonly Row[]): boolean {
  return rows.some(({ body }) => /[a-z]{2}/i.test(wordsIn(body)));
}
