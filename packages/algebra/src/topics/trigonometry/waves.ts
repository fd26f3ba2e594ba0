import {
  type Expression,
  isExpression,
  number,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { isValue, isWord, ofKind, sameCurve, solves } from '../../check/kit';
import { isEquation, keyOf } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { graphOf } from '../../figure/graph';
import { chip, titled } from '../../plane/features';
import { chain, exact, formula, isNil, maths, ONE, ZERO } from '../../plane/maths';
import { isAbout } from '../../plane/readers';
import { aside, type Mention, type StepRule } from '../../steps/step';
import { realSign, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { bare, basicOf, hasDegrees, linearParts, type Ratio, ratiosIn, tidyAngle, Unit } from './angles';
import { TRIG } from './rules';

/** y = A × f(Bx + C) + D */
export interface Wave {
  readonly tree: Expression;
  readonly ratio: Ratio;
  readonly letter: string;
  readonly unit: Unit;
  readonly parts: Readonly<Record<'A' | 'B' | 'C' | 'D', Expression>>;
}

export function takeWave(givens: Givens): Wave | null {
  const [given, another] = givens.takeWhere((each) => ratiosIn(each).length > 0);
  const [named, right] = given && isEquation(given) ? given.sides : [];
  const tree =
    given && isExpression(given)
      ? given
      : named?.kind === 'variable' || named?.kind === 'apply'
        ? right
        : null;
  const [ratio, other] = tree ? ratiosIn(tree) : [];
  const [letter, second] = tree ? variablesOf(tree) : [];
  if (!tree || !ratio || !letter || another || other || second) return null;
  const inner = linearParts(ratio.argument, letter);
  const outer = linearParts(withRatioAs(tree, ratio, variable('#')), '#');
  const unit = new Unit(!hasDegrees(tree) && !isAbout(givens, 'inDegrees'));
  return (
    inner &&
    outer && {
      tree,
      ratio,
      letter,
      unit,
      parts: { A: outer.pace, B: inner.pace, C: inner.start, D: outer.start },
    }
  );
}

function withRatioAs(tree: Expression, ratio: Ratio, value: Expression): Expression {
  return withReplaced(tree, (node) => (keyOf(node) === keyOf(ratio) ? value : null));
}

/** For the checks: the height where the ratio is 1 and -1, and the angle where the letter is 0 and 1. */
function samplesOf({ tree, ratio, letter, unit }: Wave): Record<string, Expression> {
  const height = (value: number): Expression => withRatioAs(tree, ratio, number(value));
  const angle = (at: Expression): Expression => substitute(bare(ratio.argument), { [letter]: at });
  return {
    p: height(1),
    n: height(-1),
    a: angle(ZERO),
    b: angle(ONE),
    T: unit.of(basicOf(ratio.name) === 'tan' ? 180 : 360),
  };
}

function isBounded({ ratio }: Wave): boolean {
  return ratio.name === 'sin' || ratio.name === 'cos';
}

function sizeOf(tree: Expression): Expression {
  return realSign(tree) === -1 ? tidyAngle(maths('-a', { a: tree })) : tree;
}

function waveExercise(
  wave: Wave,
  rule: StepRule,
  about: readonly Mention[],
  shown: Relation | null,
  answer: Answer,
  check: Exercise['check'],
): Exercise {
  const y = variable(wave.letter === 'y' ? 'z' : 'y');
  return {
    type: 'other',
    work: () => ({
      title: 'Trigonometric graph',
      steps: [aside(rule, shown ?? { answer }, ...about)],
      answer,
    }),
    check,
    draw: () =>
      graphOf({
        curves: [relation(y, '=', wave.tree)],
        letters: [wave.letter, variablesOf(y).join()],
        radians: wave.unit.radians,
      }),
  };
}

/** A number that is worked out from the parts, and checked by a formula in the samples. */
function measure(
  wave: Wave,
  rule: StepRule,
  about: readonly Mention[],
  worked: Expression,
  value: Expression,
  truth: string,
): Exercise {
  return waveExercise(
    wave,
    rule,
    about,
    keyOf(worked) === keyOf(value) ? null : chain(worked, value),
    { kind: 'value', value: { exact: value } },
    (answer) =>
      ofKind(answer, 'value', (said) =>
        isValue(said.value, maths(truth, samplesOf(wave)), { radians: wave.unit.radians, rounding: 'any' }),
      ),
  );
}

function unbounded(wave: Wave): Exercise {
  return waveExercise(wave, TRIG.unbounded, [wave.ratio], null, wordAnswer('none'), (answer) =>
    isWord(answer, 'none'),
  );
}

export function amplitude(wave: Wave): Exercise {
  const { A } = wave.parts;
  return isBounded(wave)
    ? measure(wave, TRIG.amplitude, [wave.ratio], maths('|A|', { A }), sizeOf(A), '|p - n|/2')
    : unbounded(wave);
}

export function extreme(wave: Wave, isHighest: boolean): Exercise {
  const sign = isHighest ? '+' : '-';
  const worked = maths(`D ${sign} A`, { D: wave.parts.D, A: sizeOf(wave.parts.A) });
  return isBounded(wave)
    ? measure(
        wave,
        TRIG.extreme,
        isHighest ? ['Add', 'to'] : ['Take', 'from'],
        worked,
        exact(worked),
        `(p + n ${sign} |p - n|)/2`,
      )
    : unbounded(wave);
}

export function period(wave: Wave): Exercise {
  const { unit, ratio, letter, parts } = wave;
  const usual = unit.shown(samplesOf(wave).T as Expression);
  const worked = maths('T/B', { T: usual, B: sizeOf(parts.B) });
  return measure(
    wave,
    TRIG.period,
    [ratio.name, usual, letter],
    worked,
    unit.shown(unit.tidy(bare(worked))),
    'T/|b - a|',
  );
}

export function frequency(wave: Wave): Exercise {
  const worked = maths('1/(T/B)', { T: samplesOf(wave).T as Expression, B: sizeOf(wave.parts.B) });
  return measure(wave, TRIG.frequency, [], worked, tidyAngle(worked), '|b - a|/T');
}

export function phaseShift(wave: Wave): Exercise {
  const worked = maths('-C/B', wave.parts);
  return measure(
    wave,
    TRIG.phaseShift,
    [wave.ratio.argument],
    worked,
    wave.unit.shown(wave.unit.tidy(worked)),
    'a/(a - b)',
  );
}

export function midline(wave: Wave): Exercise {
  const line = (height: Expression): Relation => relation(variable('y'), '=', height);
  return waveExercise(
    wave,
    TRIG.midline,
    [],
    null,
    { kind: 'equation', equations: [line(wave.parts.D)] },
    (answer) =>
      ofKind(answer, 'equation', ({ equations: [said, another] }) =>
        said && !another ? sameCurve(line(maths('(p + n)/2', samplesOf(wave))), said) : 'wrong',
      ),
  );
}

export function range(wave: Wave): Exercise | null {
  const parts = { D: wave.parts.D, A: sizeOf(wave.parts.A) };
  const points = ['D - A', 'D + A'].map((text) => exact(maths(text, parts)));
  const region = { points, at: [true, true], between: [false, true, false] };
  const answer: Answer = { kind: 'region', unknown: 'y', region, asIntervals: true };
  const isReached = formula('(y - p)(y - n) ≤ 0', samplesOf(wave));
  return isBounded(wave)
    ? waveExercise(wave, TRIG.range, [], null, answer, (said) => solves(said, isReached, 'y'))
    : null;
}

/** Which features go with a graph is our choice, so no other answer is wrong. */
export function graph(wave: Wave): Exercise {
  const shift = isNil(wave.parts.C) ? [] : [{ ...phaseShift(wave), label: 'Phase shift' }];
  const parts = [
    { ...period(wave), label: 'Period' },
    ...shift,
    { ...midline(wave), label: 'Midline' },
  ] as const;
  const whole = titled(
    'Trigonometric graph',
    isBounded(wave) ? [{ ...amplitude(wave), label: 'Amplitude' }, ...parts] : parts,
  );
  return { ...whole, isUnasked: true, alternatives: () => (isBounded(wave) ? [chip('Range')] : []) };
}
