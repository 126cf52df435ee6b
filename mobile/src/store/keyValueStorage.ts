export type KeyValuePair = readonly [key: string, value: string]

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>
  multiSet: (pairs: KeyValuePair[]) => Promise<void>
  multiRemove: (keys: string[]) => Promise<void>
}
