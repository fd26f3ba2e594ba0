import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, radii, space, type } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  message: string;
  /** What to do next. */
  children: ReactNode;
}

/** Fills a page that has nothing else to show. */
export function EmptyState({ icon, message, children }: Props): ReactElement {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <View style={styles.disc}>
        <Icon name={icon} size={44} color={colors.deep} />
      </View>
      <Text style={styles.message}>{message}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.white },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, gap: space.lg },
  disc: { padding: space.xl, borderRadius: radii.pill, backgroundColor: colors.pale },
  message: { ...type.body, maxWidth: 290, textAlign: 'center' },
});
