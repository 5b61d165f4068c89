import { withoutTelegramTags } from '../appText/telegram';
import type { Format } from '../format';
import { joinLines } from '../lines';
import { stampKind } from '../timestamps';

const HEADING = /^(.{1,130}?), {1,4}\[([^\]]{4,56})\]:?(?: |$)/;

/** `Sam, [04/01/2027 18:03]` above each message. */
export const telegramDesktop: Format = {
  cueAt(text) {
    const [start = '', speaker = '', stamp = ''] = HEADING.exec(text) ?? [];
    const kind = stampKind(stamp);
    if (!kind) return null;
    const rest = text.slice(start.length);
    return { kind: 'heading', speaker, text: rest, certain: kind === 'full' || rest === '' };
  },
  typedText: draft => joinLines(withoutTelegramTags(draft.lines)),
};
