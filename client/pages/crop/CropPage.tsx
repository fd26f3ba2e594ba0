import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { KeyboardPage } from '../../components/KeyboardPage';
import { NoteField } from '../../components/NoteField';
import { PageHeader } from '../../components/PageHeader';
import { PillButton } from '../../components/PillButton';
import { useBackWithout } from '../../components/useBackWithout';
import { openCamera, solveProblem } from '../../navigation/solveFlow';
import { problemIn, useShot } from '../../stores/shot';
import { colors, sizes, space } from '../../theme';
import { turn } from '../../utils/crop';
import type { Shot } from '../../utils/shot';
import { CropStage } from './CropStage';

export function CropPage(): ReactElement {
  const shot = useShot((store) => store.shot);
  const focused = useIsFocused();
  useBackWithout(shot);
  return (
    <KeyboardPage color={colors.black} toastTop={sizes.header}>
      {focused && <StatusBar style="light" />}
      {shot && <CropForm shot={shot} />}
    </KeyboardPage>
  );
}

function CropForm({ shot }: { shot: Shot }): ReactElement {
  const { change } = useShot.getState();
  const solve = (): void => void solveProblem(problemIn(shot));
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
            onPress={() => change(turn(shot))}
          />
        }
      />
      <CropStage key={shot.turns} crop={shot} onFrame={(frame) => change({ frame })} />
      <View style={styles.form}>
        <NoteField dark note={shot.note} onChange={(note) => change({ note })} onSubmit={solve} />
        <ButtonRow>
          <PillButton
            label="Retake"
            tone="charcoal"
            icon="camera-retake-outline"
            onPress={() => openCamera(shot)}
          />
          <PillButton label="Solve" tone="white" grow onPress={solve} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
});
