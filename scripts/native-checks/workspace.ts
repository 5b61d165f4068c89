import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MODULES = path.join(ROOT, 'node_modules');
export const MOBILE = path.join(ROOT, 'apps/mobile');

export const read = (...parts: string[]) => readFileSync(path.join(...parts), 'utf8');

export const mobilePackage = JSON.parse(read(MOBILE, 'package.json')) as {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig: {
    name: string;
    jsSrcsDir: string;
    ios: { modulesProvider: Record<string, string> };
  };
};

export const APP_NAME = (JSON.parse(read(MOBILE, 'app.json')) as { name: string }).name;

export function filesUnder(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function assertExists(file: string): void {
  assert.ok(existsSync(file), `${path.relative(ROOT, file)} does not exist`);
}

export function assertMentions(file: string, text: string): void {
  assert.ok(read(file).includes(text), `${path.basename(file)} lacks ${text}`);
}

export async function run(command: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  const options = { cwd: MOBILE, env: { ...process.env, ...env }, maxBuffer: Infinity };
  return (await promisify(execFile)(command, args, options)).stdout;
}

export function reactNative(args: string[], env?: NodeJS.ProcessEnv) {
  return run(process.execPath, [path.join(MODULES, 'react-native/cli.js'), ...args], env);
}
