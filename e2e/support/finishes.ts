import { DISCIPLINE_LABELS } from '@core/training';
import type { Finish } from '@features/finishes/domain';
import type { Page } from '@playwright/test';

import { expectHeading, openTab, pressButton, selectOption } from './app';

export async function openStudy(page: Page, { discipline, title }: Finish) {
  await openTab(page, 'Finishes');
  await expectHeading(page, 'Finishes');
  await selectOption(page, DISCIPLINE_LABELS[discipline]);
  await pressButton(page, new RegExp(title));
  await expectHeading(page, title);
}

export async function toggleRound(page: Page, roundNumber: number) {
  await page.getByRole('checkbox', { name: `Round ${roundNumber}`, exact: true }).click();
}
