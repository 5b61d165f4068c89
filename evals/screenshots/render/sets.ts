import { chatPage, conversation, type Scene } from './chat-page';
import { OTHER_PAGES } from './other-pages';
import { inDeviceFrame, landscape } from './parts';
import { HELD_OUT_STYLES, TUNING_STYLES, type ChatStyle } from './styles';

interface Display {
  width: number;
  height: number;
  scale: number;
}

export interface Shot extends Display {
  file: string;
  html: string;
}

const PHONE = { width: 390, height: 844, scale: 2 };
const OLD_PHONE = { width: 360, height: 640, scale: 2 };
const LOW_RESOLUTION = { width: 320, height: 568, scale: 1 };
const FRAMED = { width: 436, height: 820, scale: 1.25 };
const ACCENTED = ['spanish', 'french', 'german'] as const;

function shotsOf(styles: Record<string, ChatStyle>): Shot[] {
  return Object.entries(styles).flatMap(([name, style], index) => {
    const shot = (scene: string, display: Display, html: string) => ({
      file: `${name}-${scene}.png`,
      html,
      ...display,
    });
    const chat = (lines: Parameters<typeof conversation>[0], scene?: Partial<Scene>) =>
      chatPage(style, { messages: conversation(lines), ...scene });
    const isEven = index % 2 === 0;
    const draft = isEven
      ? 'How about'
      : 'I was thinking we could try that new place by the station';
    return [
      shot('plain', PHONE, chat('hiking', { quickReplies: isEven })),
      shot('photo', PHONE, chat('casual', { photo: true })),
      shot('keyboard', PHONE, chat('plans', { keyboard: true, draft })),
      shot('long', OLD_PHONE, chat('books', { quote: style.time === 'inline', draft })),
      shot('small', LOW_RESOLUTION, chat(isEven ? 'plans' : 'casual')),
      shot('framed', FRAMED, inDeviceFrame(chat(isEven ? 'books' : 'hiking'))),
      shot('new', OLD_PHONE, chat(isEven ? 'first' : 'brief')),
      shot('accents', PHONE, chat(ACCENTED[index % ACCENTED.length] ?? 'spanish')),
      ...Object.entries(OTHER_PAGES)
        .filter((_, page) => (page + index) % 2 === 0)
        .map(([page, render]) => shot(page, isEven ? PHONE : OLD_PHONE, render(style))),
    ];
  });
}

function samples(): Shot[] {
  const style = TUNING_STYLES.tinder;
  const chat = conversation('hiking');
  const phone = { ...PHONE, scale: 1.5 };
  return [
    { ...phone, file: 'chat.png', html: chatPage(style, { messages: chat.slice(0, 10) }) },
    { ...phone, file: 'chat-continued.png', html: chatPage(style, { messages: chat }) },
    {
      ...phone,
      height: 2000,
      file: 'chat-tall.png',
      html: chatPage(style, { messages: [...conversation('books').slice(0, 8), ...chat] }),
    },
    { ...phone, file: 'profile.png', html: OTHER_PAGES.profile(style) },
    { width: 720, height: 480, scale: 1, file: 'landscape.png', html: landscape() },
  ];
}

const FIXTURES = [
  'whatsapp-long',
  'sms-dark-keyboard',
  'instagram-photo',
  'imessage-accents',
  'material-small',
  'wechat-framed',
  'discord-plain',
  'bumble-inbox',
  'tinder-people',
  'tinder-sign-in',
].map(name => `${name}.png`);

function fixtures(): Shot[] {
  const russian = chatPage(TUNING_STYLES.instagram, { messages: conversation('russian') });
  return [
    ...shotsOf(TUNING_STYLES).filter(({ file }) => FIXTURES.includes(file)),
    { ...OLD_PHONE, file: 'other-script.png', html: russian },
  ].map(shot => ({ ...shot, scale: Math.min(shot.scale, 1.5) }));
}

export const SETS: Record<string, () => Shot[]> = {
  tuning: () => shotsOf(TUNING_STYLES),
  'held-out': () => shotsOf(HELD_OUT_STYLES),
  samples,
  fixtures,
};
