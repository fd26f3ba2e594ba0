import { type Expression, print } from '@algebra-photo-solver/notation';
import { isTerm, type Phrase } from '@algebra-photo-solver/questions';
import { hasVariable, termsOf } from '../../core/shape';
import { titled } from '../../plane/features';
import { takeMentions, takeStated } from '../../plane/points';
import type { Givens } from '../givens';
import type { Exercise, Topic } from '../topic';
import { conversionExercise, temperatureExercise } from './conversion';
import { denominatorExercise, equivalentsExercise, numeratorExercise } from './denominators';
import { divisibleExercise, divisorsExercise, otherNumberExercise, primeExercise } from './divisors';
import { familyIn, membersExercise, tallyExercise } from './families';
import { irrationalExercise } from './irrational';
import { commonExercise } from './multiples';
import { betweenExercise, orderExercise } from './ordering';
import { inProportionExercise, joinedRatioExercise, proportionalExercise } from './proportions';
import {
  quantitiesIn,
  quantitiesOf,
  rateExercise,
  ratioExercise,
  type RatioForm,
  shareExercise,
} from './ratios';
import { takeStatistic } from './readStatistic';
import { NUMBERS } from './rules';
import { rationalsOf, takeList } from './values';
import { variationExercise } from './variation';

type Taker = (ask: Phrase, givens: Givens) => Exercise | null;

const takeCommon: Taker = (ask, givens) => {
  const items = ask.term === 'gcf' || ask.term === 'lcm' ? takeList(givens) : null;
  // The GCF of one polynomial is that of its terms.
  const trees = items?.length === 1 && ask.term === 'gcf' ? termsOf(items[0] as Expression) : items;
  if (!trees || trees.length < 2) return null;
  takeMentions(givens, 'gcf', 'lcm');
  return commonExercise(ask.term === 'gcf' ? 'gcf' : 'lcm', trees, {
    way: givens.has('byEuclid') ? 'euclid' : givens.has('byListing') ? 'listing' : 'primes',
    name: /hcf|highest/i.test(ask.said) ? 'HCF' : ask.term.toUpperCase(),
    isPaired: givens.question.asks.length > 1,
  });
};

const takeOtherNumber: Taker = (ask, givens) => {
  if (ask.term !== 'otherNumber') return null;
  const facts = givens.facts('commonIs');
  const named = [/^[gh]/i, /^l/i].map((name) => facts.find(({ said }) => name.test(said)));
  const values = rationalsOf([...named, ask].flatMap((phrase) => phrase?.values.slice(-1) ?? []));
  const [gcf, lcm, known] = values?.every((value) => value.isInteger() && value.sign() > 0) ? values : [];
  return facts.length === 2 && gcf && lcm && known ? otherNumberExercise(gcf, lcm, known) : null;
};

const takeOrder: Taker = (ask, givens) => {
  if (!isTerm(ask.term, 'ordered', 'betweenWholes')) return null;
  const said = givens
    .alsoAsks(ask.term)
    .map((each) => each.said)
    .join(' ');
  const [first, ...others] = takeList(givens) ?? [];
  if (!first || [first, ...others].some(hasVariable)) return null;
  if (ask.term === 'betweenWholes') return others.length === 0 ? betweenExercise(first) : null;
  const [way] =
    /least|lowest|smallest|ascending|increasing|(?:great|larg|high|bigg)est|descending|decreasing/i.exec(
      said,
    ) ?? [];
  return way && others.length > 0 ? orderExercise([first, ...others], /^(?:[ghbd]|la)/i.test(way)) : null;
};

const takeDenominators: Taker = (ask, givens) => {
  const blank = ask.term === 'equivalentFractions' && givens.take('equation');
  if (blank) return numeratorExercise(blank);
  const trees = isTerm(ask.term, 'lcd', 'equivalentFractions') ? takeList(givens) : null;
  if (!trees) return null;
  const given = takeStated(givens, 'lcd') ?? takeStated(givens, 'hasDenominator');
  takeMentions(givens, 'lcd');
  const isBuilt = givens
    .alsoAsks('lcd', 'equivalentFractions')
    .some(({ term }) => term === 'equivalentFractions');
  if (isBuilt && (given || trees.length > 1)) return equivalentsExercise(trees, given as Expression | null);
  return trees.length > 1 && !given ? denominatorExercise(trees) : null;
};

