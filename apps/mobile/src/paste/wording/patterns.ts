/** Joins a table of patterns, parted by bars or line breaks, into one group. */
export function anyOf(table: string): string {
  const rows = table.trim().split('\n');
  return `(?:${rows.map(row => row.trim()).join('|')})`;
}

/** Matches a text that is one of the table's patterns and nothing more, bar a full stop. */
export function exactly(table: string, flags = ''): RegExp {
  return new RegExp(`^${anyOf(table)}[.。]?$`, flags);
}
