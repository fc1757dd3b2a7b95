import {
  chooseRosterFile,
  openAddUsersAction,
  openUserActions,
  pressSheetButton,
  readAppStorage,
} from './support/administration';
import { listMails } from './support/api';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('a created user sets a password with the mailed code and is signed in', async ({ openPhone }) => {
  const email = 'ottilie.fenn@example.org';
  const adminPhone = await openPhone(await createUser('admin', 'Ruth Eckert'), { link: 'admin' });
  await openAddUsersAction(adminPhone, 'New user');
  await adminPhone.page.getByLabel('Name', { exact: true }).fill('Ottilie Fenn');
  await adminPhone.page.getByLabel('E-mail', { exact: true }).fill(email);
  await adminPhone.page.getByRole('radio', { name: /^Editor/ }).click();
  await adminPhone.page.getByRole('button', { name: 'Create' }).click();
  await adminPhone.page.getByRole('searchbox').fill('ottilie');
  await expect(adminPhone.page.getByRole('button', { name: `Ottilie Fenn, ${email}, Editor, Invited` })).toBeVisible();
  await expect.poll(() => listMails(email)).toHaveLength(1);
  const [mail] = await listMails(email);

  const { page } = await openPhone();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(mail?.body.match(/^[A-Z\d]{8}$/m)?.[0] ?? '');
  await page.getByLabel('New password').fill('my own password');
  await page.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('a roster saved by Excel is previewed, imported and not imported twice', async ({ openPhone }) => {
  const roster = Buffer.from(
    'Intake 2027;;\r\n\r\nNAME;E-Mail;Group\r\nJürgen Quast;j.quast@example.org;Welding 27\r\nIda Quast;no address;\r\n',
    'latin1',
  );
  const phone = await openPhone(await createUser('admin', 'Ruth Eckert'), { link: 'admin' });
  const { page } = phone;
  await openAddUsersAction(phone, 'Import roster');

  await chooseRosterFile(phone, roster);
  await expect(page.getByText('Row 5: This is not an e-mail address')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('searchbox').fill('quast');
  await expect(page.getByRole('button', { name: /Quast, / })).toHaveText([/Jürgen Quast/]);
  await openAddUsersAction(phone, 'Import roster');
  await chooseRosterFile(phone, roster);
  await expect(page.getByText('Nothing to import')).toBeVisible();
});

test('deactivation signs the phone out at once and clears its cache', async ({ openPhone }) => {
  const user = await createUser('participant', 'Dorian Leaver');
  const { page } = await openPhone(user, { link: 'profile' });
  const adminPhone = await openPhone(await createUser('admin', 'Cached Administrator'), { link: 'admin' });
  await expect.poll(() => readAppStorage(page)).toContain('Cached Administrator');

  await openUserActions(adminPhone, 'Dorian Leaver');
  await pressSheetButton(adminPhone, 'Deactivate');
  await expect(adminPhone.page.getByText('Deactivate Dorian Leaver?')).toBeVisible();
  await pressSheetButton(adminPhone, 'Deactivate');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => readAppStorage(page)).not.toContain('Cached Administrator');
});

test('a role change applies without signing in again', async ({ openPhone }) => {
  const { page } = await openPhone(await createUser('participant', 'Pavel Riser'), { link: 'profile' });
  const adminPhone = await openPhone(await createUser('admin', 'Ruth Eckert'), { link: 'admin' });

  await openUserActions(adminPhone, 'Pavel Riser');
  await pressSheetButton(adminPhone, /^Change role/);
  await adminPhone.page.getByRole('radio', { name: /^Administrator/ }).click();
  await pressSheetButton(adminPhone, 'Change role');

  await page.getByRole('button', { name: /^Admin(,|$)/ }).click();
  await expect(page.getByRole('searchbox', { name: 'Name or e-mail' })).toBeVisible();
});
