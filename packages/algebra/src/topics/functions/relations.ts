import {
  compound,
  type Expression,
  number,
  point,
  print,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { ofKind, rightIf, samePoints, sameValue, sameValues, solves } from '../../check/kit';
import { withLetter } from '../../check/numbers/evaluate';
import { solutionsOf } from '../../check/solutions/region';
import { orNull } from '../../check/undecided';
import { Decline, unlessDeclined } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { exact, summary } from '../../plane/maths';
import { isFixed, type Pair, pointsAnswer, shownPoints } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { EVERYWHERE, onlyAt, ordered, solveEquation, substitute, without } from '../../toolkit';
import type { Exercise } from '../topic';
import { regionAnswer } from './domain';
import { INVERSES } from './inverseRules';
import { hasSeveral, realsOf, SETTING } from './probing';
import { RELATIONS } from './relationRules';

/** 0 for the inputs, and 1 for the outputs. */
type Side = 0 | 1;

const TRIED = [0, 1, -1, 2, -2, 3, 4, 5, 9, -4, 10, -10, 100, -100].map((value) => number(value));

function keyOf(value: Expression): string {
  return print(exact(value));
}

function isSame(a: Expression, b: Expression): boolean {
  return sameValue(a, b) === 'right';
}

/** Numbers only, or letters only, which then stand for different things. */
export function arePlain(pairs: readonly Pair[]): boolean {
  return pairs.length > 1 && (isFixed(pairs) || pairs.flat().every(({ kind }) => kind === 'variable'));
}

export function membersExercise(pairs: readonly Pair[], side: Side): Exercise {
  const members = pairs.map((pair) => pair[side]);
  return {
    type: 'other',
    work() {
      const distinct = isFixed(pairs) ? ordered(members) : [...new Set(members.map(keyOf))].map(variable);
      const answer: Answer = {
        kind: 'list',
        items: distinct.map((each) => ({ exact: each })),
        isOrdered: false,
      };
      const steps = [aside(RELATIONS.members, { answer }, side === 0, distinct.length < members.length)];
      return { title: side === 0 ? 'Domain' : 'Range', steps, answer };
    },
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) =>
        sameValues(
          items,
          members.filter((each, at) => !members.slice(0, at).some((other) => isSame(each, other))),
        ),
      ),
  };
}

function clashIn(pairs: readonly Pair[], side: Side): Pair[] | null {
  const seen = new Map<string, Pair>();
  for (const pair of pairs) {
    const earlier = seen.get(keyOf(pair[side]));
    if (earlier && earlier.map(keyOf).join() !== pair.map(keyOf).join()) return [earlier, pair];
    seen.set(keyOf(pair[side]), pair);
  }
  return null;
}

/** A function gives no input two outputs. One that `isOneToOne` also gives no output two inputs. */
export function pairsExercise(pairs: readonly Pair[], isOneToOne: boolean): Exercise {
  const sides: Side[] = isOneToOne ? [0, 1] : [0];
  return {
    type: 'other',
    label: isOneToOne ? 'One-to-one' : 'Function',
    work() {
      const steps: Step[] = [];
      let isYes = true;
      for (const side of sides) {
        const clash = clashIn(pairs, side);
        const shown = compound('comma', shownPoints(clash ?? pairs).all);
        steps.push(
          aside(clash ? RELATIONS.clash : RELATIONS.noClash, shown, side === 0, clash?.[0]?.[side] ?? null),
        );
        isYes = !clash;
        if (clash) break;
      }
      const answer = { kind: 'yesNo', isYes } as const;
      return {
        title: 'Relations and functions',
        steps: [...steps, aside(RELATIONS.verdict, { answer }, isYes, isOneToOne)],
        answer,
      };
    },
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const agree = (a: Pair, b: Pair): boolean =>
          sides.every((side) => !isSame(a[side], b[side]) || isSame(a[side ? 0 : 1], b[side ? 0 : 1]));
        return rightIf(isYes === pairs.every((a) => pairs.every((b) => agree(a, b))));
      }),
  };
}

