/**
 * Returns a function that runs `task` without overlap. Calls made during a run share one following run, so each call
 * settles with a run that started after it.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  return () => {
    if (waitingRun) return waitingRun;

    const run = lastRun.then(() => {
      waitingRun = null;
      return task();
    });
    waitingRun = run;
    lastRun = run.catch(() => undefined);
    return run;
  };
}
