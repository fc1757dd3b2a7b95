import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';
import { io } from 'socket.io-client';

import type { Acknowledgement } from '../../src/clients/chatEvents';
import type { Message } from '../../src/entities/chat/conversations';
import { getData } from './api';
import type { Phone } from './Phone';
import { apiUrl } from './settings';
import type { TestUser } from './users';

const LONG_PRESS_MS = 600;

export async function startDirectChat(user: TestUser, otherUser: TestUser): Promise<string> {
  return (await getData(user.api.POST('/conversations/direct', { body: { userId: otherUser.id } }))).id;
}

export async function startGroupChat(user: TestUser, title: string, otherUsers: TestUser[]): Promise<string> {
  const body = { requestId: randomUUID(), title, memberIds: otherUsers.map(({ id }) => id) };
  return (await getData(user.api.POST('/conversations', { body }))).id;
}

/** Sends `texts` in order over a socket of `sender`. */
export async function sendMessages(sender: TestUser, conversationId: string, texts: string[]): Promise<Message[]> {
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token: sender.session.token }, forceNew: true });
  const messages: Message[] = [];
  try {
    for (const text of texts) {
      const payload = { id: randomUUID(), conversationId, text };
      const { message, error }: Acknowledgement = await socket.emitWithAck('message:send', payload);
      if (error) throw new Error(`message:send was refused with code ${error.code}: ${error.message}`);
      messages.push(message);
    }
  } finally {
    socket.disconnect();
  }
  return messages;
}

/** Returns the texts "<prefix> 1" to "<prefix> <count>". */
export function buildNumberedTexts(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

/** Returns the latest page of the conversation as the server stores it. */
export function listMessages(user: TestUser, conversationId: string): Promise<Message[]> {
  const params = { path: { conversation_id: conversationId } };
  return getData(user.api.GET('/conversations/{conversation_id}/messages', { params }));
}

export function getComposer({ page }: Phone): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getBubble({ page }: Phone, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function writeMessage(phone: Phone, text: string): Promise<void> {
  await getComposer(phone).fill(text);
  await phone.page.getByRole('button', { name: 'Send' }).click();
}

export async function openMessageActions(phone: Phone, text: string): Promise<void> {
  await getBubble(phone, text).click({ delay: LONG_PRESS_MS });
}
