import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import { useBackWithout } from '../../components/useBackWithout';
import { usePlan } from '../../stores/account';
import { usePageProblems, useShot } from '../../stores/shot';
import { colors, space, type } from '../../theme';
import { BoxedPhoto } from './BoxedPhoto';
import { ProblemRow } from './ProblemRow';

/** The photo with a box on each of its problems, and the same problems as a list. */
export function ProblemsPage(): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const shot = useShot((store) => store.shot);
  const problems = usePageProblems();
  const { isPremium } = usePlan();
  useBackWithout(shot?.page);
  const solved = problems.filter(({ solveId }) => solveId).length;
  return (
    <View style={styles.page}>
      {focused && <StatusBar style="light" />}
      <PageHeader
        title="Tap a problem"
        color={colors.white}
        actions={
          <IconButton
            icon="crop"
            label="Crop one by hand"
            color={colors.white}
            onPress={() => navigation.navigate('Crop', undefined, { pop: true })}
          />
        }
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
        <Text style={styles.count}>
          {solved > 0 ? `${solved} of ${problems.length} solved.` : `${problems.length} problems found.`}
          {!isPremium && ' Each counts as one solve.'}
        </Text>
        {shot?.page && <BoxedPhoto photo={shot.photo} turns={shot.page.turns} problems={problems} />}
        <View role="list" aria-label="Problems in the photo" style={styles.list}>
          {problems.map((problem, index) => (
            <ProblemRow key={index} problem={problem} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  content: { gap: space.md },
  count: { ...type.caption, paddingHorizontal: space.lg, color: colors.silver },
  list: { paddingHorizontal: space.lg, gap: space.sm },
});
