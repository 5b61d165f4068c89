import { chooseFormat } from './chooseFormat';
import type { Draft, PastedMessage } from './format';
import { linesOf, withoutFence, type Line } from './lines';
import { createSlicedLoop } from './slices';

/** The messages in a pasted chat, oldest first, without anything that the chat app added. */
export async function readPaste(text: string): Promise<PastedMessage[]> {
  const forEach = createSlicedLoop();
  const pasted: Line[] = [];
  await forEach(linesOf(text), line => pasted.push(line));
  const lines = withoutFence(pasted);
  const format = await chooseFormat(lines, forEach);

  const messages: PastedMessage[] = [];
  let draft: Draft | null = null;
  let nextUnread = 0;

  const finishDraft = () => {
    const typed = draft && format?.typedText(draft);
    if (typed) messages.push({ speaker: draft?.speaker || null, text: typed });
  };

  await forEach(lines, (line, index) => {
    if (index < nextUnread) return;
    const cue = format?.cueAt(line.text, index, lines);
    if (cue) {
      finishDraft();
      nextUnread = index + (cue.span ?? 1);
      const start = { first: line, last: line };
      if (cue.kind === 'heading') draft = { ...start, speaker: cue.speaker, lines: [cue.text] };
      else if (cue.kind === 'aside') draft &&= { ...start, speaker: draft.speaker, lines: [] };
      else draft = null;
    } else if (draft) {
      draft.lines.push(line.text);
      if (line.text) draft.last = line;
    } else if (line.text) {
      messages.push({ speaker: null, text: line.text });
    }
  });
  finishDraft();
  return messages;
}
