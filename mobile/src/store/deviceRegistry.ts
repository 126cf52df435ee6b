import type { KeyValuePair, KeyValueStorage } from '@/store/keyValueStorage'

const INSTALLATION_ID_KEY = 'rennbuch:installationId'
const FIRST_USER_ID_KEY = 'rennbuch:firstUserId'
const ACTIVE_USER_ID_KEY = 'rennbuch:activeUserId'
const ACTIVE_EMAIL_KEY = 'rennbuch:activeEmail'

export const FIRST_NAMESPACE = 'first'

export interface Account {
  userId: string
  email: string
}

/** Which account's garage this phone shows. It outlives a sign-out. */
export interface DeviceRegistry {
  installationId: string
  /** The account that owns the records made before any sign-in. */
  firstUserId: string | null
  /** The last account that signed in. */
  activeAccount: Account | null
}

export const readDeviceRegistry = async (
  storage: KeyValueStorage,
  createId: () => string,
  onWriteError: (error: unknown) => void,
): Promise<DeviceRegistry> => {
  const keys = [INSTALLATION_ID_KEY, FIRST_USER_ID_KEY, ACTIVE_USER_ID_KEY, ACTIVE_EMAIL_KEY]
  const values = new Map(await storage.multiGet(keys))

  let installationId = values.get(INSTALLATION_ID_KEY)
  if (!installationId) {
    installationId = createId()
    await storage.multiSet([[INSTALLATION_ID_KEY, installationId]]).catch(onWriteError)
  }
  const userId = values.get(ACTIVE_USER_ID_KEY)
  return {
    installationId,
    firstUserId: values.get(FIRST_USER_ID_KEY) ?? null,
    activeAccount: userId ? { userId, email: values.get(ACTIVE_EMAIL_KEY) ?? '' } : null,
  }
}

export const writeActiveAccount = async (
  storage: KeyValueStorage,
  registry: DeviceRegistry,
  { userId, email }: Account,
): Promise<DeviceRegistry> => {
  const firstUserId = registry.firstUserId ?? userId
  const pairs: KeyValuePair[] = [
    [FIRST_USER_ID_KEY, firstUserId],
    [ACTIVE_USER_ID_KEY, userId],
    [ACTIVE_EMAIL_KEY, email],
  ]
  await storage.multiSet(pairs)
  return { ...registry, firstUserId, activeAccount: { userId, email } }
}

/** The first account keeps the namespace used before any sign-in, so no record has to move. */
export const getNamespace = ({ firstUserId }: DeviceRegistry, userId?: string): string =>
  userId === undefined || firstUserId === null || userId === firstUserId
    ? FIRST_NAMESPACE
    : `user-${userId}`
