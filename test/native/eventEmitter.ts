/** Behaves like a TurboModule `EventEmitter` property, with `emit` for the native side. */
export function createEventEmitter() {
  const listeners = new Set<(event?: unknown) => void>();
  function addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  addListener.emit = (event?: unknown) => [...listeners].forEach(listener => listener(event));
  return addListener;
}
