import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type ScaledSize } from 'react-native';
import { MathText, Prose } from '../../../components/math';
import { typesetText } from '../../../components/math/typeset';
import { colors, radii, sizes, space, type } from '../../../theme';
import { clamp } from '../../../utils/geometry';
import { answerLines } from './answerLines';

/** The margins of the sheet, the card and the highlight, on both sides. */
const MARGINS = 6 * space.md;
const SAMPLE_SIZE = 20;

/** In font sizes. The typesetter's guess errs wide, and more so for words. */
function widthOf(text: string): number {
  const { width } = typesetText(text, { size: SAMPLE_SIZE, color: colors.ink, bold: true });
  return Math.min(width / SAMPLE_SIZE, 0.52 * text.length);
}

/** As large as fits on a line, or failing that, as keeps each of its alternatives on one. */
function sizeFor(answer: string, { width, fontScale }: ScaledSize): number {
  const room = (Math.min(width, sizes.column) - MARGINS) / fontScale;
  const fitting = (text: string): number => Math.floor(room / widthOf(text));
  const ofEachPart = Math.min(...answer.split(' or ').map(fitting));
  return fitting(answer) >= 20 ? Math.min(28, fitting(answer)) : clamp(ofEachPart, 16, 22);
}

function ComplexLine({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.complex}>
      <Text style={styles.complexLabel}>With complex numbers:</Text>
      <MathText text={text} size={15} centered />
    </View>
  );
}

/** One answer, as large as fits; or a row for each of several parts. */
export function AnswerText({ finalAnswer }: { finalAnswer: string }): ReactElement {
  const dimensions = useWindowDimensions();
  const lines = answerLines(finalAnswer);
  const isAlone = lines.length === 1;
  return (
    <View testID={isAlone ? undefined : 'answer'} style={[styles.answer, isAlone && styles.alone]}>
      {lines.map(({ label, text, complex }, at) => (
        <View key={at} style={!isAlone && [styles.part, at > 0 && styles.laterPart]}>
          <View style={isAlone ? styles.stacked : styles.row}>
            {label !== '' && <Prose text={label} size={15} bold={isAlone} centered={isAlone} />}
            {isAlone ? (
              <MathText testID="answer" text={text} size={sizeFor(text, dimensions)} bold centered />
            ) : (
              <View style={styles.value}>
                <MathText text={text} size={18} bold />
              </View>
            )}
          </View>
          {complex !== '' && <ComplexLine text={complex} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
  },
  alone: { paddingVertical: space.md },
  stacked: { gap: space.xs },
  part: { paddingVertical: 6 },
  laterPart: { borderTopWidth: 1, borderColor: colors.white },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: 2 },
  value: { maxWidth: '100%', marginLeft: 'auto' },
  complex: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 6,
    columnGap: 6,
  },
  complexLabel: { ...type.caption, fontSize: 13 },
});
