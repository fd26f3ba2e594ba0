import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../services/photos.types';
import { colors } from '../theme';
import { turnedSize } from '../utils/crop';
import { centred, positioned, type Rect } from '../utils/geometry';

/** The whole photo at its full detail, turned, and drawn to fill `place`. */
export function TurnedPhoto({
  photo,
  turns,
  place,
}: {
  photo: Photo;
  turns: number;
  place: Rect;
}): ReactElement {
  const unturned = centred(turnedSize(place, turns), place);
  return (
    <View style={positioned(place)}>
      <Image
        source={photo.uri}
        alt="Your photo"
        accessibilityLabel="Your photo"
        contentFit="fill"
        cachePolicy="memory"
        allowDownscaling={false}
        style={[positioned(unturned), styles.photo, { transform: [{ rotate: `${turns * 90}deg` }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { backgroundColor: colors.white } });
