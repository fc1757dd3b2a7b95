import type { Snapshot } from '../snapshot';

export const countCalendarBadge: (snapshot: Snapshot) => number = () => 0;
