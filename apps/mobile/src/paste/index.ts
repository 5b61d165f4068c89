export { readPaste, readPlainLines, type Paste, type PastedMessage } from './readPaste';
export { senderNamed } from './speakers';
