import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const SERVER = import.meta.dirname;
const outdir = process.argv[2] ?? join(SERVER, 'dist');

const { metafile, outputFiles } = await build({
  absWorkingDir: SERVER,
  entryPoints: { main: 'src/main.ts', 'ocr-worker': 'src/screenshots/ocr-worker.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The contracts are TypeScript source, which Node cannot load, so they alone are bundled in.
  packages: 'external',
  alias: { '@wingline/contracts': '../../packages/contracts/src/index.ts' },
  metafile: true,
  write: false,
});

const strays = Object.keys(metafile.inputs).filter(path => /(^|\/)(dev|test)\//.test(path));
if (strays.length) throw new Error(`The server build must not hold ${strays.join(', ')}`);

await mkdir(outdir, { recursive: true });
for (const { path, contents } of outputFiles) {
  await writeFile(path, contents);
  console.log(`${path}  ${Math.round(contents.length / 1024)} kB`);
}
