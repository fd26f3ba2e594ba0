import { loadReader, type Reading } from '@algebra-photo-solver/reader';
import { throwIfStopped, type StopFlag } from '../workers/stopFlag';

const reader = await loadReader();

export function read(photo: Uint8Array, hasNote: boolean, stop: StopFlag): Promise<Reading> {
  return reader.read(photo, { hasNote, signal: { throwIfAborted: () => throwIfStopped(stop) } });
}
