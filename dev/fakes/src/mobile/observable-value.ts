/** A piece of a fake device's state that a test or the dev panel changes. */
export interface ObservableValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
  /** Reports the current value and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (value: Value) => void) => () => void;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
