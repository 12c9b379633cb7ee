import type { ReactElement } from 'react'
import { Text } from 'react-native'
import type { Letter } from '@/core/domain/request/request.letter'
import { AppText } from '@/shared/components/AppText'
import { OutlinedCard } from '@/shared/components/Card'
import { createStylesHook, spacing } from '@/shared/theme'

export function LetterPreview({ letter }: { letter: Letter }): ReactElement {
  const styles = useStyles()
  return (
    <OutlinedCard>
      <AppText testID="letter-subject" variant="labelStrong" style={styles.subject}>
        {letter.subject}
      </AppText>
      <AppText testID="letter-body" variant="caption">
        {letter.bodySegments.map(({ text, isPrompt }, index) => (
          <Text key={index} style={isPrompt && styles.prompt}>
            {text}
          </Text>
        ))}
      </AppText>
    </OutlinedCard>
  )
}

const useStyles = createStylesHook((colors) => ({
  subject: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  prompt: { color: colors.warning, backgroundColor: colors.warningTint },
}))
