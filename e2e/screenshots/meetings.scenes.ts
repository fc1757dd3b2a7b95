import type { Page } from '@playwright/test';

import { captureScene } from '../support/captureScene';
import { expect } from '../support/fixtures';
import {
  createAppointmentSource,
  createSwitchableNetwork,
  joinWithoutPage,
  getRoom,
  getTile,
  requestJoinUrl,
  test,
} from '../support/meetings';
import type { Phone } from '../support/Phone';
import { apiUrl } from '../support/settings';
import { createUser } from '../support/users';

const CLASS_NAMES = [
  'Jonas Neumann',
  'Priya Sharma',
  'Maximiliane Featherstonehaugh-Cholmondeley von Hohenzollern',
  'Tariq Aziz',
  'Jonas Weber',
  'Mia Rossi',
];

function createParticipants(names: string[]) {
  return Promise.all(names.map((name) => createUser('participant', name)));
}

async function pressMeetingButton(phone: Phone): Promise<void> {
  await phone.page
    .getByRole('button', { name: /^(Start|Join) meeting$/ })
    .last()
    .click();
}

test('before the room', async ({ openPhone }) => {
  const trainer = await createUser('employee', 'Markus Olsen');
  const { sourceId } = await createAppointmentSource(trainer, []);
  const phone = await openPhone(trainer, { link: `appointments/${sourceId}` });

  await phone.setPermissions({ camera: 'blocked', microphone: 'blocked' });
  await pressMeetingButton(phone);
  await expect(phone.page.getByText('Allow the camera and microphone')).toBeVisible();
  await captureScene(phone, 'permissions-denied');

  await phone.setPermissions({ microphone: 'granted' });
  await expect(phone.page.getByText('Join with audio only')).toBeVisible();
  await captureScene(phone, 'camera-denied');

  await phone.page.route(`${apiUrl}/meetings`, (route) => route.abort());
  await phone.page.getByRole('button', { name: 'Join with audio only' }).click();
  await expect(phone.page.getByText('Could not join the meeting')).toBeVisible();
  await captureScene(phone, 'error');

  await phone.page.route(`${apiUrl}/meetings`, () => {});
  await phone.page.getByRole('button', { name: 'Try again' }).click();
  await captureScene(phone, 'joining');
});

test('a moderator in the room', async ({ openPhone, openRoomPage }) => {
  test.slow();
  const trainer = await createUser('employee', 'Markus Olsen');
  const participants = await createParticipants(['Alma Young', ...CLASS_NAMES]);
  const source = await createAppointmentSource(trainer, participants, 'Electronics 26');
  const phone = await openPhone(trainer, { link: `appointments/${source.sourceId}` });
  const room = getRoom(phone);

  const pages: Page[] = [];

  async function addParticipants(startIndex: number, endIndex: number) {
    for (const participant of participants.slice(startIndex, endIndex)) {
      pages.push(await openRoomPage(await requestJoinUrl(participant, source, { audioOnly: startIndex > 0 })));
      await expect(getTile(room, participant)).toBeVisible();
    }
    await expect(room.getByText('Connecting…')).toHaveCount(0, { timeout: 45_000 });
  }

  await pressMeetingButton(phone);
  await expect(room.getByText('You are the only one here')).toBeVisible();
  await captureScene(phone, 'room-alone');

  await addParticipants(0, 1);
  await captureScene(phone, 'room-two');

  await room.getByRole('button', { name: 'Turn camera off' }).click();
  await room.getByRole('button', { name: 'Mute', exact: true }).click();
  await pages[0]?.getByRole('button', { name: 'Turn camera off' }).click();
  await addParticipants(1, 3);
  await room.getByRole('button', { name: 'People' }).click();
  await room.getByRole('button', { name: 'Mute Priya Sharma' }).click();
  await room.getByRole('button', { name: 'Close' }).click();
  await captureScene(phone, 'room-four');

  const sockets = await Promise.all(participants.slice(3).map((participant) => joinWithoutPage(participant, source)));
  await expect(room.getByText('8 people')).toBeVisible();
  await captureScene(phone, 'room-eight');

  await room.getByRole('button', { name: 'People' }).click();
  await captureScene(phone, 'room-people');

  await room.getByRole('button', { name: 'Remove Tariq Aziz' }).click();
  await captureScene(phone, 'room-remove');

  await room.getByRole('button', { name: 'Remove', exact: true }).click();
  await room.getByRole('button', { name: 'Leave' }).click();
  await captureScene(phone, 'room-leave');

  await room.getByRole('button', { name: 'End for everyone' }).click();
  await expect(room.getByText('The meeting has ended')).toBeVisible();
  await captureScene(phone, 'room-ended');
  sockets.forEach((socket) => socket.disconnect());
});

