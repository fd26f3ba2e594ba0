import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { solveText } from '../../navigation/solveText';
import { usePlan } from '../../stores/account';
import type { Solve } from '../../stores/history';
import { originOf } from '../../stores/shot';
import { colors, space, type } from '../../theme';
import { fullNote } from '../../utils/solves';

/** Asks for a stored answer afresh, since the solver may have been mended since. */
export function SolveAgain({ solve }: { solve: Solve }): ReactElement {
  const { id, problemText, reportedWrong } = solve;
  const { isPremium, freeRedos } = usePlan();
  const again = { text: problemText, note: fullNote(solve), redoes: id };
  const ifReported = reportedWrong
    ? 'Free, since you reported it.'
    : 'Counts as a solve, unless you report it first.';
  return (
    <View style={styles.again}>
      <PillButton
        label="Solve again"
        tone="white"
        small
        icon="refresh"
        onPress={() => void solveText({ ...again, origin: originOf(id) })}
      />
      {!isPremium && <Text style={styles.cost}>{freeRedos > 0 ? ifReported : 'Counts as a solve.'}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  again: { alignItems: 'center', gap: space.xs },
  cost: { ...type.caption, textAlign: 'center', color: colors.ink },
});
