import type { View } from 'react-native';

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

/** Brings the keyboard's focus to a page that has come into view, where it was last. Returns the way to let go. */
export function holdFocus(view: View | null): (() => void) | undefined {
  const page = view as HTMLElement | null;
  if (!page) return undefined;
  const remember = ({ target }: FocusEvent): void => void lastFocused.set(page, target as HTMLElement);
  for (const candidate of [lastFocused.get(page), page]) {
    if (!page.contains(document.activeElement)) candidate?.focus({ preventScroll: true });
  }
  page.addEventListener('focusin', remember);
  return () => page.removeEventListener('focusin', remember);
}
