import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, space, type } from '../../theme';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function Progress({ label, done, total }: Props): ReactElement {
  return (
    <View style={styles.progress}>
      <Text aria-live="polite" style={type.caption}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.pale, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.deep },
});
