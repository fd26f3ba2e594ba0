import {
  compound,
  type Expression,
  mapChildren,
  number,
  relation,
  type Statement,
  sum,
} from '@algebra-photo-solver/notation';
import type { Answer, Region } from '../../answers/answer';
import { rightIf, solves } from '../../check/kit';
import { answerIn } from '../../check/reading/readAnswer';
import { sameRegion } from '../../check/solutions/region';
import { verdictOf } from '../../check/undecided';
import { toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { remembered } from '../../core/remembered';
import { restrictionsOf } from '../../core/restrictions';
import { hasVariable } from '../../core/shape';
import { exact, type Found, maths, summary, ZERO } from '../../plane/maths';
import { intervalNotation } from '../../solving/region';
import { aside, asides, lineOf, type Step } from '../../steps/step';
import {
  domainOf,
  EVERYWHERE,
  intersection,
  intervalsOf,
  isEmpty,
  NOWHERE,
  onlyAt,
  solveEquation,
  solveInequality,
  union,
  without,
} from '../../toolkit';
import type { Exercise } from '../topic';
import { claimedBy, reaching, trueDomain } from './probing';
import { PROPERTIES } from './propertyRules';
import { type Piece, piecesOf, type Subject } from './subject';

/** One formula of a function, and the inputs at which it gives the output. */
export interface Stretch {
  readonly value: Expression;
  readonly region: Region;
}

export function regionAnswer(unknown: string, region: Region, asIntervals = false): Answer {
  return { kind: 'region', unknown, region, asIntervals };
}

/** Where only denominators matter, a class finds their zeros and leaves those out. */
function withoutZerosBelow(formula: Expression, letter: string): { steps: Step[]; region: Region } | null {
  const restrictions = restrictionsOf(formula).filter(({ part }) => hasVariable(part));
  const [only, another] = restrictions;
  if (only?.needs !== 'nonZero' || another || !toPolynomial(only.part)) return null;
  const equation = relation(only.part, '=', ZERO);
  const { steps, roots, isIdentity } = solveEquation(equation, letter);
  const region = isIdentity ? NOWHERE : without(EVERYWHERE, onlyAt(roots));
  const closing = aside(PROPERTIES.leftOut, { answer: regionAnswer(letter, region) }, roots.length > 0);
  return { steps: [aside(PROPERTIES.zeroBelow, equation), ...steps, closing], region };
}

function regionOfPiece({ value, conditions }: Piece, letter: string): Found<Region> {
  const natural = withoutZerosBelow(value, letter) ?? domainOf(value, letter);
  if (conditions.length === 0) return { steps: asides(natural.steps), value: natural.region };
  const allowed: Statement = compound('and', conditions);
  const region = intersection(natural.region, solveInequality(allowed, letter).region);
  const shown = { answer: regionAnswer(letter, region) };
  const restricting = natural.steps.some(lineOf) ? asides(natural.steps) : [];
  return { steps: [...restricting, aside(PROPERTIES.limited, shown, allowed)], value: region };
}

export const stretchesOf = remembered((subject: Subject): Found<readonly Stretch[]> => {
  const { letter } = subject;
  const found = piecesOf(subject).map((piece) => ({ piece, ...regionOfPiece(piece, letter) }));
  const value = found.map(({ piece, value: region }) => ({ value: piece.value, region }));
  if (value.every(({ region }) => isEmpty(region)))
    throw new Decline('unsupported', 'This formula has a value for no real number. Check how it was read.');
  const steps = found.flatMap(({ piece, steps: own, value: region }) =>
    found.length === 1
      ? own
      : summary(PROPERTIES.pieceDomain, { answer: regionAnswer(letter, region) }, own, piece.value),
  );
  return { steps, value };
});

export function wholeOf(stretches: readonly Stretch[]): Region {
  return stretches.map(({ region }) => region).reduce(union, NOWHERE);
}

/** The closing step of a domain or a range gives it in both notations. */
export function inIntervals(
  name: 'domain' | 'range',
  unknown: string,
  region: Region,
  asIntervals: boolean,
): Step {
  const shown = { answer: regionAnswer(unknown, region, asIntervals) };
  return aside(PROPERTIES.asIntervals, shown, name, !asIntervals && intervalNotation(region));
}

/** A set as a class writes it, in signs or in words: "all real numbers greater than or equal to 2". */
export function setIn(text: string, letter: string): Answer {
  const spelled = text.replace(
    /^(?:(?:the set of )?all (?:real numbers|reals) )?(less|greater) than( or equal to)? /i,
    (_, way: string, orEqual?: string) => `${letter} ${/less/i.test(way) ? '<' : '>'}${orEqual ? '=' : ''} `,
  );
  return answerIn(spelled, regionAnswer(letter, NOWHERE));
}

/** A sine or cosine has a value wherever its angle does, which is all that matters unless something limits it. */
function withoutWaves(tree: Expression): Expression {
  if (tree.kind === 'call' && (tree.name === 'sin' || tree.name === 'cos'))
    return withoutWaves(tree.argument);
  if (tree.kind === 'fraction') return { ...tree, numerator: withoutWaves(tree.numerator) };
  return ['sum', 'product', 'negate'].includes(tree.kind) ? mapChildren(tree, withoutWaves) : tree;
}

export function domainExercise(subject: Subject, asIntervals: boolean): Exercise {
  const { letter } = subject;
  return {
    type: 'other',
    work() {
      const { steps, value } = stretchesOf(subject);
      const region = wholeOf(value);
      return {
        title: 'Domain',
        steps: [...subject.steps, ...steps, inIntervals('domain', letter, region, asIntervals)],
        answer: regionAnswer(letter, region, asIntervals),
      };
    },
    read: (text) => setIn(text, letter),
    check: (answer) =>
      solves(answer, reaching({ ...subject, formula: withoutWaves(subject.formula) }), letter, {
        radians: true,
      }),
  };
}

/** A few plain numbers from inside each interval of a set. */
export function inputsIn(region: Region): Expression[] {
  return intervalsOf(region).flatMap(({ from, to }) => {
    if (from && to)
      return [1, 2].map((k) => exact(maths('a + k(b - a)/3', { a: from.value, b: to.value, k: number(k) })));
    return [1, 2, 3].map((k) => exact(sum([from?.value ?? to?.value ?? number(-2), number(to ? -k : k)])));
  });
}

/** "Which value must be excluded from the domain?": single numbers where it can, and else the whole set. */
export function excludedExercise(subject: Subject): Exercise {
  const { letter } = subject;
  return {
    type: 'other',
    work() {
      const { steps, value } = stretchesOf(subject);
      const region = without(EVERYWHERE, wholeOf(value));
      const answer: Answer = region.between.includes(true)
        ? regionAnswer(letter, region)
        : { kind: 'roots', unknown: letter, roots: region.points.map((place) => ({ exact: place })) };
      if (isEmpty(region))
        throw new Decline('unsupported', 'No value is excluded: the domain is all real numbers.');
      return {
        title: 'Domain',
        steps: [...subject.steps, ...steps, aside(PROPERTIES.excluded, { answer })],
        answer,
      };
    },
    check: (answer) =>
      verdictOf(() => {
        const [claimed, domain] = [claimedBy(answer), trueDomain(subject)];
        return rightIf(claimed !== null && sameRegion(claimed, { ...domain, has: (x) => !domain.has(x) }));
      }),
  };
}
