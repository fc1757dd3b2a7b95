import type { MeetingClients } from '../../src/clients/meetingClients';
import { RoomFrame } from './RoomFrame';

export function createMeetingStandIns(): MeetingClients {
  return { RoomView: RoomFrame };
}
