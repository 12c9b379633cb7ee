import * as fc from 'fast-check'
import {
  computeRiskScore,
  getRiskBand,
  getScoreBreakdown,
} from '@/core/domain/company/company.score'
import { DIFFICULTIES, type Difficulty } from '@/core/domain/company/company.types'
import { PROPERTY_SEED } from '../support/builders'

const DIFFICULTY_VALUES = { easy: 0, medium: 40, hard: 75, impossible: 100 }

/** Exceeds the floating-point error, and is below the gap between two unrounded scores. */
const EPSILON = 1e-9

function computeExpectedScore(tiers: number[], difficulty: Difficulty): number {
  const parts = tiers.map((tier) => (100 * (tier - 1)) / 4)
  const meanPart = parts.reduce((sum, part) => sum + part) / parts.length
  const sensitivity = 0.7 * Math.max(...parts) + 0.3 * meanPart
  return Math.round(0.6 * sensitivity + 0.4 * DIFFICULTY_VALUES[difficulty] + EPSILON)
}

describe('computeRiskScore', () => {
  it.each<[number[], Difficulty, number]>([
    [[1, 5], 'hard', 81],
    [[1], 'easy', 0],
    [[5], 'impossible', 100],
    [[], 'medium', 16],
  ])('scores tiers %j with difficulty %s as %i', (tiers, difficulty, expectedScore) => {
    expect(computeRiskScore(tiers, difficulty)).toBe(expectedScore)
  })

  it.each([
    [13.5, [1, 2, 2], 14],
    [25.5, [1, 3], 26],
    [40.5, [2, 4], 41],
    [55.5, [3, 5], 56],
  ])('rounds the exact half %d up', (_, tiers, expectedScore) => {
    expect(computeRiskScore(tiers, 'easy')).toBe(expectedScore)
  })

  it('equals round(0.6 × S + 0.4 × D) for any tiers and difficulty', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 30 }),
      fc.constantFrom(...DIFFICULTIES),
      (tiers, difficulty) => {
        expect(computeRiskScore(tiers, difficulty)).toBe(computeExpectedScore(tiers, difficulty))
      }
    )
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 2000 })
  })
})

it('splits a score into two parts that add up to it', () => {
  expect(getScoreBreakdown({ riskScore: 81, difficulty: 'hard' })).toEqual({
    sensitivityPoints: 51,
    difficultyPoints: 30,
  })
})

it.each([
  [0, 'low'],
  [33, 'low'],
  [34, 'moderate'],
  [66, 'moderate'],
  [67, 'high'],
  [100, 'high'],
])('puts the score %i in the %s band', (riskScore, expectedBand) => {
  expect(getRiskBand(riskScore)).toBe(expectedBand)
})
