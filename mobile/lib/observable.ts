/** A value outside React, in the shape that `useSyncExternalStore` reads. */
export type Observable<Value> = { get: () => Value; subscribe: (listener: () => void) => () => void };

export function createObservable<Value>(value: Value): Observable<Value> & { set: (next: Value) => void } {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
