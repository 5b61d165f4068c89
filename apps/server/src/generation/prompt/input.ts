import type { Line } from '../tasks/task';
import type { Masks } from './masks';

// Some servers read `<|im_end|>` or `[INST]` inside a message as the end of the turn.
const ANGLE_TOKEN = /<(?=[|｜]|\/?[_a-z])/gi;
const BRACKET_TOKEN = /\[(\/?[A-Z_]{3,30})\]/g;

/** The only way a person's text enters a prompt: one quoted line that cannot pass for our own. */
function quote(text: string, masks: Masks): string {
  const inert = masks.hide(text).replace(ANGLE_TOKEN, '‹').replace(BRACKET_TOKEN, '($1)');
  return JSON.stringify(inert.replace(/[^\S\n]+/g, ' '));
}

export function writeInput(lines: readonly Line[], masks: Masks): string {
  return lines
    .flatMap(line => {
      if (!Array.isArray(line)) return line || [];
      const [label, ...texts] = line;
      const quoted = texts.flatMap(text => (text ? quote(text, masks) : []));
      return quoted.length ? `${label}: ${quoted.join(', ')}` : [];
    })
    .join('\n');
}
