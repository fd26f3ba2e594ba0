import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { showToast } from '../components/Toast';
import type { Size } from '../utils/geometry';
import type { CameraPreviewProps } from './camera.types';

// Not expo-camera: in a browser it cannot ask for more than the default 640 × 480, too coarse for small print.
const WANTED: MediaStreamConstraints = {
  video: {
    facingMode: { ideal: 'environment' },
    width: { ideal: 2560 },
    resizeMode: 'none',
  } as MediaTrackConstraints,
};

function pictureOf(video: HTMLVideoElement): Size {
  return { width: video.videoWidth, height: video.videoHeight };
}

function trackOf(video: HTMLVideoElement | null): MediaStreamTrack | undefined {
  return (video?.srcObject as MediaStream | null | undefined)?.getVideoTracks()[0];
}

/** Changes when the student allows or blocks the camera in the browser's settings. */
function usePermissionChanges(): number {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    const listening = new AbortController();
    navigator.permissions
      ?.query({ name: 'camera' })
      .then((status) => status.addEventListener('change', () => setChanges((count) => count + 1), listening))
      .catch(() => undefined);
    return () => listening.abort();
  }, []);
  return changes;
}

export function CameraPreview({ ref, torch, onState }: CameraPreviewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const permissionChanges = usePermissionChanges();

  useEffect(() => {
    let closed = false;
    async function start(): Promise<MediaStream> {
      const stream = await navigator.mediaDevices.getUserMedia(WANTED);
      if (!closed && video.current) video.current.srcObject = stream;
      stream.getVideoTracks()[0]?.addEventListener('ended', () => onState({ kind: 'missing' }));
      return stream;
    }
    const starting = start().catch((error: Error) => {
      if (!closed) onState({ kind: error.name === 'NotAllowedError' ? 'denied' : 'missing' });
    });
    return () => {
      closed = true;
      void starting.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [onState, permissionChanges]);

  useEffect(() => {
    const constraints = { advanced: [{ torch } as MediaTrackConstraintSet] };
    trackOf(video.current)
      ?.applyConstraints(constraints)
      .catch(() => undefined);
  }, [torch]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const source = video.current!;
      const canvas = Object.assign(document.createElement('canvas'), pictureOf(source));
      canvas.getContext('2d')!.drawImage(source, 0, 0);
      return { uri: canvas.toDataURL('image/jpeg', 0.95) };
    },
  }));

  function report({ currentTarget: source }: SyntheticEvent<HTMLVideoElement>): void {
    if (source.readyState < source.HAVE_CURRENT_DATA) return;
    const hasTorch = 'torch' in (trackOf(source)?.getCapabilities?.() ?? {});
    onState({ kind: 'live', hasTorch, picture: pictureOf(source) });
  }

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      onLoadedData={report}
      onResize={report}
    />
  );
}

/** A page cannot open the browser's settings, so it says where they are. */
export function openCameraSettings(): void {
  showToast('Tap the icon at the left of the address bar, then allow Camera for this site.');
}
