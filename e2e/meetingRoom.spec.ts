import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getData } from './support/api';
import { expect } from './support/fixtures';
import {
  createAppointmentSource,
  createSwitchableNetwork,
  expectPlayingVideo,
  getTile,
  requestJoinUrl,
  test,
} from './support/meetings';
import { createUser } from './support/users';

async function createMeeting({ traineeName = 'Alma Young', audioOnly = true } = {}) {
  const trainer = await createUser('employee', 'Markus Olsen');
  const trainee = await createUser('participant', traineeName);
  const source = await createAppointmentSource(trainer, [trainee]);
  const trainerUrl = await requestJoinUrl(trainer, source, { audioOnly: true });
  const traineeUrl = await requestJoinUrl(trainee, source, { audioOnly });
  return { trainer, trainee, source, trainerUrl, traineeUrl };
}

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** Makes the page's peer connections available as `window.connections`. */
function recordConnections(page: Page) {
  return page.addInitScript(() => {
    const connections: RTCPeerConnection[] = [];
    const RecordingConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        connections.push(this);
      }
    };
    Object.assign(window, { connections, RTCPeerConnection: RecordingConnection });
  });
}

test('a camera that is turned on later reaches the others', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting();
  const [trainerPage, traineePage] = [await openRoomPage(trainerUrl), await openRoomPage(traineeUrl)];

  await pressButtons(traineePage, 'Turn camera on');

  await expectPlayingVideo(getTile(trainerPage, trainee));
});

test('video continues after switching the camera', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting({ audioOnly: false });
  const [trainerPage, traineePage] = [await openRoomPage(trainerUrl), await openRoomPage(traineeUrl)];
  await expectPlayingVideo(getTile(trainerPage, trainee));

  await pressButtons(traineePage, 'Switch camera');

  await expect(getTile(traineePage, trainee).locator('video')).toHaveAttribute('data-mirrored', 'false');
  await expectPlayingVideo(getTile(trainerPage, trainee));
});

test('sound reaches the others', async ({ openRoomPage }) => {
  const { trainerUrl, traineeUrl } = await createMeeting();
  const trainerPage = await openRoomPage(trainerUrl, recordConnections);
  await openRoomPage(traineeUrl);

  const getAudioEnergy = () =>
    trainerPage.evaluate<number>(`connections.at(-1)?.getStats().then((stats) =>
      [...stats.values()].find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio')?.totalAudioEnergy)`);
  await expect.poll(async () => (await getAudioEnergy()) ?? 0).toBeGreaterThan(0);
});

test('video resumes after the network has changed', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting({ audioOnly: false });
  const trainerPage = await openRoomPage(trainerUrl, recordConnections);
  const network = createSwitchableNetwork();
  const traineePage = await openRoomPage(traineeUrl, network.attach);
  await expectPlayingVideo(getTile(trainerPage, trainee));

  network.disconnect();
  await trainerPage.evaluate('connections.at(-1).close()');
  await expect(traineePage.getByText('Reconnecting…')).toBeVisible();
  network.reconnect();

  await expect
    .poll(() => trainerPage.evaluate('connections.at(-1).connectionState'), { timeout: 45_000 })
    .toBe('connected');
  await expectPlayingVideo(getTile(trainerPage, trainee));
});

test('a socket that has silently died is replaced', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting();
  const network = createSwitchableNetwork();
  const [trainerPage, traineePage] = [await openRoomPage(trainerUrl), await openRoomPage(traineeUrl, network.attach)];
  await expect(getTile(traineePage, trainee)).toBeVisible();

  network.stall();
  await pressButtons(traineePage, 'Mute');

  await expect(getTile(trainerPage, trainee).getByLabel('Muted')).toBeVisible({ timeout: 30_000 });
});

test('a moderator mutes an attendee', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting();
  const [trainerPage, traineePage] = [await openRoomPage(trainerUrl), await openRoomPage(traineeUrl)];

  await pressButtons(trainerPage, 'People', 'Mute Alma Young');

  await expect(traineePage.getByRole('button', { name: 'Unmute' })).toBeVisible();
  await expect(getTile(trainerPage, trainee).locator('audio')).toHaveJSProperty('muted', true);
});

