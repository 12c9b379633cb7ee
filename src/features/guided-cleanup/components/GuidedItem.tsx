import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { CleanupItem, CleanupState } from '@/core/domain/cleanup/cleanup.types'
import { AppText } from '@/shared/components/AppText'
import { Button, ButtonRow } from '@/shared/components/Button'
import { CompanyTitle } from '@/shared/components/company/CompanyTitle'
import { DeletionGuide, DeletionPageButton } from '@/shared/components/company/DeletionGuide'
import { MenuRow } from '@/shared/components/MenuRow'
import { ProgressBar } from '@/shared/components/ProgressBar'
import { ReminderNotice } from '@/shared/components/ReminderNotice'
import { Section } from '@/shared/components/Section'
import { formatNumber } from '@/shared/format/number'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import type { DoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { openComposer } from '@/shared/navigation'
import { useServices } from '@/shared/providers/AppContext'
import { RiskTag } from './RiskTag'

interface Props {
  item: CleanupItem
  completedCount: number
  totalCount: number
  tapGuard: DoubleTapGuard
  onSkip: () => void
}

export function GuidedItem({
  item,
  completedCount,
  totalCount,
  tapGuard,
  onSkip,
}: Props): ReactElement {
  const company = useServices().catalog.findCompany(item.companyId)
  const { moveItem } = useChecklistActions()
  const requestProps = {
    label: 'Erasure request',
    icon: 'mail-outline',
    onPress: () => openComposer(item.companyId),
  } as const

  function selectState(state: CleanupState): void {
    tapGuard.blockTaps()
    moveItem(item, state)
  }

  const footer = (
    <>
      {company?.deletionUrl ? (
        <DeletionPageButton company={company} />
      ) : (
        <Button {...requestProps} />
      )}
      <View style={{ pointerEvents: tapGuard.pointerEvents }}>
        <ButtonRow>
          <Button label="Skip" variant="secondary" isCompact onPress={onSkip} />
          <Button
            label="Requested"
            icon="paper-plane-outline"
            variant="secondary"
            isCompact
            onPress={() => selectState('requested')}
          />
          <Button
            label="Deleted"
            icon="checkmark"
            variant="secondary"
            isCompact
            onPress={() => selectState('deleted')}
          />
        </ButtonRow>
      </View>
    </>
  )

  return (
    <ScrollScreen
      header={
        <StackHeader title={`${formatNumber(completedCount + 1)} of ${formatNumber(totalCount)}`} />
      }
      footer={footer}
    >
      <ProgressBar fraction={(completedCount + 1) / totalCount} />
      <ReminderNotice />

      <CompanyTitle
        companyId={item.companyId}
        name={item.companyName}
        caption={item.accountIdentifier || (item.companyDomain ?? 'Not in the catalog')}
      />
      {company && <RiskTag company={company} />}
      {company ? (
        <DeletionGuide company={company} />
      ) : (
        <Section title="How to leave" hasDivider>
          <AppText color="neutral">
            We have no guide for this company. Look for a delete option in its account settings, or
            send an erasure request.
          </AppText>
        </Section>
      )}
      {company?.deletionUrl ? <MenuRow {...requestProps} /> : null}
    </ScrollScreen>
  )
}
