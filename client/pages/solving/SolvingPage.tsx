import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { StackPageProps } from '../../navigation/routes';
import { useAttempt } from '../../stores/attempt';
import { useDrafts } from '../../stores/draft';
import { FailureView } from './FailureView';
import { WaitingView } from './WaitingView';

export function SolvingPage({ navigation }: StackPageProps<'Solving'>): ReactElement {
  const attempt = useAttempt((store) => store.attempt);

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

  if (attempt.phase !== 'failed') return <WaitingView />;
  return <FailureView job={attempt.job} failure={attempt.failure} />;
}
