import type { Page } from '@playwright/test';

import { getData } from './support/api';
import { expect } from './support/fixtures';
import { createAppointmentSource, expectPlayingVideo, getRoom, getTile, test } from './support/meetings';
import { createUser } from './support/users';

async function createGroupOfTwo() {
  const trainer = await createUser('employee', 'Markus Olsen');
  const trainee = await createUser('participant', 'Alma Young');
  const group = await getData(
    trainer.api.POST('/groups', { body: { name: 'Electronics 26', memberIds: [trainee.id] } }),
  );
  return { trainer, trainee, groupId: group.id, link: `groups/${group.id}` };
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('two members of a group land in the same room and see each other', async ({ openPhone }) => {
  const { trainer, trainee, link } = await createGroupOfTwo();
  const trainerPhone = await openPhone(trainer, { link });
  const traineePhone = await openPhone(trainee, { link });
  await expect(getButton(traineePhone.page, 'Start meeting')).toBeVisible();

  await getButton(trainerPhone.page, 'Start meeting').click();
  await getButton(traineePhone.page, 'Join meeting').click();

  await expectPlayingVideo(getTile(getRoom(trainerPhone), trainee));
  await expectPlayingVideo(getTile(getRoom(traineePhone), trainer));
});

test('the other members are notified once when a meeting starts', async ({ openPhone }) => {
  const { trainer, trainee, link } = await createGroupOfTwo();
  const traineePhone = await openPhone(trainee);
  const trainerPhone = await openPhone(trainer, { link });

  await getButton(trainerPhone.page, 'Start meeting').click();

  await expect(traineePhone.notificationBanners).toContainText(['Meeting started: Electronics 26']);
  expect(await traineePhone.listNotifications()).toHaveLength(1);
});

test('someone who is not a member gets no link', async () => {
  const { groupId } = await createGroupOfTwo();
  const stranger = await createUser('admin', 'Rita Evans');

  const { error } = await stranger.api.POST('/meetings', { body: { sourceType: 'group', sourceId: groupId } });

  expect(error?.code).toBe('no_access');
});

test('ending a meeting returns to its appointment, which offers a new one', async ({ openPhone }) => {
  const trainer = await createUser('employee', 'Markus Olsen');
  const { sourceId } = await createAppointmentSource(trainer, []);
  const phone = await openPhone(trainer, { link: `appointments/${sourceId}` });
  await getButton(phone.page, 'Start meeting').click();

  await getRoom(phone).getByRole('button', { name: 'Leave' }).click();
  await getRoom(phone).getByRole('button', { name: 'End for everyone' }).click();
  await getRoom(phone).getByRole('button', { name: 'Go back' }).click();

  await expect(phone.page.getByRole('heading', { name: 'Progress review' })).toBeVisible();
  await expect(getButton(phone.page, 'Start meeting')).toBeVisible();
});

test('a member without camera permission joins with audio', async ({ openPhone }) => {
  const { trainee, link } = await createGroupOfTwo();
  const phone = await openPhone(trainee, { link });
  await phone.setPermissions({ camera: 'blocked' });

  await getButton(phone.page, 'Start meeting').click();
  await getButton(phone.page, 'Join with audio only').click();

  await expect(getRoom(phone).getByRole('button', { name: 'Turn camera on' })).toBeVisible();
  await expect(getRoom(phone).getByRole('button', { name: 'Mute', exact: true })).toBeVisible();
});
