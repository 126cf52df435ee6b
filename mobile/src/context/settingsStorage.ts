import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'

import {
  createDefaultSettings,
  type Settings,
  SETTINGS_STORAGE_KEY,
  settingsSchema,
} from '@/domain/settings'

export const getDeviceSettings = (): Settings => {
  const [{ languageCode, regionCode }] = getLocales()
  return createDefaultSettings(languageCode, regionCode)
}

/** Returns the device's defaults on a first launch. Rejects when the stored value is unreadable. */
export const readSettings = async (): Promise<Settings> => {
  const text = await AsyncStorage.getItem(SETTINGS_STORAGE_KEY)
  return text === null ? getDeviceSettings() : settingsSchema.parse(JSON.parse(text))
}

export const writeSettings = (settings: Settings): Promise<void> =>
  AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings))
