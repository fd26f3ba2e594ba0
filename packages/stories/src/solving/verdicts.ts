import {
  approximationOf,
  aside,
  CHOICE_RULES,
  Decline,
  markAnswer,
  nameOf,
  printAnswer,
  type Worked,
} from '@algebra-photo-solver/algebra/toolkit';
import type { Option } from '@algebra-photo-solver/questions';
import { amountsIn } from '../english/token';
import { tokensOf } from '../english/tokens';
import { unitNamed } from '../english/units';

type Verdict = 'right' | 'wrong' | 'unknown';

/** Whether the text gives the answer's numbers in order, exactly or rounded to the places that it shows. */
function verdictOn(text: string, { answer }: Worked): Verdict {
  const values = answer.kind === 'sentence' ? answer.values : [];
  const plain = text.replace(/%/g, '').replace(/\b[a-z] ?=/gi, '');
  const said = amountsIn(tokensOf(plain));
  if (said.length !== values.length || /[-+*×÷^=<>≤≥√π(].*\d|\d[a-z]\b/.test(plain.replace(/(^|\s)-/g, '')))
    return 'unknown';
  const verdicts = said.map((amount, place): Verdict => {
    const { value, unit } = values[place] as (typeof values)[number];
    const wanted = approximationOf(value.exact ?? value.decimal.tree)?.value ?? NaN;
    const measure = unitNamed(unit.replace(/^square | per .*/g, ''));
    if (amount.unit && measure && !amount.unit.many.endsWith(measure.many)) return 'unknown';
    const places = amount.word.split('.')[1]?.length;
    const shown = value.decimal && approximationOf(value.decimal.tree)?.value;
    const gap = Math.abs(amount.value.toNumber() - wanted);
    return gap < (places ? 0.5 * 10 ** -places : 1e-9) || amount.value.toNumber() === shown
      ? 'right'
      : 'wrong';
  });
  if (verdicts.every((verdict) => verdict === 'right')) return 'right';
  // Several numbers may be right in another order.
  return verdicts.includes('unknown') || said.length > 1 ? 'unknown' : 'wrong';
}

export function withClaim(own: Worked, claimed: string): Worked {
  return markAnswer(claimed, verdictOn(claimed, own), own);
}

/** Names the option that is the answer, if just one is. */
export function withChoice(own: Worked, options: readonly Option[]): Worked & { choice?: number } {
  if (options.length === 0) return own;
  const [option, rival] = options.filter(({ text }) => verdictOn(text, own) === 'right');
  if (!option || rival)
    throw new Decline(
      'unsupported',
      `${printAnswer(own.answer)} ${rival ? 'Several options fit' : 'No option says so'}, so I picked none.`,
    );
  const answer = { ...own.answer, text: `Option ${nameOf(option)}: ${option.text}` };
  const steps = [...own.steps, aside(CHOICE_RULES.matches, { answer }, nameOf(option))];
  return { ...own, steps, answer, choice: options.indexOf(option) + 1 };
}
