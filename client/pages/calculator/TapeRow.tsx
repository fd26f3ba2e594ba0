import { dependsOnAngle, shownText, speakText, type ResultFormat } from '@algebra-photo-solver/calculator';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MathText } from '../../components/math';
import { SwipeRow } from '../../components/SwipeRow';
import { hasValue, type CalcEntry } from '../../stores/tape';
import { card, colors, sizes, space } from '../../theme';
import { ANGLE_NAMES } from './keys';
import { deleteRow, openEntry } from './undoable';

interface Props {
  row: CalcEntry;
  format: ResultFormat;
}

export const TapeRow = memo(function TapeRow({ row, format }: Props): ReactElement {
  const { id, entry, angleMode } = row;
  const expression = shownText(entry, format);
  const result = format === 'fraction' ? row.fractionResult : row.result;
  const hasAngles = dependsOnAngle(entry);
  const spoken = speakText(expression) + (hasAngles ? `, in ${ANGLE_NAMES[angleMode]},` : '');
  return (
    <View testID="tape-row" style={styles.place}>
      <SwipeRow
        id={id}
        label={`${spoken} ${hasValue(row) ? 'equals' : 'is'} ${speakText(result)}`}
        deleteLabel={`Delete ${speakText(expression)}`}
        onPress={() => openEntry(entry, angleMode)}
        onDelete={() => deleteRow(row)}
        style={card}
      >
        <View aria-hidden style={styles.content}>
          <View style={[styles.side, styles.expression]}>
            <MathText text={expression} size={15} color={colors.muted} />
            {hasAngles && <Text style={styles.mode}>{angleMode.toUpperCase()}</Text>}
          </View>
          <View style={[styles.side, styles.result]}>
            {hasValue(row) && <Text style={styles.equals}>=</Text>}
            <MathText text={result} size={16} bold color={hasValue(row) ? colors.ink : colors.redText} />
          </View>
        </View>
      </SwipeRow>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.xs, paddingTop: space.xs },
  content: {
    minHeight: sizes.target,
    flexDirection: 'row',
    // A long row has its result on top, where a small screen still shows it.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 2,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  expression: { flexShrink: 1 },
  result: { marginLeft: 'auto' },
  equals: { fontSize: 16, color: colors.muted },
  mode: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.pale,
    color: colors.ink,
    fontSize: 11,
    fontWeight: '800',
  },
});
