import { z } from 'zod';
import { LANGUAGES } from '../i18n/language';
import type { KeyValueStore } from '../services';
import { UNIT_SYSTEMS } from '../units/types';

const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  unitSystem: z.enum(UNIT_SYSTEMS).nullable(),
  /** The author line of the last PDF report. */
  reportAuthor: z.string(),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  unitSystem: null,
  reportAuthor: '',
  lastBackupAt: null,
};

/** Each setting is JSON under its own key, so that one corrupt value does not affect the others. */
function getStorageKey(name: string): string {
  return `settings.${name}`;
}

export async function readSettings(
  store: KeyValueStore,
): Promise<{ settings: Settings; hasReadError: boolean }> {
  const settings = { ...DEFAULT_SETTINGS };
  const outcomes = await Promise.allSettled(
    Object.entries(settingsSchema.shape).map(async ([name, schema]) => {
      const json = await store.getItem(getStorageKey(name));
      if (json !== null) {
        Object.assign(settings, { [name]: schema.parse(JSON.parse(json)) });
      }
    }),
  );
  return { settings, hasReadError: outcomes.some(outcome => outcome.status === 'rejected') };
}

export async function writeSettings(store: KeyValueStore, changes: Partial<Settings>): Promise<void> {
  await Promise.all(
    Object.entries(changes).map(([name, value]) => store.setItem(getStorageKey(name), JSON.stringify(value))),
  );
}
