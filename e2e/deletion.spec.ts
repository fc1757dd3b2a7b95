import { pressSheetButton, readAppStorage } from './support/administration';
import { getData, listMails } from './support/api';
import { getBubble, sendMessages, startDirectChat } from './support/chat';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createUser, type TestUser } from './support/users';

async function requestDeletion(phone: Phone): Promise<void> {
  await phone.page.getByRole('button', { name: 'Request data deletion' }).click();
  await pressSheetButton(phone, 'Request deletion');
  await expect(phone.page.getByText('Data deletion requested')).toBeVisible();
}

async function eraseUser(user: TestUser): Promise<void> {
  const { api } = await createUser('admin', 'Ruth Eckert');
  const params = { path: { request_id: (await getData(user.api.POST('/deletion-requests'))).id } };
  await getData(api.PATCH('/deletion-requests/{request_id}', { params, body: { state: 'done' } }));
}

test('acceptance check 12: after a deletion the participant cannot sign in and their messages are gone', async ({
  openPhone,
}) => {
  const participant = await createUser('participant', 'Elke Vanish');
  const employee = await createUser('employee', 'Michael Okafor');
  const conversationId = await startDirectChat(participant, employee);
  await sendMessages(participant, conversationId, ['I am leaving the course']);
  await sendMessages(employee, conversationId, ['All the best']);
  const employeePhone = await openPhone(employee, { link: `conversations/${conversationId}` });
  await expect(getBubble(employeePhone, 'I am leaving the course')).toBeVisible();
  const adminPhone = await openPhone(await createUser('admin', 'Ruth Eckert'));
  const phone = await openPhone(participant, { link: 'profile' });

  await requestDeletion(phone);
  await expect(adminPhone.page.getByRole('tab', { name: /^Profile, \d+ new/ })).toBeVisible();
  await adminPhone.notificationBanners.filter({ hasText: 'New deletion request' }).first().click();
  await adminPhone.page.getByRole('button', { name: 'Mark as done for Elke Vanish' }).click();
  await pressSheetButton(adminPhone, 'Delete for good');

  await phone.page.getByLabel('E-mail').fill(participant.email);
  await phone.page.getByLabel('Password', { exact: true }).fill(participant.password);
  await phone.page.getByRole('button', { name: 'Sign in' }).click();
  await expect(phone.page.getByText('Wrong e-mail or password')).toBeVisible();
  await expect(getBubble(employeePhone, 'I am leaving the course')).toBeHidden();
  await expect(getBubble(employeePhone, 'All the best')).toBeVisible();
  await expect(getBubble(employeePhone, 'Deleted user')).toBeVisible();
  await expect
    .poll(() => listMails(participant.email))
    .toMatchObject([{ subject: 'Your Skillyard data has been deleted' }]);
});

test('deleting the sender of two unread messages clears the badge and the stored copies', async ({ openPhone }) => {
  const sender = await createUser('participant', 'Sven Sender');
  const recipient = await createUser('participant', 'Amira Yilmaz');
  await sendMessages(sender, await startDirectChat(sender, recipient), ['Unread one', 'Unread two']);
  const { page } = await openPhone(recipient);
  await expect(page.getByRole('tab', { name: 'Chat, 2 new' })).toBeVisible();
  await expect.poll(() => readAppStorage(page)).toContain('Unread two');

  await eraseUser(sender);

  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect.poll(() => readAppStorage(page)).not.toMatch(/Unread (one|two)|Sven Sender/);
});

test('a rejection shows its reason and unlocks the action', async ({ openPhone }) => {
  const phone = await openPhone(await createUser('participant', 'Rita Remain'), { link: 'profile' });
  await requestDeletion(phone);
  const adminPhone = await openPhone(await createUser('admin', 'Ruth Eckert'), {
    link: 'admin?section=deletionRequests',
  });

  await adminPhone.page.getByRole('button', { name: 'Reject the request of Rita Remain' }).click();
  await adminPhone.page.getByLabel('Reason').fill('Your exam is next week.');
  await pressSheetButton(adminPhone, 'Reject request');

  await expect(phone.page.getByText('Your exam is next week.')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Request data deletion' })).toBeEnabled();
});
