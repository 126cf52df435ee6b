import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'

import type { TokenStorage } from '@/platform/types'

const service = 'rennbuch.session'

export const nativeTokenStorage: TokenStorage = {
  read: async () => {
    const credentials = await getGenericPassword({ service })
    return credentials ? credentials.password : null
  },
  write: async (text) => {
    // A refresh token rotates, so a copy restored to another phone would be a replay.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    if (!(await setGenericPassword('session', text, { service, accessible }))) {
      throw new Error(`keychain refused the write to service=${service}`)
    }
  },
  clear: async () => {
    await resetGenericPassword({ service })
  },
}
