import type { ChatStyle } from './styles';

export const MATCH_NAME = 'Maya';

export const landscape = (caption = '') => `
  <svg viewBox="0 0 300 200" preserveAspectRatio="xMidYMid slice" style="display:block;width:100%;height:100%">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4f8fd0"/><stop offset=".7" stop-color="#fbd3a0"/></linearGradient>
    <filter id="rough"><feTurbulence baseFrequency=".06" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="12"/></filter>
    <rect width="300" height="200" fill="url(#sky)"/><circle cx="215" cy="82" r="17" fill="#fff3cf"/>
    <g filter="url(#rough)">
      <path d="M-20 140l80-85 50 55 45-40 75 62 90-45v140h-340z" fill="#66709a"/>
      <path d="M-20 160l110-45 90 38 140-28v100h-340z" fill="#3f6b5c"/>
      <path d="M-20 175q150-30 340 8v40h-340z" fill="#24452f"/>
    </g>
    <text x="24" y="122" font-size="22" font-weight="600" fill="#fff">${caption}</text>
  </svg>`;

export const avatar = (name: string, size = 32) =>
  `<div style="flex:none;width:${size}px;line-height:${size}px;border-radius:50%;text-align:center;color:#fff;background:hsl(${name.charCodeAt(0) * 47} 45% 48%)">${name[0]}</div>`;

export const photoAvatar = `<div style="flex:none;width:40px;height:40px;border-radius:50%;overflow:hidden">${landscape()}</div>`;

export const icon = (path: string) =>
  `<svg width="22" height="22" style="flex:none" fill="none" stroke="currentColor" stroke-width="2" stroke-linejoin="round"><path d="${path}"/></svg>`;

export function header({ bars }: ChatStyle, title: string) {
  return `<div style="background:${bars[0]};color:${bars[1]};border-bottom:1px solid #8883">
    <div class="row" style="padding:8px 18px;font-size:13px"><b class="grow">9:41</b>LTE ${icon('M2 7h16v9H2zM20 10v3')}</div>
    <div class="row" style="padding:6px 12px 10px">${icon('M14 3l-8 8 8 8')}${title}<i class="grow"></i>${icon('M3 6h11v10H3zM14 11l6-4v8z')}</div>
  </div>`;
}

export function keyboard() {
  const key = (label: string, width = 8.4) =>
    `<div style="width:${width}%;line-height:40px;background:#fff;border-radius:5px;box-shadow:0 1px #888">${label}</div>`;
  const rows = [
    ['I', 'Thanks', 'Sounds good'].map(word => `<span class="grow">${word}</span>`),
    ...['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].map(row => [...row].map(letter => key(letter))),
    [key('123', 20), key('space', 50), key('return', 22)],
  ].map(
    keys =>
      `<div class="row" style="justify-content:center;gap:1.4%;margin:10px 0">${keys.join('')}</div>`
  );
  return `<div style="background:#d1d4db;color:#000;font-size:18px;text-align:center">${rows.join('')}</div>`;
}

export function screen(style: ChatStyle, content: string) {
  return `<style>
    * { box-sizing: border-box; margin: 0 }
    .row { display: flex; align-items: center; gap: 8px }
    .grow { flex: 1 }
    .small { font-size: 11px; opacity: .6; white-space: nowrap }
    #screen { height: 100%; display: flex; flex-direction: column; overflow: hidden; background: ${style.page};
      color: ${style.them[1]}; font: ${style.fontSize}px/1.32 '${style.font}', 'Noto Color Emoji' }
  </style><div id="screen">${content}</div>`;
}

export const inDeviceFrame = (content: string) =>
  `<div style="height:100%;padding:14px 22px;background:#fff"><div style="height:100%;padding:70px 16px;border-radius:48px;background:#17181a">${content}</div></div>`;
