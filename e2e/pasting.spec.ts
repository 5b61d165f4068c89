import { zipSync } from 'fflate';

import { rowsInStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { me, rowsShown, them } from './support/reading';

const EXPORT =
  '3/9/26, 6:02 PM - Noor: coffee on Thursday?\n3/9/26, 6:03 PM - Jules: only if there is cake';
const EXPORTED = [them('coffee on Thursday?'), me('only if there is cake')];

const expectRows = (app, rows) => expect.poll(() => rowsShown(app)).toEqual(rows);
const file = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

test.beforeEach(({ app }) => app.typeReply(''));

test('plain lines become rows, all from Them', async ({ app }) => {
  await app.paste('hey you\n\nfun fact: I juggle\nfree at 7:30?');
  await expectRows(app, ['hey you', 'fun fact: I juggle', 'free at 7:30?'].map(them));
  await expect(app.button(/^Undo/)).toBeHidden();
});

test('"Which one is you?" must be answered, once, and a second paste repeats nothing', async ({
  app,
}) => {
  await app.paste(EXPORT);
  await expect(app.text('Say which one is you')).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();
  await app.chip('Jules').click();
  await expect(app.text('The last message is yours')).toBeVisible();

  await app.paste(`${EXPORT.split('\n')[1]}\n3/9/26, 6:04 PM - Noor: deal`);
  await expectRows(app, [...EXPORTED, them('deal')]);
  await app.generate();
  await expect(app.heading('Noor')).toBeVisible();
  expect(JSON.stringify(app.requests)).not.toMatch(/Noor|Jules/);
});

test('a lone speaker can be neither', async ({ app }) => {
  await app.paste(EXPORT.split('\n')[0]);
  await app.chip('Neither').click();
  await app.generate();
  expect(app.requests[0].messages).toEqual([EXPORTED[0]]);
});

test("a chat pasted over a row's text, or into a Me row, becomes rows", async ({ app }) => {
  await app.field('Message 1').fill('wrong words');
  await app.copy(EXPORT);
  await app.field('Message 1').press('ControlOrMeta+a');
  await app.field('Message 1').press('ControlOrMeta+v');
  await app.chip('Jules').click();

  await app.tap('Add message');
  await app.tap(/switch the sender of message 3/);
  await app.copy('lemon, ideally\nor carrot');
  await app.field('Message 3').press('ControlOrMeta+v');
  await expectRows(app, [...EXPORTED, me('lemon, ideally'), me('or carrot')]);
});

test('what was left out is shown, and can be put back and taken out again', async ({ app }) => {
  const lines = ['Today 7:02 PM', 'are we still on?', 'of course', 'Delivered'];
  await app.paste(lines.join('\n'));
  await expect(app.text('Today 7:02 PM · Delivered')).toBeVisible();
  await app.tap('Undo, and keep every line');
  await expectRows(app, lines.map(them));
  await app.tap('Read it as a chat');
  await expectRows(app, lines.slice(1, 3).map(them));
});

test('a paste that lost only parts of its lines can be undone too', async ({ app }) => {
  await app.paste(EXPORT);
  await app.tap('Undo, and keep every line');
  await expectRows(app, EXPORT.split('\n').map(them));
});

for (const lines of [
  ['Dune: loved it', 'Barbie: cried twice'],
  ['Her: loved it', 'Them: too scary'],
]) {
  test(`"These aren't names" keeps ${lines.join(' and ')} whole`, async ({ app }) => {
    await app.paste(lines.join('\n'));
    await app.tap("These aren't names");
    await expectRows(app, lines.map(them));
    await expect(app.button('Generate')).toBeEnabled();
  });
}

test('labels that are not names can still be put back after a restart', async ({ app, page }) => {
  await app.paste('Dune: loved it\nBarbie: cried twice');
  await expect.poll(async () => String(await rowsInStorage(page, 'wingline'))).toContain('Barbie');
  await page.reload();
  await app.open('Reply to a chat');
  await app.tap("These aren't names");
  await expectRows(app, ['Dune: loved it', 'Barbie: cried twice'].map(them));
});

test('a long export keeps the newest messages and says how many were left out', async ({ app }) => {
  const texts = Array.from({ length: 5000 }, (_, index) => `message ${index}`.padEnd(40, '!'));
  await app.paste(texts.join('\n'));
  await expect(app.text('4,900 older messages were left out')).toBeVisible();
  await app.generate();
  expect(app.requests[0].messages).toEqual(texts.slice(4900).map(them));
});

test('an age under 18 before 120 lines is refused, though that part is cut', async ({
  app,
  page,
}) => {
  const lines = Array.from(
    { length: 120 },
    (_, at) => `and then there was thing ${at}, which was a long story`
  );
  await app.paste(["i'm 16 btw", ...lines].join('\n'));
  await expect(app.text(/older messages were left out/)).toBeVisible();
  await app.tap('Generate');
  await expect(app.text("This request can't be helped with")).toBeVisible();
  expect(app.requests).toEqual([]);
  expect(String(await rowsInStorage(page, 'wingline'))).not.toContain('16 btw');
});

test('an export opens as a .zip, and one that is too large names the limit', async ({ app }) => {
  await app.tap('Paste a chat');
  await app.chooseFiles('Open an export', file('chat.txt', 'a'.repeat(10 * 2 ** 20 + 1)));
  await expect(app.text('That file is over 10 MB')).toBeVisible();

  await app.tap('Paste a chat');
  await app.chooseFiles(
    'Open an export',
    file('chat.zip', zipSync({ '_chat.txt': Buffer.from(EXPORT) }))
  );
  await app.chip('Jules').click();
  await expectRows(app, EXPORTED);
});

test('an export that is shared as a .txt opens as rows', async ({ app, page }) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.usePanel('Share a chat file'),
  ]);
  await chooser.setFiles(file('chat.txt', EXPORT));
  await app.chip('Jules').click();
  await expectRows(app, EXPORTED);
});
