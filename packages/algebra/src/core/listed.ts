import { print, type Statement } from '@algebra-photo-solver/notation';

/** "a", "a and b", "a, b and c" */
export function listed(items: readonly (string | Statement)[], word = 'and'): string {
  const texts = items.map((item) => (typeof item === 'string' ? item : print(item)));
  const last = texts.pop() ?? '';
  return texts.length > 0 ? `${texts.join(', ')} ${word} ${last}` : last;
}
