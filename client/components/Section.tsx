import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

/** A headed part of a page. */
export function Section({ title, icon, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} color={colors.deep} />}
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginBottom: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { ...type.heading, flex: 1 },
});
