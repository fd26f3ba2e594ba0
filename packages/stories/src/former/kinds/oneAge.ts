import type { Expression } from '@algebra-photo-solver/notation';
import { amount, minus, Model, plus } from '../model';
import { grammar } from '../reading/grammar';
import { readPhrase, type Nouns } from '../reading/phrases';
import { misread, need, only, Story } from '../reading/story';
import { People } from '../stories/people';

const WHEN = /,? ?\b(?:in (\d+) years|(\d+) years from now|(\d+) years ago|now|today)\b,? ?/;
const toldIn = grammar('(?<who>[a-z]+) (?<tense>is|am|was|will be) (?<age>.+)');
const askedIn = grammar('how old (?<tense>is|am|was|will) (?<who>[a-z]+)(?: be)?');
const OWN_AGE = /^(?:(?:he|she|i) (is|am|was|will be)|(?:his|her|my) (?:present |current )?age)(.*)$/;

/** "In 10 years Ann will be three times as old as she is now": one person's age at several times. */
export function oneAge(text: string): Model {
  const story = new Story(text);
  const told = only(story.statements()).text.toLowerCase();
  const model = new Model('Age problem');
  const present = model.quantity('a', 'the present age', 'years', 'positive');
  /** The age at the time that the words name, which the tense must agree with. */
  const ageAt = (when: string, tense: string): Expression => {
    const [said = '', ahead, later = ahead, ago] = WHEN.exec(when) ?? [];
    need(
      said === when &&
        tense.startsWith('w') === (later !== undefined || ago !== undefined) &&
        (tense === 'was') === (ago !== undefined),
    );
    if (ago !== undefined) return minus(present.tree, amount(Number(ago)));
    return later === undefined ? present.tree : plus(present.tree, amount(Number(later)));
  };
  const nouns: Nouns = {
    one(phrase) {
      const [, tense, when] = OWN_AGE.exec(phrase) ?? [];
      // "In 5 years he will be twice his age" does not say at which time.
      if (when === undefined || (phrase.endsWith(' age') && !/present|current/.test(phrase))) return null;
      return ageAt(when, tense ?? (when.includes('ago') ? 'was' : /\d/.test(when) ? 'will' : 'is'));
    },
    acceptsUnit: (unit) => unit === 'years',
  };

  const [opening = ''] = new RegExp(`^(?:${WHEN.source})`).exec(told) ?? [];
  const said = toldIn(told.slice(opening.length)) ?? misread();
  const [closing = ''] =
    new RegExp(`(?<=^\\d+(?: years old)?)(?:${WHEN.source})$`).exec(said.age ?? '') ?? [];
  const age = readPhrase((said.age ?? '').replace(closing, ''), nouns) ?? misread();
  model.fact(ageAt(opening + closing, said.tense ?? ''), age, only(story.statements()).text);

  const [when = ''] = WHEN.exec(story.question) ?? [];
  const asked = askedIn(story.question.replace(when, '')) ?? misread();
  const people = new People();
  need(people.resolve(said.who ?? '') === people.resolve(asked.who ?? ''));
  const wanted = ageAt(when, asked.tense ?? '');
  model.asked = [
    wanted === present.tree ? present : model.quantity('b', 'the age then', 'years', 'positive'),
  ];
  if (wanted !== present.tree)
    model.fact(only(model.asked).tree, wanted, 'Count the years from the present age');
  return model;
}
