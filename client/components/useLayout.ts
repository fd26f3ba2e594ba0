import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Rect } from '../utils/geometry';

/** A view's place in its parent, null until it is laid out, and the `onLayout` that measures it. */
export function useLayout(): [Rect | null, (event: LayoutChangeEvent) => void] {
  const [layout, setLayout] = useState<Rect | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A browser measures a page that is not yet shown as empty.
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  }, []);
  return [layout, onLayout];
}
