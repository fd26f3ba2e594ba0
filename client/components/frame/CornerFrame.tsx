import { useRef, type KeyboardEvent, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radii, webOnly } from '../../theme';
import { positioned, type Rect } from '../../utils/geometry';
import { Corners } from './Corners';
import { gripAt, moveFrame, NUDGES, type Grip, type Limits } from './moveFrame';

interface Props extends Limits {
  frame: Rect;
  onChange: (frame: Rect) => void;
  /** A drag or a key press has ended. */
  onRelease?: () => void;
}

/** Four white corners, with everything outside them dimmed. It fills its parent, to catch touches near the frame. */
export function CornerFrame({ frame, bounds, symmetric, onChange, onRelease }: Props): ReactElement {
  const drag = useRef<{ grip: Grip; from: Rect; pageX: number; pageY: number } | null>(null);
  const limits = { bounds, symmetric };
  const nudges = NUDGES.filter(({ resizes }) => resizes || !symmetric);

  function start({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent): void {
    const grip = gripAt(frame, locationX, locationY);
    drag.current = grip && { grip, from: frame, pageX, pageY };
  }

  function move({ nativeEvent }: GestureResponderEvent): void {
    if (!drag.current) return;
    const { grip, from, pageX, pageY } = drag.current;
    onChange(moveFrame(from, grip, nativeEvent.pageX - pageX, nativeEvent.pageY - pageY, limits));
  }

  function nudge(chosen: (typeof NUDGES)[number] | undefined): void {
    if (chosen) onChange(moveFrame(frame, chosen.grip, chosen.dx, chosen.dy, limits));
  }

  // React Native's types lack the web's key events.
  const keyboard: object = {
    onKeyDown(event: KeyboardEvent) {
      const chosen = nudges.find(
        ({ key, resizes }) => key === event.key && resizes === (symmetric || event.shiftKey),
      );
      if (chosen) event.preventDefault();
      nudge(chosen);
    },
    onKeyUp: onRelease,
  };

  return (
    <View style={styles.surface}>
      <View style={[positioned(frame), styles.dimming]} />
      <View
        accessible
        role="group"
        tabIndex={0}
        aria-label={
          symmetric ? 'Frame. Arrow keys resize it.' : 'Frame. Arrow keys move it, or resize it with Shift.'
        }
        accessibilityActions={nudges.map(({ name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          nudge(nudges.find(({ name }) => name === nativeEvent.actionName))
        }
        style={[positioned(frame), styles.frame]}
        {...keyboard}
      >
        <Corners size={frame} look="frame" />
      </View>
      <View
        testID="frame-touch-area"
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={start}
        onResponderMove={move}
        onResponderRelease={onRelease}
        onResponderTerminate={onRelease}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill },
  // Without these a drag in a browser would scroll the page or select text.
  touchArea: { ...StyleSheet.absoluteFill, ...webOnly({ touchAction: 'none', userSelect: 'none' }) },
  dimming: { borderRadius: radii.card, boxShadow: `0 0 0 1200px ${colors.scrim}`, pointerEvents: 'none' },
  frame: { borderRadius: radii.card },
});
