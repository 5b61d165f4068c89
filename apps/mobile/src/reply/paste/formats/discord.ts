import { typedInDiscordCopy, typedInDiscordExport } from '../appText/discord';
import { ASIDE, type Cue, type Format } from '../format';
import { textAt, type Line } from '../lines';
import { couldBeName } from '../speakers';
import { isDate, stampKind } from '../timestamps';

const EM_DASHED = /^(.{1,70}) — (.{4,56})$/;
// Older versions used a hyphen, or ran the name into the stamp.
const RUN_TOGETHER =
  /^(.{1,40}?)(?: [-–] | )?((?:(?:Today|Yesterday|Last \w{3,6}day) at|\d\d?\/\d\d?\/\d{2,4},?) \d\d?:\d\d(?: [AP]M)?)$/;
const BADGE = /^(?:APP|BOT|OP|Role icon, .{1,60})$/;
const TRAILING_BADGE = / (?:APP|BOT|OP)$| ?Role icon, .*/;
const BRACKETED = /^\[([^\]]{4,56})\](?: (.{1,80}))?$/;

/** Selecting in a browser can put the name, its badge, the dash and the stamp on separate lines. */
function unfoldHeading(text: string, index: number, lines: readonly Line[]) {
  let span = BADGE.test(textAt(lines, index + 1)) ? 2 : 1;
  const dash = textAt(lines, index + span++);
  if (!dash.startsWith('—')) return { heading: text, span: 1 };
  const stamp = dash.slice(1).trim() || textAt(lines, index + span++);
  return { heading: `${text} — ${stamp}`, span };
}

function headingAt(index: number, lines: readonly Line[]) {
  const { heading, span } = unfoldHeading(textAt(lines, index), index, lines);
  const dashed = EM_DASHED.exec(heading);
  const [, name = '', stamp = ''] = dashed ?? RUN_TOGETHER.exec(heading) ?? [];
  if (!(stampKind(stamp) || isDate(stamp)) || !couldBeName(name)) return null;
  return { speaker: name.replace(TRAILING_BADGE, '').trim(), stamp, span, dashed: !!dashed };
}

/** `Sam — Today at 6:03 PM` above each run of messages. */
export const discordCopy: Format = {
  cueAt(text, index, lines) {
    const heading = headingAt(index, lines);
    if (!heading) {
      const [, time = '', rest] = BRACKETED.exec(text) ?? [];
      const isDivider = /^(?:\S+ \d\d?,|\d\d?\.? \S+) \d{4}$/.test(text);
      return (stampKind(time) && !rest) || (isDivider && headingAt(index + 1, lines))
        ? ASIDE
        : null;
    }
    const { speaker, stamp, span, dashed } = heading;
    // "Dinner — 7:30 PM" has the same shape, but seldom opens a paste with a message below it.
    const hasMessage = textAt(lines, index + span) !== '' && !headingAt(index + span, lines);
    const isAppStamp = stampKind(stamp) === 'full' || /^(?:Today|Yesterday) at /.test(stamp);
    const opensPaste = textAt(lines, index - 1) === '' && textAt(lines, index - 2) === '';
    const endsWithTime = /(?:\d|[AP]M|Uhr)$/.test(stamp);
    const certain = dashed && hasMessage && (isAppStamp || (opensPaste && endsWithTime));
    return { kind: 'heading', speaker, text: '', certain, span };
  },
  typedText: typedInDiscordCopy,
};

const RULE = /^={20,80}$/;
const LONGEST_BANNER = 8;

function bannerAt(index: number, lines: readonly Line[]): Cue | null {
  if (!/^(?:Guild: |Exported )/.test(textAt(lines, index + 1))) return null;
  const end = lines
    .slice(index + 1, index + LONGEST_BANNER)
    .findIndex(line => RULE.test(line.text));
  return end < 0 ? null : { kind: 'notice', span: end + 2 };
}

/** `[1/4/2027 6:03 PM] sam` above each message, from DiscordChatExporter. */
export const discordExport: Format = {
  cueAt(text, index, lines) {
    if (RULE.test(text)) return bannerAt(index, lines);
    const [, stamp = '', name = ''] = BRACKETED.exec(text) ?? [];
    const kind = stampKind(stamp);
    if (!kind || kind === 'time' || !name || /:|^</.test(name) || !couldBeName(name)) return null;
    const below = textAt(lines, index + 1);
    const certain = below !== '' && !below.startsWith('[');
    return { kind: 'heading', speaker: name.replace(/ \(pinned\)$/, ''), text: '', certain };
  },
  typedText: typedInDiscordExport,
};
