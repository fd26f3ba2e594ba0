import type { Shot } from '../utils/shot';

/** Only a browser reloads. */
export async function keepShotOverReload(_current: () => Shot | null): Promise<Shot | null> {
  return null;
}
