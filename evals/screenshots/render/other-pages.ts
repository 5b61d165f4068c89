import { header } from './bars';
import { avatar, conversation, icon, landscape, MATCH_NAME, photo, screen } from './parts';
import type { ChatStyle } from './styles';

const titled = (style: ChatStyle, title: string, content: string[]) =>
  screen(
    style,
    `${header(style, `<b>${title}</b>`)}<div style="padding:14px;display:grid;gap:14px">${content.join('')}</div>`
  );

const panel = (content: string, css = '') =>
  `<div style="padding:12px 14px;border-radius:14px;background:#8882;${css}">${content}</div>`;

const button = (label: string) =>
  panel(label, 'padding:8px 16px;text-align:center;background:#d6336c;color:#fff');

const PEOPLE = ['Priya', 'Jonas Weber', 'Chloe', 'Marcus', 'Ana Ruiz', 'Tom', 'Yuki', 'Noor'];

/** Screens that hold text but no conversation. */
export const OTHER_PAGES = {
  profile: style =>
    titled(style, `${MATCH_NAME}, 29`, [
      `<div style="height:220px;border-radius:14px;overflow:hidden">${landscape()}</div>`,
      panel(
        '<b>About me</b><br>Nurse by day, very average potter by night. I will walk any distance for fish tacos.'
      ),
      panel(
        '<b>A perfect Sunday</b><br>A coast trail, a flask of coffee and a secondhand bookshop.'
      ),
      `<div class="row" style="flex-wrap:wrap">${['Hiking', 'Pottery', 'Live music', 'Dogs', 'Cooking'].map(text => panel(text, 'padding:6px 14px')).join('')}</div>`,
    ]),
  prompts: style =>
    titled(style, MATCH_NAME, [
      photo('prompts', 362, 300),
      panel(
        `<b>My simple pleasures</b><div style="font:26px/1.25 'Noto Serif'">Clean sheets and the first coffee of the day</div>`,
        'padding:36px 20px'
      ),
      panel(
        `<div class="row">${['31', 'Woman', '168 cm'].map(text => icon('M3 8h16v11H3zM11 3v5') + text).join('')}</div>`
      ),
    ]),
  inbox: style =>
    titled(
      style,
      'Messages',
      PEOPLE.map(
        (name, index) =>
          `<div class="row">${avatar(name, 48)}<div class="grow"><div class="row"><b class="grow">${name}</b><span class="small">${11 - index}:20 AM</span></div><div style="opacity:.65">${conversation('plans')[index]?.text}</div></div></div>`
      )
    ),
  people: style =>
    titled(
      style,
      'People nearby',
      PEOPLE.map(
        name =>
          `<div class="row">${avatar(name, 44)}<span class="grow">${name}</span>${button('Say hello')}</div>`
      )
    ),
  settings: style =>
    titled(
      style,
      'Settings',
      ['Notifications', 'Show my distance', 'Read receipts', 'Dark mode', 'Message sounds'].map(
        name => panel(`<div class="row"><span class="grow">${name}</span>On</div>`)
      )
    ),
  'sign-in': style =>
    titled(style, 'Sign in', [
      '<h1 style="margin-top:60px">Welcome back</h1><p>Sign in to see who has been thinking about you.</p>',
      panel('sam@example.com'),
      panel('Password'),
      '<p style="text-align:right">Forgot your password?</p>',
      button('Continue'),
      `<div class="row">${button('Create an account')}</div>`,
    ]),
  feed: style =>
    titled(
      style,
      'Community',
      conversation('books').map(({ text }, index) => {
        const name = PEOPLE[index % PEOPLE.length] ?? '';
        return `<div class="row" style="align-items:start">${avatar(name, 40)}<div class="grow"><b>${name}</b> &nbsp;<span class="small">${index + 2} hours ago</span><p>${text}</p><div class="row small"><span class="grow">Like</span>Share</div></div></div>`;
      })
    ),
  interests: style =>
    titled(style, 'Step 3 of 5', [
      '<h2>What are you into?</h2>',
      `<div class="row" style="flex-wrap:wrap">${['Board games', 'Wild swimming', 'Art', 'Stand-up comedy', 'Learning a new language', 'Street food markets', 'Yoga', 'Road trips', 'Films', 'Volunteering'].map(text => panel(text)).join('')}</div>`,
      `<div class="row" style="justify-content:end">${button('Next')}</div>`,
    ]),
} satisfies Record<string, (style: ChatStyle) => string>;
