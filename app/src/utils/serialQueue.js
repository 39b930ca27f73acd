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
