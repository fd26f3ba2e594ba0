import { Model, plus, stated, times } from '../model';
import { need, only, Story, type Mention } from '../reading/story';
import { keysOf } from '../reading/vocabulary';

interface Bundle {
  readonly counts: readonly Mention[];
  readonly total: Mention;
}

/** The thing that a number counts: "cups of rice" in "3 cups of rice cost $6". */
function thingAfter({ unit, after }: Mention): string {
  const [words = ''] = after.split(
    /,| (?:and|is|was|are|were|for|at|costs?|contains?|ha(?:ve|s)|weighs?|totals?|together|c[ao]me)\b/,
  );
  return `${unit}${words}`.trim();
}

function bundleOf(mentions: readonly Mention[]): Bundle {
  const joined = mentions.findIndex(({ after }) => / and $/.test(after));
  const counts = mentions.slice(joined, joined + 2);
  need(joined >= 0 && counts.length === 2 && counts.every(({ unit }) => unit !== '$' && unit !== '%'));
  return { counts, total: only(mentions.filter((mention) => !counts.includes(mention))) };
}

/** "2 pens and 3 pads cost $13. 5 pens and 2 pads cost $16. Find the cost of each." */
export function twoBundles(text: string): Model {
  const story = new Story(text);
  const numbers = story.take();
  need(numbers.length === 6);
  const first = bundleOf(numbers.slice(0, 3));
  const second = bundleOf(numbers.slice(3));
  const { unit } = first.total;
  need(
    unit === second.total.unit &&
      (unit === '$' ? /\b(?:cost|price|how much)/ : new RegExp(`\\bhow many ${unit || '$^'}\\b`)).test(
        story.question,
      ),
  );
  need([first, second].every(({ total }) => !/^ (?:each|per|apiece|an? )/.test(total.after)));

  const model = new Model('System of equations');
  const names = first.counts.map(thingAfter);
  const things = names.map((name, index) => {
    const keys = keysOf(name).filter((key) => !keysOf(names[1 - index] ?? '').includes(key));
    const label = `the ${unit === '$' ? 'cost of' : 'amount in'} each of the ${name}`;
    return {
      keys,
      quantity: model.quantity(keys[keys.length - 1]?.charAt(0) ?? 'x', label, unit, 'positive'),
    };
  });
  const namedIn = (words: string): typeof things =>
    things.filter(({ keys }) => keys.length > 0 && keys.every((key) => keysOf(words).includes(key)));
  for (const { counts, total } of [first, second]) {
    const parts = counts.map((count) => ({ count, thing: only(namedIn(thingAfter(count))) }));
    need(parts[0]?.thing !== parts[1]?.thing);
    const listed = counts.map((count) => `${count.digits} ${thingAfter(count)}`).join(' and ');
    model.fact(
      plus(...parts.map(({ count, thing }) => times(stated(count), thing.quantity.tree))),
      stated(total),
      `${listed} come to ${total.digits}`,
    );
  }

  // "A pen and a pad" may be asked for together, and "the pens" as a lot.
  need(
    /\b(?:each|one|an?|per)\b/.test(story.question) &&
      !/\b(?:total|together|altogether|both)\b|\b(?:do|would|will)\b.* and /.test(story.question),
  );
  const asked = namedIn(story.question);
  model.asked = (asked.length === 0 && /\beach\b/.test(story.question) ? things : asked).map(
    ({ quantity }) => quantity,
  );
  story.finish(
    'total together altogether each per one spent spends next later last same another first second',
  );
  return model;
}
