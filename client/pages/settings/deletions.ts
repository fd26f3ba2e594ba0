import { confirm } from '../../components/ConfirmDialog';
import { showToast } from '../../components/Toast';
import { currentPlan } from '../../stores/account';
import { deleteDeviceData } from '../../stores/deleteDeviceData';
import { deleteServerData } from '../../stores/deleteServerData';
import { useTape } from '../../stores/tape';

export async function askToClearTape(): Promise<void> {
  const sure = await confirm({
    title: 'Clear calculator history?',
    message: 'This deletes every calculation on the tape. It cannot be undone.',
    confirmLabel: 'Clear',
  });
  if (!sure) return;
  try {
    await useTape.getState().clear();
    showToast('Calculator history cleared.');
  } catch {
    showToast("Couldn't clear the calculator history. Try again.");
  }
}

export async function askToDeleteAllData(): Promise<void> {
  const sure = await confirm({
    title: 'Delete all my data?',
    message:
      'This deletes your solves, photos, calculations, study progress and settings, and your records and reports on our server. ' +
      `It cannot be undone.${currentPlan().isPremium ? ' It does not cancel your subscription, which comes back when you next accept the privacy notice.' : ''}`,
    confirmLabel: 'Delete',
  });
  if (!sure) return;
  const deviceDone = await deleteDeviceData();
  showToast(
    deviceDone ? 'Deleted from this device.' : "Couldn't delete everything from this device. Try again.",
  );
  const serverDone = await deleteServerData();
  if (!deviceDone) return;
  showToast(
    serverDone
      ? 'All your data is deleted.'
      : 'Deleted from this device. Our server will be asked again when you next open the app.',
  );
}
