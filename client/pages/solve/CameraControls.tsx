import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { openShot } from '../../navigation/solveFlow';
import { useShot } from '../../stores/shot';
import { colors, disabledLook, radii, sizes, space } from '../../theme';

interface Props {
  /** All in one row. */
  compact: boolean;
  canShoot: boolean;
  busy: boolean;
  /** Null where the camera has none. */
  torch: boolean | null;
  onShoot: () => void;
  onGallery: () => void;
  onTorch: (on: boolean) => void;
}

export function CameraControls(props: Props): ReactElement {
  const { compact, canShoot, busy, torch, onShoot, onGallery, onTorch } = props;
  const navigation = useNavigation();
  const keyboardButton = (
    <IconButton
      icon="keyboard-outline"
      label="Type a problem"
      size={compact ? 24 : 30}
      color={colors.white}
      style={[styles.button, !compact && styles.beside]}
      onPress={() => navigation.navigate('TypedProblem')}
    />
  );
  const lastPhoto = useShot(({ shot }) => shot !== null) && (
    <IconButton
      icon="file-document-outline"
      label="Last photo"
      size={compact ? 24 : 30}
      color={colors.white}
      style={[styles.button, !compact && styles.beside]}
      onPress={openShot}
    />
  );
  const shutter = (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={!canShoot}
      onPress={onShoot}
      style={[styles.shutter, compact && styles.beside, !canShoot && disabledLook]}
    >
      {({ pressed }) => (
        <View style={[styles.disc, pressed && styles.pressedDisc]}>
          {busy && <ActivityIndicator aria-hidden color={colors.white} />}
        </View>
      )}
    </Pressable>
  );
  const lesserButtons = (
    <>
      <IconButton
        icon="image-multiple-outline"
        label="Choose from gallery"
        color={colors.white}
        style={styles.button}
        onPress={onGallery}
      />
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-off'}
        label={torch ? 'Turn torch off' : 'Turn torch on'}
        color={torch ? colors.ink : colors.white}
        disabled={torch === null}
        style={[styles.button, torch && styles.lit]}
        onPress={() => onTorch(!torch)}
      />
    </>
  );

  if (compact) {
    return (
      <View style={styles.oneRow}>
        {lastPhoto}
        {keyboardButton}
        {shutter}
        {lesserButtons}
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        {keyboardButton}
        {shutter}
        {lastPhoto || <View style={styles.beside} />}
      </View>
      <View style={styles.row}>{lesserButtons}</View>
    </View>
  );
}

const BESIDE = 56;

const styles = StyleSheet.create({
  controls: { paddingTop: space.md, paddingBottom: space.sm, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  oneRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: space.xs,
  },
  beside: { width: BESIDE, height: BESIDE },
  button: { backgroundColor: colors.smoke },
  lit: { backgroundColor: colors.white },
  shutter: {
    width: sizes.shutter,
    height: sizes.shutter,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.red },
  pressedDisc: { transform: [{ scale: 0.88 }] },
});
