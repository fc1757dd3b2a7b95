import type { Route } from '@playwright/test';

import { getData } from '../support/api';
import { captureScene } from '../support/captureScene';
import { openMessageActions } from '../support/chat';
import { expect, test } from '../support/fixtures';
import {
  chooseGroupAction,
  createGroup,
  createGroupPost,
  openGroupsTab,
  removeGroupMember,
  writePost,
} from '../support/groups';
import { apiUrl } from '../support/settings';
import { createUser, signInSeededUser } from '../support/users';

test('list and detail of a participant', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('participant'));
  const { page } = phone;
  await openGroupsTab(phone);
  await expect(page.getByText('Repair café')).toBeVisible();
  await captureScene(phone, 'list');

  await page.getByRole('button', { name: /^Electronics 26/ }).click();
  await expect(page.getByText('Can we use a calculator?')).toBeVisible();
  await captureScene(phone, 'posts');

  await phone.goOffline();
  await writePost(phone, 'Is the formula sheet allowed too?');
  await captureScene(phone, 'posts-offline');
});

test('management by the owner', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('Michael Okafor'));
  const { page } = phone;
  await openGroupsTab(phone);
  await page.getByRole('button', { name: /^Electronics 26/ }).click();
  await page.getByRole('tab', { name: /^Members/ }).click();
  await captureScene(phone, 'members');

  await page.getByRole('button', { name: 'Remove members' }).click();
  await page.getByRole('checkbox', { name: /^Daniel Kovac/ }).click();
  await captureScene(phone, 'remove-members');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'More' }).click();
  await captureScene(phone, 'menu');
  await page.getByRole('button', { name: 'Hand over' }).click();
  await page.getByRole('dialog', { name: 'Hand over to' }).getByText('Tobias Brandt').click();
  await expect(page.getByText('Hand over to Tobias Brandt?')).toBeVisible();
  await captureScene(phone, 'hand-over');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseGroupAction(phone, 'Delete group');
  await expect(page.getByText('Delete Electronics 26?')).toBeVisible();
  await captureScene(phone, 'delete');
});

test('editing and leaving by another employee', async ({ openPhone }) => {
  const owner = await createUser('employee', 'Ingrid Solberg');
  const colleague = await createUser('employee', 'Pavel Marek');
  const groupId = await createGroup(owner, { description: 'First-year welders', members: [colleague] });
  await createGroupPost(owner, groupId, 'Bring your gloves tomorrow.');
  const phone = await openPhone(colleague, { link: `groups/${groupId}` });
  const { page } = phone;
  await chooseGroupAction(phone, 'Edit name and description');
  await expect(page.getByRole('heading', { name: 'Edit group' })).toBeVisible();
  await captureScene(phone, 'edit-group');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseGroupAction(phone, 'Leave group');
  await expect(page.getByText('Leave Welding 27?')).toBeVisible();
  await captureScene(phone, 'leave');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await openMessageActions(phone, 'Bring your gloves tomorrow.');
  await expect(page.getByRole('button', { name: 'Delete post' })).toBeVisible();
  await captureScene(phone, 'post-actions');
});

test('creation', async ({ openPhone }) => {
  const phone = await openPhone(await signInSeededUser('Michael Okafor'));
  const { page } = phone;
  await openGroupsTab(phone);
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByRole('button', { name: 'Add members' }).click();
  await page.getByRole('checkbox', { name: /^Repair café/ }).click();
  await captureScene(phone, 'add-members');

  await page.getByRole('button', { name: 'Add 5 people' }).click();
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScene(phone, 'new-group');
});

test('first load and its failure', async ({ openPhone }) => {
  const user = await createUser('participant', 'Noor Aziz');
  const phone = await openPhone();
  const syncRequest = new Promise<Route>((resolve) => void phone.page.route(`${apiUrl}/sync*`, resolve));
  await phone.launch(user);
  await openGroupsTab(phone);
  await captureScene(phone, 'list-loading');

  await phone.goOffline();
  await (await syncRequest).abort();
  await expect(phone.page.getByText('Your groups did not load')).toBeVisible();
  await captureScene(phone, 'list-error');
});

test('empty states and a running meeting', async ({ openPhone }) => {
  const owner = await createUser('employee', 'Nadia Ferreira');
  const phone = await openPhone(owner);
  await openGroupsTab(phone);
  await expect(phone.page.getByText('No groups yet')).toBeVisible();
  await captureScene(phone, 'list-empty');

  const sourceId = await createGroup(owner, { description: 'First-year welders' });
  await getData(owner.api.POST('/meetings', { body: { sourceType: 'group', sourceId } }));
  await expect(phone.page.getByText('Meeting in progress')).toBeVisible();
  await captureScene(phone, 'list-meeting');

  await phone.page.getByRole('button', { name: /^Welding 27/ }).click();
  await expect(phone.page.getByText('Ask a question or share a photo.')).toBeVisible();
  await captureScene(phone, 'posts-empty');
});

test('long content, a refused post and removal', async ({ openPhone }) => {
  const owner = await createUser('employee', 'Maximiliane Oluwaseun von Hohenberg-Wolkenstein-Rodenegg');
  const member = await createUser('participant', 'Samir Haddou');
  const groupId = await createGroup(owner, {
    name: 'Industrial mechanics and toolmakers, evening intake of 2027',
    description: 'Everyone who attends the evening course in the north workshop, and their trainers from the companies',
    members: [member],
  });
  await createGroupPost(owner, groupId, `The manual: https://example.org/${'turning-and-milling/'.repeat(4)}`);
  await createGroupPost(member, groupId, 'شكراً جزيلاً، سأقرأ الدليل هذا المساء.');
  const phone = await openPhone(member, { link: `groups/${groupId}` });
  await phone.page.route(`${apiUrl}/groups/*/posts`, (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_input', message: 'refused by the scene' } }),
  );
  await writePost(phone, 'Which chapter comes first?');
  await expect(phone.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScene(phone, 'long-content');

  await removeGroupMember(owner, groupId, member);
  await expect(phone.page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await captureScene(phone, 'no-access');
});
