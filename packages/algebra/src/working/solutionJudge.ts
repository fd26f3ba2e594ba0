import {
  compound,
  type Expression,
  print,
  type Relation,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../core/convert';
import { Decline } from '../core/decline';
import { numeralValue } from '../core/numbers';
import { contains, hasVariable } from '../core/shape';
import { rejection, solveAndCheck } from '../equations/conclusion';
import { contextFor } from '../equations/line';
import { lineText, listed, toSteps } from '../equations/moves';
import { splitTerm } from '../equations/terms';
import { solveEquation } from '../equations/solver';
import { truthOf } from '../equations/truth';
import { isImaginary, isZero, toNumber } from '../equations/values';
import { isEquation, withoutPlusMinus, workStatement } from '../equations/workStatement';
import {
  describe,
  isEmpty,
  isSameRegion,
  isScattered,
  NOWHERE,
  onlyAt,
  type Region,
  union,
  without,
} from '../inequalities/region';
import { solveInequality } from '../inequalities/solver';
import { balanceOf } from '../systems/elimination';
import type { Step, Task } from '../types';
import { isSolvedForm } from '../wording/lines';
import type { Judge } from './judge';
import { slipsFrom } from './slips';

/** "x = 1, x = 3" and "x = 1 and x = 3" both list roots, and ± stands for two of them. */
function asMeant(line: Statement): Statement {
  if (line.kind !== 'compound') return withoutPlusMinus(line);
  const isList = line.parts.every(
    (part) => part.kind === 'relation' && part.signs.every((sign) => sign === '=' || sign === '≈'),
  );
  return compound(isList ? 'or' : line.joiner, line.parts.map(asMeant));
}

function isRounding(written: Expression, exact: Expression): boolean {
  const places = /\.(\d+)$/.exec(print(written))?.[1]?.length ?? 0;
  const value = numeralValue(written);
  return (
    value !== null &&
    places > 0 &&
    Math.abs(value.toNumber() - toNumber(exact)) <= 0.5 * 10 ** -places &&
    (places > 1 || numeralValue(exact) === null)
  );
}

/** Marks the solving of an equation or inequality in one unknown, by the solutions of each line. */
export class SolutionJudge implements Judge {
  readonly finalAnswer: string;
  private readonly lines: readonly Statement[];
  private readonly context;
  private readonly truth: Region;
  private readonly regions = new Map<Statement, Region>();

  constructor(
    written: readonly Statement[],
    unknown: string,
    private readonly task: Task,
  ) {
    const [first] = written as [Statement];
    this.context = contextFor(first, unknown, { ...task, complex: false });
    this.finalAnswer = workStatement(first, task).finalAnswer;
    this.truth = this.regionOf(asMeant(first));
    this.lines = written.map((line, place) => (place === 0 ? asMeant(line) : this.unrounded(asMeant(line))));
  }

  faultIn(place: number): string | null {
    const line = this.lineAt(place);
    if (!hasVariable(line) && line.kind === 'relation' && truthOf(line, this.context)) return null;
    const region = this.regionOf(line);
    const before = this.lineAt(this.lastInUnknown(place - 1));
    const lost = without(this.truth, region);
    const gained = without(region, this.truth);
    const isKept = this.lines.slice(place + 1).some(hasVariable) || !isSolvedForm(line);
    const isFairGain =
      isEmpty(gained) ||
      (isKept &&
        this.lines.slice(0, place).some((earlier) => isEmpty(without(gained, this.candidatesOf(earlier)))));
    // One case of several is fine, as long as the other lines reach the rest.
    const isFairLoss = isEmpty(lost) || (!isEmpty(region) && isEmpty(without(lost, this.casesBeside(place))));
    if (isFairGain && isFairLoss) return null;
    return (
      this.extraneous(gained, before) ??
      this.commonSlip(before, line) ??
      this.lostRoots(before, lost, gained) ??
      this.mismatch(before, line)
    );
  }

  isFinished(): boolean {
    const last = this.lineAt(this.lastInUnknown(this.lines.length - 1));
    const isWorkedOut = (part: Statement): boolean =>
      part.kind === 'compound'
        ? part.parts.every(isWorkedOut)
        : solveInequality(part, this.context).moves.length === 0 ||
          (part.kind === 'relation' && part.sides.length > 2);
    return isSolvedForm(last) && isWorkedOut(last);
  }

  continueFrom(place: number): readonly Step[] {
    const [first] = this.lines as [Statement];
    const isWhole = (line: Statement): boolean =>
      hasVariable(line) && isEmpty(without(this.truth, this.regionOf(line)));
    const from =
      this.lines
        .slice(0, place + 1)
        .filter(isWhole)
        .pop() ?? first;
    if (!isEquation(first) || from === first || this.task.complex)
      return workStatement(from, this.task).steps;
    const cases = from.kind === 'compound' ? from.parts : [from];
    return toSteps(
      solveAndCheck(first, this.context, {
        showsChecks: true,
        from: cases.every(isEquation) ? cases : [first],
      }).moves,
    );
  }

  private lineAt(place: number): Statement {
    return this.lines[place] as Statement;
  }

  private lastInUnknown(place: number): number {
    return place === 0 || hasVariable(this.lineAt(place)) ? place : this.lastInUnknown(place - 1);
  }

  private regionOf(line: Statement): Region {
    if (isImaginary(line)) throw new Decline('unsupported', 'I can only check working in real numbers.');
    const region = this.regions.get(line) ?? solveInequality(line, this.context).region;
    this.regions.set(line, region);
    return region;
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

  /** The values that correct steps from a line lead to, before any are put back in. */
  private candidatesOf(line: Statement): Region {
    return isEquation(line) && hasVariable(line) ? onlyAt(solveEquation(line, this.context).roots) : NOWHERE;
  }

  /** What the other lines that are each only a part of the solution cover together. */
  private casesBeside(place: number): Region {
    const isPart = (region: Region): boolean => !isEmpty(without(this.truth, region));
    return this.lines
      .filter((line, at) => at !== place && hasVariable(line))
      .map((line) => this.regionOf(line))
      .filter(isPart)
      .reduce(union, NOWHERE);
  }

  private named(values: readonly Expression[]): string {
    return listed(values.map((value) => relation(variable(this.context.unknown), '=', value)));
  }

  private extraneous(gained: Region, before: Statement): string | null {
    const [first] = this.lines as [Statement];
    const [value] = gained.points;
    const isCandidate = isEmpty(without(gained, union(this.regionOf(before), this.candidatesOf(first))));
    if (!value || !isCandidate || !isEquation(first)) return null;
    const reason = rejection(first, value, this.context)?.action;
    return reason === undefined ? null : `An extraneous solution was kept. ${reason}`;
  }

  private commonSlip(before: Statement, line: Statement): string | null {
    const slips = slipsFrom(before);
    const balance = line.kind === 'relation' ? balanceOf(line) : null;
    const isSame = ({ result }: { result: Statement }): boolean => {
      try {
        return isSameRegion(this.regionOf(result), this.regionOf(line));
      } catch (error) {
        if (error instanceof Decline && error.reason === 'unsupported') return false;
        throw error;
      }
    };
    const isExact = ({ result }: { result: Statement }): boolean =>
      Boolean(balance && result.kind === 'relation' && balanceOf(result)?.equals(balance));
    const isTelling = this.regionOf(line).points.length > 0;
    const found =
      slips.find((slip) => isExact(slip) && isSame(slip)) ?? (isTelling ? slips.find(isSame) : undefined);
    return this.wrongFactors(before, line) ?? found?.message ?? null;
  }

  private wrongFactors(before: Statement, line: Statement): string | null {
    const [left, right] = isEquation(line) ? line.sides : [];
    const [earlier, zero] = isEquation(before) ? before.sides : [];
    const isFactored = left && right && isZero(right) && splitTerm(left).above.filter(hasVariable).length > 1;
    const polynomial = isFactored ? toPolynomial(left) : null;
    if (!left || !polynomial || earlier?.kind !== 'sum' || !zero || !isZero(zero)) return null;
    return `The factors are wrong: ${print(left)} multiplies out to ${print(fromPolynomial(polynomial))}, not ${print(earlier)}`;
  }

  private lostRoots(before: Statement, lost: Region, gained: Region): string | null {
    if (!isEmpty(gained) || isEmpty(lost) || !isScattered(lost) || !isScattered(this.truth)) return null;
    const cause = lost.points.some(isZero)
      ? `. Dividing by ${this.context.unknown} throws away the solution 0, so factor instead`
      : contains(before, (node) => node.kind === 'call' && node.name === 'abs')
        ? '. An absolute value gives two cases, one positive and one negative'
        : (before as Relation).sides?.[0]?.kind === 'power'
          ? '. Taking a square root gives two cases, so it needs the sign ±'
          : '';
    return `A solution was lost: ${this.named(lost.points)} also ${lost.points.length > 1 ? 'work' : 'works'}${cause}`;
  }

  private mismatch(before: Statement, line: Statement): string {
    const [was, is] = [before, line].map((each) => {
      const region = this.regionOf(each);
      return isEmpty(region)
        ? 'is never true'
        : region.points.length === 0
          ? 'is always true'
          : `is true when ${lineText(describe(region, this.context.unknown))}`;
    });
    return isSolvedForm(line)
      ? `The line before ${was}. Check the arithmetic`
      : `The line before ${was}, but this one ${is}. Check the arithmetic`;
  }
}
