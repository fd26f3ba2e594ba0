import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { colors, radii, space } from '../../theme';
import { Reading, type Doubt } from './Reading';

interface Props {
  text: string;
  doubt?: Doubt;
  /** The words on the button. */
  action?: string;
  onEdit?: () => void;
  /** Left out for a reading that cannot be solved as it is. */
  onSolve?: () => void;
}

export function ReadingCard({ text, doubt, action = 'Solve', onEdit, onSolve }: Props): ReactElement {
  return (
    <View role="group" aria-label={text} style={styles.card}>
      <View style={styles.reading}>
        <Reading text={text} doubt={doubt} />
      </View>
      <View style={styles.buttons}>
        {onEdit && <IconButton icon="pencil-outline" label="Edit" color={colors.deep} onPress={onEdit} />}
        {onSolve && <PillButton label={action} small onPress={onSolve} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: radii.step,
    backgroundColor: colors.white,
  },
  reading: { flexGrow: 1, maxWidth: '100%', padding: space.sm },
  buttons: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
