import { MAX_PROBLEM_LENGTH } from '@algebra-photo-solver/api';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MathInput, MathKeys } from '../../../components/math';
import { keysFor } from '../../../components/math/input/keys';
import type { MathInputControl } from '../../../components/math/input/useMathInput';
import { PillButton } from '../../../components/PillButton';
import { useLargeText } from '../../../components/useLargeText';
import { colors, space } from '../../../theme';

interface Props {
  input: MathInputControl;
  problem: string;
  canCheck: boolean;
  onCheck: () => void;
  onHint: () => void;
}

/** The field between Hint and Check, over the maths keys. It sits on the phone's keyboard. */
export function Dock({ input, problem, canCheck, onCheck, onHint }: Props): ReactElement {
  const pages = useMemo(() => keysFor(problem), [problem]);
  const isTight = useLargeText();
  return (
    <View style={styles.dock}>
      <View style={styles.row}>
        {isTight ? (
          <IconButton icon="lightbulb-on-outline" label="Hint" style={styles.hint} onPress={onHint} />
        ) : (
          <PillButton label="Hint" tone="white" small style={styles.hint} onPress={onHint} />
        )}
        <MathInput
          input={input}
          aria-label="Next line"
          placeholder="Next line"
          maxLength={MAX_PROBLEM_LENGTH}
          enterKeyHint="go"
          blurOnSubmit={false}
          onSubmitEditing={onCheck}
          style={styles.field}
        />
        <IconButton
          icon="arrow-up"
          label="Check this line"
          color={colors.white}
          disabled={!canCheck}
          style={styles.check}
          onPress={onCheck}
        />
      </View>
      <MathKeys input={input} pages={pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingTop: 6, gap: 6 },
  hint: { backgroundColor: colors.highlight },
  field: { flex: 1, minWidth: 0, paddingVertical: space.sm, textAlignVertical: 'center' },
  check: { backgroundColor: colors.deep },
});
