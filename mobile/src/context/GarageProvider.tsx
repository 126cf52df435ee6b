import AsyncStorage from '@react-native-async-storage/async-storage'
import { type ReactNode, useCallback, useEffect, useState } from 'react'

import { GarageContext } from '@/context/GarageContext'
import GarageEffects from '@/context/GarageEffects'
import { usePlatform } from '@/context/PlatformContext'
import { GarageClient } from '@/sync/garageClient'

interface GarageProviderProps {
  children: ReactNode
  /** Shown instead of `children` when the storage cannot be read. */
  renderLoadError: (retry: () => void) => ReactNode
}

const GarageProvider = ({ children, renderLoadError }: GarageProviderProps) => {
  const platform = usePlatform()
  const [client, setClient] = useState<GarageClient | null>(null)
  const [hasLoadFailed, setHasLoadFailed] = useState(false)

  const handleLoadError = useCallback(
    (error: unknown) => {
      platform.crashReporter.reportError(error, { area: 'storage' })
      setHasLoadFailed(true)
    },
    [platform],
  )

  useEffect(() => {
    if (!client && !hasLoadFailed) {
      GarageClient.open({
        ...platform,
        httpAdapter: platform.network.httpAdapter,
        storage: AsyncStorage,
        getTime: () => Date.now(),
      }).then(setClient, handleLoadError)
    }
  }, [client, handleLoadError, hasLoadFailed, platform])

  useEffect(() => {
    client?.startSyncEngine()
    return () => client?.stopSyncEngine()
  }, [client])

  if (hasLoadFailed) {
    return renderLoadError(() => setHasLoadFailed(false))
  }
  return (
    client && (
      <GarageContext value={client}>
        {children}
        <GarageEffects onLoadError={handleLoadError} />
      </GarageContext>
    )
  )
}

export default GarageProvider
