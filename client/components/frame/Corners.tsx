import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { Size } from '../../utils/geometry';

/** `gap` keeps the corners from merging with white paper. */
const LOOKS = {
  frame: { length: 30, width: 4, gap: 3, radius: radii.card },
  box: { length: 14, width: 2, gap: 1, radius: radii.box },
} as const;

/** Four white brackets around their parent, whose size is `size`. */
export function Corners({ size, look }: { size: Size; look: keyof typeof LOOKS }): ReactElement {
  const { length, width, gap, radius } = LOOKS[look];
  const side = Math.min(length, size.width / 2, size.height / 2);
  const outset = -(width + gap);
  const curve = radius - outset;
  const [top, bottom] = [
    { top: outset, borderTopWidth: width },
    { bottom: outset, borderBottomWidth: width },
  ];
  const [left, right] = [
    { left: outset, borderLeftWidth: width },
    { right: outset, borderRightWidth: width },
  ];
  const corners = [
    { ...top, ...left, borderTopLeftRadius: curve },
    { ...top, ...right, borderTopRightRadius: curve },
    { ...bottom, ...left, borderBottomLeftRadius: curve },
    { ...bottom, ...right, borderBottomRightRadius: curve },
  ];
  return (
    <>
      {corners.map((corner, index) => (
        <View key={index} style={[styles.corner, corner, { width: side, height: side }]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', borderColor: colors.white } });
