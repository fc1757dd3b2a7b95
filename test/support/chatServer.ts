import { http, HttpResponse } from 'msw';

import type { Acknowledgement, NewMessage } from '../../src/clients/chatEvents';
import type { Message } from '../../src/entities/chat/conversations';
import type { ReadMarker } from '../../src/entities/threads/readMarkers';
import { apiUrl, mockApi, respondWithError } from './mockApi';
import type { TestPhone } from './testPhone';

/** The connection breaks before or after the server stores the message, or the server refuses it. */
export type SendFault = 'lostRequest' | 'lostAcknowledgement' | 'refusal';

type ChatServer = {
  /** What the phone has sent, in the order in which it was stored. */
  messages: Message[];
  markers: Map<string, ReadMarker>;
  /** Each `message:send` consumes the first. */
  faults: SendFault[];
};

const FIRST_SEQUENCE = 1000;
const REFUSAL = { code: 'recipient_unavailable', message: 'the other member is deactivated', status: 409 };

/** Adds the chat's writes to the fake server of `phone`. */
export function startChatServer({ server, account }: TestPhone): ChatServer {
  const chatServer: ChatServer = { messages: [], markers: new Map(), faults: [] };
  const { messages, markers, faults } = chatServer;

  function storeMessage(request: NewMessage): Message {
    const storedMessage = messages.find(({ id }) => id === request.id);
    if (storedMessage) return storedMessage;

    const message = {
      ...request,
      scopeId: request.conversationId,
      senderId: account.id,
      images: [],
      sequence: FIRST_SEQUENCE + messages.length,
      deleted: false,
      createdAt: new Date().toISOString(),
    };
    messages.push(message);
    server.record({ upserts: { messages: [message] } });
    return message;
  }

  server.socket.acknowledge('message:send', (request: NewMessage): Acknowledgement | undefined => {
    const fault = faults.shift();
    if (!fault) return { message: storeMessage(request), error: null };
    if (fault === 'refusal') return { message: null, error: REFUSAL };
    if (fault === 'lostAcknowledgement') storeMessage(request);
    server.socket.disconnectClients();
    return undefined;
  });

  mockApi.use(
    http.patch<{ id: string }, Partial<ReadMarker>>(`${apiUrl}/read-markers/:id`, async ({ params, request }) => {
      const marker = { readSequence: 0, muted: false, ...markers.get(params.id), ...(await request.json()) };
      markers.set(params.id, marker);
      server.record({ upserts: { readMarkers: [{ ...marker, id: params.id, scopeId: account.id }] } });
      return HttpResponse.json(marker);
    }),
    http.delete(`${apiUrl}/messages/:id`, ({ params }) => {
      const message = messages.find(({ id }) => id === params.id);
      if (!message) return respondWithError(404, 'not_found');
      Object.assign(message, { text: '', deleted: true });
      server.record({ upserts: { messages: [message] } });
      return new HttpResponse(null, { status: 204 });
    }),
  );

  return chatServer;
}
