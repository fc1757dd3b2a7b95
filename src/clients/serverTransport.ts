import type { Socket } from 'socket.io-client';

import type { Entity } from '../entities/collections';
import type { ChatClientEvents, ChatServerEvents } from './chatEvents';

type ServerEvents = ChatServerEvents & {
  'appointment:changed': () => void;
  'badge:update': () => void;
  'notification:new': (notification: Entity<'notifications'>) => void;
  'session:ended': () => void;
  'sync:available': () => void;
};

export type ServerSocket = Socket<ServerEvents, ChatClientEvents>;

export type ServerTransport = {
  /** The API's base URL, without a trailing slash. */
  url: string;
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  /** Returns a socket that is not connected yet. */
  createSocket(token: string): ServerSocket;
};
