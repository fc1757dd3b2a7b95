import type { ThreadEntry } from '../threads/entries';
import type { Conversation } from './conversations';

/** How far the user's own message has got. */
export type DeliveryStatus = 'failed' | 'pending' | 'sent' | 'readBySome' | 'readByAll';

/** Returns the members other than its sender who have read `entry`. */
export function listReaderIds({ memberIds, readSequences }: Conversation, entry: ThreadEntry): string[] {
  const sequence = entry.sequence ?? Infinity;
  return memberIds.filter((memberId) => memberId !== entry.authorId && (readSequences[memberId] ?? 0) >= sequence);
}

export function getDeliveryStatus(conversation: Conversation, entry: ThreadEntry): DeliveryStatus {
  if (entry.sequence === null) return entry.write?.status === 'failed' ? 'failed' : 'pending';

  const readerCount = listReaderIds(conversation, entry).length;
  if (readerCount === 0) return 'sent';
  return readerCount < conversation.memberIds.length - 1 ? 'readBySome' : 'readByAll';
}

export function formatDeliveryStatus(conversation: Conversation, entry: ThreadEntry): string {
  switch (getDeliveryStatus(conversation, entry)) {
    case 'failed':
      return 'Not sent';
    case 'pending':
      return 'Pending';
    case 'sent':
      return 'Sent';
    case 'readBySome':
      return `Read by ${listReaderIds(conversation, entry).length}`;
    case 'readByAll':
      return conversation.title === null ? 'Read' : 'Read by all';
  }
}
