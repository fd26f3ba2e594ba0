import type { EntryBox, EntryRow, Mark, ResultFormat } from '@algebra-photo-solver/calculator';
import { createContext, memo, useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { bracketPiece, rowPiece, textPiece, type Pen, type Piece } from '../../components/math/pieces';
import { arrange, typesetText } from '../../components/math/typeset';
import { colors } from '../../theme';
import { moveCursor } from './actions';

/** Lets the line find its cursor, to keep it in view. */
export const CursorRef = createContext<Ref<View>>(null);

function Cursor({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View ref={useContext(CursorRef)} testID="cursor" style={style} />;
}

export function claimsTouch(): boolean {
  return true;
}

function penFor({ look }: Mark, pen: Pen): Pen {
  return look === 'fault' ? { ...pen, color: colors.redText } : pen;
}

interface TapTargetProps extends Mark {
  readonly piece: Piece;
  /** Everything that decides how the piece is drawn, so that a key redraws only the tokens that it changed. */
  readonly drawing: string;
}

const TapTarget = memo(
  function TapTarget({ piece, before, after, look }: TapTargetProps): ReactElement {
    return (
      <View
        testID={look === 'fault' ? 'at-fault' : undefined}
        onStartShouldSetResponder={claimsTouch}
        onResponderRelease={({ nativeEvent }) =>
          moveCursor(nativeEvent.locationX < piece.width / 2 ? before : after)
        }
        style={look !== 'plain' && styles[look]}
      >
        {piece.element}
        {look === 'fault' && <View style={styles.underline} />}
      </View>
    );
  },
  (old, next) => old.drawing === next.drawing,
);

function tappable(piece: Piece, mark: Mark, pen: Pen, format?: ResultFormat): Piece {
  const drawing = JSON.stringify([mark, pen, format, piece.above, piece.below]);
  return { ...piece, element: <TapTarget {...mark} piece={piece} drawing={drawing} /> };
}

/** As tall as a digit, and of no width, so that nothing shifts as it passes. */
function cursorPiece(pen: Pen): Piece {
  const { above, below } = textPiece('', 'upright', pen);
  const element = <Cursor style={[styles.cursor, { height: above + below }]} />;
  return { element, above, below, width: 0 };
}

function holePiece(hasCursor: boolean, pen: Pen): Piece {
  const { above, below } = textPiece('', 'upright', pen);
  const margin = pen.size * 0.14;
  const box = { width: pen.size * 0.6, height: above + below - 2 * margin, marginVertical: margin };
  const element = hasCursor ? (
    <Cursor style={[styles.hole, box, styles.currentHole]} />
  ) : (
    <View style={[styles.hole, box]} />
  );
  return { element, above, below, width: box.width };
}

function answerPiece(text: string, pen: Pen): Piece {
  const piece = typesetText(text, { ...pen, color: colors.deep });
  return { ...piece, width: piece.width + 10, element: <View style={styles.answer}>{piece.element}</View> };
}

function typesetBox(box: EntryBox, previous: Piece | undefined, pen: Pen, format: ResultFormat): Piece {
  switch (box.kind) {
    case 'cursor':
      return cursorPiece(pen);
    case 'symbol':
      return tappable(textPiece(box.text, box.role, penFor(box, pen)), box, pen);
    case 'hole':
      return tappable(holePiece(box.hasCursor, pen), box, pen);
    case 'answer':
      return tappable(answerPiece(box.answer[format], pen), box, pen, format);
    case 'brackets': {
      const content = typesetEntry(box.content, pen, format);
      const reach = rowPiece([content, textPiece('', 'upright', pen)]);
      const [open, close] = [box.open, box.close].map((bracket) =>
        tappable(bracketPiece(bracket.sign, reach, penFor(bracket, pen)), bracket, pen),
      ) as [Piece, Piece];
      return rowPiece([open, content, close]);
    }
    default:
      return arrange(box, previous, pen, (row, inner) => typesetEntry(row, inner, format));
  }
}

/** The expression line, in the same pieces as all other maths, with a cursor and tokens that take taps. */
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

const styles = StyleSheet.create({
  cursor: { width: 2, marginHorizontal: -1, borderRadius: 1, backgroundColor: colors.deep },
  hole: {
    marginHorizontal: 1,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.muted,
    borderStyle: 'dashed',
  },
  currentHole: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.deep,
    backgroundColor: colors.pale,
  },
  answer: { marginHorizontal: 1, paddingHorizontal: 4, borderRadius: 6, backgroundColor: colors.pale },
  faint: { opacity: 0.35 },
  fault: { backgroundColor: colors.redFill },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, backgroundColor: colors.red },
});
