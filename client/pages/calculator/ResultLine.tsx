import {
  dependsOnAngle,
  exactForm,
  preview,
  shownText,
  speakText,
  type Calculation,
  type Session,
} from '@algebra-photo-solver/calculator';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { rowPiece, textPiece, type Pen, type Piece } from '../../components/math/pieces';
import { typesetText } from '../../components/math/typeset';
import { useZoomRelief } from '../../components/useLargeText';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';
import { colors, space, type } from '../../theme';
import { copyResult } from './actions';
import { fitted, type Room } from './fitted';
import { ANGLE_NAMES } from './keys';

interface Props {
  size: number;
  room: Room;
}

/** Room for "degrees" on a line of its own. */
const NOTE_WIDTH = 60;

/** The wrong angle mode is the commonest slip, so a result that depends on it says so. */
function angleNote({ entry, outcome, angle }: Session, result: Calculation | null): string | null {
  return result && dependsOnAngle(entry.row) ? `in ${ANGLE_NAMES[outcome?.angle ?? angle]}` : null;
}

/** Not where it would only repeat the entry. */
function exactBeside({ entry }: Session, result: Calculation): string | null {
  const exact = exactForm(result);
  return exact === null || exact === shownText(entry.row, 'decimal') ? null : exact;
}

function valuePiece(digits: string, exact: string | null, pen: Pen): Piece {
  const value = typesetText(digits, pen);
  if (exact === null) return value;
  const small = { size: pen.size * 0.7, color: colors.deep, bold: false };
  return rowPiece([typesetText(exact, small), textPiece('≈', 'operator', small), value]);
}

/** Faint while it is live, and bold after "=". Beside it, one line says what is wrong. */
export function ResultLine({ size, room }: Props): ReactElement {
  const session = useCalculator((state) => state.session);
  const format = useSettings((state) => state.resultFormat);
  const relief = useZoomRelief();
  const { entry, angle, outcome, refusal } = session;
  const result = outcome?.calculation ?? preview(entry.row, angle, format);
  const problem = refusal ?? outcome?.calculation.fault?.reason;
  const note = problem ?? angleNote(session, result);
  const exact = result && exactBeside(session, result);
  const width = room.width - (note ? NOTE_WIDTH : 0);
  const color = !outcome ? colors.muted : result?.fault ? colors.redText : colors.ink;

  return (
    <View style={[styles.line, { height: room.height }, result?.fault && styles.stacked]}>
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={[styles.note, { fontSize: 13 * Math.sqrt(relief) }, !!problem && styles.problem]}
      >
        {note}
      </Text>
      {result && (
        <Pressable
          role="img"
          focusable={false}
          aria-label={`${outcome ? 'Result' : 'Live result'}: ${speakText(result[format])}${exact ? `, exactly ${speakText(exact)}` : ''}`}
          testID="result"
          onLongPress={copyResult}
          style={styles.result}
        >
          {result.fault ? (
            <Text
              maxFontSizeMultiplier={1.2}
              style={[{ color, fontSize: 20 * relief }, outcome && styles.finalError]}
            >
              {result.fault.error}
            </Text>
          ) : (
            fitted(size, { ...room, width }, (fittedSize) =>
              valuePiece(result[format], exact, { size: fittedSize, color, bold: outcome !== null }),
            ).element
          )}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', justifyContent: 'center' },
  note: { ...type.caption, flexShrink: 1 },
  problem: { color: colors.redText },
  result: { justifyContent: 'center', paddingLeft: space.sm, userSelect: 'none' },
  finalError: { fontWeight: '700' },
});
