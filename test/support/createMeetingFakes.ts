import type { MeetingClients } from '../../src/clients/meetingClients';

export function createMeetingFakes(): MeetingClients {
  return {};
}
