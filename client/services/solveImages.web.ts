import { clear, createStore, del, get, set } from 'idb-keyval';
import type { SolveImages } from './solveImages.types';

const images = createStore('algebra-photo-solver-images', 'images');
const addresses = new Map<string, string>();

function forgetAddress(name: string): void {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export const solveImages: SolveImages = {
  save(name, base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return set(name, new Blob([bytes], { type: 'image/jpeg' }), images);
  },
  async uriOf(name) {
    const blob = await get<Blob>(name, images);
    if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },
  async read(name) {
    const blob = await get<Blob>(name, images);
    if (!blob) return null;
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  remove(name) {
    forgetAddress(name);
    return del(name, images);
  },
  clear() {
    [...addresses.keys()].forEach(forgetAddress);
    return clear(images);
  },
};
