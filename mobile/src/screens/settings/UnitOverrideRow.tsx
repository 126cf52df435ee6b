import { StyleSheet, View } from 'react-native'

import Row from '@/components/Row'
import SegmentedControl from '@/components/SegmentedControl'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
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
  const isTextLarge = useIsTextLarge()
  const label = translate(`settings.quantities.${quantity}`)

  const control = (
    <SegmentedControl<Unit>
      label={label}
      options={QUANTITY_UNITS[quantity].map((value) => ({ value, label: getUnitSymbol(value) }))}
      value={units[quantity]}
      onChange={(unit) =>
        updateSettings({ unitOverrides: { ...settings.unitOverrides, [quantity]: unit } })
      }
    />
  )

  return isTextLarge ? (
    <Stack gap="xs">
      <Text>{label}</Text>
      {control}
    </Stack>
  ) : (
    <Row>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.control}>{control}</View>
    </Row>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  control: { width: '56%' },
})

export default UnitOverrideRow
