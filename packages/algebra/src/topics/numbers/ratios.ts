import { lcm, Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, product, ratio, sum } from '@algebra-photo-solver/notation';
import type { Conditions, Phrase } from '@algebra-photo-solver/questions';
import type { Answer, Value } from '../../answers/answer';
import { printValue } from '../../answers/printAnswer';
import { treeOf } from '../../answers/values';
import { allOf, isValue, ofKind, rightIf, sameRatio, sameSequence } from '../../check/kit';
import { singular } from '../../check/reading/units';
import { refuse } from '../../core/decline';
import { listed } from '../../core/listed';
import { HUNDRED, numberTree } from '../../core/numbers';
import { toPlaces } from '../../core/rounding';
import type { Found } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { areConvertible, type Unit, unitIn } from './measures';
import { NUMBERS as RULES } from './rules';
import { equalling, everydayValue, rationalsOf } from './values';

/** A number and the words for what it counts: "12 ounces". */
export interface Quantity {
  readonly tree: Expression;
  readonly value: Rational;
  readonly name: string;
}

export type RatioForm = 'simplest' | 'fraction' | '1:n' | 'n:1';

const CURRENCIES: Readonly<Record<string, string>> = {
  $: 'dollars',
  '£': 'pounds',
  '€': 'euros',
  '₹': 'rupees',
};

/** Each is a hundred of the second. */
const MONEY = [
  ['dollars', 'cents'],
  ['euros', 'cents'],
  ['pounds', 'pence'],
  ['rupees', 'paise'],
] as const;

export function quantitiesOf(trees: readonly Expression[], names: readonly string[] = []): Quantity[] | null {
  return (
    rationalsOf(trees)?.map((value, at) => ({
      tree: trees[at] as Expression,
      value,
      name: names[at] ?? '',
    })) ?? null
  );
}

export function quantitiesIn({ values, said }: Phrase): Quantity[] | null {
  const names = said
    .split(/ (?:to|per|in|for|on|every|costs?) /i)
    .map((part) => CURRENCIES[part.charAt(0)] ?? part.replace(/^[^a-z]+| of .*/gi, '').toLowerCase());
  return names.length === values.length ? quantitiesOf(values as Expression[], names) : null;
}

/** Counts of different things compare as they are, but measures need one unit. */
function unitsOf(quantities: readonly Quantity[]): Pick<Unit, 'size' | 'many'>[] | null {
  const names = new Set(quantities.map(({ name }) => singular(name)));
  const money = MONEY.find((pair) => names.size === 2 && pair.every((name) => names.has(singular(name))));
  if (money)
    return quantities.map(({ name }) => ({
      many: name,
      size: singular(name) === singular(money[0]) ? HUNDRED : Rational.ONE,
    }));
  const units = quantities.flatMap(({ name }) => unitIn(name) ?? []);
  const isCounted =
    units.length === 0 &&
    ![...names].some((name) =>
      /^(?:|dollar|cent|euro|rupee|paise|pence|p|dime|nickel|quarter|penny|pennie)$/.test(name),
    );
  if (names.size === 1 || isCounted) return null;
  const isAlike =
    units.length === quantities.length && units.every((unit) => areConvertible(unit, units[0] as Unit));
  return isAlike ? units : refuse('The terms of a ratio must be in units of one kind.');
}

function inOneUnit(quantities: readonly Quantity[]): Found<Rational[]> {
  const units = unitsOf(quantities) ?? [];
  const [smallest] = [...units].sort((a, b) => a.size.compare(b.size));
  const steps: Step[] = [];
  const value = quantities.map(({ tree, value: own, name }, at) => {
    const factor = smallest ? (units[at] as Unit).size.divide(smallest.size) : Rational.ONE;
    const working = equalling(
      product([tree, numberTree(factor, true)], true),
      numberTree(own.multiply(factor), true),
    );
    if (!factor.isOne()) steps.push(aside(RULES.sameUnit, working, `the ${name}`, smallest?.many ?? ''));
    return own.multiply(factor);
  });
  return { steps, value };
}

function scaledBy(terms: readonly Rational[], factor: Rational): Expression[] {
  return terms.map((term) => numberTree(term.multiply(factor), true));
}

function simplest(terms: readonly Rational[]): Found<Expression[]> {
  const multiple = Rational.of(terms.map(({ denominator }) => denominator).reduce(lcm));
  const common = terms.map((term) => term.multiply(multiple)).reduce((a, b) => a.gcd(b));
  const value = scaledBy(terms, multiple.divide(common));
  const steps = [
    ...(multiple.isOne() ? [] : [aside(RULES.clear, ratio(scaledBy(terms, multiple)), multiple)]),
    ...(common.isOne() ? [] : [aside(RULES.reduce, ratio(value), common)]),
  ];
  return { steps: steps.length > 0 ? steps : [aside(RULES.reduced, ratio(value))], value };
}

function isInForm(terms: readonly Expression[], form: RatioForm): Verdict {
  const values = rationalsOf(terms);
  if (!values) return 'wrong';
  if (form === '1:n' || form === 'n:1') return rightIf(values[form === '1:n' ? 0 : 1]?.isOne() ?? false);
  return rightIf(values.every((value) => value.isInteger()) && values.reduce((a, b) => a.gcd(b)).isOne());
}

