import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';
import { colors, radii, space, type } from '../theme';
import { ButtonRow } from './ButtonRow';
import { PillButton } from './PillButton';
import { guardTap, TapGuard } from './TapGuard';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Red unless this is false. */
  destructive?: boolean;
}

const useOpenQuestion = create<{ open: (Question & { resolve: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Asks before something that cannot be undone. `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  guardTap();
  return new Promise((resolve) => useOpenQuestion.setState({ open: { ...question, resolve } }));
}

function answer(yes: boolean): void {
  useOpenQuestion.getState().open?.resolve(yes);
  useOpenQuestion.setState({ open: null });
}

/** Mounted once, by the app. */
export function ConfirmDialog(): ReactElement | null {
  const open = useOpenQuestion((state) => state.open);
  if (!open) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={open.title} onRequestClose={() => answer(false)}>
      <TapGuard style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} style={type.heading}>
              {open.title}
            </Text>
            <Text style={type.body}>{open.message}</Text>
          </ScrollView>
          <ButtonRow>
            <PillButton label="Cancel" tone="outline" grow onPress={() => answer(false)} />
            <PillButton
              label={open.confirmLabel}
              tone={open.destructive === false ? 'primary' : 'danger'}
              grow
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </View>
      </TapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    padding: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    padding: 20,
    gap: space.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  words: { gap: space.md },
});
