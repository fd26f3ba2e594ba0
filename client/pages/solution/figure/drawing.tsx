import type { Stretch, Tick } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../../theme';
import { grown, positioned } from '../../../utils/geometry';
import { LABEL_HEIGHT, labelWidth, type Placed } from './placeLabels';

export type Scale = (value: number) => number;

/** Maps an axis's values onto the points from `start` to `end`. */
export function scaleOf({ min, max }: Stretch, start: number, end: number): Scale {
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

export function withMinusSigns(text: string): string {
  return text.replace(/-(?![a-z]{2})/g, '−');
}

/** The numbers along a level axis: as many as fit side by side within its width. */
export function labelsAcross(ticks: readonly Tick[], toX: Scale, y: number, room: number): Placed[] {
  const labels: Placed[] = [];
  for (const { at, label } of ticks) {
    const [width, last] = [labelWidth(label), labels[labels.length - 1]];
    const x = toX(at) - width / 2;
    if (x >= (last ? last.x + last.width - 4 : -4) && x + width <= room + 4)
      labels.push({ text: label, x, y, width, height: LABEL_HEIGHT });
  }
  return labels;
}

/** A label's width is a guess, and a wider typeface must not be cut short. */
const SPARE = 8;

interface LabelProps {
  place: Placed;
  look?: 'tick' | 'axis' | 'point' | 'line';
  align?: 'center' | 'flex-end';
}

/** Text over a figure, in the app's own typeface. Its size is fixed: the description says the same at any size. */
export function Label({ place, look = 'tick', align = 'center' }: LabelProps): ReactElement {
  return (
    <View
      style={[
        positioned(grown(place, SPARE)),
        styles.place,
        { alignItems: align },
        align !== 'center' && styles.flush,
      ]}
    >
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, styles[look]]}>
        {withMinusSigns(place.text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'center' },
  flush: { paddingRight: SPARE },
  label: { borderRadius: 4, fontSize: 12, color: colors.muted },
  tick: { fontSize: 11 },
  axis: { fontSize: 13, fontStyle: 'italic' },
  point: { paddingHorizontal: 3, fontWeight: '700', color: colors.ink, backgroundColor: colors.highlight },
  line: { paddingHorizontal: 3, fontWeight: '700', backgroundColor: colors.white },
});
