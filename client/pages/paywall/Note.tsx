import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { colors, radii, space, type } from '../../theme';

export function Note({ children }: { children: string }): ReactElement {
  return (
    <Text role="alert" style={styles.note}>
      {children}
    </Text>
  );
}

export function NoPrices({ onReload }: { onReload: () => void }): ReactElement {
  return (
    <>
      <Note>{"Couldn't load the prices. Check your connection."}</Note>
      <PillButton label="Try again" tone="black" onPress={onReload} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { ...type.body, padding: space.md, borderRadius: radii.card, backgroundColor: colors.highlight },
});
