import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { CroppedPhoto } from '../../components/CroppedPhoto';
import { useSolveImage } from '../../components/useSolveImage';
import { useFreeCorrections, usePlan } from '../../stores/account';
import type { TypedProblem } from '../../stores/draft';
import { useHistory } from '../../stores/history';
import { colors, type } from '../../theme';
import { describeCorrections } from '../../utils/resetTime';

/** The photo that a reading came from, to compare it with, and what correcting it costs. */
export function ReadingSource({ problem }: { problem: TypedProblem }): ReactElement {
  const corrected = useHistory(({ solves }) => solves.find(({ id }) => id === problem.corrects));
  const keptPhoto = useSolveImage(corrected?.imageName ?? null);
  const photo = problem.imageBase64 ? `data:image/jpeg;base64,${problem.imageBase64}` : keptPhoto;
  const { isPremium } = usePlan();
  const corrections = useFreeCorrections(problem.corrects);
  return (
    <>
      {photo && <CroppedPhoto uri={photo} maxHeight={80} />}
      {corrected && !isPremium && (
        <Text style={styles.cost}>
          {corrections
            ? `This correction is free. ${describeCorrections(corrections)}.`
            : 'This counts as a new solve.'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cost: { ...type.caption, alignSelf: 'flex-start', backgroundColor: colors.white },
});
