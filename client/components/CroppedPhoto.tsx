import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../theme';

/** The photo that was sent, whole, at most `maxHeight` high. */
export function CroppedPhoto({ uri, maxHeight }: { uri: string | null; maxHeight: number }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <Image
      source={uri}
      alt="Your photo of the problem"
      accessibilityLabel="Your photo of the problem"
      contentFit="contain"
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[
        styles.photo,
        aspectRatio ? { width: maxHeight * aspectRatio, aspectRatio } : { height: maxHeight },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: '100%',
    borderRadius: radii.card,
  },
});
