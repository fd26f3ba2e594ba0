import type { Reason } from '@algebra-photo-solver/algebra';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TOPICS } from '../../../assets/study/topics';
import { MathText, Prose } from '../../../components/math';
import { PillButton } from '../../../components/PillButton';
import { usePlan } from '../../../stores/account';
import { colors, radii, space, type } from '../../../theme';

/** The rule behind a step, with a tiny example and the way to its cheat sheet. */
export function Why({ reason: { why, example, sheet } }: { reason: Reason }): ReactElement {
  const navigation = useNavigation();
  const { isPremium } = usePlan();
  const topic = TOPICS.find(({ id }) => id === sheet);
  const isLocked = !topic?.free && !isPremium;
  return (
    <View style={[styles.why, topic && styles.endsInLink]}>
      <Prose text={why} size={15} />
      {example && (
        <View style={styles.example}>
          <Text style={type.caption}>Example</Text>
          <MathText text={example} size={17} />
        </View>
      )}
      {topic && (
        <PillButton
          label={isLocked ? 'Cheat sheet (Premium)' : 'Cheat sheet'}
          tone="link"
          small
          icon={isLocked ? 'lock-outline' : 'text-box-outline'}
          style={styles.link}
          onPress={() =>
            isLocked ? navigation.navigate('Paywall') : navigation.navigate('CheatSheet', { id: topic.id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  why: {
    marginBottom: space.md,
    padding: 10,
    gap: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cell,
    backgroundColor: colors.white,
  },
  endsInLink: { paddingBottom: 0 },
  example: { gap: 2 },
  link: { alignSelf: 'flex-start', marginTop: -space.sm, paddingHorizontal: 0 },
});
