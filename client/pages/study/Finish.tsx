import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Icon } from '../../components/Icon';
import { colors, gradient, radii, space, type } from '../../theme';
import { Spotlight } from './Spotlight';

/** The end of a quiz or a deck. */
export function Finish({ count, message }: { count: string; message: string }): ReactElement {
  return (
    <LinearGradient colors={gradient} style={styles.banner}>
      <Spotlight style={styles.content}>
        <Icon name="flag-checkered" size={48} color={colors.white} />
        <Text maxFontSizeMultiplier={1.4} style={styles.count}>
          {count}
        </Text>
        <Text style={styles.message}>{message}</Text>
      </Spotlight>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.sheet },
  content: { alignItems: 'center', gap: space.sm, padding: space.lg },
  count: { ...type.display, fontSize: 44 },
  message: { ...type.label, textAlign: 'center' },
});
