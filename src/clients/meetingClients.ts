import type { ComponentType } from 'react';

import type { RoomEvent } from '../entities/meetings/roomEvents';

export type RoomViewProps = {
  url: string;
  backgroundColor: string;
  onLoad(): void;
  /** The page could not be loaded, or its process has ended. */
  onError(): void;
  onEvent(event: RoomEvent): void;
};

export type MeetingClients = {
  /** An in-app browser that may use the camera and the microphone, and stays on the origin of `url`. */
  RoomView: ComponentType<RoomViewProps>;
};
