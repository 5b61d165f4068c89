const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { z } = require('zod');

const workspaceRoot = path.resolve(__dirname, '../..');

const releaseSettings = z.object({
  WINGLINE_API_URL: z
    .string()
    .startsWith('https://', 'A release accepts only an https:// address')
    .pipe(z.url()),
  WINGLINE_AI_PROVIDER: z.string().trim().min(1, 'Name the AI provider that receives the chats'),
});

/** Only these two are taken from `.env`, which also holds the server's secrets. */
function readSettings() {
  const envFile = path.join(workspaceRoot, '.env');
  const saved = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
  return Object.fromEntries(
    Object.keys(releaseSettings.shape).map(name => [name, process.env[name] ?? saved[name] ?? ''])
  );
}

function assertFitForRelease(settings) {
  const { error } = releaseSettings.safeParse(settings);
  if (error) throw new Error(`Cannot build a release.\n${z.prettifyError(error)}`);
}

const settings = readSettings();
// Babel inlines them from the environment, which Metro's workers inherit.
Object.assign(process.env, settings);

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: ['node_modules', 'packages'].map(folder => path.join(workspaceRoot, folder)),
  // Metro's cache knows nothing of inlined values.
  cacheVersion: JSON.stringify(settings),
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) assertFitForRelease(settings);
      return defaults.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
