import type { Difficulty, RiskBand } from './company.types'

export const MAX_SENSITIVITY_POINTS = 60
export const MAX_DIFFICULTY_POINTS = 40

/** 0.4 × D, where D is 0, 40, 75 or 100. */
const DIFFICULTY_POINTS: Record<Difficulty, number> = {
  easy: 0,
  medium: 16,
  hard: 30,
  impossible: 40,
}

/**
 * Returns round(0.6 × S), where S = 0.7 × maxTierPart + 0.3 × meanTierPart and a tier's part is
 * 100 × (tier − 1) / 4. Integer weights and a single division keep an exact half exact.
 */
function computeSensitivityPoints(tiers: readonly number[]): number {
  if (tiers.length === 0) return 0
  const tierParts = tiers.map((tier) => 25 * (tier - 1))
  const partSum = tierParts.reduce((sum, part) => sum + part, 0)
  const weightedSum = 7 * Math.max(...tierParts) * tiers.length + 3 * partSum
  return Math.round((6 * weightedSum) / (100 * tiers.length))
}

export function computeRiskScore(tiers: readonly number[], difficulty: Difficulty): number {
  return computeSensitivityPoints(tiers) + DIFFICULTY_POINTS[difficulty]
}

export function getScoreBreakdown(company: { riskScore: number; difficulty: Difficulty }): {
  sensitivityPoints: number
  difficultyPoints: number
} {
  const difficultyPoints = DIFFICULTY_POINTS[company.difficulty]
  return { sensitivityPoints: company.riskScore - difficultyPoints, difficultyPoints }
}

export function getRiskBand(riskScore: number): RiskBand {
  if (riskScore <= 33) return 'low'
  return riskScore <= 66 ? 'moderate' : 'high'
}
