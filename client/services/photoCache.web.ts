/** A browser holds such photos in memory only. */
export function clearPhotoCache(): Promise<void> {
  return Promise.resolve();
}
