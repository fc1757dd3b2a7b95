import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Upserts } from '../../../src/entities/collections';
import { startChatServer } from '../../support/chatServer';
import { buildAppointment } from '../../support/factories/appointments';
import { buildGroup, buildGroupPost } from '../../support/factories/groups';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { freezeDate } from '../../support/freezeDate';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

const participant = buildAccount();
const employee = buildAccount({ displayName: 'Sara Lindqvist', role: 'employee' });
const owner = buildPerson({ displayName: 'Michael Okafor' });
const classmate = buildPerson({ displayName: 'Jonas Novak', role: 'participant' });
const group = buildGroup({ ownerId: owner.id, memberIds: [owner.id, employee.id, participant.id, classmate.id] });
const post = buildGroupPost(group, { authorId: classmate.id, text: 'Can we use a calculator?' });

async function renderGroup(account = participant, upserts: Upserts = {}) {
  const app = await renderApp({
    account,
    upserts: { people: [owner, classmate], groups: [group], groupPosts: [post], ...upserts },
  });
  // It also serves the read markers of groups.
  startChatServer(app);
  app.openLink(`skillyard://groups/${group.id}`);
  return app;
}

async function openPostActions() {
  await fireEvent(await screen.findByText(post.text), 'longPress');
  await screen.findByText('Copy text');
}

test('an unread post stands below the "New" divider', async () => {
  await renderGroup();

  expect(await screen.findByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

test('the next appointment is the first of this group that is not cancelled', async () => {
  freezeDate('2027-01-11T09:00');
  const later = { start: '2027-01-13T10:00', end: '2027-01-13T11:00' };
  const appointments = [
    buildAppointment({ title: 'Counselling' }),
    buildAppointment({ title: 'Soldering', groupId: group.id, status: 'cancelled' }),
    buildAppointment({ title: 'Safety exam', groupId: group.id, ...later }),
  ];

  await renderGroup(participant, { appointments });

  expect(await screen.findByRole('button', { name: /^Next: Safety exam/ })).toHaveTextContent(
    /Wednesday, 10:00 – 11:00/,
  );
});

test('older posts are requested when the cache holds none', async () => {
  mockApi.use(http.get(`${apiUrl}/groups/${group.id}/posts`, () => HttpResponse.json([post])));

  await renderGroup(participant, { groups: [{ ...group, firstSequence: post.sequence }], groupPosts: [] });

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

test('a participant cannot delete the post of another member', async () => {
  await renderGroup();

  await openPostActions();

  expect(screen.queryByText('Delete post')).toBeNull();
});

test('an employee deletes the post of another member', async () => {
  await renderGroup(employee);
  mockApi.use(http.delete(`${apiUrl}/groups/${group.id}/posts/${post.id}`, () => HttpResponse.error()));

  await openPostActions();
  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
});

test('the menu of a participant has only Mute', async () => {
  await renderGroup();

  await pressButton('More');

  expect(await screen.findByText('Mute')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Edit|Hand over|Delete group|Leave group)/)).toBeNull();
});

test('offline, Mute stays available and leaving does not', async () => {
  const app = await renderGroup(employee);
  app.device.setState({ isOnline: false });

  await pressButton('More');

  expect(await screen.findByRole('button', { name: /^Mute/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Leave group/ })).toBeDisabled();
});

test('a refused removal keeps the sheet open and says why', async () => {
  await renderGroup(employee);
  mockApi.use(http.patch(`${apiUrl}/groups/${group.id}/members`, () => respondWithError(409, 'group_owner_must_stay')));

  await fireEvent.press(await screen.findByRole('tab', { name: 'Members 4' }));
  await pressButton(/Jonas Novak/);
  await pressButton('Remove from group');
  await pressButton('Remove');

  expect(await screen.findByText('The owner must hand the group over first')).toBeOnTheScreen();
});

test('removal replaces the open screen with "No access"', async () => {
  const app = await renderGroup();
  await screen.findByText(post.text);

  app.server.publish({ resetScopeIds: [group.id] });

  await waitFor(() => expect(screen.getByText('No access')).toBeOnTheScreen());
  expect(screen.queryByText(post.text)).toBeNull();
});
