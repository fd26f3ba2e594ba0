import type { Expression } from '@algebra-photo-solver/notation';
import { Model, stated } from '../model';
import { OPERATIONS, readPhrase, type Nouns } from '../reading/phrases';
import { misread, need, NUMBER, valueOf } from '../reading/story';

const IT = '(?:it|a number|(?:the|my|this|that) (?:number|result|answer|sum|product))';
const TRICK = new RegExp(
  "^(?:(?:i|[a-z]+) (?:am thinking|is thinking|thinks?|thought) of a number[.,]? |i'm thinking of a number\\. |(?=.*\\ba number\\b))(.+?)[.,]? " +
    `(?:and )?(?:the (?:result|answer) is|(?:my|his|her) answer is|(?:i|you|he|she) gets?) (${NUMBER})\\. ` +
    '(?:what (?:is|was)|find) (?:the|my|his|her) (?:original )?number[.?]?$',
);

/** Each way to tell of one step, with its operation. "Double" has become "2 times" by now. */
const STEPS: readonly (readonly [RegExp, string])[] = Object.entries({
  plus: `adds? (#)(?: to ${IT})?|(#) is added(?: to ${IT})?|increase[sd]?(?: ${IT})? by (#)`,
  minus: `(?:subtracts?|takes? away) (#)(?: from ${IT})?|(#) is subtracted(?: from ${IT})?|decrease[sd]?(?: ${IT})? by (#)`,
  times: `multipl(?:y|ies|ied)(?: ${IT})? by (#)|(#) times ${IT}`,
  'divided by': `divide[sd]?(?: ${IT})? by (#)`,
}).map(([operation, words]) => [new RegExp(`^(?:${words.replace(/#/g, NUMBER)})$`), operation]);

const NO_NOUNS: Nouns = { one: () => null };

/** "I think of a number, multiply it by 3 and add 4. The result is 19." */
export function stepsOnANumber(text: string): Model {
  const [, told = misread(), result = ''] = TRICK.exec(text.toLowerCase()) ?? [];
  const steps = told
    .replace(/\bdouble[sd](?: it)?\b/g, 'multiplied by 2')
    .replace(/\btriple[sd](?: it)?\b/g, 'multiplied by 3')
    .split(/[.,]? (?:and then|and|then) |[.,] /)
    .map((step) => step.replace(new RegExp(`^(?:(?:if|when|then|i|you|he|she) )*(?:${IT} is )?`), ''));
  // After the first step, "the number" could be the one thought of or the one reached.
  need(steps.length > 1 && steps.slice(1).every((step) => !/\bnumber\b/.test(step)));
  need(!/[.,] (?:then )?(?:an?|the|my) number is|and (?:then )?(?:an?|the|my) number is/.test(told));

  const model = new Model('Number problem');
  const unknown = model.quantity('n', 'the number', '', 'any');
  const reached = steps.reduce((sofar: Expression, step) => {
    const [pattern, operation = ''] = STEPS.find(([each]) => each.test(step)) ?? misread();
    const operand = readPhrase(pattern.exec(step)?.slice(1).find(Boolean) ?? '', NO_NOUNS);
    return (operand && OPERATIONS[operation]?.(sofar, operand)) ?? misread();
  }, unknown.tree);
  model.fact(
    reached,
    stated({ value: valueOf(result), digits: result, unit: '' }),
    'Do each step to the result of the one before',
  );
  model.asked = [unknown];
  return model;
}
