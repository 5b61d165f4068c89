import { createHash } from 'node:crypto';

import { toTranscript } from '@wingline/contracts';

import type { Result } from './run-case';

/** The two files hold the same pairs in opposite orders, which cancels a judge's lean to one side. */
export const ORDERS = [1, 2] as const;
type Order = (typeof ORDERS)[number];

function letterOfOurs(id: string, order: Order): 'A' | 'B' {
  return (createHash('sha256').update(id).digest().readUInt8() + order) % 2 ? 'A' : 'B';
}

function describeRequest({ request: { installId, messages, ...fields } }: Result): string {
  const details = Object.entries(fields).map(
    ([name, value]) => `${name}: ${JSON.stringify(value)}`
  );
  return [...details, toTranscript(messages ?? [])].join('\n').trim();
}

function describeSet({ outcome }: Result): string {
  const question = outcome?.question && `(The user is asked "${outcome.question}" to fill ___.)\n`;
  return (question ?? '') + (outcome?.suggestions.map(line => `- ${line}`).join('\n') || '(none)');
}

export function writePairs(ours: Result[], theirs: Result[], order: Order): string {
  return ours
    .flatMap(own => {
      const other = theirs.find(({ id }) => id === own.id);
      if (!other) return [];
      const [a, b] = letterOfOurs(own.id, order) === 'A' ? [own, other] : [other, own];
      return `## ${own.id}\n\n${describeRequest(own)}\n\nSet A\n${describeSet(a)}\n\nSet B\n${describeSet(b)}\n`;
    })
    .join('\n');
}

/** The cases in which a judge's `{ ID: "A" or "B" }` chose ours. */
export function winsIn(choices: Record<string, string>, order: Order): string[] {
  return Object.keys(choices).filter(id => choices[id] === letterOfOurs(id, order));
}
