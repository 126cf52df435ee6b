import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react'

import { showToast } from '@/components/toast'
import { usePlatform } from '@/context/PlatformContext'
import { FormatterContext, SettingsContext, TranslateContext } from '@/context/SettingsContext'
import { getDeviceSettings, readSettings, writeSettings } from '@/context/settingsStorage'
import { createFormatter } from '@/domain/formatter'
import { resolveUnits, type Settings } from '@/domain/settings'
import { createTranslate } from '@/lang/i18n'

interface SettingsProviderProps {
  children: ReactNode
}

interface LoadedSettingsProviderProps extends SettingsProviderProps {
  initialSettings: Settings
}

const LoadedSettingsProvider = ({ initialSettings, children }: LoadedSettingsProviderProps) => {
  const { crashReporter } = usePlatform()
  const [settings, setSettings] = useState(initialSettings)
  const latestSettings = useRef(initialSettings)
  const { locale, unitSystem, unitOverrides } = settings

  const translate = useMemo(() => createTranslate(locale), [locale])
  const formatter = useMemo(
    () => createFormatter(locale, resolveUnits({ unitSystem, unitOverrides })),
    [locale, unitSystem, unitOverrides],
  )

  const updateSettings = useCallback(
    (changes: Partial<Settings>) => {
      latestSettings.current = { ...latestSettings.current, ...changes }
      setSettings(latestSettings.current)
      writeSettings(latestSettings.current).catch((error: unknown) => {
        crashReporter.reportError(error, { operation: 'writeSettings' })
        showToast({ message: translate('common.saveFailed'), tone: 'error' })
      })
    },
    [crashReporter, translate],
  )

  const value = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings])

  return (
    <SettingsContext value={value}>
      <TranslateContext value={translate}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </TranslateContext>
    </SettingsContext>
  )
}

/** Renders its children once the settings are read. Unreadable settings restart onboarding. */
const SettingsProvider = ({ children }: SettingsProviderProps) => {
  const { crashReporter } = usePlatform()
  const [initialSettings, setInitialSettings] = useState<Settings | null>(null)

  useEffect(() => {
    readSettings().then(setInitialSettings, (error: unknown) => {
      crashReporter.reportError(error, { operation: 'readSettings' })
      setInitialSettings(getDeviceSettings())
    })
  }, [crashReporter])

  return (
    initialSettings && (
      <LoadedSettingsProvider initialSettings={initialSettings}>{children}</LoadedSettingsProvider>
    )
  )
}

export default SettingsProvider
