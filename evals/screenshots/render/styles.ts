/** A chat app's look, from memory. Colours are CSS. */
export interface ChatStyle {
  font: string;
  fontSize: number;
  page: string;
  /** Background and text of the header and the composer. */
  bars: [string, string];
  them: [string, string];
  me: [string, string];
  radius: number;
  /** Extra CSS for every bubble. */
  bubble?: string;
  time?: 'inline' | 'inside' | 'below' | 'beside';
  names?: 'above' | 'inside';
  avatars?: 'them' | 'both';
  /** Avatars are pictures instead of initials. */
  photos?: boolean;
  tails?: boolean;
  /** Everyone's messages sit on the left, under their name. */
  rows?: 'with avatars' | 'ruled';
  /** By default the name stands beside an avatar, above the `status`. */
  title?: 'under avatar' | 'tabs';
  status?: string;
  field?: 'flat' | 'outlined' | 'filled' | 'floating' | 'with tools';
  hint?: string;
  /** Shown under their last message. */
  tip?: string;
  /** A heart to tap beside each of their messages. */
  hearts?: boolean;
  quotes?: 'inside' | 'above';
  /** Emoji alone are drawn large, with no bubble. */
  largeEmoji?: boolean;
  /** Points between one sender's bubbles, and from the screen's edge. */
  gap?: number;
  inset?: number;
  /** A bubble's most width, in percent. */
  widest?: number;
  /** How many chats a set draws in this style. */
  shots?: number;
}

const doodles = (ground: string, ink: string) =>
  `${ground} url("data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns='http://www.w3.org/2000/svg' width='90' height='80' fill='none' stroke='${ink}' stroke-width='1.5'><circle cx='16' cy='18' r='9'/><path d='M45 8l12 20h-24zM10 55q10-16 20 0t20 0M66 48h16v18h-16zM70 14l10 10m0-10l-10 10'/></svg>`
  )}")`;

const light = { page: '#fff', bars: ['#fff', '#111'] } satisfies Partial<ChatStyle>;
const dark = { page: '#000', bars: ['#111', '#fff'] } satisfies Partial<ChatStyle>;
const ios = { font: 'Inter', fontSize: 16, radius: 18 };
const android = { font: 'Roboto', fontSize: 15, radius: 18 };
const shadow = 'box-shadow:0 1px 1px #0003';

// prettier-ignore
const APPS = {
  hinge: { font: 'Figtree', fontSize: 16, radius: 18, bubble: 'padding:11px 14px;line-height:1.45', title: 'tabs', hint: 'Send a message', tip: 'Double tap to like a message', avatars: 'them', photos: true, gap: 5, inset: 16, widest: 79, shots: 10 },
  tinder: { font: 'Figtree', fontSize: 17, radius: 20, bubble: 'padding:10px 12px;line-height:1.22', title: 'under avatar', field: 'with tools', tip: 'Double tap to ❤️', hearts: true, avatars: 'them', photos: true, largeEmoji: true, inset: 9, shots: 10 },
  bumble: { font: 'Figtree', fontSize: 16, radius: 16, hint: 'Aa', quotes: 'above', largeEmoji: true, gap: 2, widest: 80, shots: 6 },
  imessage: { ...ios, fontSize: 17, bubble: 'padding:7px 12px;line-height:1.24;letter-spacing:-.5px', title: 'under avatar', hint: 'iMessage', quotes: 'above', tails: true, largeEmoji: true, gap: 1.5, inset: 16, shots: 6 },
  whatsapp: { ...android, fontSize: 16, radius: 9, bubble: `${shadow};padding:6px 9px`, status: 'online', field: 'floating', hint: 'Message', time: 'inline', quotes: 'inside', tails: true, gap: 2, inset: 16, widest: 84, shots: 6 },
  instagram: { ...android, fontSize: 16, radius: 20, status: 'Active now', field: 'filled', hint: 'Message...', quotes: 'above', avatars: 'them', photos: true, largeEmoji: true, gap: 2, shots: 5 },
} satisfies Record<string, Partial<ChatStyle>>;
const plain = (page: string, text: string): Pick<ChatStyle, 'page' | 'bars'> => ({
  page,
  bars: [page, text],
});

