import type { Axis } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../../theme';
import { clamp } from '../../../utils/geometry';

/** Maps an axis's values onto the points from `start` to `end`. */
export function scaleOf({ min, max }: Axis, start: number, end: number): (value: number) => number {
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

const LABEL_WIDTH = 140;

interface LabelProps {
  text: string;
  /** The middle of the label's top edge, or its right corner when `align` is `right`. */
  x: number;
  y: number;
  /** The figure's width, which the label is kept within. */
  room: number;
  align?: 'center' | 'right';
  strong?: boolean;
}

/** Text over a figure, in the app's own typeface. Its size is fixed: the description says the same at any size. */
export function Label({ text, x, y, room, align = 'center', strong }: LabelProps): ReactElement {
  const half = text.length * 3.6;
  const left = align === 'right' ? x - LABEL_WIDTH : clamp(x, half, room - half) - LABEL_WIDTH / 2;
  return (
    <View style={[styles.place, { left, top: y, alignItems: align === 'right' ? 'flex-end' : 'center' }]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, strong && styles.strong]}>
        {text.replace(/-/g, '−')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', width: LABEL_WIDTH },
  label: { fontSize: 11, color: colors.muted },
  strong: {
    paddingHorizontal: 3,
    borderRadius: 4,
    fontSize: 12,
    fontWeight: '700',
    color: colors.ink,
    backgroundColor: colors.highlight,
  },
});
