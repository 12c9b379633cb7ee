import {
  DIFFICULTIES,
  type Company,
  type DataType,
  type Difficulty,
} from '../company/company.types'

const TOP_COUNT = 10

export interface DataTypeShare {
  dataType: DataType
  /** Documented and estimated together, as a rounded percentage of all companies. */
  percent: number
  documentedPercent: number
}

export interface DifficultyShare {
  difficulty: Difficulty
  companyCount: number
  /** With one decimal, so that the shares visibly add up to `hardToLeavePercent`. */
  percent: number
}

export interface Insights {
  topDataTypes: DataTypeShare[]
  riskiestCompanies: Company[]
  difficultyShares: DifficultyShare[]
  hardToLeavePercent: number
}

function createOccurrenceCounter(valueLists: string[][]): (value: string) => number {
  const counts = new Map<string, number>()
  for (const values of valueLists) {
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)
  }
  return (value) => counts.get(value) ?? 0
}

/** `companiesByRisk` is in `sortByRisk` order. */
export function computeInsights(
  companiesByRisk: readonly Company[],
  dataTypes: readonly DataType[]
): Insights {
  const getPercent = (count: number): number => Math.round((100 * count) / companiesByRisk.length)
  const getTypeCount = createOccurrenceCounter(
    companiesByRisk.map((company) => company.dataTypeIds)
  )
  const getEstimatedCount = createOccurrenceCounter(
    companiesByRisk.map((company) => company.estimatedDataTypeIds)
  )
  const getDifficultyCount = createOccurrenceCounter([
    companiesByRisk.map((company) => company.difficulty),
  ])

  return {
    topDataTypes: [...dataTypes]
      .sort((left, right) => getTypeCount(right.id) - getTypeCount(left.id))
      .slice(0, TOP_COUNT)
      .map((dataType) => ({
        dataType,
        percent: getPercent(getTypeCount(dataType.id)),
        documentedPercent: getPercent(getTypeCount(dataType.id) - getEstimatedCount(dataType.id)),
      })),
    riskiestCompanies: companiesByRisk.slice(0, TOP_COUNT),
    difficultyShares: DIFFICULTIES.map((difficulty) => ({
      difficulty,
      companyCount: getDifficultyCount(difficulty),
      percent: getPercent(10 * getDifficultyCount(difficulty)) / 10,
    })),
    hardToLeavePercent: getPercent(getDifficultyCount('hard') + getDifficultyCount('impossible')),
  }
}
