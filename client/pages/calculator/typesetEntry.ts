import type { Bracket, EntryBox, EntryBoxOf, EntryRow, ResultFormat } from '@algebra-photo-solver/calculator';
import type { Box } from '@algebra-photo-solver/notation';
import { bracketPiece, rowPiece, textPiece, type Pen, type Piece } from '../../components/math/pieces';
import { arrange, typeset } from '../../components/math/typeset';
import { answerPiece, cursorPiece, holePiece, litPiece, penFor, tappable, type Aim } from './entryPieces';

const INVERSE: Box = { kind: 'raised', content: [{ kind: 'text', text: '−1', role: 'upright' }] };

function holdsCursor(row: EntryRow): boolean {
  return row.some((box) => {
    if (box.kind === 'mixed') return holdsCursor(box.whole);
    return (
      box.kind === 'cursor' || (box.kind === 'brackets' && box.open.sign !== '|' && holdsCursor(box.content))
    );
  });
}

/** The box with the cursor is lit, so that the end of a root cannot be taken for the place after it. */
function slotPiece(row: EntryRow, pen: Pen, format: ResultFormat): Piece {
  const piece = typesetEntry(row, pen, format);
  return holdsCursor(row) ? litPiece(piece) : piece;
}

/** A tap never puts the cursor inside `sin(`. */
function namePiece({ name, open }: EntryBoxOf<'brackets'>, pen: Pen): Piece {
  const isInverse = /^a(?:sin|cos|tan)$/.test(name);
  const word: Box = { kind: 'text', text: isInverse ? name.slice(1) : name, role: 'name' };
  const piece = typeset(isInverse ? [word, INVERSE] : [word], penFor(open, pen));
  const mark: Bracket = { ...open, after: open.before + 1, sign: name };
  return tappable(piece, mark, pen);
}

function bracketsPiece(box: EntryBoxOf<'brackets'>, pen: Pen, format: ResultFormat): Piece {
  const slot = (row: EntryRow, inner: Pen): Piece => slotPiece(row, inner, format);
  const content = box.open.sign === '|' ? slot(box.content, pen) : typesetEntry(box.content, pen, format);
  const reach = rowPiece([content, textPiece('', 'upright', pen)]);
  const side = (bracket: Bracket, aim?: Aim): Piece =>
    tappable(bracketPiece(bracket.sign, reach, penFor(bracket, pen)), bracket, pen, aim);
  return rowPiece([
    ...(box.name ? [namePiece(box, pen)] : []),
    ...(box.base.length > 0 ? [arrange({ kind: 'lowered', content: box.base }, undefined, pen, slot)] : []),
    side(box.open, box.name ? () => box.open.after : undefined),
    content,
    side(box.close),
  ]);
}

function typesetBox(box: EntryBox, previous: Piece | undefined, pen: Pen, format: ResultFormat): Piece {
  const slot = (row: EntryRow, inner: Pen): Piece => slotPiece(row, inner, format);
  switch (box.kind) {
    case 'cursor':
      return cursorPiece(pen);
    case 'symbol':
      return tappable(textPiece(box.text.replace('-', '−'), box.role, penFor(box, pen)), box, pen);
    case 'hole':
      return tappable(holePiece(box.hasCursor, pen), box, pen);
    case 'answer':
      return tappable(answerPiece(box.answer[format], pen), box, pen);
    case 'brackets':
      return bracketsPiece(box, pen, format);
    case 'mixed':
      return typesetEntry([...box.whole, box.fraction], pen, format);
    case 'scale': {
      const ten = tappable(textPiece('×10', 'upright', penFor(box.sign, pen)), box.sign, pen);
      return rowPiece([ten, arrange({ kind: 'raised', content: box.content }, ten, pen, slot)]);
    }
    case 'raised':
      return arrange(box, previous, pen, slot);
    case 'radical':
      return tappable(arrange(box, previous, pen, slot), box, pen);
    case 'fraction': {
      const piece = arrange(box, previous, pen, slot);
      // Beside the shorter part, a tap goes to the nearer end of that part.
      return tappable(piece, box, pen, (x, y) => {
        const [start, end] = y < piece.above ? [box.before + 1, box.below - 1] : [box.below, box.after - 1];
        return x < piece.width / 2 ? start : end;
      });
    }
  }
}

/** The expression line, in the same pieces as all other maths, with a cursor and boxes that take taps. */
export function typesetEntry(row: EntryRow, pen: Pen, format: ResultFormat): Piece {
  let base: Piece | undefined;
  return rowPiece(
    row.map((box) => {
      const piece = typesetBox(box, base, pen, format);
      if (box.kind !== 'cursor') base = piece;
      return piece;
    }),
  );
}