export function ratioExercise(quantities: readonly Quantity[], form: RatioForm): Exercise | null {
  if ((form !== 'simplest' && quantities.length !== 2) || quantities.some(({ value }) => value.sign() <= 0))
    return null;
  return {
    type: 'fraction',
    work() {
      const { steps, value: terms } = inOneUnit(quantities);
      const one = form === '1:n' ? terms[0] : form === 'n:1' ? terms[1] : undefined;
      const unitTerms = one && scaledBy(terms, one.reciprocal());
      const found =
        one && unitTerms
          ? { steps: [aside(RULES.toOne, ratio(unitTerms), numberTree(one, true))], value: unitTerms }
          : simplest(terms);
      const exact = fraction(...(found.value as [Expression, Expression]));
      const answer: Answer =
        form === 'fraction' ? { kind: 'value', value: { exact } } : { kind: 'ratio', terms: found.value };
      return {
        title: 'Ratio',
        steps: [...steps, ...found.steps, ...(form === 'fraction' ? [aside(RULES.asFraction, exact)] : [])],
        answer,
      };
    },
    check(answer) {
      const tree = answer.kind === 'value' ? treeOf(answer.value) : null;
      const terms =
        answer.kind === 'ratio'
          ? answer.terms
          : tree?.kind === 'fraction'
            ? [tree.numerator, tree.denominator]
            : tree && [tree, number(1)];
      const units = unitsOf(quantities);
      const truths = quantities.map((each, at) =>
        product([each.tree, numberTree(units?.[at]?.size ?? Rational.ONE)]),
      );
      return terms ? allOf([sameRatio(terms, truths), isInForm(terms, form)]) : 'wrong';
    },
    alternatives: () => [
      { label: 'As a fraction', note: 'write as a fraction' },
      { label: 'In the form 1 : n', note: 'write in the form 1:n' },
    ],
  };
}

/** A price is money for each thing, whichever comes first. */
export function rateExercise(
  quantities: readonly Quantity[],
  isFraction: boolean,
  conditions: Conditions,
): Exercise | null {
  const isMoney = ({ name }: Quantity): boolean => /^(?:dollar|cent|euro|rupee)s?$/.test(name);
  const [top, bottom, another] =
    quantities[1] && isMoney(quantities[1]) && !isMoney(quantities[0] as Quantity)
      ? [...quantities].reverse()
      : quantities;
  if (!top || !bottom || another || bottom.value.isZero()) return null;
  const unit =
    top.name &&
    `${top.name} ${bottom.name ? `per ${unitIn(bottom.name)?.one ?? singular(bottom.name)}` : 'each'}`;
  const working = fraction(top.tree, bottom.tree);
  return {
    type: 'fraction',
    work() {
      const rate = top.value.divide(bottom.value);
      const value = isFraction ? { exact: numberTree(rate) } : everydayValue(rate);
      const step = aside(
        RULES.unitRate,
        equalling(working, treeOf(value)),
        top.name ? `the ${top.name}` : top.tree,
        bottom.name ? `the ${bottom.name}` : bottom.tree,
      );
      return { title: 'Unit rate', steps: [step], answer: { kind: 'value', value, ...(unit && { unit }) } };
    },
    check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, working, conditions)),
  };
}

/** "£90 and £150", or plain numbers where the amount had no unit. */
function sharesAnswer(items: readonly Value[], said: string): Answer {
  const [, sign, thing] = /^\w+ (?:([$£€₹])|[^a-z]+(?!in |into |between |among )([a-z]+))/i.exec(said) ?? [];
  if (!sign && !thing) return { kind: 'list', items, isOrdered: true };
  const written = (value: Value): string => {
    const exact = rationalsOf([treeOf(value)])?.[0];
    if (!sign || !exact) return `${printValue(value)} ${thing}`;
    return `${exact.multiply(HUNDRED).isInteger() ? '' : 'about '}${sign}${toPlaces(exact, exact.isInteger() ? 0 : 2)}`;
  };
  const values = items.map((value, at) => ({ name: `share ${at + 1}`, value, unit: sign ?? thing ?? '' }));
  return { kind: 'sentence', text: listed(items.map(written)), values };
}

export function shareExercise({ values, said }: Phrase, conditions: Conditions): Exercise | null {
  const [amount, given] = [values[0] as Expression, values[values.length - 1]];
  const terms = given?.kind === 'ratio' ? given.terms : [];
  const [whole, ...weights] = rationalsOf([amount, ...terms]) ?? [];
  const stated = rationalsOf(values.slice(1, 2))?.[0]?.toNumber() ?? terms.length;
  if (!whole || weights.some((weight) => weight.sign() <= 0) || stated !== terms.length) return null;
  return {
    type: 'other',
    work() {
      const parts = weights.reduce((a, b) => a.add(b));
      const [partsTree, part] = [numberTree(parts, true), numberTree(whole.divide(parts), true)];
      const items = weights.map((weight) => everydayValue(whole.divide(parts).multiply(weight)));
      const steps = [
        aside(RULES.parts, equalling(sum(terms), partsTree)),
        aside(RULES.onePart, equalling(fraction(amount, partsTree), part)),
        ...items.map((item, at) =>
          aside(
            RULES.share,
            equalling(product([terms[at] as Expression, part], true), treeOf(item)),
            terms[at] ?? null,
          ),
        ),
      ];
      return {
        title: 'Sharing in a ratio',
        steps,
        answer: conditions.rounding ? { kind: 'list', items, isOrdered: true } : sharesAnswer(items, said),
      };
    },
    check(answer) {
      const shares =
        answer.kind === 'list'
          ? answer.items
          : answer.kind === 'sentence'
            ? answer.values.map(({ value }) => value)
            : [];
      return sameSequence(
        shares,
        terms.map((term) => product([fraction(term, sum(terms)), amount])),
        conditions,
      );
    },
  };
}
