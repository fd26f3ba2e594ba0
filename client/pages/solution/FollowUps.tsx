import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { PillButton } from '../../components/PillButton';
import { openPageProblem, openShot } from '../../navigation/solveFlow';
import { useFreeCorrections } from '../../stores/account';
import type { Solve } from '../../stores/history';
import { originOf, usePageProblems } from '../../stores/shot';
import { colors, type } from '../../theme';
import { describeCorrections } from '../../utils/resetTime';
import { nextAfter } from '../../utils/worksheet';

/** What can follow a solve: the other problems in its photo, and any free corrections. */
export function FollowUps({ solve }: { solve: Solve }): ReactElement {
  const problems = usePageProblems();
  const origin = originOf(solve.id);
  const next = origin && nextAfter(problems, origin);
  const corrections = useFreeCorrections(solve.id);
  return (
    <>
      {origin && (
        <ButtonRow>
          {next && (
            <PillButton label="Next problem" tone="black" small grow onPress={() => openPageProblem(next)} />
          )}
          <PillButton label="Another from this photo" tone="white" small grow onPress={openShot} />
        </ButtonRow>
      )}
      {corrections && (
        <Text style={styles.corrections}>
          {solve.imageName ? 'Misread?' : 'Mistyped?'} {describeCorrections(corrections)}.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corrections: { ...type.caption, textAlign: 'center', color: colors.ink },
});
