import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { readPaste } from '../../apps/mobile/src/paste';

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: npm run -s eval:paste -- FILE');
  process.exit(2);
}

// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
const paste = await readFile(resolve(process.env.INIT_CWD ?? '', file), 'utf8').catch(
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  }
);
console.log(JSON.stringify(await readPaste(paste), null, 2));
