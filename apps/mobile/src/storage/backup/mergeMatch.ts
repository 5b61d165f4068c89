import { withChatEdits } from '../filing/chatEdits';
import { joinNotes } from '../filing/combineMatches';
import { withFactEdits } from '../filing/facts';
import type { Entry } from '../records/entries';
import { isByUser } from '../records/match';
import { compareCopies, formerNotes, isEqual, matchFields } from '../records/stamps';

type Copy = Entry<'match'>;

/** Notes give way only to those that were written over them. Otherwise both are kept. */
function mergeNotes(mine: Copy, theirs: Copy): string {
  const replacedAt = (by: Copy, { record }: Copy) => by.stamps?.[formerNotes(record.notes)] ?? 0;
  const lead = replacedAt(theirs, mine) - replacedAt(mine, theirs);
  if (lead === 0) return joinNotes(mine.record.notes, theirs.record.notes);
  return (lead > 0 ? theirs : mine).record.notes;
}

/** Both copies' work on one match, whose sessions `mine` already holds. Unchanged, it is `mine`. */
export function mergeMatch(mine: Copy, theirs: Copy): Copy {
  const [ours, other] = [mine.record, theirs.record];
  const copies = compareCopies(mine, theirs);
  const fields = copies.pickEach(matchFields(ours), matchFields(other));
  const merged = {
    ...ours,
    ...fields,
    ...withChatEdits(ours, other, copies.lead('chat') > 0),
    facts: withFactEdits(ours.facts, other.facts, copies.lead('facts') > 0),
    notes: mergeNotes(mine, theirs),
    // Any other profile follows from the sessions.
    profile: isByUser(fields.profile) ? fields.profile : ours.profile,
  };
  if ((other.chatAt ?? '') > (ours.chatAt ?? '')) merged.chatAt = other.chatAt;
  if (isEqual(ours, merged)) return mine;
  return { ...mine, record: { ...merged, updatedAt: copies.updatedAt }, stamps: copies.stamps };
}
