import { expect, test } from 'vitest';
import { rowsOf } from './rowsOf';

const RULE = '='.repeat(62);
const SENT = 'Sent: Sat, 14 Mar 2026 21:41:07 +0000';

const SAME_CHAT = {
  'Telegram Desktop': `Noor Ali, [3/14/26 9:41 PM]
    [Forwarded from Pub Quiz]
    quiz tonight?

    Kit, [3/14/26 9:42 PM]
    [ 😀 Sticker ]

    Kit, [3/14/26 9:42 PM]
    [In reply to Noor Ali]
    yes
    7:30 works

    Noor Ali, [3/14/26 9:43 PM]
    [ Photo ]
    see you`,
  'Telegram on an iPhone': `Noor Ali, [14 Mar 2026 at 21:41:07]:
    quiz tonight?
    Kit, [14 Mar 2026 at 21:42:07]:
    yes
    7:30 works
    Noor Ali, [14 Mar 2026 at 21:43:07]:
    see you`,
  'Telegram with the stamp first': `[3/14/26 9:41 PM] Noor Ali: quiz tonight?
    [3/14/26 9:42 PM] Kit in reply to Noor Ali:
    > quiz tonight?
    yes
    7:30 works
    [3/14/26 9:43 PM] Noor Ali: [ Photo ]
    see you`,
  'Telegram on a Mac': `> Noor Ali:
    quiz tonight?

    > Kit:
    yes
    7:30 works

    > Noor Ali:
    see you`,
  'signal-export': `[2026-03-14 21:41:07] Noor Ali: quiz tonight?
    (- Kit: 👍 -)
    [2026-03-14 21:42:07] Kit:

    > quiz tonight?

    yes
    7:30 works
    [2026-03-14 21:43:07] Noor Ali: see you ![pub.jpg](./media/pub.jpg)`,
  sigtop: `Conversation: Noor Ali (+447700900123)

    From: Noor Ali (+447700900123)
    Type: incoming
    ${SENT}
    Reaction: 👍 from Kit

    quiz tonight?

    From: Kit
    Type: outgoing
    ${SENT}

    > From: Noor Ali (+447700900123)
    >
    > quiz tonight?

    yes
    7:30 works

    Type: call-history
    ${SENT}

    From: Noor Ali (+447700900123)
    Type: incoming
    ${SENT}
    Attachment: pub.jpg (image/jpeg, 2048 bytes)

    see you`,
  "sigtop's short form": `2026-03-14 21:41 Noor Ali: quiz tonight?
    2026-03-14 21:42 Kit: [reply to Noor Ali on 2026-03-14 21:41] yes
    7:30 works
    2026-03-14 21:43 Noor Ali: [edited, 1 attachment] see you`,
  Discord: `Noor Ali — 14/03/2026 21:41
    quiz tonight? (edited)
    March 15, 2026
    Kit — gestern um 21:42 Uhr
    yes
    7:30 works
    Kit started a call that lasted 3 minutes. — Yesterday at 9:50 PM
    Noor Ali — 9:43 PM
    Image
    see you`,
  'Discord in a browser': `Noor Ali
    —
    Today at 9:41 PM
    quiz tonight?
    Kit
    OP
    — Today at 9:42 PM
    yes
    7:30 works
    (edited)
    Noor Ali
    — Today at 9:43 PM
    see you`,
  'older Discord': `Noor AliToday at 9:41 PM
    quiz tonight?
    Kit - Today at 9:42 PM
    yes
    7:30 works
    Noor AliToday at 9:43 PM
    see you`,
  'compact Discord': `[9:41 PM]Noor Ali: quiz tonight?
    [9:42 PM]Kit: yes
    7:30 works
    [9:43 PM]Noor Ali: see you`,
  DiscordChatExporter: `${RULE}
    Guild: Direct Messages
    Channel: Noor Ali
    ${RULE}

    [14-Mar-26 09:41 PM] Noor Ali (pinned)
    quiz tonight?

    {Reactions}
    👍

    [3/14/2026 9:42 PM] Kit
    yes
    7:30 works

    [3/14/2026 9:43 PM] Noor Ali
    see you

    ${RULE}
    Exported 3 message(s)
    ${RULE}`,
  LINE: `[LINE] Chat history with Noor Ali
    Saved on: 15/03/2026, 10:00

    Sat, 14/03/2026
    9:41 PM\tNoor Ali\tquiz tonight?
    9:42 PM\tKit\t[Sticker]
    9:42 PM\tKit\tKit joined the group.
    9:42 PM\tKit\t"yes
    7:30 works"
    9:42 PM\t\tKit unsent a message.

    Sunday, March 15, 2026
    9:43 AM\tKit\t☎ Call time 3:12
    9:43 AM\tNoor Ali\tsee you`,
  'LINE in Japanese': `[LINE] Noor Aliとのトーク履歴
    保存日時：2026/03/15 10:00

    2026/03/14(土)
    午後9:41\tNoor Ali\tquiz tonight?
    午後9:42\tKit\t[スタンプ]
    午後9:42\tKit\t"yes
    7:30 works"
    午後9:43\tKit\t☎ 不在着信
    午後9:43\tNoor Ali\tsee you`,
  'LINE on a computer': `2026.03.14 Saturday
    21:41 Noor Ali quiz tonight?
    21:42 Kit Stickers
    21:42 Kit yes
    7:30 works
    2026.03.15 Sunday
    09:43 Noor Ali see you`,
  KakaoTalk: `[Noor Ali] [오후 9:41] quiz tonight?
    [Kit] [오후 9:42] yes
    7:30 works
    [Noor Ali] [오후 9:43] see you`,
  'a log with the time after the name': `Noor Ali (21:41): quiz tonight?
    Kit (21:42): yes
    7:30 works
    Noor Ali (21:43): see you`,
};

test.each(Object.entries(SAME_CHAT))('reads %s', async (_, paste) => {
  expect(await rowsOf(paste)).toEqual([
    ['Noor Ali', 'quiz tonight?'],
    ['Kit', 'yes\n7:30 works'],
    ['Noor Ali', 'see you'],
  ]);
});
