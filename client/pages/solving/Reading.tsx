import type { Unreadable } from '@algebra-photo-solver/api';
import { nodesOf, parse, type Expression, type Statement } from '@algebra-photo-solver/notation';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { MathText } from '../../components/math';
import { ProblemText } from '../../components/ProblemText';
import { colors, type } from '../../theme';

export type Doubt = NonNullable<Unreadable['doubt']>;

/** The smallest part that holds all the doubtful characters. Parents come before their children. */
function partAround(tree: Statement, { start, end }: Doubt): Expression[] {
  return nodesOf(tree)
    .filter(({ span }) => span && span.start <= start && end <= span.end)
    .slice(-1);
}

/** A reading, with its doubtful symbol marked: typeset, or as text where that symbol is in no expression. */
export function Reading({ text, doubt }: { text: string; doubt?: Doubt }): ReactElement {
  if (!doubt) return <ProblemText text={text} small />;
  const parsed = parse(text);
  if (parsed.ok && partAround(parsed.tree, doubt).length > 0) {
    return <MathText text={text} size={20} highlight={(tree) => new Set(partAround(tree, doubt))} />;
  }
  return (
    <Text style={type.body}>
      {text.slice(0, doubt.start)}
      <Text style={styles.doubt}>{text.slice(doubt.start, doubt.end)}</Text>
      {text.slice(doubt.end)}
    </Text>
  );
}

const styles = StyleSheet.create({ doubt: { fontWeight: '700', backgroundColor: colors.highlight } });
