import { replaceEqualDeep } from '@tanstack/react-query';
import { LIMITS } from '@wingline/contracts';

import type { Entry } from '../records/entries';
import {
  type Batch,
  reportKey,
  type Session,
  type Suggestion,
  wordingOf,
} from '../records/session';
import { compareCopies, isEqual, sessionFields } from '../records/stamps';

type Copies = ReturnType<typeof compareCopies>;

interface CardSet {
  batch: Batch;
  lines: Suggestion[];
}

const setsOf = ({ batches, suggestions }: Session): CardSet[] =>
  batches.map(batch => ({ batch, lines: suggestions.filter(line => line.batch === batch.number) }));

// Two phones can each make a second batch, so its number does not say which one it is.
const isSameSet = (a: CardSet, b: CardSet) =>
  a.lines.length > 0 && b.lines.length > 0
    ? a.lines.some(line => b.lines.some(({ id }) => id === line.id))
    : a.batch.createdAt === b.batch.createdAt;

const isProtected = (line: Suggestion) => line.favourite || line.edited || line.sent || line.copied;

function mergeLine(mine: Suggestion, theirs: Suggestion, { lead, pick }: Copies): Suggestion {
  const text = `${mine.id}:text`;
  const editLead = lead(text) || Number(theirs.edited) - Number(mine.edited);
  return {
    ...(editLead === 0 ? pick(text, mine, theirs) : editLead > 0 ? theirs : mine),
    favourite: pick(`${mine.id}:favourite`, mine.favourite, theirs.favourite),
    copied: mine.copied || theirs.copied,
  };
}

function mergeSets(mine: Session, theirs: Session, copies: Copies): CardSet[] {
  const sets = setsOf(mine);
  for (const other of setsOf(theirs)) {
    const set = sets.find(one => isSameSet(one, other));
    if (!set) {
      sets.push(other);
      continue;
    }
    const answer = copies.pick('answer', set.batch.answer, other.batch.answer);
    set.batch = { ...set.batch, coach: set.batch.coach ?? other.batch.coach, answer };
    for (const line of other.lines) {
      const twin = set.lines.find(({ id }) => id === line.id);
      if (twin) set.lines[set.lines.indexOf(twin)] = mergeLine(twin, line, copies);
      else set.lines.push(line);
    }
  }
  const age = ({ batch }: CardSet) => Date.parse(batch.createdAt);
  return sets.sort((a, b) => age(a) - age(b) || a.batch.number - b.batch.number);
}

/** Both copies' work on one session. The record is the same object if the other adds nothing. */
export function mergeSession(mine: Entry<'session'>, theirs: Entry<'session'>): Entry<'session'> {
  const [ours, { imageUri, imageFiles }] = [mine.record, mine.record];
  if (isEqual(ours, { ...theirs.record, imageUri, imageFiles })) return mine;

  const copies = compareCopies(mine, theirs);
  const { input, sent, ...fields } = copies.pickEach(
    sessionFields(ours),
    sessionFields(theirs.record)
  );
  const reported = [...new Set([...ours.reported, ...theirs.record.reported])];
  const sets = mergeSets(ours, theirs.record, copies);
  for (const set of sets) {
    const wordings = (line: Suggestion) => [line.text, wordingOf({ batches: [set.batch] }, line)];
    set.lines = set.lines
      .filter(line => !wordings(line).some(text => reported.includes(reportKey(text))))
      .map(line => ({ ...line, sent: line.id === sent }))
      .sort((a, b) => a.position - b.position);
  }

  const droppable = sets.slice(0, -1).filter(set => !set.lines.some(isProtected));
  const dropped = droppable.slice(0, Math.max(0, sets.length - LIMITS.batches));
  const [batches, suggestions]: [Batch[], Suggestion[]] = [[], []];
  for (const { batch, lines } of sets.filter(set => !dropped.includes(set))) {
    const number = Math.max(batch.number, (batches.at(-1)?.number ?? -1) + 1);
    batches.push({ ...batch, number });
    suggestions.push(...lines.map(line => ({ ...line, batch: number })));
  }

  const merged = replaceEqualDeep(ours, {
    ...ours,
    ...fields,
    ...input,
    reported,
    batches,
    suggestions,
  });
  if (merged === ours) return mine;
  return { ...mine, record: { ...merged, updatedAt: copies.updatedAt }, stamps: copies.stamps };
}
