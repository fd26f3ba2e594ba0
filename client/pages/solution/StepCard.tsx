import { changedParts, type Step } from '@algebra-photo-solver/algebra';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MathText, Prose } from '../../components/math';
import { colors, radii, space, type } from '../../theme';

interface Props {
  number: number;
  step: Step;
  /** The line before, against which this one's changes are highlighted. */
  previous: string;
}

export const StepCard = memo(function StepCard({ number, step, previous }: Props): ReactElement {
  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.cell}>
        <Text maxFontSizeMultiplier={1.3} style={type.heading}>
          {number}
        </Text>
      </View>
      <View style={styles.body}>
        <Prose text={step.explanation} size={15} />
        {step.math !== '' && (
          <MathText text={step.math} size={20} highlight={(tree) => changedParts(previous, tree)} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.step, overflow: 'hidden', backgroundColor: colors.white },
  cell: { minWidth: 40, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.cell },
  body: { flex: 1, padding: space.md, gap: space.sm },
});
