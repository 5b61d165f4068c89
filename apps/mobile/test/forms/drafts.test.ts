import { expect, it } from 'vitest';

import { toInput } from '../../src/forms/drafts';
import { chat, CLIMBING, openApp } from '../results/scriptedApp';
import { buildDraft } from '../support';

it.each([
  ['reply', { tone: 'witty', goal: 'askOut' }],
  ['reply', { ownMessage: 'see you there?' }],
  ['opener', { openerKind: 'pickup' }],
  ['opener', { profileText: 'Runs a seed library' }],
  ['bio', { bioLength: 'medium' }],
])('a %s form opens again with %j', async (kind, fields) => {
  const app = await openApp();
  app.openForm(fields, kind);
  await app.flush();
  expect(app.openForm({}, kind).state.getState()).toMatchObject(fields);
});

it('choices alone keep neither the last match nor its round', async () => {
  const app = await openApp();
  const { id } = await app.services.store.createMatch({ name: 'Sam' });
  const last = app.openForm({ matchId: id, tone: 'witty', goal: 'letDown' }).state.getState();
  await app.flush();
  const next = app.openForm().state.getState();
  expect(next).toMatchObject({ matchId: null, tone: 'witty', goal: null });
  expect(next.roundId).not.toBe(last.roundId);
});

it('a draft outlasts a failure, leaves on a refusal, and returns once it is edited', async () => {
  const app = await openApp();
  const form = app.openForm({ messages: CLIMBING });
  form.send();
  await app.fail('timeout');
  await app.flush();
  expect(app.stored().drafts.reply.messages).toEqual(CLIMBING);
  form.send();
  await app.refuse();
  expect(app.onDisk()).not.toContain('bouldering');

  form.update({ messages: chat('hello again') });
  await app.flush();
  expect(app.stored().drafts.reply.messages).toEqual(chat('hello again'));
});

it('what was typed on the form while its answer arrived stays a draft', async () => {
  const app = await openApp();
  const form = app.openForm({ messages: CLIMBING });
  form.send();
  const stream = await app.begin();
  form.update({ context: 'afraid of heights' });
  await app.flush();
  await stream.finish();
  expect(app.stored().drafts.reply.context).toBe('afraid of heights');
});

it('rows that were typed before a screenshot was sent instead stay a draft', async () => {
  const app = await openApp();
  app.openForm({ messages: chat('half a thought'), inputMode: 'screenshot' }).send('image');
  await app.answer({ messages: CLIMBING });
  expect(app.lastRequest()).not.toContain('half a thought');
  expect(app.stored().drafts.reply.messages).toEqual(chat('half a thought'));
});

it('an input has no empty rows or speakers, and a long row as several', () => {
  const long = 'word '.repeat(150).trim();
  const rows = chat('', long).map(row => ({ ...row, speaker: 'Noor' }));
  const { messages } = toInput(buildDraft({ messages: rows }), []);
  expect(messages).toEqual(chat(long.slice(0, 499), long.slice(500)));
});

it("an input without the pasted rows does not carry their speaker's name", () => {
  const draft = buildDraft({ inputMode: 'screenshot', theirName: 'Noor', ownMessage: 'hi' });
  expect(toInput(draft, []).theirName).toBeNull();
});
