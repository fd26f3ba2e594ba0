import type { Box, TextRole } from '@algebra-photo-solver/notation';

const LONGEST_UNBROKEN_NUMBER = 15;

function hasRole(box: Box | undefined, role: TextRole): boolean {
  return box?.kind === 'text' && box.role === role;
}

function isDigits(box: Box | undefined): boolean {
  if (box?.kind === 'highlight') return isDigits(box.content[box.content.length - 1]);
  return box?.kind === 'text' && /^[\d.]+$/.test(box.text);
}

function startsClause(box: Box | undefined, before: Box | undefined): boolean {
  return hasRole(box, 'joiner') || hasRole(before, 'comma');
}

function startsTerm(box: Box | undefined, before: Box | undefined): boolean {
  if (box?.kind === 'highlight') return startsTerm(box.content[0], before);
  if (box?.kind === 'brackets' && before?.kind === 'brackets') return true;
  // 4 · 5 stays whole; a product of fractions or brackets may be too long to.
  if (box?.kind === 'text' && box.text === '·')
    return before?.kind === 'fraction' || before?.kind === 'brackets';
  return startsClause(box, before) || hasRole(box, 'operator') || (isDigits(box) && isDigits(before));
}

function cut(boxes: readonly Box[], starts: typeof startsTerm): Box[][] {
  const runs: Box[][] = [];
  boxes.forEach((box, at) => {
    if (at === 0 || starts(box, boxes[at - 1])) runs.push([]);
    runs[runs.length - 1]?.push(box);
  });
  return runs;
}

function startsSide(box: Box | undefined): boolean {
  return box?.kind === 'text' && /^[=≈≠<≤>≥]$/.test(box.text);
}

/** Cuts a line where it wraps first: before "or" and "and", and after a comma; or else after a side of several terms. */
export function clausesOf(line: readonly Box[]): Box[][] {
  const clauses = cut(line, startsClause);
  const sides = cut(line, startsSide);
  return clauses.length === 1 && termsOf(sides[0] ?? []).length > 1 ? sides : clauses;
}

/** The x of "x = …" or "or x = …", which is not left alone on a line. */
function isLoneLetter(term: readonly Box[]): boolean {
  return term.length === (hasRole(term[0], 'joiner') ? 2 : 1) && hasRole(term[term.length - 1], 'variable');
}

/** Cuts a line wherever it may wrap: also before a sign, between brackets and inside a long number. */
export function termsOf(line: readonly Box[]): Box[][] {
  const boxes = line.flatMap((box): Box[] => {
    if (box.kind === 'highlight')
      return termsOf(box.content).map((content) => ({ kind: 'highlight', content }));
    if (box.kind !== 'text' || !isDigits(box) || box.text.length <= LONGEST_UNBROKEN_NUMBER) return [box];
    return (box.text.match(/.{1,5}/g) ?? []).map((text) => ({ ...box, text }));
  });
  const terms: Box[][] = [];
  for (const term of cut(boxes, startsTerm)) {
    const last = terms[terms.length - 1];
    if (last && isLoneLetter(last) && !hasRole(term[0], 'joiner')) last.push(...term);
    else terms.push(term);
  }
  return terms;
}

/** As `termsOf`, but brackets side by side stay together: at the start of a line, one could pass for a new term. */
export function summandsOf(line: readonly Box[]): Box[][] {
  const summands: Box[][] = [];
  for (const term of termsOf(line)) {
    const first = term[0]?.kind === 'highlight' ? term[0].content[0] : term[0];
    const last = summands[summands.length - 1];
    if (last && first?.kind === 'brackets') last.push(...term);
    else summands.push(term);
  }
  return summands;
}
