/** Remembers each result for as long as its argument lives. The argument must never change. */
export function oncePer<Key extends object, Result>(workOut: (key: Key) => Result) {
  const results = new WeakMap<Key, Result>();
  return (key: Key): Result => {
    let result = results.get(key);
    if (result === undefined) {
      results.set(key, (result = workOut(key)));
    }
    return result;
  };
}
