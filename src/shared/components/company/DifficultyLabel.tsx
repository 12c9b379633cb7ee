import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { DIFFICULTIES, type Difficulty } from '@/core/domain/company/company.types'
import { DIFFICULTY_PRESENTATION } from '../../format/presentation'
import { layout, useTheme } from '../../theme'
import { AppText, type AppTextProps } from '../AppText'

interface Props extends Pick<AppTextProps, 'maxFontSizeMultiplier'> {
  difficulty: Difficulty
}

/** One to four ascending bars, then the difficulty in words. */
export function DifficultyLabel({ difficulty, ...textProps }: Props): ReactElement {
  const { colors } = useTheme()
  const { label, tone } = DIFFICULTY_PRESENTATION[difficulty]
  const level = DIFFICULTIES.indexOf(difficulty)
  return (
    <View style={layout.tightRow}>
      <View style={styles.bars}>
        {DIFFICULTIES.map((key, index) => (
          <View
            key={key}
            style={[
              styles.bar,
              {
                height: 5 + 2 * index,
                backgroundColor: index <= level ? colors[tone] : colors.border,
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="label" color={tone} {...textProps}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 3, borderRadius: 1 },
})
