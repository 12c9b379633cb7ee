import { fireEvent, screen } from 'expo-router/testing-library'
import { StyleSheet } from 'react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import type { Company } from '@/core/domain/company/company.types'
import { DEFAULT_SETTINGS } from '@/core/domain/settings/settings.schema'
import { SETTINGS_KEY } from '@/infrastructure/repository/storage-keys'
import { createFakes } from '../fakes'
import { companies } from './catalog-records'
import { advanceTime } from './render-app'

type ElementPredicate = (element: ReactTestInstance) => unknown

export function getStyle(element: ReactTestInstance) {
  return StyleSheet.flatten(element.props.style) ?? {}
}

/** Returns the nearest host ancestor of `element` that satisfies `predicate`, or null. */
export function findAncestor(element: ReactTestInstance, predicate: ElementPredicate) {
  let ancestor = element.parent
  while (ancestor && !(typeof ancestor.type === 'string' && predicate(ancestor))) {
    ancestor = ancestor.parent
  }
  return ancestor
}

/** Returns `property` from the nearest ancestor of `element` whose style sets it. */
export function getAncestorStyle(element: ReactTestInstance, property: string) {
  const ancestor = findAncestor(element, (candidate) => property in getStyle(candidate))
  return ancestor ? getStyle(ancestor)[property] : undefined
}

/** Returns the rendered company rows from top to bottom; recycling changes their tree order. */
export function getRows() {
  const getOffset = (row: ReactTestInstance) => getAncestorStyle(row, 'top') ?? 0
  return screen
    .queryAllByLabelText(/ to leave, /)
    .sort((left, right) => getOffset(left) - getOffset(right))
}

function isRowOf(row: ReactTestInstance, { name, category }: Company) {
  return row.props.accessibilityLabel.startsWith(`${name}, ${category}, `)
}

export function getRow(company: Company) {
  const row = getRows().find((candidate) => isRowOf(candidate, company))
  if (!row) throw new Error(`No row is rendered for company.id=${company.id}`)
  return row
}

export async function pressCompany(company: Company) {
  fireEvent.press(getRow(company))
  await advanceTime()
}

export async function longPressCompany(company: Company) {
  fireEvent(getRow(company), 'longPress')
  await advanceTime()
}

export function getListedCompanies() {
  return getRows().map((row) => companies.find((company) => isRowOf(row, company)))
}

export function getListedNames() {
  return getListedCompanies().map(({ name }) => name)
}

/** Returns the number in the summary above the catalog list. */
export function getResultCount() {
  return Number(screen.getByText(/^[\d,]+ compan(y|ies)$/).props.children.replace(/\D/g, ''))
}

export function getTrayNames() {
  const labelPattern = /^Remove (.+) from compare$/
  return screen
    .queryAllByLabelText(labelPattern)
    .map((button) => labelPattern.exec(button.props.accessibilityLabel)[1])
}

export function createFakesWithTray(compareIds: string[]) {
  const fakes = createFakes()
  fakes.storage.values.set(SETTINGS_KEY, JSON.stringify({ ...DEFAULT_SETTINGS, compareIds }))
  return fakes
}
