import type { RoomEvent } from '../src/entities/meetings/roomEvents';

/** In a WebView `parent` is the page's own window, where the app listens. An event carries no data. */
export function notifyApp(event: RoomEvent): void {
  parent.postMessage(event, '*');
}
