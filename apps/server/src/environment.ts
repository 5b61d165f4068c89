import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export type Environment = Record<string, string | undefined>;

/** The process's variables over those of `.env`. An empty value counts as unset. */
export function readEnvironment(): Environment {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const entries = Object.entries({ ...file, ...process.env });
  return Object.fromEntries(entries.filter(([, value]) => value?.trim()));
}
