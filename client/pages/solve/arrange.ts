import { space } from '../../theme';
import { frameOnPhoto } from '../../utils/crop';
import { around, centred, clamp, scaled, type Rect, type Size } from '../../utils/geometry';

export interface Arrangement {
  /** On the page. */
  readonly preview: Rect;
  /** On the stage, which is the free space between the header and the controls. */
  readonly frame: Rect;
  readonly bounds: Rect;
  /** The same frame on the photo that is taken. */
  frameOn(photo: Size): Rect;
}

/** In a very short window the frame runs under the controls rather than shrink to a slit. */
const LEAST_HEIGHT = 88;

/** The camera fills the page, unless its picture lies sideways: filling would then hide most of it. */
export function arrange(page: Size, stage: Rect, wanted: Size, picture: Size | undefined): Arrangement {
  const preview =
    picture && picture.width > picture.height
      ? around(scaled(picture, page.width / picture.width), stage)
      : centred(page, page);
  const room = {
    width: stage.width - 2 * space.md,
    height: clamp(stage.height - 2 * space.md, LEAST_HEIGHT, preview.height),
  };
  const size = { width: Math.min(wanted.width, room.width), height: Math.min(wanted.height, room.height) };
  return {
    preview,
    frame: centred(size, stage),
    bounds: centred(room, stage),
    frameOn: (photo) => frameOnPhoto(around(size, stage), preview, photo),
  };
}
