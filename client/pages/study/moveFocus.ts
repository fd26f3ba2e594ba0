import { AccessibilityInfo, type View } from 'react-native';

/** A ref for content that replaces what had the focus, so that a screen reader or keyboard carries on from it. */
export function moveFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
