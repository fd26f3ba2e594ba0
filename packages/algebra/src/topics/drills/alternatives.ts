import { type Expression, isExpression, print, variablesOf } from '@algebra-photo-solver/notation';
import type { Method } from '@algebra-photo-solver/questions';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { contains, hasVariable, isEquation } from '../../core/shape';
import type { Task } from '../../task';
import { methodsFor, unknownsFor } from '../../toolkit';
import { polynomialDivisionOf } from '../expressions/longDivision';
import type { Alternative, Drill } from '../topic';

const METHODS: Readonly<Record<Method, Alternative>> = {
  factoring: { label: 'By factoring', note: 'solve by factoring' },
  'quadratic-formula': { label: 'Quadratic formula', note: 'use the quadratic formula' },
  'completing-the-square': { label: 'Complete the square', note: 'solve by completing the square' },
  'square-roots': { label: 'By square roots', note: 'solve by taking square roots' },
  substitution: { label: 'By substitution', note: 'use substitution' },
  elimination: { label: 'By elimination', note: 'use elimination' },
  graphing: { label: 'By graphing', note: 'solve by graphing' },
  'long-division': { label: 'Long division', note: 'use long division' },
  'synthetic-division': { label: 'Synthetic division', note: 'use synthetic division' },
};
const POSITIVE: Alternative = { label: 'Positive variables', note: 'assume variables are positive' };
const FOR_NUMBERS: readonly Alternative[] = [
  { label: 'As a fraction', note: 'write as a fraction' },
  { label: 'As a decimal', note: 'write as a decimal' },
  { label: 'As a mixed number', note: 'write as a mixed number' },
];

function forExpression(tree: Expression, answer: Answer, { goal }: Task): Alternative[] {
  if ((answer.kind !== 'value' || goal === 'factor') && !hasVariable(tree)) return [];
  const result = answer.kind === 'value' ? treeOf(answer.value) : tree;
  if (!hasVariable(result)) {
    const isLoneNumber = tree.kind === 'number' || tree.kind === 'fraction';
    return [...FOR_NUMBERS, ...(isLoneNumber ? [{ label: 'As a percent', note: 'write as a percent' }] : [])];
  }
  const divisor = polynomialDivisionOf(tree)?.divisor;
  return [
    { label: 'Simplify', note: 'simplify' },
    ...(divisor
      ? [
          { label: divisor.terms.length > 1 ? 'Long division' : 'Divide', note: 'divide' },
          METHODS['synthetic-division'],
        ]
      : [{ label: 'Factor', note: 'factor' }]),
    ...(contains(result, (node) => node.kind === 'call' && node.name === 'abs') ? [POSITIVE] : []),
  ];
}

export function drillAlternatives({ tree: whole, task }: Drill, answer: Answer): Alternative[] {
  // Conditions such as x < 0 may have come in the note, which a chip replaces.
  const [tree = whole, ...limits] =
    whole.kind === 'compound' && whole.joiner === 'and' && whole.parts.filter(isEquation).length === 1
      ? whole.parts
      : [];
  const others = isExpression(tree)
    ? forExpression(tree, answer, task)
    : [
        // The first is the one used where none is asked for.
        ...methodsFor(tree, task).flatMap((method, place) =>
          (task.method ? method === task.method : place === 0) ? [] : METHODS[method],
        ),
        ...(tree.kind === 'relation' && variablesOf(tree).length > 1 ? unknownsFor(tree) : []).map(
          (name) => ({ label: `Solve for ${name}`, note: `solve for ${name}` }),
        ),
      ];
  const given = Object.entries(task.values).map(([name, value]) => `${name} = ${print(value)}`);
  const values = given.length > 0 ? `, when ${given.join(' and ')}` : '';
  const kept = [...limits, ...(task.given ? [task.given] : [])].map((limit) => `, ${print(limit)}`).join('');
  return others.map(({ label, note }) => ({ label, note: note + values + kept }));
}
