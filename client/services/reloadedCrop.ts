import type { PhotoProblem } from '../stores/draft';

/** Only a browser reloads. */
export async function keepCropOverReload(_current: () => PhotoProblem | null): Promise<PhotoProblem | null> {
  return null;
}
