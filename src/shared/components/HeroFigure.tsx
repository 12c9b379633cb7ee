import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../theme'
import { AppText } from './AppText'

export function HeroFigure({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <View style={styles.figure}>
      <AppText variant="display">{value}</AppText>
      <AppText color="neutral">{unit}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
})
