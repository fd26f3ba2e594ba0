import { foundProblemSchema } from '@algebra-photo-solver/api';
import { z } from 'zod';
import type { Photo } from '../services/photos.types';
import { coincide, rectSchema } from './geometry';

const framingSchema = z.object({ turns: z.int().min(0).max(3), frame: rectSchema });

/** Which part of which photo a problem came from. */
export const originSchema = framingSchema.extend({ shotId: z.string() });
export type Origin = z.infer<typeof originSchema>;

/** All that is known of a photo, but for its pixels. */
export const shotSchema = framingSchema.extend({
  id: z.string(),
  note: z.string(),
  /** The id of the solve that it retakes. */
  corrects: z.string().optional(),
  /** The problems found in one crop of it. Their boxes are shares of the whole photo, turned as that crop was. */
  page: framingSchema.extend({ note: z.string(), problems: z.array(foundProblemSchema) }).nullable(),
  solves: z.array(z.object({ id: z.string(), origin: originSchema })),
});

/** The latest photo. It is kept whole, so that each problem on it can be cut out at full size. */
export interface Shot extends z.infer<typeof shotSchema> {
  readonly photo: Photo;
}

export function isSamePlace(a: Origin, b: Origin): boolean {
  return a.shotId === b.shotId && a.turns === b.turns && coincide(a.frame, b.frame);
}

export function isSameCrop(a: Origin, b: Origin): boolean {
  const sides = ['x', 'y', 'width', 'height'] as const;
  return isSamePlace(a, b) && sides.every((side) => a.frame[side] === b.frame[side]);
}
