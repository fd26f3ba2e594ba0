import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, negate, power, product } from '@algebra-photo-solver/notation';
import { numberTree } from '../../core/numbers';
import { type PowerForm, powerFormOf, shareBase, writePowerForm } from '../../core/powerForm';
import { keyOf } from '../../core/shape';
import { type Step, step } from '../../steps/step';
import type { RelationLine } from '../line';
import { SOLVE } from '../sentences/equations';
import { joinTerms, multiplied } from '../terms';
import type { Factor } from './powerFactors';

type Formed = Factor & { readonly form: PowerForm };

/** A base as written if everything is a whole power of it, otherwise the largest one that will do. */
function chooseBase(factors: readonly Formed[]): PowerForm {
  const base = factors.find(({ form }) => form.base !== null)?.form.base ?? null;
  const exponents = factors.map(({ form }) => form.exponent);
  const fits = (step: Rational): boolean =>
    step.isInteger() && !step.isZero() && exponents.every((each) => each.divide(step).isInteger());
  const written = factors.filter(({ exponent }) => exponent).map(({ form }) => form.exponent);
  const common = exponents.reduce((found, each) => found.gcd(each), Rational.ZERO);
  return { base, exponent: (base === 'e' ? undefined : [...written, common].find(fits)) ?? Rational.ONE };
}

function above(side: readonly Formed[]): Formed[] {
  return side.filter(({ isBelow }) => !isBelow);
}

function below(side: readonly Formed[]): Formed[] {
  return side.filter(({ isBelow }) => isBelow);
}

/** 4^x = 8 becomes 2^(2x) = 2^3, and that becomes 2x = 3. Null if the numbers are not powers of one base. */
export function sameBaseSteps(line: RelationLine, written: readonly (readonly Factor[])[]): Step[] | null {
  const sides = written.map((side) =>
    side.flatMap((factor): Formed[] => {
      const form = powerFormOf(factor.base);
      return form ? [{ ...factor, form }] : [];
    }),
  );
  const factors = sides.flat();
  if (factors.length < written.flat().length || !shareBase(factors.map(({ form }) => form))) return null;
  const chosen = chooseBase(factors);
  const base = writePowerForm(chosen);
  const timesOf = ({ form }: Formed): Expression => numberTree(form.exponent.divide(chosen.exponent));
  const exponentOf = (factor: Formed): Expression =>
    factor.exponent ? multiplied(timesOf(factor), factor.exponent) : timesOf(factor);
  const powers = (some: readonly Formed[]): Expression =>
    product(
      some.map((factor) => power(base, exponentOf(factor))),
      true,
    );
  const steps: Step[] = [];

  const facts = factors
    .filter((factor) => keyOf(factor.base) !== keyOf(factor.exponent ? base : power(base, timesOf(factor))))
    .map((factor) => [factor.base, power(base, timesOf(factor))]);
  if (facts.length > 0) {
    const rewritten = sides.map((side) =>
      below(side).length > 0 ? fraction(powers(above(side)), powers(below(side))) : powers(side),
    );
    steps.push(step(SOLVE.sameBase, line.withSides(...rewritten), base, { all: facts }));
  }

  const exponents = sides.map((side) =>
    joinTerms([...above(side).map(exponentOf), ...below(side).map(exponentOf).map(negate)]),
  );
  const [multiplies, divides] = [sides.some((side) => above(side).length > 1), below(factors).length > 0];
  const joined = line.withSides(...exponents.map((exponent) => power(base, exponent)));
  if (multiplies || divides) steps.push(step(SOLVE.joinPowers, joined, multiplies, divides));
  return [...steps, step(SOLVE.equalExponents, line.withSides(...exponents))];
}
