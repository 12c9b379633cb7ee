/** Invalid catalog or source data. The message has one problem a line. */
export class CatalogError extends Error {}

export function assertNoProblems(problems: readonly string[]): void {
  if (problems.length > 0) throw new CatalogError(problems.join('\n'))
}

/** Runs `command`, and turns a `CatalogError` into its message and exit code 1. */
export function runCommand(command: () => void): void {
  try {
    command()
  } catch (error) {
    if (!(error instanceof CatalogError)) throw error
    console.error(error.message)
    process.exitCode = 1
  }
}
