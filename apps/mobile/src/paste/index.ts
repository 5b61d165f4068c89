export type { PastedMessage } from './format';
export { readPaste } from './readPaste';
export { senderNamed } from './speakers';
