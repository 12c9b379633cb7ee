import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '@/shared/components/Icon'
import { IconButton } from '@/shared/components/IconButton'
import { AppTextInput, LITERAL_INPUT_PROPS } from '@/shared/components/TextField'
import { useAppStore } from '@/shared/providers/AppContext'
import { createStylesHook, layout, radius, spacing } from '@/shared/theme'

export function SearchField(): ReactElement {
  const styles = useStyles()
  const { query, setQuery } = useAppStore('search', (state) => state)
  return (
    <View style={[layout.row, styles.field]}>
      <Icon name="search" size={18} color="text" />
      <AppTextInput
        {...LITERAL_INPUT_PROPS}
        role="searchbox"
        aria-label="Search companies"
        placeholder="Search by name or website"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        style={layout.fill}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="neutral"
          onPress={() => setQuery('')}
        />
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
}))
