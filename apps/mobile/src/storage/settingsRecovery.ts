import { parseJson } from '@wingline/contracts';

import { hasFields } from './newerFields';
import { type Settings, settingsSchema } from './records';

export const DEFAULT_SETTINGS: Omit<Settings, 'installId'> = {
  acceptedNotice: false,
  defaultTone: 'confident',
  keepScreenshots: false,
  appearance: 'system',
  aboutMe: '',
  appLock: false,
  autoDeleteDays: null,
};

// Settings are flat, so a field can be found even in text that is no longer JSON.
function findField(text: string, name: string): unknown {
  const json = parseJson(text);
  if (hasFields(json)) return json[name];
  return parseJson(new RegExp(`"${name}":("(?:[^"\\\\]|\\\\.)*"|\\w+)`).exec(text)?.[1]);
}

/** Keeps whichever fields still read, and gives the others their defaults. */
export function recoverSettings(text: string, newInstallId: string): Settings {
  const readable = Object.entries(settingsSchema.shape).flatMap(([name, schema]) => {
    const field = schema.safeParse(findField(text, name));
    return field.success ? [[name, field.data] as const] : [];
  });
  return { installId: newInstallId, ...DEFAULT_SETTINGS, ...Object.fromEntries(readable) };
}
