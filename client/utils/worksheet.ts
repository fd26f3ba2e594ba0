import type { FoundProblem } from '@algebra-photo-solver/api';
import type { Solve } from '../stores/history';
import { isSamePlace, type Origin, type Shot } from './shot';
import { fullNote } from './solves';

/** One of the problems on the page that is held. */
export interface PageProblem extends FoundProblem {
  /** "Problem 3": by its label on the page, or else by its place. */
  readonly name: string;
  readonly origin: Origin;
  /** Its instruction, with the student's note on the page. */
  readonly note: string;
  /** Its latest solve that is still in History. */
  readonly solveId: string | undefined;
}

export function problemsOn(shot: Shot | null, history: readonly Solve[]): PageProblem[] {
  if (!shot?.page) return [];
  const { turns, note, problems } = shot.page;
  const solves = shot.solves.filter(({ id }) => history.some((solve) => solve.id === id));
  return problems.map((problem, index) => {
    const origin = { shotId: shot.id, turns, frame: problem.box };
    return {
      ...problem,
      name: `Problem ${problem.label.replace(/^\(?(\w+)[.)]$/, '$1') || index + 1}`,
      origin,
      note: fullNote({ instruction: problem.instruction, note }),
      solveId: solves.find((solve) => isSamePlace(solve.origin, origin))?.id,
    };
  });
}

/** The first unsolved problem after the one at `origin`, going round to the top of the page. */
export function nextAfter(problems: readonly PageProblem[], origin: Origin): PageProblem | undefined {
  const after = problems.findIndex((problem) => isSamePlace(problem.origin, origin)) + 1;
  return [...problems.slice(after), ...problems.slice(0, after)].find(({ solveId }) => !solveId);
}
