import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { webOnly } from '../theme';

/** The longest gap between the halves of a double tap. */
const GUARD_MS = 400;
/** A touch that began earlier did not cause the change. */
const TAP_MS = 600;
/** A finger comes down again within this of the same spot. */
const REACH = 32;

interface Touch {
  readonly x: number;
  readonly y: number;
  readonly time: number;
}

let lastTouch: Touch | null = null;
const useShield = create<{ at: Touch | null }>(() => ({ at: null }));

/**
 * Call it when a tap changes what is under the finger. For a moment that spot takes no touch, so the second half of
 * a double tap cannot land on what has appeared there. The rest of the screen, and a keyboard, work at once.
 */
export function guardTap(): void {
  if (lastTouch && Date.now() - lastTouch.time < TAP_MS) useShield.setState({ at: { ...lastTouch } });
}

/** A control's `onPress`, guarded. Only one that is meant to be tapped quickly, such as a key, goes without. */
export function guarded(onPress: () => void): () => void {
  return () => {
    guardTap();
    onPress();
  };
}

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  lastTouch = { x: pageX, y: pageY, time: Date.now() };
  return false;
}

/** In a browser, a click on the shield would take the focus from the new page. */
const KEEPS_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

/** Fills a window: the app's, or a dialog's. */
export function TapGuard({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const at = useShield((shield) => shield.at);
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => useShield.setState({ at: null }), GUARD_MS);
    return () => clearTimeout(timer);
  }, [at]);
  return (
    <View style={style} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {at && (
        <View
          testID="tap-shield"
          aria-hidden
          onStartShouldSetResponder={() => true}
          style={[styles.shield, { left: at.x - REACH, top: at.y - REACH }]}
          {...KEEPS_FOCUS}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, ...webOnly({ touchAction: 'none' }) },
});
