import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProblemText } from '../../components/ProblemText';
import { guarded } from '../../components/TapGuard';
import { openPageProblem } from '../../navigation/solveFlow';
import { card, colors, pressedLook, sizes, space, type } from '../../theme';
import { spoken } from '../../utils/spoken';
import type { PageProblem } from '../../utils/worksheet';

const UNREAD = 'Tap to read it up close';

export function ProblemRow({ problem }: { problem: PageProblem }): ReactElement {
  const { name, instruction, text, solveId } = problem;
  const label = [name, instruction, text ? spoken(text) : UNREAD, solveId && 'solved']
    .filter(Boolean)
    .join(', ');
  return (
    <View role="listitem">
      <Pressable
        role="button"
        aria-label={label}
        onPress={guarded(() => openPageProblem(problem))}
        style={({ pressed }) => [styles.row, pressed && pressedLook]}
      >
        <View style={styles.words}>
          <Text style={type.caption}>{[name, instruction].filter(Boolean).join(' · ')}</Text>
          {text ? <ProblemText text={text} small /> : <Text style={type.body}>{UNREAD}</Text>}
        </View>
        <Icon
          name={solveId ? 'check-circle' : 'chevron-right'}
          color={solveId ? colors.green : colors.deep}
        />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...card,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    gap: space.sm,
  },
  words: { flex: 1, gap: space.xs },
});
