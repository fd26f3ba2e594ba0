import { type Attempt, oneLikeThis, startAttempt } from '@algebra-photo-solver/algebra';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { HeaderAction } from '../../../components/HeaderAction';
import { KeyboardPage } from '../../../components/KeyboardPage';
import { PageHeader } from '../../../components/PageHeader';
import { PillButton } from '../../../components/PillButton';
import { ProblemText } from '../../../components/ProblemText';
import { showToast } from '../../../components/Toast';
import type { Solve } from '../../../stores/history';
import { usePractice, type Work } from '../../../stores/practice';
import { colors } from '../../../theme';
import { ProblemHeading } from '../ProblemView';
import { FreshSolution } from './FreshSolution';
import { askToDiscard, Worksheet } from './Worksheet';

interface Props {
  solve: Solve;
  /** The task: the solve's own note, or that of a chip. */
  note: string;
  start: Attempt;
  /** The solve's problem, as the page shows it. */
  heading: ReactNode;
  onShowAnswer: () => void;
}

const BLANK = { lines: [], draft: '' };

/** The solve's problem, or a fresh one like it, with the answer hidden. It needs no connection and uses no solve. */
export function TryIt({ solve, note, start, heading, onShowAnswer }: Props): ReactElement {
  const { bySolve, load, save } = usePractice();
  useEffect(() => void load(), [load]);
  const [showsFreshAnswer, setShowsFreshAnswer] = useState(false);
  const { problemText: problem, id } = solve;
  const kept = bySolve?.get(id)?.find((each) => each.own.note === note && each.own.problem === problem);
  const own = kept?.own ?? { problem, note, ...BLANK };
  const [freshProblem, freshNote = ''] = [kept?.fresh?.problem, kept?.fresh?.note];
  const freshStart = useMemo(
    () => freshProblem && startAttempt(freshProblem, freshNote),
    [freshProblem, freshNote],
  );
  const fresh = (freshStart && kept?.fresh) || null;

  function change(changes: Partial<Work>): void {
    save(id, fresh ? { own, fresh: { ...fresh, ...changes } } : { own: { ...own, ...changes }, fresh });
  }

  function open(next: Work | null): void {
    save(id, { own, fresh: next });
    setShowsFreshAnswer(false);
  }

  function openAnother(): void {
    const found = oneLikeThis(problem, note, Math.floor(Math.random() * 2 ** 31));
    if (found) open({ ...found, ...BLANK });
    else showToast("Couldn't make another problem like this one.");
  }

  async function leaveFresh(then: () => void): Promise<void> {
    const isBlank = fresh?.lines.length === 0 && fresh.draft.trim() === '';
    if (isBlank || (await askToDiscard('Leave this problem?', 'Leave it'))) then();
  }

  const showAnswer = fresh ? () => setShowsFreshAnswer(true) : onShowAnswer;
  const toOwn = (): void => void leaveFresh(() => open(null));
  const shownHeading = fresh ? (
    <View>
      <ProblemHeading
        topic="One like this"
        note={fresh.note}
        action={{ label: 'My problem', icon: 'arrow-u-left-top', onPress: toOwn }}
      />
      <ProblemText text={fresh.problem} />
    </View>
  ) : (
    heading
  );

  return (
    <KeyboardPage color={colors.pale}>
      <View style={styles.header}>
        <PageHeader
          title="Try it myself"
          actions={
            showsFreshAnswer ? (
              <HeaderAction
                label="Hide answer"
                icon="eye-off-outline"
                onPress={() => setShowsFreshAnswer(false)}
              />
            ) : (
              <HeaderAction label="Show answer" icon="eye-outline" onPress={showAnswer} />
            )
          }
        />
      </View>
      {fresh && showsFreshAnswer ? (
        <FreshSolution work={fresh} heading={shownHeading}>
          <PillButton
            label="One like this"
            tone="black"
            icon="dice-multiple-outline"
            onPress={() => void leaveFresh(openAnother)}
          />
        </FreshSolution>
      ) : (
        bySolve && (
          <Worksheet
            key={fresh?.problem}
            start={freshStart || start}
            work={fresh ?? own}
            onSave={change}
            heading={shownHeading}
            afterwards={
              <ButtonRow>
                <PillButton
                  label="One like this"
                  tone="black"
                  icon="dice-multiple-outline"
                  grow
                  onPress={openAnother}
                />
                <PillButton label="See our steps" tone="white" grow onPress={showAnswer} />
              </ButtonRow>
            }
          />
        )
      )}
    </KeyboardPage>
  );
}

const styles = StyleSheet.create({ header: { backgroundColor: colors.white } });
