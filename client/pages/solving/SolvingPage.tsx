import { useFocusEffect } from '@react-navigation/native';
import { createElement, useCallback, useState, type ReactElement } from 'react';
import { later } from '../../navigation/pageLoader';
import type { StackPageProps } from '../../navigation/routes';
import { useAttempt } from '../../stores/attempt';
import { useDrafts } from '../../stores/draft';
import { useShot } from '../../stores/shot';
import { WaitingView } from './WaitingView';

/** After a reload there is no solve to wait for, but its problem is still there. */
function pageOfUnsolved(): 'Problems' | 'Crop' | 'TypedProblem' | null {
  const { shot } = useShot.getState();
  const isTyped = Boolean(useDrafts.getState().typed?.text);
  if (shot && !(isTyped && shot.solves.length > 0)) return shot.page ? 'Problems' : 'Crop';
  return isTyped ? 'TypedProblem' : null;
}

/** Shows the attempt that it was opened for, even after another has been made from it. */
export function SolvingPage({ navigation }: StackPageProps<'Solving'>): ReactElement {
  const [id] = useState(useAttempt.getState().watched ?? '');
  const attempt = useAttempt(({ attempts }) => attempts[id]);

  useFocusEffect(
    useCallback(() => {
      const { attempts } = useAttempt.getState();
      const phase = attempts[id]?.phase;
      const unsolved = Object.keys(attempts).length === 0 && pageOfUnsolved();
      if (phase === 'waiting' || phase === 'failed') useAttempt.setState({ watched: id });
      else if (unsolved) navigation.replace(unsolved);
      else navigation.goBack();
      return () => useAttempt.setState(({ watched }) => ({ watched: watched === id ? null : watched }));
    }, [id, navigation]),
  );

  if (attempt?.phase === 'failed') return createElement(later('Failure')(), attempt);
  return <WaitingView id={id} isBusy={attempt?.phase === 'waiting' && attempt.isBusy === true} />;
}
