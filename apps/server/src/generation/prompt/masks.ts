import { maskContacts } from '../checks/contacts';

const MASK = /\[(?:phone|email)(?: \d{1,4})?\]/gi;

export type Masks = ReturnType<typeof createMasks>;

/** Hides contact details from the model, and puts them back in what it writes. */
export function createMasks() {
  const maskOf = new Map<string, string>();
  const contactOf = new Map<string, string>();
  const counts = { phone: 0, email: 0 };

  return {
    hide: (text: string) =>
      maskContacts(text, (kind, contact) => {
        let mask = maskOf.get(contact);
        if (!mask) {
          counts[kind] += 1;
          mask = counts[kind] === 1 ? `[${kind}]` : `[${kind} ${counts[kind]}]`;
          maskOf.set(contact, mask);
          contactOf.set(mask, contact);
        }
        return mask;
      }),
    restore: (text: string) =>
      text.replace(MASK, mask => contactOf.get(mask.toLowerCase()) ?? mask),
  };
}
