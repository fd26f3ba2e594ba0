import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { CroppedPhoto } from '../../components/CroppedPhoto';
import { useNow } from '../../components/useNow';
import { useSolveImage } from '../../components/useSolveImage';
import { usePlan } from '../../stores/account';
import type { TypedProblem } from '../../stores/draft';
import { useHistory } from '../../stores/history';
import { colors, type } from '../../theme';
import { isFreeToCorrect } from '../../utils/solves';

/** The photo that a reading came from, to compare it with, and what correcting it costs. */
export function ReadingSource({ problem }: { problem: TypedProblem }): ReactElement {
  const corrected = useHistory(({ solves }) => solves.find(({ id }) => id === problem.corrects));
  const keptPhoto = useSolveImage(corrected?.imageName ?? null);
  const photo = problem.imageBase64 ? `data:image/jpeg;base64,${problem.imageBase64}` : keptPhoto;
  const { isPremium } = usePlan();
  const now = useNow();
  return (
    <>
      {photo && <CroppedPhoto uri={photo} maxHeight={80} />}
      {corrected && !isPremium && (
        <Text style={styles.cost}>
          {isFreeToCorrect(corrected, now) ? 'This correction is free.' : 'This counts as a new solve.'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cost: { ...type.caption, alignSelf: 'flex-start', backgroundColor: colors.white },
});
