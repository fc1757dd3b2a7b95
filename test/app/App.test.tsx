import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Appointment } from '../../src/entities/appointments/appointment';
import { buildAppointment } from '../support/factories/appointments';
import { apiUrl, mockApi } from '../support/mockApi';
import { queueSettingsWrite } from '../support/queueSettingsWrite';
import { renderApp } from '../support/renderApp';

const appointment = buildAppointment({ id: 'cad', description: 'Bring your drawings' });

afterEach(() => jest.restoreAllMocks());

test('a deep link opens its screen in the running app', async () => {
  const { openLink } = await renderApp({ upserts: { appointments: [appointment] } });

  openLink('skillyard://appointments/cad');

  expect(await screen.findByText('Bring your drawings')).toBeOnTheScreen();
});

test('a deep link to the open screen adds no second copy of it', async () => {
  const { openLink, root } = await renderApp({ link: 'appointments/cad', upserts: { appointments: [appointment] } });
  await screen.findByText('Bring your drawings');

  openLink('skillyard://appointments/cad');
  await waitFor(() => expect(root.navigation.getState().pendingLink).toBeNull());

  expect(screen.getAllByText('Bring your drawings', { includeHiddenElements: true })).toHaveLength(1);
});

test.each(['unknown/path', 'groups/%E0%A4%A', ''])('the link "%s" does not break the app', async (link) => {
  const { openLink, root } = await renderApp();

  openLink(`skillyard://${link}`);
  await waitFor(() => expect(root.navigation.getState().pendingLink).toBeNull());

  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
});

test('a screen that could not load offline loads by itself after the reconnection', async () => {
  const url = `${apiUrl}/calendar/token.ics`;
  const { device } = await renderApp({ link: 'profile' });
  mockApi.use(http.get(`${apiUrl}/calendar-link`, () => HttpResponse.json({ url })));
  device.setState({ isOnline: false });
  await fireEvent.press(await screen.findByRole('button', { name: 'Calendar link' }));
  await screen.findByRole('button', { name: 'Try again' });

  device.setState({ isOnline: true });

  expect(await screen.findByText(url)).toBeOnTheScreen();
});

test('signing out warns about unsent writes', async () => {
  const { session, device } = await renderApp({ link: 'profile' });
  device.setState({ isOnline: false });
  await queueSettingsWrite(session);

  await fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(
    await screen.findByText('1 item has not been sent yet. It will be lost if you sign out now.'),
  ).toBeOnTheScreen();
});

test('"Try again" recovers from a rendering error that a damaged entity caused', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const { session } = await renderApp();
  const damagedAppointment = { ...appointment, end: '2099-01-01T10:00', invitations: null } as unknown as Appointment;
  await session.cache.putEntities('appointments', [damagedAppointment]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});
