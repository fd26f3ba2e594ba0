import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useZoomRelief } from '../../components/useLargeText';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';
import { gradient, radii, sizes, space } from '../../theme';
import { pressKey, toggleFormat } from './actions';
import { KeyButton } from './KeyButton';
import { FACES, ROWS, SECOND, type FixedKey, type KeyFace } from './keys';

const TALLEST_KEY = 60;

/** Each toggle shows the mode that is on. */
const MODES = {
  deg: { name: 'degrees, switch to radians', tone: 'control', label: 'DEG' },
  rad: { name: 'radians, switch to degrees', tone: 'control', label: 'RAD' },
  decimal: { name: 'decimals, switch to fractions', tone: 'control', label: 'DEC' },
  fraction: { name: 'fractions, switch to decimals', tone: 'control', label: 'FRAC' },
  first: { name: 'second functions', tone: 'control', label: '2nd' },
  second: { name: 'second functions on, switch back', tone: 'second', label: '2nd' },
} as const satisfies Record<string, KeyFace>;

function AngleKey(): ReactElement {
  const angle = useCalculator((state) => state.session.angle);
  return <KeyButton face={MODES[angle]} onPress={() => pressKey('angle')} />;
}

function FormatKey(): ReactElement {
  const format = useSettings((state) => state.resultFormat);
  return <KeyButton face={MODES[format]} onPress={toggleFormat} />;
}

function SecondKey(): ReactElement {
  const isSecond = useCalculator((state) => state.isSecond);
  return (
    <KeyButton face={isSecond ? MODES.second : MODES.first} onPress={useCalculator.getState().toggleSecond} />
  );
}

function InputKey({ first }: { first: FixedKey }): ReactElement {
  const key = useCalculator((state) => (state.isSecond && SECOND[first]) || first);
  return <KeyButton face={FACES[key]} onPress={() => pressKey(key)} />;
}

/** Its size depends on the screen alone, so it never moves under the thumb. */
export const Keypad = memo(function Keypad(): ReactElement {
  const flexBasis = ROWS.length * sizes.target * useZoomRelief() + 2 * space.xs;
  return (
    <LinearGradient colors={gradient} style={[styles.keypad, { flexBasis }]}>
      {ROWS.map((row, at) => (
        <View key={at} style={styles.row}>
          {row.map((key) => {
            if (key === 'angle') return <AngleKey key={key} />;
            if (key === 'format') return <FormatKey key={key} />;
            return key === 'second' ? <SecondKey key={key} /> : <InputKey key={key} first={key} />;
          })}
        </View>
      ))}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 3,
    maxHeight: ROWS.length * TALLEST_KEY,
    marginHorizontal: space.xs,
    padding: space.xs,
    borderRadius: radii.step,
  },
  row: { flex: 1, flexDirection: 'row' },
});
