import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { KeyboardPage } from '../../components/KeyboardPage';
import { NoteField } from '../../components/NoteField';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import type { StackPageProps } from '../../navigation/routes';
import { retake, solveProblem } from '../../navigation/solveFlow';
import { useDrafts, type PhotoProblem } from '../../stores/draft';
import { colors, sizes, space } from '../../theme';
import { turn } from '../../utils/crop';
import { CropStage } from './CropStage';

export function CropPage({ navigation }: StackPageProps<'Crop'>): ReactElement {
  const problem = useDrafts((drafts) => drafts.photo);
  const focused = useIsFocused();

  // Its address was opened with no photo to crop.
  useFocusEffect(
    useCallback(() => {
      if (!useDrafts.getState().photo) navigation.goBack();
    }, [navigation]),
  );

  return (
    <KeyboardPage color={colors.black} toastTop={sizes.header}>
      {focused && <StatusBar style="light" />}
      {problem && <CropForm problem={problem} />}
    </KeyboardPage>
  );
}

function CropForm({ problem }: { problem: PhotoProblem }): ReactElement {
  const { crop, note } = problem;
  const change = (changes: Partial<PhotoProblem>): void =>
    useDrafts.getState().update({ photo: { ...problem, ...changes } });
  const solve = (): void => void solveProblem(problem);
  return (
    <>
      <PageHeader
        title="Crop to one problem"
        color={colors.white}
        actions={
          <IconButton
            icon="rotate-right"
            label="Rotate"
            color={colors.white}
            onPress={() => change({ crop: turn(crop) })}
          />
        }
      />
      <CropStage key={crop.turns} crop={crop} onFrame={(frame) => change({ crop: { ...crop, frame } })} />
      <View style={styles.form}>
        <NoteField dark note={note} onChange={(text) => change({ note: text })} onSubmit={solve} />
        <ButtonRow>
          <PillButton label="Retake" tone="charcoal" icon="camera-retake-outline" onPress={retake} />
          <PillButton label="Solve" tone="white" grow onPress={solve} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
});
