import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { addWeeks, toIsoWeek } from '../../../src/entities/news/menus';
import type { Post } from '../../../src/entities/news/posts';
import { buildMenu, buildPost } from '../../support/factories/news';
import { buildAccount } from '../../support/factories/people';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openEditor(buttonName: string, posts: Post[] = []) {
  const app = await renderApp({ account: buildAccount({ role: 'editor' }), link: 'news', upserts: { posts } });
  await pressButton(buttonName);
  await screen.findByLabelText('Title');
  return app;
}

/** Answers the first saves with `refusals` and the later ones with success. Returns the request bodies. */
function recordSaves(...refusals: Response[]): object[] {
  const bodies: object[] = [];
  mockApi.use(
    http.put(`${apiUrl}/posts/:postId`, async ({ request }) => {
      bodies.push((await request.json()) as object);
      return refusals.shift() ?? HttpResponse.json(buildPost());
    }),
  );
  return bodies;
}

test('a post needs a title', async () => {
  const bodies = recordSaves();
  await openEditor('New post');

  await pressButton('Save');

  expect(await screen.findAllByText('Enter a title')).not.toHaveLength(0);
  expect(bodies).toEqual([]);
});

test('a failed save keeps the text and says why', async () => {
  recordSaves(HttpResponse.error());
  await openEditor('New post');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Open day');

  await pressButton('Save');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Open day');
});

test('a successful save removes the phone’s draft', async () => {
  recordSaves();
  const { session } = await openEditor('New post');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Open day');

  await pressButton('Save');

  await screen.findByText('Published');
  expect(session.drafts.store.getState()).toEqual({});
});

test('saving over another editor’s change asks first', async () => {
  const bodies = recordSaves(respondWithError(409, 'post_changed'));
  await openEditor('Add menu');

  await pressButton('Save');
  await pressButton('Save my version');

  await screen.findByText('Published');
  expect(bodies).toMatchObject([{ baseRevision: 0 }, { baseRevision: null }]);
});

test('publishing is disabled offline', async () => {
  const { device } = await openEditor('New post');

  await act(async () => device.setState({ isOnline: false }));

  expect(screen.getByRole('switch', { name: /Publish/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('"Copy last week" fills in the days', async () => {
  await openEditor('Add menu', [buildMenu({ menuWeek: addWeeks(toIsoWeek(Date.now()), -1) })]);

  await pressButton(/Copy last week/);

  expect(screen.getByLabelText(/^Tuesday \d/)).toHaveDisplayValue('Curry');
});

test('a removed image is not saved', async () => {
  const bodies = recordSaves();
  await openEditor('Add menu');
  await pressButton(/Add images/);
  await pressButton('Take a photo');

  await pressButton('Remove image 1');
  await pressButton('Save');

  await screen.findByText('Published');
  expect(bodies).toMatchObject([{ imageIds: [] }]);
});
