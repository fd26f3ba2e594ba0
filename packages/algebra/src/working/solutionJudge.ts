import { type Expression, print, type Statement } from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { numeralValue } from '../core/numbers';
import { hasImaginary, hasVariable, isEquation } from '../core/shape';
import { solveAndCheck } from '../solving/solveAndCheck';
import { type Context, contextFor } from '../solving/line';
import { toSteps, toText } from '../steps/fromText';
import { solveEquation } from '../solving/solver';
import { simplest, toNumber } from '../solving/values';
import { workStatement } from '../workStatement';
import {
  intersection,
  isEmpty,
  isWithin,
  NOWHERE,
  onlyAt,
  type Region,
  union,
  without,
} from '../solving/region';
import { solveInequality } from '../topics/inequalities/solver';
import type { Step, Task } from '../types';
import { isSolvedForm } from '../core/shape';
import { asMeant, isChainOfEquals, isSet } from './asMeant';
import { diagnose } from './diagnosis';
import type { Judge } from './judge';

/** "x ≠ 2", noted beside the working of an equation. */
function isExclusion(line: Statement): boolean {
  if (line.kind === 'compound') return line.parts.every(isExclusion);
  return line.kind === 'relation' && line.signs.every((sign) => sign === '≠') && isSolvedForm(line);
}

function isRounding(written: Expression, exact: Expression): boolean {
  const places = /\.(\d+)$/.exec(print(written))?.[1]?.length ?? 0;
  const value = numeralValue(written);
  return value !== null && places > 0 && Math.abs(value.toNumber() - toNumber(exact)) <= 0.5 * 10 ** -places;
}

/** Marks the solving of an equation or inequality in one unknown, by the solutions of each line. */
export class SolutionJudge implements Judge {
  readonly finalAnswer: string;
  private readonly problem: Statement;
  private readonly lines: readonly Statement[];
  private readonly context: Context;
  private readonly truth: Region;
  private readonly endsInSet: boolean;
  private readonly regions = new Map<Statement, Region>();
  private readonly candidates = new Map<Statement, Region>();

  constructor(
    written: readonly Statement[],
    unknown: string,
    private readonly task: Task,
  ) {
    const [first, ...later] = written as [Statement, ...Statement[]];
    if (task.complex || written.some(hasImaginary)) {
      throw new Decline('unsupported', 'I can only check working in real numbers.');
    }
    this.problem = asMeant(first, unknown);
    this.context = contextFor(first, unknown, task);
    this.finalAnswer = toText(workStatement(first, task)).finalAnswer;
    this.truth = this.regionOf(this.problem);
    this.lines = [this.problem, ...later.map((line) => this.unrounded(asMeant(line, unknown)))];
    this.endsInSet = later.slice(-1).some(isSet);
  }

  faultIn(place: number): string | null {
    const [line, before] = [this.lineAt(place), this.lastWithUnknown(place - 1)];
    const region = this.regionOf(line);
    if (this.isNote(line))
      return isWithin(this.truth, region) ? null : 'It rules out a value that is a solution';
    const isOwnCheck = !hasVariable(line) && isSolvedForm(before) && !isEmpty(region);
    if (isOwnCheck || (this.gainsFairly(place) && this.losesFairly(place))) return null;
    const { problem, context, regionOf, candidatesOf } = this;
    return diagnose({ problem, before, line, context, regionOf, candidatesOf });
  }

  isFinished(): boolean {
    const last = this.lastWithUnknown(this.lines.length - 1);
    const endsInVerdict = this.truth.points.length === 0 && !hasVariable(this.lineAt(this.lines.length - 1));
    return this.endsInSet || endsInVerdict || (isSolvedForm(last) && this.isWorkedOut(last));
  }

  continueFrom(place: number): readonly Step[] {
    const { problem } = this;
    const isWhole = (line: Statement): boolean =>
      this.isStep(line) && isWithin(this.truth, this.regionOf(line));
    const from =
      this.lines
        .slice(0, place + 1)
        .filter(isWhole)
        .pop() ?? problem;
    const cases = from.kind === 'compound' ? from.parts : [from];
    if (from === problem || !isEquation(problem) || !cases.every(isEquation))
      return toSteps(workStatement(from, this.task).steps);
    return toSteps(solveAndCheck(problem, this.context, { showsChecks: true, from: cases }).steps);
  }

  private lineAt(place: number): Statement {
    return this.lines[place] as Statement;
  }

  private lastWithUnknown(place: number): Statement {
    return (
      this.lines
        .slice(0, place + 1)
        .filter(this.isStep)
        .pop() ?? this.problem
    );
  }

  private readonly isNote = (line: Statement): boolean => isEquation(this.problem) && isExclusion(line);

  private readonly isStep = (line: Statement): boolean => hasVariable(line) && !this.isNote(line);

  private readonly regionOf = (line: Statement): Region => {
    const region = this.regions.get(line) ?? solveInequality(line, this.context).region;
    this.regions.set(line, region);
    return region;
  };

  private readonly candidatesOf = (line: Statement): Region => {
    if (line.kind === 'compound') return line.parts.map(this.candidatesOf).reduce(union);
    const canSolve = isEquation(line) && hasVariable(line);
    const found =
      this.candidates.get(line) ?? (canSolve ? onlyAt(solveEquation(line, this.context).roots) : NOWHERE);
    this.candidates.set(line, found);
    return found;
  };

  /** Squaring and the like may add values, as long as the last line does not keep them. */
  private gainsFairly(place: number): boolean {
    const gained = without(this.regionOf(this.lineAt(place)), this.truth);
    if (isEmpty(gained)) return true;
    const later = this.lines.slice(place + 1);
    const isAnswer = isSolvedForm(this.lineAt(place)) && !later.some(this.isStep);
    const unrejected = later.filter(this.isNote).map(this.regionOf).reduce(intersection, gained);
    if (isAnswer && !isEmpty(unrejected)) return false;
    return this.lines.slice(0, place).some((earlier) => isWithin(gained, this.candidatesOf(earlier)));
  }

  /** A line may be one case of several, as long as the other cases reach the rest. */
  private losesFairly(place: number): boolean {
    const region = this.regionOf(this.lineAt(place));
    if (isWithin(this.truth, region)) return true;
    const cases = this.lines
      .filter(this.isStep)
      .map(this.regionOf)
      .filter((other) => !isWithin(this.truth, other));
    return !isEmpty(region) && isWithin(this.truth, cases.reduce(union, NOWHERE));
  }

  private isWorkedOut(line: Statement): boolean {
    if (line.kind === 'compound') return line.parts.every((part) => this.isWorkedOut(part));
    const values = line.kind === 'relation' ? line.sides.filter((side) => !hasVariable(side)) : [];
    const isSimplest = (value: Expression): boolean =>
      numeralValue(value) !== null || print(simplest(value, this.context)).length >= print(value).length;
    return isChainOfEquals(line) ? values.some(isSimplest) : values.every(isSimplest);
  }

  /** Puts the exact value in place of a decimal that is correctly rounded from it. */
  private unrounded(line: Statement): Statement {
    if (line.kind === 'compound') return { ...line, parts: line.parts.map((part) => this.unrounded(part)) };
    if (line.kind !== 'relation' || !isSolvedForm(line)) return line;
    const sides = line.sides.map(
      (side) => this.truth.points.find((point) => isRounding(side, point)) ?? side,
    );
    return { ...line, sides, signs: line.signs.map((sign) => (sign === '≈' ? '=' : sign)) };
  }
}
