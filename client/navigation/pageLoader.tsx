import { LATER_PAGES, type LaterPages } from './laterPages';

/** A screen's `getComponent`. */
export function later<Name extends keyof LaterPages>(name: Name): LaterPages[Name] {
  return LATER_PAGES[name];
}

/** A phone already has every page. */
export function fetchLaterPages(): void {}
