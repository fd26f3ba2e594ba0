import { parse, speak } from '@algebra-photo-solver/notation';

/** For the label of a control that shows maths. Words are left as they are. */
export function spoken(text: string): string {
  const parsed = parse(text);
  return parsed.ok ? speak(parsed.tree) : text;
}
