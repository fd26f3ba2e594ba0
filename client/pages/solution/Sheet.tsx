import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../components/useLayout';
import { colors, gradient, pressedLook, radii, sizes, space, type, webOnly } from '../../theme';

interface Props {
  title: string;
  /** Stays in place while the sheet slides over it. */
  behind: ReactNode;
  /** The top of the sheet, which is in view from the start. */
  lead: ReactNode;
  children: ReactNode;
}

const DRAG_SLOP = 6;
const PEEK = 64;

/**
 * The blue sheet. It is the lower part of one scroll view, so a drag anywhere on it, a wheel or the arrow keys
 * raise it and then read on, and no text size can trap its content.
 */
export function Sheet({ title, behind, lead, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const drag = useRef({ pageY: 0, from: 0, onBar: false, moved: false });
  const [viewport, measureViewport] = useLayout();
  const [back, measureBack] = useLayout();
  const [top, measureTop] = useLayout();

  const raised = back?.height ?? 0;
  const room = viewport?.height ?? 0;
  const scrollTo = (y: number, animated: boolean): void => scroller.current?.scrollTo({ y, animated });

  // Held in place, the foot of something taller than the screen could never be seen. It is never held again,
  // since each change remounts it.
  const [held, setHeld] = useState(true);
  if (held && viewport && raised >= room) setHeld(false);

  // Just high enough to show the answer, and that steps follow it.
  const start = viewport && back && top ? Math.min(raised, raised + top.height + PEEK + bottom - room) : 0;
  useEffect(() => {
    if (start > offset.current) scroller.current?.scrollTo({ y: start, animated: false });
  }, [start]);

  // A finger drags the sheet by scrolling; these let a mouse drag its bar too. They sit on the whole page, since a
  // quick mouse has left the bar by its first move.
  const dragging = {
    onStartShouldSetResponderCapture({ nativeEvent }: GestureResponderEvent) {
      drag.current = { pageY: nativeEvent.pageY, from: offset.current, onBar: false, moved: false };
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent }: GestureResponderEvent) =>
      drag.current.onBar && Math.abs(nativeEvent.pageY - drag.current.pageY) > DRAG_SLOP,
    onResponderMove({ nativeEvent }: GestureResponderEvent) {
      drag.current.moved = true;
      scrollTo(drag.current.from + drag.current.pageY - nativeEvent.pageY, false);
    },
    // The default would end the drag at the first scroll that it causes.
    onResponderTerminationRequest: () => false,
  };

  function holdBar(): boolean {
    drag.current.onBar = true;
    return false;
  }

  function toggle(): void {
    if (!drag.current.moved) scrollTo(offset.current < raised - 1 ? raised : 0, true);
    drag.current.moved = false;
  }

  return (
    <View {...dragging} style={styles.page}>
      <ScrollView
        ref={scroller}
        stickyHeaderIndices={held ? [0] : undefined}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onLayout={measureViewport}
      >
        <View>
          {/* The sheet comes down for the keyboard, or it would cover the focus. */}
          <View style={styles.behind} onLayout={measureBack} onFocus={() => held && scrollTo(0, false)}>
            {behind}
          </View>
        </View>
        <LinearGradient
          colors={gradient}
          style={[styles.sheet, { minHeight: room, paddingBottom: bottom + space.lg }]}
        >
          <View onLayout={measureTop}>
            <View onStartShouldSetResponderCapture={holdBar} style={styles.grip}>
              <Pressable
                role="button"
                aria-label="Raise or lower the steps"
                onPress={toggle}
                style={({ pressed }) => [styles.handle, pressed && pressedLook]}
              >
                <View style={styles.bar} />
                <Text maxFontSizeMultiplier={1.3} style={styles.title}>
                  {title}
                </Text>
              </Pressable>
            </View>
            {lead}
          </View>
          {children}
        </LinearGradient>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  behind: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    gap: space.sm,
    backgroundColor: colors.white,
  },
  sheet: {
    // A sticky child is given 10.
    zIndex: 11,
    paddingHorizontal: space.md,
    gap: space.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  grip: webOnly({ touchAction: 'none' }),
  handle: { minHeight: sizes.target, alignItems: 'center', paddingVertical: space.sm, gap: 6 },
  bar: { width: 96, height: 5, borderRadius: radii.pill, backgroundColor: colors.white },
  title: { ...type.overline, fontSize: 17, letterSpacing: 1.2 },
});
