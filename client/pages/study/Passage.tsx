import { parse } from '@algebra-photo-solver/notation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MathText, Prose } from '../../components/math';
import { space } from '../../theme';

/** A question or a card's face, centred: a line of words, then any lines of maths. */
export function Passage({ text }: { text: string }): ReactElement {
  const [words = '', ...lines] = text.split('\n');
  return (
    <View style={styles.passage}>
      <Prose text={words} size={18} centered />
      {lines.map((line) => (
        <MathText key={line} text={line} size={parse(line).ok ? 24 : 18} centered />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ passage: { gap: space.md } });
