import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackPageProps } from '../../navigation/routes';
import { useAttempt } from '../../stores/attempt';
import { useDrafts } from '../../stores/draft';
import { FailureView } from './FailureView';
import { WaitingView } from './WaitingView';

/** The second half of a double tap on Solve would land on this page's buttons. */
const DOUBLE_TAP_MS = 400;

export function SolvingPage({ navigation }: StackPageProps<'Solving'>): ReactElement {
  const attempt = useAttempt((store) => store.attempt);
  const [ready, setReady] = useState(false);

  // After a reload there is no solve to wait for, but its problem is still there.
  useFocusEffect(
    useCallback(() => {
      const { phase } = useAttempt.getState().attempt;
      if (phase === 'waiting' || phase === 'failed') return;
      const { photo, typed } = useDrafts.getState();
      if (phase === 'idle' && (photo || typed?.text)) navigation.replace(photo ? 'Crop' : 'TypedProblem');
      else navigation.goBack();
    }, [navigation]),
  );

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
