import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { addWeeks, toIsoWeek } from '../../../src/entities/news/menus';
import { countNewsBadge } from '../../../src/entities/news/badge';
import { getSnapshot } from '../../../src/usecases/session/session';
import { buildImage } from '../../support/factories/images';
import { buildMenu, buildPost } from '../../support/factories/news';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

const link = 'news';

beforeEach(() => {
  mockApi.use(
    // Read markers stay queued, where they already count.
    http.patch(`${apiUrl}/read-markers/:threadId`, () => respondWithError(503, 'unavailable')),
    http.get(`${apiUrl}/posts/:postId`, () => respondWithError(404, 'not_found')),
  );
});

test('an empty feed says so, and so does the menu card', async () => {
  await renderApp({ link });

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  expect(screen.getByText('Menu not yet published')).toBeOnTheScreen();
});

test('a participant has no editor actions', async () => {
  await renderApp({ link });
  await screen.findByText('No news yet');

  expect(screen.queryByRole('button', { name: /New post|Drafts|Add menu/ })).toBeNull();
});

test('opening the feed clears the badge and keeps the "New" tag', async () => {
  await renderApp({ upserts: { posts: [buildPost()] } });

  await userEvent.press(await screen.findByRole('tab', { name: 'News, 1 new' }));

  expect(await screen.findByRole('tab', { name: 'News' })).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a weekday shows its dishes', async () => {
  await renderApp({ link, upserts: { posts: [buildMenu()] } });

  await userEvent.press(await screen.findByRole('tab', { name: 'Thursday' }));

  expect(screen.getByText('Falafel')).toBeOnTheScreen();
});

test('next week’s menu is reachable once it is published', async () => {
  const { server } = await renderApp({ link });
  await screen.findByText('Menu not yet published');
  expect(screen.queryByRole('button', { name: 'Next week' })).toBeNull();

  const menuWeek = addWeeks(toIsoWeek(Date.now()), 1);
  await act(async () => server.publish({ upserts: { posts: [buildMenu({ menuWeek })] } }));
  await userEvent.press(await screen.findByRole('button', { name: 'Next week' }));

  expect(screen.getByText('Soup')).toBeOnTheScreen();
});

test('a menu without days shows its text and photo', async () => {
  const menu = buildMenu({ menuDays: [], body: 'Buffet all week', images: [buildImage()] });
  await renderApp({ link, upserts: { posts: [menu] } });

  expect(await screen.findByText('Buffet all week')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Image' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Monday' })).toBeNull();
});

test('older posts that failed to load can be retried', async () => {
  const olderPost = buildPost({ title: 'Older post', sequence: 1 });
  mockApi.use(
    http.get(`${apiUrl}/posts`, () => respondWithError(503, 'unavailable'), { once: true }),
    http.get(`${apiUrl}/posts`, () => HttpResponse.json([olderPost])),
  );
  await renderApp({ link, upserts: { posts: [buildPost({ sequence: 2, previousPostId: olderPost.id })] } });

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Older post')).toBeOnTheScreen();
});

test('a link in a post opens', async () => {
  const post = buildPost({ body: 'See https://jobfair.example.org for more.' });
  const { clients } = await renderApp({ link: `posts/${post.id}`, upserts: { posts: [post] } });

  await userEvent.press(await screen.findByRole('link'));

  expect(clients.links.openUrl).toHaveBeenCalledWith('https://jobfair.example.org');
});

test('a post that is removed while open is no longer available', async () => {
  const post = buildPost();
  const { server } = await renderApp({ link: `posts/${post.id}`, upserts: { posts: [post] } });

  await act(async () => server.publish({ deletions: [{ collection: 'posts', id: post.id }] }));

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

test('opening the oldest unread post marks only that post as read', async () => {
  const [older, newer] = [buildPost({ sequence: 1 }), buildPost({ sequence: 2 })];

  const { session } = await renderApp({ link: `posts/${older.id}`, upserts: { posts: [older, newer] } });

  await waitFor(() => expect(countNewsBadge(getSnapshot(session))).toBe(1));
});

test('opening a newer post leaves the older one unread', async () => {
  const [older, newer] = [buildPost({ sequence: 1 }), buildPost({ sequence: 2, title: 'Newer' })];

  const { session } = await renderApp({ link: `posts/${newer.id}`, upserts: { posts: [older, newer] } });

  await screen.findByRole('heading', { name: 'Newer' });
  expect(session.queue.store.getState().writes).toEqual([]);
});

test('a post that arrives while the feed is open does not notify', async () => {
  const { server, session, notifications } = await renderApp({ link });
  await screen.findByText('No news yet');

  await act(async () => server.publish({ upserts: { posts: [buildPost()] } }));
  await screen.findByText('Job fair');
  await session.updateNotifications();

  expect(notifications.getState().history).toEqual([]);
});
