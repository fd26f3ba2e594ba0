import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE } from '@algebra-photo-solver/api';
import { pixelsInFrame, type Crop } from '../utils/crop';
import { shrunk } from '../utils/geometry';
import { photos } from './photos';

const QUALITIES = [0.88, 0.7, 0.5, 0.3];

/** Exactly what is inside the frame, as base64 of the best JPEG within the limits; null if none is small enough. */
export async function encodeCrop(crop: Crop): Promise<string | null> {
  const area = pixelsInFrame(crop);
  const cut = { area, size: shrunk(area, MAX_IMAGE_SIDE), turns: crop.turns };
  for (const quality of QUALITIES) {
    const base64 = await photos.encode(crop.photo, cut, quality);
    if ((base64.length * 3) / 4 <= MAX_IMAGE_BYTES) return base64;
  }
  return null;
}
