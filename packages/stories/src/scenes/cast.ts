import { type Expression, relation, variable } from '@algebra-photo-solver/notation';
import { ORDINALS } from '../english/numberWords';
import { amountsIn, isPlural, type Words } from '../english/token';
import type { Names } from '../grammar/parser';
import { find, has, isAll, without } from '../grammar/pattern';
import type { Model } from '../model';

export const SMALL = 'smaller|smallest|lesser|least|lowest|lower|shorter|shortest|small';
export const LARGE = 'larger|largest|greater|greatest|bigger|biggest|highest|higher|longer|longest|large';
export const BY_SIZE = `the|a ${SMALL}|${LARGE}`;
const FIRST_IS_LARGER = `a|an number|integer _* a ${SMALL}`;
const BY_PLACE = `( one|another|first|second|third|ratio|quotient|y / ${FIRST_IS_LARGER} )`;
const PLAIN = `the|a|an|this|that|these|those|same|certain|some|total|given|original|unknown|all|both|such|possible|page|different|distinct|itself|said|mystery|secret|missing|starting|required|particular|of|my|her|his|consecutive|even|odd|positive|negative|whole|natural|counting|real|decimal|non-zero|nonzero|,`;

/** Stand for "the other" until the rest of the statement shows which that is. */
export const OTHERS = [variable('other'), variable('other too')];

/** Things of one kind that the story tells apart by place or size: "the second number", "the longer piece". */
export class Cast implements Names {
  readonly one: Expression | undefined;

  /** `bySize` holds the members from the smallest to the largest, as this reading has them. */
  constructor(
    readonly all: readonly Expression[],
    readonly bySize: readonly Expression[],
    private readonly nouns: string,
  ) {
    this.one = all[0];
  }

  /** Holds the reading to the order that it assumed. */
  keepOrder(model: Model): void {
    this.bySize
      .slice(1)
      .forEach((larger, place) =>
        model.conditions.push(relation(larger, '>', this.bySize[place] as Expression)),
      );
  }

  named(words: Words): readonly Expression[] | null {
    const { all, bySize } = this;
    if (has(words, '( ^ of|, / the|a|an|of|,|all $ / ^ # $ )') && !isAll(words, 'all')) return null;
    // In "the first of three numbers" the first part picks, and the second only says from what.
    const source = find(words, `of ${PLAIN}* ( # ${PLAIN}* ${this.nouns}? / ${this.nouns} / them ) $`);
    const head = source && source[0] !== words[0] ? words.slice(0, -source.length) : words;
    const [count, extra] = amountsIn(head);
    const size = count && Number(count.value.toString());
    if (extra || count?.unit || amountsIn(source ?? []).some(({ value }) => `${value}` !== `${all.length}`))
      return null;
    if (source && !has(source, '#|them') && !source.some(isPlural)) return null;
    const picks = without(head, `${PLAIN}|#|${this.nouns}|ones`);
    const isMany = head.some((token) => isPlural(token) && has([token], this.nouns));
    if (picks.length === 0 || isAll(picks, 'they|them|each')) {
      if (picks.length === 0 && !has(head, `${this.nouns}|both|all|the|these`)) return null;
      if (count) return size === all.length && all.length > 1 ? all : null;
      return isMany || picks.length > 0 || has(head, 'both|all')
        ? all
        : has(head, this.nouns)
          ? all.slice(0, 1)
          : null;
    }
    const pick = picks.length === 2 && picks[1]?.word === 'one' ? picks.slice(0, 1) : picks;
    if (pick.length > 1) return isAll(pick, `last ${LARGE}`) && size ? all.slice(-size) : null;
    const taken = size ?? 1;
    if (!Number.isInteger(taken) || taken < 1 || taken >= Math.max(2, all.length)) return null;
    if (isAll(pick, SMALL)) return bySize.slice(0, taken);
    if (isAll(pick, LARGE)) return bySize.slice(-taken);
    if (isAll(pick, 'first|one')) return all.slice(0, taken);
    if (all.length === 1) return null;
    if (isAll(pick, 'last')) return all.slice(-taken);
    if (isAll(pick, 'other|remaining')) return OTHERS.slice(0, taken);
    if (count) return null;
    const ordinal = isAll(pick, 'another|next|following') ? 1 : ORDINALS.indexOf(pick[0]?.word ?? '');
    const member = isAll(pick, 'middle|median') ? bySize[(all.length - 1) / 2] : all[ordinal];
    return member ? [member] : null;
  }
}

export function arrangements<Item>(items: readonly Item[]): Item[][] {
  if (items.length < 2) return [[...items]];
  return items.flatMap((item, at) => arrangements(items.toSpliced(at, 1)).map((rest) => [item, ...rest]));
}

/** The orders of size to try: one, unless the story picks its members both by place and by size. */
export function sizeOrders(words: Words, members: readonly Expression[]): (readonly Expression[])[] {
  if (has(words, FIRST_IS_LARGER)) return [members.toReversed()];
  const isMixed = has(words, BY_SIZE) && has(words, BY_PLACE);
  return isMixed && members.length <= 3 ? arrangements(members) : [members];
}

/** "the first number", or "the smaller number" where the story goes by size alone. */
export function labelsFor(words: Words, count: number, noun: string): string[] {
  if (count === 1) return [`the ${noun}`];
  const isBySize = count <= 3 && has(words, BY_SIZE) && !has(words, BY_PLACE);
  const names = isBySize
    ? count === 2
      ? ['smaller', 'larger']
      : ['smallest', 'middle', 'largest']
    : ORDINALS;
  return names.slice(0, count).map((name) => `the ${name} ${noun}`);
}
