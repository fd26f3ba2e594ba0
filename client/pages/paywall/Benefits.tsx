import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { colors, gradient, radii, space, type } from '../../theme';

const BENEFITS: readonly [IconName, string][] = [
  ['camera-outline', 'Unlimited solves, with steps'],
  ['checkbox-marked-circle-outline', 'Every quiz'],
  ['cards-outline', 'Every deck and cheat sheet'],
];

export function Benefits(): ReactElement {
  return (
    <LinearGradient colors={gradient} style={styles.banner}>
      {BENEFITS.map(([icon, benefit]) => (
        <View key={benefit} style={styles.benefit}>
          <View style={styles.disc}>
            <Icon name={icon} size={20} color={colors.deep} />
          </View>
          <Text style={styles.words}>{benefit}</Text>
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.lg, gap: space.md, borderRadius: radii.sheet },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.white },
  words: { ...type.label, flex: 1 },
});
