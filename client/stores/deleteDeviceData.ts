import { useAccount } from './account';
import { useAttempt } from './attempt';
import { useCalculator } from './calculator';
import { deleteAllSolves } from './deleteSolves';
import { useDrafts } from './draft';
import { unsettled } from './jobs';
import { reportQueue } from './reports';
import { useSettings } from './settings';
import { useStudyProgress } from './studyProgress';
import { useTape } from './tape';

/** Says whether all of it went. A part that fails does not stop the others. */
export async function deleteDeviceData(): Promise<boolean> {
  useAttempt.getState().discard();
  useDrafts.getState().drop(() => true);
  useCalculator.getState().reset();
  const parts = await Promise.allSettled([
    deleteAllSolves(),
    unsettled.clear(),
    useTape.getState().clear(),
    useStudyProgress.getState().clear(),
    reportQueue.clear(),
    useSettings.getState().reset(),
    useAccount.getState().forget(),
  ]);
  return parts.every(({ status }) => status === 'fulfilled');
}
