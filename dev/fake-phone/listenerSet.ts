export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  /** Returns a function that unsubscribes. */
  addListener = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitValue(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
