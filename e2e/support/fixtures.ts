import { test as base, expect } from '@playwright/test';

import { driveApp, type App } from './app';
import { servePreview, type Preview } from './preview';
import { scriptServer, type ScriptedServer } from './scripted-server';

// Chromium itself logs each request that a test makes fail.
const FAILED_REQUEST = /^Failed to load resource/;

/** Every test also checks that the console stays clean and that no other address is contacted. */
export const test = base.extend<
  { freshApp: App; app: App; server: ScriptedServer },
  { preview: Preview }
>({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const preview = await servePreview('development');
      await use(preview);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  freshApp: async ({ page, preview }, use) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(String(error)));
    page.on('console', message => {
      const isFault = ['warning', 'error'].includes(message.type());
      const staged =
        FAILED_REQUEST.test(message.text()) && message.location().url.endsWith('/generate');
      if (isFault && !staged) faults.push(message.text());
    });
    page.on('request', request => {
      const address = request.url();
      if (/^(http|ws)/.test(address) && !address.startsWith(preview.url)) faults.push(address);
    });

    const app = driveApp(page, preview.url);
    await app.setServer({ behaviour: 'suggestions', delayMs: 0 });
    await use(app);
    expect(faults).toEqual([]);
  },

  app: async ({ freshApp }, use) => {
    await freshApp.launch();
    await use(freshApp);
  },

  server: async ({ page }, use) => {
    const server = await scriptServer(page);
    await use(server);
    server.close();
  },
});

export { expect };
