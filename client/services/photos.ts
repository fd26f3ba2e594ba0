import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { shrunk } from '../utils/geometry';
import { hasTransparency, onWhite } from '../utils/png';
import type { Photo, Photos } from './photos.types';

/** Enough to crop one line out of a page, and little enough to keep in memory. */
const LARGEST_SIDE = 4096;
/** Flattening runs in JavaScript, so it gets fewer pixels. */
const LARGEST_TRANSPARENT_SIDE = 1600;
const SAMPLE_SIDE = 32;

async function saveCopy(image: ImageRef, side: number, format: SaveFormat): Promise<Photo> {
  const copy = await ImageManipulator.manipulate(image).resize(shrunk(image, side)).renderAsync();
  return copy.saveAsync({ format, compress: 0.95 });
}

/** Android would turn transparency black in a JPEG, which hides black writing, and has no way to fill it. */
async function flattenIfTransparent(image: ImageRef): Promise<Photo | null> {
  const sample = await saveCopy(image, SAMPLE_SIDE, SaveFormat.PNG);
  if (!hasTransparency(await new File(sample.uri).arrayBuffer())) return null;
  const copy = await saveCopy(image, LARGEST_TRANSPARENT_SIDE, SaveFormat.PNG);
  // In place, where `clearPhotoCache` will find it.
  const file = new File(copy.uri);
  file.write(onWhite(await file.arrayBuffer()));
  return copy;
}

export const photos: Photos = {
  async open(uri) {
    // The manipulator applies the EXIF orientation, so its size is the one that a crop must use.
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    try {
      const { width, height } = image;
      const flat = /\.jpe?g$/i.test(uri) ? null : await flattenIfTransparent(image);
      if (flat) return flat;
      if (Math.max(width, height) > LARGEST_SIDE) return await saveCopy(image, LARGEST_SIDE, SaveFormat.JPEG);
      return { uri, width, height };
    } finally {
      image.release();
    }
  },

  async encode(photo, { area, size, turns }, quality) {
    const image = await ImageManipulator.manipulate(photo.uri)
      .crop({ originX: area.x, originY: area.y, width: area.width, height: area.height })
      .resize(size)
      .rotate(turns * 90)
      .renderAsync();
    const { uri, base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    image.release();
    new File(uri).delete();
    return base64;
  },

  takesFiles: false,
  onFileGiven: () => () => undefined,
};
