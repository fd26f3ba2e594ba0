import {
  preview,
  speakText,
  usesAngles,
  type Calculation,
  type Session,
} from '@algebra-photo-solver/calculator';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { typesetText } from '../../components/math/typeset';
import { useZoomRelief } from '../../components/useLargeText';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';
import { colors, space, type } from '../../theme';
import { copyResult } from './actions';
import { fitted, type Room } from './fitted';

interface Props {
  size: number;
  room: Room;
}

/** The wrong angle mode is the commonest slip, so a result that depends on it says so. */
function angleNote({ entry, outcome, angle }: Session, result: Calculation | null): string | null {
  const hasAngles = entry.tokens.some((token) => typeof token === 'string' && usesAngles(token));
  if (!result || !hasAngles) return null;
  return (outcome?.angle ?? angle) === 'deg' ? 'in degrees' : 'in radians';
}

/** Faint while it is live, and bold after "=". Beside it, one line says what is wrong. */
export function ResultLine({ size, room }: Props): ReactElement {
  const session = useCalculator((state) => state.session);
  const format = useSettings((state) => state.resultFormat);
  const relief = useZoomRelief();
  const { entry, angle, outcome, refusal } = session;
  const result = outcome?.calculation ?? preview(entry.tokens, angle, format);
  const problem = refusal ?? outcome?.calculation.fault?.reason;
  const note = problem ?? angleNote(session, result);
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
          aria-label={`${outcome ? 'Result' : 'Live result'}: ${speakText(result[format])}`}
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
            fitted(size, room, (fittedSize) =>
              typesetText(result[format], { size: fittedSize, color, bold: outcome !== null }),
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
