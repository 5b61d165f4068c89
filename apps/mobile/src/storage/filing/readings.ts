import hash from '@emotion/hash';
import {
  betterReading,
  isFullerText,
  isSameMessage,
  type MergeRules,
  type Message,
  PLACEHOLDERS,
} from '@wingline/contracts';

import type { Basis, ChatLine } from '../records/match';

/** A line as one source had it. A line shows its best reading, and goes with its last. */
export interface Reading extends Message {
  source: string;
  basis: Basis;
}

const TRUST: Record<Basis, number> = {
  doubtful: 0,
  sent: 1,
  typed: 2,
  edge: 3,
  read: 3,
  corrected: 4,
};

export const messageOf = ({ sender, text }: Message): Message => ({ sender, text });
export const isIdentical = (a: Message, b: Message) => a.sender === b.sender && a.text === b.text;
export const hashOf = ({ sender, text }: Message) => hash(`${sender} ${text}`);

export const readingsOf = (line: ChatLine): Reading[] =>
  line.sources.map((source, index) => {
    const { basis = 'typed', as = line } = line.readings?.[index] ?? {};
    return { sender: as.sender, text: as.text, source, basis };
  });

function better(first: Reading, second: Reading): Reading {
  const [high, low] = TRUST[second.basis] > TRUST[first.basis] ? [second, first] : [first, second];
  if (high.basis === 'corrected') return second.basis === 'corrected' ? second : high;
  const mayLackSide = high.basis === 'typed' && low.basis === 'sent' && high.sender === 'them';
  if (TRUST[high.basis] === TRUST[low.basis] || mayLackSide) return betterReading(first, second);
  const mayLackText =
    high.text.includes(PLACEHOLDERS.emoji) ||
    (high.basis === 'edge' && high.text !== low.text && !isSameMessage(high.text, low.text));
  return mayLackText && isFullerText(low.text, high.text) ? low : high;
}

/** `edit` is the user's own wording, which beats every reading. */
export function lineOf(readings: readonly Reading[], edit?: Message): ChatLine {
  const shown = edit ?? readings.reduce(better);
  const line: ChatLine = {
    sender: shown.sender,
    text: shown.text,
    sources: readings.map(reading => reading.source),
    readings: readings.map(reading =>
      isIdentical(reading, shown)
        ? { basis: reading.basis }
        : { basis: reading.basis, as: messageOf(reading) }
    ),
  };
  return edit ? { ...line, edited: true } : line;
}

export const editOf = (line: ChatLine) => (line.edited ? line : undefined);

export const CHAT_RULES: MergeRules<ChatLine> = {
  traitsOf({ readings = [{ basis: 'typed' }], edited }) {
    const isOnly = (...bases: Basis[]) => readings.every(({ basis }) => bases.includes(basis));
    return {
      doubtful: !edited && isOnly('doubtful'),
      unconfirmed: isOnly('sent'),
      typed: isOnly('typed', 'sent'),
      formerText: edited ? readings[0]?.as?.text : undefined,
    };
  },

  combine(kept, seen) {
    const added = readingsOf(seen).filter(({ source }) => !kept.sources.includes(source));
    if (added.length === 0) return kept;
    return lineOf([...readingsOf(kept), ...added], editOf(kept) ?? editOf(seen));
  },
};
