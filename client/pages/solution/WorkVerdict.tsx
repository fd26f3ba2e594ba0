import type { PrintedStep } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { radii, space, type } from '../../theme';
import { MARKS } from './steps/marks';

/** For "Check my work". It comes before the answer, whose "Checked" mark could pass for a verdict on the student's lines. */
export function WorkVerdict({ steps }: { steps: readonly PrintedStep[] }): ReactElement | null {
  const marks = steps.map(({ mark }) => mark);
  const slip = marks.indexOf('slip');
  if (slip < 0 && (!marks.includes('right') || marks.includes('unsure'))) return null;
  const { icon, color, fill } = MARKS[slip < 0 ? 'right' : 'slip'];
  return (
    <View style={[styles.verdict, { backgroundColor: fill }]}>
      <Icon name={icon} color={color} />
      <Text style={[styles.words, { color }]}>
        {slip < 0
          ? 'Every line of your work is correct.'
          : `Your work has a slip. See step\u00a0${slip + 1}.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    padding: space.md,
    gap: space.sm,
    borderRadius: radii.step,
  },
  words: { ...type.label, flex: 1 },
});
