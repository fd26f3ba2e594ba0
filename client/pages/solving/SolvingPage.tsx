import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeaveUnless } from '../../navigation/useLeaveUnless';
import { useAttempt } from '../../stores/attempt';
import { FailureView } from './FailureView';
import { WaitingView } from './WaitingView';

/** The second half of a double tap on Solve would land on this page's buttons. */
const DOUBLE_TAP_MS = 400;

const hasAttempt = (): boolean => ['waiting', 'failed'].includes(useAttempt.getState().attempt.phase);

export function SolvingPage(): ReactElement {
  const attempt = useAttempt((store) => store.attempt);
  const [ready, setReady] = useState(false);
  useLeaveUnless(hasAttempt);

  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.page}>
      {attempt.phase === 'failed' ? (
        <FailureView job={attempt.job} failure={attempt.failure} />
      ) : (
        <WaitingView />
      )}
      {!ready && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
