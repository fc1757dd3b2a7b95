import type { Meeting } from '../../entities/meetings/meeting';
import { useCollection } from './useCache';

/** Returns the meeting that is running for the appointment or group `sourceId`. Only running meetings are synced. */
export function useRunningMeeting(sourceId: string): Meeting | undefined {
  return [...useCollection('meetings').values()].find((meeting) => meeting.sourceId === sourceId);
}
