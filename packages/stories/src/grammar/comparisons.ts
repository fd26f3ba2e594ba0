import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, isAmount, type Words } from '../english/token';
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

const MULTIPLE = `( # times? as many|much|ADJ|ADV / # times ${MORE} / # times|of DET|PRON|NOUN|that / half the time / double|triple DET|PRON / the same number|amount of / as many|much )`;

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
    return has(rest, 'as') && !has(rest, '^ time') && !has(rest, 'as possible|PRON can|could?  $')
      ? found
      : undefined;
  if (has(found, `as|${MORE}`)) return found;
  if (has(found, 'half the time')) return found.slice(0, 1);
  const isStated = isAfterStep
    ? found[0] === words[0]
    : has(before(words, found[0]), 'be|cost|have|earn|weigh|need|equal|having ADV? $') ||
      has(rest, '^ number|amount|long|time');
  const isPart =
    found[1]?.word === 'of' &&
    (found[0]?.value?.isInteger() || (!isAfterStep && !has(before(words, found[0]), 'be $')));
  return isStated && !isPart && !has(found, 'times a|an|each|per|every') ? found.slice(0, -1) : undefined;
}

/** "Exceeds it by 5", "is dearer than it by 5", and "they differ by 5", which names no side. */
function gapIn(clause: Clause): Comparison | null {
  const { words } = clause;
  const link = find(words, `( exceed / ${MORE}|${LESS} ADJ? than )`);
  const gap = find(link ? after(words, link.at(-1)) : words, link ? '^ _+ by #' : 'differ|differing by #');
  const step = gap?.at(-1);
  if (!gap || !isAmount(step) || amountsIn(gap).length > 1 || has(before(words, link?.[0]), '# NOUN? $'))
    return null;
  const [left, right] = link ? [before(words, link[0]), gap.slice(0, -2)] : [[], []];
  const of = (other: Expression): Expression =>
    (has(link ?? [], LESS) ? minus : plus)(
      other,
      step.unit?.dimension === 'percent' ? times(step.tree, other) : step.tree,
    );
  return { clause, left, inner: [], right, words: [...(link ?? gap.slice(0, 1)), step], step, of };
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
    clause.isQuestion ? [] : (gapIn(clause) ?? comparisonIn(clause) ?? []),
  );
  for (const { words } of comparisons) model.place(words);
  return comparisons;
}
