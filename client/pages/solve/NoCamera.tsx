import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { openShot } from '../../navigation/solveFlow';
import { openCameraSettings } from '../../services/camera';
import { photos } from '../../services/photos';
import { useShot } from '../../stores/shot';
import { colors, space, type } from '../../theme';

const WORDS = {
  denied: {
    title: 'Camera access is off',
    text: 'The app needs the camera to photograph a problem. Allow it in settings, or use a photo that you already have.',
  },
  missing: {
    title: 'No camera to use',
    text: 'Use a photo or screenshot that you already have, or type the problem.',
  },
} as const;

export function NoCamera({
  reason,
  onGallery,
}: {
  reason: keyof typeof WORDS;
  onGallery: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const denied = reason === 'denied';
  const hasShot = useShot(({ shot }) => shot !== null);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Icon name="camera-off-outline" size={44} color={colors.pale} />
      <Text role="heading" aria-level={2} style={styles.title}>
        {WORDS[reason].title}
      </Text>
      <Text style={styles.text}>
        {WORDS[reason].text}
        {photos.takesFiles && !denied && ' You can also drop or paste a picture here.'}
      </Text>
      {denied && (
        <PillButton
          label="Open settings"
          tone="white"
          icon="cog-outline"
          style={styles.button}
          onPress={openCameraSettings}
        />
      )}
      <PillButton
        label="Choose from gallery"
        tone={denied ? 'charcoal' : 'white'}
        icon="image-multiple-outline"
        style={styles.button}
        onPress={onGallery}
      />
      <PillButton
        label="Type a problem"
        tone="charcoal"
        icon="keyboard-outline"
        style={styles.button}
        onPress={() => navigation.navigate('TypedProblem')}
      />
      {hasShot && (
        <PillButton
          label="Last photo"
          tone="charcoal"
          icon="file-document-outline"
          style={styles.button}
          onPress={openShot}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.black },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, gap: space.sm },
  title: { ...type.heading, color: colors.white, textAlign: 'center' },
  text: { ...type.body, maxWidth: 340, marginBottom: space.sm, color: colors.silver, textAlign: 'center' },
  button: { minWidth: 240 },
});
