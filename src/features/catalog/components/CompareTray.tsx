import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { MAX_COMPARE_COUNT, MIN_COMPARE_COUNT } from '@/core/domain/settings/settings.schema'
import { AppText, MaxFontScaleContext } from '@/shared/components/AppText'
import { Button } from '@/shared/components/Button'
import { CompanyLogo } from '@/shared/components/company/CompanyLogo'
import { Icon } from '@/shared/components/Icon'
import { SHEET_ACCESSIBILITY_PROPS, SheetBackground } from '@/shared/components/Sheet'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { useToggleCompare } from '@/shared/hooks/useCompareTray'
import {
  COMPACT_FONT_SCALE,
  createStylesHook,
  layout,
  radius,
  sizes,
  spacing,
} from '@/shared/theme'

const LOGO_SIZE = 36

interface Props {
  companies: Company[]
  onHeightChange: (height: number) => void
}

export function CompareTray({ companies, onHeightChange }: Props): ReactElement {
  const styles = useStyles()
  const toggleCompare = useToggleCompare()
  return (
    <BottomSheet
      {...SHEET_ACCESSIBILITY_PROPS}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      enableContentPanningGesture={false}
    >
      <BottomSheetView>
        <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
          <View
            style={styles.tray}
            onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
          >
            {companies.map(({ id, name }) => (
              <SpringPressable
                key={id}
                aria-label={`Remove ${name} from compare`}
                onPress={() => toggleCompare(id)}
                style={styles.slot}
              >
                <CompanyLogo companyId={id} name={name} size={LOGO_SIZE} />
                <View style={styles.removeMark}>
                  <Icon name="close-circle" size={16} color="neutral" />
                </View>
              </SpringPressable>
            ))}
            {companies.length < MAX_COMPARE_COUNT && (
              <View style={styles.emptySlot}>
                <Icon name="add" size={16} color="neutral" />
              </View>
            )}
            <AppText
              variant="caption"
              color="neutral"
              style={styles.count}
            >{`${companies.length} of ${MAX_COMPARE_COUNT}`}</AppText>
            <View style={layout.shrink}>
              <Button
                label="Compare"
                isDisabled={companies.length < MIN_COMPARE_COUNT}
                onPress={() => router.navigate('/compare')}
              />
            </View>
          </View>
        </MaxFontScaleContext>
      </BottomSheetView>
    </BottomSheet>
  )
}

const useStyles = createStylesHook((colors) => ({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  slot: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: {
    position: 'absolute',
    top: -1,
    right: -1,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  emptySlot: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.neutral,
  },
  count: { flexGrow: 1, paddingHorizontal: spacing.xs },
}))
