import type { MeetingClients } from '../../src/clients/meetingClients';

export function createMeetingStandIns(): MeetingClients {
  return {};
}
