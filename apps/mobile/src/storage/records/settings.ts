import { parseJson, TONES } from '@wingline/contracts';
import { z } from 'zod';

import { id, listOf, orNull } from './fields';

/** The settings that an export carries. None of them changes what is kept, deleted or locked. */
export const preferencesSchema = z.object({
  defaultTone: z.enum(TONES),
  appearance: z.enum(['system', 'dark', 'light']),
  aboutMe: z.string(),
  /** Null for the phone's own. */
  language: orNull(z.string()),
  spokenLanguages: listOf(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const settingsSchema = z.object({
  installId: id,
  appLock: z.boolean(),
  acceptedNotice: z.boolean(),
  keepScreenshots: z.boolean(),
  autoDeleteDays: z.literal([7, 30]).nullable(),
  ...preferencesSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Omit<Settings, 'installId'> = {
  appLock: false,
  acceptedNotice: false,
  keepScreenshots: false,
  autoDeleteDays: null,
  defaultTone: 'confident',
  appearance: 'system',
  aboutMe: '',
  language: null,
  spokenLanguages: [],
};

// Settings are flat, so a field can be found even in text that is no longer JSON.
function findField(text: string, name: string): unknown {
  const value = String.raw`"(?:[^"\\]|\\.)*"|\[[^[\]]*\]|\w+`;
  return parseJson(new RegExp(String.raw`"${name}":\s*(${value})`).exec(text)?.[1]);
}

/** Keeps whichever fields of damaged settings still read. If the lock's does not, the lock is on. */
export function recoverSettings(text: string, newInstallId: string): Settings {
  const readable = Object.entries(settingsSchema.shape).flatMap(([name, schema]) => {
    const field = schema.safeParse(findField(text, name));
    return field.success ? [[name, field.data] as const] : [];
  });
  const fallback = { ...DEFAULT_SETTINGS, installId: newInstallId, appLock: true };
  return { ...fallback, ...Object.fromEntries(readable) };
}
