/** Returns the first occurrence of each value, without null and undefined. */
export function listUnique<Value>(values: readonly (Value | null | undefined)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== null && value !== undefined)
}

/** Groups `values` under every key that `getKeys` returns for them. */
export function groupByKeys<Value>(
  values: readonly Value[],
  getKeys: (value: Value) => readonly string[]
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>()
  for (const value of values) {
    for (const key of getKeys(value)) {
      const group = groups.get(key) ?? []
      group.push(value)
      groups.set(key, group)
    }
  }
  return groups
}
