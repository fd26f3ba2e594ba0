import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MathText } from '../../components/math';
import { card, colors, pressedLook, radii, sizes, space, type } from '../../theme';
import { spoken } from '../../utils/spoken';

const MARKS = {
  open: { cell: colors.cell, body: colors.white, icon: null, said: '' },
  passed: { cell: colors.divider, body: colors.white, icon: null, said: '' },
  right: { cell: colors.green, body: colors.greenFill, icon: 'check', said: ', right answer' },
  wrong: { cell: colors.red, body: colors.redFill, icon: 'close', said: ', your answer, wrong' },
} as const;

export type Mark = keyof typeof MARKS;

export function letterOf(option: number): string {
  return 'ABCD'.charAt(option);
}

interface Props {
  index: number;
  text: string;
  mark: Mark;
  onPress: () => void;
}

/** Drawn like a step card, with a letter in place of the number. */
export function QuizOption({ index, text, mark, onPress }: Props): ReactElement {
  const { cell, body, icon, said } = MARKS[mark];
  return (
    <Pressable
      role="button"
      aria-label={`Option ${letterOf(index)}: ${spoken(text)}${said}`}
      disabled={mark !== 'open'}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        { borderColor: cell, backgroundColor: body },
        pressed && pressedLook,
      ]}
    >
      <View style={[styles.cell, { backgroundColor: cell }]}>
        <Text style={[type.label, icon && styles.markedLetter]}>{letterOf(index)}</Text>
      </View>
      <View style={styles.body}>
        <MathText text={text} size={18} />
      </View>
      {icon && (
        <View style={styles.mark}>
          <Icon name={icon} color={cell} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: { ...card, minHeight: 52, flexDirection: 'row', borderRadius: radii.step, overflow: 'hidden' },
  cell: { minWidth: sizes.target, alignItems: 'center', justifyContent: 'center' },
  markedLetter: { color: colors.white },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: space.xs },
  mark: { justifyContent: 'center', paddingRight: space.md },
});
