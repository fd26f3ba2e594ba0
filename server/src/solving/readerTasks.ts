import { loadReader, type Reading } from '@algebra-photo-solver/reader';

const reader = await loadReader();

export function read(photo: Uint8Array, hasNote: boolean): Promise<Reading> {
  return reader.read(photo, { hasNote });
}
