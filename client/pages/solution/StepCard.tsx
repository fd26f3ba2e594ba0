import { changedParts, type PrintedStep } from '@algebra-photo-solver/algebra';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MathText, Prose } from '../../components/math';
import { colors, radii, space, type } from '../../theme';

interface Props {
  number: number;
  step: PrintedStep;
  /** The line before, against which this one's changes are highlighted. */
  previous: string;
}

/** How "Check my work" shows the student's own lines. */
export const WORK_MARKS = {
  right: { icon: 'check-bold', color: colors.green, fill: colors.greenFill },
  slip: { icon: 'close-thick', color: colors.redText, fill: colors.redFill },
} as const;

export const StepCard = memo(function StepCard({ number, step, previous }: Props): ReactElement {
  const verdict = step.mark === 'unsure' ? null : step.mark;
  const mark = verdict && WORK_MARKS[verdict];
  return (
    <View role="listitem" style={styles.card}>
      <View style={[styles.cell, mark && { backgroundColor: mark.fill }]}>
        <Text maxFontSizeMultiplier={1.3} style={type.heading}>
          {number}
        </Text>
        {mark && <Icon name={mark.icon} size={20} color={mark.color} />}
      </View>
      <View style={styles.body}>
        <Prose text={step.explanation} size={15} />
        {step.math !== '' && (
          <MathText
            text={step.math}
            size={20}
            color={verdict === 'slip' ? colors.redText : colors.ink}
            highlight={verdict ? undefined : (tree) => changedParts(previous, tree)}
          />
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
