import {
  compound,
  type Expression,
  isExpression,
  negate,
  number,
  relation,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { unknownsOf } from '../../check/answer';
import { isExclusion } from '../../check/claim';
import { sampled, settingOf } from '../../check/numbers/samples';
import { solutionsIn } from '../../check/reading/solutions';
import {
  edgesOf,
  isEquality,
  probesOf,
  type NumberSet,
  relationsOf,
  sameRegion,
  solutionsOf,
} from '../../check/solutions/region';
import type { Task } from '../../task';
import {
  type Follower,
  inTurn,
  type Judgement,
  kindest,
  type Line,
  type LooseEnd,
  right,
  slip,
  UNSURE,
} from '../follower';
import { judgeComplex, judgeNumbers, leavesTheReals, type Result } from './asides';
import { asCondition, asExact, continued, stagesOf, withChoices } from './asMeant';
import { againstZero, causeOfLoss, isFactored } from './diagnosis';
import { hasPlainValues, unrounded } from './rounded';
import { definitionIn, inOwnLetters } from './sideLetters';
import {
  type Entry,
  isAmong,
  isEmpty,
  isInside,
  isSolved,
  joined,
  lastWhole,
  regionOf,
  remembering,
  type Solving,
} from './state';
import { judgeStep } from './steps';

const FORMULA_ROUNDS = [0, 1, 2, 3, 4, 5, 6];
const KEPT =
  'A value was kept that fails the check, so it is extraneous. Put each value back into the first line';
const PUT_BACK = 'Now check that all of it works in the problem itself';
const ANOTHER_CASE = 'That is part of the answer. There is another case';

function judgeMeant(state: Solving, written: Statement, place: number, isAside: boolean): Result {
  const meant = withChoices(written);
  if (!variablesOf(meant).includes(state.unknown)) {
    const result = judgeNumbers(state, meant, isAside);
    if (result !== 'follows') return result;
  }
  const line = asExact(meant);
  if (leavesTheReals(state, line)) return judgeComplex(state, line);
  const literal = remembering(regionOf(state, line));
  const { region = literal, standIns = state.standIns } =
    unrounded(state, line, literal, line !== meant) ?? {};
  return judgeStep({ ...state, standIns }, { line, region, place, isRounded: region !== literal });
}

function judgeStage(state: Solving, stage: Statement, place: number): Judgement {
  const definition = definitionIn(state, stage);
  if (definition) return right(following({ ...state, definitions: { ...state.definitions, ...definition } }));
  // Listed in its own letter first, "u = 1 or 4" keeps its meaning.
  return kindest(inOwnLetters(state, withChoices(stage)), (line) => {
    const isAside = variablesOf(stage).length > 0 && !variablesOf(line).includes(state.unknown);
    const result = judgeMeant(state, line, place, isAside);
    if (result === null) return UNSURE;
    if (typeof result === 'string') return slip(result);
    const opensCase = result.cases.length > 0 && state.cases.length === 0;
    return right(following(result), opensCase ? 'It is one case of several' : '');
  });
}

/** Students often leave "= 0" off a line of factors. */
function withZero({ last }: Solving, tree: Statement): Statement {
  return isExpression(tree) && isFactored(tree) && againstZero(last.line)
    ? relation(tree, '=', number(0))
    : tree;
}

function judgeLine(state: Solving, { tree, continues, place }: Line): Judgement {
  const whole = withZero(state, tree);
  const line = asCondition(continues ? continued(state.last.line, whole, continues) : whole, state.unknown);
  const [stage, ...later] = stagesOf(line);
  if (later.length === 0) return judgeStage(state, stage ?? line, place);
  return inTurn(following(state), stagesOf(line), (follower, each) =>
    follower.judge({ tree: each, continues: null, place }),
  );
}

/** The lines that the working now rests on, if the unknown stands alone in each. */
function solvedLeaves(state: Solving): readonly Entry[] | null {
  const live = state.cases.filter(({ region }) => !isEmpty(region));
  const leaves = live.length > 0 ? live : [lastWhole(state)];
  return leaves.every(({ line }) => isSolved(line, state.unknown)) ? leaves : null;
}

/** What solved lines say together: both at once if that is possible, and otherwise either. */
function regionSaid({ notes, isEquation }: Solving, leaves: readonly Entry[]): NumberSet {
  const regions = leaves.map(({ region }) => region);
  const common = joined(regions, 'every');
  return joined([isEquation || isEmpty(common) ? joined(regions, 'some') : common, ...notes], 'every');
}

function looseEndOf(state: Solving): LooseEnd | null {
  const leaves = solvedLeaves(state);
  const isStopped = leaves && (state.isEquation || leaves.some(({ line }) => line === state.last.line));
  if (!isStopped || state.isFormula || state.last.place === 1) return null;
  const said = regionSaid(state, leaves);
  if (sameRegion(said, state.truth)) return null;
  const stray = leaves.find(({ region }) =>
    probesOf(region).some((x) => region.has(x) && said.has(x) && !state.truth.has(x)),
  );
  if (state.isEquation && stray)
    return {
      place: stray === lastWhole(state) ? state.last.place : stray.place,
      remark: KEPT,
      advice: PUT_BACK,
    };
  if (!state.isEquation && sameRegion(joined([said, state.domain], 'every'), state.truth))
    return {
      place: state.last.place,
      remark: 'This keeps values for which the first line is not defined',
      advice: PUT_BACK,
    };
  return {
    place: Math.min(...leaves.map(({ place }) => place)),
    remark: causeOfLoss(state, said),
    advice: ANOTHER_CASE,
  };
}

function resultOf(state: Solving): ReturnType<Follower['result']> {
  const { unknown, truth, complex } = state;
  const leaves = solvedLeaves(state) ?? [];
  const isRounded = leaves.some((leaf) => leaf.isRounded);
  if (leaves.length > 0 && !sameRegion(regionSaid(state, leaves), truth)) return null;
  if (
    leaves.length + complex.length === 0 ||
    (isRounded && !leaves.every(({ line }) => hasPlainValues(line)))
  )
    return null;
  const isKept = (part: Statement): boolean =>
    !isEquality(part) || isRounded || isInside(regionOf(state, part), truth);
  const parts = leaves.flatMap(({ line }) => (isEquality(line) ? relationsOf(line).filter(isKept) : [line]));
  const all = [...parts, ...complex];
  if (all.length === 0) return null;
  return { answer: solutionsIn(compound(all.some(isExclusion) ? 'and' : 'comma', all), unknown), isRounded };
}

function following(state: Solving): Follower {
  return {
    judge: (line) => judgeLine(state, line),
    looseEnd: () => looseEndOf(state),
    result: () => resultOf(state),
    remaining() {
      const exact = state.wholes.filter(
        ({ isRounded, line }) => !isRounded && variablesOf(line).includes(state.unknown),
      );
      const tree = exact[exact.length - 1]?.line ?? state.problem;
      const letters = variablesOf(tree);
      const values = Object.fromEntries(
        Object.entries(state.task.values).filter(([name]) => letters.includes(name)),
      );
      return { tree, task: { ...state.task, unknown: state.unknown, values } };
    },
    isInCase: state.cases.length > 0,
  };
}

/** Follows the solving of an equation, an inequality or a formula for one letter. */
export function followSolving(given: Statement, task: Task, unknown: string): Follower {
  const problem = withChoices(given);
  const others = unknownsOf(problem, task).filter((name) => name !== unknown);
  const settings = (others.length > 0 ? FORMULA_ROUNDS : [0]).map((round) =>
    sampled(settingOf(task), others, round),
  );
  const setting =
    settings.slice(0, -1).find((each) => !isEmpty(solutionsOf(problem, unknown, each))) ??
    (settings[0] as Solving['setting']);
  const truth = remembering(solutionsOf(problem, unknown, setting));
  const sides = relationsOf(problem).flatMap((each): readonly Expression[] => each.sides);
  const domain = remembering(
    solutionsOf(relation(sum([...sides, ...sides.map(negate)]), '=', number(0)), unknown, setting),
  );
  // The corner of |x - 1|, or the end of √x, is no root of anything that a student would write.
  const corners = edgesOf(sides, unknown, setting).filter((x) => domain.has(x) && !truth.has(x));
  const isEquation = relationsOf(problem).some(isEquality);
  const candidates = truth.points.filter((x) => !isEquation || !isAmong(corners, x));
  const first: Entry = { line: problem, region: truth, place: 1, isRounded: false };
  return following({
    ...{
      problem,
      task,
      unknown,
      setting,
      isEquation,
      isFormula: others.length > 0,
      truth,
      domain,
      candidates,
    },
    ...{
      wholes: [first],
      cases: [],
      last: first,
      notes: [],
      tried: [],
      standIns: [],
      definitions: {},
      complex: [],
    },
  });
}
