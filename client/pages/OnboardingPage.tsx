import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Backdrop } from '../components/Backdrop';
import { Icon, type IconName } from '../components/Icon';
import { PillButton } from '../components/PillButton';
import { useSettings } from '../stores/settings';
import { colors, radii, space, type } from '../theme';
import { PRIVACY_NOTICE } from '../utils/privacyNotice';

const CARDS: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'camera-outline',
    title: 'Snap a problem',
    text: 'Get the answer and every step. One solve a day is free.',
  },
  {
    icon: 'calculator-variant-outline',
    title: 'Calculate exactly',
    text: 'Fractions, roots and trig, free and offline.',
  },
  { icon: 'school-outline', title: 'Study for the test', text: 'Quizzes, flashcards and cheat sheets.' },
];

export function OnboardingPage(): ReactElement {
  const update = useSettings((settings) => settings.update);
  return (
    <Backdrop
      footer={<PillButton label="Continue" tone="black" onPress={() => void update({ onboarded: true })} />}
    >
      <Text role="heading" aria-level={1} style={type.display}>
        Algebra Photo Solver
      </Text>
      {CARDS.map(({ icon, title, text }) => (
        <View key={title} style={styles.card}>
          <Icon name={icon} size={28} />
          <Text style={type.heading}>{title}</Text>
          <Text style={type.body}>{text}</Text>
        </View>
      ))}
      <Text style={type.body}>{PRIVACY_NOTICE}</Text>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radii.step, backgroundColor: colors.white },
});
