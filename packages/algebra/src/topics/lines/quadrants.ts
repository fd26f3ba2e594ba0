import { point, print, type Relation } from '@algebra-photo-solver/notation';
import type { Word } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { holdsAt, ofKind } from '../../check/kit';
import { answerIn } from '../../check/reading/readAnswer';
import { drawCurves, marked } from '../../plane/drawing';
import { formula } from '../../plane/maths';
import { type Pair, takeFacts } from '../../plane/points';
import { aside } from '../../steps/step';
import { realSign } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { LINES } from './rules';

const NUMERALS = ['I', 'II', 'III', 'IV'] as const;

export type Quadrant = (typeof NUMERALS)[number];

const PLACES: Readonly<Partial<Record<Word, string>>> = {
  quadrantI: 'x > 0 and y > 0',
  quadrantII: 'x < 0 and y > 0',
  quadrantIII: 'x < 0 and y < 0',
  quadrantIV: 'x > 0 and y < 0',
  onXAxis: 'x ≠ 0 and y = 0',
  onYAxis: 'x = 0 and y ≠ 0',
  origin: 'x = 0 and y = 0',
};
/** By the sign of x and then of y, each from negative to positive. */
const BY_SIGNS: readonly (readonly Word[])[] = [
  ['quadrantIII', 'onXAxis', 'quadrantII'],
  ['onYAxis', 'origin', 'onYAxis'],
  ['quadrantIV', 'onXAxis', 'quadrantI'],
];
const ORDINALS = [/^(?:FIRST|1ST)$/, /^(?:SECOND|2ND)$/, /^(?:THIRD|3RD)$/, /^(?:FOURTH|4TH)$/];

const SIGNS = ['negative', 'zero', 'positive'];

export function inQuadrant(quadrant: Quadrant): Relation[] {
  return (PLACES[`quadrant${quadrant}`] ?? '').split(' and ').map((text) => formula(text));
}

export function takeQuadrant(givens: Givens): Quadrant | null {
  const named = givens.question.facts.flatMap((fact) => {
    const [value] = fact.term === 'inQuadrant' ? fact.values : [];
    const numeral = NUMERALS.find(
      (each, at) =>
        (value && print(value) === String(at + 1)) || fact.said.toUpperCase().endsWith(`QUADRANT ${each}`),
    );
    return numeral ? [{ fact, numeral }] : [];
  });
  takeFacts(givens, ['inQuadrant'], (fact) => fact === named[0]?.fact);
  return named[0]?.numeral ?? null;
}

export function quadrantExercise(at: Pair): Exercise | null {
  const [x, y] = at.map((coordinate) => realSign(coordinate));
  const word = BY_SIGNS[(x ?? NaN) + 1]?.[(y ?? NaN) + 1];
  if (!word) return null;
  const signs = [x, y].map((sign) => SIGNS[(sign ?? 0) + 1] ?? '');
  return {
    type: 'other',
    label: print(point(at)),
    work: () => ({
      title: 'Quadrants',
      steps: [aside(LINES.quadrant, point(at), ...signs)],
      answer: wordAnswer(word),
    }),
    check: (answer) =>
      ofKind(answer, 'word', (said) => {
        const place = PLACES[said.word];
        return place ? holdsAt(formula(place), { x: at[0], y: at[1] }) : 'wrong';
      }),
    read(text) {
      const bare = text.replace(/\b(?:in|the|quadrant)\b|\W/gi, '').toUpperCase();
      const numeral = NUMERALS.find((each, place) => each === bare || ORDINALS[place]?.test(bare));
      return numeral ? wordAnswer(`quadrant${numeral}`) : answerIn(text, wordAnswer(word));
    },
    draw: () => drawCurves([], marked([at])),
  };
}
