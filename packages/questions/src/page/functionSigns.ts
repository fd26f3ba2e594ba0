const RING = ' ?[∘○◦o] ?';
const NAMES = `[fgh](?:${RING}[fgh])+`;
/** With or without its own brackets, and with or without an input. */
const COMPOSED = new RegExp(String.raw`(?<!\w)(?:\((${NAMES})\)|(${NAMES})(?!\w))(?!\^)( ?\()?`, 'g');
const MAPPING = /\b([a-zA-Z]) ?: ?([a-z]) ?(?:↦|→|⟶|-+>) ?/g;
/** "f: R → R" says only that it is a function of real numbers. */
const ON_THE_REALS = /\b([a-z]) ?: ?[Rℝ] ?(?:→|⟶|-+>) ?[Rℝ](?!\w)/g;
const REAL_INPUT =
  /,? (?:for (?:all )?|where )?[a-z] ?∈ ?[Rℝ](?![\w+])(?! ?[-−\\])(?<=[a-z]\([a-z]\) ?=[^\n]*)/g;
/** In "shift f(x) 3 units left" the 3 is no factor. */
const BEFORE_A_MOVE =
  / (?=[\d.]+ units? (?:to the )?(?:left|right|up|down))(?<!(?:^|\s)\(?\w\) )(?<=(?:[)|²³]|\^\d|(?<!['’])\b[b-z]|[-+] ?\d+) )/g;
/** Two definitions with only a space between them. */
const NEXT_DEFINITION =
  / (?=[fgh]\([a-z]\) ?=)(?<!\s\(?[1-5a-eA-E]\) (?<=\s\(.\) |[^-+*/] .\) ))(?<=[fgh]\([a-z]\) ?=[^=,;\n]*(?:[\d)|²³]|(?<![a-z])[a-z]) )/g;
const MINUS_ONE = String.raw`(?:\^\(?[-−]1\)?|⁻¹)`;
/** "in the form f⁻¹(x) = …" shows only where to write the answer. */
const INVERSE_FORM = new RegExp(
  String.raw` in the form [a-z]${MINUS_ONE} ?(?:\(x\) ?=|: ?x ?(?:↦|→|-+>)) ?(?:\.{2,}|…|_+|$)`,
  'gm',
);
const BARE_INVERSE = new RegExp(String.raw`\b([fgh])${MINUS_ONE}(?![\d)]| ?[(:])`, 'g');

/** Each of the spellings above has one of these. */
const MAY_HAVE_SIGNS = /[fgh:∈]|unit|\(s\)/i;

/** "fog(2)", "f∘g" and "f: x ↦ 2x" in the notation's own spelling. */
export function withFunctionSigns(text: string, all: string): string {
  if (!MAY_HAVE_SIGNS.test(text)) return text;
  const isDefined = (name: string): boolean =>
    new RegExp(String.raw`\b${name} ?(?:\([a-z]\) ?=|:)`).test(all);
  return text
    .replace(/\b(interval|asymptote|hole|transformation)\(s\)/gi, '$1s')
    .replace(ON_THE_REALS, '$1')
    .replace(REAL_INPUT, '')
    .replace(BEFORE_A_MOVE, ': ')
    .replace(NEXT_DEFINITION, ', ')
    .replace(INVERSE_FORM, '')
    .replace(MAPPING, '$1($2) = ')
    .replace(BARE_INVERSE, (written, name: string) => (isDefined(name) ? `${written}(x)` : written))
    .replace(COMPOSED, (written, bracketed?: string, bare?: string, input?: string) =>
      // In a story, "fog" and "hog" are words.
      bare && !input && /^[a-z]+$/.test(bare) && !/\b[fgh] ?[(:]/.test(all)
        ? written
        : `(${(bracketed ?? bare ?? '').replace(new RegExp(RING, 'g'), '∘')})${input ? '(' : '(x)'}`,
    );
}
