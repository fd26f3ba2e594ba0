import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { MathText } from '../../../components/math';
import { colors, radii, sizes, space } from '../../../theme';

interface Props {
  look: { icon: IconName; label: string; color: string; fill: string };
  /** A control at the right end. */
  action?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A step card whose cell holds a verdict in place of a number. */
export function LineCard({ look, action, testID, children }: Props): ReactElement {
  return (
    <View testID={testID} style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={look.label}
        style={[styles.cell, { backgroundColor: look.fill }]}
      >
        <Icon name={look.icon} size={20} color={look.color} />
      </View>
      <View style={styles.body}>{children}</View>
      {action}
    </View>
  );
}

/** A line as the student wrote it, which may go on from the one above with an equals sign. */
export function WrittenLine({ text, color = colors.ink }: { text: string; color?: string }): ReactElement {
  const [, sign, rest = text] = /^\s*([=≈])(?!>)\s*(.+)$/.exec(text) ?? [];
  return (
    <View style={styles.line}>
      {sign && <Text style={[styles.sign, { color }]}>{sign}</Text>}
      <MathText text={rest} size={20} color={color} isDraft />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    minHeight: sizes.target + space.xs,
    borderRadius: radii.step,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  cell: { width: 40, alignItems: 'center', paddingTop: 14 },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: 10, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sign: { fontSize: 20 },
});
