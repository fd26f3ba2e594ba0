import type { PrintedStep } from '@algebra-photo-solver/algebra';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type } from '../../../theme';
import { lineBefore } from './lineBefore';
import { StepCard } from './StepCard';

interface Props {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
  problem: string;
  steps: readonly PrintedStep[];
}

export function StepList({ title, action, problem, steps }: Props): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={3} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      <View key={title} role="list" style={styles.steps}>
        {steps.map((step, at) => (
          <StepCard key={at} number={`${at + 1}`} step={step} previous={lineBefore(steps, at, problem)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  title: { ...type.overline, flexShrink: 1 },
  steps: { gap: 10 },
});
