import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Backdrop } from '../components/Backdrop';
import { Icon } from '../components/Icon';
import { PillButton } from '../components/PillButton';
import { useSettings } from '../stores/settings';
import { colors, radii, space, type } from '../theme';
import { PRIVACY_NOTICE } from '../utils/privacyNotice';

/** `art` is a line drawing on a 48 × 48 grid. */
const CARDS = [
  {
    title: 'Snap a problem',
    text: 'Get the answer and every step. One solve a day is free.',
    art: 'M5 16v-5a5 5 0 0 1 5-5h5M33 6h5a5 5 0 0 1 5 5v5M43 32v5a5 5 0 0 1-5 5h-5M15 42h-5a5 5 0 0 1-5-5v-5M12 19l9 10m0-10-9 10M27 21h9m-9 6h9',
  },
  {
    title: 'Calculate exactly',
    text: 'Fractions, roots and trig, free.',
    art: 'M14 4h20a4 4 0 0 1 4 4v32a4 4 0 0 1-4 4H14a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM16 10h16v7H16zM16 26h6m-3-3v6M27 26h5M17 34l4 4m0-4-4 4M27 34h5m-5 4h5',
  },
  {
    title: 'Study for the test',
    text: 'Quizzes, flashcards and cheat sheets.',
    art: 'M8 16h26a3 3 0 0 1 3 3v19a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3V19a3 3 0 0 1 3-3zM12 11a3 3 0 0 1 3-3h25a3 3 0 0 1 3 3v19a3 3 0 0 1-1 2M14 29l5 5 9-11',
  },
] as const;

/** Below this the cards tighten, so that all three fit above the notice. */
const ROOMY_HEIGHT = 700;

export function OnboardingPage(): ReactElement {
  const update = useSettings((settings) => settings.update);
  const { height } = useWindowDimensions();
  const roomy = height >= ROOMY_HEIGHT;
  // The notice stays beside the button, so that nobody continues without seeing it.
  const consent = (
    <>
      <ScrollView tabIndex={0} style={{ maxHeight: height / 3 }} contentContainerStyle={styles.notice}>
        <Icon name="shield-lock-outline" />
        <Text maxFontSizeMultiplier={1.4} style={[styles.small, styles.noticeText]}>
          {PRIVACY_NOTICE} By continuing, you agree to this.
        </Text>
      </ScrollView>
      <PillButton label="Continue" tone="black" onPress={() => void update({ onboarded: true })} />
    </>
  );
  return (
    <Backdrop footer={consent}>
      <Text
        role="heading"
        aria-level={1}
        style={roomy ? styles.title : type.title}
        maxFontSizeMultiplier={1.3}
      >
        Algebra Photo Solver
      </Text>
      {CARDS.map(({ title, text, art }) => (
        <View key={title} style={styles.card}>
          <View aria-hidden style={[styles.cell, roomy && styles.roomy]}>
            <Svg width={48} height={48} fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={art} stroke={colors.ink} strokeWidth={2.2} />
            </Svg>
          </View>
          <View style={[styles.words, roomy && styles.roomy]}>
            <Text role="heading" aria-level={2} style={type.heading}>
              {title}
            </Text>
            <Text style={roomy ? type.body : styles.small}>{text}</Text>
          </View>
        </View>
      ))}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  title: { ...type.display, fontSize: 40, marginBottom: space.lg },
  card: { flexDirection: 'row', borderRadius: radii.step, overflow: 'hidden', backgroundColor: colors.white },
  cell: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.cell },
  words: { flex: 1, justifyContent: 'center', padding: 10, gap: 2 },
  roomy: { padding: space.lg },
  small: { ...type.caption, color: colors.ink },
  notice: { flexDirection: 'row', gap: space.sm, paddingBottom: space.xs },
  noticeText: { flex: 1 },
});
