import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { sample } from './browser';

/** Writes solves and their photos straight into the browser's storage. The app sees them at its next launch. */
export async function storeSolves(page: Page, solves: { id: string; imageName: string | null }[]) {
  const photo = [...(await readFile(sample('linear-equation.jpg')))];
  await page.evaluate(
    async ([solves, photo]) => {
      async function putAll(database: string, store: string, entries: [string, unknown][]) {
        const opening = indexedDB.open(database);
        opening.onupgradeneeded = () => opening.result.createObjectStore(store);
        await new Promise((opened) => (opening.onsuccess = opened));
        const writing = opening.result.transaction(store, 'readwrite');
        for (const [key, value] of entries) writing.objectStore(store).put(value, key);
        await new Promise((written) => (writing.oncomplete = written));
      }
      const jpeg = new Blob([Uint8Array.from(photo)], { type: 'image/jpeg' });
      await putAll(
        'algebra-photo-solver',
        'values',
        solves.map((data) => [`solve.${data.id}`, JSON.stringify({ version: 1, data })]),
      );
      await putAll(
        'algebra-photo-solver-images',
        'images',
        solves.flatMap(({ imageName }) => (imageName ? [[imageName, jpeg] as [string, Blob]] : [])),
      );
    },
    [solves, photo] as const,
  );
}

/** The keys of everything that the app keeps in the browser. */
export function storedKeys(page: Page) {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.keys(localStorage);
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())).map(String));
    }
    return keys.sort();
  });
}
