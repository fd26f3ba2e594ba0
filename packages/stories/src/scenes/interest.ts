import type { Expression } from '@algebra-photo-solver/notation';
import { converted } from '../english/measures';
import { after, type Amount, before, type Words } from '../english/token';
import { unit } from '../english/units';
import { type Story } from '../grammar/clauses';
import { countedIn, stretchOf } from '../grammar/nouns';
import { has, keyFor, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { plus, times, whole } from '../trees';
import { COMPOUND, INTEREST_QUESTIONS } from './growth';

type Role = keyof typeof INTEREST_QUESTIONS;
const LETTERS = { principal: 'P', rate: 'r', time: 't', interest: 'y', amount: 'A' };

function roleOf(amount: Amount, stretch: Words): Role {
  const [left, right] = [before(stretch, amount), after(stretch, amount)];
  if (
    (has(right, '^ in|of? simple? interest') && !has(right, '^ interest rate')) ||
    has(left, '( interest ( earn|pay )? be|of / earn ) $')
  )
    return 'interest';
  return has(
    left,
    '( amount|grow to / save|reach|worth|have|accumulate|become|repay|repaid / pay back / balance of ) $',
  ) && !has(right, '^ to invest|in|into')
    ? 'amount'
    : 'principal';
}

/** Simple interest. */
export function interestProblem(story: Story): Model | null {
  const { words, questions } = story;
  if (!has(words, 'interest|principal|apr') || has(words, COMPOUND) || has(words, 'compound|continuous'))
    return null;
  const model = new Model(story, 'Interest');
  const [percent, otherPercent] = model.openAmounts('percent');
  const spans = model.openAmounts('time');
  const [span, otherSpan] = spans;
  const sums = model.openAmounts().filter((amount) => amount !== percent && !spans.includes(amount));
  need(
    !otherPercent &&
      !otherSpan &&
      !sums.some(({ per }) => per) &&
      (!percent?.per || percent.per.one === 'year'),
  );
  const asked =
    keyFor(without(only(questions).words, '( #percent _* / if _* )'), INTEREST_QUESTIONS) ??
    misread(questions[0]?.words);
  const given: Partial<Record<Role, Expression>> = {
    rate: percent && model.take(percent),
    time: span && model.take(converted(span, unit('year'))),
  };
  model.setAside(span ? [span] : []);
  need(!span || span.unit?.family === 'years');
  for (const sum of sums) {
    const role = roleOf(sum, stretchOf(story, sum, sums));
    const free =
      role === 'amount' && asked === 'amount'
        ? 'principal'
        : role === 'principal' && asked === 'principal'
          ? 'amount'
          : role;
    need(!given[free], [sum]);
    given[free] = model.take(sum);
  }
  const multiple = keyFor(words, { 2: 'double', 3: 'triple' });
  if (multiple && given.principal) given.amount = times(whole(Number(multiple)), given.principal);
  need(
    !given[asked] &&
      !has(questions[0]?.words ?? [], '( interest _* per|each year / first|second|third|last year|month )'),
  );
  const cell = (role: Role): Expression =>
    given[role] ??
    model.unknown(`the ${role === 'amount' ? 'final amount' : role}`, 'positive', LETTERS[role]);
  model.equate(
    cell('interest'),
    times(cell('principal'), cell('rate'), cell('time')),
    'Simple interest is principal × rate × time',
  );
  if (asked === 'amount' || given.amount)
    model.equate(
      cell('amount'),
      plus(cell('principal'), cell('interest')),
      'The interest is added to the principal',
    );
  const [sum] = sums;
  const units = { rate: unit('percent'), time: unit('year') };
  model.asked.push({
    tree: cell(asked),
    label: `the ${asked}`,
    unit: asked in units ? units[asked as 'rate'] : sum && countedIn(story, sum),
  });
  model.accept(
    '( interest|annual|annually|yearly|double|triple|every|increase|decrease / each|per year|annum )',
  );
  return model;
}
