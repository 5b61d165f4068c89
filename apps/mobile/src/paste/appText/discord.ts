import type { Draft } from '../format';
import { joinLines } from '../lines';
import { exactly } from '../patterns';

const APP_LINE = exactly(String.raw`
  Image|GIF|Forwarded|Add Reaction|Click to see attachment|Original message was deleted
  Attachment file type: \w{1,20}
  .{1,70} started a call(?: that lasted .{1,30})?\.(?: — .{4,56})?
  You missed a call from .{1,70} that lasted .{1,90}
  .{1,70} pinned a message to this channel\..{0,100}
  \w{3,6}day, (?:\w{3,9} \d\d?,|\d\d? \w{3,9}) \d{4} (?:at )?\d\d?:\d\d(?: [AP]M)?
`);
const EDITED = / ?\((?:edited|bearbeitet|editado|modifié|modificato|изменено|編集済)\)$/;

export function typedInDiscordCopy({ lines }: Draft): string {
  return joinLines(
    lines.flatMap(line => {
      const typed = line.endsWith(')') ? line.replace(EDITED, '') : line;
      return APP_LINE.test(line) || (line && !typed) ? [] : [typed];
    })
  );
}

const EXTRAS = /^\{(?:Attachments|Embed|Stickers|Reactions)\}$/;
const EVENT =
  /^(?:Pinned a message|Joined the server|(?:Added|Removed) a recipient|Started a call that lasted .{1,30})\.$/;

/** The exporter lists attachments, previews and reactions below the text. */
export function typedInDiscordExport({ lines }: Draft): string {
  const extras = lines.findIndex(line => EXTRAS.test(line));
  const text = joinLines(extras < 0 ? lines : lines.slice(0, extras));
  return EVENT.test(text) ? '' : text;
}
