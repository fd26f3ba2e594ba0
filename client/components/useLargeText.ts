import { useWindowDimensions } from 'react-native';
import { clamp } from '../utils/geometry';

/** No phone is narrower. A browser is when it is zoomed, which is how it enlarges text. */
const NARROWEST_PHONE = 300;

/** 1 on a phone. In a zoomed browser, what headers, tabs and keys shrink by so that they stay whole. */
export function useZoomRelief(): number {
  return clamp(useWindowDimensions().width / NARROWEST_PHONE, 0.5, 1);
}

/** Whether text is so large that pictures and long labels should make way for it. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > 1.4 || width < NARROWEST_PHONE;
}
