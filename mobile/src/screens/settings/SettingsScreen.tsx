import Card from '@/components/Card'
import Field from '@/components/form/Field'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import SegmentedControl from '@/components/SegmentedControl'
import Text from '@/components/Text'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import { APPEARANCES } from '@/domain/settings'
import AccountSection from '@/screens/account/AccountSection'
import LanguageControl from '@/screens/settings/LanguageControl'
import UnitOverrideRow from '@/screens/settings/UnitOverrideRow'
import UnitSystemControl from '@/screens/settings/UnitSystemControl'

const SettingsScreen = () => {
  const translate = useTranslate()
  const { settings, updateSettings } = useSettings()

  return (
    <Screen title={translate('settings.title')}>
      <AccountSection />
      <SectionHeader title={translate('settings.preferences')} />
      <Card>
        <LanguageControl />
        <Field label={translate('settings.appearance')}>
          <SegmentedControl
            label={translate('settings.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: translate(`settings.appearances.${value}`),
            }))}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </Field>
      </Card>
      <Card>
        <UnitSystemControl />
        <UnitOverrideRow quantity="distance" />
        <UnitOverrideRow quantity="power" />
        <UnitOverrideRow quantity="torque" />
        <UnitOverrideRow quantity="pressure" />
      </Card>
      <Text variant="caption" align="center">
        {translate('settings.about')}
      </Text>
    </Screen>
  )
}

export default SettingsScreen
