import { numberTree, numberValue, variationFormula } from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, power, print, relation, root, variable } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, splitAt, type Words } from '../english/token';
import type { Unit } from '../english/units';
import type { Story } from '../grammar/clauses';
import { countedIn, keyOf, keysOf, textOf } from '../grammar/nouns';
import { find, has, keyFor, without } from '../grammar/pattern';
import { misread, need } from '../misread';
import { type Asked, Model } from '../model';
import { whole } from '../trees';
import { arrangements } from './cast';

/** One of the things that vary, and the power of it that counts. */
interface Quantity {
  readonly words: Words;
  readonly isInverse: boolean;
  raised(value: Expression): Expression;
}

const WAY = 'directly|inversely|jointly';
const VARIES = `( vary|varies ${WAY}? as|with / be? ${WAY}? proportional to )`;
const WAYS = ['direct variation multiplies a constant k', 'inverse variation divides a constant k'];
const POWERS = {
  squareRoot: 'square root of',
  cubeRoot: 'cube root of',
  square: '( square of / squared )',
  cube: '( cube of / cubed )',
};
const RAISED: Readonly<Record<keyof typeof POWERS, Quantity['raised']>> = {
  squareRoot: (value) => root(value),
  cubeRoot: (value) => root(value, whole(3)),
  square: (value) => power(value, whole(2)),
  cube: (value) => power(value, whole(3)),
};
const MEASURED: Partial<Record<Unit['dimension'], string>> = {
  time: 'time|period',
  length: 'distance|length|radius|diameter|height|width|depth',
  mass: 'weight|mass|load|force',
  money: 'cost|price|pay|salary|wage|money|revenue|earnings|paycheck',
  volume: 'volume',
  area: 'area',
};
/** Each of these gives a value by a change, which is not read here. */
const CHANGES =
  'not|double|triple|halve|half|twice|more|less|fewer|additional|percent|power|sum|difference|constant|partly';

function quantitiesIn(sentence: Words, verb: Words): Quantity[] {
  let isInverse = has(verb, 'inversely');
  const rest = after(sentence, verb.at(-1));
  const runs = splitAt(without(rest, ', if|when|where|assuming _*'), ({ word }) => word === 'and');
  const factors = runs.map((words): Quantity => {
    isInverse = has(words, WAY) ? has(words, 'inversely') : isInverse;
    const raising = keyFor(words, POWERS);
    return { words, isInverse, raised: raising ? RAISED[raising] : (value) => value };
  });
  const subject = without(before(sentence, verb[0]), '^ _* state|states|say|says that');
  need(!keyFor(subject, POWERS), subject);
  return [{ words: subject, isInverse: false, raised: (value) => value }, ...factors];
}

function nextKey({ words }: Story, amount: Amount): string {
  const [next] = without(after(words, amount).slice(0, 3), '^ of');
  return next && /^[a-z]/.test(next.word) && !/ADP|CONJ|AUX|PRON|DET/.test(next.tag) ? keyOf(next) : '';
}

/** "On Mars" tells a weight on Mars from a weight on Earth. */
function isOn(place: Words | undefined, words: Words): boolean {
  const name = place?.at(-1);
  return name?.isName === true && words.some(({ word }) => word === name.word);
}

/** How strongly the words around a number say that it is this quantity. */
function cueFor(story: Story, amount: Amount, { words }: Quantity): number {
  const head =
    find(without(words, '( square|cube root? of / the|a number|amount of )'), 'NOUN|VERB+')?.map(keyOf) ?? [];
  const [left, right] = [before(story.words, amount).slice(-4), after(story.words, amount).slice(0, 2)];
  const isNamed = keysOf(find(left, 'NOUN of|be|to $') ?? [])
    .concat(keysOf(find(right, '^ in NOUN') ?? []))
    .some((key) => head.includes(key));
  const measured = amount.per
    ? 'speed|rate|velocity|mileage|consumption'
    : amount.unit && MEASURED[amount.unit.dimension];
  const opening = without(words, '( square|cube root? of )').slice(0, 6);
  const isCounted = words.some(
    (token) =>
      (amount.unit && !amount.per ? token.lemma === amount.unit.one : false) ||
      keyOf(token) === nextKey(story, amount),
  );
  return (
    3 * Number(isNamed || isOn(find(right, '^ on _'), words)) +
    2 * Number(measured !== undefined && has(opening, measured)) +
    Number(isCounted)
  );
}

