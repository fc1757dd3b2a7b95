import type { Snapshot } from '../snapshot';

export const countNewsBadge: (snapshot: Snapshot) => number = () => 0;
