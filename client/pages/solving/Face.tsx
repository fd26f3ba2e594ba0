import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';

/** Made of maths: eyes of plus and equals signs, mouths of a sine wave and a parabola. */
const FEATURES = {
  puzzled: 'M34 48h16m-8-8v16M70 44h16M70 52h16M38 82q5.5-9 11 0t11 0 11 0 11 0',
  sorry: 'M34 48h16M70 48h16M40 88q20-26 40 0',
} as const;

export function Face({ mood }: { mood: keyof typeof FEATURES }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={120} height={120} fill="none" stroke={colors.white} strokeWidth={4} strokeLinecap="round">
        <Circle cx={60} cy={60} r={54} />
        <Path d={FEATURES[mood]} />
      </Svg>
    </View>
  );
}
