/** Text kept on the device. A write rejects when the disk is full. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** The values of all keys that start with `prefix`. */
  getAll(prefix: string): Promise<string[]>;
  removeAll(prefix: string): Promise<void>;
}

export type SecretStorage = Pick<KeyValueStorage, 'get' | 'set' | 'remove'>;
