/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share the one
 * run that follows it, so each caller awaits a run that started after its call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
