import { expect, test } from './support/fixtures';
import { chooseGroupAction, createGroup, getGroup, openGroupsTab } from './support/groups';
import { createUser } from './support/users';

async function createStaffGroup() {
  const owner = await createUser('employee', 'Michael Okafor');
  const colleague = await createUser('employee', 'Sara Lindqvist');
  const groupId = await createGroup(owner, { members: [colleague] });
  return { owner, colleague, groupId, link: `groups/${groupId}` };
}

test('an employee creates a group, and it appears on the phone of its member', async ({ openPhone }) => {
  const memberPhone = await openPhone(await createUser('participant', 'Renée Großmann'));
  await openGroupsTab(memberPhone);
  const phone = await openPhone(await createUser('employee', 'Michael Okafor'));
  const { page } = phone;

  await openGroupsTab(phone);
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Carpentry 27');
  await page.getByRole('button', { name: 'Add members' }).click();
  await page.getByRole('searchbox', { name: 'Search by name' }).fill('renee gross');
  await page.getByRole('checkbox', { name: /^Renée Großmann/ }).click();
  await page.getByRole('button', { name: 'Add 1 person' }).click();
  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Members 2' })).toBeVisible();
  await expect(memberPhone.page.getByRole('button', { name: /^Carpentry 27/ })).toBeVisible();
});

test('an employee who is not the owner renames the group', async ({ openPhone }) => {
  const { colleague, link } = await createStaffGroup();
  const phone = await openPhone(colleague, { link });

  await chooseGroupAction(phone, 'Edit name and description');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Welding 28');
  await phone.page.getByRole('button', { name: 'Save' }).click();

  await expect(phone.page.getByRole('heading', { name: 'Welding 28' })).toBeVisible();
});

test('a class of 30 is added with one choice', async ({ openPhone }) => {
  const { owner, link } = await createStaffGroup();
  const members = await Promise.all(
    Array.from({ length: 30 }, (_, index) => createUser('participant', `Trainee ${index}`)),
  );
  await createGroup(owner, { name: 'Intake 27', members });
  const { page } = await openPhone(owner, { link });

  await page.getByRole('tab', { name: 'Members 2' }).click();
  await page.getByRole('button', { name: 'Add members' }).click();
  await page.getByRole('checkbox', { name: /^Intake 27/ }).click();
  await page.getByRole('button', { name: 'Add 30 people' }).click();

  await expect(page.getByRole('tab', { name: 'Members 32' })).toBeVisible();
});

test('several members are removed at once', async ({ openPhone }) => {
  const owner = await createUser('employee', 'Michael Okafor');
  const members = [await createUser('participant', 'Amira Yilmaz'), await createUser('participant', 'Jonas Novak')];
  const { page } = await openPhone(owner, { link: `groups/${await createGroup(owner, { members })}` });

  await page.getByRole('tab', { name: 'Members 3' }).click();
  await page.getByRole('button', { name: 'Remove members' }).click();
  await page.getByRole('checkbox', { name: /^Amira Yilmaz/ }).click();
  await page.getByRole('checkbox', { name: /^Jonas Novak/ }).click();
  await page.getByRole('button', { name: 'Remove 2 people' }).click();

  await expect(page.getByRole('tab', { name: 'Members 1' })).toBeVisible();
});

test('the owner hands the group over', async ({ openPhone }) => {
  const { owner, colleague, groupId, link } = await createStaffGroup();
  const phone = await openPhone(owner, { link });

  await chooseGroupAction(phone, 'Hand over');
  await phone.page.getByRole('button', { name: /^Sara Lindqvist/ }).click();
  await phone.page.getByRole('button', { name: 'Hand over', exact: true }).click();

  await expect(phone.page.getByText('Sara Lindqvist now owns the group')).toBeVisible();
  expect((await getGroup(owner, groupId)).ownerId).toBe(colleague.id);
});

test('an employee leaves and returns to the list', async ({ openPhone }) => {
  const { colleague } = await createStaffGroup();
  const phone = await openPhone(colleague);
  await openGroupsTab(phone);
  await phone.page.getByRole('button', { name: /^Welding 27/ }).click();

  await chooseGroupAction(phone, 'Leave group');
  await phone.page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(phone.page.getByText('No groups yet')).toBeVisible();
});

test('deleting the group closes it on the phones of its members', async ({ openPhone }) => {
  const { owner, colleague, link } = await createStaffGroup();
  const colleaguePhone = await openPhone(colleague, { link });
  await expect(colleaguePhone.page.getByRole('heading', { name: 'Welding 27' })).toBeVisible();
  const phone = await openPhone(owner, { link });

  await chooseGroupAction(phone, 'Delete group');
  await phone.page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(phone.page.getByText('Group deleted')).toBeVisible();
  await expect(colleaguePhone.page.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test('a member opens a chat from the member list', async ({ openPhone }) => {
  const { colleague, link } = await createStaffGroup();
  const { page } = await openPhone(colleague, { link });

  await page.getByRole('tab', { name: 'Members 2' }).click();
  await page.getByRole('button', { name: /^Michael Okafor/ }).click();
  await page.getByRole('button', { name: 'Send a message' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
