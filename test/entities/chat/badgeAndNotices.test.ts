import { countChatBadge } from '../../../src/entities/chat/badge';
import { listChatNotices } from '../../../src/entities/chat/notices';
import { applySyncPage, type Upserts } from '../../../src/entities/collections';
import { buildConversation, buildMessage } from '../../support/factories/chat';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { buildSnapshot, buildSyncPage } from '../../support/factories/sync';

const account = buildAccount();
const sender = buildPerson({ displayName: 'Michael Okafor' });
const conversation = buildConversation([account.id, sender.id]);
const messages = [buildMessage(conversation), buildMessage(conversation, { sequence: 2, text: 'Room\n12' })];
const mutedMarker = { id: conversation.id, scopeId: account.id, readSequence: 0, muted: true };

function buildChatSnapshot(upserts: Upserts = {}) {
  return buildSnapshot({ account, upserts: { people: [sender], conversations: [conversation], messages, ...upserts } });
}

test('the badge counts unread messages', () => {
  expect(countChatBadge(buildChatSnapshot())).toBe(2);
});

test('the badge leaves out a muted conversation', () => {
  expect(countChatBadge(buildChatSnapshot({ readMarkers: [mutedMarker] }))).toBe(0);
});

test('the badge is 0 once the sender of two unread messages is deleted', () => {
  const snapshot = buildChatSnapshot();
  const page = buildSyncPage({
    deletions: [
      { collection: 'people', id: sender.id },
      ...messages.map(({ id }) => ({ collection: 'messages' as const, id })),
    ],
    upserts: { conversations: [{ ...conversation, memberIds: [account.id] }] },
  });

  expect(countChatBadge({ ...snapshot, collections: applySyncPage(snapshot.collections, page) })).toBe(0);
});

test('a conversation has one notice, about its latest message', () => {
  expect(listChatNotices(buildChatSnapshot())).toMatchObject([
    { title: 'Michael Okafor', body: 'Room 12', link: `conversations/${conversation.id}` },
  ]);
});

test('the notice of a group chat names the chat and the sender', () => {
  const snapshot = buildChatSnapshot({ conversations: [{ ...conversation, title: 'Car pool' }] });

  expect(listChatNotices(snapshot)).toMatchObject([{ title: 'Car pool', body: 'Michael Okafor: Room 12' }]);
});

test('a muted conversation has no notice', () => {
  expect(listChatNotices(buildChatSnapshot({ readMarkers: [mutedMarker] }))).toEqual([]);
});

test('a conversation read on another device has no notice', () => {
  const readMarker = { ...mutedMarker, readSequence: 2, muted: false };

  expect(listChatNotices(buildChatSnapshot({ readMarkers: [readMarker] }))).toEqual([]);
});
