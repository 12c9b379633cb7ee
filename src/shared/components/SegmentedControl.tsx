import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook, layout, radius, sizes, spacing } from '../theme'
import { AppText } from './AppText'
import { SpringPressable } from './SpringPressable'

interface Props<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View style={[layout.tightStack, styles.container]}>
      <AppText variant="caption" color="neutral">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <SpringPressable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <AppText variant="label" color={isSelected ? 'background' : 'neutral'}>
                  {option.label}
                </AppText>
              </View>
            </SpringPressable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingTop: spacing.md },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.sheet,
    backgroundColor: colors.neutralTint,
  },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.text },
}))
