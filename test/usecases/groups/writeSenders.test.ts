import { http, HttpResponse } from 'msw';

import { buildGroupThread } from '../../../src/entities/groups/groups';
import type { LocalImage } from '../../../src/entities/images/attachments';
import { getSnapshot, type Session } from '../../../src/usecases/session/session';
import { enqueueItem, enqueueItemDeletion } from '../../../src/usecases/threads/items';
import { buildGroup, buildGroupPost } from '../../support/factories/groups';
import { buildLocalImage } from '../../support/factories/images';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { connectSession, restartSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

type PostBody = { id: string; text: string; imageIds: string[] };

const group = buildGroup();
const otherGroup = buildGroup({ name: 'Repair café' });
const postsUrl = `${apiUrl}/groups/${group.id}/posts`;

function startGroupSession() {
  return startSession({ upserts: { groups: [group, otherGroup] } });
}

/** Returns the bodies of the requests received so far. */
function acceptPosts(): PostBody[] {
  const bodies: PostBody[] = [];
  mockApi.use(
    http.post<never, PostBody>(postsUrl, async ({ request }) => {
      const body = await request.json();
      return HttpResponse.json(buildGroupPost(group, { ...body, sequence: bodies.push(body) }));
    }),
  );
  return bodies;
}

function enqueuePost(session: Session, text: string, { threadId = group.id, attachments = [] as LocalImage[] } = {}) {
  return enqueueItem(session, { kind: 'createGroupPost', threadId, text, attachments });
}

function listWrites({ queue }: Session) {
  return queue.store.getState().writes;
}

test('posts written offline survive a restart and are sent in order', async () => {
  const app = await startGroupSession();
  app.device.setState({ isOnline: false });
  await enqueuePost(app.session, 'First');
  await enqueuePost(app.session, 'Second');
  const { session } = await restartSession(app);
  const bodies = acceptPosts();

  app.device.setState({ isOnline: true });
  await connectSession(session);

  await waitUntil(() => expect(listWrites(session)).toEqual([]));
  expect(bodies.map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('a post whose response was lost shows once', async () => {
  const { session, server } = await startGroupSession();
  mockApi.use(http.post(postsUrl, () => HttpResponse.error()));
  await enqueuePost(session, 'Hello');
  const [queuedEntry] = buildGroupThread(getSnapshot(session), group).entries;

  server.record({ upserts: { groupPosts: [buildGroupPost(group, { id: queuedEntry?.id, text: 'Hello' })] } });
  await session.synchronize();

  expect(buildGroupThread(getSnapshot(session), group).entries).toMatchObject([{ text: 'Hello', sequence: 1 }]);
});

test('a post names the images that were uploaded for it', async () => {
  const { session } = await startGroupSession();
  const image = buildLocalImage();
  const bodies = acceptPosts();

  await enqueuePost(session, '', { attachments: [image] });

  await waitUntil(() => expect(bodies).toMatchObject([{ imageIds: [image.id] }]));
});

test('a refused post stays in the queue and does not block another group', async () => {
  const { session } = await startGroupSession();
  acceptPosts();
  mockApi.use(http.post(`${apiUrl}/groups/${otherGroup.id}/posts`, () => respondWithError(403, 'no_access')));

  await enqueuePost(session, 'Refused', { threadId: otherGroup.id });
  await enqueuePost(session, 'Accepted');

  await waitUntil(() => expect(listWrites(session)).toMatchObject([{ text: 'Refused', status: 'failed' }]));
});

test('deleting a post that the server never had succeeds', async () => {
  const { session } = await startGroupSession();
  mockApi.use(http.delete(`${postsUrl}/unsent`, () => respondWithError(404, 'not_found')));
  await connectSession(session);

  await enqueueItemDeletion(session, { kind: 'deleteGroupPost', id: 'unsent', threadId: group.id }, 'Deleting a post');

  await waitUntil(() => expect(listWrites(session)).toEqual([]));
});
