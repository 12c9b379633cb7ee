import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook, layout, sizes } from '../theme'
import { AppText } from './AppText'
import { SpringPressable } from './SpringPressable'

interface Props<Value> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function UnderlinedTabs<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.tabList}>
      {options.map((option) => (
        <SpringPressable
          key={option.label}
          role="tab"
          aria-label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.selectedTab]}
        >
          <AppText
            variant="bodyStrong"
            color={option.value === value ? 'text' : 'neutral'}
            style={layout.centeredText}
          >
            {option.label}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  tabList: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}))
