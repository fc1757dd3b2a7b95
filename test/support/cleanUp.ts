const tasks: (() => unknown)[] = [];

/** Runs `task` after the current test, before the tasks that were added earlier. */
export function addCleanUp(task: () => unknown): void {
  tasks.unshift(task);
}

afterEach(async () => {
  for (const task of tasks.splice(0)) await task();
});
