import { z, type ZodType } from 'zod';
import { storage } from '../services/storage';
import type { SecretStorage } from '../services/storage.types';

/** Turns the data of one version into that of the next, or throws if it is damaged. */
export type Migration = (data: unknown) => unknown;

/**
 * Everything is stored as `{"version": n, "data": …}`. Earlier versions are migrated as they are read.
 * A later version, which a newer release left, is not shown and is never written over.
 */
interface Format<T> {
  key: string;
  version: number;
  schema: ZodType<T>;
  /** By the version that each one starts from. Released ones never change. */
  migrations?: Readonly<Record<number, Migration>>;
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

/** `before` names the fields that `change` needs. The others pass through: `migration({ n: z.int() }, …)`. */
export function migration<Shape extends z.ZodRawShape>(
  before: Shape,
  change: (data: z.infer<z.ZodObject<Shape>>) => object,
): Migration {
  const schema = z.object(before);
  return (data) => ({ ...(data as object), ...change(schema.parse(data)) });
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function encode<T>({ version }: Format<T>, data: T): string {
  return JSON.stringify({ version, data });
}

function decode<T>(format: Format<T>, text: string | null, onNewer: (data: unknown) => void): T | null {
  try {
    const stored = envelopeSchema.parse(JSON.parse(text ?? 'null'));
    let { data } = stored;
    if (stored.version > format.version) {
      onNewer(data);
      return null;
    }
    for (let version = stored.version; version < format.version; version++) {
      data = format.migrations?.[version]?.(data);
    }
    return format.schema.parse(data);
  } catch {
    return null;
  }
}

/** One value under one key. */
export function storedValue<T>(format: Format<T>, place: SecretStorage = storage): StoredValue<T> {
  let isNewer = false;
  return {
    async read() {
      const text = await place.get(format.key).catch(() => null);
      isNewer = false;
      return decode(format, text, () => (isNewer = true));
    },
    async write(value) {
      if (!isNewer) await place.set(format.key, encode(format, value));
    },
    remove() {
      isNewer = false;
      return place.remove(format.key);
    },
  };
}

/** A key for each item, `key.id`, so that a damaged item or a failed write costs no other. */
export function storedCollection<T extends { id: string }>(format: Format<T>): StoredCollection<T> {
  const prefix = `${format.key}.`;
  const newerIds = new Set<string>();
  return {
    async readAll() {
      const texts = await storage.getAll(prefix).catch(() => []);
      newerIds.clear();
      return texts.flatMap((text) => decode(format, text, (data) => newerIds.add((data as T).id)) ?? []);
    },
    async write(item) {
      if (!newerIds.has(item.id)) await storage.set(prefix + item.id, encode(format, item));
    },
    remove: (id) => storage.remove(prefix + id),
    clear() {
      newerIds.clear();
      return storage.removeAll(prefix);
    },
  };
}
