import type { Attempt } from '@algebra-photo-solver/algebra';
import { readingsOf } from '@algebra-photo-solver/notation';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { confirm } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { Prose, useMathInput } from '../../../components/math';
import { PillButton } from '../../../components/PillButton';
import { moveFocus } from '../../../services/focus';
import type { Work } from '../../../stores/practice';
import { colors, gradient, radii, space, type } from '../../../theme';
import { MARKS } from '../steps/marks';
import { Dock } from './Dock';
import { HintCard } from './HintCard';
import { LineCard, WrittenLine } from './LineCard';
import { NextLine } from './NextLine';
import { useWorking } from './useWorking';

interface Props {
  start: Attempt;
  work: Work;
  onSave: (changes: Partial<Work>) => void;
  /** The problem, above the sheet. */
  heading: ReactNode;
  /** What can be done once it is solved. */
  afterwards: ReactNode;
}

export function askToDiscard(title: string, confirmLabel: string): Promise<boolean> {
  return confirm({ title, message: 'What you have typed for this problem will be cleared.', confirmLabel });
}

/** The student's lines as cards, and the field for the next one. */
export function Worksheet({ start, work, onSave, heading, afterwards }: Props): ReactElement {
  const { attempt, feedback, help, check, askForHint, takeBack, startAgain } = useWorking(
    start,
    work,
    onSave,
  );
  const input = useMathInput(work.draft, (draft) => onSave({ draft }));
  const scroller = useRef<ScrollView>(null);
  const { lines, isFinished, problem } = attempt;
  const draft = work.draft.trim();
  const readings = readingsOf(draft.replace(/^=/, ''));
  const canCheck = draft !== '' && readings.length < 2;
  const hasBegun = lines.length > 0 || draft !== '' || help !== undefined;
  const showEnd = (): void => void (hasBegun && scroller.current?.scrollToEnd({ animated: false }));

  function checkDraft(): void {
    if (canCheck) check(draft);
    input.focus();
  }

  async function editLast(): Promise<void> {
    const message = 'It will take the place of the line that you are typing.';
    if (draft === '' || (await confirm({ title: 'Edit the last line?', message, confirmLabel: 'Edit it' })))
      input.replace(takeBack());
  }

  // The newest card goes last, since a keyboard leaves room for little else.
  const hint = help && <HintCard {...help} previous={lines[lines.length - 1] ?? problem} onUse={check} />;

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showEnd}
        onLayout={showEnd}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>{heading}</View>
        <LinearGradient colors={gradient} style={styles.sheet}>
          <View style={styles.titleRow}>
            <Text role="heading" aria-level={2} style={type.overline}>
              Your working
            </Text>
            {lines.length > 0 && (
              <PillButton
                label="Start again"
                tone="white"
                small
                onPress={() =>
                  void askToDiscard('Start again?', 'Start again').then((yes) => yes && startAgain())
                }
              />
            )}
          </View>
          {lines.map((line, at) => {
            const isLast = at === lines.length - 1 && !isFinished;
            const edit = (
              <IconButton
                icon="undo"
                label="Edit the last line"
                color={colors.deep}
                onPress={() => void editLast()}
                style={styles.edit}
              />
            );
            return (
              <LineCard key={at} testID="line" look={MARKS.right} action={isLast && edit}>
                <WrittenLine text={line} />
                {isLast && feedback?.mark === 'right' && feedback.remark !== '' && (
                  <Prose text={feedback.remark} size={15} />
                )}
              </LineCard>
            );
          })}
          {isFinished ? (
            <>
              <View ref={feedback && moveFocus} tabIndex={-1} style={styles.solved}>
                <Text role="heading" aria-level={2} style={styles.solvedTitle}>
                  You solved it.
                </Text>
                <Text style={styles.solvedWords}>Every line follows, and the last is the answer.</Text>
              </View>
              {afterwards}
            </>
          ) : (
            <View aria-live="polite" style={styles.next}>
              {!help?.isLatest && hint}
              <NextLine
                draft={draft}
                readings={readings}
                feedback={feedback}
                prompt={
                  help
                    ? null
                    : lines.length === 0
                      ? 'Type your first line below. Any correct step counts.'
                      : 'Type your next line.'
                }
                onPick={input.replace}
                onStart={input.focus}
              />
              {help?.isLatest && hint}
            </View>
          )}
        </LinearGradient>
      </ScrollView>
      {!isFinished && (
        <Dock input={input} problem={problem} canCheck={canCheck} onCheck={checkDraft} onHint={askForHint} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, backgroundColor: colors.white },
  heading: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  sheet: {
    flexGrow: 1,
    padding: space.md,
    paddingTop: space.sm,
    gap: space.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 28,
  },
  edit: { alignSelf: 'flex-start', marginTop: 2 },
  next: { gap: space.sm },
  solved: {
    alignItems: 'center',
    padding: space.lg,
    gap: space.xs,
    borderRadius: radii.step,
    backgroundColor: colors.greenFill,
  },
  solvedWords: { ...type.body, textAlign: 'center' },
  solvedTitle: { ...type.title, color: colors.green },
});
