import { Directory, File, Paths } from 'expo-file-system';
import type { SolveImages } from './solveImages.types';

// iOS moves the documents folder when the app is updated, so only names are stored.
const folder = (): Directory => new Directory(Paths.document, 'solves');

export const solveImages: SolveImages = {
  async save(name, base64) {
    folder().create({ idempotent: true, intermediates: true });
    new File(folder(), name).write(base64, { encoding: 'base64' });
  },
  async uriOf(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.base64() : null;
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
