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
    detail:
      'The chat, your details and what is remembered of that match, when you ask for help. Picking or sharing a screenshot sends it at once, in your default tone.',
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
      "Only when you ask for help: what you entered or picked, your About me and languages, the lines you've been shown and a random install ID. For a match, their chat, profile, notes and facts go too, and nothing of any other match. The name, app and date you saved for them are never sent, though a screenshot can show a name. A practice sends no match and no About me.",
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
      'No chats, images or suggestions. To apply hourly limits it counts requests by install ID and by a scrambled form of your network address. Its logs hold a request ID, the kind of request, an outcome and a time. A report adds one to a count for its reason.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'What this phone keeps',
    detail:
      'History, unfinished text, practices, your own profile and settings. For each match: their name, chat, profile, notes, facts, any date and ideas for it, and a mark if they seemed to be under 18. Screenshots are kept only if you switch that on. Deleting something from History removes its messages and facts from the match too.',
  },
  {
    icon: 'share-outline',
    title: 'Backups',
    detail:
      'Nothing goes into cloud backups, so export before you change phones. An export holds all of the above, except the install ID and your choices for the app lock, auto-delete and keeping screenshots. Anyone who has the file can read it.',
  },
  {
    icon: 'eye-off-outline',
    title: 'What we never do',
    detail: 'There are no accounts, ads or trackers. The app talks to our server and no one else.',
  },
];
