import { type Box, layout, parse, type TextRole } from '@algebra-photo-solver/notation';
import {
  bracketPiece,
  columnPiece,
  overlinePiece,
  fractionPiece,
  highlightPiece,
  type Pen,
  type Piece,
  radicalPiece,
  rowPiece,
  shiftedPiece,
  textPiece,
} from './pieces';

const SMALLEST_SIZE = 10;
const LONGEST_UNBROKEN_NUMBER = 15;

function smaller(pen: Pen, factor: number): Pen {
  return { ...pen, size: Math.min(pen.size, Math.max(SMALLEST_SIZE, pen.size * factor)) };
}

/** The boxes that arrange rows, whatever those rows hold: the calculator's also hold a cursor. */
export type Arrangement<Row extends readonly unknown[]> =
  | { readonly kind: 'fraction'; readonly numerator: Row; readonly denominator: Row }
  | { readonly kind: 'raised' | 'lowered'; readonly content: Row }
  | { readonly kind: 'radical'; readonly index: Row; readonly radicand: Row };

export function arrange<Row extends readonly unknown[]>(
  box: Arrangement<Row>,
  previous: Piece | undefined,
  pen: Pen,
  draw: (row: Row, pen: Pen) => Piece,
): Piece {
  switch (box.kind) {
    case 'fraction': {
      const inner = smaller(pen, 0.9);
      return fractionPiece(draw(box.numerator, inner), draw(box.denominator, inner), pen);
    }
    case 'raised': {
      const exponent = draw(box.content, smaller(pen, 0.7));
      const overBase = (previous?.above ?? 0) - pen.size * 0.36;
      return shiftedPiece(exponent, Math.max(overBase, exponent.below - pen.size * 0.08));
    }
    case 'lowered':
      return shiftedPiece(draw(box.content, smaller(pen, 0.7)), -pen.size * 0.3);
    case 'radical': {
      const index = box.index.length > 0 ? draw(box.index, smaller(pen, 0.55)) : null;
      return radicalPiece(index, draw(box.radicand, pen), pen);
    }
  }
}

function typesetBox(box: Box, previous: Piece | undefined, pen: Pen): Piece {
  switch (box.kind) {
    case 'text':
      return textPiece(box.text, box.role, pen);
    case 'brackets': {
      const content = typeset(box.content, pen);
      return rowPiece([bracketPiece(box.open, content, pen), content, bracketPiece(box.close, content, pen)]);
    }
    case 'overline':
      return overlinePiece(typeset(box.content, pen), pen);
    case 'limits': {
      const [over, under] = [typeset(box.over, smaller(pen, 0.65)), typeset(box.under, smaller(pen, 0.65))];
      const sign = textPiece(box.sign, 'name', { ...pen, size: pen.size * 1.4 });
      return columnPiece([over, sign, under], 'center');
    }
    case 'cases': {
      const rows = columnPiece(
        box.rows.map((row) => typeset(row, pen)),
        'flex-start',
      );
      return rowPiece([bracketPiece('{', rows, pen), rows]);
    }
    case 'highlight':
      return highlightPiece(typeset(box.content, pen));
    default:
      return arrange(box, previous, pen, typeset);
  }
}

export function typeset(boxes: readonly Box[], pen: Pen): Piece {
  const pieces: Piece[] = [];
  for (const box of boxes) pieces.push(typesetBox(box, pieces[pieces.length - 1], pen));
  return rowPiece(pieces);
}

/** Maths in one piece, for a place where it must not wrap. */
export function typesetText(text: string, pen: Pen): Piece {
  const parsed = parse(text);
  return parsed.ok ? typeset(layout(parsed.tree).flat(), pen) : textPiece(text, 'upright', pen);
}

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

/** Cuts a line where it wraps first: before "or" and "and", and after a comma. */
export function clausesOf(line: readonly Box[]): Box[][] {
  return cut(line, startsClause);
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
