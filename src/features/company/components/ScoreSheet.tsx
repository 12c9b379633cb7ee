import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { isScoreEstimated } from '@/core/domain/company/company.model'
import {
  getScoreBreakdown,
  MAX_DIFFICULTY_POINTS,
  MAX_SENSITIVITY_POINTS,
} from '@/core/domain/company/company.score'
import type { Company } from '@/core/domain/company/company.types'
import { Button } from '@/shared/components/Button'
import { Definition } from '@/shared/components/Definition'
import { Sheet } from '@/shared/components/Sheet'
import { DIFFICULTY_PRESENTATION, RISK_BAND_RANGES } from '@/shared/format/presentation'
import { EstimateNotice } from './EstimateNotice'

export function ScoreSheet({
  company,
  onClose,
}: {
  company: Company
  onClose: () => void
}): ReactElement {
  const { sensitivityPoints, difficultyPoints } = getScoreBreakdown(company)

  function openSources(): void {
    onClose()
    router.navigate('/sources')
  }

  return (
    <Sheet title="How this score adds up" onClose={onClose}>
      <Definition
        term="Data sensitivity"
        value={`${sensitivityPoints} of ${MAX_SENSITIVITY_POINTS}`}
        description="The most sensitive type of data counts for 70% of this part, and the average of all its types for 30%."
      />
      <Definition
        term="Hard to leave"
        value={`${difficultyPoints} of ${MAX_DIFFICULTY_POINTS}`}
        description={`Leaving ${company.name} is rated ${DIFFICULTY_PRESENTATION[company.difficulty].label}.`}
      />
      <Definition
        term="Privacy risk"
        value={`${company.riskScore} of 100`}
        description={RISK_BAND_RANGES}
      />
      {isScoreEstimated(company) && (
        <EstimateNotice company={company} title="This score is an estimate" />
      )}
      <Button label="Scores and sources" variant="secondary" onPress={openSources} />
    </Sheet>
  )
}
