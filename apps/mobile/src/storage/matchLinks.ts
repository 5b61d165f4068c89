import { matchKey } from './keys';
import type { RecordReader } from './recordReader';
import type { Draft, SessionInput } from './records';

/** A damaged match has not gone: a link to it is kept in case an import restores it. */
export async function hasLostMatch({ matchId }: SessionInput, reader: RecordReader) {
  return matchId !== null && (await reader.find(matchKey(matchId))).type === 'absent';
}

export function unassigned<Input extends SessionInput>(input: Input): Input {
  return { ...input, matchId: null, continuesChat: false };
}

/** The context goes too, since the match's notes filled it. */
export const unassignedDraft = (draft: Draft): Draft => ({ ...unassigned(draft), context: null });
