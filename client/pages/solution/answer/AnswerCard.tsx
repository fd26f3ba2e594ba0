import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/Toast';
import { colors, radii, space, type } from '../../../theme';
import { spokenSentence } from '../../../utils/spoken';
import type { Worked } from '../useMethods';
import { AnswerText } from './AnswerText';

const MARKS = {
  answer: { icon: 'check-decagram', color: colors.green, label: 'Checked', detail: null },
  algebra: {
    icon: 'check-decagram-outline',
    color: colors.green,
    label: 'Algebra checked',
    detail: 'Make sure that the equation matches the story.',
  },
  no: {
    icon: 'alert-outline',
    color: colors.redText,
    label: 'Not checked',
    detail: "This answer couldn't be proved. Test it before you rely on it.",
  },
} as const;

async function copy(answer: string): Promise<void> {
  const copied = await setStringAsync(answer).catch(() => false);
  showToast(copied ? 'Answer copied.' : "Couldn't copy the answer.");
}

export function AnswerCard({ worked, task }: { worked: Worked; task?: string }): ReactElement {
  const navigation = useNavigation();
  const { finalAnswer, numericValue, checked, source } = worked;
  const mark = MARKS[checked];

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`Answer: ${spokenSentence(finalAnswer)}`),
    [finalAnswer],
  );

  function openInCalculator(): void {
    const expression = worked.exactValue ?? String(numericValue);
    navigation.navigate('Tabs', { screen: 'Calculator', params: { expression } }, { pop: true });
  }

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {task ? `Answer: ${task}` : source === 'ai' ? 'Answer, by AI' : 'Answer'}
        </Text>
        <View style={styles.mark}>
          <Icon name={mark.icon} size={18} color={mark.color} />
          <Text style={[styles.markLabel, { color: mark.color }]}>{mark.label}</Text>
        </View>
      </View>
      <AnswerText finalAnswer={finalAnswer} />
      {mark.detail && <Text style={styles.detail}>{mark.detail}</Text>}
      <View style={styles.actions}>
        <PillButton
          label="Copy answer"
          tone="link"
          small
          icon="content-copy"
          style={styles.action}
          onPress={() => void copy(finalAnswer)}
        />
        {numericValue !== null && (
          <PillButton
            label="Open in calculator"
            tone="link"
            small
            icon="calculator-variant-outline"
            style={styles.action}
            onPress={openInCalculator}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radii.step,
    backgroundColor: colors.white,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { ...type.overline, flexShrink: 1 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  markLabel: { ...type.label, fontSize: 14 },
  detail: { ...type.caption, marginTop: space.sm, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -space.md,
  },
  action: { paddingHorizontal: space.xs },
});
