import { topicOf } from '@algebra-photo-solver/algebra';
import { CHECK_WORK_NOTE } from '@algebra-photo-solver/api';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CroppedPhoto } from '../../components/CroppedPhoto';
import { Prose } from '../../components/math';
import type { IconName } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { ProblemText } from '../../components/ProblemText';
import { useLargeText } from '../../components/useLargeText';
import { useSolveImage } from '../../components/useSolveImage';
import { editReading } from '../../navigation/solveFlow';
import type { Solve } from '../../stores/history';
import { colors, radii, space, type } from '../../theme';
import { fullNote } from '../../utils/solves';

/** For a problem that only the AI understood. */
const TYPE_NAMES: Record<Solve['problemType'], string> = {
  equation: 'Equation',
  expression: 'Expression',
  fraction: 'Fractions',
  power: 'Powers',
  root: 'Roots',
  word: 'Word problem',
  other: 'Algebra',
};

interface HeadingProps {
  topic: string;
  note: string;
  action?: { label: string; icon: IconName; onPress: () => void };
}

/** What kind of problem it is, and what was asked. */
export function ProblemHeading({ topic, note, action }: HeadingProps): ReactElement {
  const isLarge = useLargeText();
  return (
    <>
      <View style={[styles.row, !action && styles.bareRow, isLarge && styles.wrapping]}>
        <Text maxFontSizeMultiplier={1.4} style={styles.chip}>
          {topic}
        </Text>
        {action && <PillButton tone="link" small style={styles.edit} {...action} />}
      </View>
      {note !== '' && note !== CHECK_WORK_NOTE && <Prose text={note} size={14} color={colors.muted} />}
    </>
  );
}

/** The photo beside what was read from it, so that a misreading is seen and put right. */
export function ProblemView({ solve, hidesAnswer }: { solve: Solve; hidesAnswer?: boolean }): ReactElement {
  const { id, problemText, problemType, imageName, title, choice } = solve;
  const photo = useSolveImage(imageName);
  const note = fullNote(solve);
  const topic = useMemo(() => title ?? topicOf(problemText, note), [title, problemText, note]);
  return (
    <>
      {imageName && <CroppedPhoto uri={photo} maxHeight={84} />}
      <View>
        <ProblemHeading
          topic={topic || TYPE_NAMES[problemType]}
          note={note}
          action={{
            label: imageName ? 'Misread? Edit' : 'Edit',
            icon: 'pencil-outline',
            onPress: () => editReading({ text: problemText, note, corrects: id }),
          }}
        />
        <ProblemText text={problemText} choice={hidesAnswer ? undefined : choice} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  bareRow: { marginBottom: space.sm },
  chip: {
    ...type.label,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.step,
    fontSize: 13,
    color: colors.deep,
    backgroundColor: colors.pale,
  },
  edit: { flexShrink: 0, marginRight: -space.md },
});
