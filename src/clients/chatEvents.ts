import type { Message } from '../entities/chat/conversations';

// OpenAPI does not describe socket events. These types mirror the server's chat and read marker schemas.

export type NewMessage = Pick<Message, 'id' | 'conversationId' | 'text' | 'imageIds'>;

export type Acknowledgement =
  { message: Message; error: null } | { message: null; error: { code: string; message: string; status: number } };

export type ReadReceipt = { conversationId: string; userId: string; readSequence: number };

export type ChatServerEvents = {
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
};

export type ChatClientEvents = {
  'message:send': (message: NewMessage, acknowledge: (acknowledgement: Acknowledgement) => void) => void;
};
