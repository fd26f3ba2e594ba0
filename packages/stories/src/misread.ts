import type { Words } from './english/token';

/** Thrown where a reading would have to guess. It is no Error, since a stack trace costs more than a reading. */
export class Misreading {
  /** Whether the rest was understood, and only these words had no place. */
  isUnplaced = false;

  constructor(readonly words: Words) {}
}

/** Gives up the present reading, pointing at the words that stopped it. */
export function misread(words: Words = []): never {
  throw new Misreading(words);
}

export function unplaced(words: Words): never {
  throw Object.assign(new Misreading(words), { isUnplaced: true });
}

export function need(condition: unknown, words?: Words): asserts condition {
  if (!condition) misread(words);
}

/** The single item of a list that must have just one. */
export function only<Item>(items: readonly Item[], words?: Words): Item {
  return items.length === 1 ? (items[0] as Item) : misread(words);
}

/** The reading, or the `Misreading` that stopped it. */
export function attempt<Result>(read: () => Result): Result | Misreading {
  try {
    return read();
  } catch (error) {
    if (error instanceof Misreading) return error;
    throw error;
  }
}
