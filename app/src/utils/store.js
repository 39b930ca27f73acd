/** A minimal event emitter. `subscribe` returns an unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (...args) => listeners.forEach((listener) => listener(...args)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** An observable value. Components read it with `useStore`. */
export function createStore(initialValue) {
  const emitter = createEmitter();
  let value = initialValue;
  return {
    get: () => value,
    subscribe: emitter.subscribe,
    set(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      emitter.emit(value);
    },
  };
}
