import type { Request } from './phrases';

/** With any value that is asked for after it: "f(x) = 2x + 3, f(4)". */
const DEFINITION =
  /^([a-z]) ?\( ?([a-z]) ?\) ?= ?([^=<>≤≥;\n]*?[a-z][^=<>≤≥;\n]*?)(?:[,;\n] ?([a-z])\(([-\d./]+)\))?$/i;

export interface Defined {
  readonly formula: string;
  readonly requests: readonly Request[];
  /** Nothing was asked, so its zeros are found. */
  readonly isUnasked: boolean;
}

function rewritesFormula({ goal, method }: Request): boolean {
  return ['factor', 'expand', 'simplify'].includes(goal ?? '') || method === 'completing-the-square';
}

/** Says no more than "do it". */
function isVague({ goal = 'solve', unknown, ...others }: Request, letter: string): boolean {
  return goal === 'solve' && (unknown ?? letter) === letter && Object.keys(others).length === 0;
}

/**
 * "f(x) = 2x + 3" with "find f(4)" as the formula 2x + 3 at x = 4. Null unless the text defines a function and
 * the requests fit its formula.
 */
export function formulaAsked(text: string, given: readonly Request[]): Defined | null {
  const wantsZeros = given.some(({ zeros }) => zeros);
  const isSolved = given.some(({ goal, unknown, values }) => goal === 'solve' || unknown || values);
  const isFunction = wantsZeros || (given.some(rewritesFormula) && !isSolved);
  const [, name, letter = '', formula, called, argument = ''] =
    DEFINITION.exec(isFunction ? text.replace(/^y ?=/, 'y(x) =') : text) ?? [];
  if (name === undefined || formula === undefined) return null;
  const letters = formula.replace(/sqrt|cbrt|root|abs|log|ln|exp|sin|cos|tan|pi/gi, '');
  if (name === letter || letters.includes(name) || !letters.includes(letter)) return null;
  const asked = called === undefined ? given : [...given, { call: { name: called, argument } }];
  if (asked.some(({ call }) => call !== undefined && call.name !== name)) return null;
  const requests = asked.map(({ call, ...request }): Request =>
    call === undefined ? request : { values: { [letter]: call.argument } },
  );
  if (
    wantsZeros ||
    requests.some((request) => request.values?.[letter] !== undefined || rewritesFormula(request))
  )
    return { formula, requests, isUnasked: false };
  // x(x) = 4 and a(b) = 2b may be products.
  return /^[fghp]$/i.test(name) && requests.every((request) => isVague(request, letter))
    ? { formula, requests: [...requests, { goal: 'solve', zeros: true }], isUnasked: true }
    : null;
}
