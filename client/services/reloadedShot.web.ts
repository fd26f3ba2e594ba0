import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { centred, shrunk } from '../utils/geometry';
import { shotSchema, type Shot } from '../utils/shot';
import { drawJpeg, photos } from './photos.web';

const KEY = 'crop-before-reload';
/** Small enough for the 5 MB that a tab's session may hold. */
const LARGEST_SIDE = 2560;

const keptSchema = shotSchema
  .partial({ id: true, page: true, solves: true })
  .extend({ uri: z.string().startsWith('data:image/jpeg') });

function keep({ photo, ...shot }: Shot): void {
  const uri = drawJpeg(
    photo,
    { area: centred(photo, photo), size: shrunk(photo, LARGEST_SIDE), turns: 0 },
    0.85,
  );
  sessionStorage.setItem(KEY, JSON.stringify({ uri, ...shot }));
}

async function takeKept(): Promise<Shot | null> {
  const text = sessionStorage.getItem(KEY);
  if (!text) return null;
  sessionStorage.removeItem(KEY);
  const { uri, ...shot } = keptSchema.parse(JSON.parse(text));
  return { id: randomUUID(), page: null, solves: [], ...shot, photo: await photos.open(uri) };
}

/** Gives back the photo from before a reload, and sees that the next reload keeps `current`. */
export function keepShotOverReload(current: () => Shot | null): Promise<Shot | null> {
  window.addEventListener('pagehide', () => {
    const shot = current();
    if (shot) keep(shot);
  });
  // A page that the browser brings back whole still has its photo, and the copy would outlive it.
  window.addEventListener('pageshow', ({ persisted }) => persisted && sessionStorage.removeItem(KEY));
  return takeKept().catch(() => null);
}
