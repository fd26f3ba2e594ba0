import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  type Relation,
  relation,
  sameTree,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { fromFactors, fromPolynomial, type Ratio, toPolynomial, toRatio } from '../../core/convert';
import { Decline, unlessDeclined } from '../../core/decline';
import { divide } from '../../core/division';
import { factorize } from '../../core/factorize';
import { numberTree } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { termsOf } from '../../core/shape';
import { chain, exact, type Found, summary, ZERO } from '../../plane/maths';
import { type Pair, pointsAnswer } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { NO_TASK } from '../../task';
import { ordered, solveEquation, substitute, workTask } from '../../toolkit';
import { ASYMPTOTES } from './asymptoteRules';
import { endsOf, formOf } from './branches';
import { stretchesOf, wholeOf } from './domain';
import { type Bound, limitsAt } from './layers';
import { outputOf, type Subject } from './subject';

export type Kind = 'vertical' | 'horizontal' | 'slant';

export function linesAnswer(lines: readonly Relation[]): Answer {
  return lines.length > 0 ? { kind: 'equation', equations: lines } : wordAnswer('none');
}

/** What the outputs approach at each end of the domain. */
function endings(subject: Subject): { place: Bound; limit: Bound }[] {
  const form = formOf(subject.formula, subject.letter);
  return endsOf(wholeOf(stretchesOf(subject).value)).map(({ place, from }) => ({
    place,
    limit: limitsAt(form, place, from).pop() as Bound,
  }));
}

function ratioOf({ formula, limit }: Subject): Ratio | null {
  return limit ? null : toRatio(formula);
}

function factored(ratio: Ratio): Expression {
  // With whole numbers above and below.
  const scale = Rational.of(ratio.numerator.content().denominator);
  const [numerator, denominator] = [ratio.numerator.scale(scale), ratio.denominator.scale(scale)];
  const [top = ZERO, bottom = ZERO] = [numerator, denominator].map((part) =>
    part.degree() > 0 ? fromFactors(factorize(part)) : fromPolynomial(part),
  );
  return denominator.constantValue()?.isOne() ? top : fraction(top, bottom);
}

/** Factoring and cancelling, where that changes anything. */
function inLowestTerms({ named, formula }: Subject, ratio: Ratio): Step[] {
  const [top, bottom] =
    formula.kind === 'fraction' ? [formula.numerator, formula.denominator].map((part) => toRatio(part)) : [];
  const isPlain = top?.denominator.degree() === 0 && bottom?.denominator.degree() === 0;
  const lowest = factored(ratio);
  if (!isPlain)
    return sameTree(lowest, formula) ? [] : [aside(ASYMPTOTES.oneFraction, relation(named, '=', lowest))];
  const split = factored({ numerator: top.numerator, denominator: bottom.numerator });
  const cancels = bottom.numerator.degree() > ratio.denominator.degree();
  return [
    ...(sameTree(split, formula) ? [] : [aside(ASYMPTOTES.factor, relation(named, '=', split))]),
    ...(cancels ? [aside(ASYMPTOTES.cancel, relation(named, '=', lowest))] : []),
  ];
}

function vertical(subject: Subject): Found<Relation[]> {
  const { letter } = subject;
  const lineAt = (place: Expression): Relation => relation(variable(letter), '=', place);
  const ratio = ratioOf(subject);
  if (!ratio) {
    const places = endings(subject).flatMap(({ place, limit }) =>
      typeof place !== 'number' && typeof limit === 'number' ? [place] : [],
    );
    const value = ordered(places).map(lineAt);
    const domain = stretchesOf(subject).steps;
    return {
      steps: [
        ...domain,
        aside(
          ASYMPTOTES.runsAway,
          { answer: linesAnswer(value) },
          value.length > 0 && { all: ordered(places) },
          letter,
        ),
      ],
      value,
    };
  }
  const equation = relation(
    factored({ numerator: ratio.denominator, denominator: Polynomial.ONE }),
    '=',
    ZERO,
  );
  const solved = ratio.denominator.degree() > 0 ? solveEquation(equation, letter) : { steps: [], roots: [] };
  const value = solved.roots.map(lineAt);
  const shown = { answer: linesAnswer(value) };
  const closing =
    value.length > 0
      ? summary(ASYMPTOTES.vertical, shown, solved.steps, equation)
      : aside(ASYMPTOTES.noVertical, shown);
  return { steps: [...inLowestTerms(subject, ratio), closing], value };
}

