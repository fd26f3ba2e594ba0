import { calculate } from '@algebra-photo-solver/calculator';
import { type Expression, print } from '@algebra-photo-solver/notation';
import { approximationOf, isTrigonometric } from '../core/constants';
import { numberValue } from '../core/numbers';
import { contains, hasVariable } from '../core/shape';
import type { Answer, Value } from './answer';

const ON_THE_KEYPAD: readonly Expression['kind'][] = [
  'number',
  'negate',
  'sum',
  'product',
  'fraction',
  'root',
];

function valuesIn(answer: Answer): readonly Value[] {
  if (answer.kind === 'value') return answer.remainder ? [] : [answer.value];
  if (answer.kind === 'sentence') return answer.values.map(({ value }) => value);
  return answer.kind === 'roots' ? answer.roots : [];
}

/** A sine or cosine depends on an angle mode that the answer does not carry, so its decimal stands in for it. */
function onlyNumberIn(answer: Answer): Expression | undefined {
  const [value, another] = valuesIn(answer);
  const forms = value && !another ? [value.exact, value.decimal?.tree] : [];
  return forms.find((form): form is Expression =>
    Boolean(form && !hasVariable(form) && !contains(form, isTrigonometric)),
  );
}

/** An answer that is one real number, as a double and exactly as the calculator reads it. */
export function numberIn(answer: Answer): { numericValue: number | null; exactValue?: string } {
  const found = onlyNumberIn(answer);
  const tree = found?.kind === 'degrees' ? found.operand : found;
  const value = tree && (numberValue(tree)?.toNumber() ?? approximationOf(tree)?.value);
  if (!tree || value === undefined || !Number.isFinite(value)) return { numericValue: null };
  const text = print(tree);
  const isPlain =
    !contains(tree, ({ kind }) => !ON_THE_KEYPAD.includes(kind)) || calculate(text, 'deg').fault === null;
  return { numericValue: value, exactValue: isPlain ? text : undefined };
}
