import { AccessibilityInfo, type View } from 'react-native';

/** A phone moves its screen reader to a new page by itself. */
export function holdFocus(_page: View | null): (() => void) | undefined {
  return undefined;
}

/** A ref for content that replaces what had the focus, so that a screen reader or keyboard carries on from it. */
export function moveFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** A phone finds another place for its focus when a row goes. */
export function passFocusToNextRow(): void {}

/** A phone's screen reader goes by where the rows are drawn. */
export function keepRowsInOrder(): (() => void) | undefined {
  return undefined;
}
