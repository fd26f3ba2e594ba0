import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import type { TypedProblem } from '../../stores/draft';
import { colors, radii, space, type } from '../../theme';

interface Props {
  readonly problem: TypedProblem;
  readonly onAsk: (note: string) => void;
}

/** Says that working can be checked and, once there is more than one line, fills in the note that asks for it. */
export function CheckWorkHint({ problem: { text, note }, onAsk }: Props): ReactElement | null {
  if (note !== '') return null;
  return (
    <View style={styles.hint}>
      {text.trim().includes('\n') ? (
        <PillButton
          label="Check my work"
          tone="link"
          icon="check"
          small
          onPress={() => onAsk('check my work')}
        />
      ) : (
        <Text style={type.caption}>
          Your working can be checked too. Type it under the problem, one line for each step.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'flex-start',
    padding: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
});
