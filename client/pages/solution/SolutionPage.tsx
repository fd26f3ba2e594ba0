import { figureFor, startAttempt } from '@algebra-photo-solver/algebra';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderAction } from '../../components/HeaderAction';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { retake } from '../../navigation/solveFlow';
import type { Solve } from '../../stores/history';
import { useSettings } from '../../stores/settings';
import { colors } from '../../theme';
import { AnswerCard } from './answer/AnswerCard';
import { FigureView } from './figure/FigureView';
import { FollowUps } from './FollowUps';
import { HiddenSolution } from './HiddenSolution';
import { MethodChips } from './MethodChips';
import { MissingSolve, useSolve } from './MissingSolve';
import { ProblemView } from './ProblemView';
import { ReportWrong } from './ReportWrong';
import { Sheet } from './Sheet';
import { SolveAgain } from './SolveAgain';
import { StepList } from './steps/StepList';
import { useMethods } from './useMethods';
import { WorkVerdict } from './WorkVerdict';

export function SolutionPage({ route, navigation }: StackPageProps<'Solution'>): ReactElement {
  const solve = useSolve(route.params.id);
  const tryItFirst = useSettings((settings) => settings.tryItFirst);
  if (!solve) return <MissingSolve title="Solution" />;
  // A student who sent their own working has tried it already.
  if (tryItFirst && route.params.answer !== 'shown' && !solve.steps.some(({ mark }) => mark))
    return (
      <HiddenSolution key={solve.id} solve={solve} onShow={() => navigation.setParams({ answer: 'shown' })} />
    );
  return <Solution key={solve.id} solve={solve} />;
}

function Solution({ solve }: { solve: Solve }): ReactElement {
  const navigation = useNavigation();
  const { id, problemText } = solve;
  const { labels, chosen, choose, shown } = useMethods(solve);
  const { note } = shown;
  const figure = useMemo(() => figureFor(problemText, note), [problemText, note]);
  const canTry = useMemo(() => startAttempt(problemText, note) !== null, [problemText, note]);
  const label = chosen === null ? undefined : labels[chosen];
  const task = chosen === null ? { id } : { id, note };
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
            {figure && <FigureView figure={figure} onOpen={() => navigation.navigate('Graph', task)} />}
          </>
        }
        lead={
          <>
            <WorkVerdict steps={shown.steps} />
            <AnswerCard worked={shown} task={label} />
          </>
        }
      >
        <FollowUps solve={solve} />
        {labels.length > 0 && <MethodChips labels={labels} chosen={chosen} onChoose={choose} />}
        <StepList
          title={label ? `Steps: ${label}` : 'Steps'}
          action={
            canTry && (
              <PillButton
                label="Try it myself"
                tone="black"
                icon="pencil"
                small
                onPress={() => navigation.navigate('TryIt', task)}
              />
            )
          }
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
