import { FIRST_NAMESPACE } from '@/store/deviceRegistry'
import type { KeyValueStorage } from '@/store/keyValueStorage'
import { type DatabaseDependencies, RecordDatabase } from '@/store/recordDatabase'
import { RecordStore } from '@/store/recordStore'

/** Opens the garage of a phone that has never signed in. Imports nothing from React Native. */
export const openRecordStore = async (
  storage: KeyValueStorage,
  overrides: Partial<DatabaseDependencies> = {},
): Promise<RecordStore> => {
  const dependencies = {
    storage,
    files: { remove: async () => {} },
    crashReporter: { reportError: () => {} },
    getTime: () => Date.now(),
    ...overrides,
  }
  return new RecordStore(await RecordDatabase.open(dependencies, FIRST_NAMESPACE), () => false)
}
