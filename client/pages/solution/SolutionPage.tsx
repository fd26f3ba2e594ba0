import { figureFor } from '@algebra-photo-solver/algebra';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { HeaderAction } from '../../components/HeaderAction';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { openCamera, retake } from '../../navigation/solveFlow';
import { useHistory, type Solve } from '../../stores/history';
import { colors } from '../../theme';
import { AnswerCard } from './answer/AnswerCard';
import { FigureView } from './figure/FigureView';
import { FollowUps } from './FollowUps';
import { MethodChips } from './MethodChips';
import { ProblemView } from './ProblemView';
import { ReportWrong } from './ReportWrong';
import { Sheet } from './Sheet';
import { SolveAgain } from './SolveAgain';
import { StepList } from './steps/StepList';
import { useMethods } from './useMethods';
import { WorkVerdict } from './WorkVerdict';

export function SolutionPage({ route }: StackPageProps<'Solution'>): ReactElement {
  const solve = useHistory(({ solves }) => solves.find(({ id }) => id === route.params.id));
  const loaded = useHistory((history) => history.loaded);
  if (solve) return <Solution key={solve.id} solve={solve} />;
  return (
    <Page title="Solution">
      {loaded && (
        <EmptyState icon="history" message="This solve isn't in History on this device.">
          <PillButton label="Snap a problem" onPress={() => openCamera()} />
        </EmptyState>
      )}
    </Page>
  );
}

function Solution({ solve }: { solve: Solve }): ReactElement {
  const { problemText } = solve;
  const { labels, chosen, choose, shown } = useMethods(solve);
  const figure = useMemo(() => figureFor(problemText, shown.note), [problemText, shown]);
  return (
    <View style={styles.page}>
      <PageHeader
        title="Problem"
        actions={<HeaderAction label="Retake" icon="camera-retake-outline" onPress={() => retake(solve)} />}
      />
      <Sheet
        title="Solution"
        behind={
          <>
            <ProblemView solve={solve} />
            {figure && <FigureView figure={figure} />}
          </>
        }
        lead={
          <>
            <WorkVerdict steps={shown.steps} />
            <AnswerCard worked={shown} />
          </>
        }
      >
        <FollowUps solve={solve} />
        {labels.length > 0 && <MethodChips labels={labels} chosen={chosen} onChoose={choose} />}
        <StepList
          title={chosen === null ? 'Steps' : `Steps: ${labels[chosen]}`}
          problem={problemText}
          steps={shown.steps}
        />
        <ReportWrong solve={solve} worked={shown} />
        <SolveAgain solve={solve} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
});
