const NONE: ReadonlySet<never> = new Set();

/** Sets of values by a key. Most keys, such as a job's number, have one value, which needs no set. */
export class MultiMap<Value extends string | object> {
  private readonly values = new Map<string, Value | Set<Value>>();

  add(key: string, value: Value): void {
    const held = this.values.get(key);
    if (held instanceof Set) {
      held.add(value);
    } else {
      this.values.set(key, held === undefined ? value : new Set([held, value]));
    }
  }

  delete(key: string, value: Value): void {
    const held = this.values.get(key);
    if (held instanceof Set ? held.delete(value) && held.size === 0 : held === value) {
      this.values.delete(key);
    }
  }

  has(key: string): boolean {
    return this.values.has(key);
  }

  get(key: string): ReadonlySet<Value> {
    const held = this.values.get(key);
    return held === undefined ? NONE : held instanceof Set ? held : new Set([held]);
  }
}
