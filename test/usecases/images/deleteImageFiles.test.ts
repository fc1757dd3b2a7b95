import { http, HttpResponse } from 'msw';

import { signOut } from '../../../src/usecases/session/signOut';
import { buildLocalImage } from '../../support/factories/images';
import { apiUrl, mockApi } from '../../support/mockApi';
import { restartSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

test('a launch keeps only the files of drafts and queued writes', async () => {
  const app = await startSession();
  const { files } = app.clients.images;
  const [drafted, queued, unused] = [buildLocalImage(), buildLocalImage(), buildLocalImage()];
  for (const { id } of [drafted, queued, unused]) await files.storeFile(id, 'file:///encoded');
  await app.session.drafts.setValue('post:new', { attachments: [drafted] });
  await app.session.queue.addWrite(
    { kind: 'sendMessage', id: 'message', threadId: 'conversation', text: '', attachments: [queued] },
    { threadKey: 'conversation', label: 'Photo' },
  );

  await restartSession(app);

  await waitUntil(async () => expect(await files.listStoredIds()).toEqual([drafted.id, queued.id]));
});

test('signing out deletes every file', async () => {
  mockApi.use(http.post(`${apiUrl}/auth/logout`, () => new HttpResponse(null, { status: 204 })));
  const { root, session, clients } = await startSession();
  await clients.images.files.storeFile('image', 'file:///encoded');

  await signOut(root, session);

  expect(await clients.images.files.listStoredIds()).toEqual([]);
});
