import type { View } from 'react-native';

/** A phone moves its screen reader to a new page by itself. */
export function holdFocus(_page: View | null): (() => void) | undefined {
  return undefined;
}
