import { fraction, type Expression } from '@algebra-photo-solver/notation';
import { amount, Model, plus, stated } from '../model';
import { grammar } from '../reading/grammar';
import { misread, need, NUMBER, only, Story } from '../reading/story';
import { relationWordsIn, unitsAskedIn } from '../reading/vocabulary';

const WHO = "(?<who>(?:[a-z']+ ){0,2}?[a-z']+)";
const JOB = "(?<job>[a-z' ]+?)";
const TIME = `${NUMBER} (?:hours?|minutes?|days?)`;
const TOLD = [
  `${WHO} (?:can|could) ${JOB} in ${TIME}`,
  `it takes ${WHO} ${TIME}(?: to ${JOB})?`,
  `${WHO} (?:takes|needs) ${TIME}(?: to ${JOB})?`,
].map(grammar);
const askedIn = grammar(
  `how (?:long|many [a-z]+) (?:will|would|does|did|should) it take(?: ${WHO})??(?: to ${JOB})?`,
);
const TOGETHER =
  /,? ?\b(?:(?:if|when|with) (?:they work together|both [a-z]+ (?:are )?(?:open|used|on|working|running))|(?:working )?together)\b,? ?/;
/** Jobs that two can split between them, unlike a walk to town. */
const SHARED_JOBS =
  /^(?:finish|complete|paint|mow|weed|rake|shovel|dig|plant|harvest|clean|wash|fill|build|assemble|tile|type|print|copy|deliver|pack|sort|stack|unload)$/;
const ALONE = / ?\b(?:(?:working )?alone|by (?:him|her|it)self)\b,? ?/;

interface Effort {
  readonly who: string;
  readonly isJoint: boolean;
  readonly job: readonly string[];
}

function effortIn(text: string, forms: typeof TOLD): Effort {
  const plain = text.replace(TOGETHER, ' ').replace(ALONE, ' ').trim();
  const { who = '', job = '' } = forms.map((read) => read(plain)).find(Boolean) ?? misread();
  need(
    relationWordsIn(`${who} ${job}`).every((word) =>
      /^(?:same|one|another|other|both|first|second|larger|smaller)$/.test(word),
    ),
  );
  const isJoint = TOGETHER.test(text) || /^both\b/.test(who);
  need(
    isJoint
      ? /^(?:|they|them|both(?: [a-z]+| of them)?|\w+ and \w+)$/.test(who)
      : !/^(?:they|them)?$/.test(who),
  );
  return {
    who,
    isJoint,
    job: job.replace(/\b(?:an?|the|same|it|do|job|work)\b/g, '').match(/[a-z']+/g) ?? [],
  };
}

/** "Ann can paint a room in 3 hours and Bo in 6", with the time together or one of the times alone unknown. */
export function workingTogether(text: string): Model {
  const story = new Story(
    text
      .replace(/ if (they work together|both )/, ' when $1')
      .replace(/\bIf they work together, h/, 'Together, h'),
  );
  const [first = misread(), second = misread(), extra] = story.numbers();
  need(
    extra === undefined &&
      first.unit === second.unit &&
      unitsAskedIn(story.question).every((unit) => unit === first.unit),
  );
  const told = story
    .statements()
    .flatMap(({ text: words }) => words.toLowerCase().split(/(?<=\d.*),? (?:and|while|but) /));
  const efforts = [...told.map((words) => effortIn(words, TOLD)), effortIn(story.question, [askedIn])];
  const [job = []] = efforts.map((effort) => effort.job);
  need(told.length === 2 && SHARED_JOBS.test(job[0] ?? 'finish') && !story.says(/\b(?:drain|leak|outlet)/));
  need(efforts.every((effort) => ['', job[0], job.join()].includes(effort.job.join())));

  const model = new Model('Work problem');
  const joint = only(efforts.filter(({ isJoint }) => isJoint));
  const [one = misread(), other = misread()] = efforts.filter((effort) => effort !== joint);
  need(
    !joint.who.includes(' and ') ||
      joint.who.split(' and ').sort().join() === [one.who, other.who].sort().join(),
  );
  need(one.who !== other.who && !/^(?:he|him|she|her|it)$/.test(other.who));
  const asked = model.quantity(
    't',
    `the time ${joint === efforts[2] ? 'together' : 'alone'}`,
    first.unit,
    'positive',
  );
  const share = (effort: Effort): Expression =>
    fraction(amount(1), [stated(first), stated(second)][efforts.indexOf(effort)] ?? asked.tree);
  model.fact(
    plus(share(one), share(other)),
    share(joint),
    `In one ${first.unit.slice(0, -1)} each does a part of the job, and together they do the sum of those parts`,
  );
  model.asked = [asked];
  return model;
}
