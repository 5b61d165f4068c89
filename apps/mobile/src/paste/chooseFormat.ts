import type { Format, FormatFor, Heading } from './format';
import { discordCopy } from './formats/discordCopy';
import { discordExport } from './formats/discordExport';
import { labelledLines } from './formats/labelled';
import { lineDesktop, linePhone } from './formats/line';
import { nameThenStamp } from './formats/nameThenStamp';
import { signalRecords } from './formats/signal';
import { stampThenName } from './formats/stampThenName';
import { telegramDesktop } from './formats/telegram';
import { isLeadIn } from './leadIns';
import type { Line } from './lines';
import type { ForEachSliced } from './slices';
import { isCapitalised } from './speakers';
import { hasDate } from './timestamps';

// Where two fit equally well, the earlier wins.
const FORMATS: readonly FormatFor[] = [
  stampThenName,
  () => telegramDesktop,
  () => signalRecords,
  () => linePhone,
  () => discordExport,
  discordCopy,
  () => nameThenStamp,
  lineDesktop,
];

const SAMPLED_AT_EACH_END = 150;
const ODD_MINUTE = /\d:\d[1-46-9]/;

/** The format that the paste is in, or null for plain lines. */
export async function chooseFormat(
  lines: readonly Line[],
  forEach: ForEachSliced
): Promise<Format | null> {
  const sample = sampleOf(lines);
  let best: Format | null = null;
  let bestFit = 0;
  await forEach(FORMATS, formatFor => {
    const format = formatFor(sample);
    const fit = fitOf(format, sample);
    if (fit > bestFit) [best, bestFit] = [format, fit];
  });
  return best ?? labelledLines(sample);
}

function sampleOf(lines: readonly Line[]): readonly Line[] {
  if (lines.length <= 2 * SAMPLED_AT_EACH_END) return lines;
  return [...lines.slice(0, SAMPLED_AT_EACH_END), ...lines.slice(-SAMPLED_AT_EACH_END)];
}

function fitOf(format: Format, sample: readonly Line[]): number {
  const cues = sample.flatMap(({ text }, index) =>
    text ? [format.cueAt(text, index, sample)] : []
  );
  const headings = cues.filter(cue => cue?.kind === 'heading');
  const isChat =
    headings.some(heading => heading.certain) ||
    takeTurns(headings) ||
    isBriefExchange(headings, sample);
  if (!isChat) return 0;
  // A chat may quote a longer one from another app, and the outer one opens the paste. A lone
  // heading with no date does not count, as it may be the tail of a message that was cut.
  const opening = sample.find(line => line.text)?.text ?? '';
  const isOuter = cues[0] && (headings.length > 1 || hasDate(opening));
  return headings.length + (isOuter ? sample.length : 0);
}

/** Two people who speak once each, at a time that nobody would put in a timetable. */
function isBriefExchange(headings: readonly Heading[], sample: readonly Line[]): boolean {
  return (
    headings.length === 2 &&
    headings.every(({ speaker, text }) => text && isCapitalised(speaker) && !isLeadIn(speaker)) &&
    sample.some(({ text }) => ODD_MINUTE.test(text))
  );
}

/** People speak more than once, which the entries of a timetable do not. */
function takeTurns(headings: readonly Heading[]): boolean {
  const speakers = new Set(headings.map(heading => heading.speaker)).size;
  return speakers > 1 && headings.length > speakers;
}
