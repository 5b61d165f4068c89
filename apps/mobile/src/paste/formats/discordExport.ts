import { typedInDiscordExport } from '../appText/discord';
import type { Cue, Format } from '../format';
import { textAt, type Line } from '../lines';
import { stampKind } from '../timestamps';

const HEADING = /^\[([^\]]{4,56})\] ([^:<][^:]{0,36}?)(?: \(pinned\))?$/;
const RULE = /^={20,80}$/;
const LONGEST_BANNER = 8;

function bannerAt(index: number, lines: readonly Line[]): Cue | null {
  if (!/^(?:Guild: |Exported )/.test(textAt(lines, index + 1))) return null;
  const below = lines.slice(index + 1, index + LONGEST_BANNER);
  const end = below.findIndex(line => RULE.test(line.text));
  return end < 0 ? null : { kind: 'notice', span: end + 2 };
}

/** `[1/4/2027 6:03 PM] sam` above each message, from DiscordChatExporter. */
export const discordExport: Format = {
  cueAt(text, index, lines) {
    if (RULE.test(text)) return bannerAt(index, lines);
    const [, stamp = '', speaker = ''] = HEADING.exec(text) ?? [];
    if (stampKind(stamp) !== 'full') return null;
    const below = textAt(lines, index + 1);
    return { kind: 'heading', speaker, text: '', certain: below !== '' && !below.startsWith('[') };
  },
  typedText: typedInDiscordExport,
};
