import { colors } from '../theme';
import { turnedSize } from '../utils/crop';
import type { Cut, Photo, Photos } from './photos.types';

// Not expo-image-manipulator: in a browser it first encodes the whole picture as a PNG, which takes seconds.

function load(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('Not a picture'));
    image.src = uri;
  });
}

/** So that a photo is decoded once, and can be drawn without waiting. */
const opened = new WeakMap<Photo, HTMLImageElement>();

/** A cut of an opened photo, as a data URL. */
export function drawJpeg(photo: Photo, { area, size, turns }: Cut, quality: number): string {
  const canvas = Object.assign(document.createElement('canvas'), turnedSize(size, turns));
  const context = canvas.getContext('2d')!;
  context.fillStyle = colors.white;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((turns * Math.PI) / 2);
  const { width, height } = size;
  context.drawImage(
    opened.get(photo)!,
    area.x,
    area.y,
    area.width,
    area.height,
    -width / 2,
    -height / 2,
    width,
    height,
  );
  return canvas.toDataURL('image/jpeg', quality);
}

export const photos: Photos = {
  async open(uri) {
    const image = await load(uri);
    const photo = { uri, width: image.naturalWidth, height: image.naturalHeight };
    if (photo.width === 0 || photo.height === 0) throw new Error('Not a picture');
    opened.set(photo, image);
    return photo;
  },

  encode: async (photo, cut, quality) => drawJpeg(photo, cut, quality).split(',')[1] ?? '',

  takesFiles: true,
  onFileGiven(listener) {
    function take(event: Event, given: DataTransfer | null): void {
      const file = given?.files[0];
      if (!file) return;
      event.preventDefault();
      listener(URL.createObjectURL(file));
    }
    const listening = new AbortController();
    const options = { signal: listening.signal };
    document.addEventListener('dragover', (event) => event.preventDefault(), options);
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    document.addEventListener('paste', (event) => take(event, event.clipboardData), options);
    return () => listening.abort();
  },
};
