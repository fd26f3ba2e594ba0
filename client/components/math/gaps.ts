/** What a maths key leaves to be filled: "()/()" or "root(, )". */
const GAP = /([(,]\s*)(?=[),])/g;

/** A draft with a spare letter in each gap, so that it parses. That letter is then drawn as an empty box. */
export function withGapsFilled(draft: string): { text: string; gap?: string } {
  const gap = ['q', 'w', 'j'].find((letter) => !draft.replace(/sqrt/g, '').toLowerCase().includes(letter));
  return gap ? { text: draft.replace(GAP, `$1${gap}`), gap } : { text: draft };
}
