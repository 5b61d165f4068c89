import { Buffer } from 'node:buffer';

import { Zip, ZipDeflate, zipSync } from 'fflate';

/** With each size before its file. */
export function zipOf(files, options) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

/** With each size after its file, as Java writes them. */
export function streamedZipOf(files) {
  const pieces = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [name, content] of Object.entries(files)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(new Uint8Array(Buffer.from(content)), true);
  }
  zip.end();
  return Buffer.concat(pieces);
}
