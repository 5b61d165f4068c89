import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { TOURS } from './support/tours';

const LOOKS = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light' },
  narrow: { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  'large-text': { colorScheme: 'light', viewport: { width: 360, height: 780 } },
};

/** A browser has no system text size, so the text faces themselves are enlarged. */
function enlargeText() {
  const fixedSize = '[style*=Ionicons], a[role=tab] *, [data-enlarged]';
  [
    ...document.querySelectorAll(
      `:is([dir=auto], [dir=auto] span, input, textarea):not(${fixedSize})`
    ),
  ]
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: `calc(${fontSize} * 1.6)`,
        lineHeight: `calc(${lineHeight} * 1.6)`,
      };
    })
    .forEach(({ element, ...larger }) => {
      Object.assign(element.style, larger);
      element.dataset.enlarged = '';
    });
}

/** Text that runs out of a box that doesn't scroll, and controls too small for a thumb. */
function findLayoutFaults() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const shown = selector =>
    [...front.querySelectorAll(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true], #dev-panel')
    );
  const isClipped = element => {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      if (overflowX === 'hidden') return box.right > bounds.right + 1 || box.left < bounds.left - 1;
    }
    return false;
  };
  const isSmall = ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44;
  return [
    ...shown('[dir=auto]').filter(isClipped),
    ...shown('button, input, textarea, [role=radio], [role=tab], [role=checkbox]').filter(isSmall),
  ].map(element => element.ariaLabel ?? element.textContent);
}

for (const [look, options] of Object.entries(LOOKS)) {
  const inspect = page => async name => {
    if (look === 'large-text') await page.evaluate(enlargeText);
    await page.waitForTimeout(350);
    await page.screenshot({ path: `test-results/screens/${look}/${name}.png` });
    expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
    if (options.viewport) return;

    const jargon = page.locator('[dir=auto]', { hasText: /\b(session|batch)/i });
    expect.soft(await jargon.allInnerTexts(), name).toEqual([]);

    // Polled, because axe would judge the contrast of anything still fading in.
    const findViolations = async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
    };
    await expect
      .configure({ soft: true })
      .poll(findViolations, { message: name, timeout: 15_000 })
      .toEqual([]);
  };

  test.describe(`${look}: accessible and unclipped`, () => {
    test.use(options);

    test('the first launch', async ({ freshApp, page }) => {
      await page.goto(freshApp.url);
      await expect(freshApp.button('Accept')).toBeVisible();
      await inspect(page)('welcome');
    });

    test('storage that will not open at first', async ({ freshApp, page }) => {
      await page.addInitScript(() => {
        const { get } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.get = () => {
          IDBObjectStore.prototype.get = get;
          throw new Error('unreadable');
        };
      });
      await page.goto(freshApp.url);
      await expect(freshApp.text("Couldn't open your history")).toBeVisible();
      await inspect(page)('trouble');
      await freshApp.tap('Try again');
      await expect(freshApp.button('Accept')).toBeVisible();
    });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ app, page }) => {
        test.slow();
        await tour(app, inspect(page));
      });
    }
  });
}
