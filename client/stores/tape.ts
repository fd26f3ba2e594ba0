import { rowOf, SLOTS, type Outcome, type Row, type StructureKind } from '@algebra-photo-solver/calculator';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { showToast } from '../components/Toast';
import { migration, storedCollection } from './persistence';

const MAX_ROWS = 200;

const angleSchema = z.enum(['deg', 'rad']);
const rowSchema: z.ZodType<Row> = z.lazy(() =>
  z.array(
    z.union([
      z.string(),
      z.object({ decimal: z.string(), fraction: z.string(), input: z.string(), angle: angleSchema }),
      z
        .object({ kind: z.enum(Object.keys(SLOTS) as StructureKind[]), slots: z.array(rowSchema) })
        .refine(({ kind, slots }) => slots.length === SLOTS[kind].length),
    ]),
  ),
);

const calcEntrySchema = z.object({
  id: z.string(),
  /** The boxes as they were keyed, so that the row edits as it did then. */
  entry: rowSchema,
  /** Earlier answers are written out in it, so it needs no other row. */
  expression: z.string(),
  /** As shown in decimal mode, or the error's text. */
  result: z.string(),
  fractionResult: z.string(),
  angleMode: angleSchema,
  createdAt: z.iso.datetime(),
});

export type CalcEntry = z.infer<typeof calcEntrySchema>;

export function hasValue({ result }: CalcEntry): boolean {
  return /\d/.test(result);
}

const stored = storedCollection({
  key: 'tape',
  version: 2,
  schema: calcEntrySchema,
  migrations: {
    1: migration({ expression: z.string() }, ({ expression }) => ({ entry: rowOf(expression) })),
  },
});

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
    add({ row, expression, angle, calculation }) {
      // Later than the newest row even if the clock was put back, since the time is what orders the tape.
      const newest = get().rows[0];
      const time = Math.max(Date.now(), newest ? Date.parse(newest.createdAt) + 1 : 0);
      return save({
        id: randomUUID(),
        entry: row,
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
