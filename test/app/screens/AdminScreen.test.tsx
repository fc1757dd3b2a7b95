import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { recordRequests, renderAdmin } from '../../support/administration';
import { buildDeletionRequest, buildManagedUser } from '../../support/factories/administration';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

const daniel = buildManagedUser();

test('another role sees "No access"', async () => {
  await renderApp({ account: buildAccount({ role: 'editor' }), link: 'admin' });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

test("a notification's link switches an open screen to the deletion requests", async () => {
  const app = await renderAdmin([daniel]);
  await screen.findByText('1 user');

  await act(() => app.openLink('skillyard://admin?section=deletionRequests'));

  expect(await screen.findByText('No deletion requests')).toBeOnTheScreen();
});

describe('users', () => {
  test('a failed load can be repeated', async () => {
    mockApi.use(http.get(`${apiUrl}/users`, () => respondWithError(503, 'unavailable')));
    await renderApp({ account: buildAccount({ role: 'admin' }), link: 'admin' });
    await screen.findByText('Could not load the users');
    mockApi.use(http.get(`${apiUrl}/users`, () => HttpResponse.json([daniel])));

    await pressButton('Try again');

    expect(await screen.findByText('Daniel Kovac')).toBeOnTheScreen();
  });

  test("another administrator's change appears by itself", async () => {
    const users = [daniel];
    const { server } = await renderAdmin(users);
    await screen.findByText('1 user');

    users.push(buildManagedUser({ displayName: 'Nora Weber' }));
    server.publish({ upserts: { people: [buildPerson({ displayName: 'Nora Weber' })] } });

    expect(await screen.findByText('2 users')).toBeOnTheScreen();
  });

  test('deactivating asks first and then updates the row', async () => {
    const bodies = recordRequests('patch', `/users/${daniel.id}`, () =>
      HttpResponse.json({ ...daniel, active: false }),
    );
    await renderAdmin([daniel]);
    await pressButton(/^Daniel Kovac/);
    await pressButton('Deactivate');
    await screen.findByText('Deactivate Daniel Kovac?');
    expect(bodies).toEqual([]);

    await pressButton('Deactivate');

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
    expect(bodies).toEqual([{ active: false }]);
  });

  test('demoting the last administrator shows the refusal', async () => {
    recordRequests('patch', `/users/${daniel.id}`, () => respondWithError(409, 'last_administrator'));
    await renderAdmin([{ ...daniel, role: 'admin' }]);
    await pressButton(/^Daniel Kovac/);
    await pressButton(/^Change role/);
    await fireEvent.press(await screen.findByRole('radio', { name: /^Participant/ }));

    await pressButton('Change role');

    expect(await screen.findByText(/needs one active administrator/)).toBeOnTheScreen();
  });

  test('an invitation can be resent', async () => {
    const bodies = recordRequests('post', `/users/${daniel.id}/invitation`);
    await renderAdmin([{ ...daniel, hasPassword: false }]);
    await pressButton(/^Daniel Kovac/);
    await pressButton(/^Resend invitation/);

    await pressButton('Resend');

    await waitFor(() => expect(bodies).toHaveLength(1));
  });

  test('an edited name shows in the list', async () => {
    recordRequests('patch', `/users/${daniel.id}`, () => HttpResponse.json({ ...daniel, displayName: 'Daniel Lang' }));
    await renderAdmin([daniel]);
    await pressButton(/^Daniel Kovac/);
    await pressButton(/^Edit name and e-mail/);

    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Daniel Lang');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Daniel Lang/ })).toBeOnTheScreen();
  });

  test('a duplicate address is named and the form keeps its input', async () => {
    recordRequests('post', '/users', () => respondWithError(409, 'email_taken'));
    await renderAdmin([daniel]);
    await pressButton('Add users');
    await pressButton(/^New user/);
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Nora Weber');
    await fireEvent.changeText(screen.getByLabelText('E-mail'), daniel.email);

    await pressButton('Create');

    expect(await screen.findByText('Another account already has this e-mail address')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Weber');
  });
});

describe('deletion requests', () => {
  const marek = buildPerson({ displayName: 'Marek Horák' });
  const hannah = buildPerson({ displayName: 'Hannah Vogel' });
  const newerRequest = buildDeletionRequest({ userId: hannah.id, requestedAt: '2026-03-05T09:00:00Z' });
  const olderRequest = buildDeletionRequest({ userId: marek.id, requestedAt: '2026-03-04T09:00:00Z' });

  function renderQueue() {
    const upserts = { people: [marek, hannah], deletionRequests: [newerRequest, olderRequest] };
    return renderAdmin([], { upserts, link: 'admin?section=deletionRequests' });
  }

  test('the queue is oldest first', async () => {
    await renderQueue();

    const [first, second] = await screen.findAllByText(/^(Marek Horák|Hannah Vogel)$/);

    expect(first).toHaveTextContent('Marek Horák');
    expect(second).toHaveTextContent('Hannah Vogel');
  });

  test('a rejection needs a reason', async () => {
    await renderQueue();

    await pressButton('Reject the request of Marek Horák');

    expect(await screen.findByRole('button', { name: 'Reject request' })).toBeDisabled();
  });

  test("a typed reason is not offered for another person's request", async () => {
    await renderQueue();
    await pressButton('Reject the request of Marek Horák');
    await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Your exam is pending.');
    await pressButton('Cancel');

    await pressButton('Reject the request of Hannah Vogel');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
  });

  test('a request that someone else has handled says so', async () => {
    const path = `/deletion-requests/${olderRequest.id}`;
    recordRequests('patch', path, () => respondWithError(409, 'deletion_already_decided'));
    await renderQueue();

    await pressButton('Mark as done for Marek Horák');
    await pressButton('Delete for good');

    expect(await screen.findByText('Another administrator has already handled this request')).toBeOnTheScreen();
  });
});
