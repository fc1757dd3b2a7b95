import { http, HttpResponse } from 'msw';

import { MINUTE_MS } from '../../../src/entities/dates';
import { buildAppointment, buildInvitation, buildSeries } from '../../support/factories/appointments';
import { buildNotification } from '../../support/factories/notifications';
import { buildAccount } from '../../support/factories/people';
import { apiUrl, mockApi } from '../../support/mockApi';
import { connectSession, restartSession, type RunningApp, startSession } from '../../support/startSession';
import type { PhoneOptions } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const account = buildAccount();
const invitations = [buildInvitation(account.id)];
const series = buildSeries(['2099-01-06', '2099-01-13', '2099-01-20'], { invitations });
const invitation = buildNotification({
  kind: 'invitation',
  subjectId: 'occurrence-0',
  link: 'appointments/occurrence-0',
});

async function startNotifiedSession(options?: PhoneOptions) {
  const app = await startSession({ account, ...options });
  await app.session.updateNotifications();
  return app;
}

async function fetchInBackground(app: RunningApp, upserts: PhoneOptions['upserts']) {
  app.server.record({ upserts });
  await app.runBackgroundFetch();
  return app.notifications.getState();
}

test('a notification from the socket is displayed once, although the sync brings it too', async () => {
  const { session, server, notifications } = await startNotifiedSession();
  await connectSession(session);
  const notification = buildNotification();

  server.record({ upserts: { notifications: [notification] } });
  server.socket.emit('notification:new', notification);
  await waitUntil(() => expect(session.cache.store.getState().cursor).toBe('2'));
  await session.updateNotifications();

  expect(notifications.getState().history).toMatchObject([{ id: notification.key, title: notification.title }]);
});

test('a displayed notification is not displayed again after a restart', async () => {
  const app = await startNotifiedSession();
  await fetchInBackground(app, { notifications: [buildNotification()] });

  await (await restartSession(app)).session.updateNotifications();

  expect(app.notifications.getState().history).toHaveLength(1);
});

test('notifications from before the sign-in do not alert', async () => {
  const createdAt = new Date(Date.now() - MINUTE_MS).toISOString();

  const { notifications } = await startNotifiedSession({
    upserts: { notifications: [buildNotification({ createdAt })] },
  });

  expect(notifications.getState().history).toEqual([]);
});

