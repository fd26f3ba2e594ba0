import { MAX_PROBLEM_LENGTH, problemTextSchema } from '@algebra-photo-solver/api';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { KeyboardPage } from '../../components/KeyboardPage';
import { NoteField } from '../../components/NoteField';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { solveProblem } from '../../navigation/solveFlow';
import { useDrafts, type TypedProblem } from '../../stores/draft';
import { colors, radii, space, type } from '../../theme';
import { insertKey, type MathKey, type Selection } from './insertKey';
import { LineArtPattern } from './LineArtPattern';
import { MathKeys } from './MathKeys';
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
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection>({ start: problem.text.length, end: problem.text.length });
  // Set only to move the caret; a selection that is always controlled fights the phone's keyboard.
  const [movedCaret, setMovedCaret] = useState<Selection | undefined>({
    start: problem.text.length,
    end: problem.text.length,
  });

  const change = (changes: Partial<TypedProblem>): void =>
    useDrafts.getState().update({ [draft]: { ...problem, ...changes } });
  const fault = problemTextSchema.safeParse(problem.text).error?.issues[0];
  const tooLong = problem.text.length > MAX_PROBLEM_LENGTH;

  function solve(): void {
    if (!fault) void solveProblem(problem);
  }

  function pressKey(key: MathKey): void {
    const { text, caret } = insertKey(problem.text, selection.current, key);
    selection.current = { start: caret, end: caret };
    change({ text });
    setMovedCaret(selection.current);
    input.current?.focus();
  }

  function clear(): void {
    change({ text: '', note: '' });
    input.current?.focus();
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
            <TextInput
              ref={input}
              aria-label="Problem"
              value={problem.text}
              selection={movedCaret}
              placeholder={'2x + 3 = 11, or a word problem.\nPut each equation on its own line.'}
              placeholderTextColor={colors.muted}
              multiline
              autoFocus
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              onChangeText={(text) => {
                setMovedCaret(undefined);
                change({ text });
              }}
              onSelectionChange={({ nativeEvent }) => {
                selection.current = nativeEvent.selection;
                setMovedCaret(undefined);
              }}
              onKeyPress={solveOnShortcut}
              style={[styles.input, problem.text.length > 70 && styles.tallInput]}
            />
            {tooLong && fault ? (
              <Text role="alert" style={styles.fault}>
                {fault.message}
              </Text>
            ) : (
              <Preview text={problem.text} />
            )}
            <View style={styles.note}>
              <NoteField note={problem.note} onChange={(note) => change({ note })} onSubmit={solve} />
            </View>
          </ScrollView>
        </View>
      </View>
      <MathKeys onKey={pressKey} />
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
  input: {
    minHeight: 96,
    padding: space.md,
    fontSize: 18,
    color: colors.ink,
    textAlignVertical: 'top',
    borderRadius: radii.step,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.white,
  },
  tallInput: { minHeight: 180 },
  fault: { ...type.body, color: colors.redText },
  note: { borderRadius: radii.step, backgroundColor: colors.white },
  buttons: { padding: 6, paddingBottom: space.sm },
});
