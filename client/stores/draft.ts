import { z } from 'zod';
import { create } from 'zustand';
import type { Photo } from '../services/photos.types';
import type { Origin } from '../utils/shot';
import { storedValue } from './persistence';

const typedSchema = z.object({
  text: z.string(),
  note: z.string(),
  /** The id of the solve whose reading this corrects. */
  corrects: z.string().optional(),
});

export interface TypedProblem extends z.infer<typeof typedSchema> {
  /** The crop that the text was read from, which History keeps with the solve, and where it lies. */
  readonly imageBase64?: string;
  readonly origin?: Origin;
  /** The id of a solve of this very problem, whose answer is wanted afresh. */
  readonly redoes?: string;
}

export interface PhotoProblem extends Pick<TypedProblem, 'note' | 'corrects'> {
  readonly photo: Photo;
  readonly origin: Origin;
}

export type Problem = PhotoProblem | TypedProblem;

export interface Drafts {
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
  drop(isDone: (draft: TypedProblem) => boolean): void;
}

/** Typed problems that are not solved yet. They outlast every failure, Paywall and a restart. */
export const useDrafts = create<DraftStore>((set, get) => ({
  typed: null,
  reading: null,
  load: async () => set({ ...(await stored.read()) }),
  update(changes) {
    set(changes);
    const { typed, reading } = storedSchema.parse(get());
    // If the disk is full, the draft is still on the screen.
    (typed || reading ? stored.write({ typed, reading }) : stored.remove()).catch(() => undefined);
  },
  drop(isDone) {
    const { typed, reading, update } = get();
    if (typed && isDone(typed)) update({ typed: null });
    if (reading && isDone(reading)) update({ reading: null });
  },
}));
