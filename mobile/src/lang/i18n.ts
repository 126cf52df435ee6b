import { I18n } from 'i18n-js'

import type { Locale } from '@/domain/settings'
import { en } from '@/lang/en'
import { fr } from '@/lang/fr'

type Message = string | { one: string; other: string }

type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${MessagePath<Tree[Key]>}`
}[keyof Tree & string]

export type TranslationKey = MessagePath<typeof en>

/** Replaces each `%{name}` with `values.name`. `values.count` selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string

const i18n = new I18n({ en, fr })

// French uses the singular for zero.
i18n.pluralization.register('fr', (_i18n, count) => [Math.abs(count) < 2 ? 'one' : 'other'])

export const createTranslate =
  (locale: Locale): Translate =>
  (key, values) =>
    i18n.translate(key, { ...values, locale })

const isTranslatedErrorCode = (code: string): code is keyof typeof en.errors => code in en.errors

export const translateErrorCode = (translate: Translate, code: string): string =>
  translate(isTranslatedErrorCode(code) ? `errors.${code}` : 'errors.server_error')
