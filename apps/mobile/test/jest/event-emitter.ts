/** A TurboModule event emitter. `emit` plays the native side. */
export function createEventEmitter() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  return Object.assign(subscribe, {
    emit: (event) => listeners.forEach((listener) => listener(event)),
  });
}
