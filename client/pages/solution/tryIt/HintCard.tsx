import type { Hint } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Prose } from '../../../components/math';
import { PillButton } from '../../../components/PillButton';
import { colors, type } from '../../../theme';
import { StepBody } from '../steps/StepBody';
import { LineCard } from './LineCard';
import { HINT_LEVELS } from './useWorking';

const LOOK = {
  icon: 'lightbulb-on-outline',
  label: 'Hint',
  color: colors.ink,
  fill: colors.highlight,
} as const;

interface Props {
  hint: Hint;
  level: number;
  previous: string;
  onUse: (line: string) => void;
}

export function HintCard({ hint: { nudge, rule, step }, level, previous, onUse }: Props): ReactElement {
  return (
    <LineCard testID="hint" look={LOOK}>
      <Text style={styles.count}>
        Hint {level} of {HINT_LEVELS}
      </Text>
      {level < HINT_LEVELS && <Prose text={level === 1 ? nudge : rule} size={15} />}
      {level === HINT_LEVELS && (
        <>
          <StepBody step={step} previous={previous} />
          <PillButton
            label="Use this line"
            tone="outline"
            small
            style={styles.use}
            onPress={() => onUse(step.math)}
          />
        </>
      )}
    </LineCard>
  );
}

const styles = StyleSheet.create({
  count: { ...type.overline, fontSize: 12, color: colors.muted },
  use: { alignSelf: 'flex-start' },
});
