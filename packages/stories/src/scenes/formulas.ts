import { substitute } from '@algebra-photo-solver/algebra/toolkit';
import { parse, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import { after, amountsIn, before, type Token, type Words } from '../english/token';
import { type Unit, unitNamed } from '../english/units';
import type { Story } from '../grammar/clauses';
import { askedPhrase, keysOf, nounPhrase, textOf } from '../grammar/nouns';
import { find, has, without } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';
import { ZERO } from '../trees';

/** A letter of the formula, and the words that say what it stands for. */
interface Letter {
  readonly name: string;
  readonly meaning: Words;
  readonly unit: Unit | undefined;
}

const FORMULA = /\b[a-z](?:\([a-z]\))? ?=(?:[^a-z,?\n]|(?<![a-z]|\. )[a-z](?![a-z]))+/i;
const BY_DIMENSION: Readonly<Record<string, string>> = {
  time: '( when / how long )',
  length: 'how high|far',
  money: 'cost|much',
};

/** "The height h in feet", "where t is the time in seconds", "after t seconds" */
function letterIn(words: Words, name: string): Letter {
  const uses = words.filter(({ word }) => word === name.toLowerCase());
  const meaning = uses.flatMap((use) => {
    const explained =
      find(after(words, use), '^ ( be|represent ( DET|NOUN|ADJ|ADP|VERB )+ / ,? in? NOUN )') ?? [];
    return [...(find(before(words, use), 'NOUN ,? $') ?? []), ...explained];
  });
  if (name === 'h' && meaning.length === 0) meaning.push(...(find(words, 'height') ?? []));
  return { name, meaning, unit: meaning.map((token) => token.unit ?? unitNamed(token.word)).find(Boolean) };
}

/** A story that gives its own formula, and values for all of its letters but one. */
export function formulaProblem(story: Story): Model | null {
  const written = FORMULA.exec(story.text)?.[0].replace(/[.,\s]+$/, '');
  const parsed = written ? parse(written.replace(/^(\w)\(\w\)(?= *=)/, '$1')) : undefined;
  if (
    !written ||
    story.words.filter(({ word }) => word.length > 2).length < 8 ||
    !parsed?.ok ||
    parsed.tree.kind !== 'relation'
  )
    return null;
  const start = story.text.indexOf(written);
  const isInside = (token: Token): boolean => token.start >= start && token.start < start + written.length;
  const words = story.words.filter((token) => !isInside(token));
  const model = new Model(story, 'Using a formula', 'never');
  model.place(story.words.filter(isInside));
  model.accept('=');
  const letters = variablesOf(parsed.tree).map((name) => letterIn(words, name));
  // A story says what its letters stand for; an exercise on functions does not.
  if (
    letters.some(
      ({ meaning }) => meaning.length === 0 || has(meaning, 'function|domain|equation|given|graph|line'),
    ) ||
    /[<>≤≥]|=.*=|\b(sin|cos|tan)\b/.test(story.text)
  )
    return null;
  const isNamedBy = (part: Words, { meaning }: Letter): boolean =>
    keysOf(part).some((key) => keysOf(meaning).includes(key));
  const given = new Map(
    amountsIn(words).map((amount) => {
      const byUnit = letters.filter(({ unit }) => unit && unit === amount.unit);
      const byName = letters.filter((letter) =>
        isNamedBy([...before(words, amount).slice(-3), ...nounPhrase(after(words, amount))], letter),
      );
      need(!amount.conversion && !amount.per, [amount]);
      return [
        only(byUnit.length === 1 ? byUnit : byName.filter(({ unit }) => !unit || !amount.unit), [amount]),
        model.take(amount),
      ];
    }),
  );
  // "A second after it bounces" is not counted from the formula's start.
  const isFromLater =
    has(words, '#time after|before') &&
    !has(words, '#time after _* throw|thrown|launch|kick|drop|fire|release|start');
  need(given.size === amountsIn(words).length && !isFromLater);
  const question = only(story.questions.length > 0 ? story.questions : story.clauses.slice(-1));
  const height = letters.find(({ unit, meaning }) => unit?.dimension === 'length' || has(meaning, 'height'));
  if (height && has(question.sentence, 'hit|reach|strike|touch the ground')) given.set(height, ZERO);
  const asked = only(
    letters.filter((letter) => !given.has(letter)),
    question.words,
  );
  const phrase = [...askedPhrase(question), ...question.sentence.slice(0, 2)];
  const isAsked =
    isNamedBy(phrase, asked) ||
    has(question.sentence, BY_DIMENSION[asked.unit?.dimension ?? ''] ?? asked.name.toLowerCase());
  need(isAsked || phrase.some(({ unit }) => unit && unit === asked.unit), question.words);
  const labelOf = ({ name, meaning, unit }: Letter): string => {
    if (unit?.dimension === 'time') return 'the time';
    const noun = without(meaning, '@time|@length|@money|be|represent').filter(
      (token) => token.tag === 'NOUN' && !unitNamed(token.word),
    );
    return noun.length > 0 ? `the ${textOf(noun.slice(0, 1))}` : `the value of ${name}`;
  };
  const tree = model.unknown(
    labelOf(asked),
    asked.unit?.dimension === 'time' && height ? 'positive' : 'any',
    asked.name,
  );
  const values = Object.fromEntries([
    [asked.name, tree],
    ...[...given].map(([{ name }, value]) => [name, value]),
  ]);
  model.facts.push({
    relation: substitute(parsed.tree as Relation, values),
    source: `Put what is given into ${written}`,
  });
  model.asked.push({ tree, label: labelOf(asked), unit: asked.unit });
  for (const { meaning } of letters) model.place(meaning);
  model.accept('ground|hit');
  return model;
}
