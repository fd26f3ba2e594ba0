import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const DOODLES = [
  // A parabola on its axes
  'M18 70h72M46 22v72M30 28q28 104 56 0',
  // A square root
  'M132 52l8-4 9 22 14-44h44M174 42l18 22m0-22-18 22',
  // A balance
  'M150 128h64M182 128v46m-14 0h28M150 128l-12 24h24zM214 128l-12 24h24z',
  // A number line
  'M14 146h92m-7-6 7 6-7 6M34 141v10M82 141v10M53 146a5 5 0 1 0 10 0 5 5 0 1 0-10 0',
  // Pi
  'M44 202q3-8 11-8h30M58 194q0 20-6 32M74 194q-4 34 10 30',
  // Plus or minus
  'M130 208h22m-11-11v22m-11 8h22',
].join('');

/** Faint algebra doodles that fill their parent. */
export function LineArtPattern(): ReactElement {
  return (
    <View aria-hidden style={styles.pattern}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="doodles" width={240} height={240} patternUnits="userSpaceOnUse">
            <Path
              d={DOODLES}
              fill="none"
              stroke={colors.pale}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#doodles)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { ...StyleSheet.absoluteFill, opacity: 0.6, pointerEvents: 'none' },
});
