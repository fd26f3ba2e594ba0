import { z } from 'zod';
import { create } from 'zustand';
import { showToast } from '../components/Toast';
import { migration, storedValue } from './persistence';

const settingsSchema = z.object({
  defaultAngleMode: z.enum(['deg', 'rad']),
  /** The student has agreed to the privacy notice. Until then the app makes no identity. */
  onboarded: z.boolean(),
  resultFormat: z.enum(['fraction', 'decimal']),
  /** Every solution starts hidden, in "Try it myself". */
  tryItFirst: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULTS: Settings = {
  defaultAngleMode: 'deg',
  onboarded: false,
  resultFormat: 'decimal',
  tryItFirst: false,
};

const stored = storedValue({
  key: 'settings',
  version: 2,
  schema: settingsSchema,
  migrations: { 1: migration({}, () => ({ tryItFirst: false })) },
});

interface SettingsStore extends Settings {
  load(): Promise<void>;
  /** Applies at once, and tells the student if it could not be saved. */
  update(changes: Partial<Settings>): Promise<void>;
  /** Back to the defaults, which takes back consent too. */
  reset(): Promise<void>;
}

export const useSettings = create<SettingsStore>((set, get) => ({
  ...DEFAULTS,
  load: async () => set((await stored.read()) ?? DEFAULTS),
  async update(changes) {
    set(changes);
    await stored
      .write(settingsSchema.parse(get()))
      .catch(() => showToast("Couldn't save this setting. Free up some space on this device."));
  },
  reset: () => get().update(DEFAULTS),
}));
