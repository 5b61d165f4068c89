import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { readPaste } from '../../apps/mobile/src/paste';
import { samplesIn } from './samples';

async function show(file: string) {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const paste = await readFile(resolve(process.env.INIT_CWD ?? '', file), 'utf8').catch(
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    }
  );
  console.log(JSON.stringify(await readPaste(paste), null, 2));
}

async function score() {
  console.log('| Set | Pastes wholly right | Messages found | False rows | Headings right |');
  console.log('| --- | ---: | ---: | ---: | ---: |');
  for (const set of ['tuning', 'held-out'] as const) {
    const samples = samplesIn(set);
    const sum = { whole: 0, expected: 0, found: 0, rows: 0, headings: 0 };
    for (const { paste, messages, heading } of samples) {
      const read = await readPaste(paste);
      sum.whole += Number(isDeepStrictEqual(read.messages, messages));
      sum.expected += messages.length;
      sum.found += messages.filter(message =>
        read.messages.some(row => isDeepStrictEqual(row, message))
      ).length;
      sum.rows += read.messages.length;
      sum.headings += Number(read.heading === heading);
    }
    const cells = [
      `${sum.whole} of ${samples.length}`,
      `${sum.found} of ${sum.expected}`,
      sum.rows - sum.found,
      `${sum.headings} of ${samples.length}`,
    ];
    console.log(`| ${set} | ${cells.join(' | ')} |`);
  }
}

const [file] = process.argv.slice(2);
await (file ? show(file) : score());
