import { createElement } from 'react';

import type { MeetingClients } from '../../src/clients/meetingClients';

/** The room is a host element with the test id "room". A test acts as its page with `fireEvent`. */
export function createMeetingFakes(): MeetingClients {
  return { RoomView: (props) => createElement('RoomView', { ...props, testID: 'room' }) };
}