describe("the server's reminder for an appointment without a trigger", () => {
  const startSeconds = Math.floor(Date.now() / 1000) + 600;
  const appointment = buildAppointment({ start: new Date(startSeconds * 1000).toISOString(), end: '2099-01-01T10:00' });
  const key = `reminder:${appointment.id}:${startSeconds}:15`;

  test('is displayed without any request to the server', async () => {
    const { session, server, clients, notifications } = await startNotifiedSession({
      upserts: { appointments: [appointment] },
    });
    await connectSession(session);
    await session.synchronize();
    const fetchSpy = jest.spyOn(clients.server, 'fetch');

    server.socket.emit('notification:new', buildNotification({ kind: 'reminder', key }));
    await waitUntil(() => expect(notifications.getState().history).toMatchObject([{ id: key }]));
    await session.updateNotifications();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('does not alert when it dates from before the sign-in', async () => {
    const reminder = buildNotification({
      kind: 'reminder',
      key,
      createdAt: new Date(Date.now() - MINUTE_MS).toISOString(),
    });

    const { notifications } = await startNotifiedSession({
      upserts: { appointments: [appointment], notifications: [reminder] },
    });

    expect(notifications.getState().history).toEqual([]);
  });
});

test('a kind that is switched off does not alert', async () => {
  const notificationSettings = { disabledKinds: ['changed' as const], emailEnabled: true };
  const app = await startNotifiedSession({ account: { ...account, notificationSettings } });

  expect((await fetchInBackground(app, { notifications: [buildNotification()] })).history).toEqual([]);
});

test('a notification that another device has read is withdrawn', async () => {
  const app = await startNotifiedSession();
  const notification = buildNotification();
  await fetchInBackground(app, { notifications: [notification] });

  const { displayed } = await fetchInBackground(app, {
    notifications: [{ ...notification, readAt: notification.createdAt }],
  });

  expect(displayed).toEqual([]);
});

test('receipt is acknowledged once', async () => {
  const app = await startNotifiedSession();
  const notification = buildNotification();

  await fetchInBackground(app, { notifications: [notification] });
  await app.runBackgroundFetch();

  expect(app.server.requests).toEqual([{ route: 'POST /notifications/acknowledge', body: { ids: [notification.id] } }]);
});

test('without the permission nothing is acknowledged, so that the e-mail goes out', async () => {
  const app = await startNotifiedSession({ permissions: { notifications: 'blocked' } });

  await fetchInBackground(app, { notifications: [buildNotification()] });

  expect(app.server.requests).toEqual([]);
});

test('a notice that the system rejected is displayed at the next update', async () => {
  const consoleSpy = jest.spyOn(console, 'warn').mockImplementation();
  const app = await startNotifiedSession();
  jest.spyOn(app.clients.pushGateway, 'displayNotice').mockRejectedValueOnce(new Error('rejected'));
  await fetchInBackground(app, { notifications: [buildNotification(), buildNotification()] });

  await app.runBackgroundFetch();

  expect(app.notifications.getState().history).toHaveLength(2);
  consoleSpy.mockRestore();
});

test('cancelling a series leaves no trigger after the sync', async () => {
  const app = await startNotifiedSession({ upserts: { appointments: series } });
  expect(app.notifications.getState().triggers).toHaveLength(3);

  const { triggers } = await fetchInBackground(app, {
    appointments: series.map((occurrence) => ({ ...occurrence, status: 'cancelled' })),
  });

  expect(triggers).toEqual([]);
});

test('200 appointments fill the window with the earliest reminders', async () => {
  const appointments = Array.from({ length: 200 }, (_, index) =>
    buildAppointment({
      id: `lesson-${index}`,
      start: `${2300 - index}-01-06T10:00`,
      end: `${2300 - index}-01-06T11:00`,
    }),
  );

  const { notifications } = await startNotifiedSession({ upserts: { appointments } });

  expect(notifications.getState().triggers.map(({ notice }) => notice.link)).toEqual(
    appointments
      .slice(-48)
      .reverse()
      .map(({ id }) => `appointments/${id}`),
  );
});

test('without the exact-alarm permission the triggers are inexact', async () => {
  const { notifications } = await startNotifiedSession({
    upserts: { appointments: series },
    permissions: { exactAlarms: 'blocked' },
  });

  expect(notifications.getState().triggers.map(({ isExact }) => isExact)).toEqual([false, false, false]);
});

describe('the notice of an invitation to a series', () => {
  async function pressInvitation(action: 'open' | 'decline', { appointments = series, isOnline = true } = {}) {
    const app = await startNotifiedSession();
    const responses: unknown[] = [];
    mockApi.use(
      http.post(`${apiUrl}/appointments/occurrence-0/response`, async ({ request }) => {
        responses.push(await request.json());
        return HttpResponse.json(appointments[0]);
      }),
    );
    const { displayed } = await fetchInBackground(app, { appointments, notifications: [invitation] });
    app.device.setState({ isOnline });
    await Promise.all(displayed.map((notice) => app.pressNotice({ notice, action })));
    return { ...app, responses };
  }

  test('opens its appointment on a tap', async () => {
    const { root } = await pressInvitation('open');

    expect(root.navigation.getState().pendingLink).toBe('appointments/occurrence-0');
  });

  test('declines every occurrence', async () => {
    const { responses } = await pressInvitation('decline');

    expect(responses).toEqual([{ response: 'declined', scope: 'following' }]);
  });

  test('overwrites no earlier answer', async () => {
    const accepted = buildAppointment({ ...series[2], invitations: [buildInvitation(account.id, 'accepted')] });

    const { responses } = await pressInvitation('decline', { appointments: [...series, accepted] });

    expect(responses).toEqual([{ response: 'declined', scope: 'single' }]);
  });

  test('removes the triggers when declined offline', async () => {
    const { notifications } = await pressInvitation('decline', { isOnline: false });

    expect(notifications.getState().triggers).toEqual([]);
  });
});
