import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, pressedLook, radii, sizes, space, type } from '../theme';
import { guarded } from './TapGuard';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 7000;
const READING_MS_PER_LETTER = 90;
const TAB_BAR_CLEARANCE = 72;
/** Any larger, and it would cover much of a small screen. */
const LARGEST_TEXT = 1.5;

const useToast = create<{ toast: { message: string; action?: ToastAction } | null; top: number | null }>(
  () => ({ toast: null, top: null }),
);

/** A passing word at the foot of the screen: showToast('Deleted', { label: 'Undo', onPress }). */
export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

/** For a page with a form at its foot: shows toasts this far below the status bar. Returns the way to stop. */
export function raiseToasts(top: number): () => void {
  useToast.setState({ top });
  return () => useToast.setState({ top: null });
}

export function isToastShowing(action: ToastAction): boolean {
  return useToast.getState().toast?.action === action;
}

/** Says whether a toast with this button was showing. */
export function pressToastAction(label: string): boolean {
  const action = useToast.getState().toast?.action;
  if (action?.label !== label) return false;
  hideToast();
  action.onPress();
  return true;
}

/** Mounted once, by the app. */
export function Toast(): ReactElement {
  const { toast, top } = useToast();
  const action = toast?.action;
  const insets = useSafeAreaInsets();
  const place = top === null ? { bottom: insets.bottom + TAB_BAR_CLEARANCE } : { top: insets.top + top };

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      Math.max(toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS, toast.message.length * READING_MS_PER_LETTER),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, place]}>
      {toast && (
        <View style={[styles.toast, !action && styles.untouchable]}>
          <Text maxFontSizeMultiplier={LARGEST_TEXT} style={styles.message}>
            {toast.message}
          </Text>
          {action && (
            <Pressable
              role="button"
              style={({ pressed }) => [styles.action, pressed && pressedLook]}
              onPress={guarded(() => pressToastAction(action.label))}
            >
              <Text maxFontSizeMultiplier={LARGEST_TEXT} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radii.step,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.ink,
  },
  untouchable: { pointerEvents: 'none' },
  message: {
    ...type.body,
    flexGrow: 1,
    flexBasis: 130,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.white,
  },
  action: { minHeight: sizes.target, paddingHorizontal: space.lg, justifyContent: 'center' },
  actionLabel: { ...type.label, color: colors.pale },
});
