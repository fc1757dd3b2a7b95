import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { buildChat, type Conversation } from '../../../src/entities/chat/conversations';
import { createId } from '../../../src/entities/ids';
import { flushWriteQueue } from '../../../src/usecases/queue/flushWriteQueue';
import { getSnapshot, type Session } from '../../../src/usecases/session/session';
import { enqueueItem } from '../../../src/usecases/threads/items';
import { type SendFault, startChatServer } from '../../support/chatServer';
import { buildConversation } from '../../support/factories/chat';
import { buildAccount } from '../../support/factories/people';
import { restartSession, startSession } from '../../support/startSession';
import { waitUntil } from '../../support/waitUntil';

const SEED = 20270111;
const RUN_COUNT = 40;
const TEST_TIMEOUT_MS = 180_000;

type Step =
  | { type: 'write'; threadIndex: 0 | 1 | 2 }
  | { type: 'fault'; fault: SendFault }
  | { type: 'reconnect' | 'disconnect' | 'restart' | 'sync' | 'wait' };

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('write'), threadIndex: fc.constantFrom(0, 1, 2) }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('fault'), fault: fc.constantFrom('lostRequest', 'lostAcknowledgement') }),
  },
  { weight: 2, arbitrary: fc.constant({ type: 'reconnect' as const }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('disconnect', 'restart', 'sync', 'wait') }) },
);

/** Starts to resend the queue without waiting for it, so that the next step interrupts a send. */
async function reconnect(session: Session): Promise<void> {
  await waitUntil(() => {
    if (!session.socket.active) session.socket.connect();
    expect(session.socket.connected).toBe(true);
  });
  void flushWriteQueue(session);
}

function listShownTexts(session: Session, conversation: Conversation): string[] {
  return buildChat(getSnapshot(session), conversation).thread.entries.map(({ text }) => text);
}

async function runSteps(steps: Step[]): Promise<void> {
  const account = buildAccount();
  const createThread = () => ({
    conversation: buildConversation([account.id, createId()]),
    writtenTexts: [] as string[],
  });
  const threads = [createThread(), createThread(), createThread()] as const;
  let app = await startSession({
    account,
    upserts: { conversations: threads.map(({ conversation }) => conversation) },
  });
  const chatServer = startChatServer(app);

  function expectEachMessageShownOnceInOrder(): void {
    for (const { conversation, writtenTexts } of threads) {
      expect(listShownTexts(app.session, conversation)).toEqual(writtenTexts);
    }
  }

  for (const [stepIndex, step] of steps.entries()) {
    if (step.type === 'write') {
      const { conversation, writtenTexts } = threads[step.threadIndex];
      const text = `Message ${stepIndex}`;
      await enqueueItem(app.session, { kind: 'sendMessage', threadId: conversation.id, text, attachments: [] });
      writtenTexts.push(text);
    }
    if (step.type === 'fault') chatServer.faults.push(step.fault);
    if (step.type === 'reconnect') await reconnect(app.session);
    if (step.type === 'disconnect') app.session.socket.disconnect();
    if (step.type === 'restart') app = await restartSession(app);
    if (step.type === 'sync') await app.session.synchronize();
    if (step.type === 'wait') await sleep(10);
    expectEachMessageShownOnceInOrder();
  }

  await waitUntil(async () => {
    await reconnect(app.session);
    expect(app.session.queue.store.getState().writes).toEqual([]);
  });
  app.session.socket.disconnect();

  expectEachMessageShownOnceInOrder();
  for (const { conversation, writtenTexts } of threads) {
    const storedMessages = chatServer.messages.filter(({ conversationId }) => conversationId === conversation.id);
    expect(storedMessages.map(({ text }) => text)).toEqual(writtenTexts);
  }
}

test(
  'every message is shown and stored once and in order, whatever is lost or restarted',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: SEED, numRuns: RUN_COUNT });
  },
  TEST_TIMEOUT_MS,
);
