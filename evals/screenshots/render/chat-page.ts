import { PLACEHOLDERS, type Message } from '@wingline/contracts';

import { chatHeader, composer, keyboard } from './bars';
import { avatar, icon, photo, photoAvatar, screen, when } from './parts';
import type { ChatStyle } from './styles';

export interface Turn extends Message {
  quotes?: string;
  reaction?: string;
  /** A centred date above it. */
  date?: string;
}

export interface Scene {
  name: string;
  turns: Turn[];
  /** What the first message comments on. A `like` is a photo with no comment. */
  opening?: 'photo' | 'prompt' | 'like';
  draft?: string;
  keyboard?: 'light' | 'dark';
  quickReplies?: boolean;
  rightToLeft?: boolean;
}

const HEART = icon('M11 19C-6 8 6-2 11 6c5-8 17 2 0 13z');
const WAVEFORM = Array.from(
  { length: 26 },
  (_, bar) =>
    `<i style="width:3px;height:${4 + ((bar * bar * 7) % 19)}px;border-radius:2px;background:currentColor"></i>`
).join('');

const sideOf = ({ sender }: Message) => (sender === 'me' ? 'end' : 'start');
const nameOf = ({ sender }: Message, scene: Scene) => (sender === 'me' ? 'Sam' : scene.name);
const isEmoji = ({ text }: Message) => /^[^ -~\p{L}]+$/u.test(text);
const centred = (style: ChatStyle, text: string) =>
  `<div style="margin:14px;text-align:center"><span style="padding:4px 10px;border-radius:8px;${when(style.time === 'inline', `background:${style.them[0]}`)}"><span class="small" style="font-size:12px">${text}</span></span></div>`;

function content({ sender, text }: Message, seed: string) {
  const drawn: Record<string, string> = {
    [PLACEHOLDERS.photo]: photo(seed, 210, 130 + (seed.length % 4) * 40),
    [PLACEHOLDERS.voiceNote]: `<div class="row" style="gap:2px">${icon('M5 3l13 8-13 8z')}${WAVEFORM}<span style="margin:6px;font-size:13px">0:17</span></div>`,
  };
  const html = drawn[text] ?? text.replace(/\S+\.com\S*/, '<u>$&</u>').replaceAll('\n', '<br>');
  return `<span dir="auto" data-sender="${sender}" data-text="${text.replaceAll('"', '&quot;')}">${html}</span>`;
}

function namedRow(style: ChatStyle, scene: Scene, turn: Turn, time: string, startsRun: boolean) {
  const name = nameOf(turn, scene);
  if (style.rows === 'ruled') {
    const [label, colour] = turn.sender === 'me' ? ['Me', '#f23c57'] : [name, '#0eadff'];
    return `${when(startsRun, `<div style="margin-top:10px;font-size:12px;font-weight:600;color:${colour}">${label.toUpperCase()}</div>`)}
      <div style="padding:2px 8px;border-left:2px solid ${colour}">${content(turn, name)}</div>`;
  }
  return `<div class="row" style="align-items:start;margin-top:${startsRun ? 14 : 6}px">
    <div style="width:40px;flex:none">${when(startsRun, avatar(name, 36))}</div>
    <div>${when(startsRun, `<div><b>${name}</b> &nbsp;<span class="small">Today at ${time}</span></div>`)}${content(turn, name)}</div>
  </div>`;
}

function bubble(style: ChatStyle, scene: Scene, turn: Turn, stamp: string, hasTail: boolean) {
  const [background, color] = style[turn.sender];
  const isLarge = style.largeEmoji && isEmoji(turn);
  if (isLarge || (turn.text === PLACEHOLDERS.photo && !stamp))
    return `<div style="font-size:42px">${content(turn, scene.name)}</div>`;
  return `<div style="position:relative;max-width:${style.widest ?? 74}%;padding:8px 12px;border-radius:${style.radius}px;${when(hasTail, `border-end-${sideOf(turn)}-radius:3px`)};background:${background};color:${color};${style.bubble ?? ''}">
    ${when(style.tails && hasTail, `<i style="position:absolute;bottom:0;inset-inline-${sideOf(turn)}:-6px;width:22px;height:7px;background:${background};clip-path:polygon(0 100%,100% 100%,50% -60%)"></i>`)}
    ${when(style.names === 'inside', `<div style="font-size:13px;font-weight:600;color:#d9480f">${nameOf(turn, scene)}</div>`)}
    ${when(turn.quotes && style.quotes === 'inside', `<div style="margin:0 -4px 5px;padding:5px 8px;border-left:3px solid #a6f;border-radius:5px;background:#8882;font-size:.87em"><b style="color:#a6f">${turn.sender === 'me' ? scene.name : 'You'}</b><div style="opacity:.7">${turn.quotes}</div></div>`)}
    ${content(turn, scene.name)}${stamp}
    ${when(turn.reaction, `<div style="position:absolute;${style.tails && !stamp ? `top:-20px;${turn.sender === 'me' ? 'left' : 'right'}:-12px` : 'bottom:-19px;right:6px'};padding:3px 5px;font-size:13px;border-radius:14px;border:2px solid ${style.bars[0]};background:${style.them[0]}">${turn.reaction}</div>`)}
  </div>`;
}

