/** A state object that is replaced, never changed, in the shape that `useSyncExternalStore` reads. */
export class Observable<T extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  update(patch: Partial<T>) {
    if (Object.entries(patch).every(([field, value]) => this.value[field as keyof T] === value)) return;
    this.value = { ...this.value, ...patch };
    for (const listener of [...this.listeners]) listener();
  }
}
