import { useWindowDimensions } from 'react-native';

/** Whether the system's text is so large that pictures and long labels should make way for it. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.4;
}
