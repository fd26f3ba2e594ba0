import { parse } from '@algebra-photo-solver/notation';
import { type Option, readQuestion } from '@algebra-photo-solver/questions';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { MathText, Prose } from './math';
import { colors, radii, sizes, space, type } from '../theme';

interface Props {
  text: string;
  /** The option to mark, from 1. */
  choice?: number;
  /** For a problem inside a card. */
  small?: boolean;
}

/** Options up to this long stand two to a row. */
const SHORT_OPTION = 12;

function stemAndOptions(text: string): { stem: string; options: readonly Option[] } {
  const reading = readQuestion(text, '');
  if (reading.kind === 'question' && reading.question.options.length > 0)
    return { stem: reading.stem, options: reading.question.options };
  return reading.kind === 'unread' && reading.options.length > 0
    ? { stem: reading.text, options: reading.options }
    : { stem: text, options: [] };
}

/** A line of maths keeps its line. A sentence that the page broke is joined again. */
function paragraphsOf(stem: string): { text: string; isMaths: boolean }[] {
  const paragraphs: { text: string; isMaths: boolean }[] = [];
  for (const line of stem.split('\n').filter((each) => each.trim() !== '')) {
    const [isMaths, last] = [parse(line).ok, paragraphs[paragraphs.length - 1]];
    const runsOn = last && !last.isMaths && !isMaths && /^[a-z]{2,} /.test(line);
    if (runsOn) last.text += ` ${line}`;
    else paragraphs.push({ text: line, isMaths });
  }
  return paragraphs;
}

/** Bare maths is set large, words are set as sentences with their maths typeset, and options as a list. */
export function ProblemText({ text, choice, small }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, sizes.column) - (small ? 7 : 2) * space.lg;
  const testID = small ? undefined : 'problem';
  const isMaths = parse(text).ok;
  const { stem, options } = useMemo(() => stemAndOptions(text), [text]);
  if (isMaths && options.length === 0) return <MathText testID={testID} text={text} size={small ? 20 : 22} />;
  const arePaired = options.every((option) => option.text.length <= SHORT_OPTION);
  return (
    <View testID={testID} style={styles.problem}>
      {paragraphsOf(stem).map((paragraph, at) =>
        paragraph.isMaths ? (
          <MathText key={at} text={paragraph.text} size={small ? 18 : 20} />
        ) : (
          <Prose key={at} text={paragraph.text} size={small ? 16 : 17} room={room} />
        ),
      )}
      {options.length > 0 && (
        <View style={styles.options}>
          {options.map((option, at) => (
            <View
              key={at}
              style={[styles.option, arePaired && styles.paired, at + 1 === choice && styles.chosen]}
            >
              <Text style={styles.label}>{option.label}</Text>
              <View style={styles.optionText}>
                <MathText text={option.text} size={16} />
              </View>
              {at + 1 === choice && (
                <View accessible role="img" aria-label="This is the answer">
                  <Icon name="check-bold" size={18} color={colors.green} />
                </View>
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: '100%',
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    gap: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  paired: { flexBasis: '45%', minWidth: 115 },
  chosen: { borderColor: colors.green, backgroundColor: colors.greenFill },
  label: { ...type.label, fontSize: 14, color: colors.muted },
  optionText: { flex: 1 },
});
