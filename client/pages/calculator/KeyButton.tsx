import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { typeset, typesetText } from '../../components/math/typeset';
import { useZoomRelief } from '../../components/useLargeText';
import { colors, pressedLook, radii } from '../../theme';
import { pressKey } from './actions';
import type { KeyFace, KeyTone } from './keys';

interface Props {
  face: KeyFace;
  onPress: () => void;
}

const HOLD_MS = 400;
const WORD_SIZE = 13;

const TONES: Readonly<Record<KeyTone, { fill: string; color: string; size: number }>> = {
  digit: { fill: colors.white, color: colors.ink, size: 24 },
  operator: { fill: colors.mist, color: colors.deep, size: 28 },
  function: { fill: colors.pale, color: colors.ink, size: 17 },
  second: { fill: colors.highlight, color: colors.ink, size: 16 },
  control: { fill: colors.deep, color: colors.white, size: 18 },
  equals: { fill: colors.ink, color: colors.white, size: 28 },
};

/** A device with no haptic engine rejects, and the key works all the same. */
function buzz(style: Haptics.ImpactFeedbackStyle): void {
  Haptics.impactAsync(style).catch(() => undefined);
}

function KeyLabel({ face: { label, tone } }: Pick<Props, 'face'>): ReactElement {
  const relief = useZoomRelief();
  const { color } = TONES[tone];
  const size = TONES[tone].size * relief;
  if (typeof label === 'string') {
    const isWord = /^(?:[A-Z]{3,}|2nd)$/.test(label);
    return (
      <Text
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color, fontSize: isWord ? WORD_SIZE * relief : size }, isWord && styles.word]}
      >
        {label}
      </Text>
    );
  }
  if ('icon' in label) return <Icon name={label.icon} size={24 * relief} color={color} />;
  const pen = { size, color, bold: false };
  return ('maths' in label ? typesetText(label.maths, pen) : typeset(label.boxes, pen)).element;
}

/** The gaps between keys belong to them, so the whole keypad takes touches. */
export function KeyButton({ face, onPress }: Props): ReactElement {
  const { name, tone, held } = face;
  const hold =
    held &&
    ((): void => {
      buzz(Haptics.ImpactFeedbackStyle.Medium);
      pressKey(held.key);
    });
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityActions={held && [{ name: 'longpress', label: held.name }]}
      onAccessibilityAction={hold}
      delayLongPress={HOLD_MS}
      onLongPress={hold}
      onPress={() => {
        buzz(Haptics.ImpactFeedbackStyle.Light);
        onPress();
      }}
      style={({ pressed }) => [styles.target, pressed && pressedLook]}
    >
      <View aria-hidden style={[styles.cap, { backgroundColor: TONES[tone].fill }]}>
        <KeyLabel face={face} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, userSelect: 'none' },
  cap: { flex: 1, margin: 2.5, borderRadius: radii.card, alignItems: 'center', justifyContent: 'center' },
  label: { fontWeight: '500' },
  word: { fontWeight: '800' },
});
