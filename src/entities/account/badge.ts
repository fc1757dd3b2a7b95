import type { Snapshot } from '../snapshot';

export const countProfileBadge: (snapshot: Snapshot) => number = () => 0;
