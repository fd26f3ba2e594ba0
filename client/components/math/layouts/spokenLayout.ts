import type { Layout } from '@algebra-photo-solver/algebra';
import { spoken } from '../../../utils/spoken';
import type { Rows } from './grid';

const SIGN_NAMES: Readonly<Record<string, string>> = { '+': 'positive', '-': 'negative', '0': 'zero' };

/** A row of terms as the sum or equation that it is. */
function joined(terms: readonly string[]): string {
  const text = terms.filter(Boolean).join(' + ');
  return spoken(text.replace(/\+ = \+/, '=').replace(/\+ -/g, '- '));
}

function each(cells: readonly string[]): string {
  return cells.filter(Boolean).map(spoken).join(', ');
}

const SENTENCES: Record<Layout<string>['kind'], (rows: Rows) => string[]> = {
  table: ([heads = [], ...entries]) => [
    'Table',
    ...entries.map((entry) =>
      entry
        .flatMap((cell, at) => (cell ? [heads[at] ?? '', cell].filter(Boolean).map(spoken).join(': ') : []))
        .join(', '),
    ),
  ],
  longDivision: ([quotient = [], given = [], ...work]) => [
    `Long division of ${joined(given.slice(1))} by ${each(given.slice(0, 1))}`,
    ...work.map((row, at) => `${at % 2 === 0 ? 'Subtract' : 'That leaves'} ${joined(row)}`),
    `The quotient is ${joined(quotient)}`,
  ],
  syntheticDivision: ([given = [], products = [], sums = []]) => [
    `Synthetic division with ${each(given.slice(0, 1))}`,
    `Coefficients: ${each(given.slice(1))}`,
    `Products: ${each(products)}`,
    `Sums: ${each(sums.slice(0, -1))}, and the remainder, ${each(sums.slice(-1))}`,
  ],
  stacked: (rows) => [
    'In columns',
    ...rows.map(([joiner = '', ...terms], at) => {
      const verb = at === rows.length - 1 ? 'That gives ' : { '+': 'Add ', '-': 'Subtract ' }[joiner];
      return (verb ?? '') + joined(terms);
    }),
  ],
  factorTree: (rows) => [
    'Factor tree',
    ...rows.map(([whole = '', ...factors]) => `${whole} splits into ${factors.join(' and ')}`),
  ],
  signChart: ([[, ...intervals] = [], ...factors]) => [
    'Sign chart',
    ...intervals.map((interval, at) => {
      const signs = factors.map(
        ([factor = '', ...row]) => `${spoken(factor)} is ${SIGN_NAMES[row[at] ?? ''] ?? 'undefined'}`,
      );
      return `Where ${spoken(interval)}: ${signs.join(', ')}`;
    }),
  ],
};

export function spokenLayout({ kind, rows }: Layout<string>): string {
  return `${SENTENCES[kind](rows).join('. ')}.`;
}
