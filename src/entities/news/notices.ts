import type { Notice } from '../notifications/notice';
import type { Snapshot } from '../snapshot';

export const listNewsNotices: (snapshot: Snapshot) => Notice[] = () => [];
