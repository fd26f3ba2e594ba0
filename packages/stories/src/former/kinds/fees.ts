import { Model, plus, stated, times } from '../model';
import { need, only, Story } from '../reading/story';
import { keysOf, relationWordsIn, stem, unitAt } from '../reading/vocabulary';
import { atMostOne, known } from './roles';

const PER =
  /^ (?:per|an?|for (?:each|every)|each) ([a-z]+)(?: (?:driven|traveled|worked|of [a-z]+))?(?:,? (?:plus|and)(?: an?)? )?$/;
const OF_ANY_SERVICE =
  /^(?:total|all|bill|cost|fare|charged?|pay|paid|spen[dt]|came|ride|rode|trip|journey|job|repair|work(?:ed)?|rent(?:ed|al)?|travel(?:l?ed)?|drive|drove|driven|go|take|took|membership|customer)$/;
const FEE = String.raw`(?:[a-z-]+ ){0,2}(?:fee|charge|rate)`;

/** "A taxi charges $3 plus $2 per mile", with the number of miles or the whole cost unknown. */
export function feeAndRate(text: string): Model {
  const story = new Story(text.replace(/\bone-time\b/g, 'flat'));
  const rate = only(story.take(({ unit, after }) => unit === '$' && PER.test(after)));
  const [, per = ''] = PER.exec(rate.after) ?? [];
  const fee = only(story.take(({ unit, clause }) => unit === '$' && clause === rate.clause));
  need(/\b(?:charges?|costs?)\b/.test(rate.clause.text) && !rate.clause.isQuestion);
  need(new RegExp(`^(?: ${FEE}| to (?:join|rent|enter))?(?:,? (?:plus|and) )?$`).test(fee.after));
  // A fee that comes round again is no single one.
  need(!/ly\b|\bannual|\bdeposit/.test(rate.clause.text));
  const isCount = (unit: string, after: string): boolean =>
    stem(unit || (after.split(' ')[1] ?? '')) === stem(per);
  const count = atMostOne(story.take(({ unit, after }) => isCount(unit, after)));
  const total = atMostOne(
    story.take(
      ({ unit, before, after }) =>
        unit === '$' &&
        /^(?: in (?:all|total))?$/.test(after) &&
        /\b(?:(?:bill|cost|fare|charge|total) (?:is|was|came to)|costs?|paid|pays|spent|was charged)(?: a total of)? $/.test(
          before,
        ),
    ),
  );
  const { question } = story;
  need(
    count === undefined
      ? new RegExp(`^(?:for )?how many ${stem(per)}e?s\\b`).test(question)
      : /^(?:how much|(?:what|find)\b.* (?:cost|bill|fare|charge))\b/.test(question) &&
          keysOf(question).some((key) => /^(?:cost|bill|fare|charged?|pay|spend)$/.test(key)),
  );

  const model = new Model('Linear model');
  const isMeasured = unitAt(` ${per}`).unit !== '';
  const howMany = count
    ? stated(count)
    : model.quantity(per, `the number of ${per}s paid for`, '', isMeasured ? 'positive' : 'count').tree;
  model.fact(
    plus(stated(fee), times(stated(rate), howMany)),
    known(model, total, 'c', 'the total cost', '$'),
    `The total cost is the fixed charge plus the charge for each ${per}`,
  );
  model.asked = model.quantities;
  need(story.statements().every((clause) => [rate, count, total].some((given) => given?.clause === clause)));
  // The rest must be about the same service, for one customer, once.
  for (const { text: words } of story.clauses.filter((clause) => clause !== rate.clause)) {
    const unknown = keysOf(words.replace(/\b[A-Z][a-z]+/g, '')).filter(
      (key) => !keysOf(rate.clause.text).includes(key),
    );
    need(unknown.every((key) => OF_ANY_SERVICE.test(key)) && !/\b(?:and|rides|trips|jobs)\b/.test(words));
  }
  need(story.numbers().length === 0);
  story.use(rate.clause);
  story.finish('total all');
  need(relationWordsIn(rate.clause.text).every((word) => /^(?:plus|per|each|every|fee)$/.test(word)));
  return model;
}
