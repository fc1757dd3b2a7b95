import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Appointment } from '../../../src/entities/appointments/appointment';
import type { Upserts } from '../../../src/entities/collections';
import { buildAppointment, buildHistoryEntry, buildInvitation } from '../../support/factories/appointments';
import { buildNotification } from '../../support/factories/notifications';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { freezeDate } from '../../support/freezeDate';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

const account = buildAccount();
const organizer = buildPerson({ displayName: 'Tobias Brandt' });
const invitation = buildAppointment({ organizerId: organizer.id, invitations: [buildInvitation(account.id)] });
const responseUrl = `${apiUrl}/appointments/${invitation.id}/response`;

function renderDetail(overrides: Partial<Appointment> = {}, upserts: Upserts = {}) {
  freezeDate('2027-01-12T09:41');
  const appointments = [{ ...invitation, ...overrides }, ...(upserts.appointments ?? [])];
  return renderApp({
    account,
    link: `appointments/${invitation.id}`,
    upserts: { ...upserts, people: [organizer], appointments },
  });
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('the totals count each response', async () => {
  await renderDetail({
    invitations: [
      buildInvitation(account.id),
      buildInvitation('jonas', 'accepted'),
      buildInvitation('priya', 'accepted'),
    ],
  });

  expect(screen.getByText('2 accepted · 1 pending')).toBeOnTheScreen();
});

test('all of 200 invitees are reachable', async () => {
  await renderDetail({
    invitations: Array.from({ length: 200 }, (_, index) => buildInvitation(`user-${index}`, 'accepted')),
  });

  await pressButton('Show all 200');

  expect(screen.getAllByText('Accepted')).toHaveLength(200);
});

test('the banner shows the old and the new place', async () => {
  await renderDetail({ status: 'changed', location: 'Lab 3', history: [buildHistoryEntry({ location: 'Lab 3' })] });

  expect(screen.getByText('Changed today at 08:12')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^The place changed/)).toHaveTextContent('Room B 114 → Lab 3');
});

test('an invitee sees their own clash', async () => {
  await renderDetail(
    {},
    { appointments: [buildAppointment({ title: 'Counselling', start: '2027-01-12T11:00', end: '2027-01-12T12:00' })] },
  );

  expect(screen.getByText('Counselling, 11:00 – 12:00')).toBeOnTheScreen();
});

test('an invitee cannot edit, cancel or duplicate', async () => {
  await renderDetail();

  expect(screen.queryAllByRole('button', { name: /^(Edit|Cancel appointment|Duplicate)$/ })).toEqual([]);
});

test('an organiser who is no longer an employee can cancel but not edit', async () => {
  await renderDetail({ organizerId: account.id, invitations: [] });

  expect(screen.getByRole('button', { name: 'Cancel appointment' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a cancelled appointment offers no response and no meeting', async () => {
  await renderDetail({ status: 'cancelled' });

  expect(screen.queryAllByRole('button', { name: /^(Accept|Decline|Start meeting)$/ })).toEqual([]);
});

test('a past appointment offers no response', async () => {
  await renderDetail({ start: '2027-01-11T10:00', end: '2027-01-11T11:00' });

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a refused response can be sent again', async () => {
  await renderDetail();
  mockApi.use(http.post(responseUrl, () => respondWithError(403, 'forbidden')));
  await pressButton('Accept');
  await screen.findByText('Reply not sent: CAD practice');

  mockApi.use(
    http.post(responseUrl, () =>
      HttpResponse.json({ ...invitation, invitations: [buildInvitation(account.id, 'accepted')] }),
    ),
  );
  await pressButton('Try again');

  expect(await screen.findByText('1 accepted')).toBeOnTheScreen();
});

test('discarding a refused response leaves the invitation unanswered', async () => {
  await renderDetail();
  mockApi.use(http.post(responseUrl, () => respondWithError(403, 'forbidden')));
  await pressButton('Accept');

  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByText('Reply not sent: CAD practice')).toBeNull());
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
});

test('opening marks only this appointment’s notifications as read', async () => {
  const ownNotification = buildNotification({ subjectId: invitation.id });

  const { server } = await renderDetail(
    {},
    { notifications: [ownNotification, buildNotification({ subjectId: 'other' })] },
  );

  await waitFor(() =>
    expect(server.requests).toContainEqual({ route: 'POST /notifications/read', body: { ids: [ownNotification.id] } }),
  );
});

test('an appointment that is removed while open becomes unavailable', async () => {
  const { server } = await renderDetail();

  server.publish({ resetScopeIds: [invitation.scopeId] });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

test('an unknown appointment is not called removed while offline', async () => {
  const app = await renderDetail();
  app.device.setState({ isOnline: false });

  app.openLink('skillyard://appointments/unknown');

  expect(await screen.findByText('This appointment is not on your phone yet.')).toBeOnTheScreen();
});