/** The styles that the reader's rules are tuned on. */
// prettier-ignore
export const TUNING_STYLES = {
  hinge: { ...APPS.hinge, ...plain('#fffefd', '#1a1a1a'), them: ['#efefef', '#1a1a1a'], me: ['#d5c3d9', '#1a1a1a'] },
  'hinge-plum': { ...APPS.hinge, ...light, font: 'Inter', fontSize: 15, them: ['#f4f3f2', '#1a1a1a'], me: ['#701f63', '#fff'] },
  'hinge-dark': { ...APPS.hinge, ...plain('#1a1a1a', '#fff'), them: ['#2a2a2a', '#f4f4f4'], me: ['#5f3a62', '#fff'], inset: 22 },
  tinder: { ...APPS.tinder, ...light, them: ['#f0f2f4', '#21262e'], me: ['#106bd5', '#fff'] },
  'tinder-sky': { ...APPS.tinder, ...light, font: 'Roboto', fontSize: 16, them: ['#e8e8ea', '#222'], me: ['#2cb5f0', '#fff'], largeEmoji: false },
  'tinder-dark': { ...APPS.tinder, ...plain('#111418', '#d4d8de'), them: ['#1e2229', '#fff'], me: ['#47a1ff', '#fff'] },
  bumble: { ...APPS.bumble, ...light, them: ['#f3f3f3', '#222'], me: ['#ffd954', '#222'] },
  imessage: { ...APPS.imessage, ...light, them: ['#e9e9eb', '#000'], me: ['linear-gradient(#5ac8fa,#0a7aff) fixed', '#fff'] },
  'sms-dark': { ...APPS.imessage, ...dark, them: ['#262628', '#fff'], me: ['#34c759', '#fff'], hint: 'Text Message • SMS' },
  whatsapp: { ...APPS.whatsapp, page: doodles('#efeae2', '#ddd5ca'), bars: ['#008069', '#fff'], them: ['#fff', '#111'], me: ['#d9fdd3', '#111'] },
  'whatsapp-dark': { ...APPS.whatsapp, font: 'Inter', page: doodles('#0b141a', '#1b252b'), bars: ['#202c33', '#e9edef'], them: ['#202c33', '#e9edef'], me: ['#005c4b', '#e9edef'], field: 'outlined', hint: '' },
  telegram: { ...APPS.whatsapp, page: `${doodles('', '#7fa874')},linear-gradient(150deg,#d5d88d,#88b884,#6ba587)`, bars: ['#517da2', '#fff'], them: ['#fff', '#000'], me: ['#effdde', '#000'], radius: 15, field: 'flat', status: 'last seen recently', inset: 10 },
  instagram: { ...APPS.instagram, ...dark, them: ['#262626', '#fff'], me: ['linear-gradient(#b332d6,#3f5efb) fixed', '#fff'] },
  messenger: { ...APPS.instagram, ...light, font: 'Inter', them: ['#f0f0f0', '#050505'], me: ['#0a7cff', '#fff'], hint: 'Aa', status: 'Active 2h ago' },
  snapchat: { ...ios, ...light, font: 'Figtree', them: ['none', '#16191c'], me: ['none', '#16191c'], rows: 'ruled', hint: 'Send a chat', shots: 4 },
  wechat: { ...ios, page: '#ededed', bars: ['#f6f6f6', '#111'], them: ['#fff', '#111'], me: ['#95ec69', '#111'], radius: 4, avatars: 'both', names: 'above', tails: true },
  material: { ...android, fontSize: 14, page: '#fafafa', bars: ['#3f51b5', '#fff'], them: ['#fff', '#555'], me: ['#e3f2fd', '#555'], radius: 3, bubble: shadow, time: 'inside', names: 'inside', field: 'flat' },
  glossy: { font: 'Noto Sans', fontSize: 15, radius: 14, page: '#dbe2ed', bars: ['linear-gradient(#b0bccd,#6d84a2)', '#fff'], them: ['linear-gradient(#fff,#d2d2d2 12px,#eee)', '#000'], me: ['linear-gradient(#e2f7c0,#8ed032 12px,#bfe86f)', '#000'], bubble: 'border:1px solid #7d8590;padding:5px 12px' },
  outlined: { ...ios, ...light, fontSize: 14, them: ['#fff', '#333'], me: ['#efefef', '#333'], bubble: 'border:1px solid #dbdbdb;padding:12px 16px', time: 'below', field: 'flat' },
  discord: { ...android, font: 'Noto Sans', page: '#313338', bars: ['#2b2d31', '#f2f3f5'], them: ['none', '#dbdee1'], me: ['none', '#dbdee1'], rows: 'with avatars', shots: 4, avatars: 'both' },
  'half-bare': { ...ios, ...light, them: ['none', '#111'], me: ['#f1f1f1', '#111'], avatars: 'them' },
  pastel: { ...android, ...light, them: ['#f7f7f9', '#6a4fd8'], me: ['#ffeef2', '#e0356b'], bubble: 'padding:14px 18px', avatars: 'them', photos: true },
  thin: { ...android, page: '#f2f3f7', bars: ['#fff', '#444'], them: ['#fff', '#777'], me: ['#7ec8f5', '#fff'], bubble: 'font-weight:300;line-height:1.15;box-shadow:0 4px 14px #0001', names: 'above', avatars: 'both', photos: true, field: 'flat' },
  slabs: { ...ios, ...light, them: ['#ffefee', '#546e7a'], me: ['#fef9eb', '#546e7a'], bubble: 'width:74%;padding:14px 22px;font-weight:600', time: 'inside' },
  cramped: { font: 'Noto Serif', fontSize: 14, radius: 2, page: '#e5e5e5', bars: ['#222', '#fff'], them: ['#ffb74d', '#000'], me: ['#33b5e5', '#fff'], bubble: 'padding:3px 5px;max-width:92%', field: 'flat' },
  bare: { ...android, ...light, them: ['none', '#222'], me: ['none', '#1565c0'], time: 'below', field: 'flat' },
} satisfies Record<string, ChatStyle>;

