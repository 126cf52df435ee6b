import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import ActionSheet, { type SheetAction } from '@/components/ActionSheet'
import Field from '@/components/form/Field'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Touchable from '@/components/Touchable'
import { useTranslate } from '@/context/SettingsContext'
import { PAINT_COLORS } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const PAINT_NAMES = Object.keys(PAINT_COLORS) as (keyof typeof PAINT_COLORS)[]

interface AppearanceFieldProps {
  paintColor: string
  onPaintColorChange: (paintColor: string) => void
  photoActions: SheetAction[]
}

const AppearanceField = ({
  paintColor,
  onPaintColorChange,
  photoActions,
}: AppearanceFieldProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Field label={translate('vehicle.appearance')}>
      <Row gap="none" wrap>
        {PAINT_NAMES.map((name) => {
          const isSelected = PAINT_COLORS[name] === paintColor
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={translate(`vehicle.paintColors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onPaintColorChange(PAINT_COLORS[name])}
              style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: PAINT_COLORS[name], borderColor: colors.gaugeBaseline },
                ]}
              />
            </Touchable>
          )
        })}
        <IconButton
          icon="camera-outline"
          container="surfaceVariant"
          label={translate('vehicle.photo')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <ActionSheet
          title={translate('vehicle.photo')}
          actions={photoActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  swatch: { flex: 1, borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.pill },
})

export default AppearanceField
