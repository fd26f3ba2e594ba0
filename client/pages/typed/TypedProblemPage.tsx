import { MAX_PROBLEM_LENGTH, problemTextSchema } from '@algebra-photo-solver/api';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View, type TextInputKeyPressEvent } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { KeyboardPage } from '../../components/KeyboardPage';
import { MathInput, MathKeys, useMathInput } from '../../components/math';
import { NoteField } from '../../components/NoteField';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { solveText } from '../../navigation/solveText';
import { useDrafts, type TypedProblem } from '../../stores/draft';
import { colors, radii, space, type } from '../../theme';
import { CheckWorkHint } from './CheckWorkHint';
import { LineArtPattern } from './LineArtPattern';
import { Preview } from './Preview';
import { ReadingSource } from './ReadingSource';

const BLANK: TypedProblem = { text: '', note: '' };

/** Types a new problem, or edits one that was read from a photo. */
export function TypedProblemPage({
  route,
  navigation,
}: StackPageProps<'TypedProblem' | 'EditReading'>): ReactElement {
  const draft = route.name === 'EditReading' ? 'reading' : 'typed';
  const problem = useDrafts((drafts) => drafts[draft]) ?? BLANK;
  const change = (changes: Partial<TypedProblem>): void =>
    useDrafts.getState().update({ [draft]: { ...problem, ...changes } });
  const input = useMathInput(problem.text, (text) => change({ text }));
  const fault = problemTextSchema.safeParse(problem.text).error?.issues[0];
  const tooLong = problem.text.length > MAX_PROBLEM_LENGTH;

  function solve(): void {
    if (!fault) void solveText(problem);
  }

  function clear(): void {
    change({ text: '', note: '' });
    input.focus();
  }

  // Enter starts a system's next line, so a hardware keyboard solves with Ctrl or ⌘ and Enter.
  function solveOnShortcut({ nativeEvent }: TextInputKeyPressEvent): void {
    const { key, ctrlKey, metaKey } = nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey)) solve();
  }

  return (
    <KeyboardPage color={colors.pale}>
      <View style={styles.paper}>
        <PageHeader
          title={draft === 'reading' ? 'Edit the problem' : 'Type a problem'}
          back={false}
          actions={problem.text !== '' && <PillButton label="Clear" tone="link" small onPress={clear} />}
        />
        <View style={styles.paper}>
          <LineArtPattern />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
            <ReadingSource problem={problem} />
            <MathInput
              input={input}
              aria-label="Problem"
              placeholder={'2x + 3 = 11, or a word problem.\nPut each equation on its own line.'}
              multiline
              autoFocus
              onKeyPress={solveOnShortcut}
              style={[styles.input, problem.text.length > 70 && styles.tallInput]}
            />
            {tooLong && fault ? (
              <Text role="alert" style={styles.fault}>
                {fault.message}
              </Text>
            ) : (
              <Preview problem={problem} onPick={input.replace} />
            )}
            <View style={styles.note}>
              <NoteField note={problem.note} onChange={(note) => change({ note })} onSubmit={solve} />
            </View>
            <CheckWorkHint problem={problem} onAsk={(note) => change({ note })} />
          </ScrollView>
        </View>
      </View>
      <MathKeys input={input} />
      <View style={styles.buttons}>
        <ButtonRow>
          <PillButton label="Back" tone="white" icon="arrow-left" onPress={() => navigation.goBack()} />
          <PillButton label="Solve" grow disabled={fault !== undefined} onPress={solve} />
        </ButtonRow>
      </View>
    </KeyboardPage>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: colors.white },
  form: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  input: { minHeight: 96 },
  tallInput: { minHeight: 180 },
  fault: { ...type.body, color: colors.redText },
  note: { borderRadius: radii.step, backgroundColor: colors.white },
  buttons: { padding: 6, paddingBottom: space.sm },
});
