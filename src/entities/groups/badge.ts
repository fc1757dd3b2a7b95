import type { Snapshot } from '../snapshot';

export const countGroupsBadge: (snapshot: Snapshot) => number = () => 0;
