import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, type Words } from '../english/token';
import type { Model } from '../model';
import type { Clause } from './clauses';
import { minus, plus, times, whole } from '../trees';
import { find, has } from './pattern';
import { LESS, MORE } from './phrases';

/** "He has | 3 more | dimes | than twice | the nickels": the words on each side, and how the left follows from the right. */
export interface Comparison {
  readonly clause: Clause;
  readonly left: Words;
  /** What stands between "more" and "than", or between "as many" and "as". */
  readonly inner: Words;
  /** Empty in "it weighs 7 pounds less". */
  readonly right: Words;
  /** The comparing words and their numbers. */
  readonly words: Words;
  readonly step: Amount | undefined;
  readonly of: (right: Expression) => Expression;
}

const MULTIPLE = `( # times? as many|much|ADJ|ADV / # times ${MORE} / # times|of DET|PRON|NOUN / double|triple DET|PRON / the same number|amount of / as many|much )`;

/** Without "than", "5 more" is a gain, but "5 fewer" and "5 mph slower" still compare. */
function stepIn(words: Words): Words | undefined {
  const step = find(words, `# ( NOUN ( per|a|an NOUN )? )? ${MORE}|${LESS}`);
  if (!step || has(step, 'times')) return undefined;
  const rest = after(words, step.at(-1));
  return has(rest, 'than') ||
    has(step, 'fewer|less') ||
    (!has(step, 'more|large') && !has(rest, '^ NOUN|ADJ'))
    ? step
    : undefined;
}

/** A multiple says "as" or "than", or follows "is": "ate 1/2 of the pears" takes a part, and compares nothing. */
function multipleIn(words: Words, isAfterStep: boolean): Words | undefined {
  const found = find(words, MULTIPLE);
  if (!found) return undefined;
  const rest = after(words, found.at(-1));
  if (has(found, '^ the|as'))
    return has(rest, 'as') && !has(rest, 'as possible|PRON can|could?  $') ? found : undefined;
  if (has(found, `as|${MORE}`)) return found;
  const isStated = isAfterStep
    ? found[0] === words[0]
    : has(before(words, found[0]), 'be|cost|have|earn|weigh|need|equal|having ADV? $') ||
      has(rest, '^ number|amount');
  const isPart =
    found[1]?.word === 'of' &&
    (found[0]?.value?.isInteger() || (!isAfterStep && !has(before(words, found[0]), 'be $')));
  return isStated && !isPart && !has(found, 'times a|an|each|per|every') ? found.slice(0, -1) : undefined;
}

function comparisonIn(clause: Clause): Comparison | null {
  const { words } = clause;
  const stepWords = stepIn(words);
  const afterStep = after(words, stepWords?.at(-1));
  const than = afterStep.find(({ word }) => word === 'than');
  const rest = stepWords ? after(afterStep, than) : words;
  const multiple = multipleIn(rest, stepWords !== undefined);
  const opener = stepWords ?? multiple;
  if (!opener) return null;
  const tail = multiple ? after(rest, multiple.at(-1)) : rest;
  const closer =
    multiple && has(multiple, `as|same|${MORE}`)
      ? tail.find(({ word }) => /^(as|than)$/.test(word))
      : undefined;
  const isOpenEnded = multiple && !closer && has(multiple, 'as');
  const [step] = amountsIn(stepWords ?? []);
  const factor =
    multiple && (multiple[0]?.tree ?? whole(['double', 'triple'].indexOf(multiple[0]?.word ?? '') + 2));
  return {
    clause,
    left: before(words, opener[0]),
    inner: [
      ...(stepWords?.slice(1, -1) ?? []),
      ...(than ? before(afterStep, than) : afterStep),
      ...(isOpenEnded ? tail : before(tail, closer)),
    ],
    right: isOpenEnded ? [] : closer ? after(tail, closer) : tail,
    words: [...(stepWords ?? []), ...(multiple ?? []), ...[than, closer].flatMap((token) => token ?? [])],
    step,
    of(right) {
      const scaled = factor ? times(factor, right) : right;
      if (!step) return scaled;
      const change = step.unit?.dimension === 'percent' ? times(step.tree, scaled) : step.tree;
      return has(stepWords ?? [], LESS) ? minus(scaled, change) : plus(scaled, change);
    },
  };
}

/** The comparisons that a story states, which now have their place. */
export function comparisonsIn(model: Model): Comparison[] {
  const comparisons = model.story.clauses.flatMap((clause) =>
    clause.isQuestion ? [] : (comparisonIn(clause) ?? []),
  );
  for (const { words } of comparisons) model.place(words);
  return comparisons;
}
