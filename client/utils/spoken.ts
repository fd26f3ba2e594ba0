import { parse, speak, splitProse } from '@algebra-photo-solver/notation';

/** "Top" or "LCM", which the parser would take for a product of letters. */
export function isShortWord(text: string): boolean {
  return /^(?!abc|xyz)[A-Za-z]{3}$|^No$/.test(text);
}

/** For the label of a control that shows maths. Words are left as they are. */
export function spoken(text: string): string {
  const parsed = parse(text);
  return parsed.ok && !isShortWord(text) ? speak(parsed.tree) : text;
}

/** Words with maths among them, as a screen reader should say them. */
export function spokenSentence(text: string): string {
  return splitProse(text)
    .map((part) => (part.kind === 'words' ? part.text : speak(part.tree)))
    .join('');
}
