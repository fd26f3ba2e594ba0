import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where Expo's modules leave the photos that they take, pick and crop. */
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Deletes the copies of photos that lie outside History. */
export async function clearPhotoCache(): Promise<void> {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
