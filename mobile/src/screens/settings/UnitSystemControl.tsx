import Field from '@/components/form/Field'
import SegmentedControl from '@/components/SegmentedControl'
import { useFormatter, useSettings, useTranslate } from '@/context/SettingsContext'
import { UNIT_SYSTEMS } from '@/domain/units'

/** Choosing a system sets every unit, which clears the overrides. */
const UnitSystemControl = () => {
  const { settings, updateSettings } = useSettings()
  const translate = useTranslate()
  const { units, getUnitSymbol } = useFormatter()
  const label = translate('settings.units')

  return (
    <Field label={label} hint={Object.values(units).map(getUnitSymbol).join(' · ')}>
      <SegmentedControl
        label={label}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: translate(`settings.unitSystems.${value}`),
        }))}
        value={settings.unitSystem}
        onChange={(unitSystem) => updateSettings({ unitSystem, unitOverrides: {} })}
      />
    </Field>
  )
}

export default UnitSystemControl
