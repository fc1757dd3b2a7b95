/**
 * What the room page posts to the app that shows it.
 * - `closed`: the call is over, and the page says why.
 * - `leave`: the user wants to return to the app.
 * - `rejoin`: the user wants to try again with a new link.
 */
const ROOM_EVENTS = ['closed', 'leave', 'rejoin'] as const;

export type RoomEvent = (typeof ROOM_EVENTS)[number];

/** The server sends users of BigBlueButton to /rooms/left when they leave. */
export const EXIT_ROOM_ID = 'left';

export function isRoomEvent(message: unknown): message is RoomEvent {
  return ROOM_EVENTS.some((event) => event === message);
}
