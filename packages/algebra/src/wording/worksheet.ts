const BLANK = /[□☐▢]|(?<![a-z])_+(?![\d(])|\?(?=[ )]*[-−+×*/÷=])/gi;
const RATIO = String.raw`-?[\w.]+(?::| : )-?[\w.]+`;
const PROPORTION = new RegExp(`^${RATIO} ?= ?${RATIO}$`);

/** "7 + □ = 12" as 7 + x = 12. Two blanks may be two numbers, and the blank of "3□" may be a digit. */
function withUnknownForBlank(maths: string): string {
  const blanks = maths.match(BLANK) ?? [];
  const named = maths.replace(BLANK, 'x');
  const isOperand = /(?:^|[-−+×*/÷=(] ?)x(?: ?[-−+×*/÷=)]|$)/.test(named);
  return blanks.length === 1 && isOperand && maths.includes('=') && !/[a-z]/i.test(maths) ? named : maths;
}

/** Much of the world divides with a colon. "2:3:4" is a ratio, and so may "x + 1 : 3" be, with the 1 inside it. */
function withDivisionSigns(maths: string): string {
  const isArithmetic = !/[a-z=<>≤≥]/i.test(maths) && !/^[\d.]+(?: ?: ?[\d.]+){2,}$|:0\d/.test(maths);
  if (PROPORTION.test(maths))
    return maths.replace(/(-?[\w.]+) ?: ?(-?[\w.]+)/g, '($1)/($2)').replace(/\(([\d.]+|[a-z])\)/gi, '$1');
  return isArithmetic ? maths.replace(/(?<=[\d)])(?::(?=\S)| : )/g, ' ÷ ') : maths;
}

/** "20% of x = 15". After ÷, "of" would bind first, and a whole sentence is left to the word problems. */
function withTimesForOf(maths: string): string {
  const multiplied = maths.replace(/(?<=\d%|\d\/\d+) of (?=[\d(]|[b-z]\b)/g, ' × ');
  return /[-+=]/.test(maths) && !/[a-z]{2}|[÷:$]/i.test(multiplied) ? multiplied : maths;
}

/** "x + y = 10", "x - y = 2" and "xy = ?", one under another, as a sentence. Null for anything else. */
export function puzzleInWords(text: string): string | null {
  const lines = text.split(/ ?(?:[;\n]|, ) ?/);
  const [, wanted] = /^([^=]*[a-z][^=]*?) ?= ?\?$/i.exec(lines.pop() ?? '') ?? [];
  const isGiven = (line: string): boolean => /^[^=]+=[^=?]+$/.test(line) && !/[a-z]{3}|[a-z]\(/i.test(line);
  const isValue = (line: string): boolean => /^[a-z] ?=[^a-z]+$/i.test(line);
  return wanted !== undefined && wanted.length > 1 && lines.every(isGiven) && !lines.every(isValue)
    ? `If ${lines.join(' and ')}, find ${wanted}.`
    : null;
}

/** Signs that worksheets use, in the notation's own. */
export function withPlainSigns(maths: string): string {
  return withTimesForOf(withUnknownForBlank(withDivisionSigns(maths)));
}
