/** Returns a function that calls `compute` on first use and then reuses its result. */
export function cacheResult<Result>(compute: () => Result): () => Result {
  let result: Result | undefined
  return () => (result ??= compute())
}
