import { buildChat, type Message } from '../../../src/entities/chat/conversations';
import { createId } from '../../../src/entities/ids';
import type { QueuedWrite } from '../../../src/entities/writes';
import { buildConversation, buildMessage } from '../../support/factories/chat';
import { buildAccount } from '../../support/factories/people';
import { buildQueuedWrite, buildSnapshot } from '../../support/factories/sync';

const account = buildAccount();
const conversation = buildConversation([account.id, createId()], { firstSequence: 1 });
const threadId = conversation.id;

function getThread(fields: Partial<Message>[], writes: QueuedWrite[] = []) {
  const messages = fields.map((overrides) => buildMessage(conversation, overrides));
  return buildChat(buildSnapshot({ account, writes, upserts: { messages } }), conversation).thread;
}

function buildSend(id: string) {
  return buildQueuedWrite({ kind: 'sendMessage', id, threadId, text: 'Queued', attachments: [] });
}

test('entries are ordered by sequence, with queued ones last', () => {
  const { entries } = getThread([{ sequence: 7 }, { sequence: 1 }], [buildSend(createId())]);

  expect(entries.map(({ sequence }) => sequence)).toEqual([1, 7, null]);
});

test('an item that is both cached and queued is one entry', () => {
  const id = createId();

  expect(getThread([{ id }], [buildSend(id)]).entries).toMatchObject([{ id, sequence: 1 }]);
});

test('a queued deletion hides the content at once', () => {
  const id = createId();

  const { entries } = getThread([{ id }], [buildQueuedWrite({ kind: 'deleteMessage', id, threadId })]);

  expect(entries).toMatchObject([{ text: '', deleted: true }]);
});

test('a refused deletion shows the content again', () => {
  const id = createId();
  const deletion = buildQueuedWrite({ kind: 'deleteMessage', id, threadId }, { status: 'failed' });

  expect(getThread([{ id }], [deletion]).entries).toMatchObject([{ text: 'Hello', write: deletion }]);
});

test('the deletion of an item before the loaded history leaves no gap', () => {
  const thread = getThread([{ sequence: 3, deleted: true }, { sequence: 80 }, { sequence: 81 }]);

  expect(thread).toMatchObject({ historyCursor: 80, hasOlder: true, entries: [{ sequence: 80 }, { sequence: 81 }] });
});

test('paging ends at the first item', () => {
  expect(getThread([{ sequence: 1 }, { sequence: 2 }]).hasOlder).toBe(false);
});

test('paging starts at the latest item when all cached ones are deleted', () => {
  expect(getThread([{ sequence: 80, deleted: true }])).toMatchObject({ hasOlder: true, historyCursor: undefined });
});

test('own, deleted and read items are not unread', () => {
  const marker = buildQueuedWrite({ kind: 'updateReadMarker', threadId, changes: { readSequence: 1 } });

  const { unreadEntries } = getThread(
    [{ sequence: 1 }, { sequence: 2, senderId: account.id }, { sequence: 3, deleted: true }, { sequence: 4 }],
    [marker],
  );

  expect(unreadEntries).toMatchObject([{ sequence: 4 }]);
});
