import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStorage, SecretStorage } from './storage.types';

// AsyncStorage would use localStorage here, which holds only 5 MB.
const values = createStore('algebra-photo-solver', 'values');

function keysStarting(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const storage: KeyValueStorage = {
  get: async (key) => (await get<string>(key, values)) ?? null,
  set: (key, value) => set(key, value, values),
  remove: (key) => del(key, values),
  getAll: (prefix) =>
    values('readonly', (store) => promisifyRequest<string[]>(store.getAll(keysStarting(prefix)))),
  removeAll: (prefix) => del(keysStarting(prefix) as unknown as IDBValidKey, values),
};

/** A browser has no keychain; its storage is private to the app's origin. */
export const secretStorage: SecretStorage = storage;
