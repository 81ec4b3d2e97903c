/** Returns a function that calls `loadValue` on first use and returns the same value afterwards. */
export function memoizeLoader(loadValue) {
  let value;
  return () => (value ??= loadValue());
}
