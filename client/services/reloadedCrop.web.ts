import { z } from 'zod';
import type { PhotoProblem } from '../stores/draft';
import { centred, shrunk } from '../utils/geometry';
import { drawJpeg, photos } from './photos.web';

const KEY = 'crop-before-reload';
/** Small enough for the 5 MB that a tab's session may hold. */
const LARGEST_SIDE = 2560;

const keptSchema = z.object({
  uri: z.string().startsWith('data:image/jpeg'),
  turns: z.int().min(0).max(3),
  frame: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  note: z.string(),
});

function keep({ crop: { photo, turns, frame }, note }: PhotoProblem): void {
  const uri = drawJpeg(
    photo,
    { area: centred(photo, photo), size: shrunk(photo, LARGEST_SIDE), turns: 0 },
    0.85,
  );
  sessionStorage.setItem(KEY, JSON.stringify({ uri, turns, frame, note }));
}

async function takeKept(): Promise<PhotoProblem | null> {
  const text = sessionStorage.getItem(KEY);
  if (!text) return null;
  sessionStorage.removeItem(KEY);
  const { uri, turns, frame, note } = keptSchema.parse(JSON.parse(text));
  return { crop: { photo: await photos.open(uri), turns, frame }, note };
}

/** Gives back the unsolved crop from before a reload, and sees that the next reload keeps `current`. */
export function keepCropOverReload(current: () => PhotoProblem | null): Promise<PhotoProblem | null> {
  window.addEventListener('pagehide', () => {
    const problem = current();
    if (problem) keep(problem);
  });
  // A page that the browser brings back whole still has its crop, and the copy would outlive it.
  window.addEventListener('pageshow', ({ persisted }) => persisted && sessionStorage.removeItem(KEY));
  return takeKept().catch(() => null);
}
