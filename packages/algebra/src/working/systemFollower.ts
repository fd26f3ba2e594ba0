import {
  compound,
  type Relation,
  relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isSolvedForm } from '@algebra-photo-solver/questions';
import type { Value } from '../answers/answer';
import { treeOf } from '../answers/values';
import { unknownsOf } from '../check/answer';
import { factorBetween } from '../check/curves';
import { fitsValue } from '../check/fitting';
import { Complex } from '../check/numbers/complex';
import { holds, realValue, type Setting } from '../check/numbers/evaluate';
import type { Real } from '../check/numbers/real';
import { settingOf } from '../check/numbers/samples';
import { isChain } from '../check/reading/chain';
import { pointsIn } from '../check/reading/points';
import { itemsOf } from '../check/reading/text';
import { isEquality, solutionsOf } from '../check/solutions/region';
import { atPoint, followsLinearly, solveSystem } from '../check/solutions/system';
import { contains, hasVariable, isEquation } from '../core/shape';
import type { Task } from '../task';
import type { Drill } from '../topics/topic';
import { BAD_ARITHMETIC, type Follower, inTurn, type Judgement, right, slip, UNSURE } from './follower';
import { holdsNearly } from './nearness';
import { slipsFrom } from './slips';
import { continued, stagesOf, withChoices } from './solving/asMeant';

interface Eliminating {
  readonly system: Statement;
  readonly task: Task;
  readonly setting: Setting;
  readonly unknowns: readonly string[];
  /** None where there are none, or endlessly many. */
  readonly solutions: readonly (readonly Real[])[];
  readonly lines: readonly Statement[];
  /** For each solution, the values that have been written so far. */
  readonly found: readonly (readonly (Value | undefined)[])[];
}

function slipIn({ lines, setting }: Eliminating, line: Statement): Judgement {
  const before = lines.slice(-2).flatMap(itemsOf).reverse();
  const isResult = (result: Statement): boolean =>
    isEquation(line) && isEquation(result) && factorBetween(result, line, setting) !== null;
  const known = before.flatMap(slipsFrom).find(({ result }) => isResult(result));
  return slip(
    known?.message ??
      'It does not follow from the equations above. Check each sign, and work on both sides alike',
  );
}

function judgeValues(state: Eliminating, line: Statement): Judgement {
  const { solutions, setting, unknowns } = state;
  const found = state.found.map((values) => [...values]);
  for (const point of pointsIn(line, unknowns)) {
    const given = point.map((value) => (hasVariable(treeOf(value)) ? undefined : value));
    const matches = solutions.flatMap((solution, place) =>
      given.every(
        (value, at) => !value || fitsValue(value, new Complex(solution[at] as Real), setting) !== 'wrong',
      )
        ? [place]
        : [],
    );
    // Squaring can bring in a value that is rejected later.
    if (matches.length === 0) return state.lines.some(hasRoots) ? UNSURE : slipIn(state, line);
    for (const place of matches) found[place] = given.map((value, at) => value ?? found[place]?.[at]);
  }
  return right(following({ ...state, found, lines: [...state.lines, line] }));
}

function hasRoots(line: Statement): boolean {
  return contains(line, ({ kind }) => kind === 'root' || kind === 'log');
}

function judgeEquations(state: Eliminating, written: Statement): Judgement {
  const { system, solutions, setting, unknowns } = state;
  const line = withChoices(written);
  const next = right(following({ ...state, lines: [...state.lines, line] }));
  if (solutions.length === 0) {
    const follows = followsLinearly(system, line, unknowns, setting);
    return follows === null ? UNSURE : follows ? next : slipIn(state, line);
  }
  if (!solutions.some((solution) => holds(line, atPoint(setting, unknowns, solution))))
    return slipIn(state, line);
  const [letter = '', other] = variablesOf(line);
  if (other !== undefined) return next;
  const region = solutionsOf(line, letter, setting);
  const isSolution = (value: Real): boolean =>
    solutions.some((solution) => solution[unknowns.indexOf(letter)]?.equals(value));
  return region.points.filter(region.has).every(isSolution) ? next : UNSURE;
}

function remainingOf({ system, task, lines, found, unknowns }: Eliminating): Drill {
  const last = lines[lines.length - 1] ?? system;
  if (isEquation(last) && variablesOf(last).length === 1 && !isSolvedForm(last))
    return { tree: last, task: { ...task, method: null } };
  const [values = [], another] = found;
  const known = unknowns.flatMap((name, at): Relation[] => {
    const exact = values[at]?.exact;
    return exact ? [relation(variable(name), '=', exact)] : [];
  });
  const open = itemsOf(system).filter((part) =>
    variablesOf(part).some((name) => !values[unknowns.indexOf(name)]),
  );
  if (another || known.length === 0 || open.length === 0) return { tree: system, task };
  const parts = unknowns.length === 2 ? open.slice(0, 1) : open;
  return { tree: compound('lines', [...known, ...parts]), task: { ...task, method: 'substitution' } };
}

function following(state: Eliminating): Follower {
  const { unknowns, solutions, setting, found } = state;
  return {
    judge({ tree, continues, place }) {
      const stages = stagesOf(
        continues ? continued(state.lines[state.lines.length - 1], tree, continues) : tree,
      );
      if (continues || stages.length > 1)
        return inTurn(following(state), stages, (follower, stage) =>
          follower.judge({ tree: stage, continues: null, place }),
        );
      const items = itemsOf(tree);
      const isPoints = items.every((item) => item.kind === 'point');
      if (variablesOf(tree).some((name) => !unknowns.includes(name))) return UNSURE;
      const areValues =
        isPoints ||
        items.every(
          (item) =>
            item.kind === 'relation' &&
            isChain(item) &&
            isSolvedForm(item) &&
            item.sides[0]?.kind === 'variable',
        );
      if (areValues && solutions.length > 0) return judgeValues(state, tree);
      if (!hasVariable(tree) && !isPoints) {
        if (items.every((item) => item.kind === 'relation' && holdsNearly(item, setting)))
          return right(following(state));
        if (solutions.length > 0) return state.lines.some(hasRoots) ? UNSURE : slip(BAD_ARITHMETIC);
      }
      return isEquality(withChoices(tree)) ? judgeEquations(state, tree) : UNSURE;
    },
    looseEnd: () => null,
    result() {
      const points = found.map((values) => values.flatMap((value) => value ?? []));
      if (points.length === 0 || points.some(({ length }) => length < unknowns.length)) return null;
      const isRounded = points.some((point, place) =>
        point.some((value, at) => !realValue(treeOf(value), setting)?.equals(solutions[place]?.[at] as Real)),
      );
      return { answer: { kind: 'points', points, letters: unknowns }, isRounded };
    },
    remaining: () => remainingOf(state),
  };
}

/** Follows the solving of a system: a line follows if the system's solutions make it true. */
export function followSystem(system: Statement, task: Task): Follower {
  const [setting, unknowns] = [settingOf(task), unknownsOf(system, task)];
  const truth = solveSystem(system, unknowns, setting);
  const solutions = truth.kind === 'points' ? truth.points : [];
  return following({
    system,
    task,
    setting,
    unknowns,
    solutions,
    lines: [system],
    found: solutions.map(() => []),
  });
}
