import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Card } from '../../assets/study/schema';
import { card as cardLook, colors, pressedLook, radii, space, type } from '../../theme';
import { spoken } from '../../utils/spoken';
import { moveFocus } from '../../services/focus';
import { Passage } from './Passage';

interface Props {
  card: Card;
  side: 'front' | 'back';
  onFlip: () => void;
}

export function Flashcard({ card, side, onFlip }: Props): ReactElement {
  const name = side === 'front' ? 'Question' : 'Answer';
  return (
    <Pressable
      ref={moveFocus}
      role="button"
      aria-label={`${name}: ${card[side].split('\n').map(spoken).join(' ')}`}
      accessibilityHint="Flips the card"
      onPress={onFlip}
      style={({ pressed }) => [styles.card, side === 'front' && styles.front, pressed && pressedLook]}
    >
      <Text style={styles.name}>{name}</Text>
      <View style={styles.face}>
        <Passage text={card[side]} />
      </View>
      <Text style={styles.hint}>Tap to flip</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardLook,
    flexGrow: 1,
    padding: space.lg,
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colors.cell,
  },
  front: { backgroundColor: colors.pale },
  name: { ...type.overline, color: colors.deep, textAlign: 'center' },
  face: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
  hint: { ...type.caption, textAlign: 'center' },
});
