import { z } from 'zod';
import { create } from 'zustand';
import { solveImages } from '../services/solveImages';
import { storedCollection } from './persistence';

// Declared apart from the server's reply, so that a change there cannot make old entries unreadable.
const solveSchema = z.object({
  id: z.string(),
  /** The request that was charged, which a corrected reading names. */
  requestId: z.string(),
  problemText: z.string(),
  /** What the student typed, before the server tidied it. */
  typedText: z.string().optional(),
  /** The student's note, and any instruction that came with the problem, such as "Factor". */
  note: z.string(),
  instruction: z.string(),
  problemType: z.enum(['equation', 'expression', 'fraction', 'power', 'root', 'word', 'other']),
  steps: z.array(z.object({ index: z.number(), math: z.string(), explanation: z.string() })),
  finalAnswer: z.string(),
  numericValue: z.number().nullable(),
  source: z.enum(['ai', 'built-in']),
  checked: z.enum(['answer', 'algebra', 'no']),
  /** For `useSolveImage`. Null for a typed problem. */
  imageName: z.string().nullable(),
  corrections: z.number(),
  reportedWrong: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Solve = z.infer<typeof solveSchema>;

const stored = storedCollection({ key: 'solve', version: 1, schema: solveSchema });

interface HistoryStore {
  /** Newest first. */
  solves: readonly Solve[];
  loaded: boolean;
  load(): Promise<void>;
  /** Adds or replaces a solve. It shows at once, and stays for this launch even if the write rejects. */
  save(solve: Solve): Promise<void>;
  /** Removes the solve and its photo. */
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

function newestFirst(solves: readonly Solve[]): Solve[] {
  const byId = new Map(solves.map((solve) => [solve.id, solve]));
  return [...byId.values()].sort((a, b) =>
    a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0,
  );
}

export const useHistory = create<HistoryStore>((set, get) => ({
  solves: [],
  loaded: false,
  async load() {
    const found = await stored.readAll();
    set({ solves: newestFirst([...found, ...get().solves]), loaded: true });
  },
  async save(solve) {
    set({ solves: newestFirst([...get().solves, solve]) });
    await stored.write(solve);
  },
  async remove(id) {
    const imageName = get().solves.find((solve) => solve.id === id)?.imageName;
    set({ solves: get().solves.filter((solve) => solve.id !== id) });
    await Promise.all([stored.remove(id), imageName && solveImages.remove(imageName)]);
  },
  async clear() {
    set({ solves: [] });
    await Promise.all([stored.clear(), solveImages.clear()]);
  },
}));
