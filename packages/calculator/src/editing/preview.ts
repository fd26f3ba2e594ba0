import { parseCalculation, type Expression } from '@algebra-photo-solver/notation';
import { calculateBriefly, type Calculation } from '../calculate';
import type { ResultFormat } from '../display';
import type { AngleMode } from '../evaluation/pass';
import { endsValue, openBrackets, runStart, type Token } from './tokens';
import { entryText } from './written';

/** The entry without what still waits for an operand at its end, and with its brackets closed. */
export function completed(tokens: readonly Token[]): Token[] {
  const kept = tokens.slice(
    0,
    runStart(tokens, tokens.length, (token) => !endsValue(token)),
  );
  return [...kept, ...new Array<string>(openBrackets(kept)).fill(')')];
}

function isLoneNumber(tree: Expression): boolean {
  return (tree.kind === 'negate' ? tree.operand : tree).kind === 'number';
}

/** 1÷0.0 is on its way to 1÷0.05, and √(-4 to √(-4+9). */
function isUnfinished(tokens: readonly Token[], text: string): boolean {
  return !endsValue(tokens[tokens.length - 1]) || openBrackets(tokens) > 0 || /\.0*$/.test(text);
}

/** The live result, or null where there is nothing worth showing yet. */
export function preview(
  tokens: readonly Token[],
  angle: AngleMode,
  format: ResultFormat,
): Calculation | null {
  const text = entryText(completed(tokens), angle);
  const parsed = parseCalculation(text);
  const result = parsed.ok ? calculateBriefly(parsed.tree, angle) : null;
  if (!parsed.ok || result === null) return null;
  if (result.fault) return isUnfinished(tokens, text) ? null : result;
  const addsNothing = isLoneNumber(parsed.tree) && result[format] === result.decimal;
  return addsNothing ? null : result;
}