/** Kept for measuring. Tuning a rule on one of these moves it to the list above. */
// prettier-ignore
export const HELD_OUT_STYLES = {
  'hinge-stone': { ...APPS.hinge, ...light, font: 'Hanken Grotesk', them: ['#f0efed', '#1a1a1a'], me: ['#67295f', '#fff'], radius: 22, inset: 20 },
  'hinge-lilac': { ...APPS.hinge, ...plain('#fbfbfb', '#111'), font: 'Roboto', fontSize: 15, them: ['#ededed', '#222'], me: ['#e4d5ec', '#222'], radius: 12, widest: 75 },
  'hinge-night': { ...APPS.hinge, ...plain('#121212', '#eee'), font: 'Hanken Grotesk', fontSize: 17, them: ['#242424', '#eee'], me: ['#c9a9d4', '#161616'] },
  'tinder-cloud': { ...APPS.tinder, ...light, font: 'Hanken Grotesk', them: ['#e9ebee', '#111418'], me: ['#1786ff', '#fff'], hint: 'Type a message ...', inset: 12 },
  'tinder-black': { ...APPS.tinder, ...plain('#000', '#eee'), font: 'Inter', fontSize: 16, them: ['#1b1d22', '#f0f2f4'], me: ['#0f6fde', '#fff'], radius: 24 },
  'bumble-honey': { ...APPS.bumble, ...light, font: 'Hanken Grotesk', them: ['#f6f6f6', '#333'], me: ['#ffe9a8', '#333'], hint: 'Send a message...' },
  'imessage-dark': { ...APPS.imessage, ...dark, them: ['#26252a', '#fff'], me: ['#1d8aff', '#fff'] },
  'whatsapp-ios': { ...APPS.whatsapp, font: 'Inter', page: doodles('#f5f1eb', '#e6dfd3'), bars: ['#f6f6f6', '#000'], them: ['#fff', '#000'], me: ['#d0fecf', '#000'], radius: 14, field: 'outlined', hint: '', status: 'tap here for contact info' },
  'telegram-night': { ...APPS.whatsapp, page: doodles('#0e1621', '#1a2433'), bars: ['#17212b', '#fff'], them: ['#182533', '#fff'], me: ['linear-gradient(#8a4fd0,#3a6fc4) fixed', '#fff'], radius: 16, field: 'flat' },
  'instagram-light': { ...APPS.instagram, ...light, font: 'Inter', fontSize: 15, them: ['#efefef', '#000'], me: ['linear-gradient(#d300c5,#7638fa,#0095f6) fixed', '#fff'], status: 'sunny.side_92' },
  signal: { ...android, page: '#1b1c1f', bars: ['#1b1c1f', '#e2e1e5'], them: ['#303133', '#e9e9e9'], me: ['#2c6bed', '#fff'], time: 'inside' },
  line: { ...ios, fontSize: 14, page: '#8cabd9', bars: ['#8cabd9', '#111'], them: ['#fff', '#111'], me: ['#6de67b', '#111'], time: 'beside', avatars: 'them', tails: true },
  'google-messages': { ...android, page: '#f8f9ff', bars: ['#ebeef7', '#191c20'], them: ['#e7e8f0', '#191c20'], me: ['#d3e3fd', '#041e49'], radius: 22, bubble: 'padding:10px 16px', time: 'below' },
  grindr: { ...android, font: 'Noto Sans', page: '#1f1f20', bars: ['#000', '#fff'], them: ['#5bc0f8', '#000'], me: ['#ffcc00', '#000'], radius: 5, time: 'below', tails: true, field: 'flat' },
  sunset: { ...ios, font: 'DejaVu Sans', fontSize: 13, page: 'radial-gradient(circle at 30% 30%,#f9b17a,#a1518c 45%,#2d3250)', bars: ['#2d3250', '#fff'], them: ['#fffd', '#333'], me: ['linear-gradient(90deg,#fd267a,#ff6036)', '#fff'], names: 'above', avatars: 'both' },
  slack: { ...ios, ...light, fontSize: 15, them: ['none', '#1d1c1d'], me: ['none', '#1d1c1d'], rows: 'with avatars', shots: 4, avatars: 'both', field: 'flat' },
} satisfies Record<string, ChatStyle>;
