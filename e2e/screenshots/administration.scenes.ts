import type { Route } from '@playwright/test';

import { chooseRosterFile, openAddUsersAction, openUserActions, pressSheetButton } from '../support/administration';
import { captureScene } from '../support/captureScene';
import { expect, test } from '../support/fixtures';
import { apiUrl } from '../support/settings';
import { signInSeededUser } from '../support/users';

const ADMINISTRATORS_SCOPE_ID = '00000000-0000-0000-0000-000000000002';

const ROSTER = `Intake spring
Name;E-mail;Role;Group
Nora Weber;nora.weber@example.org;;Electronics 27
Samir Haddou;samir.haddou@example;;Electronics 27
Iris Lindner;iris.lindner@example.org;Employee;Electronics 27
Vera Kranz;vera.kranz@example.org;;Electronics 27
Tobias Brandt;tobias.brandt@example.org;Employee;Electronics 27
Amira Yilmaz;amira.yilmaz@example.org;;Electronics 26`;

test('users', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'), { link: 'admin' });
  const { page } = phone;
  await expect(page.getByText('amira.yilmaz@example.org')).toBeVisible();
  await captureScene(phone, 'users');

  await page.getByRole('button', { name: 'Dario Esposito, ' }).click();
  await captureScene(phone, 'user-actions');
  await pressSheetButton(phone, /^Change role/);
  await expect(page.getByRole('radio', { name: /^Editor/ })).toBeVisible();
  await captureScene(phone, 'role');
  await page.getByRole('radio', { name: /^Participant/ }).click();

  await page.getByRole('button', { name: 'Dario Esposito, ' }).click();
  await pressSheetButton(phone, /^Edit name and e-mail/);
  await expect(page.getByText('Edit user')).toBeVisible();
  await captureScene(phone, 'edit-user');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Daniel Kovac, ' }).click();
  await pressSheetButton(phone, 'Deactivate');
  await expect(page.getByText('Deactivate Daniel Kovac?')).toBeVisible();
  await captureScene(phone, 'deactivate');
  await pressSheetButton(phone, 'Keep active');

  await openUserActions(phone, 'Ruth Eckert');
  await pressSheetButton(phone, 'Deactivate');
  await expect(page.getByText('Deactivate your own account?')).toBeVisible();
  await page.route(`${apiUrl}/users/*`, (route) =>
    route.fulfill({ status: 409, json: { code: 'last_administrator' } }),
  );
  await pressSheetButton(phone, 'Deactivate');
  await expect(page.getByText('The centre needs one active administrator')).toBeVisible();
  await captureScene(phone, 'last-administrator');
  await pressSheetButton(phone, 'Keep active');

  await page.getByText('Any status').click();
  await page.getByRole('radio', { name: /^Deactivated/ }).click();
  await expect(page.getByText('Nobody found')).toBeVisible();
  await captureScene(phone, 'users-no-match');
});

test('loading, failure and no access', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'));
  const heldRoutes: Route[] = [];
  await phone.page.route(`${apiUrl}/users`, (route) => void heldRoutes.push(route));
  await phone.openLink('admin');
  await expect(phone.page.getByRole('searchbox')).toBeVisible();
  await captureScene(phone, 'users-loading');
  await phone.goOffline();
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(phone.page.getByText('Could not load the users')).toBeVisible();
  await captureScene(phone, 'users-failed');

  const otherPhone = await openPhone(await signInSeededUser('participant'), { link: 'admin' });
  await expect(otherPhone.page.getByText('No access')).toBeVisible();
  await captureScene(otherPhone, 'no-access');
});

test('new user', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'), { link: 'admin' });
  const { page } = phone;
  await openAddUsersAction(phone, 'New user');
  await page.getByLabel('Name', { exact: true }).fill('Amira Yilmaz');
  await page.getByLabel('E-mail', { exact: true }).fill('amira.yilmaz@example.org');
  await captureScene(phone, 'new-user');
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByText('Another account already has')).toBeVisible();
  await captureScene(phone, 'new-user-duplicate');
});

test('roster import', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'), { link: 'admin' });
  const { page } = phone;
  await openAddUsersAction(phone, 'Import roster');
  await expect(page.getByText('Save your spreadsheet')).toBeVisible();
  await captureScene(phone, 'import-guide');

  await chooseRosterFile(phone, 'name,email\n"Nora Weber,nora.weber@example.org');
  await expect(page.getByText('Could not read intake.csv')).toBeVisible();
  await captureScene(phone, 'import-refused');

  await chooseRosterFile(phone, ROSTER);
  await expect(page.getByText('Check before importing')).toBeVisible();
  await captureScene(phone, 'import-preview');

  // The dry run's report stands in for the import, because the other scenes share the seeded centre.
  await page.route(`${apiUrl}/users/import?dryRun=false`, (route) =>
    route.continue({ url: `${apiUrl}/users/import?dryRun=true` }),
  );
  await page.getByRole('button', { name: 'Import 4 rows' }).click();
  await expect(page.getByText('Roster imported')).toBeVisible();
  await captureScene(phone, 'import-done');
});

test('deletion queue', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'), { link: 'admin?section=deletionRequests' });
  const { page } = phone;
  await expect(page.getByText('marek.horak@example.org')).toBeVisible();
  await captureScene(phone, 'deletion-queue');

  await page.getByRole('button', { name: 'Mark as done for Marek Horák' }).click();
  await captureScene(phone, 'deletion-done');
  await pressSheetButton(phone, 'Cancel');

  await page.getByRole('button', { name: 'Reject the request of Marek Horák' }).click();
  await page.getByLabel('Reason').fill('Your final exam is on 26 February. Please ask again after it.');
  await captureScene(phone, 'deletion-reject');
  await pressSheetButton(phone, 'Cancel');

  await phone.goOffline();
  await expect(page.getByText('Handling a request needs a connection.')).toBeVisible();
  await captureScene(phone, 'deletion-queue-offline');
});

test('empty deletion queue', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('admin'));
  await phone.page.route(`${apiUrl}/sync*`, async (route) => {
    const page = await (await route.fetch({ url: `${apiUrl}/sync` })).json();
    await route.fulfill({
      json: { ...page, resetScopeIds: [ADMINISTRATORS_SCOPE_ID], upserts: { ...page.upserts, deletionRequests: [] } },
    });
  });
  await phone.launch();
  await phone.openLink('admin?section=deletionRequests');
  await expect(phone.page.getByText('No deletion requests')).toBeVisible();
  await captureScene(phone, 'deletion-queue-empty');
});
