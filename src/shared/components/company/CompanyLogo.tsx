import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useServices } from '../../providers/AppContext'
import { createStylesHook } from '../../theme'
import { AppText } from '../AppText'

interface Props {
  companyId: string
  name: string
  size?: number
}

/** The brand's glyph on its colour, or a monogram. Decorative. */
export function CompanyLogo({ companyId, name, size = 40 }: Props): ReactElement {
  const styles = useStyles()
  const logo = useServices().catalog.findLogo(companyId)
  const frame = { width: size, height: size, borderRadius: size * 0.27 }

  if (!logo) {
    return (
      <View aria-hidden style={[styles.tile, frame, styles.monogram]}>
        <AppText
          variant="bodyStrong"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {/[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '#'}
        </AppText>
      </View>
    )
  }
  return (
    <View aria-hidden style={[styles.tile, frame, { backgroundColor: logo.backgroundColor }]}>
      <Svg width={size * 0.56} height={size * 0.56} viewBox="0 0 24 24">
        <Path d={logo.path} fill={logo.glyphColor} />
      </Svg>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  // The translucent outline separates a black or white tile from the page in both themes.
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: `${colors.neutral}33`,
  },
  monogram: { backgroundColor: colors.primaryTint },
}))
