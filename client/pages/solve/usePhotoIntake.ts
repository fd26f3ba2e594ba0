import { useNavigation } from '@react-navigation/native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/Toast';
import type { Picture } from '../../services/camera.types';
import { photos } from '../../services/photos';
import { useShot } from '../../stores/shot';
import { turnedSize } from '../../utils/crop';
import { WHOLE, type Rect, type Size } from '../../utils/geometry';

const NOT_A_PICTURE = "That file isn't a picture that the app can open. Try a JPEG or PNG.";
const NO_PHOTO = "Couldn't take the photo. Try again.";

interface PhotoIntake {
  busy: boolean;
  /** Opens Crop on the picture that `source` gives, if any. A camera shot says where its frame was. */
  takeIn(source: () => Promise<Picture | null>, frameOn?: (photo: Size) => Rect): Promise<void>;
  chooseFromGallery(): void;
}

async function pick(): Promise<Picture | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ?? null;
}

/** Every way from a picture to Crop: the shutter, the gallery, and dropping or pasting a file. */
export function usePhotoIntake(): PhotoIntake {
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  // State would change too late to stop a double tap.
  const working = useRef(false);

  const takeIn = useCallback<PhotoIntake['takeIn']>(
    async (source, frameOn) => {
      if (working.current) return;
      working.current = true;
      setBusy(true);
      try {
        const picture = await source();
        if (!picture) return;
        const photo = await photos.open(picture.uri);
        const turns = picture.turnsFor?.(photo) ?? 0;
        useShot.getState().start({ photo, turns, frame: frameOn?.(turnedSize(photo, turns)) ?? WHOLE });
        navigation.navigate('Crop');
      } catch {
        showToast(frameOn ? NO_PHOTO : NOT_A_PICTURE);
      } finally {
        working.current = false;
        setBusy(false);
      }
    },
    [navigation],
  );

  useEffect(() => photos.onFileGiven((uri) => void takeIn(async () => ({ uri }))), [takeIn]);

  return { busy, takeIn, chooseFromGallery: () => void takeIn(pick) };
}
