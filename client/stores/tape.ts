import type { Outcome } from '@algebra-photo-solver/calculator';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { showToast } from '../components/Toast';
import { storedCollection } from './persistence';

const MAX_ROWS = 200;

const calcEntrySchema = z.object({
  id: z.string(),
  /** Earlier answers are written out in it, so it needs no other row. */
  expression: z.string(),
  /** As shown in decimal mode, or the error's text. */
  result: z.string(),
  fractionResult: z.string(),
  angleMode: z.enum(['deg', 'rad']),
  createdAt: z.iso.datetime(),
});

export type CalcEntry = z.infer<typeof calcEntrySchema>;

const stored = storedCollection({ key: 'tape', version: 1, schema: calcEntrySchema });

interface TapeStore {
  /** Newest first. */
  rows: readonly CalcEntry[];
  loaded: boolean;
  load(): Promise<void>;
  add(outcome: Outcome): Promise<void>;
  remove(row: CalcEntry): Promise<void>;
  /** Puts a removed row back in its place. */
  restore(row: CalcEntry): Promise<void>;
  /** Rejects if the rows could not be erased. */
  clear(): Promise<void>;
}

function warnUnsaved(): void {
  showToast("Couldn't save the tape. Free up some space on this device.");
}

export const useTape = create<TapeStore>((set, get) => {
  async function merge(more: readonly CalcEntry[]): Promise<void> {
    const byId = new Map([...more, ...get().rows].map((row) => [row.id, row]));
    const rows = [...byId.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    set({ rows: rows.slice(0, MAX_ROWS) });
    await Promise.all(rows.slice(MAX_ROWS).map(({ id }) => stored.remove(id)));
  }

  async function save(row: CalcEntry): Promise<void> {
    await Promise.all([stored.write(row), merge([row])]).catch(warnUnsaved);
  }

  return {
    rows: [],
    loaded: false,
    async load() {
      await merge(await stored.readAll()).catch(warnUnsaved);
      set({ loaded: true });
    },
    add({ expression, angle, calculation }) {
      // Later than the newest row even if the clock was put back, since the time is what orders the tape.
      const newest = get().rows[0];
      const time = Math.max(Date.now(), newest ? Date.parse(newest.createdAt) + 1 : 0);
      return save({
        id: randomUUID(),
        expression,
        result: calculation.decimal,
        fractionResult: calculation.fraction,
        angleMode: angle,
        createdAt: new Date(time).toISOString(),
      });
    },
    async remove({ id }) {
      set({ rows: get().rows.filter((row) => row.id !== id) });
      await stored.remove(id).catch(warnUnsaved);
    },
    restore: save,
    async clear() {
      await stored.clear();
      set({ rows: [] });
    },
  };
});
