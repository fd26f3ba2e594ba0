import { useNavigation } from '@react-navigation/native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/Toast';
import { photos } from '../../services/photos';
import type { Photo } from '../../services/photos.types';
import { useDrafts } from '../../stores/draft';
import { WHOLE, type Rect } from '../../utils/geometry';

const NOT_A_PICTURE = "That file isn't a picture that the app can open. Try a JPEG or PNG.";
const NO_PHOTO = "Couldn't take the photo. Try again.";

interface PhotoIntake {
  busy: boolean;
  /** Opens Crop on the picture that `source` gives, if any. A camera shot says where its frame was. */
  takeIn(source: () => Promise<string | null>, frameOn?: (photo: Photo) => Rect): Promise<void>;
  chooseFromGallery(): void;
}

async function pick(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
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
        const uri = await source();
        if (!uri) return;
        const photo = await photos.open(uri);
        useDrafts.getState().startCrop({ photo, turns: 0, frame: frameOn?.(photo) ?? WHOLE });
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

  useEffect(() => photos.onFileGiven((uri) => void takeIn(async () => uri)), [takeIn]);

  return { busy, takeIn, chooseFromGallery: () => void takeIn(pick) };
}
