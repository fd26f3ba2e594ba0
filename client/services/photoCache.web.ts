/** A browser holds such photos in memory only. */
export function deleteShots(_keptUri?: string): void {}

export function clearPhotoCache(): Promise<void> {
  return Promise.resolve();
}
