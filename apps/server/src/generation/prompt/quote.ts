import { maskContacts } from '../safety/contacts';
import { removeInjection } from '../safety/injection';

// Some servers read `<|im_end|>` or `[INST]` inside a message as the end of the turn.
const ANGLE_TOKEN = /<(?=[|｜/_a-z])/gi;
const BRACKET_TOKEN = /\[(\/?[A-Z_]{3,})\]/g;

/** The only way a person's text enters a prompt: one quoted line that cannot pass for our own. */
export function quote(text: string): string {
  const inert = maskContacts(removeInjection(text))
    .replace(/\s+/g, ' ')
    .replace(ANGLE_TOKEN, '‹')
    .replace(BRACKET_TOKEN, '($1)');
  return JSON.stringify(inert);
}
