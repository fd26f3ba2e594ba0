import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type ScaledSize,
} from 'react-native';
import { Icon } from '../../components/Icon';
import { MathText } from '../../components/math';
import { PillButton } from '../../components/PillButton';
import { showToast } from '../../components/Toast';
import { colors, radii, sizes, space, type } from '../../theme';
import { clamp } from '../../utils/geometry';
import { spoken } from '../../utils/spoken';
import type { Worked } from './useMethods';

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

/** The margins of the sheet, the card and the highlight, on both sides. */
const MARGINS = 6 * space.md;
const LETTER_WIDTH = 0.52;

/** As large as fits on a line, or failing that, as keeps each of its alternatives on one. */
function sizeFor(answer: string, { width, fontScale }: ScaledSize): number {
  const room = (Math.min(width, sizes.column) - MARGINS) / fontScale;
  const fitting = (text: string): number => Math.floor(room / (LETTER_WIDTH * text.length));
  const ofEachPart = Math.min(...answer.split(' or ').map(fitting));
  return fitting(answer) >= 20 ? Math.min(28, fitting(answer)) : clamp(ofEachPart, 16, 22);
}

async function copy(answer: string): Promise<void> {
  const copied = await setStringAsync(answer).catch(() => false);
  showToast(copied ? 'Answer copied.' : "Couldn't copy the answer.");
}

export function AnswerCard({ worked }: { worked: Worked }): ReactElement {
  const navigation = useNavigation();
  const { finalAnswer, numericValue, checked, source } = worked;
  const mark = MARKS[checked];
  const dimensions = useWindowDimensions();

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`Answer: ${spoken(finalAnswer)}`),
    [finalAnswer],
  );

  function openInCalculator(): void {
    const expression = worked.exactValue ?? String(numericValue);
    navigation.navigate('Tabs', { screen: 'Calculator', params: { expression } }, { pop: true });
  }

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={type.overline}>
          {source === 'ai' ? 'Answer, by AI' : 'Answer'}
        </Text>
        <View style={styles.mark}>
          <Icon name={mark.icon} size={18} color={mark.color} />
          <Text style={[styles.markLabel, { color: mark.color }]}>{mark.label}</Text>
        </View>
      </View>
      <View style={styles.answer}>
        <MathText testID="answer" text={finalAnswer} size={sizeFor(finalAnswer, dimensions)} bold centered />
      </View>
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
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  markLabel: { ...type.label, fontSize: 14 },
  answer: {
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
  },
  detail: { ...type.caption, marginTop: space.sm, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -space.md,
  },
  action: { paddingHorizontal: space.xs },
});
