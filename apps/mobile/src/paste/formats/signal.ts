import { NOTICE, type Format } from '../format';
import { dropLeading, joinLines, textAt } from '../lines';

const FROM = /^From: (.{1,130}?)(?: \([^()]{1,60}\))?$/;
const TYPE = /^Type: [a-z][a-z\d-]{1,40}$/;
const WRITTEN_TYPE = /^Type: (?:incoming|outgoing)$/;
const FIELD = /^(?:Sent|Received|Attachment|Reaction): /;
const MOST_FIELDS = 80;

/** Signal Desktop as sigtop exports it: `From:`, `Type:` and `Sent:` fields above each message. */
export const signalRecords: Format = {
  cueAt(text, index, lines) {
    if (text.startsWith('Conversation: ') && /^(?:From|Type): /.test(textAt(lines, index + 2))) {
      return NOTICE;
    }
    const speaker = FROM.exec(text)?.[1];
    let span = speaker ? 2 : 1;
    const type = textAt(lines, index + span - 1);
    if (!TYPE.test(type) || !FIELD.test(textAt(lines, index + span))) return null;
    while (span < MOST_FIELDS && FIELD.test(textAt(lines, index + span))) span += 1;
    if (!speaker || !WRITTEN_TYPE.test(type)) return { kind: 'notice', span };
    return { kind: 'heading', speaker, text: '', certain: true, span };
  },
  typedText({ lines }) {
    const text = joinLines(lines);
    const isReply = text.startsWith('> From: ');
    return isReply ? joinLines(dropLeading(lines, line => line.startsWith('>'))) : text;
  },
};
