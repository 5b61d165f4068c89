import { typedInDiscordCopy } from '../appText/discord';
import { ASIDE, type FormatFor } from '../format';
import { isLeadIn } from '../leadIns';
import { textAt, type Line } from '../lines';
import { anyOf, exactly } from '../patterns';
import { recurring } from '../recurring';
import { isCapitalised } from '../speakers';

const DAY = anyOf(String.raw`
  (?:Today|Yesterday|Last \w{3,6}day) at|(?:heute|gestern) um|(?:hoy|ayer) a las?|(?:hoje|ontem) às
  (?:aujourd.hui|hier) à|(?:oggi|ieri) alle|(?:vandaag|gisteren) om|(?:dziś|dzisiaj|wczoraj) o
  (?:bugün|dün)(?: saat)?|i ?(?:dag|går)(?: kl\.)?|(?:сегодня|вчера),? в|今日|昨日|今天|昨天|오늘|어제
`);
const DATE = String.raw`\d{1,4}[./-] ?\d\d?[./-] ?\d{1,4}\.?`;
const TIME = String.raw`(?:(?:오[전후]|[上中下]午|晚上|凌晨) ?)?\d\d?[:.]\d\d(?: ?[AP]M| Uhr)?`;
const DAY_AND_TIME = `(?:${DAY} ?|${DATE},? )${TIME}`;

const STAMP = exactly(`${DAY_AND_TIME}|${TIME}|${DATE}`, 'i');
const EM_DASHED = new RegExp(`^(.{1,70}?) {1,3}— {1,3}(?:${DAY_AND_TIME}|(${TIME}|${DATE}))$`, 'i');
// Older versions used a hyphen, or ran the name into the stamp.
const RUN_TOGETHER = new RegExp(
  `^(.{1,40}?)(?:(?: [-–] | )?${DAY_AND_TIME}| [-–] (${DATE}))$`,
  'i'
);
const BADGE = /^(?:APP|BOT|OP|Role icon, .{1,60})$/;
const TRAILING_BADGE = / (?:APP|BOT|OP)$| ?Role icon, .*/;
const FOLLOW_ON_TIME = new RegExp(String.raw`^\[${TIME}\]$`, 'i');
const DAY_DIVIDER = /^(?:\S{3,12} \d\d?,|\d\d?\.? \S{3,12}) \d{4}$/;
const LONGEST_NAME = 32;

/** Selecting in a browser can put the name, its badge, the dash and the stamp on separate lines. */
function unfoldHeading(index: number, lines: readonly Line[]) {
  const name = textAt(lines, index);
  let span = BADGE.test(textAt(lines, index + 1)) ? 2 : 1;
  const dash = textAt(lines, index + span++);
  if (!dash.startsWith('—') || name.includes('—')) return null;
  const stamp = dash.slice(1).trim() || textAt(lines, index + span++);
  return STAMP.test(stamp) ? { heading: `${name} — ${stamp}`, span } : null;
}

function headingAt(index: number, lines: readonly Line[]) {
  const { heading, span } = unfoldHeading(index, lines) ?? {
    heading: textAt(lines, index),
    span: 1,
  };
  if (!/\d/.test(heading.slice(-6))) return null;
  const dashed = EM_DASHED.exec(heading);
  const [, name = '', partialStamp] = dashed ?? RUN_TOGETHER.exec(heading) ?? [];
  const speaker = name.replace(TRAILING_BADGE, '').trim();
  if (!speaker || speaker.length > LONGEST_NAME || /:(?: |$)/.test(speaker)) return null;
  return { speaker, span, isDashed: dashed !== null, hasDayAndTime: !partialStamp };
}

const readsAsName = (text: string) =>
  !isLeadIn(text) && (isCapitalised(text) || !text.includes(' '));

/** `Sam — Today at 6:03 PM` above each run of messages. */
export const discordCopy: FormatFor = sample => {
  const headings = sample.flatMap((_, index) => headingAt(index, sample) ?? []);
  const regulars = recurring(headings.map(heading => heading.speaker));
  const usesDash = headings.some(heading => heading.isDashed);
  const firstLine = sample.findIndex(line => line.text);

  return {
    cueAt(text, index, lines) {
      const heading = headings.length > 0 ? headingAt(index, lines) : null;
      if (heading?.isDashed !== usesDash) {
        const opensDay = DAY_DIVIDER.test(text) && headingAt(index + 1, lines);
        return opensDay || FOLLOW_ON_TIME.test(text) ? ASIDE : null;
      }
      // "Dinner — 7:30 PM" has the same shape, so a bare time needs a name and a message with it.
      const { speaker, span, isDashed, hasDayAndTime } = heading;
      const isUnmistakable = isDashed && hasDayAndTime && !isLeadIn(speaker);
      const hasMessage = textAt(lines, index + span) !== '' && !headingAt(index + span, lines);
      const isLikely = hasMessage && readsAsName(speaker) && !headingAt(index - 1, lines);
      if (!isUnmistakable && !isLikely && !regulars.has(speaker)) return null;
      const hasCompany = headings.length > 1 || (isDashed && index === firstLine);
      const certain = (isUnmistakable && hasMessage) || (isLikely && hasCompany);
      return { kind: 'heading', speaker, text: '', certain, span };
    },
    typedText: typedInDiscordCopy,
  };
};
