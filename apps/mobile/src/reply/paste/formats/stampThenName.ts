import { withoutSignalMarkup } from '../appText/signal';
import { withoutTelegramTags } from '../appText/telegram';
import { typedOnAndroid, typedOnIphone } from '../appText/whatsapp';
import { GROUP_CHANGE } from '../appText/whatsappPhrases';
import { NOTICE, type Draft, type FormatFor } from '../format';
import { splitLabel, type Labelled } from '../speakers';
import { stampKind, stampShape, type StampKind } from '../timestamps';

interface StampStyle {
  /** Matches everything before the name, and captures the stamp. */
  opening: RegExp;
  isCertain(kind: StampKind): boolean;
  typedText(draft: Draft): string;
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

function stampThenName({ opening, isCertain, typedText }: StampStyle): FormatFor {
  const split = (text: string) => {
    const [start = '', stamp = ''] = opening.exec(text) ?? [];
    const kind = stampKind(stamp);
    return kind && { stamp, kind, message: splitSpeaker(text.slice(start.length).trimStart()) };
  };

  return sample => {
    const shapes = new Set(
      sample.map(({ text }) => split(text)).map(line => line?.message && stampShape(line.stamp))
    );
    const hasFullStamps = sample.some(({ text }) => split(text)?.kind === 'full');
    return {
      typedText,
      cueAt(text) {
        const line = split(text);
        if (!line) return null;
        const { stamp, kind, message } = line;
        // A stamp unlike the others was typed or quoted by someone, as part of a message.
        const needsKnownShape = !message || (hasFullStamps && kind !== 'full');
        if (needsKnownShape && !shapes.has(stampShape(stamp))) return null;
        return message ? { kind: 'heading', ...message, certain: isCertain(kind) } : NOTICE;
      },
    };
  };
}

/** `4/1/27, 18:03 - Sam: hi`, from WhatsApp on Android. */
export const dashedStamps = stampThenName({
  opening: /^([^[].{3,55}?) [-–] /,
  isCertain: kind => kind === 'full',
  typedText: typedOnAndroid,
});

/** `[4/1/27, 18:03] Sam: hi`, from WhatsApp, Telegram, Signal's exporters and compact Discord. */
export const bracketedStamps = stampThenName({
  opening: /^\[([^\]]{4,56})\](?: -(?= ))?/,
  isCertain: () => true,
  typedText: draft =>
    typedOnIphone({ ...draft, lines: withoutTelegramTags(withoutSignalMarkup(draft.lines)) }),
});

/** `4/1/27, 18:03:11: Sam: hi`, from older WhatsApp on iPhone. */
export const colonStamps = stampThenName({
  opening: /^([^[](?:(?! [-–] ).){9,40}?): /,
  isCertain: kind => kind === 'full',
  typedText: typedOnIphone,
});
