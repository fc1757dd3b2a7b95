import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { buildAppointment } from '../../support/factories/appointments';
import { buildNotification } from '../../support/factories/notifications';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { queueSettingsWrite } from '../../support/queueSettingsWrite';
import { renderApp } from '../../support/renderApp';
import type { PhoneOptions } from '../../support/testPhone';

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderSettings(options?: PhoneOptions) {
  const app = await renderApp({ link: 'notifications', ...options });
  await pressButton('Notification settings');
  return app;
}

describe('the list', () => {
  test('a tap opens the appointment and marks the notification as read', async () => {
    const notification = buildNotification({ link: 'appointments/cad' });
    const appointments = [buildAppointment({ id: 'cad', description: 'Bring your drawings' })];
    const { server } = await renderApp({ upserts: { notifications: [notification], appointments } });

    await pressButton('Notifications, 1 unread');
    await pressButton(/^Unread, Changed: Maths/);

    expect(await screen.findByText('Bring your drawings')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.requests).toContainEqual({ route: 'POST /notifications/read', body: { ids: [notification.id] } }),
    );
  });

  test('"Mark all as read" works offline', async () => {
    const { device } = await renderApp({ link: 'notifications', upserts: { notifications: [buildNotification()] } });
    device.setState({ isOnline: false });

    await pressButton('Mark all as read');

    expect(await screen.findByRole('button', { name: /^Changed: Maths/ })).toBeOnTheScreen();
  });

  test('a refused write is listed with its reason until it is discarded', async () => {
    const { session } = await renderApp({ link: 'notifications' });
    mockApi.use(http.put(`${apiUrl}/notification-settings`, () => respondWithError(403, 'forbidden')));
    await queueSettingsWrite(session);
    expect(await screen.findByText('No access')).toBeOnTheScreen();

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Not sent: Settings')).not.toBeOnTheScreen());
  });
});

describe('the settings', () => {
  test('a switch changes at once while offline and is saved after the reconnection', async () => {
    const { device, server } = await renderSettings();
    device.setState({ isOnline: false });

    await fireEvent.press(await screen.findByRole('switch', { name: 'Cancellations' }));
    expect(await screen.findByRole('switch', { name: 'Cancellations', checked: false })).toBeOnTheScreen();
    device.setState({ isOnline: true });

    const body = { disabledKinds: ['cancelled', 'removed'], emailEnabled: true };
    await waitFor(() => expect(server.requests).toEqual([{ route: 'PUT /notification-settings', body }]));
  });

  test('"Notifications off" clears on return from the system settings', async () => {
    const { device } = await renderSettings({ permissions: { notifications: 'blocked' } });
    expect(await screen.findByText('Notifications off')).toBeOnTheScreen();

    device.setState(({ permissions }) => ({ permissions: { ...permissions, notifications: 'granted' } }));

    await waitFor(() => expect(screen.queryByText('Notifications off')).not.toBeOnTheScreen());
  });

  test('a missing exact-alarm permission is explained', async () => {
    await renderSettings({ permissions: { exactAlarms: 'blocked' } });

    expect(await screen.findByText('Reminders may be late')).toBeOnTheScreen();
  });
});

test('the system prompt appears only after the explanation', async () => {
  const { device } = await renderApp({ permissions: { notifications: 'denied' } });
  expect(await screen.findByText('Never miss an appointment')).toBeOnTheScreen();
  expect(device.getState().permissions.notifications).toBe('denied');

  await pressButton('Continue');

  await waitFor(() => expect(device.getState().permissions.notifications).toBe('granted'));
});
