import { useWindowDimensions } from 'react-native';

/** Whether the system's text is too large to stand beside a thumbnail or the page's title. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.4;
}
