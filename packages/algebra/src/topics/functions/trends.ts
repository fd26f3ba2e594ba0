import { Rational } from '@algebra-photo-solver/calculator';
import { constant, type Expression, interval, negate, point } from '@algebra-photo-solver/notation';
import type { Answer, Region } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { isWord, ofKind, rightIf } from '../../check/kit';
import { Real } from '../../check/numbers/real';
import { samplesBetween, sortedDistinct } from '../../check/solutions/region';
import { verdictOf } from '../../check/undecided';
import { Decline } from '../../core/decline';
import { remembered } from '../../core/remembered';
import { aside, type Step } from '../../steps/step';
import { isEmpty, NOWHERE, onlyAt, union } from '../../toolkit';
import type { Exercise } from '../topic';
import { between, type Course, courseOf, directionOf, heightAt, outputsOf, partOf } from './branches';
import { regionAnswer, stretchesOf } from './domain';
import { type Bound, compareBounds } from './layers';
import { claimedBy, outputAt, realsOf, trueDomain } from './probing';
import { PROPERTIES } from './propertyRules';
import type { Subject } from './subject';

/** 1 for increasing, -1 for decreasing. */
export type Way = 1 | -1;

const TINY = Real.of(Rational.of(1, 10 ** 7));
const NUDGE = Real.of(Rational.of(1, 10 ** 4));

function boundTree(bound: Bound): Expression {
  return typeof bound !== 'number' ? bound : bound < 0 ? negate(constant('infinity')) : constant('infinity');
}

/** Each stretch of the graph, and the heights that it runs between. */
export function branchTable({ form, branches, joints }: Course, depth?: number): Step {
  const part = partOf(form, depth);
  const rows = branches.map((branch) => {
    const [start, end] = outputsOf(branch, depth);
    const way = ['falls', 'is level', 'rises'][compareBounds(end, start) + 1] ?? '';
    return [interval(boundTree(branch.from), boundTree(branch.to)), way, boundTree(start), boundTree(end)];
  });
  const corners = joints.map((input) => point([input, heightAt(form, input, depth)]));
  return {
    ...aside(PROPERTIES.branches, part, corners.length > 0 && { all: corners }),
    layout: { kind: 'table', rows: [[form.letter, 'The graph', 'from', 'to'], ...rows] },
  };
}

export const coursesOf = remembered((subject: Subject): Course[] => {
  return stretchesOf(subject).value.map(({ value, region }) => courseOf(value, subject.letter, region));
});

/** Open intervals. Two that meet where the graph is only level for an instant, as x³ is at 0, are one. */
function whereItGoes(courses: readonly Course[], way: number): Region {
  const stretches = courses.flatMap(({ branches, joints }) => {
    const going = branches.filter((branch) => directionOf(branch) === way);
    const isPassed = (joint: Expression): boolean =>
      going.some(({ to }) => to === joint) && going.some(({ from }) => from === joint);
    return [...going.map(({ from, to }) => between(from, to)), onlyAt(joints.filter(isPassed))];
  });
  return stretches.reduce(union, NOWHERE);
}

/** The way that the outputs move at inputs spread over each stretch between these points and the domain's own. */
function slopesOf(subject: Subject, points: readonly Real[]): { input: Real; way: number }[] {
  const own = realsOf(coursesOf(subject).flatMap(({ joints }) => joints));
  const cuts = sortedDistinct([...points, ...own, ...trueDomain(subject).points]);
  const beside = cuts.flatMap((cut) => [cut.subtract(NUDGE), cut.add(NUDGE)]);
  const spread = samplesBetween(sortedDistinct([...cuts, ...samplesBetween(cuts)]));
  return [...beside, ...spread].flatMap((input) => {
    const [here, next] = [outputAt(subject, input), outputAt(subject, input.add(TINY))];
    return [{ input, way: here && next ? next.compare(here) : NaN }];
  });
}

/** Books differ on whether an interval's ends belong, so they are not judged. */
export function trendExercise(subject: Subject, way: Way): Exercise {
  return {
    type: 'other',
    label: way > 0 ? 'Increasing' : 'Decreasing',
    work() {
      const courses = coursesOf(subject);
      const region = whereItGoes(courses, way);
      const answer = isEmpty(region) ? wordAnswer('none') : regionAnswer(subject.letter, region, true);
      const closing = aside(PROPERTIES.trend, { answer }, way > 0, isEmpty(region));
      return {
        title: 'Increasing and decreasing',
        steps: [...subject.steps, ...courses.map((course) => branchTable(course)), closing],
        answer,
      };
    },
    check: (answer) =>
      verdictOf(() => {
        const claimed = claimedBy(
          answer.kind === 'word' && answer.word === 'none' ? regionAnswer('', NOWHERE) : answer,
        );
        if (!claimed) return 'wrong';
        return rightIf(
          slopesOf(subject, claimed.points).every((at) => claimed.has(at.input) === (at.way === way)),
        );
      }),
  };
}

/** "Is it increasing or decreasing?", or with a `claimed` way, "is it increasing?" */
export function overallTrendExercise(subject: Subject, claimed: Way | null): Exercise {
  const isAlways = (way: number): boolean =>
    slopesOf(subject, []).every((at) => Number.isNaN(at.way) || at.way === way);
  return {
    type: 'other',
    work() {
      const [course, another] = coursesOf(subject);
      const [first, ...others] = course?.branches.map(directionOf) ?? [];
      const isSteady = first !== undefined && others.every((way) => way === first);
      const isBroken =
        course &&
        course.branches.some(
          ({ to }, at) => at < others.length && !course.joints.some((joint) => joint === to),
        );
      if (!course || another || (isSteady ? isBroken : !claimed))
        throw new Decline(
          'unsupported',
          'This graph does not run one way throughout. Ask where it is increasing.',
        );
      const word = first === 0 ? 'constant' : first === 1 ? 'increasing' : 'decreasing';
      const answer: Answer = claimed
        ? { kind: 'yesNo', isYes: isSteady && first === claimed }
        : wordAnswer(word);
      return {
        title: 'Increasing and decreasing',
        steps: [
          ...subject.steps,
          branchTable(course),
          aside(PROPERTIES.overall, { answer }, isSteady && word),
        ],
        answer,
      };
    },
    check: (answer) =>
      claimed
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === isAlways(claimed)))
        : verdictOf(() =>
            isWord(answer, isAlways(1) ? 'increasing' : isAlways(-1) ? 'decreasing' : 'constant'),
          ),
  };
}
