import { Camera, CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { turnsToPreview } from '../utils/crop';
import type { CameraPreviewProps } from './camera.types';

/** A refusal is asked about only once a launch; after that the page offers the system's settings. */
let hasAsked = false;

async function isAllowed(): Promise<boolean> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** The back camera, filling its parent. It asks for permission, and looks again on each return to the app. */
export function CameraPreview({ ref, torch, onState }: CameraPreviewProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);

  useEffect(() => {
    async function check(): Promise<void> {
      const granted = await isAllowed();
      setAllowed(granted);
      if (!granted) onState({ kind: 'denied' });
    }
    void check();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && void check());
    return () => appState.remove();
  }, [onState]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      // Android's processing turns the pixels and then copies the orientation too, so the photo would be turned twice.
      const { uri, exif } = await camera.current!.takePictureAsync({
        quality: 0.95,
        exif: true,
        skipProcessing: Platform.OS === 'android',
      });
      return { uri, turnsFor: (size) => turnsToPreview(size, Number(exif?.Orientation)) };
    },
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={torch}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onState({ kind: 'live', hasTorch: true })}
      onMountError={() => onState({ kind: 'missing' })}
    />
  );
}

export function openCameraSettings(): void {
  void Linking.openSettings();
}
