import type { ReactElement } from 'react'
import { MAX_NOTES_LENGTH } from '@/core/domain/cleanup/cleanup.schema'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { Section } from '@/shared/components/Section'
import { AppTextInput } from '@/shared/components/TextField'
import { formatNumber } from '@/shared/format/number'
import { useAppStore } from '@/shared/providers/AppContext'
import { createStylesHook, radius, spacing } from '@/shared/theme'

export function NotesSection({ item }: { item: CleanupItem }): ReactElement {
  const styles = useStyles()
  const updateItem = useAppStore('checklist', (state) => state.updateItem)

  function saveNotes(notes: string): void {
    updateItem(item.companyId, (currentItem) => ({ ...currentItem, notes }))
  }

  return (
    <Section
      title="Notes"
      detail={`${formatNumber(item.notes.length)} / ${formatNumber(MAX_NOTES_LENGTH)}`}
    >
      <AppTextInput
        aria-label="Notes"
        multiline
        scrollEnabled={false}
        maxLength={MAX_NOTES_LENGTH}
        placeholder="Ticket numbers, who you spoke to, what they said"
        value={item.notes}
        onChangeText={saveNotes}
        style={styles.input}
      />
    </Section>
  )
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: 112,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}))
