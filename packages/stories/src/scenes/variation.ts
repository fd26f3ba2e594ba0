import { variationFormula } from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, power, root } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, splitAt, type Words } from '../english/token';
import type { Unit } from '../english/units';
import type { Story } from '../grammar/clauses';
import { countedIn, keyOf, keysOf, textOf } from '../grammar/nouns';
import { find, has, keyFor, without } from '../grammar/pattern';
import { misread, need } from '../misread';
import { type Asked, Model } from '../model';
import { whole } from '../trees';

/** One of the things that vary, and the power of it that counts. */
interface Quantity {
  readonly words: Words;
  readonly isInverse: boolean;
  raised(value: Expression): Expression;
}

const WAY = 'directly|inversely|jointly';
const VARIES = `( vary|varies ${WAY}? as|with / be? ${WAY}? proportional to )`;
const WAYS = ['direct variation multiplies a constant k', 'inverse variation divides a constant k'];
const POWERS = { squareRoot: 'square root of', cubeRoot: 'cube root of', square: '( square of / squared )', cube: '( cube of / cubed )' };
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
const CHANGES = 'not|double|triple|halve|half|twice|more|less|fewer|additional|percent|power|sum|difference|equation|formula|constant|partly';

function quantitiesIn(sentence: Words, verb: Words): Quantity[] {
  let isInverse = has(verb, 'inversely');
  const rest = after(sentence, verb.at(-1));
  const runs = splitAt(without(rest, ', if|when|where|assuming _*'), ({ word }) => word === 'and');
  const factors = runs.map((words): Quantity => {
    isInverse = has(words, WAY) ? has(words, 'inversely') : isInverse;
    const raising = keyFor(words, POWERS);
    return { words, isInverse, raised: raising ? RAISED[raising] : (value) => value };
  });
  const subject = before(sentence, verb[0]);
  need(!keyFor(subject, POWERS), subject);
  return [{ words: subject, isInverse: false, raised: (value) => value }, ...factors];
}

function arrangements<Item>(items: readonly Item[]): Item[][] {
  if (items.length < 2) return [[...items]];
  return items.flatMap((item, at) => arrangements(items.filter((_, other) => other !== at)).map((rest) => [item, ...rest]));
}

function nextKey({ words }: Story, amount: Amount): string {
  const [next] = without(after(words, amount).slice(0, 3), '^ of');
  return next && /^[a-z]/.test(next.word) && !/ADP|CONJ|AUX|PRON|DET/.test(next.tag) ? keyOf(next) : '';
}

/** How strongly the words around a number say that it is this quantity. */
function cueFor(story: Story, amount: Amount, { words }: Quantity): number {
  const head = find(without(words, '( square|cube root? of / the|a number|amount of )'), 'NOUN|VERB+')?.map(keyOf) ?? [];
  const [left, right] = [before(story.words, amount).slice(-4), after(story.words, amount).slice(0, 2)];
  const isNamed = keysOf(find(left, 'NOUN of|be|to $') ?? []).concat(keysOf(find(right, '^ in NOUN') ?? [])).some((key) => head.includes(key));
  const measured = amount.per ? 'speed|rate|velocity|mileage|consumption' : amount.unit && MEASURED[amount.unit.dimension];
  const opening = without(words, '( square|cube root? of )').slice(0, 6);
  const isCounted = words.some((token) => (amount.unit && !amount.per ? token.lemma === amount.unit.one : false) || keyOf(token) === nextKey(story, amount));
  return 3 * Number(isNamed) + 2 * Number(measured !== undefined && has(opening, measured)) + Number(isCounted);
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
  if (amount.unit && /^(?:\^3|³)/.test(rest)) return { one: `cubic ${amount.unit.one}`, many: `cubic ${amount.unit.many}` };
  return amount.unit ?? (nextKey(story, amount) && !/^ (?:cubic|\w+(?: per |\/))/.test(rest) ? countedIn(story, amount) : undefined);
}

function labelOf({ words }: Quantity): string {
  const name = find(without(words, 'square|cube root? of'), '( number|amount of )? NOUN+');
  return name ? `the ${textOf(name)}` : 'the answer';
}

function modelFor(story: Story, quantities: readonly Quantity[], known: readonly Amount[], other: readonly (Amount | null)[], label: string): Model {
  const model = new Model(story, 'Variation');
  const constant = model.unknown('the constant of variation', 'positive', 'k');
  const like = known[other.indexOf(null)] as Amount;
  const asked = model.unknown(label, 'positive', other[0] ? 'x' : 'y');
  const equate = (amounts: readonly (Amount | null)[], reason: string): void => {
    const [subject = asked, ...values] = quantities.map((quantity, at) => quantity.raised(amounts[at] ? model.take(amounts[at]) : asked));
    const side = (isInverse: boolean): Expression[] => values.filter((_, at) => quantities[at + 1]?.isInverse === isInverse);
    model.equate(subject, variationFormula({ above: side(false), below: side(true) }, constant), reason);
  };
  const ways = [...new Set(quantities.slice(1).map(({ isInverse }) => WAYS[Number(isInverse)]))];
  equate(known, `${ways.join(', and ')}, so put in the values that go together`);
  equate(other, 'The same constant holds for the new values');
  model.asked.push({ tree: asked, label, unit: unitOf(story, like), per: like.per });
  model.echoesQuestion = false;
  model.mixesTimes = true;
  model.place(story.words);
  return model;
}

/** Direct, inverse and joint variation. Each best way to tell the numbers apart is a reading, and all must agree. */
export function variationProblem(story: Story): Model[] | null {
  const { words, sentences, questions } = story;
  const sentence = sentences.find((each) => has(each, VARIES));
  if (!sentence) return null;
  const quantities = quantitiesIn(sentence, find(sentence, VARIES) ?? misread());
  const amounts = amountsIn(words).filter(({ start }) => story.text[start - 1] !== '^');
  const count = quantities.length;
  const [question, another] = questions.filter((each) => sentences.indexOf(each.sentence) > sentences.indexOf(sentence));
  need(question && !another && count > 1 && count < 5 && amounts.length === 2 * count - 1 && !has(words, CHANGES) && !amounts.some((amount) => sentence.includes(amount)));
  // The new values are those of the question, or else the last.
  const inQuestion = amounts.filter((amount) => question.words.includes(amount));
  const others = inQuestion.length === count - 1 ? inQuestion : amounts.slice(count);
  const known = amounts.filter((amount) => !others.includes(amount));
  const readings = arrangements(known).flatMap((first) =>
    arrangements([null, ...others]).map((second) => {
      const scores = quantities.map((quantity, at) => {
        const [a, b] = [first[at] as Amount, second[at]];
        return cueFor(story, a, quantity) + (b ? cueFor(story, b, quantity) + likeness(story, a, b) : 0);
      });
      return { first, second, score: scores.reduce((a, b) => a + b) };
    }),
  );
  const best = Math.max(...readings.map(({ score }) => score));
  need(Number.isFinite(best));
  const likely = readings.filter(({ score }) => score >= best - 1).sort((a, b) => b.score - a.score);
  const [asked, rival] = new Set(likely.map(({ second }) => quantities[second.indexOf(null)]));
  return likely.map(({ first, second }) => modelFor(story, quantities, first, second, asked && !rival ? labelOf(asked) : 'the answer'));
}
