import { colors } from '../theme';
import { turnedSize } from '../utils/crop';
import type { Photos } from './photos.types';

// Not expo-image-manipulator: in a browser it first encodes the whole picture as a PNG, which takes seconds.

function load(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('Not a picture'));
    image.src = uri;
  });
}

export const photos: Photos = {
  async open(uri) {
    const { naturalWidth: width, naturalHeight: height } = await load(uri);
    if (width === 0 || height === 0) throw new Error('Not a picture');
    return { uri, width, height };
  },

  async encode(photo, { area, size, turns }, quality) {
    const image = await load(photo.uri);
    const canvas = Object.assign(document.createElement('canvas'), turnedSize(size, turns));
    const context = canvas.getContext('2d')!;
    context.fillStyle = colors.white;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate((turns * Math.PI) / 2);
    const { width, height } = size;
    context.drawImage(image, area.x, area.y, area.width, area.height, -width / 2, -height / 2, width, height);
    return canvas.toDataURL('image/jpeg', quality).split(',')[1] ?? '';
  },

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
