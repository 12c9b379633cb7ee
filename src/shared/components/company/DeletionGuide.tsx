import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { formatParentWarning } from '../../format/company'
import { useSystemActions } from '../../hooks/useSystemActions'
import { useServices } from '../../providers/AppContext'
import { layout } from '../../theme'
import { AppText } from '../AppText'
import { Button } from '../Button'
import { Icon } from '../Icon'
import { MarkupText } from '../MarkupText'
import { Notice } from '../Notice'
import { NumberedSteps } from '../NumberedSteps'
import { Section } from '../Section'
import { DifficultyLabel } from './DifficultyLabel'

interface Props {
  company: Company
}

export function DeletionGuide({ company }: Props): ReactElement {
  const { warnings = [], parentAccount } = useServices().catalog.getDetails(company.id)
  const allWarnings = parentAccount ? [formatParentWarning(parentAccount), ...warnings] : warnings
  return (
    <Section
      title="How to leave"
      hasDivider
      accessory={<DifficultyLabel difficulty={company.difficulty} />}
    >
      <View style={layout.stack}>
        <MarkupText markup={company.difficultyNotes} variant="caption" color="neutral" />
        {allWarnings.length > 0 && (
          <Notice tone="warning" icon="alert-circle-outline" title="Before you start">
            {allWarnings.map((warning) => (
              <MarkupText key={warning} markup={warning} variant="caption" color="warning" />
            ))}
          </Notice>
        )}
        <NumberedSteps steps={company.steps} />
        {!company.hasSpecificGuide && (
          <AppText variant="caption" color="neutral">
            These are general steps. We have no specific guide for this company.
          </AppText>
        )}
      </View>
    </Section>
  )
}

/** Renders nothing when the company has no deletion page. */
export function DeletionPageButton({ company }: Props): ReactElement | null {
  const { parentAccount } = useServices().catalog.getDetails(company.id)
  const { openUrl } = useSystemActions()
  const { deletionUrl } = company
  if (deletionUrl === null) return null
  return (
    <>
      {parentAccount !== undefined && (
        <View style={layout.row}>
          <Icon name="warning" size={16} color="danger" />
          <AppText variant="label" color="danger" style={layout.fill}>
            {formatParentWarning(parentAccount)}
          </AppText>
        </View>
      )}
      <Button label="Open deletion page" icon="open-outline" onPress={() => openUrl(deletionUrl)} />
    </>
  )
}