/** Two values of one quantity share a unit, or else what they count. */
function likeness(story: Story, a: Amount, b: Amount): number {
  const [first, second] = [nextKey(story, a), nextKey(story, b)];
  if (a.unit !== b.unit || a.per !== b.per) return -Infinity;
  return first !== '' && first === second ? 8 : 0;
}

/** None rather than half of one, as with "vibrations per second". */
function unitOf(story: Story, amount: Amount): Asked['unit'] {
  const rest = story.text.slice(amount.end);
  if (amount.unit && /^(?:\^3|³)/.test(rest))
    return { one: `cubic ${amount.unit.one}`, many: `cubic ${amount.unit.many}` };
  return (
    amount.unit ?? (/^ (?!cubic)[a-z]+s\b(?! per |\/)/.test(rest) ? countedIn(story, amount) : undefined)
  );
}

function labelOf({ words }: Quantity): string {
  const name = find(
    without(words, `^ ( square|cube root? of / ${WAY}|as|with|to|DET|PRON / NOUN 's )+`),
    '^ ( number|amount of )? ADJ? NOUN+',
  );
  return name && !name.some(({ unit }) => unit) ? `the ${textOf(name)}` : 'the answer';
}

function sidesOf(
  quantities: readonly Quantity[],
  values: readonly Expression[],
  constant: Expression,
): [Expression, Expression] {
  const side = (isInverse: boolean): Expression[] =>
    quantities.flatMap((quantity, at) =>
      at > 0 && quantity.isInverse === isInverse ? quantity.raised(values[at] as Expression) : [],
    );
  return [values[0] as Expression, variationFormula({ above: side(false), below: side(true) }, constant)];
}

function reasonFor(quantities: readonly Quantity[]): string {
  const ways = new Set(quantities.slice(1).map(({ isInverse }) => WAYS[Number(isInverse)]));
  return `${[...ways].join(', and ')}, so put in the values that go together`;
}

function modelFor(
  story: Story,
  quantities: readonly Quantity[],
  known: readonly Amount[],
  other: readonly (Amount | null)[],
  label: string,
): Model {
  const model = new Model(story, 'Variation', 'never');
  const constant = model.unknown('the constant of variation', 'positive', 'k');
  const like = known[other.indexOf(null)] as Amount;
  const asked = model.unknown(label, 'positive', other[0] ? 'x' : 'y');
  const valuesOf = (amounts: readonly (Amount | null)[]): Expression[] =>
    amounts.map((amount) => (amount ? model.take(amount) : asked));
  model.equate(...sidesOf(quantities, valuesOf(known), constant), reasonFor(quantities));
  model.equate(
    ...sidesOf(quantities, valuesOf(other), constant),
    'The same constant holds for the new values',
  );
  model.asked.push({
    tree: asked,
    label,
    unit: label.startsWith('the number of') && !like.unit ? undefined : unitOf(story, like),
    per: like.per,
  });
  model.mixesTimes = true;
  model.placeSentences(`${VARIES} / equation|formula`);
  return model;
}

/** The c of "the number of calories, c, burned". */
function letterOf({ text }: Story, { words }: Quantity): Expression {
  const [, letter] =
    /[,(] ?([A-Za-z])(?: ?[,)]|$)/.exec(text.slice(words[0]?.start, words.at(-1)?.end)) ?? [];
  return variable(letter ?? misread(words));
}

