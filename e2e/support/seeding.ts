import { createRequire } from 'node:module';

import { writeStored } from './browser-storage';

// The app's package is CommonJS.
const builders = createRequire(import.meta.url)('../../apps/mobile/test/support/builders');
const { buildMatch, buildSession } = builders;
export const { starred } = builders;

export const them = text => ({ sender: 'them' as const, text });
export const me = text => ({ sender: 'me' as const, text });

function madeDaysAgo(days) {
  const time = new Date(Date.now() - days * 86_400_000).toISOString();
  return { createdAt: time, updatedAt: time };
}

export const person = (name, { age = 0, ...fields }: Record<string, unknown> = {}) =>
  buildMatch({ name, notes: '', ...madeDaysAgo(age), ...fields });

/** A saved reply. `age` is in days, and `copied` is a line that has yet to be asked about. */
export function savedChat(match, messages, options: Record<string, unknown> = {}) {
  const { age = 0, copied, ...fields } = options;
  const title = messages.findLast(({ sender }) => sender === 'them').text;
  const matchId = match?.id ?? null;
  const session = buildSession({ matchId, messages, title, ...madeDaysAgo(age), ...fields });
  if (!copied) return session;
  const line = Object.assign(session.suggestions[0], { text: copied, copied: true });
  return { ...session, copiedLineId: line.id };
}

/** Restarts the app on a phone that holds these matches and saved chats. */
export async function restartWith(app, ...records) {
  const rows = records.map(record => [
    `v1:${'batches' in record ? 'session' : 'match'}:${record.id}`,
    JSON.stringify(record),
  ]);
  await writeStored(app.page, Object.fromEntries(rows));
  await app.page.reload();
}

/** Answers the next request in the server's place. */
export function answerNextWith(app, fields) {
  const json = {
    suggestions: ['one', 'two', 'three'],
    transcript: null,
    requestId: '1',
    ...fields,
  };
  return app.page.route('**/generate', route => route.fulfill({ json }), { times: 1 });
}

export const bubblesOn = app => app.group(/^(Them|Me): /);

/** Two taps on one spot, at a thumb's pace, whatever the first one puts there. */
export async function doubleTap(app, target) {
  await target.hover();
  for (const pause of [80, 0]) {
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.page.waitForTimeout(pause);
  }
}
