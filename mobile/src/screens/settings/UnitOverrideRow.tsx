import { StyleSheet, View } from 'react-native'

import Row from '@/components/Row'
import SegmentedControl from '@/components/SegmentedControl'
import Text from '@/components/Text'
import { useFormatter, useSettings, useTranslate } from '@/context/SettingsContext'
import type { Settings } from '@/domain/settings'
import { QUANTITY_UNITS, type Unit } from '@/domain/units'

interface UnitOverrideRowProps {
  quantity: keyof Settings['unitOverrides']
}

const UnitOverrideRow = ({ quantity }: UnitOverrideRowProps) => {
  const { settings, updateSettings } = useSettings()
  const { units, getUnitSymbol } = useFormatter()
  const translate = useTranslate()
  const label = translate(`settings.quantities.${quantity}`)

  return (
    <Row>
      <Text maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
      <View style={styles.control}>
        <SegmentedControl<Unit>
          label={label}
          options={QUANTITY_UNITS[quantity].map((value) => ({
            value,
            label: getUnitSymbol(value),
          }))}
          value={units[quantity]}
          onChange={(unit) =>
            updateSettings({ unitOverrides: { ...settings.unitOverrides, [quantity]: unit } })
          }
        />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  control: { width: '56%' },
})

export default UnitOverrideRow
