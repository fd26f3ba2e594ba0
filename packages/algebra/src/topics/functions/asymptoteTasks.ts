import {
  type Expression,
  fraction,
  negate,
  type Statement,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { rightIf } from '../../check/kit';
import { Real } from '../../check/numbers/real';
import { Undecided, verdictOf } from '../../check/undecided';
import { toPolynomial } from '../../core/convert';
import { hasVariable, isEquation } from '../../core/shape';
import { pointsAnswer } from '../../plane/points';
import type { Exercise } from '../topic';
import { asymptotesOf, holesOf, isStraight, type Kind, linesAnswer } from './asymptotes';
import { type Approach, approach, outputAt, realsOf, settlesOn, trueDomain } from './probing';
import { outputOf, type Subject } from './subject';

const WAYS = [-1, 1] as const;
const LABELS: Readonly<Record<Kind, string>> = {
  vertical: 'Vertical asymptote',
  horizontal: 'Horizontal asymptote',
  slant: 'Slant asymptote',
};

/** The right sides of the lines that give this letter. */
function sidesFor(lines: readonly Statement[], letter: string): Expression[] {
  return lines.filter(isEquation).flatMap(({ sides: [left, right] }) => {
    if (left?.kind !== 'variable' || !right) throw new Undecided();
    return left.name === letter ? [right] : [];
  });
}

function areVertical(subject: Subject, places: readonly Real[]): boolean {
  const poles = trueDomain(subject).points.filter((edge) =>
    WAYS.some((way) => approach(subject, edge, way) === 'endless'),
  );
  return poles.length === places.length && poles.every((pole) => places.some((place) => place.equals(pole)));
}

/** Each claimed line draws near the graph at one end, and each end that has such a line has one claimed. */
function areAtEnds(subject: Subject, lines: readonly Expression[], isSlant: boolean): boolean {
  const of = (formula: Expression, way: -1 | 1): Approach => approach({ ...subject, formula }, null, way);
  const gap = (line: Expression, way: -1 | 1): Approach => of(sum([subject.formula, negate(line)]), way);
  const nears = (line: Expression, way: -1 | 1): boolean => settlesOn(gap(line, way), Real.ZERO);
  const hasLine = (way: -1 | 1): boolean => {
    const found = of(isSlant ? fraction(subject.formula, variable(subject.letter)) : subject.formula, way);
    return typeof found !== 'string' && !(isSlant && settlesOn(found, Real.ZERO));
  };
  if (isStraight(subject)) return lines.length === 0;
  return (
    lines.every((line) => WAYS.some((way) => nears(line, way))) &&
    WAYS.every((way) => !hasLine(way) || lines.some((line) => nears(line, way)))
  );
}

function areAsymptotes(subject: Subject, kinds: readonly Kind[], answer: Answer): boolean {
  const isNone = answer.kind === 'word' && answer.word === 'none';
  if (answer.kind !== 'equation' && !isNone) return false;
  const lines = answer.kind === 'equation' ? answer.equations : [];
  const across = sidesFor(lines, outputOf(subject));
  const claimed: Record<Kind, Expression[]> = {
    vertical: sidesFor(lines, subject.letter),
    horizontal: across.filter((line) => !hasVariable(line)),
    slant: across.filter((line) => toPolynomial(line)?.degree() === 1),
  };
  return (
    kinds.flatMap((kind) => claimed[kind]).length === lines.length &&
    kinds.every((kind) =>
      kind === 'vertical'
        ? areVertical(subject, realsOf(claimed.vertical))
        : areAtEnds(subject, claimed[kind], kind === 'slant'),
    )
  );
}

/** The asymptotes of these kinds, as one list of lines. */
export function asymptoteExercise(subject: Subject, kinds: readonly [Kind, ...Kind[]]): Exercise {
  return {
    type: 'other',
    label:
      kinds.length === 1
        ? LABELS[kinds[0]]
        : kinds.includes('vertical')
          ? 'Asymptotes'
          : 'Horizontal or slant asymptote',
    work() {
      const found = kinds.map((kind) => asymptotesOf(subject, kind));
      const lines = found.flatMap(({ value }) => value);
      // Among several kinds, one that is absent needs no step.
      const told = found.filter(({ value }) => value.length > 0 || lines.length === 0);
      return {
        title: 'Asymptotes',
        steps: [...subject.steps, ...told.flatMap(({ steps }) => steps)],
        answer: linesAnswer(lines),
      };
    },
    check: (answer) => verdictOf(() => rightIf(areAsymptotes(subject, kinds, answer))),
  };
}

export function holeExercise(subject: Subject): Exercise {
  return {
    type: 'other',
    work() {
      const { steps, value } = holesOf(subject);
      return { title: 'Holes', steps: [...subject.steps, ...steps], answer: pointsAnswer(value) };
    },
    check: (answer) =>
      verdictOf(() => {
        if (answer.kind !== 'points') return 'wrong';
        const claimed = answer.points.map((point) => realsOf(point.map(treeOf)));
        const gaps = trueDomain(subject).points.filter(
          (edge) =>
            !outputAt(subject, edge) && WAYS.every((way) => typeof approach(subject, edge, way) !== 'string'),
        );
        const isClaimed = (gap: Real): boolean =>
          claimed.some(
            ([x, y]) => x?.equals(gap) && y && WAYS.every((way) => settlesOn(approach(subject, gap, way), y)),
          );
        return rightIf(claimed.length === gaps.length && gaps.every(isClaimed));
      }),
  };
}
