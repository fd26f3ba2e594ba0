import { minus, Model, plus, stated, times } from '../model';
import { grammar } from '../reading/grammar';
import { misread, need, NUMBER, Story, type Mention } from '../reading/story';
import { sizeOf } from '../reading/things';
import { keysOf } from '../reading/vocabulary';

const RISE = 'increase|raise|gain|growth|rise';
const FALL = 'decrease|drop|reduction|decline|loss';

/** "The price rose from $15 to $18. Find the percent increase." */
export function percentChange(text: string): Model {
  const story = new Story(text);
  const asks = new RegExp(
    `\\bpercent(?:age)? (?:of )?(?:(${RISE})|(${FALL})|change)\\b|\\bwhat percent(?:age)? did\\b.*\\b(?:(${RISE}|grow)|(${FALL}|fall))\\b`,
  );
  const [, rise, fall, didRise = rise, didFall = fall] = asks.exec(story.question) ?? misread();
  const isYear = ({ unit, digits, before }: Mention): boolean =>
    unit === '' && /^(?:19|20)\d\d$/.test(digits) && /\b(?:in|since|year) $/.test(before);
  const hasYears = story.take(isYear).length > 0;
  const hasSpan =
    story.take(
      ({ unit, before, after }) =>
        /^(?:years|months|weeks|days)$/.test(unit) &&
        (/^ (?:ago|later)/.test(after) || /\b(?:in|over|after|(?:past|last)) $/.test(before)),
    ).length > 0;
  const [first = misread(), second = misread(), extra] = story.take();
  need(
    extra === undefined &&
      first.unit !== '%' &&
      (first.unit === second.unit ||
        (first.unit !== '$' && second.unit !== '$' && [first.unit, second.unit].includes(''))),
  );
  need(
    ![first, second].some(
      ({ before, after }) =>
        new RegExp(
          `\\b(?:by|(?:${RISE}|${FALL}|change) (?:of|was|is)|gained|lost|rose|fell|dropped|increased|decreased|grew|up|down) (?:about )?$`,
        ).test(before) || new RegExp(`^ (?:${RISE}|${FALL})`).test(after),
    ),
  );

  const isFromTo = /\bfrom (?:about )?$/.test(first.before) && /\bto (?:about )?$/.test(second.before);
  need(
    isFromTo ||
      ((didRise ?? didFall) !== undefined &&
        (hasYears ||
          hasSpan ||
          story.says(/\b(?:last|this|next) (?:year|month|week)|\b(?:now|today|originally|later|from)\b/))),
  );
  const [small, large] = first.value.compare(second.value) < 0 ? [first, second] : [second, first];
  const grew = isFromTo ? first === small : didRise !== undefined;
  need(grew ? didFall === undefined : didRise === undefined);

  const model = new Model('Percent change');
  const word = grew ? 'increase' : 'decrease';
  const original = grew ? small : large;
  const rate = model.quantity('p', `the percent ${word}`, '%', 'positive');
  model.fact(
    times(stated(original), rate.tree),
    minus(stated(large), stated(small)),
    `The ${word} is a percent of the original amount, ${original.digits}`,
  );
  model.asked = [rate];
  story.finish(
    'percent percentage increase increased increases decrease decreased decreases reduced change last next later ago after before per each average first one loss then cut',
  );
  return model;
}

