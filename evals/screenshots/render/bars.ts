import { avatar, icon, photoAvatar, when } from './parts';
import type { ChatStyle } from './styles';

const BACK = icon('M14 3l-8 8 8 8');
const VIDEO = icon('M3 6h11v10H3zM14 11l6-4v8z');
const MORE = icon('M2 10h2v2H2zM10 10h2v2h-2zM18 10h2v2h-2z');
const SMILE = icon('M11 2a9 9 0 1 0 .1 0M7 13q4 4 8 0M8 7v3M14 7v3');
const MICROPHONE = icon('M8 4q3-3 6 0v7q-3 3-6 0zM4 11q7 10 14 0M11 16v5');
const SEND = icon('M3 3l17 8-17 8 3-8z');
const STATUS = `${icon('M3 17v-3M8 17v-6M13 17V8M18 17V5')}5G${icon('M2 7h16v9H2zM20 10v3')}`;

const round = (content: string, css = 'background:#8883') =>
  `<div class="row" style="flex:none;justify-content:center;width:38px;height:38px;border-radius:50%;font-size:13px;${css}">${content}</div>`;

function titleRow({ title, status }: ChatStyle, name: string) {
  const space = '<i class="grow"></i>';
  if (title === 'tabs') return `<b style="font-size:22px;margin:6px">${name}</b>${space}${MORE}`;
  if (title === 'under avatar')
    return `<div class="grow" style="display:grid;justify-items:center;gap:3px;font-size:12.5px">${name.length % 3 ? photoAvatar(name, 46) : avatar(name, 46)}${name}</div>${VIDEO}`;
  return `${photoAvatar(name, 36)}<div><b>${name}</b><div class="small" style="font-size:12px">${status ?? ''}</div></div>${space}${VIDEO}${MORE}`;
}

export const header = ({ bars }: ChatStyle, title: string, below = '') =>
  `<div style="background:${bars[0]};color:${bars[1]};border-bottom:1px solid #8883">
    <div id="status" class="row" style="padding:14px 26px 10px;font-size:15px"><b class="grow">9:41</b>${STATUS}</div>
    <div class="row" style="padding:6px 12px 10px">${BACK}${title}</div>${below}
  </div>`;

export function chatHeader(style: ChatStyle, name: string) {
  const tabs = `<div class="row" style="text-align:center;line-height:40px;font-size:15px;font-weight:600">
    <div class="grow" style="color:#8a4a82;border-bottom:2px solid">Chat</div><div class="grow" style="opacity:.45">Profile</div></div>`;
  return header(style, titleRow(style, name), when(style.title === 'tabs', tabs));
}

export function composer(style: ChatStyle, draft: string | undefined, hasKeyboard = false) {
  const { field = 'outlined', hint = 'Type a message', bars, them } = style;
  const text = `<div class="grow">${draft ?? `<span style="opacity:.42">${hint}&nbsp;</span>`}</div>`;
  const box = (content: string, css = 'border:1px solid #8885') =>
    `<div class="row grow" style="padding:9px 14px;border-radius:21px;${css}">${content}</div>`;
  const action = draft ? SEND : MICROPHONE;
  const filled = `background:${them[0]};color:${them[1]}`;
  const row = {
    flat: SMILE + box(text, '') + SEND,
    outlined: box(text) + round(action),
    filled: VIDEO + MICROPHONE + box(text + SMILE, filled) + SEND,
    floating: box(SMILE + text + VIDEO, filled) + round(action, 'background:#21c063;color:#fff'),
    'with tools': box(`${text}<b style="opacity:${draft ? 1 : 0.45}">Send</b>`),
  }[field];
  const tools = round(SMILE, 'background:#1786ff;color:#fff') + round('<b>GIF</b>') + round(MORE);
  return `<div id="composer" style="padding:8px 8px ${hasKeyboard ? 8 : 30}px;color:${bars[1]};${when(field !== 'floating', `background:${bars[0]}`)}">
    <div class="row">${row}</div>${when(field === 'with tools', `<div class="row" style="margin-top:10px">${tools}</div>`)}
  </div>`;
}

export function keyboard(isDark: boolean) {
  const [board, cap, ink] = isDark ? ['#2b2b2d', '#6b6b6d', '#fff'] : ['#d1d4db', '#fff', '#000'];
  const key = (label: string, width = 8.4) =>
    `<div style="width:${width}%;line-height:42px;font-size:${label[1] ? 16 : 23}px;background:${cap};border-radius:5px;box-shadow:0 1px #0006">${label}</div>`;
  const letters = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].map(row =>
    isDark ? row.toUpperCase() : row
  );
  const rows = [
    ['I', 'Thanks', 'Sounds good'].map(word => `<span class="grow">${word}</span>`),
    ...letters.map(row => [...row].map(letter => key(letter))),
    [key('123', 20), key('space', 50), key('return', 22)],
  ].map(
    keys =>
      `<div class="row" style="justify-content:center;gap:1.4%;margin:11px 0">${keys.join('')}</div>`
  );
  return `<div style="padding-bottom:40px;background:${board};color:${ink};font-size:17px;text-align:center">${rows.join('')}</div>`;
}
