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
  rows?: boolean;
  flatComposer?: boolean;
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

/** The styles that the reader's rules are tuned on. */
// prettier-ignore
export const TUNING_STYLES = {
  imessage: { ...ios, ...light, them: ['#e9e9eb', '#000'], me: ['#0a84ff', '#fff'], tails: true },
  'sms-dark': { ...ios, ...dark, them: ['#262628', '#fff'], me: ['#34c759', '#fff'], tails: true },
  whatsapp: { ...android, page: doodles('#ece5dd', '#d9d0c5'), bars: ['#075e54', '#fff'], them: ['#fff', '#111'], me: ['#dcf8c6', '#111'], radius: 8, bubble: `${shadow};padding:6px 8px`, time: 'inline', tails: true },
  'whatsapp-dark': { ...ios, page: doodles('#0b141a', '#1b252b'), bars: ['#202c33', '#e9edef'], them: ['#202c33', '#e9edef'], me: ['#005c4b', '#e9edef'], radius: 8, time: 'inline' },
  tinder: { ...ios, ...light, them: ['#f0f2f4', '#21262e'], me: ['#106bd5', '#fff'], avatars: 'them' },
  bumble: { ...android, ...light, font: 'Noto Sans', them: ['#f3f3f3', '#222'], me: ['#ffd954', '#222'] },
  instagram: { ...android, ...dark, them: ['#262626', '#fff'], me: ['linear-gradient(#b332d6,#3f5efb) fixed', '#fff'], avatars: 'them' },
  wechat: { ...ios, page: '#ededed', bars: ['#f6f6f6', '#111'], them: ['#fff', '#111'], me: ['#95ec69', '#111'], radius: 4, avatars: 'both', names: 'above', tails: true },
  material: { ...android, fontSize: 14, page: '#fafafa', bars: ['#3f51b5', '#fff'], them: ['#fff', '#555'], me: ['#e3f2fd', '#555'], radius: 3, bubble: shadow, time: 'inside', names: 'inside', flatComposer: true },
  glossy: { font: 'Nimbus Sans', fontSize: 15, radius: 14, page: '#dbe2ed', bars: ['linear-gradient(#b0bccd,#6d84a2)', '#fff'], them: ['linear-gradient(#fff,#d2d2d2 12px,#eee)', '#000'], me: ['linear-gradient(#e2f7c0,#8ed032 12px,#bfe86f)', '#000'], bubble: 'border:1px solid #7d8590;padding:5px 12px' },
  outlined: { ...ios, ...light, fontSize: 14, them: ['#fff', '#333'], me: ['#efefef', '#333'], bubble: 'border:1px solid #dbdbdb;padding:12px 16px', time: 'below', flatComposer: true },
  discord: { ...android, font: 'Noto Sans', page: '#313338', bars: ['#2b2d31', '#f2f3f5'], them: ['none', '#dbdee1'], me: ['none', '#dbdee1'], rows: true, avatars: 'both' },
  'half-bare': { ...ios, ...light, them: ['none', '#111'], me: ['#f1f1f1', '#111'], avatars: 'them' },
  pastel: { ...android, ...light, them: ['#f7f7f9', '#6a4fd8'], me: ['#ffeef2', '#e0356b'], bubble: 'padding:14px 18px', avatars: 'them', photos: true },
  thin: { ...android, page: '#f2f3f7', bars: ['#fff', '#444'], them: ['#fff', '#777'], me: ['#7ec8f5', '#fff'], bubble: 'font-weight:300;line-height:1.15;box-shadow:0 4px 14px #0001', names: 'above', avatars: 'both', photos: true, flatComposer: true },
  slabs: { ...ios, ...light, them: ['#ffefee', '#546e7a'], me: ['#fef9eb', '#546e7a'], bubble: 'width:74%;padding:14px 22px;font-weight:600', time: 'inside' },
  cramped: { font: 'Noto Serif', fontSize: 14, radius: 2, page: '#e5e5e5', bars: ['#222', '#fff'], them: ['#ffb74d', '#000'], me: ['#33b5e5', '#fff'], bubble: 'padding:3px 5px;max-width:92%', flatComposer: true },
  bare: { ...android, ...light, them: ['none', '#222'], me: ['none', '#1565c0'], time: 'below', flatComposer: true },
} satisfies Record<string, ChatStyle>;

/** Kept for measuring. Tuning a rule on one of these moves it to the list above. */
// prettier-ignore
export const HELD_OUT_STYLES = {
  hinge: { ...ios, ...light, fontSize: 15, them: ['#f0efed', '#1a1a1a'], me: ['#67295f', '#fff'], bubble: 'padding:12px 14px', avatars: 'them' },
  telegram: { ...android, fontSize: 16, page: `${doodles('', '#7fa874')},linear-gradient(150deg,#d5d88d,#88b884,#6ba587)`, bars: ['#517da2', '#fff'], them: ['#fff', '#000'], me: ['#effdde', '#000'], radius: 14, time: 'inline', tails: true },
  signal: { ...android, page: '#1b1c1f', bars: ['#1b1c1f', '#e2e1e5'], them: ['#303133', '#e9e9e9'], me: ['#2c6bed', '#fff'], time: 'inside' },
  line: { ...ios, fontSize: 14, page: '#8cabd9', bars: ['#8cabd9', '#111'], them: ['#fff', '#111'], me: ['#6de67b', '#111'], time: 'beside', avatars: 'them', tails: true },
  'google-messages': { ...android, page: '#f8f9ff', bars: ['#ebeef7', '#191c20'], them: ['#e7e8f0', '#191c20'], me: ['#d3e3fd', '#041e49'], radius: 22, bubble: 'padding:10px 16px', time: 'below' },
  grindr: { ...android, font: 'Liberation Sans', page: '#1f1f20', bars: ['#000', '#fff'], them: ['#5bc0f8', '#000'], me: ['#ffcc00', '#000'], radius: 5, time: 'below', tails: true, flatComposer: true },
  sunset: { ...ios, font: 'DejaVu Sans', fontSize: 13, page: 'radial-gradient(circle at 30% 30%,#f9b17a,#a1518c 45%,#2d3250)', bars: ['#2d3250', '#fff'], them: ['#fffd', '#333'], me: ['linear-gradient(90deg,#fd267a,#ff6036)', '#fff'], names: 'above', avatars: 'both' },
  slack: { ...ios, ...light, fontSize: 15, them: ['none', '#1d1c1d'], me: ['none', '#1d1c1d'], rows: true, avatars: 'both', flatComposer: true },
} satisfies Record<string, ChatStyle>;