test('a moderator removes an attendee', async ({ openRoomPage }) => {
  const { trainerUrl, traineeUrl } = await createMeeting();
  const [trainerPage, traineePage] = [await openRoomPage(trainerUrl), await openRoomPage(traineeUrl)];

  await pressButtons(trainerPage, 'People', 'Remove Alma Young', 'Remove');

  await expect(traineePage.getByText('You were removed')).toBeVisible();
  await expect(trainerPage.getByText('You are the only one here')).toBeVisible();
});

test('an attendee is offered no moderation', async ({ openRoomPage }) => {
  const { trainer, trainerUrl, traineeUrl } = await createMeeting();
  await openRoomPage(trainerUrl);
  const traineePage = await openRoomPage(traineeUrl);
  await expect(getTile(traineePage, trainer)).toBeVisible();

  await pressButtons(traineePage, 'People');

  await expect(traineePage.getByRole('dialog').getByRole('button')).toHaveAccessibleName('Close');
});

test('an attendee who leaves disappears for the others', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting();
  const [trainerPage, traineePage] = [await openRoomPage(trainerUrl), await openRoomPage(traineeUrl)];
  await expect(getTile(trainerPage, trainee)).toBeVisible();

  await pressButtons(traineePage, 'Leave');

  await expect(trainerPage.getByText('You are the only one here')).toBeVisible();
});

test('someone who is no longer invited is removed', async ({ openRoomPage }) => {
  const { trainer, trainee, source, traineeUrl } = await createMeeting();
  const traineePage = await openRoomPage(traineeUrl);
  await expect(getTile(traineePage, trainee)).toBeVisible();

  await getData(
    trainer.api.PATCH('/appointments/{id}', { params: { path: { id: source.sourceId } }, body: { inviteeIds: [] } }),
  );

  await expect(traineePage.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test('the link of another room is refused', async ({ openRoomPage }) => {
  const [meeting, otherMeeting] = [await createMeeting(), await createMeeting()];
  const url = Object.assign(new URL(meeting.traineeUrl), { hash: new URL(otherMeeting.traineeUrl).hash });

  const page = await openRoomPage(url.href);

  await expect(page.getByText('This link does not work')).toBeVisible();
});

test('the token leaves the address and is part of no request', async ({ openRoomPage }) => {
  const { trainee, traineeUrl } = await createMeeting();
  const requestedUrls: string[] = [];
  const page = await openRoomPage(traineeUrl, async (newPage) => {
    newPage.on('request', (request) => requestedUrls.push(request.url(), request.headers().referer ?? ''));
    newPage.on('websocket', (socket) => requestedUrls.push(socket.url()));
  });
  await expect(getTile(page, trainee)).toBeVisible();

  expect([page.url(), ...requestedUrls].filter((url) => url.includes('token'))).toEqual([]);
});

test('markup in a name stays text', async ({ openRoomPage }) => {
  const { trainerUrl, traineeUrl } = await createMeeting({ traineeName: '<b>Alma</b> Young' });
  const trainerPage = await openRoomPage(trainerUrl);
  await openRoomPage(traineeUrl);

  await expect(trainerPage.getByText('<b>Alma</b>', { exact: true })).toBeVisible();
});

test('the call and its sheet meet WCAG 2.2 AA', async ({ openRoomPage }) => {
  const { trainee, trainerUrl, traineeUrl } = await createMeeting();
  const page = await openRoomPage(trainerUrl, (newPage) => newPage.emulateMedia({ reducedMotion: 'reduce' }));
  await openRoomPage(traineeUrl);
  await expect(getTile(page, trainee)).toBeVisible();
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa']);

  expect((await axe.analyze()).violations).toEqual([]);
  await pressButtons(page, 'People');
  expect((await axe.analyze()).violations).toEqual([]);
});
