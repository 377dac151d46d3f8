export interface Observable<Value> {
  get(): Value;
  update(change: Partial<Value>): void;
  subscribe(listener: (value: Value) => void): () => void;
  dropListeners(): void;
}

export function createObservable<Value extends object>(initial: Value): Observable<Value> {
  let value = initial;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => value,
    update(change) {
      value = { ...value, ...change };
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    dropListeners: () => listeners.clear(),
  };
}
