import type { FoundProblem } from '@algebra-photo-solver/api';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { deleteShots } from '../services/photoCache';
import { keepShotOverReload } from '../services/reloadedShot';
import type { Crop } from '../utils/crop';
import { within } from '../utils/geometry';
import { isSameCrop, type Origin, type Shot } from '../utils/shot';
import { problemsOn, type PageProblem } from '../utils/worksheet';
import type { PhotoProblem, Problem } from './draft';
import { useHistory } from './history';

/** What the next photo takes over from the one that it retakes. */
type Retake = Pick<Shot, 'note' | 'corrects'>;

export const NO_RETAKE: Retake = { note: '' };

interface ShotStore {
  shot: Shot | null;
  retake: Retake;
  load(): Promise<void>;
  start(crop: Crop): void;
  change(changes: Partial<Shot>): void;
  /** Takes in the problems that the server found in a crop. */
  setPage(origin: Origin, note: string, found: readonly FoundProblem[]): void;
  addSolve(id: string, origin: Origin): void;
  clear(): void;
}

/** The photo outlasts its solves, every failure and Paywall. It goes with the next photo, or with its last solve. */
export const useShot = create<ShotStore>((set, get) => {
  function hold(shot: Shot | null): void {
    set({ shot, retake: NO_RETAKE });
    try {
      deleteShots(shot?.photo.uri);
    } catch {
      // What is left goes with the next photo or launch.
    }
  }

  return {
    shot: null,
    retake: NO_RETAKE,
    load: async () => hold(await keepShotOverReload(() => get().shot)),
    start: (crop) => hold({ ...crop, ...get().retake, id: randomUUID(), page: null, solves: [] }),
    change: (changes) => set(({ shot }) => ({ shot: shot && { ...shot, ...changes } })),
    setPage({ shotId, turns, frame }, note, found) {
      if (get().shot?.id !== shotId) return;
      const problems = found.map((problem) => ({ ...problem, box: within(problem.box, frame) }));
      get().change({ page: { turns, frame, note, problems } });
    },
    addSolve(id, origin) {
      const { shot, change } = get();
      if (shot?.id === origin.shotId)
        change({ solves: [{ id, origin }, ...shot.solves], corrects: undefined });
    },
    clear: () => hold(null),
  };
});

/** What is in the shot's frame, as a problem to solve. */
export function problemIn({ id, photo, turns, frame, note, corrects }: Shot): PhotoProblem {
  return { photo, origin: { shotId: id, turns, frame }, note, corrects };
}

/** Where on the held photo a solve's problem lies, if it came from there. */
export function originOf(solveId: string | undefined): Origin | undefined {
  return useShot.getState().shot?.solves.find(({ id }) => id === solveId)?.origin;
}

export function usePageProblems(): PageProblem[] {
  return problemsOn(
    useShot((store) => store.shot),
    useHistory((history) => history.solves),
  );
}

/** The box on the page that a problem is, if it was tapped there. */
export function tappedBox(problem: Problem): PageProblem | undefined {
  const { origin } = problem;
  return origin && problemsOn(useShot.getState().shot, []).find((box) => isSameCrop(box.origin, origin));
}
