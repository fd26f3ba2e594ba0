import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where Expo's modules leave the photos that they take, pick and crop. */
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Deletes the uncropped photos, but for the one at `keptUri`. */
export function deleteShots(keptUri = ''): void {
  const folders = FOLDERS.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists);
  for (const file of folders.flatMap((folder) => folder.list())) {
    if (!keptUri.endsWith(`/${file.name}`)) file.delete();
  }
}

/** Deletes every copy of a photo that lies outside History. */
export async function clearPhotoCache(): Promise<void> {
  deleteShots();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
