import type { View } from 'react-native';

export function moveFocus(view: View | null): void {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}
