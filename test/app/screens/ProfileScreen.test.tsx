import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { ApiError } from '../../../src/entities/apiError';
import { recordRequests } from '../../support/administration';
import { buildDeletionRequest } from '../../support/factories/administration';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { respondWithError } from '../../support/mockApi';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

const account = buildAccount();

function renderProfile(upserts = {}) {
  return renderApp({ account, upserts, link: 'profile' });
}

async function submitPasswordChange(currentPassword: string, newPassword: string) {
  await pressButton('Change password');
  await fireEvent.changeText(await screen.findByLabelText('Current password'), currentPassword);
  await fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressButton('Save password');
}

test('Admin appears when the role changes, without signing in again', async () => {
  const { server } = await renderProfile();
  await screen.findByText('Add photo');
  expect(screen.queryByRole('button', { name: 'Admin' })).toBeNull();

  server.publish({ upserts: { accounts: [{ ...account, role: 'admin' }] } });

  expect(await screen.findByRole('button', { name: 'Admin' })).toBeOnTheScreen();
});

test('the chosen appearance is stored', async () => {
  const { root } = await renderProfile();

  await pressButton(/^Appearance/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(root.preferences.store.getState().appearance).toBe('dark'));
});

test('actions that need a connection are disabled offline', async () => {
  const { device } = await renderProfile();

  device.setState({ isOnline: false });

  await screen.findByText('These need a connection.');
  for (const name of ['Change password', 'Download my data', 'Request data deletion']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('photo', () => {
  test('a failed save is retried with the same image', async () => {
    const bodies = recordRequests('put', '/profile/photo', () => respondWithError(503, 'unavailable'));
    await renderProfile();
    await pressButton(/Add photo/);
    await pressButton('Choose from library');

    await pressButton('Try again');

    await waitFor(() => expect(bodies).toEqual([{ imageId: expect.any(String) }, bodies[0]]));
  });

  test('an existing photo can be removed', async () => {
    const bodies = recordRequests('delete', '/profile/photo');
    const { server } = await renderProfile();
    server.publish({ upserts: { people: [buildPerson({ id: account.id, photoUrl: 'https://centre.example/1' })] } });

    await pressButton(/Change photo/);
    await pressButton('Remove photo');

    await waitFor(() => expect(bodies).toHaveLength(1));
  });
});

describe('change password', () => {
  test('a wrong current password shows its error and keeps the input', async () => {
    recordRequests('put', '/profile/password', () => respondWithError(422, 'wrong_password'));
    await renderProfile();

    await submitPasswordChange('wrong', 'a new long password');

    expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new long password');
  });

  test('a short password is not sent', async () => {
    const bodies = recordRequests('put', '/profile/password');
    await renderProfile();

    await submitPasswordChange('current', 'short');

    expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
    expect(bodies).toEqual([]);
  });
});

describe('download', () => {
  test('a failure is shown in the sheet', async () => {
    const { clients } = await renderProfile();
    jest.spyOn(clients.files, 'saveDownload').mockRejectedValue(new ApiError({ code: 'no_connection', status: null }));

    await pressButton('Download my data');
    await pressButton('Download');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('Cancel aborts a running download', async () => {
    const { clients } = await renderProfile();
    const saveDownload = jest.spyOn(clients.files, 'saveDownload').mockReturnValue(new Promise(() => {}));
    await pressButton('Download my data');
    await pressButton('Download');
    await screen.findByRole('button', { name: 'Download', busy: true });

    await pressButton('Cancel');

    expect(saveDownload.mock.lastCall?.[0].signal.aborted).toBe(true);
  });

  test('cancelling the system dialog does not claim a save', async () => {
    const { clients } = await renderProfile();
    jest.spyOn(clients.files, 'saveDownload').mockResolvedValue('cancelled');

    await pressButton('Download my data');
    await pressButton('Download');

    await waitFor(() => expect(screen.queryByText('Download your data?')).toBeNull());
    expect(screen.queryByText('Your data is saved')).toBeNull();
  });
});

describe('deletion request', () => {
  test('confirming locks the action and shows the date', async () => {
    recordRequests('post', '/deletion-requests', () => HttpResponse.json(buildDeletionRequest({ userId: account.id })));
    await renderProfile();

    await pressButton('Request data deletion');
    await pressButton('Request deletion');

    expect(await screen.findByText(/^Sent on 4 March/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request data deletion' })).toBeNull();
  });

  test('a rejection shows its reason and unlocks the action', async () => {
    const request = buildDeletionRequest({ userId: account.id, state: 'rejected', reason: 'Your exam is pending.' });

    await renderProfile({ deletionRequests: [request] });

    expect(await screen.findByText('Your exam is pending.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request data deletion' })).toBeEnabled();
  });

  test('a newer request replaces an earlier rejection', async () => {
    const rejected = buildDeletionRequest({ userId: account.id, state: 'rejected', reason: 'Your exam is pending.' });
    const open = buildDeletionRequest({ userId: account.id, requestedAt: '2026-05-06T09:00:00Z' });

    await renderProfile({ deletionRequests: [open, rejected] });

    expect(await screen.findByText(/^Sent on 6 May/)).toBeOnTheScreen();
    expect(screen.queryByText('Your exam is pending.')).toBeNull();
  });
});
