import { isExponential } from '../grouping';
import type { Expression, ExpressionOf, Span, Statement } from '../tree';
import { nodesOf, variablesOf } from '../walk';
import type { Doubt } from './doubt';

const NOWHERE: Span = { start: NaN, end: NaN };
const REACH_OF_SLASH = 'It is not clear how much is divided';
const REACH_OF_POWER = 'It is not clear how much is in the exponent';

const spanOf = (node: Expression | undefined): Span => node?.span ?? NOWHERE;
const hasVariable = (node: Expression): boolean => variablesOf(node).length > 0;
/** A bracketed node ends after its last part. */
const endsWith = (node: Expression, part: Expression): boolean => spanOf(node).end === spanOf(part).end;

/** The factors that follow one with no space between. */
function touching(factors: readonly Expression[], at: number): Expression[] {
  let end = at + 1;
  while (spanOf(factors[end]).start === spanOf(factors[end - 1]).end) end++;
  return factors.slice(at + 1, end);
}

/** Whether `last`, the end of `node`, takes in the text up to `end` or stops short of it. */
function reach(cause: string, text: string, node: Expression, last: Expression, end: number): Doubt {
  const [{ start }, split] = [spanOf(node), spanOf(last)];
  const spellings = [
    `${text.slice(start, split.start)}(${text.slice(split.start, end)})`,
    `(${text.slice(start, split.end)})${text.slice(split.end, end)}`,
  ];
  return { cause, start, end, spellings };
}

/** 6x^2/3x and 2^3x. A fraction of plain numbers is a coefficient, so 1/2x is half of x. */
function inProduct(text: string, { factors }: ExpressionOf<'product'>): Doubt[] {
  return factors.flatMap((factor, at) => {
    if (factor.kind !== 'fraction' && factor.kind !== 'power') return [];
    const after = touching(factors, at);
    const [next] = after;
    const { end } = spanOf(after[after.length - 1]);
    if (!next) return [];
    if (factor.kind === 'fraction') {
      const isCoefficient = !hasVariable(factor) && next.kind !== 'root';
      return isCoefficient || !endsWith(factor, factor.denominator)
        ? []
        : reach(REACH_OF_SLASH, text, factor, factor.denominator, end);
    }
    const { base, exponent } = factor;
    const isTyped = /^\^-?[\d.]+$/.test(text.slice(spanOf(base).end, spanOf(factor).end));
    return isTyped && isExponential(base) && next.kind === 'variable'
      ? reach(REACH_OF_POWER, text, factor, exponent, spanOf(next).end)
      : [];
  });
}

/** x^1/2, since nobody writes a first power, and 27^2/3, where the root would come out whole. */
function fractionalPower(text: string, fraction: ExpressionOf<'fraction'>): Doubt[] {
  const { numerator, denominator } = fraction;
  const raised = numerator.kind === 'product' ? numerator.factors[numerator.factors.length - 1] : numerator;
  if (raised?.kind !== 'power' || denominator.kind !== 'number') return [];
  const { end } = spanOf(denominator);
  const [, top, bottom] = /^\^-?(\d+)\/(\d+)$/.exec(text.slice(spanOf(raised.base).end, end)) ?? [];
  const root = raised.base.kind === 'number' ? Number(raised.base.digits) ** (1 / Number(bottom)) : NaN;
  const isLikely =
    top === '1' || (Math.abs(root - Math.round(root)) < 1e-9 && Number(top) % Number(bottom) !== 0);
  return top && isLikely ? [reach(REACH_OF_POWER, text, raised, raised.exponent, end)] : [];
}

/** x^2-9 / x+3, where the spaces say one thing and the order of operations another. */
function spacedSlashes(text: string, { terms }: ExpressionOf<'sum'>): Doubt[] {
  const isTight = (left?: Expression, right?: Expression): boolean =>
    left !== undefined && right !== undefined && /^[-+±]\S/.test(text.slice(spanOf(left).end));
  return terms.flatMap((term, at) => {
    const slash = nodesOf(term).find(
      (node) =>
        node.kind === 'fraction' &&
        text.slice(spanOf(node.numerator).end, spanOf(node.denominator).start) === ' / ' &&
        isOutsideBrackets(text.slice(spanOf(term).start, spanOf(node.numerator).end)),
    );
    if (slash?.kind !== 'fraction') return [];
    let [first, last] = [at, at];
    while (isTight(terms[first - 1], terms[first])) first--;
    while (isTight(terms[last], terms[last + 1])) last++;
    const [start, end] = [spanOf(terms[first]).start, spanOf(terms[last]).end];
    const [top, bottom] = [
      text.slice(start, spanOf(slash.numerator).end),
      text.slice(spanOf(slash.denominator).start, end),
    ];
    if (first === last || (top + bottom).includes(' / ')) return [];
    const [, sign = '', unsigned = top] = (first > 0 && /^([-±] ?)(.*)/.exec(top)) || [];
    return {
      cause: REACH_OF_SLASH,
      start,
      end,
      spellings: [`${sign}(${unsigned})/(${bottom})`, `${top}/${bottom}`],
    };
  });
}

function isOutsideBrackets(before: string): boolean {
  return before.split(/[([{]/).length === before.split(/[)\]}]/).length;
}

/** The doubts about how far a slash or an exponent reaches, in a tree just parsed from `text`. */
export function doubtsInTree(text: string, tree: Statement): Doubt[] {
  if (!/[/^]/.test(text)) return [];
  const nodes = nodesOf(tree);
  const spaced = text.includes(' / ')
    ? nodes.flatMap((node) => (node.kind === 'sum' ? spacedSlashes(text, node) : []))
    : [];
  if (spaced.length > 0) return spaced;
  return nodes.flatMap((node) => {
    if (node.kind === 'fraction') return fractionalPower(text, node);
    return node.kind === 'product' && !node.explicit ? inProduct(text, node) : [];
  });
}
