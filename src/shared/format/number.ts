const integerFormatter = new Intl.NumberFormat('en-GB')

export function formatNumber(value: number): string {
  return integerFormatter.format(value)
}

/** `1 day`, `1,200 days` */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}
