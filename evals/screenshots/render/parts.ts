import type { Message } from '@wingline/contracts';

import conversations from './conversations.json';
import { createRandom } from './random';
import type { ChatStyle } from './styles';

export const MATCH_NAME = 'Maya';

export type Topic = keyof typeof conversations;

export const conversation = (topic: Topic): Message[] =>
  conversations[topic].map(line => ({
    sender: line[0] === '>' ? 'me' : 'them',
    text: line.slice(2),
  }));

export const when = (condition: unknown, html: string) => (condition ? html : '');

export const landscape = () => `
  <svg viewBox="0 0 300 200" preserveAspectRatio="xMidYMid slice" style="display:block;width:100%;height:100%">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4f8fd0"/><stop offset=".7" stop-color="#fbd3a0"/></linearGradient>
    <filter id="rough"><feTurbulence baseFrequency=".06" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="12"/></filter>
    <rect width="300" height="200" fill="url(#sky)"/><circle cx="215" cy="82" r="17" fill="#fff3cf"/>
    <g filter="url(#rough)">
      <path d="M-20 140l80-85 50 55 45-40 75 62 90-45v140h-340z" fill="#66709a"/>
      <path d="M-20 160l110-45 90 38 140-28v100h-340z" fill="#3f6b5c"/>
      <path d="M-20 175q150-30 340 8v40h-340z" fill="#24452f"/>
    </g>
  </svg>`;

export const avatar = (name: string, size = 32) =>
  `<div style="flex:none;width:${size}px;line-height:${size}px;border-radius:50%;text-align:center;color:#fff;background:hsl(${name.charCodeAt(0) * 47} 45% 48%)">${name[0]}</div>`;

/** A figure before a cluttered, grainy background. */
export function photo(seed: string, width: number, height: number, radius = 12) {
  const { between } = createRandom(seed);
  const colour = () => `hsl(${between(0, 360)} ${between(5, 55)}% ${between(10, 88)}%)`;
  const clutter = Array.from(
    { length: 26 },
    () =>
      `<rect x="${between(-10, 95)}" y="${between(-10, 95)}" width="${between(2, 40)}" height="${between(2, 40)}" fill="${colour()}"/>`
  );
  return `<svg viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice" style="display:block;flex:none;width:${width}px;height:${height}px;border-radius:${radius}px;background:${colour()}">
    <filter id="grain"><feTurbulence baseFrequency=".2" numOctaves="2"/><feDisplacementMap in="SourceGraphic" scale="5"/></filter>
    <g filter="url(#grain)">${clutter.join('')}</g><ellipse cx="50" cy="100" rx="32" ry="36" fill="${colour()}"/>
    <circle cx="50" cy="40" r="21" fill="#3a2a20"/><ellipse cx="50" cy="46" rx="15" ry="19" fill="hsl(24 45% ${between(35, 78)}%)"/>
    <path d="M41 42h5M54 42h5M44 54q6 5 12 0" fill="none" stroke="#321" stroke-width="2"/></svg>`;
}

export const photoAvatar = (name: string, size: number) => photo(name, size, size, size);

export const icon = (path: string) =>
  `<svg width="22" height="22" style="flex:none" fill="none" stroke="currentColor" stroke-width="2" stroke-linejoin="round"><path d="${path}"/></svg>`;

export function screen(style: ChatStyle, content: string, rightToLeft = false) {
  return `<style>
    * { box-sizing: border-box; margin: 0 }
    .row { display: flex; align-items: center; gap: 8px }
    .grow { flex: 1 }
    .small { font-size: 11px; opacity: .6; white-space: nowrap }
    #screen { height: 100%; display: flex; flex-direction: column; overflow: hidden; background: ${style.page};
      color: ${style.them[1]}; font: ${style.fontSize}px/1.32 '${style.font}', 'Noto Color Emoji' }
  </style><div id="screen" dir="${rightToLeft ? 'rtl' : 'ltr'}">${content}</div>`;
}

export const inDeviceFrame = (content: string) =>
  `<div style="height:100%;padding:14px 22px;background:#fff"><div style="height:100%;padding:70px 16px;border-radius:48px;background:#17181a">${content}</div></div>`;
