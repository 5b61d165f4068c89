import type { Message } from '@wingline/contracts';

import conversations from './conversations.json';
import {
  avatar,
  header,
  icon,
  keyboard,
  landscape,
  MATCH_NAME,
  photoAvatar,
  screen,
} from './parts';
import type { ChatStyle } from './styles';

export interface Scene {
  messages: Message[];
  draft?: string;
  keyboard?: boolean;
  /** A captioned photo before the last message. */
  photo?: boolean;
  /** The last message quotes the one before it. */
  quote?: boolean;
  quickReplies?: boolean;
}

export const conversation = (name: keyof typeof conversations): Message[] =>
  conversations[name].map(line => ({
    sender: line[0] === '>' ? 'me' : 'them',
    text: line.slice(2),
  }));

const nameOf = ({ sender }: Message) => (sender === 'me' ? 'Sam' : MATCH_NAME);
const labelled = ({ sender, text }: Message) =>
  `<span data-sender="${sender}">${text.replace(/\S+\.com\S*/, '<u style="color:#1a8cff">$&</u>')}</span>`;
const when = (condition: unknown, html: string) => (condition ? html : '');

function namedRow(message: Message, time: string, startsRun: boolean) {
  const name = nameOf(message);
  return `<div class="row" style="align-items:start;margin-top:${startsRun ? 14 : 6}px">
    <div style="width:40px;flex:none">${when(startsRun, avatar(name, 36))}</div>
    <div>${when(startsRun, `<div><b>${name}</b> &nbsp;<span class="small">${time}</span></div>`)}${labelled(message)}</div>
  </div>`;
}

function bubbleRow(
  style: ChatStyle,
  message: Message,
  time: string,
  startsRun: boolean,
  quoted?: Message
) {
  const isMine = message.sender === 'me';
  const side = isMine ? 'right' : 'left';
  const [background, color] = style[message.sender];
  const stamp = (place: ChatStyle['time'], css = '') =>
    when(
      style.time === place,
      `<div class="small" style="${css}">${time}${when(isMine, ' ✓✓')}</div>`
    );
  const bubble = `<div style="position:relative;max-width:74%;padding:8px 12px;border-radius:${style.radius}px;background:${background};color:${color};${style.bubble ?? ''}">
    ${when(style.tails && startsRun, `<i style="position:absolute;top:0;${side}:-6px;width:22px;height:7px;background:${background};clip-path:polygon(0 0,100% 0,50% 160%)"></i>`)}
    ${when(style.names === 'inside', `<div style="font-size:13px;font-weight:600;color:#d9480f">${nameOf(message)}</div>`)}
    ${quoted ? `<div style="margin-bottom:5px;padding:5px 8px;border-left:3px solid #a6f;border-radius:5px;background:#8883;font-size:13px"><b>${nameOf(quoted)}</b><br>${quoted.text}</div>` : ''}
    ${labelled(message)}${stamp('inline', 'float:right;margin:7px 0 -4px 9px')}${stamp('inside', 'text-align:right;margin-top:2px')}
  </div>`;
  const hasAvatar = style.avatars === 'both' || style.avatars === message.sender;
  return `<div style="margin-top:${startsRun ? 10 : 3}px">
    ${when(style.names === 'above' && startsRun, `<div class="small" style="font-size:12px;margin:0 44px 2px;text-align:${side}">${nameOf(message)}</div>`)}
    <div class="row" style="align-items:end;flex-direction:${isMine ? 'row-reverse' : 'row'}">${when(hasAvatar, style.photos ? photoAvatar : avatar(nameOf(message)))}${bubble}${stamp('beside')}</div>
    ${stamp('below', `margin:3px 6px;text-align:${side}`)}
  </div>`;
}

function composer(style: ChatStyle, draft?: string) {
  const field = style.flatComposer
    ? ''
    : 'border:1px solid #8885;border-radius:20px;background:#8882';
  return `<div class="row" style="padding:8px 12px 18px;border-top:1px solid #8883;background:${style.bars[0]};color:${style.bars[1]}">
    ${icon('M11 3v16M3 11h16')}
    <div class="grow" style="padding:8px 14px;${field}">${draft ?? '<span style="opacity:.5">Type a message</span>'}</div>
    ${icon('M3 3l17 8-17 8 3-8z')}
  </div>`;
}

export function chatPage(style: ChatStyle, scene: Scene): string {
  const rows = scene.messages.map((message, index, all) => {
    const time = `8:${10 + index * 2} PM`;
    const startsRun = all[index - 1]?.sender !== message.sender;
    const quoted = scene.quote && index === all.length - 1 ? all[index - 1] : undefined;
    return style.rows
      ? namedRow(message, time, startsRun)
      : bubbleRow(style, message, time, startsRun, quoted);
  });
  const photo = `<div style="width:220px;height:146px;margin:8px ${style.avatars ? 40 : 0}px;border-radius:12px;overflow:hidden">${landscape('Wish you were here')}</div>`;
  if (scene.photo) rows.splice(-1, 0, photo);
  const chips = ['Sure', 'Sounds good', 'Not today'].map(
    text => `<div style="padding:7px 14px;border:1px solid #888;border-radius:18px">${text}</div>`
  );
  return screen(
    style,
    `${header(style, `${avatar(MATCH_NAME)}<div><b>${MATCH_NAME}</b><div class="small">Active now</div></div>`)}
    <div id="thread" class="grow" style="display:flex;flex-direction:column-reverse;overflow:hidden;padding:0 12px 10px">
      <div style="margin-bottom:auto">
        <div class="small" style="margin:12px;text-align:center">You matched with ${MATCH_NAME} on Tuesday</div>
        ${rows.join('')}
        ${when(scene.messages.at(-1)?.sender === 'me', '<div class="small" style="text-align:right;margin-top:3px">Delivered</div>')}
        ${when(scene.quickReplies, `<div class="row" style="justify-content:end;margin-top:14px">${chips.join('')}</div>`)}
      </div>
    </div>
    ${composer(style, scene.draft)}${when(scene.keyboard, keyboard())}`
  );
}
