import type { Entity } from '../collections';

export type Meeting = Entity<'meetings'>;

export type MeetingSource = Pick<Meeting, 'sourceType' | 'sourceId'>;
