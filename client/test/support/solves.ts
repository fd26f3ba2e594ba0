import solve from './solve.json';

/** A History entry with a photo. */
export function solveOf(id: string, changes: Record<string, unknown> = {}) {
  return {
    ...solve,
    id,
    requestId: id,
    imageName: `${id}.jpg`,
    createdAt: new Date().toISOString(),
    ...changes,
  };
}
