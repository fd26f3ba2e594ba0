import type { Request } from './phrases';

const DEFINITION = /^([a-z]) ?\( ?([a-z]) ?\) ?= ?([^=<>≤≥;\n]*[a-z][^=<>≤≥;\n]*)$/i;

/**
 * "f(x) = 2x + 3" with "find f(4)" as the formula 2x + 3 at x = 4. Null unless the text defines a function and
 * the requests ask something of its formula.
 */
export function formulaAsked(
  text: string,
  requests: readonly Request[],
): { formula: string; requests: Request[] } | null {
  const wantsZeros = requests.some(({ zeros }) => zeros);
  const [, name, letter = '', formula] =
    DEFINITION.exec(wantsZeros ? text.replace(/^y ?=/, 'y(x) =') : text) ?? [];
  if (name === undefined || formula === undefined) return null;
  if (name === letter || formula.replace(/[a-z]{2,}/gi, '').includes(name)) return null;
  if (requests.some(({ call }) => call !== undefined && call.name !== name)) return null;
  const asked = requests.map(({ call, ...request }): Request =>
    call === undefined ? request : { values: { [letter]: call.argument } },
  );
  const isOfFormula = asked.some(
    ({ goal, values }) =>
      values?.[letter] !== undefined || ['factor', 'expand', 'simplify'].includes(goal ?? ''),
  );
  return wantsZeros || isOfFormula ? { formula, requests: asked } : null;
}