const takeOneNumber: Taker = (ask, givens) => {
  const isWhether = ask.term === 'whether';
  if (!isWhether && !isTerm(ask.term, 'rationalOrNot', 'primeOrComposite', 'allFactors')) return null;
  const asks = givens
    .alsoAsks('whether', 'rationalOrNot', 'primeOrComposite', 'allFactors')
    .map(({ term }) => term);
  const tree = givens.take('number') as Expression | null;
  if (!tree) return null;
  if (asks.includes('rationalOrNot')) return irrationalExercise(tree, null);
  const claim = isWhether ? givens.fact('isRational', 'isIrrational', 'isPrime')?.term : undefined;
  if (claim && claim !== 'isPrime')
    return irrationalExercise(tree, claim === 'isRational' ? 'rational' : 'irrational');
  const [value] = rationalsOf([tree]) ?? [];
  if (!value?.isInteger() || value.numerator < 2n) return null;
  if (asks.includes('allFactors')) return divisorsExercise(value.numerator);
  return claim || asks.includes('primeOrComposite')
    ? primeExercise(value.numerator, claim !== undefined)
    : null;
};

function takeRatioForm(givens: Givens): RatioForm | null {
  const [form] = givens.facts('inForm').flatMap(({ values }) => values.map((value) => print(value)));
  const isFraction = givens.alsoAsks('simplify', 'toFraction').some(({ term }) => term === 'toFraction');
  if (form === undefined) return isFraction ? 'fraction' : 'simplest';
  return /^1 : [a-z]$/.test(form) ? '1:n' : /^[a-z] : 1$/.test(form) ? 'n:1' : null;
}

const takeRatio: Taker = (ask, givens) => {
  if (!isTerm(ask.term, 'unasked', 'simplify', 'toFraction', 'unitRate')) return null;
  const worded = givens.fact('comparison');
  const written = worded ? null : givens.take('ratio');
  const quantities = worded
    ? quantitiesIn(worded)
    : written?.kind === 'ratio'
      ? quantitiesOf(written.terms)
      : null;
  const form = quantities && takeRatioForm(givens);
  if (!quantities || !form) return null;
  const isRate = givens.facts('ratio').some(({ said }) => /rate/i.test(said));
  return ask.term === 'unitRate' || isRate
    ? rateExercise(quantities, form === 'fraction', givens.conditions)
    : ratioExercise(quantities, form);
};

const takeDivisibility: Taker = (ask, givens) => {
  const fact = ask.term === 'whether' ? givens.fact('divisibleBy', 'dividesInto') : null;
  if (!fact) return null;
  const stated =
    fact.term === 'dividesInto'
      ? [...fact.values].reverse()
      : [...givens.takeAll('number').slice(0, 1), ...fact.values];
  const values = rationalsOf(stated.flatMap((value) => (value.kind === 'list' ? value.items : [value])));
  const isWhole = values?.every((value) => value.isInteger() && value.sign() > 0);
  if (!values || !isWhole || givens.question.givens.length !== Number(fact.term === 'divisibleBy'))
    return null;
  const [whole = 0n, ...divisors] = values.map(({ numerator }) => numerator);
  const [first, ...others] = divisors.map((divisor) => divisibleExercise(whole, divisor));
  return first ? titled('Divisibility', [first, ...others]) : null;
};

const takeFamily: Taker = ({ term }, givens) => {
  const fact = isTerm(term, 'unasked', 'howManyOf', 'totalOf') ? givens.fact('family') : null;
  const family = fact && familyIn(fact);
  const isListed = term === 'unasked' && !givens.has('counted');
  return family && (isListed ? membersExercise(family) : tallyExercise(family, term === 'totalOf'));
};

const takeProportion: Taker = ({ term, values: [place] }, givens) => {
  if (term === 'whether')
    return givens.has('inProportion') ? inProportionExercise(takeList(givens) ?? []) : null;
  if (term === 'unasked' && givens.question.givens.length === 3) {
    const wanted = givens.take('ratio');
    return wanted?.kind === 'ratio' ? joinedRatioExercise(givens.takeAll('equation'), wanted.terms) : null;
  }
  const ordinal = term === 'proportional' && place ? print(place) : '';
  const kind =
    term === 'geometricMean' ? 'mean' : ordinal === '3' ? 'third' : ordinal === '4' ? 'fourth' : null;
  return kind && proportionalExercise(kind, takeList(givens) ?? [], givens.conditions);
};

const takeWorded: Taker = (ask, givens) => {
  if (ask.term === 'share') return shareExercise(ask, givens.conditions);
  if (ask.term === 'conversion') return conversionExercise(ask, givens.conditions);
  return ask.term === 'temperature'
    ? temperatureExercise(ask, givens.conditions)
    : variationExercise(ask, givens);
};

/** Each takes its own asks only, and nothing where the ask is another's. */
const TAKERS = [
  takeWorded,
  takeCommon,
  takeOtherNumber,
  takeOrder,
  takeDenominators,
  takeDivisibility,
  takeFamily,
  takeProportion,
  takeOneNumber,
  takeRatio,
  takeStatistic,
];

export const numbers: Topic = {
  rules: NUMBERS,
  take: (ask, givens) => TAKERS.reduce<Exercise | null>((found, taker) => found ?? taker(ask, givens), null),
};
