/** Works each result out once, for as long as its key lives. */
export function remembered<Key extends object, Result>(find: (key: Key) => Result): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    if (!results.has(key)) results.set(key, find(key));
    return results.get(key) as Result;
  };
}
