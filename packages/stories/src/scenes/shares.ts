import { after, type Amount, amountsIn, before, isIn, type Words } from '../english/token';
import { VERBS } from '../english/vocabulary';
import { clauseOf, type Story } from '../grammar/clauses';
import {
  areOpposite,
  askedPhrase,
  contentOf,
  countedIn,
  keyFrom,
  keysOf,
  kindOf,
  nounPhrase,
  textOf,
} from '../grammar/nouns';
import { has, without } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';
import { minus, ONE, over, times } from '../trees';
import { WHEN } from './tally/description';

const isShare = ({ unit, value }: Amount): boolean =>
  unit ? unit.dimension === 'percent' : value.toNumber() < 1;

/** "3 out of 5 pupils walk. How many of 400 pupils walk?" */
export function sampleProblem(story: Story): Model | null {
  const { words, asking } = story;
  const model = new Model(story, 'Proportion');
  const [first, second, all, extra] = model.openAmounts();
  if (!first || !second || !all || extra || !has(words, '( # NOUN? out of every? # / sample )')) return null;
  const [part, sample] = [first, second].sort((a, b) => a.value.compare(b.value)) as [Amount, Amount];
  const { sentence, words: said } = clauseOf(story, part);
  const kind = kindOf(story, sample);
  const marks = keysOf(after(said, part)).filter((key) => key !== keyFrom(kind));
  const isMarked = (phrase: Words): boolean => marks.every((key) => keysOf(phrase).includes(key));
  const ofAll = asking.includes(all) ? nounPhrase(after(asking, all)) : clauseOf(story, all).words;
  need(
    sentence.includes(sample) &&
      !sentence.includes(all) &&
      kindOf(story, all) === kind &&
      has(asking, 'how many') &&
      isMarked(asking) &&
      !isMarked(ofAll),
    asking,
  );
  model.accept('every', sentence);
  const estimate = times(over(model.take(part), model.take(sample)), model.take(all));
  return model.answer(
    { label: 'the number to expect', unit: countedIn(story, all) },
    estimate,
    'The same share holds for all of them',
    'n',
  );
}

/** Shares of a whole are spent, perhaps in turn, and so much is left. What was the whole? */
export function remainderProblem(story: Story): Model | null {
  const { words, asking } = story;
  const amounts = amountsIn(words);
  const [shares, left] = [amounts.slice(0, -1), amounts.at(-1)];
  if (!left || isShare(left) || shares.length === 0 || !shares.every(isShare)) return null;
  if (
    !has(clauseOf(story, left).words, '( # NOUN* be? left|remain|remaining / left with # )') ||
    !has(asking, `have|be _* ${WHEN.start}`)
  )
    return null;
  const model = new Model(story, 'Part and whole');
  const label = 'the amount at the start';
  const whole = model.unknown(label, left.unit ? 'positive' : 'count');
  const stuff = kindOf(story, left);
  const owner = textOf(clauseOf(story, amounts[0] as Amount).subject);
  const isOwn = (amount: Amount): boolean =>
    [owner, 'he', 'she', 'there'].includes(textOf(clauseOf(story, amount).subject)) &&
    amountsIn(clauseOf(story, amount).words).length === 1;
  const rest = shares.reduce((held, share) => {
    const { verb, words: said } = clauseOf(story, share);
    const source = after(said, share);
    const isOfRest = model.accept('^ of ( the rest|remainder|remaining / what be? left|remain )', source);
    const isOfWhole =
      !has(source, '^ of') ||
      has(source, `^ of ( it|them / DET|PRON ${stuff}|salary|income|savings|allowance )`);
    need(
      isIn(VERBS.loss, verb) &&
        isOwn(share) &&
        isOwn(left) &&
        (isOfRest || (isOfWhole && (held === whole || !has(said, 'then|later|next')))),
      said,
    );
    return minus(held, times(model.take(share), isOfRest ? held : whole));
  }, whole);
  model.equate(rest, model.take(left), 'What is left is the whole less the parts that went');
  model.asked.push({ tree: whole, label, unit: countedIn(story, left) });
  return model;
}

/** A part, and what share of the whole it is: "$60, which is 75% of the price". What is the whole? */
export function shareProblem(story: Story): Model | null {
  const model = new Model(story, 'Part and whole');
  const amounts = model.openAmounts();

  const [share, part] = [amounts.find(isShare), amounts.find((amount) => !isShare(amount))];
  if (amounts.length !== 2 || !share || !part || story.questions.length === 0) return null;
  const [said, told] = [clauseOf(story, share).words, clauseOf(story, part).words];
  const wholeName = contentOf(nounPhrase(without(after(said, share), '^ of DET|PRON?')));
  const question = only(story.questions);
  if (
    !has(after(said, share), '^ of') ||
    wholeName.length === 0 ||
    has(story.words, 'left|remain|rest|remaining|now')
  )
    return null;

  const own = (words: Words, others: Words): string[] =>
    keysOf(without(words, 'goes|go|spend|pay')).filter((key) => !keysOf(others).includes(key));
  const partKeys = own(after(said, share), wholeName);
  const isSame = has(before(said, share), '( this|that|which be / represent ) $');
  const isNamed = partKeys.length > 0 && partKeys.every((key) => keysOf(told).includes(key));
  const isOpposite = areOpposite(partKeys, keysOf(after(told, part)));
  const asked = keysOf(without(question.words, 'total'));
  const isWholeAsked =
    keysOf(wholeName.slice(-1)).every((key) => asked.includes(key)) &&
    !partKeys.some((key) => asked.includes(key));
  if (!isWholeAsked || said === told || !(isSame || isNamed || isOpposite)) return null;
  // Whatever else the question names must be how the part is counted, or where it all is.
  const extra = own(askedPhrase(question), wholeName).filter(
    (key) => !keysOf(story.words.filter((token) => !question.words.includes(token))).includes(key),
  );
  need(
    isSame
      ? extra.every((key) => /^(pric|cost|original|month|week|year)/.test(key))
      : !own(told, [...wholeName, ...before(said, share)]).some(
          (key) => !partKeys.includes(key) && isOpposite && asked.includes(key),
        ),
    question.words,
  );

  const label = part.unit ? `the ${textOf(wholeName.slice(-1))}` : 'the number in all';
  const whole = model.unknown(label, part.unit ? 'positive' : 'count');
  model.equate(
    times(isOpposite && !isNamed ? minus(ONE, model.take(share)) : model.take(share), whole),
    model.take(part),
    said,
  );
  model.asked.push({ tree: whole, label, unit: countedIn(story, part) });
  model.accept('( each|per|every @time / monthly|weekly|annual )');
  return model;
}
