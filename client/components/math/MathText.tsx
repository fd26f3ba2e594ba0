import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Expression, layout, parse, speak, type Statement } from '@algebra-photo-solver/notation';
import { colors } from '../../theme';
import { withGapsFilled } from './gaps';
import { Prose, type TextLook } from './Prose';
import { Term } from './Term';
import { typeset } from './typeset';
import { useFit } from './useFit';
import { clausesOf, termsOf } from './wrapping';

interface Props extends TextLook {
  readonly text: string;
  /** Picks the nodes of the parsed text to highlight. */
  readonly highlight?: (tree: Statement) => ReadonlySet<Expression>;
  /** It is being typed, so empty brackets are drawn as boxes. */
  readonly isDraft?: boolean;
}

/** Typeset maths, which wraps and shrinks to fit, and only then scrolls. Text that is not maths throughout is shown as a sentence. */
export const MathText = memo(function MathText({
  text,
  highlight,
  isDraft,
  size = 18,
  ...look
}: Props): ReactElement {
  const [fit, refit] = useFit(text, size);
  const { text: filled, gap } = isDraft ? withGapsFilled(text) : { text };
  const parsed = parse(filled);
  if (!parsed.ok) return <Prose text={text} size={size} {...look} />;

  const pen = { ...fit, color: look.color ?? colors.ink, bold: look.bold ?? false, gap };
  const said = speak(parsed.tree).replace(/\b[a-z]\b/g, (letter) => (letter === gap ? 'blank' : letter));
  return (
    <View accessible role="img" aria-label={said} testID={look.testID} style={styles.lines}>
      {layout(parsed.tree, highlight?.(parsed.tree)).map((line, lineAt) => {
        const clauses = clausesOf(line).map((clause) => termsOf(clause).map((term) => typeset(term, pen)));
        const above = Math.max(...clauses.flat().map((term) => term.above));
        const wrapping = [styles.line, look.centered && styles.centered];
        return (
          <View key={lineAt} style={wrapping}>
            {clauses.map((terms, clauseAt) => (
              <View key={clauseAt} style={wrapping}>
                {terms.map((term, at) => (
                  <Term key={at} piece={term} above={above} pen={pen} onOverflow={refit} />
                ))}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { gap: 4, maxWidth: '100%', flexShrink: 1 },
  line: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 4 },
  centered: { justifyContent: 'center' },
});
