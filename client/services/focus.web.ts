import type { View } from 'react-native';

const SCROLL_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown', 'PageUp', 'Home', 'End', ' '];

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

function scrolls(element: HTMLElement): boolean {
  return element.scrollHeight > element.clientHeight + 1 && getComputedStyle(element).overflowY === 'auto';
}

/** A browser scrolls what surrounds the focus, and a page that has just opened holds its scroller inside it. */
function focusScroller(page: HTMLElement): void {
  const scroller = [...page.querySelectorAll('div')].find(scrolls);
  if (scroller && !scroller.hasAttribute('tabindex')) scroller.tabIndex = -1;
  scroller?.focus();
}

/** Brings the keyboard's focus to a page that has come into view, where it was last. Returns the way to let go. */
export function holdFocus(view: View | null): (() => void) | undefined {
  const page = view as HTMLElement | null;
  if (!page) return undefined;
  for (const candidate of [lastFocused.get(page), page]) {
    if (!page.contains(document.activeElement)) candidate?.focus({ preventScroll: true });
  }
  const holding = new AbortController();
  const options = { signal: holding.signal };
  page.addEventListener('focusin', ({ target }) => lastFocused.set(page, target as HTMLElement), options);
  page.addEventListener(
    'keydown',
    ({ target, key }) => target === page && SCROLL_KEYS.includes(key) && focusScroller(page),
    options,
  );
  return () => holding.abort();
}

export function moveFocus(view: View | null): void {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}

/** For a list's row that has the keyboard's focus and is about to go. */
export function passFocusToNextRow(): void {
  const row = document.querySelector(':focus-visible')?.closest<HTMLElement>('[data-row]');
  if (!row) return;
  // Two steps pass over a day's heading.
  const next = [1, 2, -1, -2]
    .map((step) => row.parentElement?.querySelector(`[data-row="${Number(row.dataset.row) + step}"] button`))
    .find(Boolean);
  ((next ?? row.closest('[tabindex="-1"]')) as HTMLElement | null)?.focus();
}

/** The focused row stays where it is, since moving it would drop the focus. */
function sortRows(list: Element): void {
  const rows = ([...list.children] as HTMLElement[]).sort(
    (a, b) => Number(a.dataset.row) - Number(b.dataset.row),
  );
  if (rows.every((row, at) => row === list.children[at])) return;
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  rows[focused]?.before(...rows.slice(0, focused));
  list.append(...rows.slice(focused + 1));
}

/** After a deletion FlashList may leave a spare row as a copy of another, beneath it. This one key passes it by. */
function skipCopies(list: Element): void {
  for (const row of [...list.children] as HTMLElement[]) {
    const copies = [...list.querySelectorAll(`:scope > [data-row="${row.dataset.row}"]`)];
    const kept = copies.find((copy) => copy.contains(document.activeElement)) ?? copies[copies.length - 1];
    if (row === kept) continue;
    row.inert = true;
    setTimeout(() => (row.inert = false));
  }
}

/** A list reuses its rows in any order, and Tab follows the document's, so Tab first sorts them. Returns the way to stop. */
export function keepRowsInOrder(): () => void {
  function sortLists({ key }: KeyboardEvent): void {
    if (key !== 'Tab') return;
    for (const list of document.querySelectorAll(':has(> [data-row])')) {
      sortRows(list);
      skipCopies(list);
    }
  }
  window.addEventListener('keydown', sortLists, true);
  return () => window.removeEventListener('keydown', sortLists, true);
}
