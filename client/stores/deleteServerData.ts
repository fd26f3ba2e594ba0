import { useAccount } from './account';
import { reportQueue } from './reports';

/** Says whether the server confirmed. If not, it is asked again at each launch. */
export function deleteServerData(): Promise<boolean> {
  return Promise.all([useAccount.getState().finishDeletions(), reportQueue.finishWithdrawals()]).then(
    ([confirmed]) => confirmed,
    () => false,
  );
}
