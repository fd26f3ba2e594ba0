import { readProblem } from '@algebra-photo-solver/algebra';
import { readingsOf } from '@algebra-photo-solver/notation';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MathText, Readings } from '../../components/math';
import type { TypedProblem } from '../../stores/draft';
import { colors, radii, space, type } from '../../theme';

interface Props {
  readonly problem: TypedProblem;
  readonly onPick: (reading: string) => void;
}

/** The problem as it will be read, typeset, or what stops it from being read. */
export function Preview({ problem: { text }, onPick }: Props): ReactElement | null {
  const settled = useDeferredValue(text);
  const problem = useMemo(() => readProblem(settled, ''), [settled]);
  const readings = readingsOf(settled);
  if (readings.length > 0)
    return (
      <View style={styles.preview}>
        <Readings readings={readings} onPick={onPick} />
      </View>
    );
  if (settled.trim() === '' || problem.kind === 'words') return null;
  if (problem.kind === 'declined' && problem.reason !== 'unsupported') {
    return (
      <View style={styles.preview}>
        <Text style={type.caption}>{problem.message}</Text>
      </View>
    );
  }
  const lines = problem.kind === 'several' ? problem.problems : [problem.text];
  return (
    <View testID="preview" style={styles.preview}>
      <Text style={type.caption}>{('instruction' in problem && problem.instruction) || 'Reads as'}</Text>
      {lines.map((line, index) => (
        <MathText key={index} text={line} size={22} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 72,
    justifyContent: 'center',
    padding: space.md,
    gap: space.xs,
    borderRadius: radii.step,
    backgroundColor: colors.mist,
  },
});
