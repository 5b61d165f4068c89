import type { NoticePoint } from './notices';

export const IPHONE_WAYS: NoticePoint[] = [
  {
    icon: 'layers-outline',
    title: 'First, make the shortcut',
    detail:
      "In the iPhone's Shortcuts app (iOS 16 or later), tap +. Add Take Screenshot, then Wingline's Reply to screenshot.",
  },
  {
    icon: 'finger-print-outline',
    title: 'Put it on Back Tap',
    detail:
      'Open Settings › Accessibility › Touch › Back Tap › Double Tap, and choose the shortcut. Then, in any chat, tap the back of your phone twice.',
  },
  {
    icon: 'radio-button-on-outline',
    title: 'Or on the Action button',
    detail: 'Open Settings › Action Button, swipe to Shortcut and choose it.',
  },
  {
    icon: 'share-outline',
    title: 'Or on the share sheet',
    detail:
      'Make a second shortcut with only Reply to screenshot. In its details, turn on Show in Share Sheet, then set Screenshot to Shortcut Input.',
  },
];

export const ANDROID_WAYS: NoticePoint[] = [
  {
    icon: 'share-social-outline',
    title: 'On Android, share a screenshot',
    detail:
      'Take a screenshot, tap Share on its preview and choose Wingline. It goes straight to replies.',
  },
  {
    icon: 'document-text-outline',
    title: 'Or a whole WhatsApp chat',
    detail: 'In the chat, tap ⋮ › More › Export chat › Without media, and choose Wingline.',
  },
];
