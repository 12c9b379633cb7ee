import type { CleanupState } from '@/core/domain/cleanup/cleanup.types'
import { getRiskBand } from '@/core/domain/company/company.score'
import type { Difficulty, RiskBand, Tier } from '@/core/domain/company/company.types'
import { LAW_LABELS } from '@/core/domain/request/request.labels'
import { LAWS } from '@/core/domain/request/request.types'
import type { IconName } from '../components/Icon'
import type { Tone } from '../theme'

interface Presentation {
  label: string
  tone: Tone
}

export const DIFFICULTY_PRESENTATION: Record<Difficulty, Presentation> = {
  easy: { label: 'Easy', tone: 'success' },
  medium: { label: 'Medium', tone: 'warning' },
  hard: { label: 'Hard', tone: 'danger' },
  impossible: { label: 'Impossible', tone: 'impossible' },
}

const RISK_BAND_PRESENTATION: Record<RiskBand, Presentation> = {
  low: { label: 'Low', tone: 'success' },
  moderate: { label: 'Moderate', tone: 'warning' },
  high: { label: 'High', tone: 'danger' },
}

export function getRiskPresentation(riskScore: number): Presentation {
  return RISK_BAND_PRESENTATION[getRiskBand(riskScore)]
}

export const RISK_BAND_RANGES = '0–33 is Low, 34–66 Moderate and 67–100 High.'

export const TIERS_DESCENDING: Tier[] = [5, 4, 3, 2, 1]

export const TIER_PRESENTATION: Record<Tier, Presentation> = {
  5: { label: 'Most sensitive', tone: 'danger' },
  4: { label: 'Very sensitive', tone: 'warning' },
  3: { label: 'Personal', tone: 'primary' },
  2: { label: 'Identifying', tone: 'primary' },
  1: { label: 'Technical', tone: 'neutral' },
}

export const STATE_PRESENTATION: Record<CleanupState, Presentation & { icon: IconName }> = {
  todo: { label: 'To Do', tone: 'neutral', icon: 'list' },
  requested: { label: 'Requested', tone: 'primary', icon: 'paper-plane' },
  deleted: { label: 'Deleted', tone: 'success', icon: 'checkmark' },
}

export const LAW_OPTIONS = LAWS.map((law) => ({ value: law, label: LAW_LABELS[law] }))
