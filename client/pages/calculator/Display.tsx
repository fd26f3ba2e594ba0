import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';
import { colors, radii, sizes, space, webOnly } from '../../theme';
import { ExpressionLine } from './ExpressionLine';
import { ResultLine } from './ResultLine';

const ROOMY_SCREEN = 700;
const LEAST_HEIGHT = 112;
const COMPACT = { entry: 26, result: 28, resultHeight: { decimal: 42, fraction: 48 } };
const ROOMY = { entry: 32, result: 38, resultHeight: { decimal: 72, fraction: 72 } };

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
  const format = useSettings((state) => state.resultFormat);
  const look = height >= ROOMY_SCREEN ? ROOMY : COMPACT;
  const scale = Math.min(fontScale, 1.4);
  const room = {
    width: Math.min(width, sizes.column) - 2 * space.xl,
    height: look.resultHeight[format] * scale,
  };
  return (
    <View style={[styles.display, { flexBasis: LEAST_HEIGHT * scale }]}>
      <View style={styles.contents}>
        <ExpressionLine size={look.entry * scale} />
        <ResultLine size={look.result * scale} room={room} />
        <Announcement />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 3,
    marginHorizontal: space.xs,
    marginBottom: space.xs,
    borderRadius: radii.step,
    backgroundColor: colors.mist,
    overflow: 'hidden',
  },
  // Sealed off, so that a key lays out the display alone and not the whole page.
  contents: { ...StyleSheet.absoluteFill, paddingVertical: 2, ...webOnly({ contain: 'strict' }) },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
