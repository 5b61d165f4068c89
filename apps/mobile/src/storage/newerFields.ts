type Fields = Record<string, unknown>;

export const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// A suggestion has an ID and a batch a number. A message is known by its content.
const identify = (item: unknown) =>
  (hasFields(item) ? (item.id ?? item.number) : undefined) ?? JSON.stringify(item);

/**
 * Adds to `next`, at any depth, the fields that a newer release stored: those that are in `stored`
 * but not in `known`, which is `stored` as this release's schema read it.
 */
export function withNewerFields(next: unknown, known: unknown, stored: unknown): unknown {
  if (Array.isArray(next) && Array.isArray(known) && Array.isArray(stored)) {
    const unpaired: unknown[] = known.map(identify);
    return next.map((item: unknown) => {
      const index = unpaired.indexOf(identify(item));
      if (index < 0) return item;
      unpaired[index] = undefined;
      return withNewerFields(item, known[index], stored[index]);
    });
  }
  if (!hasFields(next) || !hasFields(known) || !hasFields(stored)) return next;
  return Object.fromEntries([
    ...Object.entries(stored).filter(([name]) => !(name in known)),
    ...Object.keys(next).map(name => [
      name,
      withNewerFields(next[name], known[name], stored[name]),
    ]),
  ]);
}
