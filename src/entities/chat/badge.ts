import type { Snapshot } from '../snapshot';

export const countChatBadge: (snapshot: Snapshot) => number = () => 0;
