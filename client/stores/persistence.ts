import type { ZodType } from 'zod';
import { storage } from '../services/storage';
import type { SecretStorage } from '../services/storage.types';

/** Everything is stored as `{"version": n, "data": …}`. A later format must still read the earlier ones. */
interface Format<T> {
  key: string;
  version: number;
  schema: ZodType<T>;
}

export interface StoredValue<T> {
  /** Null when there is none, or it is damaged or cannot be read. */
  read(): Promise<T | null>;
  /** Rejects when the disk is full. */
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

export interface StoredCollection<T> {
  /** In no particular order, and without any damaged item. */
  readAll(): Promise<T[]>;
  /** Adds the item, or replaces the one with its id. Rejects when the disk is full. */
  write(item: T): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

function encode<T>({ version }: Format<T>, data: T): string {
  return JSON.stringify({ version, data });
}

function decode<T>({ version, schema }: Format<T>, text: string | null): T | null {
  try {
    const stored = JSON.parse(text ?? 'null') as { version?: unknown; data?: unknown } | null;
    return stored?.version === version ? schema.parse(stored.data) : null;
  } catch {
    return null;
  }
}

/** One value under one key. */
export function storedValue<T>(format: Format<T>, place: SecretStorage = storage): StoredValue<T> {
  return {
    read: async () => decode(format, await place.get(format.key).catch(() => null)),
    write: (value) => place.set(format.key, encode(format, value)),
    remove: () => place.remove(format.key),
  };
}

/** A key for each item, `key.id`, so that a damaged item or a failed write costs no other. */
export function storedCollection<T extends { id: string }>(format: Format<T>): StoredCollection<T> {
  const prefix = `${format.key}.`;
  return {
    async readAll() {
      const texts = await storage.getAll(prefix).catch(() => []);
      return texts.flatMap((text) => decode(format, text) ?? []);
    },
    write: (item) => storage.set(prefix + item.id, encode(format, item)),
    remove: (id) => storage.remove(prefix + id),
    clear: () => storage.removeAll(prefix),
  };
}
