import type { Format } from '../format';
import { joinLines } from '../lines';
import { couldBeName } from '../speakers';
import { stampKind } from '../timestamps';

const STAMP_THEN_COLON = /^([^:[(]{1,70}) [[(]([^\])]{4,56})[\])] ?:(?: |$)/;
const BOTH_BRACKETED = /^\[([^\]]{1,70})\] \[([^\]]{4,56})\](?: |$)/;

/** `Sam (18:03): hi`, as chat logs write it, and KakaoTalk's `[Sam] [18:03] hi`. */
export const nameThenStamp: Format = {
  cueAt(text) {
    const bracketed = BOTH_BRACKETED.exec(text);
    const [start = '', speaker = '', stamp = ''] = bracketed ?? STAMP_THEN_COLON.exec(text) ?? [];
    const kind = stampKind(stamp);
    if (!kind || !couldBeName(speaker)) return null;
    const certain = kind === 'full' || bracketed !== null;
    return { kind: 'heading', speaker, text: text.slice(start.length), certain };
  },
  typedText: draft => joinLines(draft.lines),
};
