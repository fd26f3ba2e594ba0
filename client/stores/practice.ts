import { z } from 'zod';
import { create } from 'zustand';
import { showToast } from '../components/Toast';
import { storedCollection } from './persistence';

const workSchema = z.object({
  problem: z.string(),
  note: z.string(),
  /** The right lines so far, as they were typed. */
  lines: z.array(z.string()),
  /** What is in the field. */
  draft: z.string(),
});

const practiceSchema = z.object({
  /** On the solve's own problem. */
  own: workSchema,
  /** On "One like this", while that is open. */
  fresh: workSchema.nullable(),
});

export type Work = z.infer<typeof workSchema>;
export type Practice = z.infer<typeof practiceSchema>;

/** By the solve's id, with a practice for each of its tasks that has been tried. */
const stored = storedCollection({
  key: 'practice',
  version: 1,
  schema: z.object({ id: z.string(), practices: z.array(practiceSchema) }),
});

interface PracticeStore {
  /** Null until it is loaded. */
  bySolve: ReadonlyMap<string, readonly Practice[]> | null;
  load(): Promise<void>;
  save(id: string, practice: Practice): void;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** What the student has typed in "Try it myself". It outlasts Back and a restart, and goes with its solve. */
export const usePractice = create<PracticeStore>((set, get) => ({
  bySolve: null,
  async load() {
    if (get().bySolve) return;
    const found = await stored.readAll();
    set({ bySolve: get().bySolve ?? new Map(found.map(({ id, practices }) => [id, practices])) });
  },
  save(id, practice) {
    const { bySolve } = get();
    const others = bySolve?.get(id)?.filter(({ own }) => own.note !== practice.own.note) ?? [];
    const practices = [...others, practice];
    set({ bySolve: new Map(bySolve).set(id, practices) });
    stored
      .write({ id, practices })
      .catch(() => showToast("Couldn't save your lines. Free up some space on this device."));
  },
  remove(id) {
    const { bySolve } = get();
    set({ bySolve: bySolve && new Map([...bySolve].filter(([each]) => each !== id)) });
    return stored.remove(id);
  },
  clear() {
    set({ bySolve: new Map() });
    return stored.clear();
  },
}));
