import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MathText } from '../../components/math';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import type { StackPageProps } from '../../navigation/routes';
import { card, colors, radii, space, type } from '../../theme';
import { RuleText } from './RuleText';
import { TopicGate } from './TopicGate';

export function CheatSheetPage({ route }: StackPageProps<'CheatSheet'>): ReactElement {
  return (
    <TopicGate id={route.params.id}>
      {({ title, sections }) => (
        <Page title={title}>
          {sections.map(({ heading, body, examples }) => (
            <Section key={heading} title={heading}>
              <RuleText markdown={body} />
              {examples.map((example) => (
                <Example key={example} text={example} />
              ))}
            </Section>
          ))}
        </Page>
      )}
    </TopicGate>
  );
}

function Example({ text }: { text: string }): ReactElement {
  const [task, ...lines] = text.split('\n');
  return (
    <View style={styles.example}>
      <Text style={styles.task}>Example: {task}</Text>
      {lines.map((line, index) => (
        <View key={line} style={[styles.line, index === lines.length - 1 && styles.answer]}>
          <MathText text={line} size={18} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  example: {
    ...card,
    alignItems: 'flex-start',
    padding: space.sm,
    gap: space.xs,
    borderRadius: radii.step,
    borderColor: colors.cell,
  },
  task: { ...type.caption, padding: space.xs, fontWeight: '700', color: colors.deep },
  line: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2 },
  answer: { borderRadius: radii.card, backgroundColor: colors.highlight },
});
