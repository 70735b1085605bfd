export type Observable<Value> = {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
};

/** For what each sync brings anew, which must not redraw a field that is playing. */
export const sameJson = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** A value that a service owns and screens watch. */
export function observable<Value>(
  initial: Value,
  isSame: (a: unknown, b: unknown) => boolean = Object.is,
) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set: (next: Value) => {
      if (!isSame(value, next)) {
        value = next;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
