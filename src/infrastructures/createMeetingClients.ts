import type { MeetingClients } from '../clients/meetingClients';
import { RoomWebView } from './RoomWebView';

export function createMeetingClients(): MeetingClients {
  return { RoomView: RoomWebView };
}
