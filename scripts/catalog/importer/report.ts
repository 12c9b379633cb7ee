import { listUnique } from '../collections'

export interface RecordChanges {
  directoryName: string
  addedKeys: string[]
  removedKeys: string[]
  changedRecords: { key: string; fields: string[] }[]
}

export interface ImportReport {
  changes: RecordChanges[]
  /** One message for each reviewed record that is missing, stale or without a source. */
  reviewFlags: string[]
}

function listChangedFields(
  previous: Record<string, unknown>,
  current: Record<string, unknown>
): string[] {
  return listUnique([...Object.keys(previous), ...Object.keys(current)]).filter(
    (field) => JSON.stringify(previous[field]) !== JSON.stringify(current[field])
  )
}

export function diffRecords(
  directoryName: string,
  previous: Map<string, Record<string, unknown>>,
  current: Map<string, Record<string, unknown>>
): RecordChanges {
  return {
    directoryName,
    addedKeys: [...current.keys()].filter((key) => !previous.has(key)).sort(),
    removedKeys: [...previous.keys()].filter((key) => !current.has(key)),
    changedRecords: [...previous]
      .map(([key, record]) => ({
        key,
        fields: listChangedFields(record, current.get(key) ?? record),
      }))
      .filter(({ fields }) => fields.length > 0),
  }
}

function formatChanges(changes: RecordChanges): string[] {
  const { directoryName, addedKeys, removedKeys, changedRecords } = changes
  return [
    `${directoryName}: ${addedKeys.length} added, ${removedKeys.length} removed, ${changedRecords.length} changed`,
    ...addedKeys.map((key) => `  + ${key}`),
    ...removedKeys.map((key) => `  - ${key}`),
    ...changedRecords.map(({ key, fields }) => `  ~ ${key} (${fields.join(', ')})`),
  ]
}

export function formatReport(report: ImportReport): string {
  return [
    ...report.changes.flatMap(formatChanges),
    `Records to review: ${report.reviewFlags.length}`,
    ...report.reviewFlags.map((flag) => `  ${flag}`),
  ].join('\n')
}
