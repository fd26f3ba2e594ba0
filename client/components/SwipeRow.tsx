import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { passFocusToNextRow } from '../services/focus';
import { colors, pressedLook, radii, space } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Swipeable } from './Swipeable';
import { guardTap } from './TapGuard';

interface Props {
  /** The entry's id. A list recycles rows, and a swipe must not pass to the next entry. */
  id: string;
  /** What a screen reader says for the row. */
  label: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
  /** The row's surface, such as a border. */
  style?: StyleProp<ViewStyle>;
}

/** A row that opens on a tap, and is deleted by a swipe to the left or by its button. */
export function SwipeRow({
  id,
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
  style,
}: Props): ReactElement {
  // With a mouse, the end of a swipe is also a click.
  const swiping = useRef(false);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        key={id}
        rightThreshold={72}
        renderRightActions={DeleteBackdrop}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={() => {
          swiping.current = false;
          onDelete();
        }}
      >
        <View style={[styles.row, style]}>
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => swiping.current || onPress()}
            style={({ pressed }) => [styles.content, pressed && pressedLook]}
          >
            {children}
          </Pressable>
          <IconButton
            icon="trash-can-outline"
            size={20}
            color={colors.muted}
            label={deleteLabel}
            onPress={() => {
              if (swiping.current) return;
              guardTap();
              passFocusToNextRow();
              onDelete();
            }}
          />
        </View>
      </Swipeable>
    </GestureHandlerRootView>
  );
}

function DeleteBackdrop(): ReactElement {
  return (
    <View style={styles.backdrop}>
      <Icon name="trash-can-outline" color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.white },
  content: { flex: 1, borderRadius: radii.card },
  backdrop: {
    flex: 1,
    margin: 1,
    paddingRight: space.xl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.red,
  },
});
