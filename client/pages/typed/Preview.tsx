import { parse } from '@algebra-photo-solver/notation';
import { type Reading, readQuestion } from '@algebra-photo-solver/questions';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MathText, Readings } from '../../components/math';
import { withGapsFilled } from '../../components/math/gaps';
import { ProblemText } from '../../components/ProblemText';
import type { TypedProblem } from '../../stores/draft';
import { colors, radii, space, type } from '../../theme';

interface Props {
  readonly problem: TypedProblem;
  readonly onPick: (reading: string) => void;
}

function captioned(caption: string, content: ReactNode): ReactElement {
  return (
    <View testID="preview" style={styles.preview}>
      <Text style={type.caption}>{caption || 'Reads as'}</Text>
      {content}
    </View>
  );
}

function typesetLines(caption: string, lines: readonly string[]): ReactElement {
  return captioned(
    caption,
    lines.map((line, index) => <ProblemText key={index} text={line} small />),
  );
}

function shown(reading: Reading, onPick: Props['onPick']): ReactElement | null {
  switch (reading.kind) {
    case 'question':
      return typesetLines(reading.question.instruction, [reading.question.text]);
    case 'working':
      return typesetLines('Your working', reading.lines);
    case 'several':
      return typesetLines('', reading.problems);
    case 'ambiguous':
      return (
        <View style={styles.preview}>
          <Readings readings={reading.readings} onPick={onPick} />
        </View>
      );
    case 'declined':
      // What the built-in solver cannot do, an AI provider may.
      if (reading.reason === 'unsupported') return typesetLines('', reading.text.split('\n'));
      return (
        <View style={styles.preview}>
          <Text style={type.caption}>{reading.message}</Text>
        </View>
      );
    case 'unread':
      return null;
  }
}

/** The problem as it will be read, typeset; or its readings, to pick from; or what stops it from being read. */
export function Preview({ problem, onPick }: Props): ReactElement | null {
  const [text, note] = [useDeferredValue(problem.text), useDeferredValue(problem.note)];
  const reading = useMemo(() => {
    const noted = readQuestion(text, note);
    // A note that is half typed is not understood yet.
    return noted.kind === 'unread' || noted.kind === 'declined' ? readQuestion(text, '') : noted;
  }, [text, note]);
  const filled = withGapsFilled(text).text;
  if (filled !== text && parse(filled).ok)
    return captioned('Fill each box. → moves to the next.', <MathText text={text} size={20} isDraft />);
  return text.trim() === '' ? null : shown(reading, onPick);
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 72,
    justifyContent: 'center',
    padding: space.md,
    gap: space.xs,
    borderRadius: radii.step,
    backgroundColor: colors.mist,
  },
});
