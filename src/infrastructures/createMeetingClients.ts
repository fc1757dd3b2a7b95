import type { MeetingClients } from '../clients/meetingClients';

export function createMeetingClients(): MeetingClients {
  return {};
}
