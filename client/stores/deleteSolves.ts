import { hideToast, showToast } from '../components/Toast';
import { clearPhotoCache } from '../services/photoCache';
import { solveImages } from '../services/solveImages';
import { useDrafts } from './draft';
import { solveWithId, useHistory, type Solve } from './history';
import { usePractice } from './practice';
import { useShot } from './shot';

/** What was made from a solve goes with it: an unfinished edit, and the whole photo once no other solve came from it. */
function dropRemainsOf(id: string): void {
  useDrafts.getState().drop(({ corrects }) => corrects === id);
  const { shot, clear } = useShot.getState();
  const ids = shot?.solves.map((solve) => solve.id) ?? [];
  if (ids.includes(id) && !ids.some(solveWithId)) clear();
}

async function restore(solve: Solve, image: string | null): Promise<void> {
  if (solve.imageName && image) await solveImages.save(solve.imageName, image);
  await useHistory.getState().save(solve);
}

/** It leaves the disk at once. Undo holds the only copy, for as long as its toast shows. */
export async function deleteWithUndo(solve: Solve, message: string): Promise<void> {
  try {
    const image = solve.imageName && (await solveImages.read(solve.imageName).catch(() => null));
    await Promise.all([useHistory.getState().remove(solve.id), usePractice.getState().remove(solve.id)]);
    dropRemainsOf(solve.id);
    showToast(message, {
      label: 'Undo',
      onPress: () =>
        void restore(solve, image).then(
          () => showToast('It is back in History.'),
          () => showToast("Couldn't save it again. Free up some space on this device."),
        ),
    });
  } catch {
    showToast("Couldn't delete this solve from the device.");
  }
}

/** Every solve, with its photos and edits. */
export async function deleteAllSolves(): Promise<void> {
  hideToast();
  useDrafts.getState().update({ reading: null });
  useShot.getState().clear();
  await Promise.all([useHistory.getState().clear(), usePractice.getState().clear(), clearPhotoCache()]);
}
