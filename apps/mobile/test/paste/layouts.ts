export type Layout = (speaker: string, text: string) => string;

const asCell = (text: string) => (text.includes('\n') ? `"${text.replaceAll('"', '""')}"` : text);

/** How each app writes one message. */
export const LAYOUTS = {
  'WhatsApp, Android': (speaker, text) => `3/14/26, 9:41\u202fPM - ${speaker}: ${text}\n`,
  'WhatsApp, iPhone': (speaker, text) => `[14.03.26, 21:41:07] ${speaker}: ${text}\r\n`,
  'WhatsApp, web': (speaker, text) => `[21:41, 14/03/2026] ${speaker}: ${text}\n`,
  Telegram: (speaker, text) => `${speaker}, [14.03.2026 21:41]\n${text}\n\n`,
  Signal: (speaker, text) =>
    `From: ${speaker}\nType: incoming\nSent: Sat, 14 Mar 2026 21:41:07 +0000\n\n${text}\n\n`,
  Discord: (speaker, text) => `${speaker} — Today at 9:41 PM\n${text}\n`,
  LINE: (speaker, text) => `21:41\t${speaker}\t${asCell(text)}\n`,
  'Time Name: text': (speaker, text) => `21:41 ${speaker}: ${text}\n`,
  'Name: text': (speaker, text) => `${speaker}: ${text}\n`,
} satisfies Record<string, Layout>;
