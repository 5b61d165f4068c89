import { execFileSync, spawn } from 'node:child_process';
import { resolve } from 'node:path';

import { preview } from 'vite';

/** A development build keeps React's warnings. A production build has the app's real speed. */
type Mode = 'development' | 'production';

const configFile = resolve('apps/mobile/dev/vite.config.mts');
const outDirFor = (mode: Mode) => resolve('node_modules/.cache/wingline-preview', mode);

export function buildPreview(mode: Mode): void {
  const options = ['--config', configFile, '--mode', mode, '--outDir', outDirFor(mode)];
  const vite = resolve('node_modules/vite/bin/vite.js');
  execFileSync(process.execPath, [vite, 'build', ...options, '--emptyOutDir', '-l', 'error'], {
    env: { ...process.env, NODE_ENV: mode },
    stdio: 'inherit',
  });
}

/** Starts the dev API on stand-ins alone, whatever `.env` says. */
async function startDevApi() {
  const standIns = { DATABASE_URL: '', MODEL_BASE_URL: '', SCREENSHOT_READER: '' };
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/dev/main.ts'], {
    env: { ...process.env, ...standIns, PORT: '0', LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((found, failed) => {
    server.once('exit', () => failed(new Error('The dev API did not start')));
    server.stdout.on('data', output => {
      const address = /http:\S+/.exec(String(output));
      if (address) found(address[0]);
    });
  });
  return { url, close: () => server.kill() };
}

/** Serves a built preview, and a stand-in server behind it, on free loopback ports. */
export async function servePreview(mode: Mode) {
  const api = await startDevApi();
  const site = await preview({
    configFile,
    build: { outDir: outDirFor(mode) },
    preview: { port: 0, proxy: { '/generate': api.url, '/stand-in': api.url } },
  });
  return {
    url: site.resolvedUrls?.local[0] ?? '',
    close: () => Promise.all([site.close(), api.close()]),
  };
}

export type Preview = Awaited<ReturnType<typeof servePreview>>;
