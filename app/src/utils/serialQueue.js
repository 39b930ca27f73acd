/** Returns `runSerially(task)`, which runs async tasks one at a time, in call order. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function runSerially(task) {
    const result = tail.then(() => task());
    // The caller gets the rejection through `result`. Later tasks still run.
    tail = result.catch(() => {});
    return result;
  };
}

/**
 * A serial queue whose tasks depend on stored state. `loadState()` starts at once. If it rejects, it is retried
 * before each task, and no task runs until it has succeeded.
 */
export function createStatefulQueue(loadState) {
  const runSerially = createSerialQueue();
  let isLoaded = false;

  async function ensureLoaded() {
    if (!isLoaded) await loadState();
    isLoaded = true;
  }

  runSerially(ensureLoaded);
  return (task) => runSerially(() => ensureLoaded().then(task));
}
