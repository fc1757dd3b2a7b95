import { addCleanUp } from './cleanUp';

/** Fixes `Date` at `instant` until the test ends. Timers stay real, because the fake server uses real sockets. */
export function freezeDate(instant: string): void {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
  addCleanUp(() => void jest.useRealTimers());
}
