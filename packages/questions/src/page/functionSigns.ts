const RING = ' ?[∘○◦o] ?';
const NAMES = `[fgh](?:${RING}[fgh])+`;
/** With or without its own brackets, and with or without an input. */
const COMPOSED = new RegExp(String.raw`(?<!\w)(?:\((${NAMES})\)|(${NAMES})(?!\w))(?!\^)( ?\()?`, 'g');
const MAPPING = /\b([a-zA-Z]) ?: ?([a-z]) ?(?:↦|→|⟶|-+>) ?/g;
/** "f: R → R" says only that it is a function of real numbers. */
const ON_THE_REALS = /\b([a-z]) ?: ?[Rℝ] ?(?:→|⟶|-+>) ?[Rℝ](?!\w)/g;
const REAL_INPUT =
  /(?<=[a-z]\([a-z]\) ?=[^.\n]*?),? (?:for (?:all )?|where )?[a-z] ?∈ ?[Rℝ](?![\w+])(?! ?[-−\\])/g;
/** In "shift f(x) 3 units left" the 3 is no factor. */
const BEFORE_A_MOVE =
  /(?<=[)|²³]|\^\d|\b[b-z]|[-+] ?\d+) (?=[\d.]+ units? (?:to the )?(?:left|right|up|down))/g;

/** "fog(2)", "f∘g" and "f: x ↦ 2x" in the notation's own spelling. */
export function withFunctionSigns(text: string, all: string): string {
  return text
    .replace(ON_THE_REALS, '$1')
    .replace(REAL_INPUT, '')
    .replace(BEFORE_A_MOVE, ', ')
    .replace(MAPPING, '$1($2) = ')
    .replace(COMPOSED, (written, bracketed?: string, bare?: string, input?: string) =>
      // In a story, "fog" and "hog" are words.
      bare && !input && /^[a-z]+$/.test(bare) && !/\b[fgh] ?[(:]/.test(all)
        ? written
        : `(${(bracketed ?? bare ?? '').replace(new RegExp(RING, 'g'), '∘')})${input ? '(' : '(x)'}`,
    );
}
