import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test as baseTest } from '@playwright/test';

const TRANSITION_DURATION_MS = 500;
const QUERY_TIMEOUT_MS = 3000;

/** A test whose page has the safe-area insets of a phone of its size. */
export const test = baseTest.extend({
  page: async ({ page, viewport }, use) => {
    const devtools = await page.context().newCDPSession(page);
    const insets = viewport!.height > 700 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await use(page);
  },
});

/** Waits for queued queries and those that they trigger. A loading state's queue never drains. */
async function waitForQueries(page: Page) {
  await page.evaluate(async (timeoutMs) => {
    if (!('roundcallDev' in globalThis)) return;
    const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));
    const timeout = sleep(timeoutMs);
    for (let queryDepth = 0; queryDepth < 3; queryDepth++) {
      await Promise.race([roundcallDev.database.execAsync('SELECT 1'), timeout]);
      await sleep(30);
    }
  }, QUERY_TIMEOUT_MS);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // This rule is about a desktop keyboard; a phone's screen reader scrolls by gesture.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the current state in both themes, and checks each with axe unless `SKIP_AXE` is set. */
export async function captureState(page: Page, name: string) {
  await waitForQueries(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: `artifacts/screenshots/${page.viewportSize()!.width}/${name}-${colorScheme}.png`,
    });
    if (!process.env.SKIP_AXE) {
      expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
