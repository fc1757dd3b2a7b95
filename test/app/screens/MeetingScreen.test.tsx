import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { BackHandler } from 'react-native';

import { buildAppointment } from '../../support/factories/appointments';
import { buildMeeting } from '../../support/factories/meetings';
import { buildAccount } from '../../support/factories/people';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import type { PhoneOptions } from '../../support/testPhone';

const account = buildAccount();
const appointment = buildAppointment({ organizerId: account.id });
const meeting = buildMeeting({ sourceId: appointment.id });

let requestBodies: unknown[];

beforeEach(() => {
  requestBodies = [];
  mockApi.use(
    http.post(`${apiUrl}/meetings`, async ({ request }) => {
      requestBodies.push(await request.json());
      return HttpResponse.json({ ...meeting, joinUrl: `${apiUrl}/rooms/1#token=${requestBodies.length}` });
    }),
  );
});

function openAppointment(options?: PhoneOptions) {
  const link = `appointments/${appointment.id}`;
  return renderApp({ account, upserts: { appointments: [appointment] }, link, ...options });
}

async function pressButton(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function startMeeting(options?: PhoneOptions) {
  const app = await openAppointment(options);
  await pressButton('Start meeting');
  return app;
}

async function emitFromRoom(eventName: 'load' | 'error' | 'event', ...data: unknown[]): Promise<void> {
  await fireEvent(await screen.findByTestId('room'), eventName, ...data);
}

async function expectRoomUrl(url: string): Promise<void> {
  await waitFor(() => expect(screen.getByTestId('room')).toHaveProp('url', expect.stringContaining(url)));
}

describe('the meeting button', () => {
  test('reads "Join meeting" once a meeting is running', async () => {
    const app = await openAppointment();

    app.server.publish({ upserts: { meetings: [meeting] } });

    expect(await screen.findByRole('button', { name: 'Join meeting' })).toBeEnabled();
  });

  test('returns to a call that another screen has covered', async () => {
    const app = await startMeeting();
    await emitFromRoom('load');
    await act(() => app.openLink(`skillyard://appointments/${appointment.id}`));

    await pressButton('Start meeting');

    await expectRoomUrl(`${apiUrl}/rooms/1#token=1`);
    expect(requestBodies).toHaveLength(1);
  });

  test('is disabled offline', async () => {
    const app = await openAppointment();

    await act(() => app.device.setState({ isOnline: false }));

    expect(await screen.findByRole('button', { name: 'Start meeting' })).toBeDisabled();
  });
});

describe('permissions', () => {
  test('are requested before the link', async () => {
    await startMeeting({ permissions: { camera: 'denied', microphone: 'denied' } });

    await expectRoomUrl(`${apiUrl}/rooms/1#token=1`);
    expect(requestBodies).toEqual([{ sourceType: 'appointment', sourceId: appointment.id, audioOnly: false }]);
  });

  test('a blocked microphone starts no meeting and offers no audio', async () => {
    await startMeeting({ permissions: { microphone: 'blocked' } });

    expect(await screen.findByText('Allow the microphone')).toBeVisible();
    expect(screen.queryByText('Join with audio only')).toBeNull();
    expect(requestBodies).toEqual([]);
  });

  test('"Open settings" opens them', async () => {
    const app = await startMeeting({ permissions: { microphone: 'blocked' } });
    const openSettings = jest.spyOn(app.clients.permissions, 'openSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a blocked camera offers to join with audio', async () => {
    await startMeeting({ permissions: { camera: 'blocked' } });

    await pressButton('Join with audio only');

    await waitFor(() => expect(requestBodies).toMatchObject([{ audioOnly: true }]));
  });

  test('the room opens on returning from the settings', async () => {
    const app = await startMeeting({ permissions: { camera: 'blocked' } });
    await screen.findByText('Allow the camera');

    await act(() => app.device.setState(({ permissions }) => ({ permissions: { ...permissions, camera: 'granted' } })));

    expect(await screen.findByTestId('room')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a refusal says why', async () => {
    mockApi.use(http.post(`${apiUrl}/meetings`, () => respondWithError(403, 'no_access')));

    await startMeeting();

    expect(await screen.findByText('No access')).toBeVisible();
  });

  test('a failed request can be retried', async () => {
    mockApi.use(http.post(`${apiUrl}/meetings`, () => HttpResponse.error(), { once: true }));
    await startMeeting();

    await pressButton('Try again');

    expect(await screen.findByTestId('room')).toBeOnTheScreen();
  });

  test('a page that fails to load is retried with a new link', async () => {
    await startMeeting();
    await emitFromRoom('error');

    await pressButton('Try again');

    await expectRoomUrl(`${apiUrl}/rooms/1#token=2`);
  });

  test('the page can ask for a new link', async () => {
    await startMeeting();

    await emitFromRoom('event', 'rejoin');

    await expectRoomUrl(`${apiUrl}/rooms/1#token=2`);
  });
});

describe('leaving', () => {
  async function enterRoom() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    addListener.mockClear();
    await startMeeting();
    await emitFromRoom('load');
    const handleBackPress = addListener.mock.calls[0]?.[1] as () => boolean;
    return { pressBack: () => act(handleBackPress) };
  }

  async function expectAppointmentScreen(): Promise<void> {
    await waitFor(() => expect(screen.queryByTestId('room')).toBeNull());
    expect(screen.getByRole('button', { name: 'Start meeting' })).toBeOnTheScreen();
  }

  test('from the page returns to the previous screen', async () => {
    await enterRoom();

    await emitFromRoom('event', 'leave');

    await expectAppointmentScreen();
  });

  test('with Android back can be declined', async () => {
    const { pressBack } = await enterRoom();

    await pressBack();
    await pressButton('Stay');

    await expectRoomUrl(`${apiUrl}/rooms/1#token=1`);
  });

  test('with Android back can be confirmed', async () => {
    const { pressBack } = await enterRoom();

    await pressBack();
    await pressButton('Leave');

    await expectAppointmentScreen();
  });

  test('with Android back needs no confirmation once the call is over', async () => {
    const { pressBack } = await enterRoom();
    await emitFromRoom('event', 'closed');

    await pressBack();

    await expectAppointmentScreen();
  });
});
