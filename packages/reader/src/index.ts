import type { Reader } from './reading';

export type { Reader, Reading } from './reading';

export function loadReader(): Promise<Reader> {
  return Promise.resolve({ read: () => Promise.resolve({ status: 'nothing' }) });
}
