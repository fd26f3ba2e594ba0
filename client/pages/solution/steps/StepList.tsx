import type { PrintedStep } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type } from '../../../theme';
import { StepCard } from './StepCard';

interface Props {
  title: string;
  problem: string;
  steps: readonly PrintedStep[];
}

export function StepList({ title, problem, steps }: Props): ReactElement {
  return (
    <>
      <Text role="heading" aria-level={3} style={type.overline}>
        {title}
      </Text>
      <View key={title} role="list" style={styles.steps}>
        {steps.map((step, at) => {
          // What differs from a slip is no news.
          const previous = steps[at - 1]?.mark === 'slip' ? '' : (steps[at - 1]?.math ?? problem);
          return <StepCard key={at} number={`${at + 1}`} step={step} previous={previous} />;
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ steps: { gap: 10 } });
