import type { Mark, Stops } from '@algebra-photo-solver/calculator';
import { createContext, memo, useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { textPiece, type Pen, type Piece } from '../../components/math/pieces';
import { typesetText } from '../../components/math/typeset';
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

export function penFor({ look }: Mark, pen: Pen): Pen {
  return look === 'fault' ? { ...pen, color: colors.redText } : pen;
}

/** The stop for a tap, by its distance from the left and top of what it hit. */
export type Aim = (x: number, y: number) => number;

interface TapTargetProps {
  readonly piece: Piece;
  readonly look: Mark['look'];
  readonly aim: Aim;
  /** Everything that decides how the piece is drawn, so that a key redraws only the boxes that it changed. */
  readonly drawing: string;
}

const TapTarget = memo(
  function TapTarget({ piece, look, aim }: TapTargetProps): ReactElement {
    return (
      <View
        testID={look === 'fault' ? 'at-fault' : undefined}
        onStartShouldSetResponder={claimsTouch}
        onResponderRelease={({ nativeEvent }) =>
          moveCursor(aim(nativeEvent.locationX, nativeEvent.locationY))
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

/** Unless told otherwise, a tap puts the cursor on the nearer side. */
export function tappable(piece: Piece, box: Stops & Partial<Mark>, pen: Pen, aim?: Aim): Piece {
  const drawing = JSON.stringify([box, pen, piece.above, piece.below, piece.width]);
  const nearerSide: Aim = (x) => (x < piece.width / 2 ? box.before : box.after);
  const element = (
    <TapTarget piece={piece} look={box.look ?? 'plain'} aim={aim ?? nearerSide} drawing={drawing} />
  );
  return { ...piece, element };
}

/** As tall as a digit, and of no width, so that nothing shifts as it passes. */
export function cursorPiece(pen: Pen): Piece {
  const { above, below } = textPiece('', 'upright', pen);
  const element = <Cursor style={[styles.cursor, { height: above + below }]} />;
  return { element, above, below, width: 0 };
}

export function holePiece(hasCursor: boolean, pen: Pen): Piece {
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

export function answerPiece(text: string, pen: Pen): Piece {
  const piece = typesetText(text, { ...pen, color: colors.deep });
  return { ...piece, width: piece.width + 10, element: <View style={styles.answer}>{piece.element}</View> };
}

export function litPiece(piece: Piece): Piece {
  return { ...piece, element: <View style={styles.lit}>{piece.element}</View> };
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
  lit: { borderRadius: 4, backgroundColor: colors.white },
  faint: { opacity: 0.35 },
  fault: { backgroundColor: colors.redFill },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, backgroundColor: colors.red },
});
