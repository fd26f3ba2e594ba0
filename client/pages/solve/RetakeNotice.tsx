import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useFreeCorrections } from '../../stores/account';
import { NO_RETAKE, useShot } from '../../stores/shot';
import { colors, radii, space, type } from '../../theme';
import { describeCorrections } from '../../utils/resetTime';

/** A retake that was left on Crop is still one, though its note stays behind. It ends on leaving the camera. */
function resumeRetake(): () => void {
  useShot.setState(({ shot, retake }) => ({
    retake: { ...retake, corrects: retake.corrects ?? shot?.corrects },
  }));
  return () => useShot.setState({ retake: NO_RETAKE });
}

function endRetake(): void {
  useShot.setState({ retake: NO_RETAKE });
  useShot.getState().change({ corrects: undefined });
}

/** Says that the next photo corrects a solve. */
export function RetakeNotice({ otherwise }: { otherwise?: ReactNode }): ReactNode {
  const corrections = useFreeCorrections(useShot(({ retake }) => retake.corrects));
  useFocusEffect(resumeRetake);
  if (!corrections) return otherwise;
  return (
    <View style={styles.notice}>
      <Text maxFontSizeMultiplier={1.3} style={styles.words}>
        This retake replaces the last solve. {describeCorrections(corrections)}.
      </Text>
      <IconButton icon="close" label="Keep the last solve" size={20} onPress={endRetake} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingLeft: space.md,
    borderRadius: radii.step,
    backgroundColor: colors.pale,
  },
  words: { ...type.caption, flex: 1, fontSize: 13, color: colors.ink },
});
