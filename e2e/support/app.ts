import { resolve } from 'node:path';

import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import type { GenerationRequest } from '@wingline/contracts';

import { SAMPLE_CHATS } from '../../apps/mobile/dev/samples/chats.mjs';
import type { Switches } from '../../apps/server/dev/switches';

export const sample = (name: string) => resolve('apps/mobile/dev/samples', name);

/** The app as a user meets it: by roles, labels and visible text. */
export function driveApp(page: Page, url: string) {
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const tap = (name: string | RegExp, within: Locator | Page = page) =>
    within.getByRole('button', { name, exact: true }).click();

  const requests: GenerationRequest[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/generate')) requests.push(request.postDataJSON());
  });

  const app = {
    page,
    url,
    requests,
    button,
    tap,
    field: byRole('textbox'),
    chip: byRole('radio'),
    tab: byRole('tab'),
    toggle: byRole('switch'),
    heading: byRole('heading'),
    cards: page.getByRole('article'),
    lines: page.getByRole('article').getByTestId('suggestion-text'),
    stars: page.getByRole('checkbox', { name: 'Favourite' }),
    sessions: page.getByRole('button').and(page.getByTestId('session-row')),
    matches: page.getByRole('button').and(page.getByTestId('match-row')),
    group: byRole('group'),
    search: page.getByRole('searchbox'),
    dialog: page.getByRole('dialog').last(),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),

    async launch() {
      await page.goto(url);
      await tap('Accept');
      await expect(button('Settings')).toBeVisible();
    },

    /** Goes back to the tabs and opens one. */
    async goTo(tab: 'Home' | 'Matches' | 'Tips' | 'History') {
      const target = page.getByRole('tab', { name: tab });
      for (;;) {
        await expect(target.or(button('Back'))).toBeVisible();
        if (await target.isVisible()) return target.click();
        await tap('Back');
      }
    },

    async open(fromHome: string) {
      await app.goTo('Home');
      await tap(fromHome);
    },

    async openLatestSession() {
      await app.goTo('History');
      await app.sessions.first().click();
    },

    async typeReply(message: string) {
      await app.open('Reply to a chat');
      await app.tab('Type').click();
      await app.field('Message 1').fill(message);
    },

    async paste(text: string) {
      await tap('Paste a chat');
      await app.copy(text);
      await app.field('Paste box').press('ControlOrMeta+v');
    },

    /** Taps a button that asks the server, and waits for the whole answer. */
    async generate(name: string | RegExp = 'Generate', within: Locator | Page = page) {
      await Promise.all([page.waitForResponse('**/generate'), tap(name, within)]);
      await expect(button('Regenerate')).toBeEnabled({ timeout: 30_000 });
    },

    async reply(message: string) {
      await app.typeReply(message);
      await app.generate();
    },

    /** Answers a bundled chat, by the first word of its title, through Home's Paste button. */
    async replyTo(name: string) {
      const [, text = ''] =
        Object.entries(SAMPLE_CHATS).find(([title]) => title.startsWith(name)) ?? [];
      await app.copy(text);
      await app.open('Paste');
      await app.chip('Neither').click();
      await app.generate();
    },

    /** The Screenshot button on the screen that is open. */
    async screenshot(...names: string[]) {
      await Promise.all([
        page.waitForResponse('**/generate'),
        app.chooseFiles('Screenshot', names.map(sample)),
      ]);
      await expect(button('Regenerate')).toBeEnabled({ timeout: 30_000 });
    },

    async openMatch(name: string) {
      await app.goTo('Matches');
      await app.matches.filter({ hasText: name }).first().click();
    },

    async chooseFiles(name: string, files: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
      await chooser.setFiles(files);
    },

    pick: (...names: string[]) => app.chooseFiles('Add from gallery', names.map(sample)),

    /** Answers a dialog, or finishes a sheet, and waits for it to go. */
    async answer(name: string | RegExp) {
      await tap(name, app.dialog);
      await expect(app.dialog).toBeHidden();
    },

    async createMatch(name: string, notes: string) {
      await tap(/^(Who is this|For .*, Change)/);
      await expect(app.dialog).toBeVisible();
      if (await button('New match').isVisible()) await tap('New match');
      await app.field('Name').fill(name);
      await app.field('App').fill('Hinge');
      await app.field('Notes').fill(notes);
      await app.answer('Save');
    },

    async markSent(position: number) {
      await tap('More options', app.cards.nth(position));
      await app.answer('I sent this');
      return app.lines.nth(position).innerText();
    },

    async swipe(row: Locator) {
      await row.hover();
      const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
      await page.mouse.move(x + 240, y + 30);
      await page.mouse.down();
      await page.mouse.move(x + 60, y + 30, { steps: 12 });
      await page.mouse.up();
    },

    copy: (text: string) => page.evaluate(copied => navigator.clipboard.writeText(copied), text),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    setServer: (data: Partial<Switches>) => page.request.put(`${url}stand-in`, { data }),

    /** Works a control of the dev panel, which is hidden at phone size. */
    usePanel: (label: string) => page.locator('#dev-panel').getByText(label).dispatchEvent('click'),

    setUnlocking: (label: string) =>
      page.getByLabel('Unlocking').selectOption({ label }, { force: true }),

    /** Sends the app to the background, or brings it back. */
    setVisibility: (value: DocumentVisibilityState) =>
      page.evaluate(state => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, value),
  };
  return app;
}

export type App = ReturnType<typeof driveApp>;
