import { distance } from 'fastest-levenshtein'
import {
  findByHostname,
  getRegistrableDomain,
  parsePublicHostname,
  parseRegistrableDomain,
} from '../address/address.model'
import { cacheResult } from '../cache-result'
import { createTextCorpus, findMatchingIndexes, type TextCorpus } from '../text/text.corpus'
import { compactText, foldText, splitWords } from '../text/text.fold'
import type { Company } from './company.types'

const MAX_SUGGESTION_COUNT = 3

/** Best first. `siteName` is a domain without its suffix, such as `twitter`. */
const MATCH_RANKS = { exactName: 0, siteName: 1, namePrefix: 2, wordPrefix: 3, substring: 4 }

/** The arrays and corpora are parallel to `companies`. */
export interface SearchIndex {
  companies: readonly Company[]
  /** Folded names without spaces or punctuation. */
  compactNames: string[]
  nameWords: string[][]
  popularFlags: boolean[]
  nameCorpus: TextCorpus
  domainCorpus: TextCorpus
  /** Built on first use: only a query that is an address needs it. */
  getCompaniesByHostname: () => Map<string, Company>
}

/** Equally good matches keep the order of `companies`. */
export function createSearchIndex(companies: readonly Company[]): SearchIndex {
  const nameWords = companies.map((company) => splitWords(foldText(company.name)))
  const compactNames = nameWords.map((words) => words.join(''))
  return {
    companies,
    compactNames,
    nameWords,
    popularFlags: companies.map((company) => company.isPopular),
    nameCorpus: createTextCorpus(compactNames),
    domainCorpus: createTextCorpus(companies.map((company) => company.domains.join('\n'))),
    getCompaniesByHostname: cacheResult(() => mapCompaniesByHostname(companies)),
  }
}

function mapCompaniesByHostname(companies: readonly Company[]): Map<string, Company> {
  const companiesByHostname = new Map<string, Company>()
  for (const company of companies) {
    for (const hostname of company.domains) {
      const owner = companiesByHostname.get(hostname)
      if (!owner || getHostPriority(company, hostname) > getHostPriority(owner, hostname)) {
        companiesByHostname.set(hostname, company)
      }
    }
  }
  return companiesByHostname
}

/** A primary domain outranks a secondary one; then a popular company outranks the rest. */
function getHostPriority(company: Company, hostname: string): number {
  return 2 * Number(company.domain === hostname) + Number(company.isPopular)
}

export function findCompanyByHostname(index: SearchIndex, hostname: string): Company | undefined {
  return findByHostname(index.getCompaniesByHostname(), hostname.toLowerCase())
}

/** Returns the companies whose name or domain contains `query`, best match first. */
export function searchCompanies(index: SearchIndex, query: string): Company[] {
  const foldedQuery = foldText(query)
  if (foldedQuery === '') return [...index.companies]

  const matches = findRankedMatches(index, foldedQuery)
  const hostname = foldedQuery.includes('.') ? parsePublicHostname(foldedQuery) : null
  const owner = hostname === null ? undefined : findCompanyByHostname(index, hostname)
  return owner ? [owner, ...matches.filter((company) => company !== owner)] : matches
}

function findRankedMatches(index: SearchIndex, foldedQuery: string): Company[] {
  const compactQuery = compactText(foldedQuery)
  if (compactQuery === '') return index.companies.filter(({ name }) => name.includes(foldedQuery))

  const nameMatches = findMatchingIndexes(index.nameCorpus, compactQuery)
  const domainMatches = /\s/.test(foldedQuery)
    ? []
    : findMatchingIndexes(index.domainCorpus, foldedQuery)

  // Two buckets per rank: the popular companies, then the rest.
  const buckets = Object.values(MATCH_RANKS).flatMap((): Company[][] => [[], []])
  for (const companyIndex of mergeAscending(nameMatches, domainMatches)) {
    const rank = getMatchRank(index, companyIndex, compactQuery)
    buckets[2 * rank + (index.popularFlags[companyIndex] ? 0 : 1)]!.push(
      index.companies[companyIndex]!
    )
  }
  return buckets.flat()
}

/** Returns the ascending union of two ascending lists. */
function mergeAscending(left: number[], right: number[]): number[] {
  const union: number[] = []
  let rightIndex = 0
  for (const value of left) {
    while (rightIndex < right.length && right[rightIndex]! < value) union.push(right[rightIndex++]!)
    if (right[rightIndex] === value) rightIndex += 1
    union.push(value)
  }
  return union.concat(right.slice(rightIndex))
}

function getMatchRank(index: SearchIndex, companyIndex: number, compactQuery: string): number {
  const compactName = index.compactNames[companyIndex]!
  if (compactName === compactQuery) return MATCH_RANKS.exactName
  if (hasSiteName(index, companyIndex, compactQuery)) return MATCH_RANKS.siteName
  if (compactName.startsWith(compactQuery)) return MATCH_RANKS.namePrefix

  let wordOffset = 0
  for (const word of index.nameWords[companyIndex]!) {
    wordOffset += word.length
    if (compactName.startsWith(compactQuery, wordOffset)) return MATCH_RANKS.wordPrefix
  }
  return MATCH_RANKS.substring
}

/** Only popular companies qualify, so an obscure `face.example` does not outrank Facebook. */
function hasSiteName(index: SearchIndex, companyIndex: number, siteName: string): boolean {
  return (
    index.popularFlags[companyIndex]! &&
    index.companies[companyIndex]!.domains.some(
      (domain) => domain.startsWith(`${siteName}.`) && domain === getRegistrableDomain(domain)
    )
  )
}

/** Returns up to three companies whose name is a few edits from `query`, nearest first. */
export function suggestCompanies(index: SearchIndex, query: string): Company[] {
  const foldedQuery = foldText(query)
  const typedName = parseRegistrableDomain(foldedQuery)?.split('.')[0] ?? foldedQuery
  const compactQuery = compactText(typedName)
  const maxEditCount = Math.min(2, Math.floor(compactQuery.length / 3))

  return index.companies
    .flatMap((company, companyIndex) => {
      const compactName = index.compactNames[companyIndex]!
      if (Math.abs(compactName.length - compactQuery.length) > maxEditCount) return []
      const editCount = distance(compactQuery, compactName)
      return editCount <= maxEditCount ? [{ company, editCount }] : []
    })
    .sort(
      (left, right) =>
        left.editCount - right.editCount ||
        Number(right.company.isPopular) - Number(left.company.isPopular)
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ company }) => company)
}
