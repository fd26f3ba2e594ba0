import { AppState } from 'react-native';
import { billingPlatform } from '../services/billing';
import { onReconnect } from '../services/connection';
import { useAccount } from './account';
import { startCollector } from './collect';
import { deleteServerData } from './deleteServerData';
import { useDrafts } from './draft';
import { useHistory } from './history';
import { unsettled, type Job } from './jobs';
import { reportQueue } from './reports';
import { useSettings } from './settings';
import { useShot } from './shot';
import { syncSubscription } from './subscription';

/** Resolves when the first page can be drawn. History, which may be long, follows in its own time. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    useSettings.getState().load(),
    useAccount.getState().load(),
    useDrafts.getState().load(),
    useShot.getState().load(),
    unsettled.load(),
  ]);
  void useHistory.getState().load();
}

/**
 * Catches up with the server now, on each return to the app and on each reconnection. Without the student's consent
 * it only finishes deletions. Returns the way to stop.
 */
export function keepInStepWithServer(onCollected: (job: Job) => void): () => void {
  const collector = startCollector(onCollected);
  function catchUp(): void {
    void deleteServerData();
    if (!useSettings.getState().onboarded) return;
    void Promise.allSettled([
      useAccount.getState().refreshQuota().then(syncSubscription),
      reportQueue.send(),
    ]);
    collector.collect();
  }
  catchUp();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopWatchingConnection = onReconnect(catchUp);
  const stopWatchingConsent = useSettings.subscribe(
    (now, before) => now.onboarded && !before.onboarded && catchUp(),
  );
  const stopWatchingStore = billingPlatform.onPurchasesChanged(() => void syncSubscription());
  return () => {
    collector.stop();
    stopWatchingConsent();
    stopWatchingStore();
    appState.remove();
    stopWatchingConnection();
  };
}
