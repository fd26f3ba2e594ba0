import { type Remark, remark, rulebook, type Step, teaching } from './step';

/** As many steps as a teacher would write on the board. */
const MOST_SHOWN = 12;
const MOST_QUOTED = 3;

export const FOLDING = rulebook(
  'steps',
  teaching(
    {
      why: 'Several small changes are made in one line here. Open the step to see them one at a time.',
      example: '2(x + 1) + x = 3x + 2',
    },
    { inTurn: '{0}{1? Carry on in the same way.}' },
  ),
);

/** One step that ends where `steps` do, and opens into them. */
export function gathered(steps: readonly Step[], said: Remark): Step[] {
  const last = steps[steps.length - 1];
  if (!last || steps.length === 1) return [...steps];
  const widens = steps.some(({ effect }) => effect === 'widens');
  const effect = last.effect === 'aside' ? 'aside' : widens ? 'widens' : 'same';
  return [{ ...said, shown: last.shown, effect, substeps: steps }];
}

function inTurn(steps: readonly Step[]): Step[] {
  return gathered(
    steps,
    remark(FOLDING.inTurn, { all: steps.slice(0, MOST_QUOTED) }, steps.length > MOST_QUOTED),
  );
}

/** Joins neighbours, the shortest runs first, until few enough are left. The last step stays by itself. */
export function folded(steps: readonly Step[]): readonly Step[] {
  if (steps.length <= MOST_SHOWN) return steps;
  const runs = steps.map((each) => [each]);
  const costAt = (at: number): number => {
    const run = runs.slice(at, at + 2).flat();
    const isMixed = new Set(run.map(({ effect }) => effect === 'aside')).size > 1;
    const standsOut = run.some(({ layout, effect }) => layout || effect === 'widens');
    return isMixed && run[run.length - 1]?.effect === 'aside'
      ? Infinity
      : run.length + (standsOut || isMixed ? MOST_QUOTED : 0);
  };
  while (runs.length > MOST_SHOWN) {
    const costs = runs.slice(2).map((_, at) => costAt(at));
    const least = Math.min(...costs);
    if (least === Infinity) break;
    const at = costs.lastIndexOf(least);
    runs.splice(at, 2, runs.slice(at, at + 2).flat());
  }
  return runs.flatMap(inTurn);
}
