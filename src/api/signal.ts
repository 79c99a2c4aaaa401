/** A value that can be watched, in the shape that `useSyncExternalStore` takes. */
export interface Watched<Value> {
  get: () => Value;
  /** Returns a way to stop. */
  subscribe: (listener: () => void) => () => void;
}

export function createSignal<Value>(
  initial: Value,
): Watched<Value> & { set: (value: Value) => void } {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
