const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

type RetryTimer = {
  /** Starts the timer when a retry is needed, and otherwise stops it and resets the backoff. */
  update(): void;
  stop(): void;
};

/** Calls `retry` with exponential backoff and jitter for as long as `isRetryNeeded` returns true. */
export function createRetryTimer(options: { retry(): void; isRetryNeeded(): boolean }): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function stop(): void {
    if (timer !== undefined) clearTimeout(timer);
    timer = undefined;
    attemptCount = 0;
  }

  function handleTimeout(): void {
    timer = undefined;
    attemptCount += 1;
    if (options.isRetryNeeded()) options.retry();
    update();
  }

  function update(): void {
    if (!options.isRetryNeeded()) return stop();

    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS);
    timer ??= setTimeout(handleTimeout, delayMs * (0.5 + Math.random() / 2));
  }

  return { update, stop };
}
