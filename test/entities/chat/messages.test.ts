import { isSameBubbleGroup } from '../../../src/entities/chat/grouping';
import { formatDeliveryStatus } from '../../../src/entities/chat/readState';
import type { ThreadEntry } from '../../../src/entities/threads/entries';
import { buildConversation } from '../../support/factories/chat';

const entry: ThreadEntry = {
  id: 'message',
  authorId: 'amira',
  text: 'Hello',
  images: [],
  createdAt: '2027-01-11T08:00:00Z',
  deleted: false,
  sequence: 5,
  write: null,
};

test.each([
  [null, { amira: 5, jonas: 4 }, 'Sent'],
  [null, { amira: 0, jonas: 5 }, 'Read'],
  ['Car pool', { amira: 5, jonas: 9, priya: 0 }, 'Read by 1'],
  ['Car pool', { amira: 0, jonas: 9, priya: 5 }, 'Read by all'],
  ['Car pool', { amira: 5 }, 'Sent'],
])('with title %s and positions %j the status is %s', (title, readSequences, expectedStatus) => {
  const conversation = buildConversation(Object.keys(readSequences), { title, readSequences });

  expect(formatDeliveryStatus(conversation, entry)).toBe(expectedStatus);
});

test.each([
  [{ createdAt: '2027-01-11T08:05:00Z' }, true],
  [{ createdAt: '2027-01-11T08:05:01Z' }, false],
  [{ authorId: 'jonas' }, false],
  [{ sequence: null }, false],
])('a following bubble with %j joins the group: %s', (changes, isGrouped) => {
  expect(isSameBubbleGroup(entry, { ...entry, ...changes })).toBe(isGrouped);
});
