import { confirm } from '../components/ConfirmDialog';
import { PRIVACY_NOTICE } from '../utils/privacyNotice';
import { useSettings } from './settings';
import { syncSubscription } from './subscription';

/** Says whether the student agrees to the notice. It is shown here only when "Delete all my data" has taken that back. */
export async function hasConsent(): Promise<boolean> {
  if (useSettings.getState().onboarded) return true;
  const agreed = await confirm({
    title: 'Before you go on',
    message: `${PRIVACY_NOTICE} By continuing, you agree to this.`,
    confirmLabel: 'Continue',
    destructive: false,
  });
  if (!agreed) return false;
  await useSettings.getState().update({ onboarded: true });
  // A subscription lives in the store, and passes to the new identity before anything is counted.
  await syncSubscription();
  return true;
}
