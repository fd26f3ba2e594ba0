import { type Box, layout, parse } from '@algebra-photo-solver/notation';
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
import { summandsOf, termsOf } from './wrapping';

const SMALLEST_SIZE = 10;
/** In font sizes. An exponent or a short bracket stays on one line, however little room is left. */
const SHORTEST_WRAPPED = 6;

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
      const part = smaller(pen, 0.9);
      return fractionPiece(draw(box.numerator, part), draw(box.denominator, part), pen);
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

function narrowed(pen: Pen, taken: number): Pen {
  return pen.room === undefined ? pen : { ...pen, room: pen.room - taken };
}

/** A row inside a fraction, root, bracket or cell, on several lines if it is wider than the pen's room. */
export function inner(boxes: readonly Box[], outer: Pen): Piece {
  const pen = narrowed(outer, outer.size);
  const { room = Infinity } = pen;
  const unwrapped = { ...pen, room: undefined };
  const whole = typeset(boxes, unwrapped);
  if (whole.width <= Math.max(room, pen.size * SHORTEST_WRAPPED)) return whole;
  const lines: Piece[][] = [];
  let filled = Infinity;
  const terms = summandsOf(boxes).flatMap((term) =>
    typeset(term, unwrapped).width > room ? termsOf(term) : [term],
  );
  for (const term of terms) {
    const piece = typeset(term, pen);
    if (filled + piece.width > room) filled = 0;
    if (filled === 0) lines.push([]);
    lines[lines.length - 1]?.push(piece);
    filled += piece.width;
  }
  return lines.length > 1 ? columnPiece(lines.map(rowPiece), 'center') : rowPiece(lines[0] ?? []);
}

function typesetBox(box: Box, previous: Piece | undefined, pen: Pen): Piece {
  switch (box.kind) {
    case 'text':
      return box.text === pen.gap ? textPiece('□', 'name', pen) : textPiece(box.text, box.role, pen);
    case 'brackets': {
      const content = inner(box.content, pen);
      return rowPiece([bracketPiece(box.open, content, pen), content, bracketPiece(box.close, content, pen)]);
    }
    case 'overline':
      return overlinePiece(typeset(box.content, pen), pen);
    case 'limits': {
      const [over, under] = [typeset(box.over, smaller(pen, 0.65)), typeset(box.under, smaller(pen, 0.65))];
      const sign = textPiece(box.sign, 'name', { ...pen, size: pen.size * 1.4 });
      return rowPiece([
        columnPiece([over, sign, under], 'center'),
        textPiece('', 'comma', smaller(pen, 0.5)),
      ]);
    }
    case 'cases': {
      const rows = columnPiece(
        box.rows.map((row) => inner(row, pen)),
        'flex-start',
      );
      return rowPiece([bracketPiece('{', rows, pen), rows]);
    }
    case 'highlight':
      return highlightPiece(typeset(box.content, pen));
    default:
      return arrange(box, previous, pen, inner);
  }
}

export function typeset(boxes: readonly Box[], pen: Pen): Piece {
  const pieces: Piece[] = [];
  let taken = 0;
  for (const box of boxes) {
    const piece = typesetBox(box, pieces[pieces.length - 1], narrowed(pen, taken));
    pieces.push(piece);
    taken += piece.width;
  }
  return rowPiece(pieces);
}

/** Maths in one piece, for a place where it must not wrap. */
export function typesetText(text: string, pen: Pen): Piece {
  const parsed = parse(text);
  return parsed.ok ? typeset(layout(parsed.tree).flat(), pen) : textPiece(text, 'upright', pen);
}
