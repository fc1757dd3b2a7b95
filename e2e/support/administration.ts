import type { Page } from '@playwright/test';

import type { Phone } from './Phone';

export async function chooseRosterFile({ page }: Phone, content: string | Buffer, name = 'intake.csv'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (CSV|another) file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Taps a button of the open sheet. `name` must match exactly unless it is a regular expression. */
export async function pressSheetButton({ page }: Phone, name: string | RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Opens the action sheet of a user from the Admin screen. */
export async function openUserActions({ page }: Phone, displayName: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Name or e-mail' }).fill(displayName);
  await page.getByRole('button', { name: `${displayName}, ` }).click();
}

export async function openAddUsersAction(phone: Phone, label: 'New user' | 'Import roster'): Promise<void> {
  await phone.page.getByRole('button', { name: 'Add users' }).click();
  await pressSheetButton(phone, new RegExp(`^${label}`));
}

/** Returns every value that the app has stored on the phone, as one text. */
export async function readAppStorage(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}
