import { withoutSignalDetails, withoutSignalMarkup } from '../appText/signal';
import { withoutTelegramTags } from '../appText/telegram';
import { typedOnAndroid } from '../appText/whatsapp';
import { hasSeconds, typedOnIphone } from '../appText/whatsappIphone';
import { unlistedPlaceholders } from '../appText/whatsappMedia';
import { CHAT_NOTICE, GROUP_CHANGE } from '../appText/whatsappPhrases';
import { NOTICE, type Draft, type FormatFor } from '../format';
import { splitLabel, type Labelled } from '../speakers';
import { opensWithClock, stampKind, stampShape, type StampKind } from '../timestamps';

interface StampStyle {
  /** Matches everything before the name, and captures the stamp. */
  opening: RegExp;
  typedText(draft: Draft): string;
}

/** `[4/1/27, 18:03] Sam: hi`, from WhatsApp, Telegram, Signal's exporters and compact Discord. */
const BRACKETED: StampStyle = {
  opening: /^\[([^\]]{4,56})\](?: -(?= ))?/,
  typedText(draft) {
    const lines = withoutSignalMarkup(draft.lines);
    const couldBeTelegram = !hasSeconds(draft.first);
    return typedOnIphone({ ...draft, lines: couldBeTelegram ? withoutTelegramTags(lines) : lines });
  },
};

/** `4/1/27, 18:03 - Sam: hi`, from WhatsApp on Android. */
const DASHED: StampStyle = { opening: /^((?:[^:]|:\S){4,56}?) [-–] /, typedText: typedOnAndroid };

/** `2027-01-04 18:03 Sam: hi`, from sigtop's short form. */
const SPACED: StampStyle = {
  opening:
    /^([\d/.-]{6,10},? \d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?),? (?![-–] |[AP]\.? ?M\.?:|\S{2,6}\.:)/i,
  typedText: draft => typedOnIphone({ ...draft, lines: withoutSignalDetails(draft.lines) }),
};

/** `18:03 Sam: hi`, as chat logs write it. */
const TIMED: StampStyle = {
  opening:
    /^(\d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?) (?![-– \d]|[AP]\.? ?M\b)(?=(?:(?! [-–] )[^:/.]){1,40}\.?: )/i,
  typedText: typedOnAndroid,
};

/** `4/1/27, 18:03:11: Sam: hi`, from older WhatsApp on iPhone. */
const COLON: StampStyle = { opening: /^(\d.{9,40}?): /, typedText: typedOnIphone };

const STYLES = [BRACKETED, TIMED, DASHED, SPACED, COLON];
const styleOf = (text: string) => STYLES.find(style => style.opening.test(text));

interface StampedLine {
  style: StampStyle;
  stamp: string;
  kind: StampKind;
  certain: boolean;
  /** An export gives the whole date, and gives it first. Copying from the screen does not. */
  isExported: boolean;
  rest: string;
  /** Null where no speaker follows the stamp. */
  message: Labelled | null;
}

const ANGLED_NAME = /^<([^<>]{1,70})>(?: |$)/;
const REPLY_TO = / in reply to .*/;

function splitSpeaker(rest: string): Labelled | null {
  const [angled, name = ''] = ANGLED_NAME.exec(rest) ?? [];
  if (angled) return { speaker: name, text: rest.slice(angled.length) };
  const labelled = splitLabel(rest);
  if (!labelled || rest.startsWith('*** ') || GROUP_CHANGE.test(labelled.speaker)) return null;
  return { speaker: labelled.speaker.replace(REPLY_TO, ''), text: labelled.text };
}

function splitStamp(text: string): StampedLine | null {
  const style = styleOf(text);
  const [start = '', stamp = ''] = style?.opening.exec(text) ?? [];
  const kind = stampKind(stamp);
  if (!style || !kind) return null;
  const rest = text.slice(start.length).trimStart();
  const certain = kind === 'full' || style === BRACKETED;
  const isExported = kind === 'full' && !opensWithClock(stamp);
  return { style, stamp, kind, certain, isExported, rest, message: splitSpeaker(rest) };
}

/** A stamp unlike the chat's first was typed or quoted by someone, as part of a message. */
function belongsWith(first: StampedLine, line: StampedLine): boolean {
  if (first.isExported) return line.isExported;
  const isAsPrecise = line.kind !== 'time' || first.kind === 'time';
  return isAsPrecise && (line.certain || line.style === first.style);
}

/** A stamp, a name and the message on one line. */
export const stampThenName: FormatFor = sample => {
  const stamped = sample.flatMap(({ text }) => splitStamp(text) ?? []);
  const named = stamped.filter(line => line.message);
  const first = named.find(line => line.certain) ?? named[0];
  const shapes = new Set(named.map(line => stampShape(line.stamp)));
  const placeholders = unlistedPlaceholders(named.map(line => line.message?.text ?? ''));

  const isNotice = ({ style, stamp, kind, isExported, rest }: StampedLine) =>
    CHAT_NOTICE.test(rest) ||
    ((isExported || (style === DASHED && kind !== 'time')) && shapes.has(stampShape(stamp)));

  return {
    cueAt(text) {
      const line = first && splitStamp(text);
      if (!line || !belongsWith(first, line)) return null;
      if (!line.message) return isNotice(line) ? NOTICE : null;
      const { speaker, text: opening } = line.message;
      const typed = placeholders.has(opening) ? '' : opening;
      return { kind: 'heading', speaker, text: typed, certain: line.certain };
    },
    typedText: draft => (styleOf(draft.first.text) ?? BRACKETED).typedText(draft),
  };
};
