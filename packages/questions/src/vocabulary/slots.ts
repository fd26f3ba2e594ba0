import type { Maths } from '../words/tokens';
import type { Slot } from './entry';

const VALUES = ['number', 'letter', 'call', 'expression'] as const;
const SORTS: readonly Maths['sort'][] = [
  ...VALUES,
  'assignment',
  'definition',
  'equation',
  'inequality',
  'point',
  'interval',
  'list',
  'ratio',
  'other',
  'ordinal',
  'spelled',
];

const WIDER: Readonly<Partial<Record<Slot, readonly Maths['sort'][]>>> = {
  count: ['number', 'spelled'],
  expression: VALUES,
  equation: ['equation', 'assignment', 'definition'],
  // (0, 1) is an open interval too.
  interval: ['interval', 'point'],
  function: [...VALUES, 'definition', 'equation'],
  maths: SORTS.slice(0, -2),
};

export function sortsIn(slot: Slot): readonly Maths['sort'][] {
  return WIDER[slot] ?? [slot as Maths['sort']];
}

/** The private character that stands for a piece of maths while patterns are matched. */
export function standIn(sort: Maths['sort']): string {
  return String.fromCharCode(0xe000 + SORTS.indexOf(sort));
}

function sourceOf(name: string): string {
  const isRun = name.endsWith('s') && name !== 'maths';
  const sorts = sortsIn((isRun ? name.slice(0, -1) : name) as Slot);
  const one = `[${[...sorts, ...(isRun && sorts.includes('number') ? ['list' as const] : [])].map(standIn).join('')}]`;
  return isRun ? `${one}(?: (?:, and|,|and) ${one})*` : one;
}

/** A pattern with a class of stand-ins for each slot. */
export function expanded(pattern: string): string {
  return pattern.replace(/\{([a-z]+)\}/g, (_, name: string) => sourceOf(name));
}
