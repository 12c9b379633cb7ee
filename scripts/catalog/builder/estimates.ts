import { CATEGORIES, type Category, type DataType } from '@/core/domain/company/company.types'

import type { DetailedListing } from './details'

const MIN_CATEGORY_POLICY_COUNT = 8

function canEstimate(dataType: DataType, category: Category): boolean {
  return dataType.tier < 5 || (dataType.id === 'health' && category === 'Health & fitness')
}

function estimateCategory(
  category: Category,
  listings: DetailedListing[],
  dataTypes: DataType[]
): string[] {
  const documented = listings.filter((listing) => listing.details.policy)
  const inCategory = documented.filter((listing) => listing.category === category)
  const sample = inCategory.length >= MIN_CATEGORY_POLICY_COUNT ? inCategory : documented
  return dataTypes
    .filter((dataType) => canEstimate(dataType, category))
    .map((dataType) => dataType.id)
    .filter((id) => {
      const matches = sample.filter(({ details }) => details.policy?.dataTypeIds.includes(id))
      return matches.length > 0 && matches.length * 2 >= sample.length
    })
}

/**
 * Returns the data type ids that at least half of each category's policies state. A category with
 * fewer than `MIN_CATEGORY_POLICY_COUNT` policies uses those of all companies.
 */
export function estimateCategories(
  listings: DetailedListing[],
  dataTypes: DataType[]
): Map<Category, string[]> {
  return new Map(
    CATEGORIES.map((category) => [category, estimateCategory(category, listings, dataTypes)])
  )
}
