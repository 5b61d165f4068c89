export { readPaste, readPlainLines, type Paste } from './readPaste';
export { senderNamed } from './speakers';
