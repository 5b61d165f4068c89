import { drawChat, type Scene } from './chat-page';
import { OTHER_PAGES } from './other-pages';
import { conversation, inDeviceFrame, landscape, MATCH_NAME, type Topic } from './parts';
import { createRandom, type Random } from './random';
import { HELD_OUT_STYLES, TUNING_STYLES, type ChatStyle } from './styles';

export interface Shot {
  file: string;
  html: string;
  width: number;
  height: number;
  scale: number;
  /** In the header. Null when it shows something else. */
  name?: string | null;
  /** The part that is kept: from below the status bar, or at most this many points of the thread. */
  crop?: 'status bar' | number;
}

const PHONE = { width: 390, height: 844, scale: 2 };
const OLD_PHONE = { width: 360, height: 640, scale: 2 };
const PHONES = [
  PHONE,
  PHONE,
  OLD_PHONE,
  { width: 430, height: 932, scale: 2 },
  { width: 375, height: 812, scale: 3 },
  { width: 375, height: 667, scale: 1.25 },
];
const FRAMED = { width: 436, height: 820, scale: 1.25 };
const PHONE_NUMBER = '+1 (415) 555-0132';
const DRAFTS = ['How about', 'I was thinking we could try that new place by the station'];
const DATES = ['Today 6:21 PM', 'Yesterday 21:03', 'Tue, Mar 9 7:41 PM', 'Saturday'];

const TUNING = {
  styles: TUNING_STYLES as Record<string, ChatStyle>,
  topics: [
    'hiking',
    'casual',
    'books',
    'plans',
    'banter',
    'banter',
    'ghosted',
    'ghosted',
    'travel',
    'travel',
    'spanish',
    'french',
  ] as Topic[],
  names: ['Maya', 'Isla', 'Jo', 'Christopher', 'Zoe', 'Ana Ruiz', 'Will', 'Priyanka', 'Tom'],
};
const HELD_OUT: typeof TUNING = {
  styles: HELD_OUT_STYLES,
  topics: ['cooking', 'cooking', 'gig', 'gig', 'awkward', 'awkward', 'pets', 'pets', 'german'],
  names: ['Olivia', 'Ben', 'Ingrid', 'Mateo', 'Aisha Khan', 'Lily', 'Kwame', 'Jess', 'Alexandra'],
};

function sceneFor(style: ChatStyle, set: typeof TUNING, { pick, chance, between }: Random): Scene {
  const lines = conversation(pick(set.topics));
  const start = between(0, Math.max(0, lines.length - 6));
  const turns = lines.slice(start, start + between(2, 12)).map((line, index, all) => ({
    ...line,
    quotes: chance(0.12) ? all[index - 1]?.text.match(/^\p{L}.{8,50}/u)?.[0] : undefined,
    reaction: !style.hearts && chance(0.08) ? pick(['❤️', '😂', '👍 2']) : undefined,
    date: index > 0 && chance(0.15) ? pick(DATES) : undefined,
  }));
  const hasKeyboard = chance(0.2);
  const hasCard = style.title === 'tabs' && /^\p{L}/u.test(turns[0]?.text ?? '') && chance(0.6);
  return {
    name: style.tails && chance(0.15) ? PHONE_NUMBER : pick(set.names),
    turns,
    opening: hasCard ? pick(['photo', 'prompt', 'like']) : undefined,
    draft: chance(hasKeyboard ? 0.6 : 0.08) ? pick(DRAFTS) : undefined,
    keyboard: hasKeyboard ? pick(['light', 'dark']) : undefined,
    quickReplies: !style.tip && chance(0.1),
    rightToLeft: !style.rows && chance(style.time === 'inline' ? 0.15 : 0.03),
  };
}

function shotsOf(set: typeof TUNING, seed: string): Shot[] {
  return Object.entries(set.styles).flatMap(([look, style], index) => {
    const chats = Array.from({ length: style.shots ?? 2 }, (_, take): Shot => {
      const file = `${look}-${seed}${take}.png`;
      const random = createRandom(file);
      const scene = sceneFor(style, set, random);
      const html = drawChat(style, scene);
      const name = scene.name === PHONE_NUMBER ? null : scene.name;
      if (random.chance(0.04)) return { ...FRAMED, file, name, html: inDeviceFrame(html) };
      const isCropped = !scene.rightToLeft && !style.rows && random.chance(0.4);
      const crop = isCropped
        ? random.pick<Shot['crop']>(['status bar', 900, random.between(180, 450)])
        : undefined;
      return {
        ...random.pick(PHONES),
        file,
        html,
        crop,
        name: typeof crop === 'number' ? null : name,
      };
    });
    const others = Object.entries(OTHER_PAGES)
      .filter((_, page, all) => page === index % all.length)
      .map(([page, render]) => ({ ...PHONE, file: `${look}-${page}.png`, html: render(style) }));
    return [...chats, ...others];
  });
}

function samples(): Shot[] {
  const style = TUNING_STYLES.tinder;
  const chat = conversation('hiking');
  const page = (turns: Scene['turns']) => drawChat(style, { name: MATCH_NAME, turns });
  const phone = { ...PHONE, scale: 1.5 };
  return [
    { ...phone, file: 'chat.png', html: page(chat.slice(0, 10)) },
    { ...phone, file: 'chat-continued.png', html: page(chat) },
    {
      ...phone,
      height: 2000,
      file: 'chat-tall.png',
      html: page([...conversation('books').slice(0, 8), ...chat]),
    },
    { ...phone, file: 'profile.png', html: OTHER_PAGES.profile(style) },
    { width: 720, height: 480, scale: 1, file: 'landscape.png', html: landscape() },
  ];
}

/** Chats in scripts that no bundled language reads. */
const scripts = (): Shot[] =>
  (['russian', 'arabic', 'hindi', 'greek', 'mixed'] as const).map(topic => ({
    ...OLD_PHONE,
    file: `${topic}.png`,
    html: drawChat(TUNING_STYLES.tinder, { name: MATCH_NAME, turns: conversation(topic) }),
  }));

export const SETS: Record<string, (seed: string) => Shot[]> = {
  tuning: seed => shotsOf(TUNING, seed),
  'held-out': seed => shotsOf(HELD_OUT, seed),
  samples,
  scripts,
};
