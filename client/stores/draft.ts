import { z } from 'zod';
import { create } from 'zustand';
import { keepCropOverReload } from '../services/reloadedCrop';
import type { Crop } from '../utils/crop';
import { storedValue } from './persistence';

export interface PhotoProblem {
  readonly crop: Crop;
  readonly note: string;
}

const typedSchema = z.object({
  text: z.string(),
  note: z.string(),
  /** The id of the solve whose reading this corrects. */
  corrects: z.string().optional(),
});

export interface TypedProblem extends z.infer<typeof typedSchema> {
  /** The crop that the text was read from, which History keeps with the solve. */
  readonly imageBase64?: string;
}

export type Problem = PhotoProblem | TypedProblem;

export interface Drafts {
  photo: PhotoProblem | null;
  /** On the keyboard page. */
  typed: TypedProblem | null;
  /** A reading that is being edited. It has its own place, so that it overwrites nothing typed. */
  reading: TypedProblem | null;
}

const storedSchema = z.object({ typed: typedSchema.nullable(), reading: typedSchema.nullable() });
const stored = storedValue({ key: 'drafts', version: 1, schema: storedSchema });

interface DraftStore extends Drafts {
  load(): Promise<void>;
  update(changes: Partial<Drafts>): void;
  /** A retake keeps the note of the photo that it replaces. */
  startCrop(crop: Crop): void;
  /** Forgets a problem that is solved, unless the student has changed it since. */
  drop(problem: Problem): void;
  clear(): void;
}

const EMPTY: Drafts = { photo: null, typed: null, reading: null };

/** Problems that are not solved yet. They outlast every failure and Paywall; their text outlasts a restart too. */
export const useDrafts = create<DraftStore>((set, get) => ({
  ...EMPTY,
  async load() {
    const [texts, photo] = await Promise.all([stored.read(), keepCropOverReload(() => get().photo)]);
    set({ ...texts, photo });
  },
  update(changes) {
    set(changes);
    if (!('typed' in changes || 'reading' in changes)) return;
    const { typed, reading } = storedSchema.parse(get());
    // If the disk is full, the draft is still on the screen.
    (typed || reading ? stored.write({ typed, reading }) : stored.remove()).catch(() => undefined);
  },
  startCrop: (crop) => set({ photo: { crop, note: get().photo?.note ?? '' } }),
  drop(problem) {
    const { photo, typed, reading, update } = get();
    if (photo === problem) update({ photo: null });
    if (typed === problem) update({ typed: null });
    if (reading === problem) update({ reading: null });
  },
  clear: () => get().update(EMPTY),
}));
