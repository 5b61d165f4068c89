import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER = join(import.meta.dirname, '../..');
const START_TIMEOUT_MS = 90_000;

export const makeTemporaryFolder = () => mkdtemp(join(tmpdir(), 'wingline-'));

/** What `npm run build` makes, in a temporary folder laid out like the repository. */
export async function buildServer(source = SERVER) {
  const folder = await makeTemporaryFolder();
  const copy = join(folder, 'server');
  await cp(join(source, 'migrations'), join(copy, 'migrations'), { recursive: true });
  await cp(join(source, 'package.json'), join(copy, 'package.json'));
  for (const parent of [join(source, '../..'), source]) {
    const modules = join(parent, 'node_modules');
    const link = join(parent === source ? copy : folder, 'node_modules');
    if (existsSync(modules)) await symlink(modules, link, 'junction');
  }
  const build = ['--import', 'tsx', 'build.ts', join(copy, 'dist')];
  await promisify(execFile)(process.execPath, build, { cwd: source });
  return { entry: join(copy, 'dist/main.js'), remove: () => rm(folder, { recursive: true }) };
}

export type ProcessSettings = Record<string, string | undefined>;

/**
 * Starts `entry` with these settings alone, in an empty folder that is also its home and its
 * temporary folder. Rejects with the exit code and output if it ends before it listens.
 */
export async function startProcess(entry: string, settings: ProcessSettings) {
  const folder = await makeTemporaryFolder();
  const logFile = join(folder, 'output.log');
  const log = openSync(logFile, 'a');
  const child = spawn(process.execPath, [entry], {
    cwd: folder,
    env: { HOME: folder, TMPDIR: folder, PORT: '0', ...settings },
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const output = () => readFileSync(logFile, 'utf8');

  async function remove() {
    kill();
    process.off('exit', kill);
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const giveUpAt = Date.now() + START_TIMEOUT_MS;
  let listening;
  while (!(listening = output().match(/^.*"msg":"listening"}$/m))) {
    if (child.exitCode !== null || Date.now() > giveUpAt) {
      const failure = new Error(`Exit code ${child.exitCode}: ${output()}`);
      await remove();
      throw failure;
    }
    await sleep(25);
  }
  const { url, metricsUrl } = JSON.parse(listening[0]) as { url: string; metricsUrl: string };

  return {
    url,
    metricsUrl,
    folder,
    output,
    remove,
    /** Sends SIGTERM and resolves with the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Each series of a Prometheus page, such as `name{label="value"}`, with its value. */
export async function readMetrics(metricsUrl: string): Promise<Record<string, number>> {
  const page = await (await fetch(`${metricsUrl}/metrics`)).text();
  const series = [...page.matchAll(/^(\w.*) (\S+)$/gm)];
  return Object.fromEntries(series.map(([, name, value]) => [name, Number(value)]));
}
