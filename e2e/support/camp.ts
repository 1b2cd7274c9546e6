import type { Page } from '@playwright/test';

import { expectHeading, pressButton } from './app';
import { completeSession, startSession } from './session';

/** Runs the next session from the Camp tab to its end, and returns to the tab. */
export async function completeNextCampSession(page: Page) {
  await pressButton(page, /^Start session \d$/);
  await startSession(page);
  await completeSession(page);
  await pressButton(page, 'Done');
  await expectHeading(page, 'History');
  await pressButton(page, 'Back');
  await expectHeading(page, 'Camp');
}