/** "18 of the 24 students passed. What percent passed?", and "75% of 24 students passed. How many passed?" */
export function shareOfWhole(text: string): Model {
  const story = new Story(text);
  story.take(({ value, unit, after }) => value.isOne() && unit === '' && /^ serving/.test(after));
  const [first = misread(), second = misread(), extra] = story.take();
  need(extra === undefined);
  need(!/\b(?:this|that|which|it) (?:is|was) $/.test(second.before));
  const rate = [first, second].find(({ unit }) => unit === '%');
  const isPartFirst =
    first.clause === second.clause &&
    /^[a-z ]*\bof (?:the |his |her |their |its )?$/.test(first.after) &&
    first.after.split(' ').length <= 6;
  const isOfWhole = (noun?: string): boolean =>
    noun !== undefined && keysOf(`${first.unit} ${first.after}`)[0] === keysOf(noun)[0];
  const isWholeFirst =
    /^ (?:[a-z]+ )?of (?:them|which|these|those)\b/.test(second.after) ||
    isOfWhole(/^ of (?:the|his|her|its) ([a-z]+)/.exec(second.after)?.[1]) ||
    /\b(?:of (?:which|these|them|those),?) $/.test(second.before) ||
    /^(?:out )?of (?:the |his |her )?$/.test(first.before) ||
    /^in an? [a-z]+ of $/.test(first.before) ||
    /\btotal\b/.test(first.before + first.after);
  need(
    isPartFirst ||
      isWholeFirst ||
      (rate === undefined &&
        (/^ (?:from|are|were|is)\b/.test(second.after) ||
          isOfWhole(/^ ([a-z]+) (?:from|are|were)\b/.exec(second.after)?.[1]))),
  );
  const [part, whole] = isPartFirst ? [first, second] : [second, first];
  need(
    rate === undefined
      ? part.value.compare(whole.value) < 0 && (part.unit === whole.unit || part.unit === '')
      : rate === part,
  );

  // The question must be about the part that the story describes, and bring in nothing new such as the others.
  const { question } = story;
  need(rate === undefined ? /^what percent(?:age)?\b/.test(question) : /^how (?:many|much)\b/.test(question));
  const told = keysOf(
    story
      .statements()
      .map((clause) => clause.text)
      .join(' '),
  );
  const isAmong =
    (keys: readonly string[]) =>
    (key: string): boolean =>
      keys.some((other) => other.slice(0, 4) === key.slice(0, 4));
  const asked = keysOf(question).filter((key) => !/^(?:percent|percentage|total|get|come|money)$/.test(key));
  const described = keysOf(
    isPartFirst ? `${first.before} ${second.after}` : `${second.before} ${second.after}`,
  ).filter((key) => isPartFirst || !keysOf(first.after.split(/,| and /)[0] ?? '').includes(key));
  // In "65% passed the test" it is the verb that marks out the part.
  const [, verb] = /^ ([a-z]+ed) the [a-z]+$/.exec(second.after) ?? [];
  need(
    asked.every(isAmong(told)) &&
      (verb === undefined
        ? isAmong(asked)(described[described.length - 1] ?? '')
        : question.includes(` ${verb}`)) &&
      !/ and /.test(second.after),
  );

  const model = new Model('Percent problem');
  const unknown =
    rate === undefined
      ? model.quantity('p', 'the percent', '%', 'positive')
      : model.quantity('n', 'the amount', whole.unit, whole.unit === '' ? 'count' : 'positive');
  const sides =
    rate === undefined
      ? ([times(stated(whole), unknown.tree), stated(part)] as const)
      : ([unknown.tree, times(stated(rate), stated(whole))] as const);
  model.fact(...sides, 'The part is the percent times the whole');
  model.asked = [unknown];
  story.finish('percent percentage total one each');
  return model;
}

/** "She earns $3000 a month and pays $750 for rent. What percent of her pay goes to rent?" */
export function shareOfIncome(text: string): Model {
  const story = new Story(text);
  const [whole = misread(), part = misread(), extra] = story.take(({ unit }) => unit === '$');
  const [, purpose = misread()] =
    /^what percent(?:age)? of (?:his|her|their) (?:total |monthly |weekly )?(?:pay|income|salary|earnings|paycheck) (?:goes|went|is spent|does \w+ spend) (?:to|on|for|toward) ([a-z ]+)$/.exec(
      story.question,
    ) ?? [];
  const periods = new Set(story.text.match(/\b(?:week|month|year)(?=ly\b|\b)/g));
  need(extra === undefined && periods.size <= 1 && part.value.compare(whole.value) < 0);
  need(
    /\b(?:paid|earns|makes|income|salary)\b/.test(whole.before) &&
      keysOf(purpose).every((key) => keysOf(part.before + part.after).includes(key)),
  );
  const model = new Model('Percent problem');
  const rate = model.quantity('p', 'the percent', '%', 'positive');
  model.fact(times(stated(whole), rate.tree), stated(part), 'The whole times the percent is the part');
  model.asked = [rate];
  story.finish('percent percentage per each total monthly weekly gets spends spent');
  return model;
}

const changedIn = grammar(
  `(?:(?:an?|the) (?<thing>[a-z]+) (?:costs?|has a (?<attribute>[a-z]+) of)|the (?<quantity>[a-z]+) of (?:an?|the) [a-z]+ (?:is|was)) (?<size>${NUMBER})\\. ` +
    `(?:if )?(?:it|(?:the|its) (?<subject>[a-z]+)) (?:is |was )?(?:(?<rises>increase[sd]|rises|rose|grows|grew|(?:goes|went) up)|decrease[sd]|falls|fell|drops|dropped|(?:goes|went) down) by (?<rate>${NUMBER})%[.,] ` +
    '(?:what is|find) (?:the|its) new (?<asked>[a-z]+)[.?]',
);

/** "A bike costs $200. Its price rises by 10%. What is the new price?" */
export function afterPercentChange(text: string): Model {
  const {
    thing,
    attribute,
    quantity,
    size = '',
    subject,
    rises,
    rate = '',
    asked = '',
  } = changedIn(text.toLowerCase()) ?? misread();
  const name = (word: string): string => word.replace(/^cost$/, 'price');
  const changed = name(attribute ?? quantity ?? 'price');
  need(name(asked) === changed && (subject === undefined || subject === thing || name(subject) === changed));
  const model = new Model('Percent change');
  const result = model.quantity('n', `the new ${asked}`, size.includes('$') ? '$' : '', 'positive');
  const old = sizeOf(size);
  model.fact(
    result.tree,
    (rises ? plus : minus)(old, times(sizeOf(rate, '%'), old)),
    `The new ${asked} is the old one ${rises ? 'plus' : 'minus'} ${rate}% of it`,
  );
  model.asked = [result];
  return model;
}
