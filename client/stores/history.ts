import { solvedSchema } from '@algebra-photo-solver/api';
import { z } from 'zod';
import { create } from 'zustand';
import { solveImages } from '../services/solveImages';
import { migration, storedCollection } from './persistence';

// The whole reply is kept. A change there that old entries would fail needs a version here, as the samples test.
const solveSchema = solvedSchema.omit({ status: true }).extend({
  /** That of the request which brought it, so that an answer which arrives twice is kept once. */
  id: z.string(),
  /** The request that it corrects, or else its own. */
  requestId: z.string(),
  /** What the student typed, before the server tidied it. */
  typedText: z.string().optional(),
  note: z.string(),
  /** For `useSolveImage`. Null for a typed problem. */
  imageName: z.string().nullable(),
  reportedWrong: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Solve = z.infer<typeof solveSchema>;

/** Version 1 gave its verdicts on a student's working only in the steps' English. */
const withMarks = migration({ steps: z.array(z.looseObject({ explanation: z.string() })) }, ({ steps }) => {
  let slipLine: number | undefined;
  const marked = steps.map((step) => {
    const [, line, verdict] = /^Line (\d+) (is correct|does not follow)/.exec(step.explanation) ?? [];
    if (!verdict) return step;
    const isRight = verdict === 'is correct';
    slipLine ||= isRight ? 0 : Number(line);
    return { ...step, mark: isRight ? 'right' : 'slip' };
  });
  return { steps: marked, slipLine };
});

const stored = storedCollection({
  key: 'solve',
  version: 2,
  schema: solveSchema,
  migrations: { 1: withMarks },
});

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

export function solveWithId(id: string | undefined): Solve | undefined {
  return useHistory.getState().solves.find((solve) => solve.id === id);
}
