/** Those that occur more than once. */
export function recurring(texts: readonly string[]): Set<string> {
  const seen = new Set<string>();
  const again = new Set<string>();
  for (const text of texts) (seen.has(text) ? again : seen).add(text);
  return again;
}
