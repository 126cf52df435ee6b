import { createRequiredContext } from '@/context/createRequiredContext'
import type { Formatter } from '@/domain/formatter'
import type { Settings } from '@/domain/settings'
import type { Translate } from '@/lang/i18n'

interface SettingsContextValue {
  settings: Settings
  /** Applies the changes at once, and shows a message when storing them fails. */
  updateSettings: (changes: Partial<Settings>) => void
}

export const [SettingsContext, useSettings] =
  createRequiredContext<SettingsContextValue>('SettingsContext')

export const [TranslateContext, useTranslate] = createRequiredContext<Translate>('TranslateContext')

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext')
