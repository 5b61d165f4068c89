import type { IconName } from '@wingline/design';

export interface NoticePoint {
  icon: IconName;
  title: string;
  detail: string;
}

export const AI_NOTICE = 'Suggestions are written by AI; review before sending';

export const noticePoints = (provider: string): NoticePoint[] => [
  {
    icon: 'paper-plane-outline',
    title: 'What is sent',
    detail: 'The chat, screenshots and details you enter, only when you ask for suggestions.',
  },
  {
    icon: 'sparkles-outline',
    title: 'Who receives it',
    detail: `Our server passes it to ${provider}, which writes the suggestions. Screenshots go as they are.`,
  },
  {
    icon: 'lock-closed-outline',
    title: 'What we keep',
    detail: 'Our server keeps none of it. Your history stays on this phone.',
  },
  {
    icon: 'person-outline',
    title: 'Adults only',
    detail: 'You and the people you write to must be 18 or older.',
  },
];

export const privacyPoints = (provider: string): NoticePoint[] => [
  {
    icon: 'paper-plane-outline',
    title: 'What is sent',
    detail:
      "When you ask for suggestions: what is on the form, your About me, the lines you have already been shown and a random install ID. Continuing a chat adds that one match's earlier messages. The name and app you saved for a match are never sent.",
  },
  {
    icon: 'sparkles-outline',
    title: 'Who receives it',
    detail: `It travels encrypted to our server and on to ${provider}, which handles it under its own terms and is not given your install ID. Phone numbers and email addresses in text are hidden first. Screenshots go as they are, so crop out anything you don't want seen.`,
  },
  {
    icon: 'server-outline',
    title: 'What our server keeps',
    detail:
      'No chats, images or suggestions. To apply hourly limits it counts requests by install ID and by a scrambled form of your network address. Its logs hold a request ID, an outcome and a time. A report adds one to a count for its reason.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'What this phone keeps',
    detail:
      'Sessions, matches, unfinished text and settings. Screenshots are kept only if you switch that on. None of it goes into cloud backups, so export it before you change phones. Anyone who has an exported file can read it.',
  },
  {
    icon: 'eye-off-outline',
    title: 'What we never do',
    detail: 'There are no accounts, ads or trackers. The app talks to our server and no one else.',
  },
];
