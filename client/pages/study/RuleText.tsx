import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { MathText } from '../../components/math';
import { colors, radii, space, type } from '../../theme';

/** Formulas go in fenced blocks, where Markdown leaves their symbols alone. */
const RULES: RenderRules = {
  fence: ({ key, content }) => (
    <View key={key} style={styles.formulas}>
      {content
        .trim()
        .split('\n')
        .map((formula) => (
          <MathText key={formula} text={formula} size={18} />
        ))}
    </View>
  ),
};

/** The typographer would turn (c) into a copyright sign. */
const PARSER = MarkdownIt({ typographer: false });

export const RuleText = memo(function RuleText({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={markdownStyles}>
      {markdown}
    </Markdown>
  );
});

const markdownStyles = {
  body: { ...type.body, gap: space.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  list_item: { marginBottom: space.xs },
};

const styles = StyleSheet.create({
  formulas: { padding: space.md, gap: space.sm, borderRadius: radii.step, backgroundColor: colors.mist },
});
