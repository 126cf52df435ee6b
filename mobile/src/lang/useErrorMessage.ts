import { useTranslate } from '@/context/SettingsContext'
import { translateErrorCode } from '@/lang/i18n'
import { getErrorCode } from '@/services/apiError'

/** Returns a function that gives the user's text for the error of a failed API call. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const translate = useTranslate()
  return (error) => translateErrorCode(translate, getErrorCode(error))
}
