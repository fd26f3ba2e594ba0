import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { confirm } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { showToast } from '../../components/Toast';
import { useHistory, type Solve } from '../../stores/history';
import { reportQueue } from '../../stores/reports';
import { space } from '../../theme';
import type { Worked } from './useMethods';

const THANKS = {
  sent: 'Reported. Thank you.',
  offline: "Thank you. It will be sent when you're back online.",
  refused: "Thank you. Our server couldn't take it just now, so it will be sent again later.",
} as const;

async function report(solve: Solve, { finalAnswer, note, source }: Worked): Promise<void> {
  const agreed = await confirm({
    title: 'Report this solution?',
    message:
      'The problem, your note and the answer are sent to us as text, without your photo or anything that identifies you.',
    confirmLabel: 'Send report',
    destructive: false,
  });
  if (!agreed) return;
  await reportQueue.add({ problemText: solve.problemText, note, finalAnswer, source });
  await useHistory.getState().save({ ...solve, reportedWrong: true });
  showToast(THANKS[await reportQueue.send()]);
}

export function ReportWrong({ solve, worked }: { solve: Solve; worked: Worked }): ReactElement {
  return (
    <PillButton
      label={solve.reportedWrong ? 'Reported' : 'Report wrong'}
      tone="white"
      small
      icon={solve.reportedWrong ? 'flag' : 'flag-outline'}
      disabled={solve.reportedWrong}
      style={styles.button}
      onPress={() =>
        void report(solve, worked).catch(() => showToast("Couldn't save the report. Free up some space."))
      }
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: space.sm } });
