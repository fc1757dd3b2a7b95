import type { Snapshot } from '../snapshot';
import { countUnreadEntries } from '../threads/thread';
import { listChats } from './conversations';

export function countChatBadge(snapshot: Snapshot): number {
  return countUnreadEntries(listChats(snapshot).map(({ thread }) => thread));
}
