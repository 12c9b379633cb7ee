import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { parseMarkup } from '@/core/domain/text/text.markup'
import { useSystemActions } from '../hooks/useSystemActions'
import { createStylesHook, fontFamilies } from '../theme'
import { AppText, type AppTextProps } from './AppText'

/** Renders guide markup, with bold labels and tappable links. */
export function MarkupText({
  markup,
  ...textProps
}: AppTextProps & { markup: string }): ReactElement {
  const styles = useStyles()
  const { openUrl } = useSystemActions()
  return (
    <AppText {...textProps}>
      {parseMarkup(markup).map((segment, index) =>
        segment.type === 'link' ? (
          <Text key={index} role="link" style={styles.link} onPress={() => openUrl(segment.url)}>
            {segment.text}
          </Text>
        ) : (
          <Text key={index} style={segment.type === 'bold' && styles.bold}>
            {segment.text}
          </Text>
        )
      )}
    </AppText>
  )
}

const useStyles = createStylesHook((colors) => ({
  bold: { fontFamily: fontFamilies.semibold },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}))