/** The degrees of the top and bottom as they were written, before anything cancels. */
function degreesOf({ formula }: Subject, ratio: Ratio): [number, number] {
  const [top, bottom] =
    formula.kind === 'fraction'
      ? [formula.numerator, formula.denominator].map((part) => toPolynomial(part))
      : [];
  return top && bottom
    ? [top.degree(), bottom.degree()]
    : [ratio.numerator.degree(), ratio.denominator.degree()];
}

function horizontal(subject: Subject): Found<Relation[]> {
  const lineAt = (height: Expression): Relation => relation(variable(outputOf(subject)), '=', height);
  const ratio = ratioOf(subject);
  if (!ratio || subject.formula.kind !== 'fraction') {
    const ends = endings(subject).filter(({ place }) => typeof place === 'number');
    const settling = ends.flatMap(({ place, limit }) =>
      typeof limit === 'number' ? [] : [{ place, limit }],
    );
    const value = ordered(settling.map(({ limit }) => limit)).map(lineAt);
    const steps = settling.map(({ place, limit }) =>
      aside(ASYMPTOTES.settles, lineAt(limit), place === Infinity, limit),
    );
    return {
      steps: steps.length > 0 ? steps : [aside(ASYMPTOTES.neverSettles, { answer: linesAnswer([]) })],
      value,
    };
  }
  const [top, bottom] = degreesOf(subject, ratio);
  if (top > bottom)
    return { steps: [aside(ASYMPTOTES.topHigher, { answer: linesAnswer([]) }, top, bottom)], value: [] };
  if (top < bottom)
    return { steps: [aside(ASYMPTOTES.bottomHigher, lineAt(ZERO), top, bottom)], value: [lineAt(ZERO)] };
  const height = numberTree(
    ratio.numerator.leadingCoefficient().divide(ratio.denominator.leadingCoefficient()),
  );
  return { steps: [aside(ASYMPTOTES.sameDegree, lineAt(height), top)], value: [lineAt(height)] };
}

function slant(subject: Subject): Found<Relation[]> {
  const ratio = ratioOf(subject);
  if (!ratio)
    throw new Decline('unsupported', 'I can find a slant asymptote only of a ratio of polynomials.');
  const [top, bottom] = degreesOf(subject, ratio);
  if (top !== bottom + 1)
    return { steps: [aside(ASYMPTOTES.noSlant, { answer: linesAnswer([]) }, top, bottom)], value: [] };
  const { quotient, remainder } = divide(ratio.numerator, ratio.denominator);
  const line = relation(variable(outputOf(subject)), '=', fromPolynomial(quotient));
  const left = fraction(fromPolynomial(remainder), fromPolynomial(ratio.denominator));
  const divided = relation(subject.named, '=', sum([...termsOf(fromPolynomial(quotient)), left]));
  const whole = fraction(fromPolynomial(ratio.numerator), fromPolynomial(ratio.denominator));
  const dividing = workTask(whole, { ...NO_TASK, goal: 'divide' }).steps;
  return {
    steps: [summary(ASYMPTOTES.divide, divided, dividing, top, bottom), aside(ASYMPTOTES.slant, line, left)],
    value: [line],
  };
}

/** Whether the graph is itself a line, which has no asymptote of its own. */
export function isStraight(subject: Subject): boolean {
  const ratio = toRatio(subject.formula);
  return ratio?.denominator.degree() === 0 && ratio.numerator.degree() < 2;
}

export function asymptotesOf(subject: Subject, kind: Kind): Found<Relation[]> {
  if (kind !== 'vertical' && isStraight(subject))
    return { steps: [aside(ASYMPTOTES.straight, { answer: linesAnswer([]) })], value: [] };
  return { vertical, horizontal, slant }[kind](subject);
}

export function holesOf(subject: Subject): Found<Pair[]> {
  const ratio = ratioOf(subject);
  if (!ratio) throw new Decline('unsupported', 'I can find holes only in a ratio of polynomials.');
  const domain = wholeOf(stretchesOf(subject).value);
  const lowest = factored(ratio);
  const holes = domain.points.flatMap((place) => {
    const filled = substitute(lowest, { [subject.letter]: place });
    const height = unlessDeclined(() => exact(filled));
    return height ? [{ place, filled, height }] : [];
  });
  const value = holes.map(({ place, height }): Pair => [place, height]);
  const y = variable(outputOf(subject));
  const each = holes.map(({ place, filled, height }) =>
    aside(ASYMPTOTES.holeHeight, chain(y, filled, height), relation(variable(subject.letter), '=', place)),
  );
  const closing = aside(
    holes.length > 0 ? ASYMPTOTES.holes : ASYMPTOTES.noHoles,
    { answer: pointsAnswer(value) },
    holes.length,
  );
  return { steps: [...inLowestTerms(subject, ratio), ...each, closing], value };
}
