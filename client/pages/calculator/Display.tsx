import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useCalculator } from '../../stores/calculator';
import { colors, radii, sizes, space } from '../../theme';
import { ExpressionLine } from './ExpressionLine';
import { ResultLine } from './ResultLine';

const ROOMY_SCREEN = 700;
const COMPACT = { entry: 26, result: 28, resultHeight: 48 };
const ROOMY = { entry: 32, result: 38, resultHeight: 72 };

/** Browsers announce a status region; phones are told by the store. */
function Announcement(): ReactElement {
  const announcement = useCalculator((state) => state.announcement);
  return (
    <Text role="status" style={styles.unseen}>
      {announcement}
    </Text>
  );
}

export function Display(): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const look = height >= ROOMY_SCREEN ? ROOMY : COMPACT;
  const scale = Math.min(fontScale, 1.4);
  const room = { width: Math.min(width, sizes.column) - 2 * space.xl, height: look.resultHeight };
  return (
    <View style={styles.display}>
      <ExpressionLine size={look.entry * scale} />
      <ResultLine size={look.result * scale} room={room} />
      <Announcement />
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 3,
    flexBasis: 112,
    paddingVertical: 2,
    marginHorizontal: space.xs,
    marginBottom: space.xs,
    borderRadius: radii.step,
    backgroundColor: colors.mist,
    overflow: 'hidden',
  },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