test('an attendee in the room', async ({ openPhone, openRoomPage }) => {
  const trainer = await createUser('employee', 'Markus Olsen');
  const attendee = await createUser('participant', 'Alma Young');
  const title = 'Preparation for the final examination in electrical installation, measurement and workplace safety';
  const source = await createAppointmentSource(trainer, [attendee], title);
  const trainerPage = await openRoomPage(await requestJoinUrl(trainer, source, { audioOnly: true }));
  const phone = await openPhone(attendee, { link: `appointments/${source.sourceId}` });
  const room = getRoom(phone);
  const network = createSwitchableNetwork();
  await network.attach(phone.page);
  await phone.launch(undefined, { link: `appointments/${source.sourceId}` });
  await expect(phone.page.getByRole('button', { name: 'Join meeting' }).last()).toBeVisible();

  network.disconnect();
  await pressMeetingButton(phone);
  await expect(room.getByText('Joining the meeting…')).toBeVisible();
  await captureScene(phone, 'room-connecting');

  network.reconnect();
  await room
    .getByRole('button', { name: 'Cancel' })
    .or(room.getByRole('button', { name: /Go back|Leave/ }))
    .click();
  await pressMeetingButton(phone);
  await trainerPage.getByRole('button', { name: 'People' }).click();
  await trainerPage.getByRole('button', { name: 'Mute Alma Young' }).click();
  await expect(room.getByText('A moderator muted you')).toBeVisible();
  await captureScene(phone, 'room-muted');

  network.disconnect();
  await expect(room.getByText('Reconnecting…')).toBeVisible();
  await captureScene(phone, 'room-reconnecting');

  network.reconnect();
  await trainerPage.getByRole('button', { name: 'Remove Alma Young' }).click();
  await trainerPage.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(room.getByText('You were removed')).toBeVisible();
  await captureScene(phone, 'room-removed');
});

test('the room with 200% text', async ({ openPhone }) => {
  const trainer = await createUser('employee', 'Markus Olsen');
  const participants = await createParticipants(CLASS_NAMES.slice(0, 3));
  const source = await createAppointmentSource(trainer, participants, 'Electronics 26');
  const sockets = await Promise.all(participants.map((participant) => joinWithoutPage(participant, source)));
  const phone = await openPhone(trainer, { link: `appointments/${source.sourceId}` });
  const room = getRoom(phone);

  // The room takes the text size when it opens, so every variant of these scenes has large text.
  await phone.setFontScale(2);
  await pressMeetingButton(phone);
  await room.getByRole('button', { name: 'Turn camera off' }).click();
  await captureScene(phone, 'room-large-text');

  await room.getByRole('button', { name: 'People' }).click();
  await captureScene(phone, 'room-large-text-people');

  await room.getByRole('button', { name: 'Close' }).click();
  await room.getByRole('button', { name: 'Leave' }).click();
  await room.getByRole('button', { name: 'End for everyone' }).click();
  await expect(room.getByText('The meeting has ended')).toBeVisible();
  await captureScene(phone, 'room-large-text-ended');
  sockets.forEach((socket) => socket.disconnect());
});

test('leaving other than through the room', async ({ openPhone }) => {
  const trainer = await createUser('employee', 'Markus Olsen');
  const { sourceId } = await createAppointmentSource(trainer, []);
  const phone = await openPhone(trainer, { link: `appointments/${sourceId}` });
  await pressMeetingButton(phone);
  await getRoom(phone).getByRole('button', { name: 'Turn camera off' }).click();

  // Like Android back, a link to a tab removes the screen.
  await phone.openLink('profile');
  await expect(phone.page.getByText('Leave the meeting?')).toBeVisible();
  await captureScene(phone, 'back');
});

test('a full room', async ({ openPhone }) => {
  const trainer = await createUser('employee', 'Markus Olsen');
  const participants = await createParticipants(['Alma Young', 'Ben Carter', ...CLASS_NAMES]);
  const source = await createAppointmentSource(trainer, participants);
  const sockets = await Promise.all(participants.map((participant) => joinWithoutPage(participant, source)));
  const phone = await openPhone(trainer, { link: `appointments/${source.sourceId}` });

  await pressMeetingButton(phone);
  await expect(getRoom(phone).getByText('This meeting is full')).toBeVisible();
  await captureScene(phone, 'room-full');
  sockets.forEach((socket) => socket.disconnect());
});
