import { type Reading, readQuestion } from '@algebra-photo-solver/questions';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MathText, Readings } from '../../components/math';
import type { TypedProblem } from '../../stores/draft';
import { colors, radii, space, type } from '../../theme';

interface Props {
  readonly problem: TypedProblem;
  readonly onPick: (reading: string) => void;
}

function typesetLines(caption: string, lines: readonly string[]): ReactElement {
  return (
    <View testID="preview" style={styles.preview}>
      <Text style={type.caption}>{caption || 'Reads as'}</Text>
      {lines.map((line, index) => (
        <MathText key={index} text={line} size={22} />
      ))}
    </View>
  );
}

function shown(reading: Reading, onPick: Props['onPick']): ReactElement | null {
  switch (reading.kind) {
    case 'question':
      return typesetLines(reading.question.instruction, reading.question.text.split('\n'));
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
