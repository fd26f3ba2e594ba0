import { startAttempt } from '@algebra-photo-solver/algebra';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProblemText } from '../../../components/ProblemText';
import type { StackPageProps } from '../../../navigation/routes';
import { fullNote } from '../../../utils/solves';
import { MissingSolve, useSolve } from '../MissingSolve';
import { ProblemHeading } from '../ProblemView';
import { TryIt } from './TryIt';

export function TryItPage({ route, navigation }: StackPageProps<'TryIt'>): ReactElement {
  const { id } = route.params;
  const solve = useSolve(id);
  const [problem, note] = [solve?.problemText, route.params.note ?? (solve && fullNote(solve)) ?? ''];
  const start = useMemo(() => problem && startAttempt(problem, note), [problem, note]);
  if (!solve || !start)
    return (
      <MissingSolve title="Try it myself" message={solve && "This problem can't be followed line by line."} />
    );
  const isWorking = solve.steps.some(({ mark }) => mark);
  return (
    <TryIt
      solve={solve}
      note={note}
      start={start}
      heading={
        <View>
          <ProblemHeading topic={start.own.title} note={note} />
          <ProblemText text={isWorking ? start.problem : solve.problemText} />
        </View>
      }
      onShowAnswer={() => navigation.popTo('Solution', { id, answer: 'shown' })}
    />
  );
}
