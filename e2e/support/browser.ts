import { join } from 'node:path';
import { findChromium } from '../../scripts/chromium';
import { ROOT } from '../../scripts/run';

export const sample = (name: string) => join(ROOT, 'packages/reader/samples', name);

/** Chromium whose camera shows `cameraFile`, a JPEG named .mjpeg. Without the camera permission it is denied. */
export function launchOptionsFor(cameraFile: string) {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFile}`,
      '--deny-permission-prompts',
    ],
  };
}
