const NONE: ReadonlySet<never> = new Set();

/** Sets of values by a key. */
export class MultiMap<Value> {
  private readonly sets = new Map<string, Set<Value>>();

  add(key: string, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: string, value: Value): void {
    this.sets.get(key)?.delete(value);
  }

  get(key: string): ReadonlySet<Value> {
    return this.sets.get(key) ?? NONE;
  }
}
