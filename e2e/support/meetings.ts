import type { FrameLocator, Locator, Page, WebSocketRoute } from '@playwright/test';
import { io, type Socket } from 'socket.io-client';

import type { MeetingSource } from '../../src/entities/meetings/meeting';
import { getData } from './api';
import { expect, test as base } from './fixtures';
import type { Phone } from './Phone';
import type { TestUser } from './users';

type Fixtures = {
  /** Opens a join link in a browser page of its own, which is cheaper than a phone. */
  openRoomPage(joinUrl: string, preparePage?: (page: Page) => Promise<unknown>): Promise<Page>;
};

export const test = base.extend<Fixtures>({
  openRoomPage: async ({ context }, use) => {
    const problems: string[] = [];
    await use(async (joinUrl, preparePage) => {
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => message.text().includes('Content Security') && problems.push(message.text()));
      await preparePage?.(page);
      await page.goto(joinUrl);
      return page;
    });
    expect(problems, 'uncaught errors and policy violations in the room page').toEqual([]);
  },
});

/** Creates an online appointment that starts in five minutes. */
export async function createAppointmentSource(
  organizer: TestUser,
  invitees: TestUser[],
  title = 'Progress review',
): Promise<MeetingSource> {
  const [start, end] = [5, 50].map((minutes) => new Date(Date.now() + minutes * 60_000).toISOString()) as [
    string,
    string,
  ];
  const body = { title, start, end, online: true, reminderMinutes: 0, inviteeIds: invitees.map(({ id }) => id) };
  const appointment = await getData(organizer.api.POST('/appointments', { body }));
  return { sourceType: 'appointment', sourceId: appointment.id };
}

export async function requestJoinUrl(user: TestUser, source: MeetingSource, { audioOnly = false } = {}) {
  return (await getData(user.api.POST('/meetings', { body: { ...source, audioOnly } }))).joinUrl;
}

export function getRoom(phone: Phone): FrameLocator {
  return phone.page.frameLocator('iframe[title="Meeting room"]');
}

export function getTile(room: Page | FrameLocator, user: TestUser): Locator {
  return room.getByRole('listitem', { name: user.displayName });
}

/** Waits until the tile's video has decoded further frames. */
export async function expectPlayingVideo(tile: Locator): Promise<void> {
  const countFrames = () =>
    tile.locator('video').evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  await expect(tile.locator('video')).toBeVisible({ timeout: 30_000 });
  const initialFrameCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialFrameCount + 3);
}

/** Joins the room with a bare socket, which sends no media. The caller disconnects it. */
export async function joinWithoutPage(user: TestUser, source: MeetingSource): Promise<Socket> {
  const { origin, pathname, hash } = new URL(await requestJoinUrl(user, source));
  const socket = io(`${origin}/room`, { transports: ['websocket'], forceNew: true, reconnection: false });
  const token = new URLSearchParams(hash.slice(1)).get('token');
  await socket.emitWithAck('join', { roomId: pathname.split('/').pop(), token, microphoneOn: true, cameraOn: false });
  const heartbeatTimer = setInterval(() => socket.emit('heartbeat'), 5000);
  socket.on('disconnect', () => clearInterval(heartbeatTimer));
  return socket;
}

/** Lets a test cut and restore the WebSockets of every document that a page loads after `attach`. */
export function createSwitchableNetwork() {
  let isConnected = true;
  const routes: WebSocketRoute[] = [];
  return {
    attach: (page: Page) =>
      page.routeWebSocket(/socket\.io/, async (route) => {
        if (isConnected) routes.push(route, route.connectToServer());
        else await route.close();
      }),
    disconnect(): void {
      isConnected = false;
      routes.splice(0).forEach((route) => void route.close());
    },
    /** Discards the traffic of the open WebSockets without closing them, as a lost mobile connection does. */
    stall(): void {
      routes.forEach((route) => route.onMessage(() => {}));
    },
    reconnect(): void {
      isConnected = true;
    },
  };
}
