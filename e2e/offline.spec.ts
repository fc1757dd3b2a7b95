import { getData } from './support/api';
import { getDayOfNextWeek, planAppointment } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import { listTriggerIds } from './support/notifications';
import { createUser } from './support/users';

async function createInvitedParticipant() {
  const organizer = await createUser('employee', 'Michael Okafor');
  const participant = await createUser('participant', 'Amira Yilmaz');
  const fields = { title: 'CAD practice', inviteeIds: [participant.id] };
  const appointment = await planAppointment(organizer, getDayOfNextWeek(1), '10:00-11:30', fields);
  return { participant, appointment };
}

test('an offline launch shows the cached calendar under the Offline banner', async ({ openPhone }) => {
  const { participant, appointment } = await createInvitedParticipant();
  const phone = await openPhone(participant);
  await expect.poll(() => listTriggerIds(phone)).toHaveLength(1);

  await phone.goOffline();
  await phone.launch(undefined, { link: `appointments/${appointment.id}` });

  await expect(phone.page.getByRole('heading', { name: 'CAD practice' })).toBeVisible();
  await expect(phone.page.getByText(/^Last updated \d\d:\d\d$/).last()).toBeVisible();
});

test('a response made offline survives a restart and is sent after the reconnection', async ({ openPhone }) => {
  const { participant, appointment } = await createInvitedParticipant();
  const phone = await openPhone(participant, { link: `appointments/${appointment.id}` });
  const acceptButton = phone.page.getByRole('button', { name: 'Accept', exact: true });
  await acceptButton.waitFor();
  await phone.goOffline();
  await acceptButton.click();
  await expect(phone.page.getByText('Pending').last()).toBeVisible();

  await phone.launch();
  await phone.goOnline();

  const getAppointment = () =>
    getData(participant.api.GET('/appointments/{id}', { params: { path: { id: appointment.id } } }));
  await expect.poll(getAppointment).toMatchObject({ invitations: [{ response: 'accepted' }] });
});

test('a user who was deactivated while offline is signed out at the next sync', async ({ openPhone }) => {
  const { participant } = await createInvitedParticipant();
  const admin = await createUser('admin', 'Sabine Krüger');
  const phone = await openPhone(participant);
  await expect.poll(() => listTriggerIds(phone)).toHaveLength(1);
  await phone.goOffline();

  await getData(
    admin.api.PATCH('/users/{user_id}', { params: { path: { user_id: participant.id } }, body: { active: false } }),
  );
  await phone.goOnline();

  await expect(phone.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listTriggerIds(phone)).toEqual([]);
});
