import { expect, test } from './support/fixtures';
import {
  chooseGroupAction,
  createGroup,
  createGroupPost,
  listGroupPosts,
  openGroupsTab,
  removeGroupMember,
  writePost,
} from './support/groups';
import { attachImages, createImageFile } from './support/images';
import { createUser } from './support/users';

async function createClass() {
  const owner = await createUser('employee', 'Michael Okafor');
  const member = await createUser('participant', 'Amira Yilmaz');
  const groupId = await createGroup(owner, { members: [member] });
  return { owner, member, groupId, link: `groups/${groupId}` };
}

for (const role of ['participant', 'admin'] as const) {
  test(`acceptance check 11: a non-member with role ${role} gets "No access" by link`, async ({ openPhone }) => {
    const { link } = await createClass();

    const { page } = await openPhone(await createUser(role, 'Elif Kaya'), { link });

    await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
    await expect(page.getByText('Welding 27')).toHaveCount(0);
  });
}

test('removal closes the open screen and purges the stored copy', async ({ openPhone }) => {
  const { owner, member, groupId, link } = await createClass();
  await createGroupPost(owner, groupId, 'The workshop code is 4711');
  const phone = await openPhone(member, { link });
  await expect(phone.page.getByText('The workshop code is 4711')).toBeVisible();

  await removeGroupMember(owner, groupId, member);

  await expect(phone.page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await phone.goOffline();
  await phone.launch();
  await openGroupsTab(phone);
  await expect(phone.page.getByText('No groups yet')).toBeVisible();
});

test('a post written offline is pending, survives a restart and is delivered once', async ({ openPhone }) => {
  const { owner, member, groupId, link } = await createClass();
  const phone = await openPhone(member, { link });
  await expect(phone.page.getByText('Ask a question or share a photo.')).toBeVisible();
  await phone.goOffline();

  await writePost(phone, 'My bus is late');
  await expect(phone.page.getByText('Pending')).toBeVisible();
  await phone.launch(undefined, { link });
  await expect(phone.page.getByText('Pending')).toBeVisible();
  await phone.goOnline();

  await expect(phone.page.getByText('Pending')).toHaveCount(0);
  expect(await listGroupPosts(owner, groupId)).toMatchObject([{ text: 'My bus is late' }]);
});

test('a post queued before a removal is listed as not sent', async ({ openPhone }) => {
  const { owner, member, groupId, link } = await createClass();
  const phone = await openPhone(member, { link });
  await expect(phone.page.getByText('Ask a question or share a photo.')).toBeVisible();
  await phone.goOffline();
  await writePost(phone, 'My bus is late');
  await removeGroupMember(owner, groupId, member);

  await phone.goOnline();

  await phone.page.getByRole('button', { name: 'Go back' }).click();
  await phone.page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(phone.page.getByRole('alert').filter({ hasText: 'My bus is late' })).toContainText('No access');
});

test('a HEIC photo reaches the open screen of another member as JPEG', async ({ openPhone }) => {
  const { owner, member, groupId, link } = await createClass();
  const ownerPhone = await openPhone(owner, { link });
  const memberPhone = await openPhone(member, { link });

  await attachImages(memberPhone, 'Add photo', [createImageFile('HEIF')]);
  await writePost(memberPhone, 'My first seam');

  const image = ownerPhone.page.getByRole('button', { name: 'Image', exact: true }).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  expect(await listGroupPosts(owner, groupId)).toMatchObject([{ images: [{ mime: 'image/jpeg' }] }]);
});

test('a new post notifies, and reading it on one phone clears the other', async ({ openPhone }) => {
  const { owner, member, groupId, link } = await createClass();
  const phone = await openPhone(member);
  await openGroupsTab(phone);
  await expect(phone.page.getByText('No posts yet')).toBeVisible();

  await createGroupPost(owner, groupId, 'Bring your gloves');
  await expect(phone.notificationBanners).toContainText('Michael Okafor: Bring your gloves');
  await expect(phone.page.getByRole('tab', { name: 'Groups, 1 new' })).toBeVisible();
  await openPhone(member, { link });

  await expect(phone.page.getByRole('tab', { name: 'Groups', exact: true })).toBeVisible();
});

test('a muted group counts its unread posts and does not notify', async ({ openPhone }) => {
  const { owner, member, groupId, link } = await createClass();
  const phone = await openPhone(member, { link });
  await chooseGroupAction(phone, 'Mute');
  await expect(phone.page.getByRole('img', { name: 'Muted' })).toBeVisible();
  await phone.page.getByRole('button', { name: 'Back' }).click();
  await openGroupsTab(phone);

  await createGroupPost(owner, groupId, 'Bring your gloves');

  await expect(phone.page.getByRole('button', { name: /^Welding 27, 1 unread.*Muted$/ })).toBeVisible();
  expect(await phone.listNotifications()).toEqual([]);
});

test('scrolling up pages the history in, back to the first post', async ({ openPhone }) => {
  const { member, groupId, link } = await createClass();
  for (let number = 1; number <= 70; number++) await createGroupPost(member, groupId, `Note ${number}`);
  const { page } = await openPhone(member, { link });
  await page.getByText('Note 70', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});