export function swappedExercise(pairs: readonly Pair[]): Exercise {
  const answer = pointsAnswer(pairs.map(([x, y]) => [y, x]));
  return {
    type: 'other',
    work: () => ({ title: 'Inverse functions', steps: [aside(INVERSES.swapPairs, { answer })], answer }),
    check: (given) =>
      ofKind(given, 'points', ({ points }) =>
        samePoints(
          points.map((each) => [...each].reverse()),
          pairs,
        ),
      ),
  };
}

/** "Which value of x makes {(1, 2), (x, 5)} a function?" Any value that it allows is a right answer. */
export function missingInputExercise(pairs: readonly Pair[]): Exercise | null {
  const [open, another] = pairs.filter((pair) => pair.some(hasVariable));
  const fixed = pairs.filter((pair) => pair !== open);
  if (open?.[0].kind !== 'variable' || another || hasVariable(open[1]) || clashIn(fixed, 0)) return null;
  const { name } = open[0];
  return {
    type: 'other',
    work() {
      const taken = ordered(fixed.filter(([, y]) => keyOf(y) !== keyOf(open[1])).map(([x]) => x));
      const answer = regionAnswer(name, without(EVERYWHERE, onlyAt(taken)));
      return {
        title: 'Relations and functions',
        steps: [aside(RELATIONS.freeInput, { answer }, { all: taken }, point(open))],
        answer,
      };
    },
    check(answer) {
      const clashing = fixed.filter(([, y]) => !isSame(y, open[1])).map(([x]) => x);
      if (answer.kind === 'roots')
        return rightIf(
          answer.roots.length > 0 &&
            !answer.roots.some((root) => clashing.some((x) => isSame(x, treeOf(root)))),
        );
      return solves(
        answer,
        compound(
          'and',
          clashing.map((x) => relation(open[0], '≠', x)),
        ),
        name,
      );
    },
  };
}

/** An input with two outputs. */
function forkIn(equation: Relation, [across, up]: readonly [string, string]): Pair[] | null {
  const places = variablesOf(equation).includes(up) ? TRIED : solveEquation(equation, across).roots;
  for (const x of places) {
    if (places !== TRIED) return [0, 1].map((y): Pair => [x, number(y)]);
    const solved = unlessDeclined(() => solveEquation(substitute(equation, { [across]: x }), up));
    const [first, second] = solved?.isIdentity ? [number(1), number(2)] : (solved?.roots ?? []);
    if (first && second) return [first, second].map((y): Pair => [x, y]);
  }
  return null;
}

/** Whether an equation gives y as a function of x. */
export function equationExercise(equation: Relation, letters: readonly [string, string]): Exercise {
  const [across, up] = letters;
  const [x, y] = [variable(across), variable(up)];
  return {
    type: 'other',
    label: 'Function',
    work() {
      const solved = variablesOf(equation).includes(up)
        ? unlessDeclined(() => solveEquation(equation, up))
        : null;
      const [only, another] = solved?.roots ?? [];
      // xy = 0 solves to y = 0, yet holds a whole vertical line.
      const isPlain = only && !another && (hasVariable(only) || !variablesOf(equation).includes(across));
      const fork = isPlain ? null : forkIn(equation, letters);
      const reason = fork
        ? aside(
            RELATIONS.fork,
            compound('comma', shownPoints(fork).all),
            relation(x, '=', fork[0]?.[0] ?? x),
            y,
          )
        : isPlain && summary(RELATIONS.oneFormula, relation(y, '=', only), solved?.steps ?? [], x, y);
      if (!reason)
        throw new Decline('unsupported', `I could not tell whether each ${across} has only one ${up}.`);
      const answer = { kind: 'yesNo', isYes: !fork } as const;
      return {
        title: 'Relations and functions',
        steps: [reason, aside(RELATIONS.verdict, { answer }, !fork, false)],
        answer,
      };
    },
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const own = isYes ? [] : (forkIn(equation, letters) ?? []).map(([input]) => input);
        const forks = realsOf([...own, ...TRIED.slice(0, 10)]).map((input) =>
          orNull(() => hasSeveral(solutionsOf(equation, up, withLetter(SETTING, across, input)))),
        );
        return forks.includes(true) ? rightIf(!isYes) : forks.includes(false) ? rightIf(isYes) : 'unknown';
      }),
  };
}