/** "Write the equation that relates c and t", in the story's own letters. */
function equationModel(story: Story, quantities: readonly Quantity[], known: readonly Amount[]): Model {
  need(known.every(({ conversion }) => !conversion));
  const model = new Model(story, 'Variation');
  const label = 'the constant of variation';
  const constant = model.unknown(label, 'positive', 'k');
  model.equate(
    ...sidesOf(
      quantities,
      known.map((amount) => model.take(amount)),
      constant,
    ),
    reasonFor(quantities),
  );
  model.asked.push({ tree: constant, label });
  const letters = quantities.map((quantity) => letterOf(story, quantity));
  model.conclusion = ([value = constant]) => {
    const [subject, formula] = sidesOf(quantities, letters, everydayConstant(value));
    return `The equation is ${print(relation(subject, '=', formula))}.`;
  };
  model.mixesTimes = true;
  model.placeSentences(`${VARIES} / equation|formula`);
  return model;
}

function everydayConstant(value: Expression): Expression {
  const rational = numberValue(value);
  return rational ? numberTree(rational, true) : value;
}

/** Those within a point of the best, the best first. */
function likeliest<Item extends { score: number }>(readings: readonly Item[]): Item[] {
  const best = Math.max(...readings.map(({ score }) => score));
  need(Number.isFinite(best));
  return readings.filter(({ score }) => score >= best - 1).sort((a, b) => b.score - a.score);
}

/** Direct, inverse and joint variation. Each likely way to tell the numbers apart is a reading, and all must agree. */
export function variationProblem(story: Story): Model[] | null {
  const { words, sentences, questions } = story;
  const sentence = sentences.find((each) => has(each, VARIES));
  if (!sentence) return null;
  const quantities = quantitiesIn(sentence, find(sentence, VARIES) ?? misread());
  const amounts = amountsIn(words).filter(({ start }) => story.text[start - 1] !== '^');
  const count = quantities.length;
  need(
    count > 1 && count < 5 && !has(words, CHANGES) && !amounts.some((amount) => sentence.includes(amount)),
  );
  const cuesFor = (values: readonly (Amount | null)[]): number =>
    values.reduce(
      (score, amount, at) => score + (amount ? cueFor(story, amount, quantities[at] as Quantity) : 0),
      0,
    );
  if (has(words, 'equation|formula')) {
    need(amounts.length === count && has(sentences.at(-1) ?? [], 'write|find the|an|a equation|formula'));
    const readings = arrangements(amounts).map((known) => ({ known, score: cuesFor(known) }));
    return likeliest(readings).map(({ known }) => equationModel(story, quantities, known));
  }

  const [question, another] = questions.filter(
    (each) => sentences.indexOf(each.sentence) > sentences.indexOf(sentence),
  );
  need(question && !another && amounts.length === 2 * count - 1);
  // The new values are those of the question, or else the last.
  const inQuestion = amounts.filter((amount) => question.words.includes(amount));
  const others = inQuestion.length === count - 1 ? inQuestion : amounts.slice(count);
  const readings = arrangements(amounts.filter((amount) => !others.includes(amount))).flatMap((known) =>
    arrangements([null, ...others]).map((other) => {
      const alike = other.reduce(
        (score, amount, at) => score + (amount ? likeness(story, known[at] as Amount, amount) : 0),
        0,
      );
      const isAsked = isOn(find(question.words, 'VERB on _'), quantities[other.indexOf(null)]?.words ?? []);
      return { known, other, score: cuesFor(known) + cuesFor(other) + alike + 3 * Number(isAsked) };
    }),
  );
  const likely = likeliest(readings);
  const [asked, rival] = new Set(likely.map(({ other }) => quantities[other.indexOf(null)]));
  return likely.map(({ known, other }) =>
    modelFor(story, quantities, known, other, asked && !rival ? labelOf(asked) : 'the answer'),
  );
}
