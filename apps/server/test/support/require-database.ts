import { readEnvironment } from '../../src/environment';

export default function requireDatabase() {
  if (readEnvironment().DATABASE_URL) return;
  if (process.env.CI === 'true') throw new Error('DATABASE_URL must be set when CI=true.');
  console.warn('DATABASE_URL is not set, so the PostgreSQL tests are skipped.');
}
