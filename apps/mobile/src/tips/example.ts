export interface Example {
  /** The situation, or the profile prompt that is being answered. */
  caption?: string;
  /** The match's message, which both lines answer. */
  them?: string;
  weak?: string;
  /** In place of `weak` for a reply made under pressure, which it would be unfair to call weak. */
  tempting?: string;
  better?: string;
}

/** Reads a blockquote with one labelled part on each line, such as `Weak: Hey.` */
export function readExample(quote: string): Example {
  const lines = quote.split('\n');
  const after = (label: string) => lines.find(line => line.startsWith(label))?.slice(label.length);
  return {
    caption: after('Caption: '),
    them: after('Them: '),
    weak: after('Weak: '),
    tempting: after('Tempting: '),
    better: after('Better: '),
  };
}
