import { useStore } from 'zustand'

import { createRequiredContext } from '@/context/createRequiredContext'
import type { GarageClient, GarageState } from '@/sync/garageClient'

export const [GarageContext, useGarageClient] = createRequiredContext<GarageClient>('GarageContext')

export const useGarageState = <Value>(select: (state: GarageState) => Value): Value =>
  useStore(useGarageClient().state, select)
