import { expect } from '@playwright/test';
import moment from 'moment';

import type { DayKey } from '../../src/entities/dates';
import type { Phone } from './Phone';

/** Selects `day` in the Calendar's month view. `day` is in the shown year or a later one. */
export async function selectDay({ page }: Phone, day: DayKey): Promise<void> {
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Go to month' });
  const shownYear = Number(await sheet.getByText(/^\d{4}$/).textContent());
  for (let year = shownYear; year < moment(day).year(); year += 1) {
    await sheet.getByRole('button', { name: 'Next year' }).click();
  }
  await sheet.getByRole('button', { name: moment(day).format('MMMM YYYY') }).click();
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: new RegExp(`^${moment(day).format('dddd D MMMM')}`) }).click();
}
