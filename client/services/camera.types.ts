import type { Ref } from 'react';
import type { Size } from '../utils/geometry';

export type CameraState =
  | { readonly kind: 'starting' | 'denied' | 'missing' }
  /** `picture` is given by a camera that may lie sideways, as a webcam does. */
  | { readonly kind: 'live'; readonly hasTorch: boolean; readonly picture?: Size };

export interface Shutter {
  /** The address of a photo whose centre is what the preview shows. */
  shoot(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<Shutter>;
  torch: boolean;
  /** Must keep its identity between renders. */
  onState: (state: CameraState) => void;
}
