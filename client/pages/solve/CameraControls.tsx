import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors, disabledLook, radii, sizes, space } from '../../theme';

interface Props {
  canShoot: boolean;
  busy: boolean;
  /** Null where the camera has none. */
  torch: boolean | null;
  onShoot: () => void;
  onGallery: () => void;
  onTorch: (on: boolean) => void;
}

export function CameraControls({ canShoot, busy, torch, onShoot, onGallery, onTorch }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <IconButton
          icon="keyboard-outline"
          label="Type a problem"
          size={30}
          color={colors.white}
          style={styles.beside}
          onPress={() => navigation.navigate('TypedProblem')}
        />
        <Pressable
          role="button"
          aria-label="Take photo"
          disabled={!canShoot}
          onPress={onShoot}
          style={[styles.shutter, !canShoot && disabledLook]}
        >
          {({ pressed }) => (
            <View style={[styles.disc, pressed && styles.pressedDisc]}>
              {busy && <ActivityIndicator aria-hidden color={colors.white} />}
            </View>
          )}
        </Pressable>
        <View style={styles.balance} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon="image-multiple-outline"
          label="Choose from gallery"
          color={colors.white}
          style={styles.below}
          onPress={onGallery}
        />
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-off'}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          color={torch ? colors.ink : colors.white}
          disabled={torch === null}
          style={[styles.below, torch && styles.lit]}
          onPress={() => onTorch(!torch)}
        />
      </View>
    </View>
  );
}

const BESIDE = 56;

const styles = StyleSheet.create({
  controls: { paddingTop: space.md, paddingBottom: space.sm, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  beside: { width: BESIDE, height: BESIDE, backgroundColor: colors.smoke },
  balance: { width: BESIDE },
  below: { backgroundColor: colors.smoke },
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
