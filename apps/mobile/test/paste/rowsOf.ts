import { readPaste } from '../../src/paste';

/** Reads the lines as one paste, and gives each message as `[speaker, text]`. */
export async function rowsOf(...lines) {
  const { messages } = await readPaste(lines.join('\n'));
  return messages.map(({ speaker, text }) => [speaker, text]);
}