function bubbleRow(style: ChatStyle, scene: Scene, turn: Turn, time: string, startsRun: boolean) {
  const isMine = turn.sender === 'me';
  const endsRun = scene.turns[scene.turns.indexOf(turn) + 1]?.sender !== turn.sender;
  const stamp = (place: ChatStyle['time'], css = '') =>
    when(
      style.time === place,
      `<div class="small" style="${css}">${time}${when(isMine, ' <span style="letter-spacing:-4px">✓✓</span>')}</div>`
    );
  const inside =
    stamp('inline', 'float:inline-end;margin:7px 0 -4px;margin-inline-start:9px') +
    stamp('inside', 'text-align:end;margin-top:2px');
  const name = nameOf(turn, scene);
  const face = `<div style="width:36px;flex:none">${when(endsRun, style.photos ? photoAvatar(name, 36) : avatar(name))}</div>`;
  const above = (html: string) =>
    `<div style="margin:4px ${style.avatars && !isMine ? 44 : 0}px 2px;text-align:${sideOf(turn)}">${html}</div>`;
  const quote = `<div class="small">${isMine ? 'You replied' : 'Replied to you'}</div><div style="display:inline-block;max-width:74%;padding:8px 12px;border-radius:16px;background:#8882;font-size:.88em"><span style="opacity:.6">${turn.quotes}</span></div>`;
  return `<div style="margin:${turn.reaction ? '20px 0 22px' : `${startsRun ? 10 : (style.gap ?? 3)}px 0 0`}">
    ${when(style.names === 'above' && startsRun, above(`<span class="small" style="font-size:12px">${name}</span>`))}
    ${when(turn.quotes && style.quotes === 'above', above(quote))}
    <div class="row" style="align-items:end;flex-direction:${isMine ? 'row-reverse' : 'row'}">
      ${when(style.avatars === 'both' || style.avatars === turn.sender, face)}${bubble(style, scene, turn, inside, endsRun)}${stamp('beside')}
      ${when(style.hearts && !isMine, `<div style="margin:auto 0;margin-inline-start:auto;color:#888">${turn.text.length % 4 ? HEART : '❤️'}</div>`)}
    </div>${stamp('below', `margin:3px 6px;text-align:${sideOf(turn)}`)}
  </div>`;
}

/** A photo or a prompt from a profile, with a comment over its corner. */
function likedCard({ opening, name }: Scene, turn: Turn) {
  const prompt = `<div style="width:290px;padding:26px 20px 44px;border-radius:12px;border:1px solid #8883;background:#8881"><b style="font-size:14px">I go crazy for</b><div style="font:25px/1.25 'Noto Serif'">Long lunches and very bad karaoke</div></div>`;
  const like = `<i>${turn.sender === 'me' ? `You liked ${name}'s photo.` : 'Liked your photo'}</i>`;
  return `<div style="display:grid;justify-items:${sideOf(turn)};margin-bottom:14px">${opening === 'prompt' ? prompt : photo(name, 260, 230)}
    <div style="max-width:76%;margin-top:-28px;padding:11px 14px;border-radius:16px;background:#f1ded6;color:#1a1a1a">${opening === 'like' ? like : content(turn, name)}</div></div>`;
}

function footnote({ tip, them }: ChatStyle, { turns, quickReplies }: Scene) {
  if (turns.at(-1)?.sender === 'me')
    return `<div class="small" style="font-size:12px;text-align:end;margin-top:3px">${tip ? 'Sent' : 'Read 9:02 PM'}</div>`;
  const chips = ['Sure', 'Sounds good', 'Not today'].map(
    text => `<div style="padding:7px 14px;border:1px solid #888;border-radius:18px">${text}</div>`
  );
  if (quickReplies)
    return `<div class="row" style="justify-content:end;margin-top:14px">${chips.join('')}</div>`;
  return when(
    tip,
    `<div style="width:fit-content;margin:5px 44px;border-radius:14px;font-size:13px;${when(turns.length % 2, `padding:6px 12px;background:${them[0]}`)}"><span style="opacity:.55">${tip}</span></div>`
  );
}

export function drawChat(style: ChatStyle, scene: Scene): string {
  const rows = scene.turns.map((turn, index, all) => {
    if (index === 0 && scene.opening) return likedCard(scene, turn);
    const time =
      scene.rightToLeft || scene.name.length % 2 ? `20:${10 + index}` : `8:${10 + index} PM`;
    const startsRun = all[index - 1]?.sender !== turn.sender;
    const row = (style.rows ? namedRow : bubbleRow)(style, scene, turn, time, startsRun);
    return when(turn.date, centred(style, turn.date ?? '')) + row;
  });
  const matched =
    style.title === 'tabs' ? 'Mon, Apr 5 6:14 PM' : `You matched with ${scene.name} on 3/14/24`;
  return screen(
    style,
    `${chatHeader(style, scene.name)}
    <div id="thread" class="grow" style="display:flex;flex-direction:column-reverse;overflow:hidden;padding:0 ${style.inset ?? 12}px 10px">
      <div style="margin-bottom:auto">${centred(style, matched)}${rows.join('')}${footnote(style, scene)}</div>
    </div>
    ${composer(scene.rightToLeft ? { ...style, hint: 'כתיבת הודעה' } : style, scene.draft, !!scene.keyboard)}
    ${when(scene.keyboard, keyboard(scene.keyboard === 'dark'))}`,
    scene.rightToLeft
  );
}
