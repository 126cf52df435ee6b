import Field from '@/components/form/Field'
import type { Option } from '@/components/option'
import SegmentedControl from '@/components/SegmentedControl'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import type { Locale } from '@/domain/settings'

const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
]

const LanguageControl = () => {
  const { settings, updateSettings } = useSettings()
  const translate = useTranslate()
  const label = translate('settings.language')

  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={LANGUAGE_OPTIONS}
        value={settings.locale}
        onChange={(locale) => updateSettings({ locale })}
      />
    </Field>
  )
}

export default LanguageControl
