import { groupByKey } from '../group-by-key'
import { getItemDeadline, isRefused } from './cleanup.status'
import type { Checklist, CleanupItem, CleanupState } from './cleanup.types'

export type CleanupSections = Record<CleanupState, CleanupItem[]>

/** A stable sort that compares only distinct keys, since many items share a score or a deadline. */
function sortByNumber(
  items: CleanupItem[],
  getSortKey: (item: CleanupItem) => number
): CleanupItem[] {
  return [...groupByKey(items, getSortKey)]
    .sort(([leftKey], [rightKey]) => leftKey - rightKey)
    .flatMap(([, group]) => group)
}

/**
 * To Do is ordered by risk, Deleted by recency, and Requested by deadline, so that overdue items
 * come first, and refused items and those without a deadline last.
 */
export function groupItemsByState(
  checklist: Checklist,
  getRiskScore: (companyId: string) => number | undefined
): CleanupSections {
  const sections: CleanupSections = { todo: [], requested: [], deleted: [] }
  checklist.forEach((item) => sections[item.state].push(item))
  return {
    todo: sortByNumber(sections.todo, (item) => -(getRiskScore(item.companyId) ?? -1)),
    requested: sortByNumber(
      sections.requested,
      (item) =>
        (isRefused(item) ? null : getItemDeadline(item))?.getTime() ?? Number.MAX_SAFE_INTEGER
    ),
    deleted: sortByNumber(
      sections.deleted,
      (item) => -Date.parse(item.deletedAt ?? item.createdAt)
    ),
  }
}

/** Deleted ÷ total, rounded; 0 only when nothing is deleted, and 100 only when everything is. */
export function getProgressPercent(deletedCount: number, totalCount: number): number {
  if (deletedCount === 0) return 0
  if (deletedCount === totalCount) return 100
  return Math.min(99, Math.max(1, Math.round((100 * deletedCount) / totalCount)))
}
