import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, space, type } from '../theme';
import { PRIVACY_NOTICE } from '../utils/privacyNotice';

const PARAGRAPHS = [
  PRIVACY_NOTICE,
  'The providers normally keep what they are sent for up to 30 days. Nothing goes to them unless you tap Solve, ' +
    'and the calculator and Study work without it.',
  'You have no account. Our server keeps a random id with its count of solves and any subscription, and never ' +
    'keeps a photo. A report holds the problem, your note and the answer, and is kept for 90 days without that id.',
  'History, calculations and study progress stay on this device. Crash reports hold no photo, problem or note.',
];

export function PrivacyNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      {PARAGRAPHS.map((paragraph) => (
        <Text key={paragraph} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: radii.card, backgroundColor: colors.mist },
  paragraph: { ...type.caption, color: colors.ink },
});
