import type { Ref } from 'react';
import type { Size } from '../utils/geometry';

export type CameraState =
  | { readonly kind: 'starting' | 'denied' | 'missing' }
  /** `picture` is given by a camera that may lie sideways, as a webcam does. */
  | { readonly kind: 'live'; readonly hasTorch: boolean; readonly picture?: Size };

export interface Picture {
  readonly uri: string;
  /** The quarter turns that make the photo, of this upright size, lie as the preview did. None if it is left out. */
  turnsFor?(size: Size): number;
}

export interface Shutter {
  /** A photo whose centre is what the preview shows. */
  shoot(): Promise<Picture>;
}

export interface CameraPreviewProps {
  ref: Ref<Shutter>;
  torch: boolean;
  /** Must keep its identity between renders. */
  onState: (state: CameraState) => void;
}
