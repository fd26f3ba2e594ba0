import { startAttempt } from '@algebra-photo-solver/algebra';
import { useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import type { Solve } from '../../stores/history';
import { type } from '../../theme';
import { fullNote } from '../../utils/solves';
import { ProblemView } from './ProblemView';
import { TryIt } from './tryIt/TryIt';

/** How a solution opens for a student who has chosen to try each problem first. */
export function HiddenSolution({ solve, onShow }: { solve: Solve; onShow: () => void }): ReactElement {
  const note = fullNote(solve);
  const start = useMemo(() => startAttempt(solve.problemText, note), [solve.problemText, note]);
  const problem = <ProblemView solve={solve} hidesAnswer />;
  if (start) return <TryIt solve={solve} note={note} start={start} heading={problem} onShowAnswer={onShow} />;
  return (
    <Page
      title="Try it myself"
      footer={
        <>
          <Text style={type.caption}>
            This kind of problem can&apos;t be checked line by line. Work it on paper, then compare.
          </Text>
          <PillButton label="Show answer" icon="eye-outline" onPress={onShow} />
        </>
      }
    >
      {problem}
    </Page>
  );
}
